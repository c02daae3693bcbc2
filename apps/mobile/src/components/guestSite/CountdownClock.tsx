import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useGuestTheme } from '@/hooks/useGuestSite'
import { calculateCountdown } from '@/lib/countdown'

import GuestText from './ui/GuestText'

const TICK_INTERVAL_MS = 10_000
const UNITS = ['days', 'hours', 'minutes'] as const

export default function CountdownClock({ endsAt }: { endsAt: string }) {
  const { t } = useTranslation()
  const { colors, fonts } = useGuestTheme()
  const [nowMs, setNowMs] = useState(Date.now)
  const counts = calculateCountdown(endsAt, nowMs)

  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), TICK_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [])

  return (
    <View accessible role="timer" style={styles.clock}>
      {UNITS.map((unit, index) => (
        <View
          key={unit}
          style={[styles.cell, index > 0 && { borderLeftWidth: 1, borderColor: `${colors.on_button}59` }]}
        >
          <GuestText color="on_button" maxFontSizeMultiplier={1} style={[styles.count, { fontFamily: fonts.display }]}>
            {counts[unit]}
          </GuestText>
          <GuestText variant="caption" color="on_button" maxFontSizeMultiplier={1.4}>
            {/* The Portuguese plural rule would treat 0 as singular. */}
            {t(`guest.site.countdown.${unit}_${counts[unit] === 1 ? 'one' : 'other'}`)}
          </GuestText>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  clock: { flexDirection: 'row' },
  cell: { flex: 1, alignItems: 'center' },
  count: { fontSize: 42, lineHeight: 54, fontVariant: ['lining-nums'] },
})
