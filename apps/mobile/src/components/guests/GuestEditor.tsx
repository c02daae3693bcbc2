import { useTranslation } from 'react-i18next'

import EmailField from '@/components/form/EmailField'
import TextField from '@/components/form/TextField'
import FormScreen from '@/components/screen/FormScreen'
import { useGuestForm } from '@/hooks/useGuests'
import { useSite } from '@/hooks/useSite'
import type { Guest } from '@/lib/api/guests'
import { showToast } from '@/lib/feedback'
import { guestLimits } from '@/lib/guestForm'
import { goBack } from '@/lib/navigation'
import { buildPhoneMask } from '@/lib/phones'

import GroupField from './GroupField'
import SeatsField from './SeatsField'

export default function GuestEditor({ guest }: { guest?: Guest }) {
  const { t } = useTranslation()
  const site = useSite()
  const form = useGuestForm(guest, () => {
    showToast(t(guest ? 'common.saved' : 'guests.form.added'))
    goBack()
  })
  const { control } = form

  return (
    <FormScreen title={t(guest ? 'guests.edit' : 'guests.new')} form={form}>
      <TextField
        control={control}
        name="name"
        label={t('guests.form.name')}
        hint={t('guests.form.nameHint')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="phone"
        label={t('guests.form.phone')}
        hint={t('guests.form.phoneHint')}
        keyboardType="phone-pad"
        autoComplete="off"
        mask={(text = '') => buildPhoneMask(text, site.country_code)}
        maxLength={guestLimits.phone.maxLength}
        placeholder=""
        isOptional
      />
      <EmailField control={control} name="email" label={t('guests.form.email')} autoComplete="off" isOptional />
      <GroupField control={control} name="group" label={t('guests.form.group')} isOptional />
      <SeatsField control={control} confirmedCount={guest?.seats_confirmed ?? 0} />
    </FormScreen>
  )
}
