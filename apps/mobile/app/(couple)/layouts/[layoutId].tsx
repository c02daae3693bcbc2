import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'

import LayoutPreview from '@/components/layouts/LayoutPreview'
import LoadedScreen from '@/components/screen/LoadedScreen'
import Skeleton from '@/components/screen/Skeleton'
import { useDesignOfLayout } from '@/hooks/useLayouts'

export default function LayoutPreviewRoute() {
  const { t } = useTranslation()
  const { layoutId } = useLocalSearchParams<{ layoutId: string }>()
  return (
    <LoadedScreen title={t('layouts.title')} query={useDesignOfLayout(layoutId)} skeleton={<Skeleton height={500} />}>
      {(design) => <LayoutPreview design={design} initialLayoutId={layoutId} />}
    </LoadedScreen>
  )
}
