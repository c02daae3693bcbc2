import { Image } from 'expo-image'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import Card from '@/components/ui/Card'
import Icon from '@/components/ui/Icon'
import Row from '@/components/ui/Row'
import Typography from '@/components/ui/Typography'
import { useFormatters } from '@/hooks/useFormatters'
import type { SiteForm } from '@/hooks/useSiteForms'
import { formatCoupleNames } from '@/lib/text'
import { formatSiteHost } from '@/lib/urls'
import { colors, spacing } from '@/theme'

// The default layout without text, drawn by the server's `render_app_images` command.
const BACKGROUND_IMAGE = require('../../../assets/default-layout.webp')
const ASPECT_RATIO = 16 / 9
const TEXT_WIDTH_FRACTION = 0.62
const MAX_NAME_FONT_SIZE = 36
const MIN_NAME_FONT_SIZE = 20
/** An estimate, in em, for the wordmark font. */
const NAME_CHARACTER_WIDTH = 0.48

/** Shows the values of `form` on the default layout as they are typed. A screen reader has them from the fields. */
export default function NewSitePreview({ form }: { form: SiteForm }) {
  const { t } = useTranslation()
  const { formatDate } = useFormatters()
  const [partnerA, partnerB, weddingDate, city, slug] = useWatch({
    control: form.control,
    name: ['partner_a', 'partner_b', 'wedding_date', 'city', 'slug'],
  })
  const textWidth = (useWindowDimensions().width - 2 * spacing.screenPadding) * TEXT_WIDTH_FRACTION

  const names = formatCoupleNames({
    partner_a: partnerA.trim() || t('site.create.preview.partnerA'),
    partner_b: partnerB.trim() || t('site.create.preview.partnerB'),
  })
  const fittingFontSize = textWidth / (names.length * NAME_CHARACTER_WIDTH)
  const fontSize = Math.max(MIN_NAME_FONT_SIZE, Math.min(MAX_NAME_FONT_SIZE, fittingFontSize))
  const captions = [weddingDate ? formatDate(weddingDate, 'long') : t('site.create.preview.caption'), city.trim()]

  return (
    <View aria-hidden>
      <Card isFlush>
        <Row gap="tiny" style={styles.addressBar}>
          <Icon name="lock-closed" size={11} color="textSecondary" />
          <Typography variant="caption" color="textSecondary" numberOfLines={1} allowFontScaling={false}>
            {formatSiteHost(slug || '…')}
          </Typography>
        </Row>
        <View style={styles.banner}>
          <Image source={BACKGROUND_IMAGE} style={StyleSheet.absoluteFill} />
          <View style={{ width: textWidth }}>
            <Typography
              variant="wordmark"
              align="center"
              numberOfLines={2}
              allowFontScaling={false}
              style={{ fontSize, lineHeight: fontSize * 1.25 }}
            >
              {names}
            </Typography>
            {captions.filter(Boolean).map((caption, index) => (
              <Typography
                key={index}
                variant="badge"
                color="textSecondary"
                align="center"
                numberOfLines={1}
                allowFontScaling={false}
                style={styles.caption}
              >
                {caption}
              </Typography>
            ))}
          </View>
        </View>
      </Card>
    </View>
  )
}

const styles = StyleSheet.create({
  addressBar: { justifyContent: 'center', paddingHorizontal: spacing.section, paddingVertical: 6 },
  banner: { aspectRatio: ASPECT_RATIO, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.muted },
  caption: { fontSize: 9, letterSpacing: 1, textTransform: 'uppercase' },
})
