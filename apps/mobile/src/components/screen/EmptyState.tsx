import type { PropsWithChildren } from 'react'
import { StyleSheet, View } from 'react-native'

import { useIsNarrow } from '@/hooks/useIsNarrow'
import Button, { type ButtonProps } from '@/components/ui/Button'
import Column from '@/components/ui/Column'
import type { IconName } from '@/components/ui/Icon'
import IconCircle from '@/components/ui/IconCircle'
import Typography from '@/components/ui/Typography'
import { cardSurface, spacing, type Tone } from '@/theme'

import Wreath from './Wreath'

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
  const isNarrow = useIsNarrow()
  const symbol = <IconCircle icon={icon} tone={tone} size={68} />
  const isProblem = tone === 'danger' || tone === 'warning' || tone === 'neutral'

  return (
    <View style={[styles.card, isNarrow && styles.narrow]}>
      <View style={styles.symbol}>{isProblem ? symbol : <Wreath>{symbol}</Wreath>}</View>
      <Column gap="small">
        <Typography variant="heading" align="center">
          {title}
        </Typography>
        <Typography variant={isNarrow ? 'caption' : 'body'} color="textSecondary" align="center">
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
  card: { ...cardSurface, gap: spacing.screenPadding, padding: spacing.section },
  narrow: { paddingHorizontal: spacing.gap },
  symbol: { alignSelf: 'center' },
})
