import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import type { FieldProps } from '@/components/form/types'
import Row from '@/components/ui/Row'
import type { SeatAnswersFormValues } from '@/lib/seatAnswersForm'

import GuestAlert from '../ui/GuestAlert'
import GuestCard from '../ui/GuestCard'
import GuestChoice from '../ui/GuestChoice'
import GuestText from '../ui/GuestText'
import GuestTextField from '../ui/GuestTextField'

interface SeatCardProps {
  control: FieldProps<SeatAnswersFormValues>['control']
  index: number
  title: string
  asksForName: boolean
}

export default function SeatCard({ control, index, title, asksForName }: SeatCardProps) {
  const { t } = useTranslation()
  const { field, fieldState } = useController({ control, name: `seat_answers.${index}.attending` })

  return (
    <GuestCard>
      <GuestText variant="strong" role="heading">
        {title}
      </GuestText>
      <Row canWrap role="radiogroup" aria-label={title}>
        <GuestChoice
          label={t('guest.rsvp.seat.yes')}
          isSelected={field.value === true}
          onPress={() => field.onChange(true)}
        />
        <GuestChoice
          label={t('guest.rsvp.seat.no')}
          isSelected={field.value === false}
          onPress={() => field.onChange(false)}
        />
      </Row>
      {fieldState.error && <GuestAlert message={t('guest.rsvp.fieldErrors.attending')} />}
      {field.value && asksForName && (
        <GuestTextField
          control={control}
          name={`seat_answers.${index}.name`}
          label={t('guest.rsvp.seat.name')}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
        />
      )}
      {field.value && (
        <GuestTextField
          control={control}
          name={`seat_answers.${index}.dietary`}
          label={t('guest.rsvp.seat.dietary')}
          hint={t('guest.rsvp.seat.dietaryHint')}
          returnKeyType="done"
        />
      )}
    </GuestCard>
  )
}
