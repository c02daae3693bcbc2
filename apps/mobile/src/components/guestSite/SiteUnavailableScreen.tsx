import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import EmptyState from '@/components/screen/EmptyState'
import Screen from '@/components/screen/Screen'

const UNAVAILABLE_STATES = {
  site_not_found: { icon: 'search-outline', textKey: 'siteNotFound' },
  site_not_published: { icon: 'mail-outline', textKey: 'notPublished' },
} as const

export default function SiteUnavailableScreen({ errorCode }: { errorCode: keyof typeof UNAVAILABLE_STATES }) {
  const { t } = useTranslation()
  const { icon, textKey } = UNAVAILABLE_STATES[errorCode]
  return (
    <Screen title={t('guestSite.title')}>
      <EmptyState
        icon={icon}
        title={t(`guest.site.${textKey}.title`)}
        message={t(`guest.site.${textKey}.body`)}
        action={{ label: t('guestSite.openAnother'), onPress: () => router.dismissTo('/guest') }}
      />
    </Screen>
  )
}
