import { useQuery } from '@tanstack/react-query'
import { z } from 'zod'

import limits from '@/generated/limits.json'
import { buildDomainQuery, checkDomain, removeDomain, requestDomain } from '@/lib/api/domains'
import { buildTextSchema } from '@/lib/validation'

import { useApiForm } from './useApiForm'
import { useApiMutation } from './useApiMutation'
import { useSite } from './useSite'

export function useDomain() {
  return useQuery(buildDomainQuery(useSite().id))
}

export function useDomainActions() {
  const site = useSite()
  return {
    request: useApiMutation(['site'], (domain: string) => requestDomain(site.id, domain)),
    check: useApiMutation(['site'], () => checkDomain(site.id)),
    removal: useApiMutation(['site'], () => removeDomain(site.id)),
  }
}

export function useDomainForm(onSaved: () => void) {
  const { request } = useDomainActions()
  return useApiForm({
    schema: z.object({ domain: buildTextSchema(limits.DomainInputRequest.domain) }),
    defaultValues: { domain: '' },
    save: ({ domain }) => request.mutateAsync(domain),
    onSaved,
  })
}
