import { StyleSheet } from 'react-native'

import Skeleton from '@/components/screen/Skeleton'
import Card from '@/components/ui/Card'
import Column from '@/components/ui/Column'
import { spacing } from '@/theme'

import GiftPicture from './GiftPicture'

export default function GiftTileSkeleton() {
  return (
    <Card isFlush>
      <GiftPicture picture={undefined} />
      <Column style={styles.texts}>
        <Skeleton width="80%" height={14} />
        <Skeleton width="50%" height={10} />
        <Skeleton height={8} />
      </Column>
    </Card>
  )
}

const styles = StyleSheet.create({
  texts: { paddingHorizontal: spacing.gap, paddingVertical: spacing.cardPadding },
})
