import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'

import Touchable from '@/components/ui/Touchable'
import type { DesignLayout } from '@/lib/api/layouts'
import { playTapHaptic } from '@/lib/haptics'
import { colors, radii, sizes } from '@/theme'

import PaletteSwatch from './PaletteSwatch'

interface PalettePickerProps {
  layouts: DesignLayout[]
  selectedId: string
  onSelect(layoutId: string): void
}

export default function PalettePicker({ layouts, selectedId, onSelect }: PalettePickerProps) {
  const { t } = useTranslation()
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('layouts.preview.palettes')}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {layouts.map((layout) => (
        <Touchable
          key={layout.id}
          role="radio"
          aria-label={layout.palette_name}
          aria-checked={layout.id === selectedId}
          onPress={() => {
            playTapHaptic()
            onSelect(layout.id)
          }}
          style={[styles.option, layout.id === selectedId && styles.selected]}
        >
          <PaletteSwatch layout={layout} size={34} />
        </Touchable>
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, justifyContent: 'space-between' },
  option: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.primary },
})
