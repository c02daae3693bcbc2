import { Image } from 'expo-image'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import Typography from '@/components/ui/Typography'
import { colors, spacing } from '@/theme'

// Drawn by the server's `render_app_images` command.
const BACKGROUND_IMAGE = require('../../../assets/default-layout.webp')
const ASPECT_RATIO = 16 / 9
const TEXT_WIDTH_FRACTION = 0.64
const MAX_NAME_FONT_SIZE = 40
const MIN_NAME_FONT_SIZE = 20
/** An estimate, in em, for the wordmark font. */
const NAME_CHARACTER_WIDTH = 0.48

/** The default layout's artwork with `names`, for a card as wide as the screen. It needs no site and no request. */
export default function DefaultLayoutBanner({ names, captions }: { names: string; captions: string[] }) {
  const textWidth = (useWindowDimensions().width - 2 * spacing.screenPadding) * TEXT_WIDTH_FRACTION
  const fittingFontSize = textWidth / (names.length * NAME_CHARACTER_WIDTH)
  const fontSize = Math.max(MIN_NAME_FONT_SIZE, Math.min(MAX_NAME_FONT_SIZE, fittingFontSize))

  return (
    <View style={styles.banner}>
      <Image source={BACKGROUND_IMAGE} style={StyleSheet.absoluteFill} />
      <View style={{ width: textWidth }}>
        <Typography
          variant="wordmark"
          align="center"
          numberOfLines={2}
          allowFontScaling={false}
          style={[styles.names, { fontSize, lineHeight: fontSize * 1.2 }]}
        >
          {fittingFontSize < MIN_NAME_FONT_SIZE ? names.replace(' & ', ' &\n') : names}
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
  )
}

const styles = StyleSheet.create({
  banner: { aspectRatio: ASPECT_RATIO, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.muted },
  names: { marginBottom: spacing.tiny },
  caption: { fontSize: 10, letterSpacing: 0.8, textTransform: 'uppercase' },
})
