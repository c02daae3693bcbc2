import { Image } from 'expo-image'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { Language } from '@/i18n/translations'
import { radii } from '@/theme'

// Left, right and front, drawn by the server's `render_app_images` command.
const CARD_IMAGES: Record<Language, number[]> = {
  'pt-BR': [
    require('../../../assets/welcome/pt-BR-1.webp'),
    require('../../../assets/welcome/pt-BR-2.webp'),
    require('../../../assets/welcome/pt-BR-3.webp'),
  ],
  es: [
    require('../../../assets/welcome/es-1.webp'),
    require('../../../assets/welcome/es-2.webp'),
    require('../../../assets/welcome/es-3.webp'),
  ],
  en: [
    require('../../../assets/welcome/en-1.webp'),
    require('../../../assets/welcome/en-2.webp'),
    require('../../../assets/welcome/en-3.webp'),
  ],
}
const CARD_TRANSFORMS = [
  [{ translateX: '-58%' }, { translateY: '3%' }, { rotate: '-10deg' }, { scale: 0.86 }],
  [{ translateX: '58%' }, { translateY: '3%' }, { rotate: '10deg' }, { scale: 0.86 }],
  [],
] as const
const CARD_ASPECT_RATIO = 9 / 16
const MAX_CARD_HEIGHT = 400

export default function WelcomeCards() {
  const language = useTranslation().i18n.language as Language
  const [containerHeight, setContainerHeight] = useState(0)
  const height = Math.min(containerHeight * 0.78, MAX_CARD_HEIGHT)

  return (
    <View
      aria-hidden
      style={styles.container}
      onLayout={(event) => setContainerHeight(event.nativeEvent.layout.height)}
    >
      {CARD_IMAGES[language].map((source, index) => (
        <View
          key={index}
          style={[styles.card, { height, width: height * CARD_ASPECT_RATIO, transform: [...CARD_TRANSFORMS[index]] }]}
        >
          <Image source={source} style={styles.image} />
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, minHeight: 220, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  card: { position: 'absolute', borderRadius: radii.small, boxShadow: '0 12px 28px rgba(20, 27, 45, 0.22)' },
  image: { flex: 1, borderRadius: radii.small },
})
