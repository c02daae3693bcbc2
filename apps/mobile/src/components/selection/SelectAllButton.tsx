import { useTranslation } from 'react-i18next'

import IconButton from '@/components/ui/IconButton'

interface SelectAllButtonProps {
  items: { id: string }[]
  selectedIds: ReadonlySet<string>
  onSelect(items: { id: string }[]): void
}

/** Selects every item, or clears the selection when all are selected. */
export default function SelectAllButton({ items, selectedIds, onSelect }: SelectAllButtonProps) {
  const { t } = useTranslation()
  const areAllSelected = items.every(({ id }) => selectedIds.has(id))

  return (
    <IconButton
      icon="checkmark-done"
      variant={areAllSelected ? 'primary' : 'muted'}
      label={t(areAllSelected ? 'guests.selection.none' : 'guests.selection.all')}
      onPress={() => onSelect(areAllSelected ? [] : items)}
    />
  )
}
