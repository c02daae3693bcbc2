import { useTranslation } from 'react-i18next'

import CardSkeleton from '@/components/screen/CardSkeleton'
import ListSkeleton from '@/components/screen/ListSkeleton'
import Screen from '@/components/screen/Screen'
import type { ScreenQuery } from '@/hooks/useScreenQuery'

/** Shown while the account or the site is neither cached nor loaded yet. */
export default function StartupScreen({ query }: { query: ScreenQuery<unknown> }) {
  const { t } = useTranslation()
  const skeleton = (
    <>
      <CardSkeleton pictureHeight={190} />
      <CardSkeleton />
      <ListSkeleton />
    </>
  )
  return (
    <Screen kind="root" title={t('common.appName')} query={query} skeleton={skeleton}>
      {() => null}
    </Screen>
  )
}
