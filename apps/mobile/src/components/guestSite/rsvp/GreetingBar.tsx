import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import Touchable from '@/components/ui/Touchable'
import { useRememberedInvitation } from '@/hooks/useGuestRsvp'
import { useGuestTheme } from '@/hooks/useGuestSite'
import { MAX_CONTROL_FONT_SCALE, sizes, spacing } from '@/theme'

import GuestIcon from '../ui/GuestIcon'
import GuestText from '../ui/GuestText'

export default function GreetingBar({ onPress }: { onPress(): void }) {
  const { t } = useTranslation()
  const { colors } = useGuestTheme()
  const { invitation } = useRememberedInvitation()
  if (!invitation) return null

  return (
    <Touchable onPress={onPress} style={[styles.bar, { backgroundColor: colors.button }]}>
      <GuestIcon name="mail-outline" color="on_button" />
      <GuestText variant="strong" color="on_button" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE} style={styles.text}>
        {t('guest.rsvp.invitationFor', { name: invitation.name })}
      </GuestText>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.screenPadding,
    paddingVertical: spacing.small,
  },
  text: { flexShrink: 1, fontSize: 15 },
})
