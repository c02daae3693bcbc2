import { router } from 'expo-router'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useIsNarrow } from '@/hooks/useIsNarrow'
import Avatar from '@/components/ui/Avatar'
import Column from '@/components/ui/Column'
import Icon from '@/components/ui/Icon'
import ListRowFrame from '@/components/ui/ListRowFrame'
import Row from '@/components/ui/Row'
import Touchable from '@/components/ui/Touchable'
import Typography from '@/components/ui/Typography'
import { useFormatters } from '@/hooks/useFormatters'
import type { Guest } from '@/lib/api/guests'
import { colors, sizes, spacing } from '@/theme'

import RsvpBadge from './RsvpBadge'

const MIN_SIDE_BY_SIDE_WIDTH = 290
const MIN_AVATAR_WIDTH = 350

interface GuestRowProps {
  guest: Guest
  /** Shown when the search matched this companion. */
  companionName: string | undefined
  isFirst: boolean
  isLast: boolean
  /** Undefined outside multi-select. */
  isSelected: boolean | undefined
  onToggle(guestId: string): void
}

function GuestRow({ guest, companionName, isFirst, isLast, isSelected, onToggle }: GuestRowProps) {
  const { t } = useTranslation()
  const { formatDate } = useFormatters()
  const isStacked = useIsNarrow(MIN_SIDE_BY_SIDE_WIDTH)
  const hasAvatar = !useIsNarrow(MIN_AVATAR_WIDTH)
  const isSelecting = isSelected !== undefined

  function describeStatus(): string {
    if (companionName) return t('guests.row.companion', { name: companionName })
    if (guest.rsvp_source) return t(`guests.source.${guest.rsvp_source}`)
    if (guest.invited_at) return t('guests.row.invited', { date: formatDate(guest.invited_at, 'short') })
    return t(guest.email || guest.phone ? 'guests.row.notInvited' : 'guests.row.noContact')
  }

  return (
    <ListRowFrame isFirst={isFirst} isLast={isLast}>
      <Touchable
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        onPress={() => (isSelecting ? onToggle(guest.id) : router.push(`/guests/${guest.id}`))}
        onLongPress={() => onToggle(guest.id)}
        style={[styles.row, isSelected && styles.selected]}
      >
        {isSelecting ? (
          <View style={styles.checkbox}>
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              size={28}
              color={isSelected ? 'primary' : 'inputBorder'}
            />
          </View>
        ) : (
          hasAvatar && <Avatar name={guest.name} />
        )}
        <Column isFlexible gap={isStacked ? 'tiny' : 'none'}>
          <Typography variant="bodyStrong" numberOfLines={2}>
            {guest.name}
          </Typography>
          <Typography variant="caption" color="textSecondary" numberOfLines={2}>
            {[guest.group, describeStatus()].filter(Boolean).join(' · ')}
          </Typography>
          {isStacked && (
            <Row>
              <RsvpBadge guest={guest} />
            </Row>
          )}
        </Column>
        {!isStacked && <RsvpBadge guest={guest} />}
      </Touchable>
    </ListRowFrame>
  )
}

export default memo(GuestRow)

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.cardPadding,
    paddingVertical: spacing.gap,
  },
  selected: { backgroundColor: colors.muted },
  checkbox: { height: sizes.touchTarget, justifyContent: 'center' },
})
