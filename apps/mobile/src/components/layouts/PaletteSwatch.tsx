import { LinearGradient } from 'expo-linear-gradient'
import { StyleSheet, View } from 'react-native'

import type { DesignLayout } from '@/lib/api/layouts'
import { colors, radii } from '@/theme'

/** A disc split between a palette's background and its main colour. The darker one takes the larger part. */
export default function PaletteSwatch({ layout, size }: { layout: DesignLayout; size: number }) {
  const { background, swatch } = layout
  return (
    <View style={[styles.swatch, { width: size, height: size }]}>
      <LinearGradient
        colors={layout.color_family === 'dark' ? [swatch, background] : [background, swatch]}
        locations={[0.38, 0.39]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  swatch: { overflow: 'hidden', borderRadius: radii.pill, borderWidth: 1, borderColor: colors.border },
})
