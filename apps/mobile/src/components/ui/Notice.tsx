import type { PropsWithChildren } from 'react'
import { StyleSheet, View } from 'react-native'

import { useAnnouncement } from '@/hooks/useAnnouncement'
import { colors, MAX_CONTROL_FONT_SCALE, radii, spacing, type Tone, tones } from '@/theme'

import Column from './Column'
import Icon, { type IconName } from './Icon'
import Typography from './Typography'

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  gold: 'sparkles-outline',
  success: 'checkmark-circle-outline',
  danger: 'alert-circle-outline',
  warning: 'time-outline',
}

interface NoticeProps {
  message: string
  title?: string
  tone?: Tone
  icon?: IconName
}

export default function Notice({ message, title, tone = 'neutral', icon, children }: PropsWithChildren<NoticeProps>) {
  const color = tones[tone].text
  useAnnouncement(tone === 'danger' ? message : undefined)

  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor: colors[tones[tone].fill] }]}>
      <Icon name={icon ?? DEFAULT_ICONS[tone]} color={color} />
      <Column isFlexible gap="tiny" style={styles.texts}>
        {title && (
          <Typography variant="label" color={color} maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
            {title}
          </Typography>
        )}
        <Typography
          variant="caption"
          color={color}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          role={tone === 'danger' ? 'alert' : undefined}
        >
          {message}
        </Typography>
        {children ? (
          <Column gap="small" style={styles.actions}>
            {children}
          </Column>
        ) : null}
      </Column>
    </View>
  )
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: spacing.gap, borderRadius: radii.small },
  texts: { justifyContent: 'center' },
  actions: { paddingTop: spacing.tiny },
})
