import { useTranslation } from 'react-i18next'
import { ActivityIndicator, Linking } from 'react-native'

import EmptyState from '@/components/screen/EmptyState'
import ActionButton from '@/components/ui/ActionButton'
import { useRequestDataExport } from '@/hooks/useAccount'
import { useFormatters } from '@/hooks/useFormatters'
import type { DataExport } from '@/lib/api/account'
import { resolveUrl } from '@/lib/urls'
import { colors } from '@/theme'

const BYTES_PER_MEGABYTE = 1024 * 1024

export default function DataExportStatus({ dataExport }: { dataExport: DataExport | null }) {
  const { t } = useTranslation()
  const { formatDate } = useFormatters()
  const request = useRequestDataExport()

  if (!dataExport) {
    return (
      <EmptyState
        icon="archive-outline"
        title={t('account.export.intro.title')}
        message={t('account.export.intro.message')}
      >
        <ActionButton label={t('account.export.request')} onAction={request.mutateAsync} />
      </EmptyState>
    )
  }
  const { download_url: downloadUrl, size_bytes: sizeBytes, expires_at: expiresAt } = dataExport
  if (downloadUrl === null || sizeBytes === null) {
    return (
      <EmptyState
        icon="hourglass-outline"
        title={t('account.export.pending.title')}
        message={t('account.export.pending.message')}
      >
        <ActivityIndicator color={colors.goldText} />
      </EmptyState>
    )
  }
  return (
    <EmptyState
      icon="checkmark-done-outline"
      tone="success"
      title={t('account.export.ready.title')}
      message={t('account.export.ready.message', {
        size: Math.ceil(sizeBytes / BYTES_PER_MEGABYTE),
        date: formatDate(expiresAt, 'dateTime'),
      })}
    >
      {/* The archive can hold gigabytes of photos, so the system's browser downloads it. */}
      <ActionButton
        icon="download-outline"
        label={t('account.export.download')}
        onAction={() => Linking.openURL(resolveUrl(downloadUrl))}
      />
      <ActionButton variant="text" label={t('account.export.requestAgain')} onAction={request.mutateAsync} />
    </EmptyState>
  )
}
