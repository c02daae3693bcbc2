import type { ErrorBoundaryProps } from 'expo-router'
import { StyleSheet, View } from 'react-native'

import ErrorState from '@/components/screen/ErrorState'
import { colors, spacing } from '@/theme'

export default function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  return (
    <View style={styles.screen}>
      <ErrorState error={error} onRetry={retry} />
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', padding: spacing.screenPadding, backgroundColor: colors.background },
})
