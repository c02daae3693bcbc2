import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import Button from '@/components/ui/Button'
import Card from '@/components/ui/Card'
import Column from '@/components/ui/Column'
import type { IconName } from '@/components/ui/Icon'
import IconCircle from '@/components/ui/IconCircle'
import Row from '@/components/ui/Row'
import Typography from '@/components/ui/Typography'
import { useGuestExport } from '@/hooks/useGuests'
import { useIsNarrow } from '@/hooks/useIsNarrow'
import type { GuestExport } from '@/lib/api/guests'

interface ExportCardProps {
  kind: GuestExport['kind']
  icon: IconName
  rowCount: number
}

export default function ExportCard({ kind, icon, rowCount }: ExportCardProps) {
  const { t } = useTranslation()
  const isNarrow = useIsNarrow()
  const download = useGuestExport()

  return (
    <Card>
      <Row>
        {!isNarrow && <IconCircle icon={icon} />}
        <Column isFlexible gap="none">
          <Typography variant="bodyStrong">{t(`guests.export.${kind}.title`)}</Typography>
          <Typography variant="caption" color="textSecondary">
            {t(`guests.export.${kind}.size`, { count: rowCount })}
          </Typography>
        </Column>
      </Row>
      <Typography variant={isNarrow ? 'caption' : 'body'} color="textSecondary">
        {t(`guests.export.${kind}.description`)}
      </Typography>
      <Row gap="small" canWrap>
        {(['xlsx', 'csv'] as const).map((fileFormat) => (
          <Button
            key={fileFormat}
            isCompact
            needsConnection
            variant={fileFormat === 'xlsx' ? 'secondary' : 'muted'}
            icon="download-outline"
            label={t(`guests.export.${fileFormat}`)}
            isDisabled={rowCount === 0}
            isLoading={download.isPending && download.variables.file_format === fileFormat}
            onPress={() => download.mutate({ kind, file_format: fileFormat })}
            style={styles.button}
          />
        ))}
      </Row>
    </Card>
  )
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
})
