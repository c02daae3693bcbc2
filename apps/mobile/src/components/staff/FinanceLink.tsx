export default function FinanceLink() {
  const { t } = useTranslation()
  return (
    <Card isFlush>
      <ListItem icon="wallet-outline" title={t('staff.finance.title')} subtitle={t('staff.finance.subtitle')} onPress={() => router.push('/staff/finance')} />
    </Card>
  )
}
