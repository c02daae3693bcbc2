import { Image } from 'expo-image'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import ScreenFrame from '@/components/screen/ScreenFrame'
import Skeleton from '@/components/screen/Skeleton'
import Button from '@/components/ui/Button'
import ChipRow from '@/components/ui/ChipRow'
import Column from '@/components/ui/Column'
import FilterChip from '@/components/ui/FilterChip'
import Icon from '@/components/ui/Icon'
import Row from '@/components/ui/Row'
import { usePhotoEditor } from '@/hooks/usePhotoEditor'
import type { AlbumPhoto } from '@/lib/api/albums'
import { fitSize } from '@/lib/images'
import { ASPECT_PRESETS, type AspectPreset } from '@/lib/photoEdit'
import { colors, radii, spacing } from '@/theme'

import EditorCanvas from './EditorCanvas'
import ToolTile, { TOOL_TILE_EDGE } from './ToolTile'

const PRESET_OUTLINE_BOUNDS = { width: 30, height: 30 }
const SKELETON_TILE_COUNT = 6

export default function PhotoEditor({ photo }: { photo: AlbumPhoto }) {
  const { t } = useTranslation()
  const editor = usePhotoEditor(photo)
  const { edit, preset, thumbnailsQuery } = editor
  const [isCropping, setIsCropping] = useState(true)

  const cropTools = (
    <>
      <ToolTile label={t('albums.editor.rotate')} onPress={editor.rotatePhoto}>
        <Icon name="refresh" size={26} color="goldText" />
      </ToolTile>
      <ToolTile label={t('albums.editor.free')} isChecked={preset === null} onPress={() => editor.choosePreset(null)}>
        <Icon name="scan-outline" size={28} />
      </ToolTile>
      {(Object.keys(ASPECT_PRESETS) as AspectPreset[]).map((name) => (
        <ToolTile key={name} label={name} isChecked={name === preset} onPress={() => editor.choosePreset(name)}>
          <View style={[styles.outline, fitSize({ width: ASPECT_PRESETS[name], height: 1 }, PRESET_OUTLINE_BOUNDS)]} />
        </ToolTile>
      ))}
    </>
  )

  function renderFilterTools() {
    if (thumbnailsQuery.data) {
      return thumbnailsQuery.data.map(({ filter_id: filterId, data_uri: uri }) => (
        <ToolTile
          key={filterId}
          label={t(`albums.filters.${filterId}`)}
          isChecked={filterId === edit.filter_id}
          onPress={() => editor.chooseFilter(filterId)}
        >
          <Image
            source={uri}
            cachePolicy="none"
            style={[styles.thumbnail, { transform: [{ rotate: `${edit.rotation}deg` }] }]}
          />
        </ToolTile>
      ))
    }
    if (thumbnailsQuery.isError) {
      return (
        <Button
          variant="muted"
          icon="refresh"
          label={t('albums.editor.reloadFilters')}
          onPress={thumbnailsQuery.refetch}
          style={styles.reload}
        />
      )
    }
    return Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
      <Skeleton key={index} width={TOOL_TILE_EDGE} height={TOOL_TILE_EDGE} radius={radii.small} />
    ))
  }

  return (
    <ScreenFrame
      title={t('albums.editor.title')}
      actions={
        <Button
          variant="text"
          isCompact
          label={t('albums.editor.restore')}
          isDisabled={!editor.canRestore}
          onPress={editor.restoreOriginal}
        />
      }
      footer={
        <Button
          label={t('common.save')}
          needsConnection
          isDisabled={!editor.hasChanges}
          isLoading={editor.isSaving}
          onPress={editor.saveEdit}
        />
      }
    >
      <Column isFlexible style={styles.content}>
        <EditorCanvas
          original={editor.original}
          filteredUri={editor.filteredUri}
          edit={edit}
          isCropping={isCropping}
          isAspectLocked={preset !== null}
          onCropChange={editor.setCrop}
        />
        <Row gap="small" style={styles.tabs}>
          <FilterChip
            icon="crop-outline"
            label={t('albums.editor.crop')}
            isSelected={isCropping}
            onPress={() => setIsCropping(true)}
          />
          <FilterChip
            icon="color-filter-outline"
            label={t('albums.editor.filters')}
            isSelected={!isCropping}
            onPress={() => setIsCropping(false)}
          />
        </Row>
        <View style={styles.tools}>
          <ChipRow key={String(isCropping)}>{isCropping ? cropTools : renderFilterTools()}</ChipRow>
        </View>
      </Column>
    </ScreenFrame>
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screenPadding },
  tabs: { justifyContent: 'center' },
  tools: { minHeight: 98 },
  outline: { borderWidth: 2, borderColor: colors.primary, borderRadius: 4 },
  thumbnail: { width: TOOL_TILE_EDGE, height: TOOL_TILE_EDGE },
  reload: { alignSelf: 'flex-start' },
})
