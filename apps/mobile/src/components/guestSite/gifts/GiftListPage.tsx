import { FlashList } from '@shopify/flash-list'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import ChipRow from '@/components/ui/ChipRow'
import Column from '@/components/ui/Column'
import Row from '@/components/ui/Row'
import type { GiftOffer } from '@/lib/api/checkout'
import type { SectionProps } from '@/lib/api/guestSite'
import { spacing } from '@/theme'

import GuestButton from '../ui/GuestButton'
import GuestFrame from '../ui/GuestFrame'
import GuestHeading from '../ui/GuestHeading'
import GuestText from '../ui/GuestText'
import GiftOfferRow, { splitIntoRows } from './GiftOfferRow'

export default function GiftListPage({ section }: SectionProps<'gifts'>) {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const [selectedCategory, setSelectedCategory] = useState<GiftOffer['category'] | null>(null)
  const [isByPrice, setIsByPrice] = useState(false)
  const categories = [...new Set(section.items.map((item) => item.category))]
  const items = section.items.filter((item) => !selectedCategory || item.category === selectedCategory)
  if (isByPrice) items.sort((first, second) => first.unit_price_cents - second.unit_price_cents)

  const header = (
    <Column style={styles.header}>
      <GuestHeading title={t('guest.gifts.title')} />
      {categories.length > 1 && (
        <ChipRow>
          {[null, ...categories].map((category) => (
            <GuestButton
              key={category ?? 'all'}
              isCompact
              variant={category === selectedCategory ? 'primary' : 'secondary'}
              isSelected={category === selectedCategory}
              label={t(category ? `guest.gifts.categories.${category}` : 'guest.gifts.allCategories')}
              onPress={() => setSelectedCategory(category)}
            />
          ))}
        </ChipRow>
      )}
      <Row isSpread canWrap gap="tiny">
        <GuestText color="muted" aria-live="polite">
          {t('guest.gifts.count', { count: items.length })}
        </GuestText>
        <GuestButton
          variant="plain"
          label={t(isByPrice ? 'guest.gifts.sortByCouple' : 'guest.gifts.sortByPrice')}
          onPress={() => setIsByPrice(!isByPrice)}
        />
      </Row>
    </Column>
  )

  return (
    <GuestFrame>
      <FlashList
        data={splitIntoRows(items)}
        keyExtractor={([firstItem]) => firstItem.id}
        renderItem={({ item }) => <GiftOfferRow items={item} isCheckoutOpen={section.is_checkout_open} />}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        contentContainerStyle={{ paddingHorizontal: spacing.screenPadding, paddingBottom: insets.bottom + spacing.gap }}
      />
    </GuestFrame>
  )
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.section, paddingBottom: spacing.small },
})
