import { useTranslation } from 'react-i18next'

import QueryContent from '@/components/screen/QueryContent'
import Button from '@/components/ui/Button'
import FilterChip from '@/components/ui/FilterChip'
import Row from '@/components/ui/Row'
import Sheet from '@/components/ui/Sheet'
import Typography from '@/components/ui/Typography'
import { useCatalog } from '@/hooks/useCatalog'
import { useGiftLabels } from '@/hooks/useGiftLabels'
import { type CatalogFilters, listPriceRanges } from '@/lib/catalog'

interface CatalogFilterSheetProps {
  isOpen: boolean
  filters: CatalogFilters
  resultCount: number | undefined
  onChange(filters: CatalogFilters): void
  onClose(): void
}

/** A choice applies at once, and pressing it again removes it. */
export default function CatalogFilterSheet({
  isOpen,
  filters,
  resultCount,
  onChange,
  onClose,
}: CatalogFilterSheetProps) {
  const { t } = useTranslation()
  const { describePriceRange } = useGiftLabels()
  const catalogQuery = useCatalog()

  return (
    <Sheet title={t('gifts.catalog.filters')} isOpen={isOpen} onClose={onClose}>
      <QueryContent query={catalogQuery}>
        {(catalog) => (
          <>
            <Typography variant="label">{t('gifts.category')}</Typography>
            <Row canWrap gap="small">
              {catalog.categories
                .filter(({ id }) => id !== 'other')
                .map(({ id, name }) => (
                  <FilterChip
                    key={id}
                    label={name}
                    isSelected={id === filters.category}
                    onPress={() => onChange({ ...filters, category: id === filters.category ? undefined : id })}
                  />
                ))}
            </Row>
            <Typography variant="label">{t('gifts.editor.price')}</Typography>
            <Row canWrap gap="small">
              {listPriceRanges(catalog.price_steps_cents).map((range) => {
                const label = describePriceRange(range)
                const isSelected = label === describePriceRange(filters.priceRange ?? {})
                return (
                  <FilterChip
                    key={label}
                    label={label}
                    isSelected={isSelected}
                    onPress={() => onChange({ ...filters, priceRange: isSelected ? undefined : range })}
                  />
                )
              })}
            </Row>
          </>
        )}
      </QueryContent>
      <Button
        label={resultCount ? t('gifts.catalog.showResults', { count: resultCount }) : t('common.done')}
        onPress={onClose}
      />
    </Sheet>
  )
}
