import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { useIsNarrow } from '@/hooks/useIsNarrow'
import { MAX_ROW_TITLE_FONT_SCALE, spacing } from '@/theme'

import Icon, { type IconName } from './Icon'
import IconCircle from './IconCircle'
import Touchable from './Touchable'
import Typography from './Typography'

// A row that can be pressed shortens its subtitle, since its screen has the whole text.
const MAX_LINE_COUNT = 3
const MAX_STACKED_LINE_COUNT = 6

interface ListItemProps {
  title: string
  subtitle?: string
  icon?: IconName
  /** Decoration, like `icon`: both are omitted where the texts need the whole row. */
  leading?: ReactNode
  /** Replaces `actionIcon`. */
  trailing?: ReactNode
  /** Ends a row that can be pressed; a chevron by default, and none if null. */
  actionIcon?: IconName | null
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
  actionIcon = 'chevron-forward',
  isDestructive,
  onPress,
  onLongPress,
}: ListItemProps) {
  const isStacked = useIsNarrow()
  const content = (
    <>
      {!isStacked && (icon ? <IconCircle icon={icon} tone={isDestructive ? 'danger' : 'gold'} /> : leading)}
      <View style={styles.texts}>
        <Typography
          variant="bodyStrong"
          color={isDestructive ? 'danger' : 'textPrimary'}
          maxFontSizeMultiplier={MAX_ROW_TITLE_FONT_SCALE}
        >
          {title}
        </Typography>
        {Boolean(subtitle) && (
          <Typography
            variant="caption"
            color="textSecondary"
            numberOfLines={onPress && (isStacked ? MAX_STACKED_LINE_COUNT : MAX_LINE_COUNT)}
          >
            {subtitle}
          </Typography>
        )}
        {isStacked && trailing && <View style={styles.stackedTrailing}>{trailing}</View>}
      </View>
      {!isStacked && trailing}
      {!trailing && onPress && actionIcon && <Icon name={actionIcon} size={18} color="textSecondary" />}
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
