import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import Screen from '@/components/screen/Screen'
import ListGroup from '@/components/ui/ListGroup'
import ListItem from '@/components/ui/ListItem'

export default function MySiteRoute() {
  const { t } = useTranslation()
  return (
    <Screen kind="tab" title={t('common.tabs.site')}>
      <ListGroup>
        <ListItem icon="calendar-outline" title={t('events.title')} onPress={() => router.push('/events')} />
        <ListItem
          icon="create-outline"
          title={t('site.sections.details')}
          onPress={() => router.push('/site-details')}
        />
      </ListGroup>
    </Screen>
  )
}
