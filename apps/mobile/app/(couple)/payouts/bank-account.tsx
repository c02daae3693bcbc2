import { useState } from 'react'

import BankCodeStep from '@/components/payouts/BankCodeStep'
import BankDetailsStep from '@/components/payouts/BankDetailsStep'
import { useBankDetailsForm } from '@/hooks/useBankAccount'
import type { BankDetails } from '@/lib/api/payouts'

/** Both steps share one route, so that the details stay in memory and out of the navigation state. */
export default function BankAccountRoute() {
  const [pendingDetails, setPendingDetails] = useState<BankDetails | null>(null)
  const detailsForm = useBankDetailsForm(setPendingDetails)
  return pendingDetails ? (
    <BankCodeStep details={pendingDetails} onEdit={() => setPendingDetails(null)} />
  ) : (
    <BankDetailsStep form={detailsForm} />
  )
}
