import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import SelectField from '@/components/form/SelectField'
import SectionHeading from '@/components/ui/SectionHeading'
import type { SiteForm } from '@/hooks/useSiteForms'
import { LANGUAGE_NAMES, LANGUAGES } from '@/i18n/translations'
import { COUNTRY_CODES, getCountry } from '@/lib/countries'
import { formatTimeZone } from '@/lib/format'
import type { SiteFormValues } from '@/lib/siteForm'

export default function RegionFields({ form, isCountryLocked }: { form: SiteForm; isCountryLocked?: boolean }) {
  const { t, i18n } = useTranslation()
  const { control } = form
  const [countryCode, timeZone] = useWatch({ control, name: ['country_code', 'time_zone'] })
  const country = getCountry(countryCode)
  const countryOptions = COUNTRY_CODES.map((code) => ({ value: code, label: t(`site.countries.${code}`) })).sort(
    (first, second) => first.label.localeCompare(second.label, i18n.language),
  )
  const timeZones = [...new Set([...country.time_zones, timeZone])]

  function applyCountryDefaults(newCountryCode: string): void {
    if (newCountryCode === countryCode) return
    const { time_zones: newTimeZones, locale } = getCountry(newCountryCode)
    form.setValue('time_zone', newTimeZones[0], { shouldDirty: true })
    form.setValue('locale', locale as SiteFormValues['locale'], { shouldDirty: true })
  }

  return (
    <>
      <SectionHeading title={t('site.form.region')} />
      <SelectField
        control={control}
        name="country_code"
        label={t('site.form.country')}
        hint={t(isCountryLocked ? 'site.form.currencyLocked' : 'site.form.currency', {
          currency: country.currency_code,
        })}
        options={countryOptions}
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
