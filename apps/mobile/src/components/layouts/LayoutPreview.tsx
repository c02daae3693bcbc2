import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'

import CardPicture from '@/components/cards/CardPicture'
import QueryContent from '@/components/screen/QueryContent'
import ScreenFrame from '@/components/screen/ScreenFrame'
import Skeleton from '@/components/screen/Skeleton'
import ChipRow from '@/components/ui/ChipRow'
import Column from '@/components/ui/Column'
import FilterChip from '@/components/ui/FilterChip'
import IconButton from '@/components/ui/IconButton'
import Notice from '@/components/ui/Notice'
import Row from '@/components/ui/Row'
import Typography from '@/components/ui/Typography'
import { useLayoutPreview } from '@/hooks/useLayouts'
import { CARD_KINDS } from '@/lib/api/cards'
import type { Design } from '@/lib/api/layouts'
import { spacing } from '@/theme'

import ChooseLayoutButton from './ChooseLayoutButton'
import DesignBadge from './DesignBadge'
import PalettePicker from './PalettePicker'
import SiteSample from './SiteSample'

const VIEWS = ['site', ...CARD_KINDS] as const

/** One design with the couple's own names: its intro, its site and both cards, in any of its palettes. */
export default function LayoutPreview({ design, initialLayoutId }: { design: Design; initialLayoutId: string }) {
  const { t } = useTranslation()
  const [layoutId, setLayoutId] = useState(initialLayoutId)
  const [view, setView] = useState<(typeof VIEWS)[number]>('site')
  const [replayCount, setReplayCount] = useState(0)
  const previewQuery = useLayoutPreview(layoutId)
  const canReplay = !useReducedMotion() && view === 'site'
  const getViewLabel = (option: typeof view) => t(option === 'site' ? 'layouts.preview.site' : `cards.kinds.${option}`)

  return (
    <ScreenFrame
      title={design.name}
      actions={
        canReplay && (
          <IconButton icon="play" label={t('layouts.preview.replay')} onPress={() => setReplayCount(replayCount + 1)} />
        )
      }
      footer={
        <>
          <PalettePicker layouts={design.layouts} selectedId={layoutId} onSelect={setLayoutId} />
          <ChooseLayoutButton layoutId={layoutId} isPremium={design.premium} />
        </>
      }
    >
      <ScrollView contentContainerStyle={styles.content}>
        <Column gap="none">
          <Row isSpread canWrap gap="tiny">
            <Typography variant="heading">{design.name}</Typography>
            <DesignBadge design={design} />
          </Row>
          <Typography variant="caption" color="textSecondary">
            {design.layouts.find(({ id }) => id === layoutId)?.palette_name} ·{' '}
            {t(`layouts.intros.${design.intro_animation}`)}
          </Typography>
        </Column>
        <ChipRow>
          {VIEWS.map((option) => (
            <FilterChip
              key={option}
              label={getViewLabel(option)}
              isSelected={option === view}
              onPress={() => setView(option)}
            />
          ))}
        </ChipRow>
        <QueryContent query={previewQuery} skeleton={<Skeleton height={500} />}>
          {(preview) => (
            <>
              {view === 'site' ? (
                <SiteSample preview={preview} introKey={replayCount} />
              ) : (
                <CardPicture key={preview[`${view}_url`]} url={preview[`${view}_url`]} label={getViewLabel(view)} />
              )}
              {design.shows_cover && !preview.cover && (
                <Notice icon="image-outline" message={t('layouts.preview.coverHint')} />
              )}
            </>
          )}
        </QueryContent>
      </ScrollView>
    </ScreenFrame>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.gap, paddingHorizontal: spacing.screenPadding, paddingBottom: spacing.section },
})
