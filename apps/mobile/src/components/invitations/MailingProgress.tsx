import { useTranslation } from 'react-i18next'

import Badge from '@/components/ui/Badge'
import Card from '@/components/ui/Card'
import Column from '@/components/ui/Column'
import IconCircle from '@/components/ui/IconCircle'
import Notice from '@/components/ui/Notice'
import ProgressMeter from '@/components/ui/ProgressMeter'
import Row from '@/components/ui/Row'
import Typography from '@/components/ui/Typography'
import { useIsNarrow } from '@/hooks/useIsNarrow'
import type { Mailing } from '@/lib/api/invitations'

const STATUS_TONES = { sent: 'success', queued: 'warning', skipped: 'neutral', failed: 'danger' } as const
const STATUSES = Object.keys(STATUS_TONES) as (keyof typeof STATUS_TONES)[]

export default function MailingProgress({ counts }: { counts: Mailing['counts'] }) {
  const { t } = useTranslation()
  const isNarrow = useIsNarrow()
  const emailCount = counts.sent + counts.sending + counts.queued + counts.failed
  const isSending = counts.sending > 0
  const hasSent = !isSending && counts.sent > 0

  return (
    <Card>
      <Row aria-live="polite">
        {!isNarrow && (
          <IconCircle icon={hasSent ? 'checkmark' : 'paper-plane-outline'} tone={hasSent ? 'success' : 'gold'} />
        )}
        <Column isFlexible gap="none">
          <Typography variant="heading">
            {t(isSending ? 'invitations.result.sending' : 'invitations.result.finished')}
          </Typography>
          <Typography variant="caption" color="textSecondary">
            {emailCount > 0
              ? t('invitations.result.progress', { sent: counts.sent, count: emailCount })
              : t('invitations.result.noEmails')}
          </Typography>
        </Column>
      </Row>
      <ProgressMeter
        segments={[
          { fraction: counts.sent / emailCount, color: 'success' },
          { fraction: counts.failed / emailCount, color: 'danger' },
        ]}
      />
      <Row canWrap gap="small">
        {STATUSES.filter((status) => counts[status] > 0).map((status) => (
          <Badge
            key={status}
            tone={STATUS_TONES[status]}
            label={t(`invitations.result.${status}`, { count: counts[status] })}
          />
        ))}
      </Row>
      {isSending && (
        <Typography variant="caption" color="textSecondary">
          {t('invitations.result.canLeave')}
        </Typography>
      )}
      {counts.queued > 0 && <Notice tone="warning" message={t('invitations.deferred', { count: counts.queued })} />}
    </Card>
  )
}
