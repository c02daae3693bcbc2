import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import Column from '@/components/ui/Column'
import { useCheckoutForm, useGuestMoneyFormat } from '@/hooks/useCheckout'
import { useDiscardGuard } from '@/hooks/useDiscardGuard'
import { useGuestSite } from '@/hooks/useGuestSite'
import type { GiftOffer, GiftsSection, GiverPayment } from '@/lib/api/checkout'
import { getPaymentMethodKey } from '@/lib/paymentMethods'

import GuestAlert from '../ui/GuestAlert'
import GuestCard from '../ui/GuestCard'
import GuestChoice from '../ui/GuestChoice'
import GuestErrorAlert from '../ui/GuestErrorAlert'
import GuestPage from '../ui/GuestPage'
import GuestSubmit from '../ui/GuestSubmit'
import GuestText from '../ui/GuestText'
import GuestTextField from '../ui/GuestTextField'
import GiftPrice from './GiftPrice'
import GiftSummary from './GiftSummary'
import PaymentDetail from './PaymentDetail'
import ShareStepper from './ShareStepper'

interface CheckoutFormProps {
  section: GiftsSection
  item: GiftOffer
  previousPayment?: GiverPayment
}

export default function CheckoutForm({ section, item, previousPayment }: CheckoutFormProps) {
  const { t } = useTranslation()
  const { currency_code: currencyCode } = useGuestSite()
  const formatMoney = useGuestMoneyFormat()
  const form = useCheckoutForm(section, item, previousPayment)
  const { control } = form
  const { errors } = form.formState
  const [chosenShareCount, paymentMethod] = useWatch({ control, name: ['shares_bought', 'payment_method'] })
  const shareCount = Math.min(chosenShareCount, item.available_share_count)
  const hasPriceChanged = form.errorCode === 'price_changed'
  useDiscardGuard(form.hasUnsavedChanges)

  return (
    <GuestPage title={t('guest.checkout.title')}>
      <GuestCard>
        <GiftSummary itemId={item.id} title={item.title}>
          <GiftPrice item={item} />
        </GiftSummary>
        {item.shares > 1 && (
          <ShareStepper
            value={shareCount}
            maximum={item.available_share_count}
            onChange={(value) => form.setValue('shares_bought', value)}
          />
        )}
        <GuestTextField
          control={control}
          name="giver_name"
          label={t('guest.checkout.giverName')}
          autoComplete="name"
          autoCapitalize="words"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('note')}
        />
        <GuestTextField
          control={control}
          name="note"
          label={t('guest.checkout.note')}
          hint={t('guest.checkout.noteHint')}
          multiline
        />
        <GuestTextField
          control={control}
          name="giver_email"
          label={t('guest.checkout.giverEmail')}
          keyboardType="email-address"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <Column gap="small" role="radiogroup" aria-label={t('guest.checkout.paymentMethod')}>
          <GuestText variant="strong" style={styles.label}>
            {t('guest.checkout.paymentMethod')}
          </GuestText>
          {section.payment_methods.map((method) => (
            <GuestChoice
              key={method}
              label={t(getPaymentMethodKey(method, currencyCode))}
              isSelected={method === paymentMethod}
              onPress={() => form.setValue('payment_method', method)}
            />
          ))}
          <GuestErrorAlert code={errors.payment_method?.message} />
        </Column>

        <PaymentDetail label={t('guest.checkout.total')} value={formatMoney(shareCount * item.unit_price_cents)} />
        {hasPriceChanged && (
          <GuestAlert message={t('guest.checkout.errors.price_changed', { price: item.price_text })} />
        )}
        {errors.shares_bought && (
          <GuestAlert message={t('guest.checkout.errors.not_enough_shares', { count: item.available_share_count })} />
        )}
        <GuestSubmit
          form={{ ...form, errorCode: hasPriceChanged ? undefined : form.errorCode }}
          label={t('guest.checkout.submit')}
        />
        <GuestText variant="caption" color="muted" align="center">
          {t('guest.checkout.cashNotice')}
        </GuestText>
      </GuestCard>
    </GuestPage>
  )
}

const styles = StyleSheet.create({
  label: { fontSize: 15 },
})
