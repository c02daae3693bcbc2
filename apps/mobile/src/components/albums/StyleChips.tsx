import { useTranslation } from 'react-i18next'

import ChipRow from '@/components/ui/ChipRow'
import FilterChip from '@/components/ui/FilterChip'
import { useUpdateAlbum } from '@/hooks/useAlbums'
import type { Album } from '@/lib/api/albums'
import { showErrorToast } from '@/lib/feedback'
import { ALBUM_STYLES } from '@/lib/photoRows'

/** Changes the album's style, which is also how guests see it. */
export default function StyleChips({ album }: { album: Album }) {
  const { t } = useTranslation()
  const update = useUpdateAlbum()
  const selectedStyle = update.isPending ? update.variables.style : album.style

  return (
    <ChipRow>
      {ALBUM_STYLES.map((style) => (
        <FilterChip
          key={style}
          label={t(`albums.styles.${style}.name`)}
          isSelected={style === selectedStyle}
          onPress={() => update.mutate({ id: album.id, style }, { onError: showErrorToast })}
        />
      ))}
    </ChipRow>
  )
}
