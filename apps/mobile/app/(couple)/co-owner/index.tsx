import { useTranslation } from 'react-i18next'

import OwnershipDetails from '@/components/coOwners/OwnershipDetails'
import ListSkeleton from '@/components/screen/ListSkeleton'
import Screen from '@/components/screen/Screen'
import { useOwnership } from '@/hooks/useCoOwners'

export default function CoOwnerRoute() {
  const { t } = useTranslation()
  return (
    <Screen title={t('account.coOwner.title')} query={useOwnership()} skeleton={<ListSkeleton rowCount={2} />}>
      {(ownership) => <OwnershipDetails ownership={ownership} />}
    </Screen>
  )
}
