import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import Button from '@/components/ui/Button'
import IconButton from '@/components/ui/IconButton'
import Row from '@/components/ui/Row'
import { useDeleteGuests } from '@/hooks/useGuests'
import { confirmAction, showErrorToast, showToast } from '@/lib/feedback'

export default function SelectionActions({ guestIds, onDone }: { guestIds: string[]; onDone(): void }) {
  const { t } = useTranslation()
  const deletion = useDeleteGuests()
  const count = guestIds.length
  const buttonProps = { isDisabled: count === 0 || deletion.isPending, needsConnection: true }

  function openScreen(pathname: '/guests/send' | '/guests/regroup'): void {
    router.push({ pathname, params: { guestIds: guestIds.join(',') } })
    onDone()
  }

  async function deleteSelection(): Promise<void> {
    const title = t('guests.selection.deleteTitle', { count })
    if (!(await confirmAction({ title, message: t('guests.delete.message'), confirmLabel: t('common.delete') }))) return
    try {
      await deletion.mutateAsync(guestIds)
      showToast(t('guests.selection.deleted', { count }))
      onDone()
    } catch (error) {
      showErrorToast(error)
    }
  }

  return (
    <Row gap="small" canWrap>
      <Button
        {...buttonProps}
        isCompact
        icon="paper-plane-outline"
        label={t('guests.selection.send')}
        onPress={() => openScreen('/guests/send')}
        style={styles.button}
      />
      <Button
        {...buttonProps}
        isCompact
        variant="muted"
        icon="people-outline"
        label={t('guests.selection.regroup')}
        onPress={() => openScreen('/guests/regroup')}
        style={styles.button}
      />
      <IconButton {...buttonProps} icon="trash-outline" label={t('common.delete')} onPress={deleteSelection} />
    </Row>
  )
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
})
