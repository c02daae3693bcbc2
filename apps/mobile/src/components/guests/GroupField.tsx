import { type FieldValues, useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import TextField from '@/components/form/TextField'
import type { FieldProps } from '@/components/form/types'
import ChipRow from '@/components/ui/ChipRow'
import Column from '@/components/ui/Column'
import FilterChip from '@/components/ui/FilterChip'
import { useGuestGroups } from '@/hooks/useGuests'
import { useSite } from '@/hooks/useSite'

const SUGGESTED_GROUPS = ['family', 'friends', 'work'] as const
const MAX_CHIP_COUNT = 30

/** A text field with the site's groups as chips, so that one group is not spelled in two ways. */
export default function GroupField<Values extends FieldValues>(props: FieldProps<Values>) {
  const { t } = useTranslation()
  const site = useSite()
  const { field } = useController(props)
  const existingGroups = useGuestGroups().slice(0, MAX_CHIP_COUNT)
  const groups =
    existingGroups.length > 0
      ? existingGroups
      : SUGGESTED_GROUPS.map((key) => t(`guests.groups.suggestions.${key}`, { lng: site.locale }))

  return (
    <Column gap="small">
      <TextField {...props} isLast />
      <ChipRow>
        {groups.map((group) => (
          <FilterChip
            key={group}
            label={group}
            isSelected={field.value === group}
            onPress={() => field.onChange(group)}
          />
        ))}
      </ChipRow>
    </Column>
  )
}
