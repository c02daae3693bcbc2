import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, Text, View } from 'react-native'

import { useLayoutFonts } from '@/hooks/useLayoutFonts'
import { useSite } from '@/hooks/useSite'
import type { Schema } from '@/lib/api/types'
import { formatDate, getRegionalLocale } from '@/lib/format'
import { cardSurface, spacing } from '@/theme'

import LayoutDivider from './LayoutDivider'
import LayoutFooter from './LayoutFooter'
import LayoutHero from './LayoutHero'

const HERO_HEIGHT_RATIO = 1.56
const HEADING_SIZE = 34

/** The couple's site in a layout: the hero, one section and the footer. A new `introKey` replays the intro. */
export default function SiteSample({ preview, introKey }: { preview: Schema<'LayoutPreview'>; introKey: number }) {
  const { t } = useTranslation()
  const site = useSite()
  const { presentation, cover } = preview
  const { theme } = presentation
  const fonts = useLayoutFonts(presentation)
  const [width, setWidth] = useState(0)

  const headingStyle = {
    fontFamily: fonts.display,
    fontSize: HEADING_SIZE * theme.heading_scale,
    letterSpacing: HEADING_SIZE * theme.heading_spacing,
    textTransform: theme.is_heading_uppercase ? 'uppercase' : 'none',
    color: theme.colors.heading,
  } as const
  const cardStyle = {
    backgroundColor: theme.colors.surface,
    borderColor: theme.colors.border,
    borderRadius: theme.card_radius,
  }

  return (
    <View style={[styles.frame, { backgroundColor: theme.colors.background }]}>
      <View
        style={{ aspectRatio: 1 / HERO_HEIGHT_RATIO }}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        {width > 0 && (
          <LayoutHero
            key={introKey}
            presentation={presentation}
            cover={cover}
            width={width}
            height={width * HERO_HEIGHT_RATIO}
          />
        )}
      </View>
      <View style={styles.section}>
        <Text allowFontScaling={false} style={[styles.text, headingStyle]}>
          {t('layouts.preview.sampleHeading', { lng: site.locale })}
        </Text>
        <LayoutDivider presentation={presentation} />
        <View style={[styles.card, cardStyle]}>
          <Text allowFontScaling={false} style={[styles.text, { fontFamily: fonts.bold, color: theme.colors.accent }]}>
            {formatDate(site.wedding_date, 'long', getRegionalLocale(site.locale, site.country_code))}
          </Text>
          <Text allowFontScaling={false} style={[styles.text, { fontFamily: fonts.body, color: theme.colors.text }]}>
            {site.city}
          </Text>
        </View>
      </View>
      <LayoutFooter presentation={presentation} />
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { ...cardSurface, overflow: 'hidden' },
  section: { gap: spacing.small, padding: spacing.section, paddingTop: 2 * spacing.section },
  card: { marginTop: spacing.gap, padding: spacing.cardPadding, borderWidth: 1 },
  text: { fontSize: 17, textAlign: 'center' },
})
