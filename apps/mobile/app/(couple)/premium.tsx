import { useLocalSearchParams } from 'expo-router'

import PremiumScreen from '@/components/premium/PremiumScreen'

export default function PremiumRoute() {
  const { layoutId } = useLocalSearchParams<{ layoutId?: string }>()
  return <PremiumScreen layoutId={layoutId} />
}
