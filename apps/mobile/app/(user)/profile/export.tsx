import { useTranslation } from 'react-i18next'

import DataExportStatus from '@/components/account/DataExportStatus'
import Screen from '@/components/screen/Screen'
import Skeleton from '@/components/screen/Skeleton'
import { useDataExport } from '@/hooks/useAccount'

export default function DataExportRoute() {
  const { t } = useTranslation()
  return (
    <Screen title={t('account.export.title')} query={useDataExport()} skeleton={<Skeleton height={360} />}>
      {(data) => <DataExportStatus dataExport={data.export} />}
    </Screen>
  )
}
