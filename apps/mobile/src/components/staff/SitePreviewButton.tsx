import { openBrowserAsync } from 'expo-web-browser'
import { useTranslation } from 'react-i18next'

import ActionButton from '@/components/ui/ActionButton'
import { useAssistedSite } from '@/hooks/useSetupJobs'
import { resolveUrl } from '@/lib/urls'

export default function SitePreviewButton({ siteId }: { siteId: string }) {
  const { t } = useTranslation()
  const site = useAssistedSite(siteId).data
  if (!site) return null
  return (
    <ActionButton
      isCompact
      variant="muted"
      icon="eye-outline"
      label={t('staff.jobs.preview')}
      onAction={() => openBrowserAsync(resolveUrl(site.preview_url))}
    />
  )
}
