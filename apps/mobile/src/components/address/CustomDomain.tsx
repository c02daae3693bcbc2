import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import ActionButton from '@/components/ui/ActionButton'
import Badge from '@/components/ui/Badge'
import Button from '@/components/ui/Button'
import Card from '@/components/ui/Card'
import Notice from '@/components/ui/Notice'
import Row from '@/components/ui/Row'
import Typography from '@/components/ui/Typography'
import { useDomainActions } from '@/hooks/useDomain'
import type { Domain } from '@/lib/api/domains'

import DnsRecordCard from './DnsRecordCard'

const STATUS_TONES = { pending: 'warning', active: 'success', failed: 'danger' } as const

export default function CustomDomain({
  domain: { domain, status, records, server_address: serverAddress },
}: {
  domain: Domain
}) {
  const { t } = useTranslation()
  const { request, check, removal } = useDomainActions()

  if (status === 'none') {
    return (
      <Card>
        <Typography color="textSecondary">{t('address.domain.pitch')}</Typography>
        <Button
          variant="secondary"
          icon="globe-outline"
          label={t('address.domain.connect')}
          needsConnection
          onPress={() => router.push('/address/domain')}
        />
      </Card>
    )
  }

  return (
    <>
      <Card>
        <Row>
          <Badge tone={STATUS_TONES[status]} label={t(`address.status.${status}.label`)} />
        </Row>
        <Typography variant="bodyStrong" selectable>
          {domain}
        </Typography>
        <Typography variant="caption" color="textSecondary">
          {t(`address.status.${status}.message`)}
        </Typography>
      </Card>
      {status !== 'active' && (
        <>
          {records.map((record) => (
            <DnsRecordCard
              key={record.type}
              record={record}
              isFound={check.data && !check.data.missing_record_types.includes(record.type)}
            />
          ))}
          {serverAddress !== '' && <Notice message={t('address.records.rootDomain', { address: serverAddress })} />}
        </>
      )}
      {status === 'pending' && <ActionButton label={t('address.domain.check')} onAction={check.mutateAsync} />}
      {status === 'failed' && <ActionButton label={t('common.retry')} onAction={() => request.mutateAsync(domain)} />}
      <ActionButton
        variant="danger"
        label={t('address.domain.remove')}
        confirmation={{
          title: t('address.domain.removeTitle', { domain }),
          message: t('address.domain.removeMessage'),
          confirmLabel: t('common.remove'),
        }}
        onAction={() => removal.mutateAsync().then(check.reset)}
      />
    </>
  )
}
