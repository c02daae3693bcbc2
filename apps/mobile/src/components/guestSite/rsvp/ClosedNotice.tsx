import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'

import GuestNotice from '../ui/GuestNotice'

export default function ClosedNotice({ children }: PropsWithChildren) {
  const { t } = useTranslation()
  return (
    <GuestNotice icon="time-outline" title={t('guest.rsvp.closed.title')} message={t('guest.rsvp.closed.body')}>
      {children}
    </GuestNotice>
  )
}
