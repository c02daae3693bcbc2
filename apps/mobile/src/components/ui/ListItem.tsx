import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { spacing } from '@/theme'

import Icon, { type IconName } from './Icon'
import IconCircle from './IconCircle'
import Touchable from './Touchable'
import Typography from './Typography'

// Below this width, in points at the default font size, the texts need the whole row.
const MIN_SIDE_BY_SIDE_WIDTH = 250

interface ListItemProps {
  title: string
  subtitle?: string
  icon?: IconName
  leading?: ReactNode
  /** Replaces the chevron of a row that can be pressed. */
  trailing?: ReactNode
  isDestructive?: boolean
  onPress?(): void
  onLongPress?(): void
}

export default function ListItem({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  isDestructive,
  onPress,
  onLongPress,
}: ListItemProps) {
  const { width, fontScale } = useWindowDimensions()
  const isStacked = width / fontScale < MIN_SIDE_BY_SIDE_WIDTH
  const content = (
    <>
      {icon ? !isStacked && <IconCircle icon={icon} tone={isDestructive ? 'danger' : 'gold'} /> : leading}
      <View style={styles.texts}>
        <Typography variant="bodyStrong" color={isDestructive ? 'danger' : 'textPrimary'}>
          {title}
        </Typography>
        {Boolean(subtitle) && (
          <Typography variant="caption" color="textSecondary" numberOfLines={isStacked ? undefined : 3}>
            {subtitle}
          </Typography>
        )}
        {isStacked && trailing && <View style={styles.stackedTrailing}>{trailing}</View>}
      </View>
      {!isStacked && trailing}
      {!trailing && onPress && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </>
  )

  return onPress ? (
    <Touchable onPress={onPress} onLongPress={onLongPress} style={styles.item}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.item}>{content}</View>
  )
}

const styles = StyleSheet.create({
  item: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.cardPadding,
    paddingVertical: spacing.gap,
  },
  texts: { flex: 1, gap: 1 },
  stackedTrailing: { flexDirection: 'row', paddingTop: spacing.tiny },
})
