import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import TextField from '@/components/form/TextField'
import type { FieldProps } from '@/components/form/types'
import Card from '@/components/ui/Card'
import Column from '@/components/ui/Column'
import Row from '@/components/ui/Row'
import Stepper from '@/components/ui/Stepper'
import Typography from '@/components/ui/Typography'
import { useIsNarrow } from '@/hooks/useIsNarrow'
import { translateErrorCode } from '@/i18n/errors'
import { type GuestFormValues, guestLimits } from '@/lib/guestForm'

interface SeatsFieldProps {
  control: FieldProps<GuestFormValues>['control']
  confirmedCount: number
}

export default function SeatsField({ control, confirmedCount }: SeatsFieldProps) {
  const { t } = useTranslation()
  const isNarrow = useIsNarrow()
  const { field, fieldState } = useController({ control, name: 'seats' })
  const errorCode = fieldState.error?.message
  const hint =
    confirmedCount > 0 ? t('guests.form.confirmedHint', { count: confirmedCount }) : t('guests.form.seatsHint')

  return (
    <Card>
      <Row isSpread canWrap>
        <Column isFlexible gap="none" style={isNarrow && styles.fullRow}>
          <Typography variant="bodyStrong">{t('guests.form.seats')}</Typography>
          <Typography variant="caption" color={errorCode ? 'danger' : 'textSecondary'}>
            {errorCode ? translateErrorCode(errorCode) : hint}
          </Typography>
        </Column>
        <Stepper
          label={t('guests.form.seats')}
          value={field.value}
          minimum={Math.max(guestLimits.seats.minimum, confirmedCount)}
          maximum={guestLimits.seats.maximum}
          onChange={field.onChange}
        />
      </Row>
      {field.value > 1 &&
        Array.from({ length: field.value }, (_, index) => (
          <TextField
            key={index}
            control={control}
            name={`seat_names.${index}`}
            label={t('guests.seatNumber', { number: index + 1 })}
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
            isLast={index === field.value - 1}
            isOptional
          />
        ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  fullRow: { minWidth: '100%' },
})
