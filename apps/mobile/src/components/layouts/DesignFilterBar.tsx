import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useIsNarrow } from '@/hooks/useIsNarrow'
import Button from '@/components/ui/Button'
import ChipRow from '@/components/ui/ChipRow'
import FilterChip from '@/components/ui/FilterChip'
import Sheet from '@/components/ui/Sheet'
import Touchable from '@/components/ui/Touchable'
import Typography from '@/components/ui/Typography'
import { COLOR_FAMILY_SWATCHES, type ColorFamily, DESIGN_CATEGORIES, type DesignFilters } from '@/lib/designFilters'
import { colors, radii, sizes, spacing } from '@/theme'

const COLOR_FAMILIES = Object.keys(COLOR_FAMILY_SWATCHES) as ColorFamily[]

interface DesignFilterBarProps {
  filters: DesignFilters
  onChange(filters: DesignFilters): void
}

export default function DesignFilterBar({ filters, onChange }: DesignFilterBarProps) {
  const { t } = useTranslation()
  const isNarrow = useIsNarrow()
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  function selectColorFamily(colorFamily: ColorFamily | null): void {
    onChange({ ...filters, colorFamily })
    setIsSheetOpen(false)
  }

  return (
    <>
      <ChipRow>
        <FilterChip
          icon="color-palette-outline"
          label={t(filters.colorFamily ? `layouts.colors.${filters.colorFamily}` : 'layouts.color')}
          isSelected={filters.colorFamily !== null}
          onPress={() => setIsSheetOpen(true)}
        />
        {DESIGN_CATEGORIES.map((category) => (
          <FilterChip
            key={category}
            label={t(`layouts.categories.${category}`)}
            isSelected={category === filters.category}
            onPress={() => onChange({ ...filters, category })}
          />
        ))}
      </ChipRow>
      <Sheet title={t('layouts.colorTitle')} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <View style={styles.grid}>
          {COLOR_FAMILIES.map((family) => (
            <Touchable
              key={family}
              aria-selected={family === filters.colorFamily}
              onPress={() => selectColorFamily(family)}
              style={[styles.option, isNarrow && styles.wideOption, family === filters.colorFamily && styles.selected]}
            >
              <View style={[styles.swatch, { backgroundColor: COLOR_FAMILY_SWATCHES[family] }]} />
              <Typography variant="label" align="center">
                {t(`layouts.colors.${family}`)}
              </Typography>
            </Touchable>
          ))}
        </View>
        <Button variant="muted" label={t('layouts.anyColor')} onPress={() => selectColorFamily(null)} />
      </Sheet>
    </>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  option: {
    width: '33.3%',
    alignItems: 'center',
    gap: spacing.small,
    paddingVertical: spacing.gap,
    borderRadius: radii.small,
  },
  wideOption: { width: '50%' },
  selected: { backgroundColor: colors.muted },
  swatch: { width: sizes.control, height: sizes.control, borderRadius: radii.pill },
})
