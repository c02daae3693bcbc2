import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import QueryContent from '@/components/screen/QueryContent'
import Skeleton from '@/components/screen/Skeleton'
import ChipRow from '@/components/ui/ChipRow'
import FilterChip from '@/components/ui/FilterChip'
import Row from '@/components/ui/Row'
import Touchable from '@/components/ui/Touchable'
import { useCatalog, useCatalogPictures } from '@/hooks/useCatalog'
import type { GiftCategory, Picture } from '@/lib/api/catalog'
import { colors, radii } from '@/theme'

import GiftThumbnail from './GiftThumbnail'

const RING_WIDTH = 2

interface PictureChooserProps {
  initialCategory: GiftCategory
  selectedId: string | undefined
  onChoose(picture: Picture): void
}

export default function PictureChooser({ initialCategory, selectedId, onChoose }: PictureChooserProps) {
  const { t } = useTranslation()
  const [category, setCategory] = useState(initialCategory)
  const categories = useCatalog().data?.categories ?? []
  const picturesQuery = useCatalogPictures(category)
  const orderedCategories = [
    ...categories.filter(({ id }) => id === initialCategory),
    ...categories.filter(({ id }) => id !== initialCategory),
  ]

  return (
    <>
      <ChipRow>
        {orderedCategories.map(({ id, name }) => (
          <FilterChip key={id} label={name} isSelected={id === category} onPress={() => setCategory(id)} />
        ))}
      </ChipRow>
      <QueryContent query={picturesQuery} skeleton={<Skeleton height={320} />}>
        {(pictures) => (
          <Row canWrap gap="small" role="radiogroup" style={styles.grid}>
            {pictures.map((picture, index) => (
              <Touchable
                key={picture.id}
                role="radio"
                aria-label={t('gifts.editor.pictureOption', { number: index + 1 })}
                aria-checked={picture.id === selectedId}
                onPress={() => onChoose(picture)}
                style={[styles.option, picture.id === selectedId && styles.selected]}
              >
                <GiftThumbnail picture={picture} />
              </Touchable>
            ))}
          </Row>
        )}
      </QueryContent>
    </>
  )
}

const styles = StyleSheet.create({
  grid: { justifyContent: 'center' },
  option: { borderWidth: RING_WIDTH, borderColor: 'transparent', borderRadius: radii.small + RING_WIDTH },
  selected: { borderColor: colors.primary },
})
