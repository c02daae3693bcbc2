import { use } from 'react'
import { useTranslation } from 'react-i18next'

import ActionButton from '@/components/ui/ActionButton'
import Column from '@/components/ui/Column'
import Notice from '@/components/ui/Notice'
import { useCancelDeletion, useTakeOverSite } from '@/hooks/useAccount'
import { useFormatters } from '@/hooks/useFormatters'
import { useUser } from '@/hooks/useUser'
import { showToast } from '@/lib/feedback'
import { SiteContext } from '@/providers/SiteProvider'

/** Shows a pending deletion, with the way to stop it: its requester cancels, and a co-owner takes the site over. */
export default function DeletionNotice() {
  const { t } = useTranslation()
  const { formatDate } = useFormatters()
  const user = useUser()
  const site = use(SiteContext)
  const cancellation = useCancelDeletion()
  const takeover = useTakeOverSite()

  if (user.purge_at) {
    return (
      <Column gap="small">
        <Notice
          tone="danger"
          title={t('account.deletion.pending.title', { date: formatDate(user.purge_at, 'long') })}
          message={t(site?.purge_at ? 'account.deletion.pending.withSite' : 'account.deletion.pending.accountOnly')}
        />
        <ActionButton
          label={t('account.deletion.cancel')}
          onAction={() => cancellation.mutateAsync().then(() => showToast(t('account.deletion.cancelled')))}
        />
      </Column>
    )
  }
  if (!site?.purge_at) return null
  return (
    <Column gap="small">
      <Notice
        tone="danger"
        title={t('account.takeover.title', { date: formatDate(site.purge_at, 'long') })}
        message={t('account.takeover.message')}
      />
      <ActionButton
        label={t('account.takeover.action')}
        onAction={() => takeover.mutateAsync(site.id).then(() => showToast(t('account.takeover.done')))}
      />
    </Column>
  )
}
