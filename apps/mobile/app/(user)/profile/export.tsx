export default function DataExportRoute() {
  const { t } = useTranslation()
  return (
    <Screen title={t('account.export.title')} query={useDataExport()} skeleton={<Skeleton height={360} />}>
      {(data) => <DataExportStatus dataExport={data.export} />}
    </Screen>
  )
}
