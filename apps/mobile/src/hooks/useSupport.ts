import { useQuery } from '@tanstack/react-query'
import { DateTime } from 'luxon'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { buildSupportContactsQuery } from '@/lib/api/support'
import { formatClockTime, formatWeekday, getSupportStatus } from '@/lib/supportHours'

import { useFormatters } from './useFormatters'

const CLOCK_INTERVAL_MS = 15_000

export function useSupportStatus() {
  const [now, setNow] = useState(() => DateTime.now())
  useEffect(() => {
    const timer = setInterval(() => setNow(DateTime.now()), CLOCK_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [])
  return { ...getSupportStatus(now), now }
}

export function useSupportContacts() {
  return useQuery(buildSupportContactsQuery())
}

/** Such as "Closed — opens Monday 8:00", in the support team's time zone. */
export function useSupportStatusText(): string {
  const { t } = useTranslation()
  const { locale } = useFormatters()
  const { isOpen, changesAt, now } = useSupportStatus()
  const time = formatClockTime(changesAt)

  if (isOpen) return t('support.hours.open', { time })
  if (changesAt.hasSame(now.setZone(changesAt.zone), 'day')) return t('support.hours.opensToday', { time })
  return t('support.hours.opensOn', { weekday: formatWeekday(changesAt, locale), time })
}
