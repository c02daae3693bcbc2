import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import LayoutDivider from '@/components/layouts/LayoutDivider'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { useGuestNavigation, useGuestSite } from '@/hooks/useGuestSite'

import GuestButton from '../ui/GuestButton'
import GuestNotice from '../ui/GuestNotice'
import GuestPage from '../ui/GuestPage'
import GuestText from '../ui/GuestText'

interface ConfirmationPageProps {
  confirmedCount: number
  onChange(): void
}

export default function ConfirmationPage({ confirmedCount, onChange }: ConfirmationPageProps) {
  const { t } = useTranslation()
  const { presentation, sections } = useGuestSite()
  const { addToCalendar, returnHome } = useGuestNavigation()
  const isAttending = confirmedCount > 0
  const title = t(isAttending ? 'guest.rsvp.confirmed.yesTitle' : 'guest.rsvp.confirmed.noTitle')
  useAnnouncement(title)

  return (
    <GuestPage>
      <GuestNotice
        icon={isAttending ? 'checkmark' : 'heart-outline'}
        title={title}
        message={
          isAttending ? t('guest.rsvp.confirmed.yesBody', { count: confirmedCount }) : t('guest.rsvp.confirmed.noBody')
        }
      >
        {isAttending && (
          <>
            <LayoutDivider presentation={presentation} />
            {sections.events?.items.map((event) => (
              <View key={event.id} accessible>
                <GuestText variant="strong" align="center">
                  {event.name} · {event.time_text}
                </GuestText>
                <GuestText variant="caption" color="muted" align="center">
                  {`${event.date_text}\n${event.venue}`}
                </GuestText>
              </View>
            ))}
            <GuestButton
              icon="calendar-outline"
              label={t('guest.events.addToCalendar')}
              onPress={() => addToCalendar()}
              needsConnection
            />
          </>
        )}
        {sections.gifts && (
          <GuestButton
            variant="secondary"
            icon="gift-outline"
            label={t('guest.rsvp.seeGifts')}
            onPress={() => returnHome('gifts')}
          />
        )}
        <GuestButton variant="secondary" label={t('guest.site.backToSite')} onPress={() => returnHome()} />
        <GuestButton variant="plain" label={t('guest.rsvp.change')} onPress={onChange} />
      </GuestNotice>
    </GuestPage>
  )
}
