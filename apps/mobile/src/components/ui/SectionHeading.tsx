import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { spacing } from '@/theme'

import Row from './Row'
import Typography from './Typography'

export default function SectionHeading({ title, trailing }: { title: string; trailing?: ReactNode }) {
  return (
    <Row isSpread canWrap gap="tiny" style={styles.heading}>
      <Typography variant="heading">{title}</Typography>
      {trailing}
    </Row>
  )
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.gap },
})
