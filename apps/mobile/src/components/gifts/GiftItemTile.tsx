import { router } from 'expo-router'

import Column from '@/components/ui/Column'
import ProgressMeter from '@/components/ui/ProgressMeter'
import Typography from '@/components/ui/Typography'
import { useGiftLabels } from '@/hooks/useGiftLabels'
import type { GiftItem } from '@/lib/api/gifts'

import GiftTile from './GiftTile'

export default function GiftItemTile({ item }: { item: GiftItem }) {
  const { describePrice, describeProgress } = useGiftLabels()
  const isGiven = item.shares_taken >= item.shares

  return (
    <GiftTile
      title={item.title}
      subtitle={describePrice(item)}
      picture={item.picture}
      photo={item.photo}
      onPress={() => router.push(`/gift-items/${item.id}`)}
    >
      <Column gap="small">
        <ProgressMeter
          segments={[{ fraction: item.shares_taken / item.shares, color: isGiven ? 'success' : 'gold' }]}
        />
        <Typography variant="caption" color={isGiven ? 'success' : 'textSecondary'}>
          {describeProgress(item)}
        </Typography>
      </Column>
    </GiftTile>
  )
}
