import { StyleSheet, View } from 'react-native'
import QRCode from 'react-native-qrcode-svg'

import { cardSurface, colors, spacing } from '@/theme'

export default function QrCode({ value, label, size = 200 }: { value: string; label: string; size?: number }) {
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <QRCode value={value} size={size} color={colors.primary} />
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { ...cardSurface, alignSelf: 'center', padding: spacing.section },
})
