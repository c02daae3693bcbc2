import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import DateTimeField from '@/components/form/DateTimeField'
import SelectField from '@/components/form/SelectField'
import TextField from '@/components/form/TextField'
import SectionHeading from '@/components/ui/SectionHeading'
import type { SiteForm } from '@/hooks/useSiteForms'
import { LANGUAGE_NAMES, LANGUAGES } from '@/i18n/translations'
import { COUNTRY_CODES, getCountry } from '@/lib/countries'
import { formatTimeZone, getToday } from '@/lib/format'
import type { SiteFormValues } from '@/lib/siteForm'

import SlugField from './SlugField'

interface SiteFieldsProps {
  form: SiteForm
  isCountryLocked?: boolean
  onNameChange?(): void
}

export default function SiteFields({ form, isCountryLocked, onNameChange }: SiteFieldsProps) {
  const { t } = useTranslation()
  const { control } = form
  const [countryCode, timeZone] = useWatch({ control, name: ['country_code', 'time_zone'] })
  const country = getCountry(countryCode)
  const timeZones = [...new Set([...country.time_zones, timeZone])]
  const today = getToday(timeZone)

  function applyCountryDefaults(newCountryCode: string): void {
    if (newCountryCode === countryCode) return
    const { time_zones: newTimeZones, locale } = getCountry(newCountryCode)
    form.setValue('time_zone', newTimeZones[0], { shouldDirty: true })
    form.setValue('locale', locale as SiteFormValues['locale'], { shouldDirty: true })
  }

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

      <SectionHeading title={t('site.form.region')} />
      <SelectField
        control={control}
        name="country_code"
        label={t('site.form.country')}
        hint={t(isCountryLocked ? 'site.form.currencyLocked' : 'site.form.currency', {
          currency: country.currency_code,
        })}
        options={COUNTRY_CODES.map((code) => ({ value: code, label: t(`site.countries.${code}`) }))}
        isDisabled={isCountryLocked}
        onValueChange={applyCountryDefaults}
      />
      {timeZones.length > 1 && (
        <SelectField
          control={control}
          name="time_zone"
          label={t('site.form.timeZone')}
          options={timeZones.map((zone) => ({ value: zone, label: formatTimeZone(zone) }))}
        />
      )}
      <SelectField
        control={control}
        name="locale"
        label={t('site.form.language')}
        options={LANGUAGES.map((language) => ({ value: language, label: LANGUAGE_NAMES[language] }))}
      />
    </>
  )
}
