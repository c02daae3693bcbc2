import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import UploadErrorNotice from '@/components/media/UploadErrorNotice'
import Button from '@/components/ui/Button'
import Column from '@/components/ui/Column'
import ProgressMeter from '@/components/ui/ProgressMeter'
import Row from '@/components/ui/Row'
import Sheet from '@/components/ui/Sheet'
import type { usePhotoUpload } from '@/hooks/usePhotoUpload'
import type { GiftCategory, Picture } from '@/lib/api/catalog'
import type { GiftItem } from '@/lib/api/gifts'

import GiftBanner from './GiftBanner'
import PictureChooser from './PictureChooser'

interface GiftImageFieldProps {
  category: GiftCategory
  photo: GiftItem['photo']
  picture: Picture | undefined
  upload: ReturnType<typeof usePhotoUpload>
  onPhotoChange(photo: GiftItem['photo']): void
  onPictureChange(picture: Picture): void
}

export default function GiftImageField({
  category,
  photo,
  picture,
  upload,
  onPhotoChange,
  onPictureChange,
}: GiftImageFieldProps) {
  const { t } = useTranslation()
  const [isChoosing, setIsChoosing] = useState(false)

  async function pickPhoto(): Promise<void> {
    const newPhoto = await upload.pickAndUpload()
    if (newPhoto) onPhotoChange(newPhoto)
  }

  return (
    <Column gap="small">
      <GiftBanner picture={picture} photo={photo} />
      {upload.isUploading && <ProgressMeter segments={[{ fraction: upload.progress, color: 'gold' }]} />}
      <Row canWrap gap="small">
        <Button
          variant="muted"
          isCompact
          icon="camera-outline"
          label={t(photo ? 'gifts.editor.changePhoto' : 'gifts.editor.addPhoto')}
          isLoading={upload.isUploading}
          needsConnection
          onPress={pickPhoto}
          style={styles.button}
        />
        <Button
          variant="muted"
          isCompact
          icon="color-palette-outline"
          label={t('gifts.editor.picture')}
          isDisabled={upload.isUploading}
          needsConnection
          onPress={() => setIsChoosing(true)}
          style={styles.button}
        />
      </Row>
      <UploadErrorNotice code={upload.errorCode} />
      <Sheet title={t('gifts.editor.picture')} isOpen={isChoosing} onClose={() => setIsChoosing(false)}>
        <PictureChooser
          initialCategory={category}
          selectedId={photo ? undefined : picture?.id}
          onChoose={(newPicture) => {
            onPictureChange(newPicture)
            setIsChoosing(false)
          }}
        />
      </Sheet>
    </Column>
  )
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
})
