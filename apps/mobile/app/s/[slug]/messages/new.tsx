import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import GuestButton from '@/components/guestSite/ui/GuestButton'
import GuestCard from '@/components/guestSite/ui/GuestCard'
import GuestNotice from '@/components/guestSite/ui/GuestNotice'
import GuestPage from '@/components/guestSite/ui/GuestPage'
import GuestSubmit from '@/components/guestSite/ui/GuestSubmit'
import GuestTextField from '@/components/guestSite/ui/GuestTextField'
import { useDiscardGuard } from '@/hooks/useDiscardGuard'
import { useGuestNavigation } from '@/hooks/useGuestSite'
import { useGuestMessageForm } from '@/hooks/useMessages'

export default function NewMessageRoute() {
  const { t } = useTranslation()
  const { returnHome } = useGuestNavigation()
  const [isSent, setIsSent] = useState(false)
  const form = useGuestMessageForm(() => setIsSent(true))
  useDiscardGuard(form.hasUnsavedChanges)

  return (
    <GuestPage title={t('guest.messages.title')}>
      {isSent ? (
        <GuestNotice icon="mail-outline" title={t('guest.messages.sent.title')} message={t('guest.messages.sent.body')}>
          <GuestButton label={t('guest.site.backToSite')} onPress={() => returnHome('messages')} />
        </GuestNotice>
      ) : (
        <GuestCard>
          <GuestTextField
            control={form.control}
            name="author"
            label={t('guest.messages.form.author')}
            autoComplete="name"
            autoCapitalize="words"
          />
          <GuestTextField control={form.control} name="body" label={t('guest.messages.form.body')} multiline />
          <GuestSubmit form={form} label={t('guest.messages.form.submit')} />
        </GuestCard>
      )}
    </GuestPage>
  )
}
