import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import Button from '@/components/ui/Button'
import Row from '@/components/ui/Row'
import { shareUrl } from '@/lib/api/request'
import type { Schema } from '@/lib/api/types'
import { showErrorToast } from '@/lib/feedback'
import { resolveUrl } from '@/lib/urls'
import { spacing } from '@/theme'

/** `fileStem` is the name of the shared file, without its extension. */
export default function CardShareButtons({ files, fileStem }: { files: Schema<'CardFiles'>; fileStem: string }) {
  const { t } = useTranslation()
  const sharing = useMutation({
    mutationFn: (extension: 'jpg' | 'pdf') =>
      shareUrl(resolveUrl(extension === 'pdf' ? files.pdf_url : files.image_url), `${fileStem}.${extension}`),
    onError: showErrorToast,
  })

  return (
    <Row gap="small" canWrap>
      <Button
        label={t('cards.shareImage')}
        icon="share-outline"
        isLoading={sharing.isPending && sharing.variables === 'jpg'}
        needsConnection
        onPress={() => sharing.mutate('jpg')}
        style={styles.button}
      />
      <Button
        label={t('cards.sharePdf')}
        icon="print-outline"
        variant="secondary"
        isLoading={sharing.isPending && sharing.variables === 'pdf'}
        needsConnection
        onPress={() => sharing.mutate('pdf')}
        style={styles.button}
      />
    </Row>
  )
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: spacing.cardPadding } })
