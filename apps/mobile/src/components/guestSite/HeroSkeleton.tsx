import { StyleSheet } from 'react-native'

import Skeleton from '@/components/screen/Skeleton'
import Card from '@/components/ui/Card'
import { sizes, spacing } from '@/theme'

export default function HeroSkeleton() {
  return (
    <Card style={styles.card}>
      <Skeleton height={14} width="40%" />
      <Skeleton height={48} width="65%" />
      <Skeleton height={48} width="55%" />
      <Skeleton height={14} width="50%" />
      <Skeleton height={sizes.control} width="60%" radius={sizes.control} />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { minHeight: 520, alignItems: 'center', justifyContent: 'center', gap: spacing.section },
})
