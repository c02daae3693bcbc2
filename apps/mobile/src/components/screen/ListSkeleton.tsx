import { StyleSheet } from 'react-native'

import Column from '@/components/ui/Column'
import ListGroup from '@/components/ui/ListGroup'
import Row from '@/components/ui/Row'
import { sizes, spacing } from '@/theme'

import Skeleton from './Skeleton'

export default function ListSkeleton({ rowCount = 4 }: { rowCount?: number }) {
  return (
    <ListGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} style={styles.row}>
          <Skeleton width={sizes.touchTarget} height={sizes.touchTarget} />
          <Column isFlexible gap="small">
            <Skeleton width={index % 2 ? '50%' : '68%'} height={14} />
            <Skeleton width="36%" height={10} />
          </Column>
        </Row>
      ))}
    </ListGroup>
  )
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.cardPadding, paddingVertical: spacing.gap },
})
