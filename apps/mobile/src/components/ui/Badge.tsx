import { StyleSheet, View } from 'react-native'

import { colors, radii, spacing, type Tone, tones } from '@/theme'

import Icon, { type IconName } from './Icon'
import Typography from './Typography'

export default function Badge({ label, tone = 'neutral', icon }: { label: string; tone?: Tone; icon?: IconName }) {
  return (
    <View style={[styles.badge, { backgroundColor: colors[tones[tone].fill] }]}>
      {icon && <Icon name={icon} size={12} color={tones[tone].text} />}
      <Typography variant="badge" color={tones[tone].text} maxFontSizeMultiplier={1.4}>
        {label}
      </Typography>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    paddingHorizontal: 10,
    paddingVertical: spacing.tiny,
    borderRadius: radii.pill,
  },
})
