import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import DateTimeField from '@/components/form/DateTimeField'
import TextField from '@/components/form/TextField'
import type { SiteForm } from '@/hooks/useSiteForms'
import { getToday } from '@/lib/format'

import SlugField from './SlugField'

export default function SiteFields({ form, onNameChange }: { form: SiteForm; onNameChange?(): void }) {
  const { t } = useTranslation()
  const { control } = form
  const today = getToday(useWatch({ control, name: 'time_zone' }))

  return (
    <>
      <TextField
        control={control}
        name="partner_a"
        label={t('site.form.partnerA')}
        autoCapitalize="words"
        onValueChange={onNameChange}
      />
      <TextField
        control={control}
        name="partner_b"
        label={t('site.form.partnerB')}
        autoCapitalize="words"
        onValueChange={onNameChange}
      />
      <DateTimeField
        control={control}
        name="wedding_date"
        label={t('site.form.date')}
        mode="date"
        initialValue={today}
        minimum={today}
      />
      <TextField control={control} name="city" label={t('site.form.city')} autoCapitalize="words" />
      <SlugField form={form} />
    </>
  )
}
