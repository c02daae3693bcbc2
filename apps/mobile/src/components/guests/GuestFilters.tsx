import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import ChipRow from '@/components/ui/ChipRow'
import Column from '@/components/ui/Column'
import FilterChip from '@/components/ui/FilterChip'
import IconButton from '@/components/ui/IconButton'
import Row from '@/components/ui/Row'
import SearchField from '@/components/ui/SearchField'
import type { GuestFilter } from '@/hooks/useGuestList'
import { useIsNarrow } from '@/hooks/useIsNarrow'
import type { Guest } from '@/lib/api/guests'

import GroupSheet from './GroupSheet'
import { RSVP_VALUES } from './rsvpStyles'

const MIN_FULL_PLACEHOLDER_WIDTH = 350

interface GuestFiltersProps {
  filter: GuestFilter
  matchingGuests: Guest[]
  onChange(changes: Partial<GuestFilter>): void
}

export default function GuestFilters({ filter, matchingGuests, onChange }: GuestFiltersProps) {
  const { t } = useTranslation()
  const isNarrow = useIsNarrow(MIN_FULL_PLACEHOLDER_WIDTH)
  const [isGroupSheetOpen, setIsGroupSheetOpen] = useState(false)

  return (
    <>
      <Row gap="small">
        <Column isFlexible>
          <SearchField
            value={filter.search}
            placeholder={t(isNarrow ? 'guests.searchShort' : 'guests.search')}
            onChangeText={(search) => onChange({ search })}
          />
        </Column>
        <IconButton
          icon="filter"
          variant={filter.group === null ? 'muted' : 'primary'}
          label={t('guests.groups.filter')}
          onPress={() => setIsGroupSheetOpen(true)}
        />
      </Row>
      <ChipRow>
        {filter.group !== null && (
          <FilterChip
            isSelected
            icon="close"
            label={filter.group || t('guests.groups.none')}
            onPress={() => onChange({ group: null })}
          />
        )}
        {[null, ...RSVP_VALUES].map((rsvp) => {
          const invitationCount = matchingGuests.filter((guest) => rsvp === null || guest.rsvp === rsvp).length
          return (
            <FilterChip
              key={rsvp ?? 'all'}
              label={`${t(`guests.filters.${rsvp ?? 'all'}`)} ${invitationCount}`}
              isSelected={filter.rsvp === rsvp}
              onPress={() => onChange({ rsvp })}
            />
          )
        })}
      </ChipRow>
      {isGroupSheetOpen && (
        <GroupSheet
          group={filter.group}
          onChange={(group) => onChange({ group })}
          onClose={() => setIsGroupSheetOpen(false)}
        />
      )}
    </>
  )
}
