import type { PropsWithChildren, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import OfflineBanner from '@/components/screen/OfflineBanner'
import Touchable from '@/components/ui/Touchable'
import { useCoupleNames, useGuestTheme } from '@/hooks/useGuestSite'
import { goBack } from '@/lib/navigation'
import { MAX_CONTROL_FONT_SCALE, sizes, spacing } from '@/theme'

import GuestIcon from './GuestIcon'
import GuestText from './GuestText'

export const TOP_BAR_HEIGHT = sizes.control

/** The background and top bar of a wedding site's screens. `barContent` follows the back button, in place of the couple's names. */
export default function GuestFrame({ barContent, children }: PropsWithChildren<{ barContent?: ReactNode }>) {
  const { t } = useTranslation()
  const { colors } = useGuestTheme()
  const coupleNames = useCoupleNames()
  const insets = useSafeAreaInsets()

  return (
    <View style={[styles.frame, { paddingTop: insets.top, backgroundColor: colors.background }]}>
      <OfflineBanner />
      <View style={[styles.bar, { borderColor: colors.border }]}>
        <Touchable aria-label={t('common.back')} onPress={goBack} style={styles.backButton}>
          <GuestIcon name="chevron-back" size={24} />
        </Touchable>
        {barContent ?? (
          <GuestText
            variant="strong"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            style={styles.coupleNames}
          >
            {coupleNames}
          </GuestText>
        )}
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  bar: { minHeight: TOP_BAR_HEIGHT, flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1 },
  coupleNames: { flex: 1, paddingRight: spacing.screenPadding },
  backButton: { width: 48, height: 48, alignItems: 'center', justifyContent: 'center' },
})
