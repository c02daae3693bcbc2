import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import LanguageLinks from '@/components/auth/LanguageLinks'
import WelcomeCards from '@/components/auth/WelcomeCards'
import Button from '@/components/ui/Button'
import Typography from '@/components/ui/Typography'
import { colors, MAX_CONTROL_FONT_SCALE, radii, spacing } from '@/theme'

export default function WelcomeRoute() {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()

  return (
    <ScrollView
      bounces={false}
      style={styles.screen}
      contentContainerStyle={[styles.content, { paddingTop: insets.top }]}
    >
      <WelcomeCards />
      <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.gap }]}>
        <Typography variant="wordmark" role="heading" align="center">
          {t('common.appName')}
        </Typography>
        <Typography
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={styles.tagline}
        >
          {t('auth.welcome.tagline')}
        </Typography>
        <Button label={t('auth.welcome.signIn')} onPress={() => router.push('/sign-in')} />
        <Button label={t('auth.welcome.guest')} variant="secondary" onPress={() => router.push('/guest')} />
        <LanguageLinks />
      </View>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.muted },
  content: { flexGrow: 1, justifyContent: 'flex-end' },
  panel: {
    gap: spacing.gap,
    padding: spacing.section,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  tagline: { marginTop: -spacing.small, marginBottom: spacing.small },
})
