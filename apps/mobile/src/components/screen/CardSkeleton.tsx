import { StyleSheet } from 'react-native'

import Card from '@/components/ui/Card'
import Column from '@/components/ui/Column'
import { spacing } from '@/theme'

import Skeleton from './Skeleton'

/** A card with two lines of text, below a picture when `pictureHeight` is given. */
export default function CardSkeleton({ pictureHeight }: { pictureHeight?: number }) {
  return (
    <Card isFlush>
      {pictureHeight !== undefined && <Skeleton height={pictureHeight} radius={0} />}
      <Column style={styles.lines}>
        <Skeleton width="42%" height={16} />
        <Skeleton width="72%" height={12} />
      </Column>
    </Card>
  )
}

const styles = StyleSheet.create({ lines: { padding: spacing.screenPadding } })
