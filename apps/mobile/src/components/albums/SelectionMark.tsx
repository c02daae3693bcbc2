import { StyleSheet, View } from 'react-native'

import Icon from '@/components/ui/Icon'
import { colors, radii, spacing } from '@/theme'

/** The overlay of a photo that can be selected. */
export default function SelectionMark({ isSelected }: { isSelected: boolean }) {
  return (
    <View style={[styles.overlay, isSelected && styles.selectedOverlay]}>
      <View style={[styles.circle, isSelected && styles.selectedCircle]}>
        {isSelected && <Icon name="checkmark" size={16} color="textOnPrimary" />}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, alignItems: 'flex-end', padding: spacing.small },
  selectedOverlay: { backgroundColor: `${colors.background}66` },
  circle: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: `${colors.primary}40`,
  },
  selectedCircle: { backgroundColor: colors.primary },
})
