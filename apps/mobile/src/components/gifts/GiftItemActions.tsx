import { useTranslation } from 'react-i18next'

import DeleteButton from '@/components/form/DeleteButton'
import Button from '@/components/ui/Button'
import Column from '@/components/ui/Column'
import Typography from '@/components/ui/Typography'
import { useDeleteGiftItem, useUpdateGiftItem } from '@/hooks/useGiftItems'
import type { GiftItem } from '@/lib/api/gifts'
import { showErrorToast, showToast } from '@/lib/feedback'
import { goBack } from '@/lib/navigation'

export default function GiftItemActions({ item }: { item: GiftItem }) {
  const { t } = useTranslation()
  const update = useUpdateGiftItem()
  const deletion = useDeleteGiftItem()

  async function toggleArchived(): Promise<void> {
    const { archived } = await update.mutateAsync({ id: item.id, archived: !item.archived })
    showToast(t(archived ? 'gifts.archive.archived' : 'gifts.archive.restored'))
    goBack()
  }

  async function deleteItem(): Promise<void> {
    const archivedItem = await deletion.mutateAsync(item.id)
    showToast(t(archivedItem ? 'gifts.delete.archivedInstead' : 'gifts.delete.done'))
  }

  return (
    <Column gap="small">
      <Button
        variant="muted"
        icon={item.archived ? 'arrow-undo-outline' : 'archive-outline'}
        label={t(item.archived ? 'gifts.archive.restore' : 'gifts.archive.action')}
        isLoading={update.isPending}
        needsConnection
        onPress={() => toggleArchived().catch(showErrorToast)}
      />
      {item.shares_taken > 0 ? (
        <Typography variant="caption" color="textSecondary" align="center">
          {t('gifts.delete.unavailable')}
        </Typography>
      ) : (
        <DeleteButton
          label={t('gifts.delete.label')}
          confirmTitle={t('gifts.delete.title', { name: item.title })}
          confirmMessage={t('gifts.delete.message')}
          onDelete={deleteItem}
        />
      )}
    </Column>
  )
}
