import { useTranslation } from 'react-i18next'

import Badge from '@/components/ui/Badge'
import type { Design } from '@/lib/api/layouts'

export default function DesignBadge({ design }: { design: Design }) {
  const { t } = useTranslation()
  return design.premium ? (
    <Badge tone="gold" icon="sparkles" label={t('layouts.premium')} />
  ) : (
    <Badge tone="success" label={t('layouts.free')} />
  )
}
