import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import TipIdeas from '@/components/content/TipIdeas'
import EmptyState from '@/components/screen/EmptyState'
import Screen from '@/components/screen/Screen'
import IconButton from '@/components/ui/IconButton'
import ListItem from '@/components/ui/ListItem'
import Notice from '@/components/ui/Notice'
import SortableList from '@/components/ui/SortableList'
import limits from '@/generated/limits.json'
import { useReorderTips, useTips } from '@/hooks/useContent'
import { getPlainText } from '@/lib/richText'

export default function TipsRoute() {
  const { t } = useTranslation()
  const tipsQuery = useTips()
  const reorderTips = useReorderTips()
  const isFull = (tipsQuery.data?.length ?? 0) >= limits.site.maxTipCount
  const addAction = { label: t('content.tips.add'), needsConnection: true, onPress: () => router.push('/tips/new') }

  return (
    <Screen
      title={t('content.tips.title')}
      actions={<IconButton icon="add" variant="primary" isDisabled={isFull} {...addAction} />}
      query={tipsQuery}
    >
      {(tips) => (
        <>
          {isFull && <Notice message={t('content.errors.tip_limit_reached')} />}
          {tips.length === 0 ? (
            <EmptyState
              icon="bulb-outline"
              title={t('content.tips.empty.title')}
              message={t('content.tips.empty.message')}
              action={{ ...addAction, label: t('content.tips.empty.action') }}
            />
          ) : (
            <SortableList
              items={tips}
              getLabel={(tip) => tip.title}
              onReorder={reorderTips}
              renderItem={(tip) => (
                <ListItem
                  title={tip.title}
                  subtitle={getPlainText(tip.body_html)}
                  actionIcon={null}
                  onPress={() => router.push(`/tips/${tip.id}`)}
                />
              )}
            />
          )}
          {!isFull && <TipIdeas tips={tips} />}
        </>
      )}
    </Screen>
  )
}
