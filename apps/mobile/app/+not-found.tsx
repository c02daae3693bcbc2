import { useTranslation } from 'react-i18next'

import NotFoundState from '@/components/screen/NotFoundState'
import Screen from '@/components/screen/Screen'

export default function NotFoundRoute() {
  const { t } = useTranslation()
  return (
    <Screen kind="root" title={t('common.appName')}>
      <NotFoundState />
    </Screen>
  )
}
