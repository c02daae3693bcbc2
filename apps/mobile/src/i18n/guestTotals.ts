import { t } from 'i18next'

import type { GuestTotals } from '@/lib/guestList'

const NO_BREAK_SPACE = '\u00a0'

/** A line can break between two totals, but not between a number and its unit. */
export function joinTotals(...totals: string[]): string {
  return totals.map((total) => total.replace(' ', NO_BREAK_SPACE)).join(' · ')
}

export function describeGuestTotals({ invitationCount, peopleCount }: GuestTotals): string {
  return joinTotals(
    t('guests.invitationCount', { count: invitationCount }),
    t('guests.peopleCount', { count: peopleCount }),
  )
}
