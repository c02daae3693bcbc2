import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'

import VariantChooser from '@/components/catalog/VariantChooser'
import LoadedScreen from '@/components/screen/LoadedScreen'
import Skeleton from '@/components/screen/Skeleton'
import { useCatalogIdea } from '@/hooks/useCatalog'
import { getIdeaId } from '@/lib/catalog'

export default function CatalogItemRoute() {
  const { t } = useTranslation()
  const { catalogId } = useLocalSearchParams<{ catalogId: string }>()
  return (
    <LoadedScreen
      title={t('gifts.sections.catalog')}
      query={useCatalogIdea(getIdeaId(catalogId))}
      skeleton={[160, 96, 44].map((height) => (
        <Skeleton key={height} height={height} />
      ))}
    >
      {(idea) => <VariantChooser idea={idea} initialId={catalogId} />}
    </LoadedScreen>
  )
}
