import { useTranslation } from 'react-i18next'

import Badge from '@/components/ui/Badge'
import Card from '@/components/ui/Card'
import Column from '@/components/ui/Column'
import IconButton from '@/components/ui/IconButton'
import Row from '@/components/ui/Row'
import Typography from '@/components/ui/Typography'
import type { Schema } from '@/lib/api/types'
import { copyText } from '@/lib/feedback'

interface DnsRecordCardProps {
  record: Schema<'DnsRecord'>
  /** Undefined until the couple has run a check. */
  isFound?: boolean
}

export default function DnsRecordCard({ record, isFound }: DnsRecordCardProps) {
  const { t } = useTranslation()
  return (
    <Card>
      <Row isSpread canWrap>
        <Typography variant="bodyStrong">{t('address.records.title', { type: record.type })}</Typography>
        {isFound !== undefined && (
          <Badge
            tone={isFound ? 'success' : 'warning'}
            label={t(isFound ? 'address.records.found' : 'address.records.missing')}
          />
        )}
      </Row>
      {(['name', 'value'] as const).map((part) => (
        <Row key={part}>
          <Column isFlexible gap="none">
            <Typography variant="caption" color="textSecondary">
              {t(`address.records.${part}`)}
            </Typography>
            <Typography variant="label" selectable>
              {record[part]}
            </Typography>
          </Column>
          <IconButton
            icon="copy-outline"
            label={`${t('common.copy')}: ${record[part]}`}
            onPress={() => copyText(record[part])}
          />
        </Row>
      ))}
    </Card>
  )
}
