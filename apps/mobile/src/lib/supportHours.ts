import { DateTime } from 'luxon'

import schedule from '@/generated/supportHours.json'

export interface SupportStatus {
  isOpen: boolean
  /** The closing time while open, and the next opening time while closed, in the support team's time zone. */
  changesAt: DateTime
}

export const SUPPORT_PERIODS = schedule.periods

/** Computed on the device, so that it is right offline. Support is closed at the closing hour itself. */
export function getSupportStatus(now: DateTime): SupportStatus {
  const today = now.setZone(schedule.time_zone).startOf('day')
  const periods = Array.from({ length: 8 }, (_, dayOffset) => today.plus({ days: dayOffset })).flatMap((day) =>
    SUPPORT_PERIODS.filter((period) => period.iso_weekdays.includes(day.weekday)).map((period) => ({
      opensAt: day.set({ hour: period.opening_hour }),
      closesAt: day.set({ hour: period.closing_hour }),
    })),
  )
  const [{ opensAt, closesAt }] = periods.filter((period) => now < period.closesAt)
  return opensAt <= now ? { isOpen: true, changesAt: closesAt } : { isOpen: false, changesAt: opensAt }
}

/** Portuguese weekdays lose their suffix, as in speech: `segunda`, not `segunda-feira`. */
export function formatWeekday(time: DateTime, locale: string): string {
  return time.toLocaleString({ weekday: 'long' }, { locale }).replace('-feira', '')
}

/** Support hours read on the 24-hour clock in every language: 8:00, 23:00. */
export function formatClockTime(time: DateTime): string {
  return time.toFormat('H:mm')
}
