import { useLocalSearchParams } from 'expo-router'

import LayoutPicker from '@/components/layouts/LayoutPicker'

export default function LayoutPickerRoute() {
  const { onboarding } = useLocalSearchParams<{ onboarding?: string }>()
  return <LayoutPicker isOnboarding={onboarding === '1'} />
}
