import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import FieldFrame from '@/components/form/FieldFrame'
import TextField from '@/components/form/TextField'
import Card from '@/components/ui/Card'
import FilterChip from '@/components/ui/FilterChip'
import Row from '@/components/ui/Row'
import { usePhoneRsvpForm } from '@/hooks/usePhoneRsvp'

interface PhoneRsvpSeatProps {
  control: ReturnType<typeof usePhoneRsvpForm>['control']
  index: number
  label: string
}

export default function PhoneRsvpSeat({ control, index, label }: PhoneRsvpSeatProps) {
  const { t } = useTranslation()
  const { field, fieldState } = useController({ control, name: `seats.${index}.attending` })

  return (
    <Card>
      <FieldFrame label={label} errorCode={fieldState.error?.message}>
        <Row canWrap gap="small">
          <FilterChip
            icon="checkmark"
            label={t('staff.rsvp.attending')}
            isSelected={field.value === true}
            onPress={() => field.onChange(true)}
          />
          <FilterChip
            icon="close"
            label={t('staff.rsvp.notAttending')}
            isSelected={field.value === false}
            onPress={() => field.onChange(false)}
          />
        </Row>
      </FieldFrame>
      {field.value === true && (
        <>
          <TextField
            control={control}
            name={`seats.${index}.name`}
            label={t('staff.rsvp.name')}
            isOptional
            autoCapitalize="words"
          />
          <TextField control={control} name={`seats.${index}.dietary`} label={t('staff.rsvp.dietary')} isOptional />
        </>
      )}
    </Card>
  )
}
