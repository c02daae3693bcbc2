import type { PropsWithChildren } from 'react'
import { StyleSheet } from 'react-native'

import Card from '@/components/ui/Card'
import Column from '@/components/ui/Column'
import Typography from '@/components/ui/Typography'
import type { Picture } from '@/lib/api/catalog'
import type { RemoteImage } from '@/lib/images'
import { spacing } from '@/theme'

import GiftPicture from './GiftPicture'

interface GiftTileProps {
  title: string
  subtitle: string
  picture: Picture
  photo?: RemoteImage | null
  onPress(): void
}

/** A card of GiftGridScreen. `children` align with the bottom of the row. */
export default function GiftTile({
  title,
  subtitle,
  picture,
  photo,
  onPress,
  children,
}: PropsWithChildren<GiftTileProps>) {
  return (
    <Card isFlush onPress={onPress} style={styles.card}>
      <GiftPicture picture={picture} photo={photo} />
      <Column gap="small" style={styles.texts}>
        <Column gap="none">
          <Typography variant="label" numberOfLines={4}>
            {title}
          </Typography>
          <Typography variant="caption" color="textSecondary">
            {subtitle}
          </Typography>
        </Column>
        {children}
      </Column>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  texts: { flexGrow: 1, justifyContent: 'space-between', padding: spacing.gap },
})
