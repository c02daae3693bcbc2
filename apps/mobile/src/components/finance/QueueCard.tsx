import type { PropsWithChildren, ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import Card from '@/components/ui/Card'
import Column from '@/components/ui/Column'
import Row from '@/components/ui/Row'
import Typography from '@/components/ui/Typography'
import { colors, spacing } from '@/theme'

interface QueueCardProps {
  amountText: string
  caption: string
  badge: ReactNode
}

export default function QueueCard({ amountText, caption, badge, children }: PropsWithChildren<QueueCardProps>) {
  return (
    <Card style={styles.card}>
      <Column gap="tiny" style={styles.heading}>
        <Row isSpread canWrap gap="tiny">
          <Typography variant="figure">{amountText}</Typography>
          {badge}
        </Row>
        <Typography variant="caption" color="textSecondary">
          {caption}
        </Typography>
      </Column>
      {children}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.gap },
  heading: { paddingBottom: spacing.gap, borderBottomWidth: 1, borderBottomColor: colors.border },
})
