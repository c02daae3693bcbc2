import { useTranslation } from 'react-i18next'

import OptionList from '@/components/ui/OptionList'
import Sheet from '@/components/ui/Sheet'
import { useGuestGroups, useGuests } from '@/hooks/useGuests'
import { describeGuestTotals } from '@/i18n/guestTotals'
import { countGuests, filterGuests } from '@/lib/guestList'

interface GroupSheetProps {
  /** Null means every group, and an empty string the guests without one. */
  group: string | null
  onChange(group: string | null): void
  onClose(): void
}

export default function GroupSheet({ group, onChange, onClose }: GroupSheetProps) {
  const { t } = useTranslation()
  const guests = useGuests().data ?? []
  const groups = [null, ...useGuestGroups(), ...(guests.some((guest) => guest.group === '') ? [''] : [])]

  const options = groups.map((name, index) => ({
    value: String(index),
    label: name === null ? t('guests.groups.all') : name || t('guests.groups.none'),
    description: describeGuestTotals(countGuests(filterGuests(guests, '', name))),
  }))

  return (
    <Sheet title={t('guests.groups.filter')} isOpen onClose={onClose}>
      <OptionList
        options={options}
        value={String(groups.indexOf(group))}
        onChange={(index) => {
          onChange(groups[Number(index)])
          onClose()
        }}
      />
    </Sheet>
  )
}
