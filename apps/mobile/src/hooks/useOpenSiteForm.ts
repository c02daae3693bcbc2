import { useSelector } from '@legendapp/state/react'
import { z } from 'zod'

import { fetchInvitation } from '@/lib/api/guestRsvp'
import { buildPublicSiteQuery, fetchPublicSite } from '@/lib/api/guestSite'
import { RequestError, getErrorCode } from '@/lib/requestError'
import { queryClient } from '@/lib/queryClient'
import { type RecentSite, recentSites$, saveRecentSite } from '@/lib/recentSites'
import { isInviteCode, parseSiteAddress, type SiteAddress } from '@/lib/siteAddress'
import { buildTextSchema } from '@/lib/validation'

import { useApiForm } from './useApiForm'

const MAX_ADDRESS_LENGTH = 400
const NOT_FOUND_CODES = ['site_not_found', 'guest_not_found']

const schema = z.object({ address: buildTextSchema({ minLength: 1, maxLength: MAX_ADDRESS_LENGTH }) })

async function findSlugByAddress({ site: address, linkToken }: SiteAddress): Promise<string> {
  const site = await fetchPublicSite(address)
  queryClient.setQueryData(buildPublicSiteQuery(site.slug).queryKey, site)
  if (linkToken) saveRecentSite(site.slug, { guest: { credential: { token: linkToken } } })
  return site.slug
}

async function findSlugByCode(inviteCode: string): Promise<string> {
  const { slug, credential } = await fetchInvitation({ invite_code: inviteCode })
  saveRecentSite(slug, { guest: { credential } })
  return slug
}

/** Six letters can be a slug or a code. The address is tried first, because wrong codes are throttled. */
async function findSlug(text: string): Promise<string> {
  const address = parseSiteAddress(text)
  const finders = [address && (() => findSlugByAddress(address)), isInviteCode(text) && (() => findSlugByCode(text))]
  for (const find of finders) {
    try {
      if (find) return await find()
    } catch (error) {
      if (!NOT_FOUND_CODES.includes(getErrorCode(error))) throw error
    }
  }
  const fieldError = { code: 'wedding_not_found', message: 'address matches no site and no invite code.' }
  throw new RequestError(404, {
    code: fieldError.code,
    detail: fieldError.message,
    field_errors: { address: [fieldError] },
  })
}

export function useOpenSiteForm(onFound: (slug: string) => void) {
  return useApiForm({
    schema,
    defaultValues: { address: '' },
    save: ({ address }) => findSlug(address),
    onSaved: onFound,
  })
}

export function useRecentSites(): RecentSite[] {
  return useSelector(() => recentSites$.get().sites)
}
