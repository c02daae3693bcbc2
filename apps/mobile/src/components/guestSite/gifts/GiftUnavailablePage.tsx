import { useTranslation } from 'react-i18next'

import { useGuestNavigation, useGuestSite } from '@/hooks/useGuestSite'

import GuestButton from '../ui/GuestButton'
import GuestNotice from '../ui/GuestNotice'
import GuestPage from '../ui/GuestPage'

const ICONS = { given: 'heart-outline', notFound: 'search-outline', closed: 'time-outline' } as const

export default function GiftUnavailablePage({ reason }: { reason: keyof typeof ICONS }) {
  const { t } = useTranslation()
  const { returnHome } = useGuestNavigation()
  const hasOtherGifts = useGuestSite().sections.gifts?.is_checkout_open
  return (
    <GuestPage>
      <GuestNotice
        icon={ICONS[reason]}
        title={t(`guest.checkout.${reason}.title`)}
        message={t(`guest.checkout.${reason}.body`)}
      >
        <GuestButton
          label={t(hasOtherGifts ? 'guest.checkout.otherGifts' : 'guest.site.backToSite')}
          onPress={() => returnHome(hasOtherGifts ? 'gifts' : undefined)}
        />
      </GuestNotice>
    </GuestPage>
  )
}
