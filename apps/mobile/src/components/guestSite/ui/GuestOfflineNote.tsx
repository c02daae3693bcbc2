import { useTranslation } from 'react-i18next'

import { useIsOnline } from '@/hooks/useConnection'

import GuestAlert from './GuestAlert'

/** Explains why the buttons beside it are disabled. */
export default function GuestOfflineNote() {
  const { t } = useTranslation()
  return useIsOnline() ? null : <GuestAlert tone="info" message={t('guest.site.offline')} />
}
