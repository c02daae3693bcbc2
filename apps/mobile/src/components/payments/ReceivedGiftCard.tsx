import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import GiftThumbnail from '@/components/gifts/GiftThumbnail'
import Button from '@/components/ui/Button'
import Card from '@/components/ui/Card'
import Column from '@/components/ui/Column'
import Icon from '@/components/ui/Icon'
import Row from '@/components/ui/Row'
import Touchable from '@/components/ui/Touchable'
import Typography from '@/components/ui/Typography'
import { useIsOnline } from '@/hooks/useConnection'
import { useFormatters } from '@/hooks/useFormatters'
import { useGiftItem } from '@/hooks/useGiftItems'
import { useIsNarrow } from '@/hooks/useIsNarrow'
import { useThankedMark, useThankYouShare } from '@/hooks/useReceivedGifts'
import type { ReceivedGift } from '@/lib/api/payments'
import { MAX_CONTROL_FONT_SCALE, sizes, spacing } from '@/theme'

import GiverNote from './GiverNote'
import RefundBadge from './RefundBadge'

export default function ReceivedGiftCard({ gift }: { gift: ReceivedGift }) {
  const { t } = useTranslation()
  const isNarrow = useIsNarrow()
  const { formatDate, formatMoney } = useFormatters()
  const markThanked = useThankedMark()
  const shareThankYou = useThankYouShare()
  const isOnline = useIsOnline()
  const item = useGiftItem(gift.gift_item_id).data

  return (
    <Card style={styles.card}>
      <Touchable onPress={() => router.push(`/received-gifts/${gift.id}`)} style={styles.summary}>
        <Row>
          {!isNarrow && <GiftThumbnail picture={item?.picture} photo={item?.photo} />}
          <Column isFlexible gap="none">
            <Typography variant="bodyStrong">{gift.giver_name}</Typography>
            <Typography variant="caption" color="textSecondary">
              {t('payouts.received.giftTitle', { title: gift.gift_title, count: gift.shares_bought })}
            </Typography>
            <Typography variant="label" color="goldText">
              {formatMoney(gift.amount_cents)} · {formatDate(gift.paid_at, 'short')}
            </Typography>
          </Column>
        </Row>
        <GiverNote note={gift.note} maxLineCount={4} />
        <RefundBadge gift={gift} />
      </Touchable>

      {!gift.refund_status && (
        <Row isSpread canWrap gap="tiny">
          <Touchable
            role="checkbox"
            aria-checked={gift.is_thanked}
            aria-label={`${t('payouts.received.thanked')}: ${gift.giver_name}`}
            disabled={!isOnline}
            onPress={() => markThanked(gift, !gift.is_thanked)}
            style={styles.checkbox}
          >
            <Icon
              name={gift.is_thanked ? 'checkmark-circle' : 'ellipse-outline'}
              size={24}
              color={gift.is_thanked ? 'success' : 'inputBorder'}
            />
            <Typography
              variant="label"
              color={gift.is_thanked ? 'success' : 'textSecondary'}
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            >
              {t('payouts.received.thanked')}
            </Typography>
          </Touchable>
          {!gift.is_thanked && (
            <Button
              variant="secondary"
              isCompact
              label={t('payouts.received.thank')}
              onPress={() => shareThankYou(gift)}
            />
          )}
        </Row>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.gap },
  summary: { gap: spacing.gap },
  checkbox: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.small },
})
