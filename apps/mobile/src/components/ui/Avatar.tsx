import { StyleSheet, View } from 'react-native'

import { getInitials } from '@/lib/text'
import { colors, radii, sizes } from '@/theme'

import Typography from './Typography'

export default function Avatar({ name, size = sizes.touchTarget }: { name: string; size?: number }) {
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      <Typography variant={size > sizes.control ? 'figure' : 'label'} allowFontScaling={false}>
        {getInitials(name)}
      </Typography>
    </View>
  )
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill, backgroundColor: colors.muted },
})
