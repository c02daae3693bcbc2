import { StyleSheet } from 'react-native'

import Touchable from '@/components/ui/Touchable'
import { useGuestTheme } from '@/hooks/useGuestSite'
import { playTapHaptic } from '@/lib/haptics'
import { sizes, spacing } from '@/theme'

import GuestIcon from './GuestIcon'
import GuestText from './GuestText'

interface GuestChoiceProps {
  label: string
  isSelected: boolean
  onPress(): void
}

/** A radio button. In a wrapping Row, choices share the width. */
export default function GuestChoice({ label, isSelected, onPress }: GuestChoiceProps) {
  const { colors, fieldRadius } = useGuestTheme()
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => {
        playTapHaptic()
        onPress()
      }}
      style={[
        styles.choice,
        { borderRadius: fieldRadius, borderColor: colors.muted },
        isSelected && { borderColor: colors.button, backgroundColor: colors.tint },
      ]}
    >
      <GuestIcon name={isSelected ? 'radio-button-on' : 'radio-button-off'} color={isSelected ? 'text' : 'muted'} />
      <GuestText style={styles.label}>{label}</GuestText>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  choice: {
    flexGrow: 1,
    minWidth: '45%',
    maxWidth: '100%',
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.small,
    borderWidth: 1.5,
  },
  label: { flexShrink: 1 },
})
