import { useTranslation } from 'react-i18next'

import Card from '@/components/ui/Card'
import Column from '@/components/ui/Column'
import Row from '@/components/ui/Row'
import Typography from '@/components/ui/Typography'
import { useFormatters } from '@/hooks/useFormatters'
import { usePaymentMethods } from '@/hooks/usePaymentMethods'
import { useSite } from '@/hooks/useSite'
import { calculateFeeCents, formatFeeRate } from '@/lib/fees'
import { readGiftAmounts } from '@/lib/giftForm'
import { getPaymentMethodKey } from '@/lib/paymentMethods'

/** The total, and what one share leaves after the fee of each method. It draws nothing until both texts are valid. */
export default function NetAmountCard({ priceText, sharesText }: { priceText: string; sharesText: string }) {
  const { t } = useTranslation()
  const { locale, formatMoney } = useFormatters()
  const site = useSite()
  const methods = usePaymentMethods().data ?? []
  const amounts = readGiftAmounts({ unit_price_cents: priceText, shares: sharesText }, site.currency_code, locale)
  if (!amounts) return null
  const { unit_price_cents: priceCents, shares } = amounts

  return (
    <Card>
      <Row isSpread canWrap gap="tiny">
        <Typography variant="bodyStrong">{t('gifts.net.total')}</Typography>
        <Typography variant="heading" role="none">
          {formatMoney(priceCents * shares)}
        </Typography>
      </Row>
      {methods.length > 0 && (
        <Column gap="small">
          <Typography variant="label" color="goldText">
            {t(shares > 1 ? 'gifts.net.perShare' : 'gifts.net.perGift')}
          </Typography>
          {methods.map(({ payment_method, fee_rate_basis_points }) => (
            <Row key={payment_method} isSpread canWrap gap="tiny">
              <Typography variant="caption" color="textSecondary">
                {t('gifts.net.method', {
                  method: t(getPaymentMethodKey(payment_method, site.currency_code)),
                  rate: formatFeeRate(fee_rate_basis_points, locale),
                })}
              </Typography>
              <Typography variant="label">
                {formatMoney(priceCents - calculateFeeCents(priceCents, fee_rate_basis_points))}
              </Typography>
            </Row>
          ))}
        </Column>
      )}
    </Card>
  )
}
