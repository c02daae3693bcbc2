import { EnrichedText } from 'react-native-enriched-html'

import { useGuestTheme } from '@/hooks/useGuestSite'
import { openExternalUrl } from '@/lib/externalLinks'

import { BODY_STYLES } from './GuestText'

const SUBHEADING_STYLE = { fontSize: 20, bold: true }

/** EnrichedText draws paragraphs without a margin, so an empty line separates them. */
function formatDocument(html: string): string {
  return `<html>${html.replace(/<\/p>\s*<p>/g, '</p><br><p>')}</html>`
}

export default function GuestRichText({ html }: { html: string }) {
  const { colors, fonts } = useGuestTheme()
  return (
    <EnrichedText
      selectable
      style={{ ...BODY_STYLES.body, fontFamily: fonts.body, color: colors.text }}
      htmlStyle={{
        h1: SUBHEADING_STYLE,
        h2: SUBHEADING_STYLE,
        h3: SUBHEADING_STYLE,
        a: { color: colors.text, textDecorationLine: 'underline' },
        ul: { bulletColor: colors.accent },
        ol: { markerColor: colors.text },
        blockquote: { borderColor: colors.accent, borderWidth: 2, color: colors.text },
      }}
      onLinkPress={({ url }) => openExternalUrl(url)}
    >
      {formatDocument(html)}
    </EnrichedText>
  )
}
