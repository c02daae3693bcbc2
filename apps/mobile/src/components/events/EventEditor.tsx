import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import DateTimeField from '@/components/form/DateTimeField'
import DeleteButton from '@/components/form/DeleteButton'
import TextField from '@/components/form/TextField'
import FormScreen from '@/components/screen/FormScreen'
import ChipRow from '@/components/ui/ChipRow'
import Column from '@/components/ui/Column'
import FilterChip from '@/components/ui/FilterChip'
import { useDeleteEvent, useEventForm } from '@/hooks/useEvents'
import { useSite } from '@/hooks/useSite'
import type { WeddingEvent } from '@/lib/api/events'
import { DEFAULT_START_TIME } from '@/lib/eventForm'
import { formatTimeZone } from '@/lib/format'
import { goBack } from '@/lib/navigation'

import PinField from './PinField'

const SUGGESTED_NAMES = ['ceremony', 'party', 'civil', 'dinner'] as const

export default function EventEditor({ event }: { event?: WeddingEvent }) {
  const { t } = useTranslation()
  const site = useSite()
  const form = useEventForm(event, goBack)
  const deletion = useDeleteEvent()
  const { control } = form
  const currentName = useWatch({ control, name: 'name' })

  return (
    <FormScreen title={t(event ? 'events.edit' : 'events.new')} form={form}>
      <Column gap="small">
        <TextField control={control} name="name" label={t('events.form.name')} />
        {!event && (
          <ChipRow>
            {SUGGESTED_NAMES.map((key) => {
              const name = t(`events.suggestions.${key}`, { lng: site.locale })
              return (
                <FilterChip
                  key={key}
                  label={name}
                  isSelected={name === currentName}
                  onPress={() => form.setValue('name', name, { shouldDirty: true, shouldValidate: true })}
                />
              )
            })}
          </ChipRow>
        )}
      </Column>
      <DateTimeField
        control={control}
        name="date"
        mode="date"
        label={t('events.form.date')}
        initialValue={site.wedding_date}
      />
      <DateTimeField
        control={control}
        name="time"
        mode="time"
        label={t('events.form.time')}
        hint={t('events.form.timeHint', { timeZone: formatTimeZone(site.time_zone) })}
        initialValue={DEFAULT_START_TIME}
      />
      <TextField control={control} name="venue" label={t('events.form.venue')} autoCapitalize="words" />
      <TextField control={control} name="address" label={t('events.form.address')} autoCapitalize="words" isLast />
      <PinField control={control} />
      {event && (
        <DeleteButton
          label={t('events.delete.label')}
          confirmTitle={t('events.delete.title', { name: event.name })}
          confirmMessage={t('events.delete.message')}
          onDelete={() => deletion.mutateAsync(event.id)}
        />
      )}
    </FormScreen>
  )
}
