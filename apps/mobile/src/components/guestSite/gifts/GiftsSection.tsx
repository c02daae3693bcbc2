import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import Column from '@/components/ui/Column'
import { useGuestNavigation } from '@/hooks/useGuestSite'
import type { SectionProps } from '@/lib/api/guestSite'

import GuestButton from '../ui/GuestButton'
import GuestText from '../ui/GuestText'
import GiftOfferRow, { splitIntoRows } from './GiftOfferRow'

const MAX_HOME_ITEM_COUNT = 8

export default function GiftsSection({ section }: SectionProps<'gifts'>) {
  const { t } = useTranslation()
  const { openPage } = useGuestNavigation()
  return (
    <Column gap="screenPadding">
      <GuestText color="muted" align="center">
        {t(section.is_checkout_open ? 'guest.gifts.lead' : 'guest.checkout.closed.body')}
      </GuestText>
      <View>
        {splitIntoRows(section.items.slice(0, MAX_HOME_ITEM_COUNT)).map((items) => (
          <GiftOfferRow key={items[0].id} items={items} isCheckoutOpen={section.is_checkout_open} />
        ))}
        {section.items.length > MAX_HOME_ITEM_COUNT && (
          <GuestButton
            variant="secondary"
            label={t('guest.gifts.seeAll', { count: section.items.length })}
            onPress={() => openPage('gifts')}
          />
        )}
      </View>
    </Column>
  )
}
