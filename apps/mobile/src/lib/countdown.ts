const MINUTE_MS = 60_000

export function calculateCountdown(endsAt: string, nowMs: number): Record<'days' | 'hours' | 'minutes', number> {
  const minuteCount = Math.max(0, Math.ceil((Date.parse(endsAt) - nowMs) / MINUTE_MS))
  return {
    days: Math.floor(minuteCount / (24 * 60)),
    hours: Math.floor(minuteCount / 60) % 24,
    minutes: minuteCount % 60,
  }
}
