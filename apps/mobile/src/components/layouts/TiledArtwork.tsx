import { Image } from 'expo-image'
import { PixelRatio, StyleSheet } from 'react-native'

import { listTileOffsets } from '@/lib/layoutScene'

interface TiledArtworkProps {
  uri: string
  width: number
  height: number
  tileWidth: number
  tileHeight: number
}

/** Repeats an image across its parent from the centre. Tiles lie on whole pixels, so that no seam shows. */
export default function TiledArtwork({ uri, width, height, tileWidth, tileHeight }: TiledArtworkProps) {
  const listSpans = (length: number, tileLength: number) =>
    listTileOffsets(length, tileLength).map((offset) => {
      const start = PixelRatio.roundToNearestPixel(offset)
      return { start, size: PixelRatio.roundToNearestPixel(offset + tileLength) - start }
    })

  return listSpans(height, tileHeight).flatMap((row, rowIndex) =>
    listSpans(width, tileWidth).map((column, columnIndex) => (
      <Image
        key={`${rowIndex} ${columnIndex}`}
        source={uri}
        contentFit="fill"
        cachePolicy="memory-disk"
        style={[styles.tile, { left: column.start, top: row.start, width: column.size, height: row.size }]}
      />
    )),
  )
}

const styles = StyleSheet.create({ tile: { position: 'absolute' } })
