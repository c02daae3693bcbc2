import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'

import TipEditor from '@/components/content/TipEditor'
import LoadedScreen from '@/components/screen/LoadedScreen'
import { useTip } from '@/hooks/useContent'

export default function TipRoute() {
  const { t } = useTranslation()
  const { tipId } = useLocalSearchParams<{ tipId: string }>()
  return (
    <LoadedScreen title={t('content.tips.edit')} query={useTip(tipId)}>
      {(tip) => <TipEditor tip={tip} />}
    </LoadedScreen>
  )
}
