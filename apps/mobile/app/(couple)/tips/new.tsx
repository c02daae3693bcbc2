import { useLocalSearchParams } from 'expo-router'

import TipEditor from '@/components/content/TipEditor'

export default function NewTipRoute() {
  const { title } = useLocalSearchParams<{ title?: string }>()
  return <TipEditor initialTitle={title} />
}
