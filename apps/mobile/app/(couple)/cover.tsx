import { useTranslation } from 'react-i18next'

import CoverEditor from '@/components/content/CoverEditor'
import Screen from '@/components/screen/Screen'
import Skeleton from '@/components/screen/Skeleton'
import { useCover } from '@/hooks/useContent'

export default function CoverRoute() {
  const { t } = useTranslation()
  return (
    <Screen title={t('content.cover.title')} query={useCover()} skeleton={<Skeleton height={340} />}>
      {(cover) => <CoverEditor photo={cover.cover_photo} />}
    </Screen>
  )
}
