import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import Column from '@/components/ui/Column'
import Row from '@/components/ui/Row'
import Touchable from '@/components/ui/Touchable'
import { useGuestTheme } from '@/hooks/useGuestSite'
import { playTapHaptic } from '@/lib/haptics'
import { MAX_CONTROL_FONT_SCALE, sizes } from '@/theme'

import GuestIcon from '../ui/GuestIcon'
import GuestText from '../ui/GuestText'

interface ShareStepperProps {
  value: number
  maximum: number
  onChange(value: number): void
}

export default function ShareStepper({ value, maximum, onChange }: ShareStepperProps) {
  const { t } = useTranslation()
  const { colors, fieldRadius } = useGuestTheme()

  function renderButton(icon: 'add' | 'remove', label: string, newValue: number) {
    const isDisabled = newValue < 1 || newValue > maximum
    return (
      <Touchable
        aria-label={label}
        disabled={isDisabled}
        onPress={() => {
          playTapHaptic()
          onChange(newValue)
        }}
        style={[styles.button, { backgroundColor: colors.tint }, isDisabled && styles.disabled]}
      >
        <GuestIcon name={icon} />
      </Touchable>
    )
  }

  return (
    <Column gap="small">
      <GuestText variant="strong" style={styles.label}>
        {t('guest.checkout.shares')}
      </GuestText>
      <Row style={[styles.box, { borderColor: colors.muted, borderRadius: fieldRadius }]}>
        {renderButton('remove', t('guest.checkout.removeShare'), value - 1)}
        <GuestText
          variant="strong"
          align="center"
          aria-live="polite"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={styles.value}
        >
          {t('guest.checkout.shareCount', { count: value })}
        </GuestText>
        {renderButton('add', t('guest.checkout.addShare'), value + 1)}
      </Row>
    </Column>
  )
}

const styles = StyleSheet.create({
  label: { fontSize: 15 },
  box: { borderWidth: 1.5, overflow: 'hidden' },
  button: {
    width: sizes.control,
    minHeight: sizes.control,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.35 },
  value: { flex: 1 },
})
