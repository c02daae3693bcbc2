import type { PropsWithChildren } from 'react'
import { StyleSheet, View } from 'react-native'

import Button, { type ButtonProps } from '@/components/ui/Button'
import Column from '@/components/ui/Column'
import type { IconName } from '@/components/ui/Icon'
import IconCircle from '@/components/ui/IconCircle'
import Typography from '@/components/ui/Typography'
import { cardSurface, colors, radii, spacing, type Tone } from '@/theme'

interface EmptyStateProps {
  icon: IconName
  title: string
  message: string
  tone?: Tone
  action?: ButtonProps
}

/** A screen's only content: nothing here yet, or an outcome. `children` are further buttons. */
export default function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  children,
}: PropsWithChildren<EmptyStateProps>) {
  return (
    <View style={styles.card}>
      <View style={styles.outerRing}>
        <View style={styles.innerRing}>
          <IconCircle icon={icon} tone={tone} size={76} />
        </View>
      </View>
      <Column gap="small">
        <Typography variant="heading" align="center">
          {title}
        </Typography>
        <Typography color="textSecondary" align="center">
          {message}
        </Typography>
      </Column>
      {action || children ? (
        <Column gap="small">
          {action && <Button {...action} />}
          {children}
        </Column>
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create({
  card: { ...cardSurface, gap: spacing.screenPadding, padding: spacing.section, paddingTop: 32 },
  outerRing: { alignSelf: 'center', padding: 7, borderRadius: radii.pill, borderWidth: 1, borderColor: colors.border },
  innerRing: { padding: 6, borderRadius: radii.pill, borderWidth: 1, borderColor: colors.gold },
})
