import { useTranslation } from 'react-i18next'

import FormScreen from '@/components/screen/FormScreen'
import SiteFields from '@/components/site/SiteFields'
import { useSite } from '@/hooks/useSite'
import { useSiteDetailsForm } from '@/hooks/useSiteForms'
import { goBack } from '@/lib/navigation'

export default function SiteDetailsRoute() {
  const { t } = useTranslation()
  const site = useSite()
  const form = useSiteDetailsForm(goBack)

  return (
    <FormScreen title={t('site.sections.details')} form={form}>
      <SiteFields form={form} isCountryLocked={site.is_currency_locked} />
    </FormScreen>
  )
}
