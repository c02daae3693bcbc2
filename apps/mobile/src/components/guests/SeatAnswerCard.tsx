import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import TextField from '@/components/form/TextField'
import type { FieldProps } from '@/components/form/types'
import Card from '@/components/ui/Card'
import Icon from '@/components/ui/Icon'
import Row from '@/components/ui/Row'
import Touchable from '@/components/ui/Touchable'
import Typography from '@/components/ui/Typography'
import { translateErrorCode } from '@/i18n/errors'
import type { SeatAnswersFormValues } from '@/lib/seatAnswersForm'
import { colors, radii, sizes, spacing, tones } from '@/theme'

import { RSVP_ICONS, RSVP_TONES } from './rsvpStyles'

export type SeatAnswersControl = FieldProps<SeatAnswersFormValues>['control']

interface SeatAnswerCardProps {
  control: SeatAnswersControl
  index: number
  name: string
}

export default function SeatAnswerCard({ control, index, name }: SeatAnswerCardProps) {
  const { t } = useTranslation()
  const { field, fieldState } = useController({ control, name: `seat_answers.${index}.attending` })
  const title = name || t('guests.seatNumber', { number: index + 1 })

  return (
    <Card>
      <Typography variant="bodyStrong">{title}</Typography>
      <Row role="radiogroup" aria-label={title} gap="small" canWrap>
        {(['yes', 'no'] as const).map((answer) => {
          const isChecked = field.value === (answer === 'yes')
          const { text, fill } = tones[RSVP_TONES[answer]]
          return (
            <Touchable
              key={answer}
              role="radio"
              aria-checked={isChecked}
              onPress={() => field.onChange(answer === 'yes')}
              style={[styles.choice, isChecked && { backgroundColor: colors[fill], borderColor: colors[text] }]}
            >
              <Icon name={RSVP_ICONS[answer]} size={18} color={isChecked ? text : 'textSecondary'} />
              <Typography variant="label" color={isChecked ? text : 'textPrimary'}>
                {t(`guests.seat.${answer}`)}
              </Typography>
            </Touchable>
          )
        })}
      </Row>
      {fieldState.error?.message && (
        <Typography variant="caption" color="danger" role="alert">
          {translateErrorCode(fieldState.error.message)}
        </Typography>
      )}
      {field.value === true && (
        <>
          <TextField
            control={control}
            name={`seat_answers.${index}.name`}
            label={t('guests.answer.name')}
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
            isOptional
          />
          <TextField
            control={control}
            name={`seat_answers.${index}.dietary`}
            label={t('guests.answer.dietary')}
            isLast
            isOptional
          />
        </>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  choice: {
    flexGrow: 1,
    minWidth: '45%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tiny,
    paddingHorizontal: spacing.gap,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
})
