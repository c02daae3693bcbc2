import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import FormScreen from '@/components/screen/FormScreen'
import RegionFields from '@/components/site/RegionFields'
import SiteFields from '@/components/site/SiteFields'
import Notice from '@/components/ui/Notice'
import { useSite } from '@/hooks/useSite'
import { useSiteDetailsForm } from '@/hooks/useSiteForms'
import { getCountry } from '@/lib/countries'
import { goBack } from '@/lib/navigation'

export default function SiteDetailsRoute() {
  const { t } = useTranslation()
  const site = useSite()
  const form = useSiteDetailsForm(goBack)
  const [countryCode, weddingDate] = useWatch({ control: form.control, name: ['country_code', 'wedding_date'] })
  const hasEvents = !site.publish_blockers.includes('event_required')
  const currency = getCountry(countryCode).currency_code

  return (
    <FormScreen title={t('site.sections.details')} form={form}>
      <SiteFields form={form} />
      {hasEvents && weddingDate !== site.wedding_date && (
        <Notice tone="warning" icon="calendar-outline" message={t('site.form.checkEvents')} />
      )}
      <RegionFields form={form} isCountryLocked={site.is_currency_locked} />
      {currency !== site.currency_code && (
        <Notice tone="warning" icon="pricetag-outline" message={t('site.form.checkPrices', { currency })} />
      )}
    </FormScreen>
  )
}
