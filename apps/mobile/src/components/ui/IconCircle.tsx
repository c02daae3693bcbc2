import { StyleSheet, View } from 'react-native'

import { colors, radii, sizes, type Tone, tones } from '@/theme'

import Icon, { type IconName } from './Icon'

interface IconCircleProps {
  icon: IconName
  tone?: Tone
  size?: number
}

export default function IconCircle({ icon, tone = 'gold', size = sizes.touchTarget }: IconCircleProps) {
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: colors[tones[tone].fill] }]}>
      <Icon name={icon} size={size * 0.46} color={tones[tone].text} />
    </View>
  )
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
})
