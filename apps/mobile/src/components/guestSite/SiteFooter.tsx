import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import LayoutFooter from '@/components/layouts/LayoutFooter'
import Column from '@/components/ui/Column'
import { useCoupleNames, useGuestSite } from '@/hooks/useGuestSite'
import { spacing } from '@/theme'

import GuestText from './ui/GuestText'

export default function SiteFooter() {
  const { t } = useTranslation()
  const site = useGuestSite()
  const insets = useSafeAreaInsets()

  return (
    <>
      <Column gap="small" style={[styles.text, { paddingBottom: insets.bottom + spacing.section }]}>
        <GuestText variant="cardTitle" align="center">
          {useCoupleNames()}
        </GuestText>
        <GuestText variant="caption" color="muted" align="center">
          {site.wedding_date_text} · {site.city}
        </GuestText>
        <GuestText variant="caption" color="muted" align="center">
          {t('guest.site.credit')}
        </GuestText>
      </Column>
      <LayoutFooter presentation={site.presentation} />
    </>
  )
}

const styles = StyleSheet.create({ text: { paddingTop: 44, paddingHorizontal: spacing.screenPadding } })
