import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { GiftSectionProps } from '@/components/gifts/GiftGridScreen'
import EmptyState from '@/components/screen/EmptyState'
import ListScreen from '@/components/screen/ListScreen'
import FilterChip from '@/components/ui/FilterChip'
import IconButton from '@/components/ui/IconButton'
import Row from '@/components/ui/Row'
import { useReceivedGifts, useReceivedGiftsExport } from '@/hooks/useReceivedGifts'
import { useSite } from '@/hooks/useSite'
import { shareText } from '@/lib/feedback'

import ReceivedGiftCard from './ReceivedGiftCard'

export default function ReceivedGiftList({ frame, header }: GiftSectionProps) {
  const { t } = useTranslation()
  const site = useSite()
  const giftsQuery = useReceivedGifts()
  const giftsExport = useReceivedGiftsExport()
  const [showsOnlyUnthanked, setShowsOnlyUnthanked] = useState(false)
  const gifts = giftsQuery.data ?? []
  const unthankedGifts = gifts.filter((gift) => !gift.is_thanked && !gift.refund_status)

  const toolbar = (
    <Row isSpread>
      <FilterChip
        icon="heart-outline"
        label={t('payouts.received.toThank', { giftCount: unthankedGifts.length })}
        isSelected={showsOnlyUnthanked}
        onPress={() => setShowsOnlyUnthanked(!showsOnlyUnthanked)}
      />
      <IconButton
        icon="download-outline"
        label={t('payouts.received.export')}
        isDisabled={giftsExport.isPending}
        needsConnection
        onPress={giftsExport.mutate}
      />
    </Row>
  )
  const shareAction = {
    label: t('payouts.received.empty.action'),
    onPress: () => shareText(`${site.url}/gifts`),
  }
  const emptyState =
    gifts.length > 0 ? (
      <EmptyState
        icon="heart"
        tone="success"
        title={t('payouts.received.allThanked.title')}
        message={t('payouts.received.allThanked.message')}
      />
    ) : (
      <EmptyState
        icon="gift-outline"
        title={t('payouts.received.empty.title')}
        message={t('payouts.received.empty.message')}
        action={site.status === 'published' ? shareAction : undefined}
      />
    )

  return (
    <ListScreen
      {...frame}
      query={giftsQuery}
      header={
        <>
          {header}
          {gifts.length > 0 && toolbar}
        </>
      }
      emptyState={emptyState}
      list={{
        data: showsOnlyUnthanked ? unthankedGifts : gifts,
        keyExtractor: (gift) => gift.id,
        renderItem: ({ item }) => <ReceivedGiftCard gift={item} />,
      }}
    />
  )
}
