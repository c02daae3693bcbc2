import { useLocalSearchParams } from 'expo-router'

import CatalogItemEditor from '@/components/catalog/CatalogItemEditor'
import GiftItemEditor from '@/components/gifts/GiftItemEditor'

export default function NewGiftItemRoute() {
  const { catalogId, title } = useLocalSearchParams<{ catalogId?: string; title?: string }>()
  return catalogId ? <CatalogItemEditor catalogId={catalogId} /> : <GiftItemEditor draft={{ title }} />
}
