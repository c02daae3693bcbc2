import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Linking } from 'react-native'

import ListGroup from '@/components/ui/ListGroup'
import ListItem from '@/components/ui/ListItem'
import { useSite } from '@/hooks/useSite'
import type { Guest } from '@/lib/api/guests'
import { copyText } from '@/lib/feedback'
import { formatPhone } from '@/lib/phones'

export default function GuestContacts({ guest }: { guest: Guest }) {
  const { t } = useTranslation()
  const site = useSite()
  // A tablet has no dialer, and a phone may have no mail app.
  const openOrCopy = (scheme: string, address: string) =>
    Linking.openURL(`${scheme}:${address}`).catch(() => copyText(address))

  return (
    <ListGroup>
      {guest.phone !== '' && (
        <ListItem
          icon="call-outline"
          title={formatPhone(guest.phone, site.country_code)}
          subtitle={t('guests.form.phone')}
          onPress={() => openOrCopy('tel', guest.phone)}
        />
      )}
      {guest.email !== '' && (
        <ListItem
          icon="mail-outline"
          title={guest.email}
          subtitle={t(guest.is_unsubscribed ? 'invitations.reasons.unsubscribed' : 'guests.form.email')}
          onPress={() => openOrCopy('mailto', guest.email)}
        />
      )}
      {guest.phone === '' && guest.email === '' && (
        <ListItem
          icon="person-add-outline"
          title={t('guests.page.addContact')}
          subtitle={t('guests.page.addContactHint')}
          onPress={() => router.push(`/guests/${guest.id}/edit`)}
        />
      )}
    </ListGroup>
  )
}
