import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import GiftBanner from '@/components/gifts/GiftBanner'
import Screen from '@/components/screen/Screen'
import Button from '@/components/ui/Button'
import Column from '@/components/ui/Column'
import Notice from '@/components/ui/Notice'
import Row from '@/components/ui/Row'
import Typography from '@/components/ui/Typography'
import { useCreateGiftItem, useIsGiftListFull } from '@/hooks/useGiftItems'
import { useGiftLabels } from '@/hooks/useGiftLabels'
import type { CatalogIdeaDetail } from '@/lib/api/catalog'
import { getChoice, replaceVariant, toCatalogGiftInput } from '@/lib/catalog'
import { showErrorToast, showToast } from '@/lib/feedback'
import { goBack } from '@/lib/navigation'
import { MAX_CONTROL_FONT_SCALE } from '@/theme'

import VariantGroup from './VariantGroup'

export default function VariantChooser({ idea, initialId }: { idea: CatalogIdeaDetail; initialId: string }) {
  const { t } = useTranslation()
  const { describePrice } = useGiftLabels()
  const [catalogId, setCatalogId] = useState(initialId)
  const creation = useCreateGiftItem()
  const isFull = useIsGiftListFull()
  const choice = getChoice(idea, catalogId)

  async function addToList(): Promise<void> {
    await creation.mutateAsync(toCatalogGiftInput(choice))
    showToast(t('gifts.added'))
    goBack()
  }

  const footer = (
    <>
      <Column gap="none" aria-live="polite">
        <Typography
          variant="caption"
          color="textSecondary"
          numberOfLines={3}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        >
          {choice.title}
        </Typography>
        <Typography variant="bodyStrong" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {describePrice(choice)}
        </Typography>
      </Column>
      <Row canWrap gap="small">
        <Button
          variant="secondary"
          isCompact
          label={t('gifts.catalog.customize')}
          isDisabled={isFull || creation.isPending}
          needsConnection
          onPress={() => router.replace({ pathname: '/gift-items/new', params: { catalogId: choice.id } })}
          style={styles.button}
        />
        <Button
          isCompact
          label={t('gifts.add')}
          isLoading={creation.isPending}
          isDisabled={isFull}
          needsConnection
          onPress={() => addToList().catch(showErrorToast)}
          style={styles.button}
        />
      </Row>
    </>
  )

  return (
    <Screen title={idea.title} footer={footer}>
      {isFull && <Notice message={t('gifts.errors.gift_item_limit_reached')} />}
      <GiftBanner picture={idea.picture} />
      {idea.variant_groups.map((group, groupIndex) => (
        <VariantGroup
          key={group.kind}
          group={group}
          selectedId={choice.variant_ids[groupIndex]}
          onSelect={(variantId) => setCatalogId(replaceVariant(idea, choice, groupIndex, variantId))}
        />
      ))}
      <Notice icon="wallet-outline" message={t('gifts.catalog.cashNotice')} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
})
