import { StyleSheet, View } from 'react-native'
import { SvgXml } from 'react-native-svg'
import { renderSVG } from 'uqr'

import { cardSurface, colors, spacing } from '@/theme'

export default function QrCode({ value, label, size = 200 }: { value: string; label: string; size?: number }) {
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <SvgXml xml={renderSVG(value, { ecc: 'M', border: 0, blackColor: colors.primary })} width={size} height={size} />
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { ...cardSurface, alignSelf: 'center', padding: spacing.section },
})
