import type { PropsWithChildren, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import LayoutFooter from '@/components/layouts/LayoutFooter'
import { useGuestSite, useGuestTheme } from '@/hooks/useGuestSite'
import { spacing } from '@/theme'

import GuestFrame from './GuestFrame'
import GuestHeading from './GuestHeading'

// Keeps the focused field's error and the button after it above the keyboard.
const KEYBOARD_CLEARANCE = 110

interface GuestPageProps {
  title?: string
  /** Stays at the bottom of the screen. */
  footer?: ReactNode
}

/** A scrolling screen that is pushed over the site's home screen. */
export default function GuestPage({ title, footer, children }: PropsWithChildren<GuestPageProps>) {
  const { presentation } = useGuestSite()
  const { colors } = useGuestTheme()
  const insets = useSafeAreaInsets()

  return (
    <GuestFrame>
      <KeyboardAwareScrollView
        keyboardShouldPersistTaps="handled"
        bottomOffset={KEYBOARD_CLEARANCE}
        contentContainerStyle={styles.scrollContent}
      >
        <View style={[styles.content, { paddingBottom: insets.bottom + spacing.section }]}>
          {title && <GuestHeading title={title} />}
          {children}
        </View>
        <LayoutFooter presentation={presentation} />
      </KeyboardAwareScrollView>
      {footer ? (
        <View style={[styles.footer, { borderColor: colors.border, paddingBottom: insets.bottom + spacing.gap }]}>
          {footer}
        </View>
      ) : null}
    </GuestFrame>
  )
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.cardPadding, paddingHorizontal: spacing.screenPadding, paddingTop: 32 },
  footer: { paddingHorizontal: spacing.screenPadding, paddingTop: spacing.gap, borderTopWidth: 1 },
})
