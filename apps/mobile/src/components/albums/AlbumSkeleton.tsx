import { View } from 'react-native'

import Skeleton from '@/components/screen/Skeleton'
import { type AlbumStyle, buildPhotoRows } from '@/lib/photoRows'
import { radii } from '@/theme'

const TILE_COUNTS = { grid: 12, mosaic: 5, story: 1 }

export default function AlbumSkeleton({ albumStyle, rowWidth }: { albumStyle: AlbumStyle; rowWidth: number }) {
  const rows = buildPhotoRows(Array.from({ length: TILE_COUNTS[albumStyle] }), albumStyle, rowWidth)
  return (
    <View>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={{ height: row.height }}>
          {row.tiles.map(({ index, left, top, width, height }) => (
            <View key={index} style={{ position: 'absolute', left, top }}>
              <Skeleton width={width} height={height} radius={albumStyle === 'mosaic' ? radii.small : 0} />
            </View>
          ))}
        </View>
      ))}
    </View>
  )
}
