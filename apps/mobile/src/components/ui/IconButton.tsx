import { StyleSheet } from 'react-native'

import { useIsOnline } from '@/hooks/useConnection'
import { playTapHaptic } from '@/lib/haptics'
import { colors, radii, sizes } from '@/theme'

import Icon, { type IconName } from './Icon'
import Touchable from './Touchable'

const FILLS = { primary: colors.primary, muted: colors.muted, plain: 'transparent' }

interface IconButtonProps {
  icon: IconName
  label: string
  onPress(): void
  variant?: keyof typeof FILLS
  isDisabled?: boolean
  needsConnection?: boolean
}

export default function IconButton({
  icon,
  label,
  onPress,
  variant = 'muted',
  isDisabled,
  needsConnection,
}: IconButtonProps) {
  const isOnline = useIsOnline()
  const isUnavailable = Boolean(isDisabled || (needsConnection && !isOnline))

  return (
    <Touchable
      aria-label={label}
      disabled={isUnavailable}
      onPress={() => {
        playTapHaptic()
        onPress()
      }}
      style={[styles.button, { backgroundColor: FILLS[variant] }, isUnavailable && styles.unavailable]}
    >
      <Icon name={icon} size={22} color={variant === 'primary' ? 'textOnPrimary' : 'textPrimary'} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  unavailable: { opacity: 0.4 },
})
