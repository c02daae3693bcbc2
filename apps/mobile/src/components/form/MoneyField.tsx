import type { FieldValues } from 'react-hook-form'

import Typography from '@/components/ui/Typography'
import { useFormatters } from '@/hooks/useFormatters'
import { getCurrencyExponent } from '@/lib/countries'

import TextField, { type TextFieldProps } from './TextField'

interface MoneyFieldProps<Values extends FieldValues> extends TextFieldProps<Values> {
  currencyCode: string
}

/** The value is the typed text. Validate it with `buildMoneySchema`. */
export default function MoneyField<Values extends FieldValues>({ currencyCode, ...props }: MoneyFieldProps<Values>) {
  const { formatMoney } = useFormatters()
  const symbol = formatMoney(0, currencyCode).replace(/[\d\s]/g, '')

  return (
    <TextField
      leading={<Typography color="textSecondary">{symbol}</Typography>}
      inputMode={getCurrencyExponent(currencyCode) === 0 ? 'numeric' : 'decimal'}
      maxLength={20}
      {...props}
    />
  )
}
