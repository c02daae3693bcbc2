import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import LayoutBanner from '@/components/layouts/LayoutBanner'
import Card from '@/components/ui/Card'
import SwitchRow from '@/components/ui/SwitchRow'
import Touchable from '@/components/ui/Touchable'
import { useIsOnline } from '@/hooks/useConnection'
import { usePublishing } from '@/hooks/usePublishing'
import { useSite } from '@/hooks/useSite'
import { countDaysUntil } from '@/lib/format'
import { removeScheme } from '@/lib/urls'

export default function SiteCard() {
  const { t } = useTranslation()
  const site = useSite()
  const isOnline = useIsOnline()
  const { isPublished, isSaving, setPublished } = usePublishing()
  const dayCount = countDaysUntil(site.wedding_date, site.time_zone)
  const pastCaption = t(dayCount === 0 ? 'site.banner.today' : 'site.banner.married')

  return (
    <Card isFlush>
      <Touchable aria-label={t('site.changeLayout')} onPress={() => router.push('/layouts')}>
        <LayoutBanner caption={dayCount > 0 ? t('site.banner.daysLeft', { count: dayCount }) : pastCaption} />
      </Touchable>
      <SwitchRow
        title={t(isPublished ? 'site.status.published' : 'site.status.draft')}
        subtitle={removeScheme(site.url)}
        value={isPublished}
        isDisabled={!isOnline || isSaving}
        onChange={setPublished}
      />
    </Card>
  )
}
