import { useState } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import Card from '@/components/ui/Card'
import ListItem from '@/components/ui/ListItem'
import type { SiteForm } from '@/hooks/useSiteForms'
import { LANGUAGE_NAMES } from '@/i18n/translations'
import { getCountry } from '@/lib/countries'
import { formatTimeZone } from '@/lib/format'

import RegionFields from './RegionFields'

/** One row with the values preset from the device. A press replaces it with their fields. */
export default function RegionSummary({ form }: { form: SiteForm }) {
  const { t } = useTranslation()
  const [isExpanded, setIsExpanded] = useState(false)
  const [countryCode, timeZone, locale] = useWatch({
    control: form.control,
    name: ['country_code', 'time_zone', 'locale'],
  })

  if (isExpanded) return <RegionFields form={form} />

  const countryText = `${t(`site.countries.${countryCode}`)} (${getCountry(countryCode).currency_code})`
  return (
    <Card isFlush>
      <ListItem
        icon="globe-outline"
        title={t('site.form.region')}
        subtitle={`${countryText} · ${LANGUAGE_NAMES[locale]}\n${formatTimeZone(timeZone)}`}
        actionIcon="chevron-down"
        onPress={() => setIsExpanded(true)}
      />
    </Card>
  )
}
