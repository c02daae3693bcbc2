import { StyleSheet } from 'react-native'

import type { Picture } from '@/lib/api/catalog'
import type { RemoteImage } from '@/lib/images'
import { radii } from '@/theme'

import GiftPicture from './GiftPicture'

const SIZE = 56

export default function GiftThumbnail({ picture, photo }: { picture?: Picture; photo?: RemoteImage | null }) {
  return <GiftPicture picture={picture} photo={photo} height={SIZE} style={styles.thumbnail} />
}

const styles = StyleSheet.create({
  thumbnail: { width: SIZE, borderRadius: radii.small },
})
