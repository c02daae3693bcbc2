import { StyleSheet } from 'react-native'

import type { Picture } from '@/lib/api/catalog'
import type { RemoteImage } from '@/lib/images'
import { radii } from '@/theme'

import GiftPicture from './GiftPicture'

const HEIGHT = 160

export default function GiftBanner({ picture, photo }: { picture?: Picture; photo?: RemoteImage | null }) {
  return <GiftPicture picture={picture} photo={photo} height={HEIGHT} style={styles.banner} />
}

const styles = StyleSheet.create({
  banner: { borderRadius: radii.card },
})
