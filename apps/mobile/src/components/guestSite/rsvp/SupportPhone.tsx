import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useGuestSite } from '@/hooks/useGuestSite'
import { openExternalUrl } from '@/lib/externalLinks'

import GuestButton from '../ui/GuestButton'
import GuestText from '../ui/GuestText'

export default function SupportPhone() {
  const { t } = useTranslation()
  const { support_phone: phone } = useGuestSite()
  if (!phone) return null

  return (
    <View>
      <GuestText color="muted" align="center">
        {t('guest.rsvp.byPhone')}
      </GuestText>
      <GuestButton
        variant="plain"
        icon="call-outline"
        label={phone}
        onPress={() => openExternalUrl(`tel:${phone.replaceAll(' ', '')}`)}
      />
    </View>
  )
}
