import { type FetchQueryOptions, useQueryClient } from '@tanstack/react-query'
import { useEffect } from 'react'

import { getLanguage } from '@/i18n/translations'
import { buildAlbumsQuery } from '@/lib/api/albums'
import { buildAssistedSetupQuery, buildStaffActionsQuery } from '@/lib/api/assistance'
import { buildCardsQuery } from '@/lib/api/cards'
import { buildCoverQuery, buildStoryQuery, buildTipsQuery } from '@/lib/api/content'
import { buildOwnershipQuery } from '@/lib/api/coOwners'
import { buildDomainQuery } from '@/lib/api/domains'
import { buildEventsQuery } from '@/lib/api/events'
import { buildGiftItemsQuery } from '@/lib/api/gifts'
import { buildGuestsQuery } from '@/lib/api/guests'
import { buildDesignsQuery } from '@/lib/api/layouts'
import { buildMessagesQuery } from '@/lib/api/messages'
import { buildTracksQuery } from '@/lib/api/music'
import { buildPaymentMethodsQuery, buildReceivedGiftsQuery } from '@/lib/api/payments'
import { buildBalanceQuery, buildPayoutsQuery } from '@/lib/api/payouts'
import { buildSupportContactsQuery } from '@/lib/api/support'

import { useIsOnline } from './useConnection'
import { useSite } from './useSite'

// Lets the focused screen's queries run first.
const START_DELAY_MS = 1500

const SITE_QUERY_BUILDERS = [
  buildGuestsQuery,
  buildEventsQuery,
  buildGiftItemsQuery,
  buildBalanceQuery,
  buildMessagesQuery,
  buildReceivedGiftsQuery,
  buildPayoutsQuery,
  buildPaymentMethodsQuery,
  buildStoryQuery,
  buildCoverQuery,
  buildTipsQuery,
  buildTracksQuery,
  buildAlbumsQuery,
  buildCardsQuery,
  buildDomainQuery,
  buildOwnershipQuery,
  buildAssistedSetupQuery,
  buildStaffActionsQuery,
]

/** Fills the cache with the data of the couple's screens, so that those not yet visited open offline too. */
export function useOfflineCopy(): void {
  const siteId = useSite().id
  const isOnline = useIsOnline()
  const queryClient = useQueryClient()

  useEffect(() => {
    if (!isOnline) return
    const queries = [
      ...SITE_QUERY_BUILDERS.map((buildQuery) => buildQuery(siteId)),
      buildSupportContactsQuery(),
      buildDesignsQuery(getLanguage()),
    ]
    const timer = setTimeout(
      () => queries.forEach((query) => void queryClient.prefetchQuery(query as FetchQueryOptions)),
      START_DELAY_MS,
    )
    return () => clearTimeout(timer)
  }, [siteId, isOnline, queryClient])
}
