export default function CoOwnerRoute() {
  const { t } = useTranslation()
  return (
    <Screen title={t('account.coOwner.title')} query={useOwnership()} skeleton={<ListSkeleton rowCount={2} />}>
      {(ownership) => <OwnershipDetails ownership={ownership} />}
    </Screen>
  )
}
