import type { PropsWithChildren, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { KeyboardAvoidingView, KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import AssistedSetupBanner from '@/components/assistance/AssistedSetupBanner'
import { colors, spacing } from '@/theme'

import OfflineBanner from './OfflineBanner'
import TitleBar from './TitleBar'

export interface ScreenFrameProps {
  title: string
  subtitle?: string
  /** `tab` and `root` have no back button, and `tab` leaves the bottom inset to the tab bar. */
  kind?: 'tab' | 'root' | 'pushed'
  actions?: ReactNode
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode
}

interface KeyboardProps {
  /** Set when `children` scroll clear of the keyboard by themselves. Only the footer then moves with it. */
  isContentKeyboardAware?: boolean
}

/** The safe areas, banners, title bar and footer that Screen, ListScreen and FormScreen share. */
export default function ScreenFrame({
  title,
  kind = 'pushed',
  actions,
  footer,
  isContentKeyboardAware = false,
  children,
}: PropsWithChildren<ScreenFrameProps & KeyboardProps>) {
  const insets = useSafeAreaInsets()
  return (
    <View style={[styles.frame, { paddingTop: insets.top, paddingBottom: kind === 'tab' ? 0 : insets.bottom }]}>
      <KeyboardAvoidingView behavior="padding" enabled={!isContentKeyboardAware} style={styles.frame}>
        <AssistedSetupBanner />
        <OfflineBanner />
        <TitleBar rootTitle={kind === 'pushed' ? undefined : title} actions={actions} />
        <View style={styles.frame}>{children}</View>
        {footer ? (
          <KeyboardStickyView enabled={isContentKeyboardAware} offset={{ opened: insets.bottom }} style={styles.footer}>
            {footer}
          </KeyboardStickyView>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.background },
  footer: {
    gap: spacing.small,
    paddingHorizontal: spacing.screenPadding,
    paddingVertical: spacing.gap,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
})
