import { Image } from 'expo-image'
import { StyleSheet, View } from 'react-native'

import Card from '@/components/ui/Card'
import Column from '@/components/ui/Column'
import Typography from '@/components/ui/Typography'
import type { MailingPreview } from '@/lib/api/invitations'
import { resolveUrl } from '@/lib/urls'
import { colors, radii, spacing } from '@/theme'

const CARD_ASPECT_RATIO = 5 / 7

/** The e-mail's subject, card and wording, in the colors of the site's layout. */
export default function EmailPreview({ preview, note }: { preview: MailingPreview; note: string }) {
  const textStyle = { color: preview.colors.text }
  return (
    <Card isFlush>
      <Typography variant="label" style={styles.subject}>
        {preview.subject}
      </Typography>
      <Column style={[styles.body, { backgroundColor: preview.colors.surface }]}>
        <Image source={{ uri: resolveUrl(preview.card_url) }} aria-hidden style={styles.card} />
        <Typography variant="bodyStrong" align="center" style={{ color: preview.colors.heading }}>
          {preview.greeting}
        </Typography>
        {[preview.body, note].filter(Boolean).map((paragraph, index) => (
          <Typography key={index} variant="caption" align="center" style={textStyle}>
            {paragraph}
          </Typography>
        ))}
        <View style={[styles.button, { backgroundColor: preview.colors.button }]}>
          <Typography variant="badge" align="center" style={{ color: preview.colors.on_button }}>
            {preview.button_label}
          </Typography>
        </View>
      </Column>
    </Card>
  )
}

const styles = StyleSheet.create({
  subject: { padding: spacing.cardPadding, borderBottomWidth: 1, borderBottomColor: colors.border },
  body: { alignItems: 'center', padding: spacing.section },
  card: {
    width: 190,
    aspectRatio: CARD_ASPECT_RATIO,
    borderRadius: spacing.small,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.muted,
  },
  button: { paddingHorizontal: spacing.screenPadding, paddingVertical: spacing.small, borderRadius: radii.pill },
})
