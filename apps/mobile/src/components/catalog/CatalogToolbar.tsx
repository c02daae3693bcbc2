import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import Column from '@/components/ui/Column'
import FilterChip from '@/components/ui/FilterChip'
import IconButton from '@/components/ui/IconButton'
import Row from '@/components/ui/Row'
import SearchField from '@/components/ui/SearchField'
import Typography from '@/components/ui/Typography'
import { useCatalog } from '@/hooks/useCatalog'
import { useFormatters } from '@/hooks/useFormatters'
import { useGiftLabels } from '@/hooks/useGiftLabels'
import type { CatalogFilters } from '@/lib/catalog'

import CatalogFilterSheet from './CatalogFilterSheet'

interface CatalogToolbarProps {
  search: string
  filters: CatalogFilters
  resultCount: number | undefined
  onSearchChange(search: string): void
  onFiltersChange(filters: CatalogFilters): void
}

export default function CatalogToolbar({
  search,
  filters,
  resultCount,
  onSearchChange,
  onFiltersChange,
}: CatalogToolbarProps) {
  const { t } = useTranslation()
  const { locale } = useFormatters()
  const { describePriceRange } = useGiftLabels()
  const catalog = useCatalog().data
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const category = catalog?.categories.find(({ id }) => id === filters.category)
  const hasFilters = Boolean(filters.category || filters.priceRange)

  return (
    <>
      <Row gap="small">
        <Column isFlexible>
          <SearchField value={search} placeholder={t('gifts.catalog.search')} onChangeText={onSearchChange} />
        </Column>
        <IconButton
          icon="options-outline"
          variant={hasFilters ? 'primary' : 'muted'}
          label={t('gifts.catalog.filters')}
          onPress={() => setIsSheetOpen(true)}
        />
      </Row>
      {hasFilters && (
        <Row canWrap gap="small">
          {category && (
            <FilterChip
              icon="close"
              label={category.name}
              onPress={() => onFiltersChange({ ...filters, category: undefined })}
            />
          )}
          {filters.priceRange && (
            <FilterChip
              icon="close"
              label={describePriceRange(filters.priceRange)}
              onPress={() => onFiltersChange({ ...filters, priceRange: undefined })}
            />
          )}
        </Row>
      )}
      {catalog && resultCount ? (
        <Typography variant="caption" color="textSecondary" aria-live="polite">
          {resultCount === catalog.idea_count
            ? t('gifts.catalog.summary', {
                ideaCount: resultCount,
                itemCount: catalog.item_count.toLocaleString(locale),
              })
            : t('gifts.catalog.resultCount', { count: resultCount })}
        </Typography>
      ) : null}
      <CatalogFilterSheet
        isOpen={isSheetOpen}
        filters={filters}
        resultCount={resultCount}
        onChange={onFiltersChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  )
}
