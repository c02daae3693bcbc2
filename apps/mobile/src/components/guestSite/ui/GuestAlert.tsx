import { StyleSheet, View } from 'react-native'

import { useAnnouncement } from '@/hooks/useAnnouncement'
import { useGuestTheme } from '@/hooks/useGuestSite'
import { colors as appColors, spacing } from '@/theme'

import GuestText from './GuestText'

/** An error brings the app's own colours, so that it keeps its contrast in every palette. */
export default function GuestAlert({ message, tone = 'error' }: { message: string; tone?: 'error' | 'info' }) {
  const { colors, fieldRadius } = useGuestTheme()
  const isError = tone === 'error'
  const surface = { borderRadius: fieldRadius, backgroundColor: isError ? appColors.dangerTint : colors.tint }
  useAnnouncement(message)

  return (
    <View style={[styles.alert, surface]}>
      <GuestText variant="caption" role="alert" aria-live="polite" style={isError && styles.errorText}>
        {message}
      </GuestText>
    </View>
  )
}

const styles = StyleSheet.create({
  alert: { paddingHorizontal: spacing.gap, paddingVertical: 10 },
  errorText: { color: appColors.danger },
})
