import { LinearGradient } from 'expo-linear-gradient'
import { StyleSheet } from 'react-native'

import type { DesignLayout } from '@/lib/api/layouts'
import { radii } from '@/theme'

/** A disc split between a palette's background and its main colour. */
export default function PaletteSwatch({ layout, size }: { layout: DesignLayout; size: number }) {
  return (
    <LinearGradient
      colors={[layout.background, layout.swatch]}
      locations={[0.42, 0.42]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.swatch, { width: size, height: size }]}
    />
  )
}

const styles = StyleSheet.create({
  swatch: { borderRadius: radii.pill, borderWidth: 1, borderColor: 'rgba(20, 27, 45, 0.16)' },
})
