import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import GiftPicture from '@/components/gifts/GiftPicture'
import Column from '@/components/ui/Column'
import Row from '@/components/ui/Row'
import { useGuestNavigation, useGuestTheme } from '@/hooks/useGuestSite'
import { useIsNarrow } from '@/hooks/useIsNarrow'
import type { GiftOffer } from '@/lib/api/checkout'
import { radii, sizes, spacing } from '@/theme'

import GuestCard from '../ui/GuestCard'
import GuestIcon from '../ui/GuestIcon'
import GuestText from '../ui/GuestText'
import GiftPrice from './GiftPrice'

// In points. Below it, half the window does not fit a 14-letter word at the full title size.
const MIN_FULL_SIZE_TITLE_WIDTH = 360

export default function GiftOfferCard({ item, isCheckoutOpen }: { item: GiftOffer; isCheckoutOpen: boolean }) {
  const { t } = useTranslation()
  const { colors, buttonRadius } = useGuestTheme()
  const { openPage } = useGuestNavigation()
  const isNarrow = useIsNarrow(MIN_FULL_SIZE_TITLE_WIDTH)
  const isGiven = item.available_share_count === 0
  const canGive = isCheckoutOpen && !isGiven

  return (
    <GuestCard isFlush onPress={canGive ? () => openPage(`gifts/${item.id}`) : undefined} style={styles.card}>
      <GiftPicture photo={item.photo} picture={item.picture} />
      <View style={styles.body}>
        <Column gap="tiny" style={styles.texts}>
          <GuestText variant="strong" numberOfLines={4} style={isNarrow ? styles.narrowTitle : styles.title}>
            {item.title}
          </GuestText>
          <GiftPrice item={item} />
        </Column>
        {item.shares > 1 && !isGiven && (
          <Column gap="tiny">
            <GuestText variant="caption" color="muted" style={styles.caption}>
              {t('guest.gifts.sharesLeft', { count: item.available_share_count })}
            </GuestText>
            <View aria-hidden style={[styles.track, { backgroundColor: colors.border }]}>
              <View style={{ width: `${(100 * item.shares_taken) / item.shares}%`, backgroundColor: colors.button }} />
            </View>
          </Column>
        )}
        {(canGive || isGiven) && (
          <Row
            gap="tiny"
            style={[
              styles.action,
              { borderRadius: buttonRadius, backgroundColor: colors[isGiven ? 'tint' : 'button'] },
            ]}
          >
            {isGiven && <GuestIcon name="checkmark" size={16} />}
            <GuestText
              variant="strong"
              color={isGiven ? 'text' : 'on_button'}
              align="center"
              style={styles.actionLabel}
            >
              {t(isGiven ? 'guest.gifts.given' : 'guest.gifts.give')}
            </GuestText>
          </Row>
        )}
      </View>
    </GuestCard>
  )
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  body: { flexGrow: 1, gap: spacing.small, padding: spacing.gap },
  texts: { flexGrow: 1 },
  title: { fontSize: 16, lineHeight: 21 },
  narrowTitle: { fontSize: 14, lineHeight: 19 },
  caption: { fontSize: 13, lineHeight: 18 },
  track: { height: 6, flexDirection: 'row', overflow: 'hidden', borderRadius: radii.pill },
  action: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.tiny },
  actionLabel: { flexShrink: 1, fontSize: 15 },
})
