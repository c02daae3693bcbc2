import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet, TextInput, View } from 'react-native'

import { fieldStyles } from '@/components/form/fieldStyles'
import IconButton from '@/components/ui/IconButton'
import Notice from '@/components/ui/Notice'
import Row from '@/components/ui/Row'
import limits from '@/generated/limits.json'
import { useDiscardGuard } from '@/hooks/useDiscardGuard'
import { translateError } from '@/i18n/errors'
import { colors, sizes } from '@/theme'

interface MessageComposerProps {
  placeholder: string
  onSend(text: string): Promise<unknown>
}

/** The text stays in the field until the server has stored it. */
export default function MessageComposer({ placeholder, onSend }: MessageComposerProps) {
  const { t } = useTranslation()
  const [text, setText] = useState('')
  const sending = useMutation({
    mutationFn: (sentText: string) => onSend(sentText.trim()),
    // What was typed during the request stays for the next message.
    onSuccess: (_result, sentText) => setText((currentText) => currentText.replace(sentText, '').trimStart()),
  })
  const hasText = text.trim() !== ''
  useDiscardGuard(hasText)

  return (
    <>
      {sending.error && <Notice tone="danger" message={translateError(sending.error)} />}
      <Row gap="small" style={styles.composer}>
        <View style={[fieldStyles.box, styles.box]}>
          <TextInput
            multiline
            aria-label={placeholder}
            placeholder={placeholder}
            placeholderTextColor={colors.textSecondary}
            value={text}
            onChangeText={setText}
            maxLength={limits.TicketMessageInputRequest.body.maxLength}
            maxFontSizeMultiplier={2}
            style={[fieldStyles.input, styles.input]}
          />
        </View>
        {sending.isPending ? (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} style={styles.spinner} />
        ) : (
          <IconButton
            variant="primary"
            icon="arrow-up"
            label={t('support.thread.send')}
            isDisabled={!hasText}
            needsConnection
            onPress={() => sending.mutate(text)}
          />
        )}
      </Row>
    </>
  )
}

const styles = StyleSheet.create({
  composer: { alignItems: 'flex-end' },
  box: { flex: 1, minHeight: sizes.touchTarget },
  input: { maxHeight: 132, paddingVertical: 10 },
  spinner: { width: sizes.touchTarget, height: sizes.touchTarget },
})
