import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native'

import Typography from '@/components/ui/Typography'
import { useIntro } from '@/hooks/useIntro'
import type { Presentation } from '@/lib/api/layouts'
import type { Schema } from '@/lib/api/types'
import { MAX_CONTROL_FONT_SCALE, radii, spacing } from '@/theme'

import SceneView from './SceneView'

interface LayoutHeroProps {
  presentation: Presentation
  cover: Schema<'Image'> | null
  height: number
  /** The window's width by default. */
  width?: number
  onAction?(): void
}

/** The first screen of a wedding site. Its intro plays once on mount, and a tap skips it. */
export default function LayoutHero({ presentation, cover, height, width, onAction }: LayoutHeroProps) {
  const { t } = useTranslation()
  const window = useWindowDimensions()
  const { elapsedMs, isFinished, skipIntro } = useIntro(presentation)
  const { colors } = presentation.theme

  return (
    <View>
      <SceneView
        presentation={presentation}
        nodes={presentation.scene.nodes.filter((node) => !isFinished || node.role !== 'overlay')}
        cover={cover}
        width={width ?? window.width}
        height={height}
        elapsedMs={elapsedMs}
        onAction={onAction}
      />
      {!isFinished && (
        <Pressable role="button" style={[StyleSheet.absoluteFill, styles.skipArea]} onPress={skipIntro}>
          <View style={[styles.skipLabel, { backgroundColor: colors.surface, borderColor: colors.border }]}>
            <Typography variant="label" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE} style={{ color: colors.text }}>
              {t('guest.hero.skip_intro')}
            </Typography>
          </View>
        </Pressable>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  skipArea: { alignItems: 'flex-end', justifyContent: 'flex-end', padding: spacing.gap },
  skipLabel: {
    paddingHorizontal: spacing.cardPadding,
    paddingVertical: spacing.small,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
})
