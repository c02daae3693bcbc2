import { useTranslation } from 'react-i18next'

import GuestButton from '@/components/guestSite/ui/GuestButton'
import { useGuestNavigation } from '@/hooks/useGuestSite'

export default function WriteMessageButton() {
  const { t } = useTranslation()
  const { openPage } = useGuestNavigation()
  return (
    <GuestButton icon="create-outline" label={t('guest.messages.write')} onPress={() => openPage('messages/new')} />
  )
}
