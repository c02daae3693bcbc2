import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import Typography from '@/components/ui/Typography'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { translateErrorCode } from '@/i18n/errors'

export interface FieldLabelProps {
  label: string
  hint?: string
  isOptional?: boolean
}

/** The label above a control, and its hint or error below. */
export default function FieldFrame({
  label,
  hint,
  isOptional,
  errorCode,
  children,
}: PropsWithChildren<FieldLabelProps & { errorCode?: string }>) {
  const { t } = useTranslation()
  const note = errorCode ? translateErrorCode(errorCode) : hint
  useAnnouncement(errorCode && `${label}: ${note}`)

  return (
    <View style={styles.field}>
      <Typography variant="label">
        {label}
        {isOptional && <Typography variant="caption" color="textSecondary">{`  ${t('common.optional')}`}</Typography>}
      </Typography>
      {children}
      {Boolean(note) && (
        <Typography
          variant="caption"
          color={errorCode ? 'danger' : 'textSecondary'}
          role={errorCode ? 'alert' : undefined}
          aria-live="polite"
        >
          {note}
        </Typography>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: 6 },
})
