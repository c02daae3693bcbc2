import type { PropsWithChildren } from 'react'
import { StyleSheet, View } from 'react-native'

import Column from '@/components/ui/Column'
import type { IconName } from '@/components/ui/Icon'
import { useGuestTheme } from '@/hooks/useGuestSite'
import { radii, spacing } from '@/theme'

import GuestCard from './GuestCard'
import GuestIcon from './GuestIcon'
import GuestText from './GuestText'

interface GuestNoticeProps {
  icon: IconName
  title: string
  message: string
}

/** An outcome or a state, with its next actions as `children`. */
export default function GuestNotice({ icon, title, message, children }: PropsWithChildren<GuestNoticeProps>) {
  const { colors } = useGuestTheme()
  return (
    <GuestCard style={styles.card}>
      <View style={[styles.iconCircle, { backgroundColor: colors.button }]}>
        <GuestIcon name={icon} size={30} color="on_button" />
      </View>
      <Column gap="small" aria-live="polite">
        <GuestText variant="cardTitle" align="center">
          {title}
        </GuestText>
        <GuestText color="muted" align="center">
          {message}
        </GuestText>
      </Column>
      {children ? <Column>{children}</Column> : null}
    </GuestCard>
  )
}

const styles = StyleSheet.create({
  card: { paddingTop: 32, paddingBottom: spacing.section },
  iconCircle: {
    width: 64,
    height: 64,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
})
