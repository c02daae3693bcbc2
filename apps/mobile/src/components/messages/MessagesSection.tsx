import { useTranslation } from 'react-i18next'

import GuestButton from '@/components/guestSite/ui/GuestButton'
import GuestText from '@/components/guestSite/ui/GuestText'
import Column from '@/components/ui/Column'
import { useGuestNavigation } from '@/hooks/useGuestSite'
import type { SectionProps } from '@/lib/api/guestSite'

import PublicMessageCard from './PublicMessageCard'
import WriteMessageButton from './WriteMessageButton'

export default function MessagesSection({ section }: SectionProps<'messages'>) {
  const { t } = useTranslation()
  const { openPage } = useGuestNavigation()
  return (
    <Column>
      <GuestText color="muted" align="center">
        {t('guest.messages.lead')}
      </GuestText>
      {section.items.map((message) => (
        <PublicMessageCard key={message.id} message={message} />
      ))}
      <WriteMessageButton />
      {section.has_more && (
        <GuestButton variant="secondary" label={t('guest.messages.seeAll')} onPress={() => openPage('messages')} />
      )}
    </Column>
  )
}
