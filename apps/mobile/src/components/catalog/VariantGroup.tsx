import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import Column from '@/components/ui/Column'
import FilterChip from '@/components/ui/FilterChip'
import Row from '@/components/ui/Row'
import SearchField from '@/components/ui/SearchField'
import Typography from '@/components/ui/Typography'
import type { Schema } from '@/lib/api/types'
import { listVisibleVariants, MAX_VISIBLE_VARIANT_COUNT, searchVariants } from '@/lib/catalog'
import { spacing } from '@/theme'

interface VariantGroupProps {
  group: Schema<'VariantGroup'>
  selectedId: string
  onSelect(variantId: string): void
}

export default function VariantGroup({ group, selectedId, onSelect }: VariantGroupProps) {
  const { t } = useTranslation()
  const [search, setSearch] = useState('')
  const [isExpanded, setIsExpanded] = useState(false)
  const matches = searchVariants(group.variants, search)
  const variants = isExpanded ? matches : listVisibleVariants(matches, selectedId)

  return (
    <Column gap="small" style={styles.group}>
      <Typography variant="label">{t(`gifts.catalog.kinds.${group.kind}`)}</Typography>
      {group.kind === 'destination' && group.variants.length > MAX_VISIBLE_VARIANT_COUNT && (
        <SearchField value={search} placeholder={t('gifts.catalog.searchDestination')} onChangeText={setSearch} />
      )}
      <Row canWrap gap="small">
        {variants.map(({ id, label }) => (
          <FilterChip key={id} label={label} isSelected={id === selectedId} onPress={() => onSelect(id)} />
        ))}
        {variants.length < matches.length && (
          <FilterChip
            icon="add"
            label={t('gifts.catalog.moreVariants', { variantCount: matches.length - variants.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Row>
      {matches.length === 0 && (
        <Typography variant="caption" color="textSecondary">
          {t('gifts.catalog.noDestination')}
        </Typography>
      )}
    </Column>
  )
}

const styles = StyleSheet.create({
  group: { paddingVertical: spacing.tiny },
})
