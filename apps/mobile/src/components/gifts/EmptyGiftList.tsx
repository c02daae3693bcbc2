import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet } from 'react-native'

import QueryContent from '@/components/screen/QueryContent'
import Button from '@/components/ui/Button'
import Column from '@/components/ui/Column'
import IconButton from '@/components/ui/IconButton'
import ListGroup from '@/components/ui/ListGroup'
import ListItem from '@/components/ui/ListItem'
import SectionHeading from '@/components/ui/SectionHeading'
import Typography from '@/components/ui/Typography'
import { useCatalog } from '@/hooks/useCatalog'
import { useAddStarterList } from '@/hooks/useGiftItems'
import { showErrorToast, showToast } from '@/lib/feedback'
import { colors, spacing } from '@/theme'

import GiftThumbnail from './GiftThumbnail'

export default function EmptyGiftList() {
  const { t } = useTranslation()
  const catalogQuery = useCatalog()
  const addition = useAddStarterList()

  function addList(starterListId: string): void {
    addition.mutateAsync(starterListId).then(() => showToast(t('gifts.empty.added')), showErrorToast)
  }

  return (
    <Column style={styles.content}>
      <Column gap="tiny">
        <SectionHeading title={t('gifts.empty.title')} />
        <Typography color="textSecondary">{t('gifts.empty.message')}</Typography>
      </Column>
      <QueryContent query={catalogQuery}>
        {(catalog) => (
          <ListGroup>
            {catalog.starter_lists.map(({ id, name, picture, item_count }) => (
              <ListItem
                key={id}
                title={name}
                subtitle={t('gifts.itemCount', { count: item_count })}
                leading={<GiftThumbnail picture={picture} />}
                trailing={
                  addition.isPending && addition.variables === id ? (
                    <ActivityIndicator aria-label={t('common.loading')} color={colors.goldText} />
                  ) : (
                    <IconButton
                      icon="add"
                      label={t('gifts.empty.use', { name })}
                      isDisabled={addition.isPending}
                      needsConnection
                      onPress={() => addList(id)}
                    />
                  )
                }
              />
            ))}
          </ListGroup>
        )}
      </QueryContent>
      <Button label={t('gifts.empty.browse')} onPress={() => router.setParams({ section: 'catalog' })} />
      <Button
        variant="secondary"
        label={t('gifts.create')}
        needsConnection
        onPress={() => router.push('/gift-items/new')}
      />
    </Column>
  )
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.gap },
})
