import { t } from 'i18next'

import type { GuestTotals } from '@/lib/guestList'

export function describeGuestTotals({ invitationCount, peopleCount }: GuestTotals): string {
  return `${t('guests.invitationCount', { count: invitationCount })} · ${t('guests.peopleCount', { count: peopleCount })}`
}
