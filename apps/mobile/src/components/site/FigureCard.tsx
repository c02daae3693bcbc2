import { StyleSheet } from 'react-native'

import Card from '@/components/ui/Card'
import Typography from '@/components/ui/Typography'

export default function FigureCard({ label, value, onPress }: { label: string; value: string; onPress(): void }) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <Typography variant="caption" color="textSecondary">
        {label}
      </Typography>
      <Typography variant="figure">{value}</Typography>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, minWidth: '44%', gap: 2 },
})
