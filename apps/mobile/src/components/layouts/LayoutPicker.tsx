import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import EmptyState from '@/components/screen/EmptyState'
import ListScreen from '@/components/screen/ListScreen'
import Skeleton from '@/components/screen/Skeleton'
import Button from '@/components/ui/Button'
import Column from '@/components/ui/Column'
import IconButton from '@/components/ui/IconButton'
import Notice from '@/components/ui/Notice'
import Row from '@/components/ui/Row'
import { useAndroidBack } from '@/hooks/useAndroidBack'
import { useDesigns } from '@/hooks/useLayouts'
import { useLeavePicker } from '@/hooks/useLeavePicker'
import { useSite } from '@/hooks/useSite'
import { useUser } from '@/hooks/useUser'
import { filterDesigns, NO_FILTERS } from '@/lib/designFilters'
import { radii, spacing } from '@/theme'

import DesignCard from './DesignCard'
import DesignFilterBar from './DesignFilterBar'

const COLUMN_COUNT = 2

function GridSkeleton() {
  const cell = (
    <Column isFlexible gap="small">
      <Skeleton height={256} radius={radii.small} />
      <Skeleton height={16} width="60%" />
    </Column>
  )
  const row = (
    <Row>
      {cell}
      {cell}
    </Row>
  )
  return (
    <Column gap="section">
      {row}
      {row}
    </Column>
  )
}

/** `isOnboarding` is true straight after Create Site, where there is no screen to go back to. */
export default function LayoutPicker({ isOnboarding }: { isOnboarding: boolean }) {
  const { t } = useTranslation()
  const site = useSite()
  const isOwner = useUser().role !== 'staff'
  const designsQuery = useDesigns()
  const leavePicker = useLeavePicker()
  const [filters, setFilters] = useState(NO_FILTERS)
  const openPremium = () => router.push('/premium')
  useAndroidBack(isOnboarding, leavePicker)

  return (
    <ListScreen
      kind={isOnboarding ? 'root' : 'pushed'}
      title={t('layouts.title')}
      subtitle={t('layouts.subtitle')}
      query={designsQuery}
      actions={
        isOnboarding ? (
          <Button variant="text" isCompact label={t('layouts.decideLater')} onPress={leavePicker} />
        ) : (
          isOwner && <IconButton icon="sparkles-outline" label={t('premium.title')} onPress={openPremium} />
        )
      }
      header={
        <>
          {site.layout_id !== site.effective_layout_id && (
            <Notice tone="warning" title={t('layouts.lapsed.title')} message={t('layouts.lapsed.message')}>
              {isOwner && (
                <Button isCompact label={t('layouts.lapsed.action')} onPress={openPremium} style={styles.renew} />
              )}
            </Notice>
          )}
          <DesignFilterBar filters={filters} onChange={setFilters} />
        </>
      }
      skeleton={<GridSkeleton />}
      emptyState={
        <EmptyState
          icon="color-palette-outline"
          title={t('layouts.noMatch.title')}
          message={t('layouts.noMatch.message')}
          action={{ label: t('layouts.noMatch.action'), onPress: () => setFilters(NO_FILTERS) }}
        />
      }
      list={{
        data: filterDesigns(designsQuery.data ?? [], filters, site.effective_layout_id),
        numColumns: COLUMN_COUNT,
        keyExtractor: ({ design }) => design.id,
        renderItem: ({ item, index }) => (
          <Column style={index % COLUMN_COUNT ? styles.rightCell : styles.leftCell}>
            <DesignCard {...item} isCurrent={item.layout.id === site.effective_layout_id} />
          </Column>
        ),
      }}
    />
  )
}

const styles = StyleSheet.create({
  leftCell: { paddingRight: spacing.gap / 2 },
  rightCell: { paddingLeft: spacing.gap / 2 },
  renew: { alignSelf: 'flex-start', marginTop: spacing.small },
})
