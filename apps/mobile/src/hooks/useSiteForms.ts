import { useQuery } from '@tanstack/react-query'
import { getCalendars, getLocales } from 'expo-localization'

import { getLanguage } from '@/i18n/translations'
import type { Schema } from '@/lib/api/types'
import { buildSlugAvailabilityQuery, createSite, updateSite } from '@/lib/api/sites'
import { getCountry } from '@/lib/countries'
import { guessRegion, siteFormSchema, type SiteFormValues } from '@/lib/siteForm'
import { SLUG_LIMITS } from '@/lib/slugs'

import { useApiForm } from './useApiForm'
import { useApiMutation } from './useApiMutation'
import { useDebouncedValue } from './useDebouncedValue'
import { useSite } from './useSite'

export function useCreateSiteForm(onSaved: () => void) {
  const creation = useApiMutation(['site'], createSite)
  const region = guessRegion({
    regionCode: getLocales()[0].regionCode,
    timeZone: getCalendars()[0].timeZone,
    language: getLanguage(),
  })
  return useApiForm({
    schema: siteFormSchema,
    defaultValues: { partner_a: '', partner_b: '', wedding_date: '', city: '', slug: '', ...region },
    save: (values) => creation.mutateAsync(values),
    onSaved,
  })
}

export function useSiteDetailsForm(onSaved: () => void) {
  const site = useSite()
  const update = useApiMutation(['site', 'events', 'gifts', 'payouts'], (changes: Partial<SiteFormValues>) => {
    const currency = changes.country_code && getCountry(changes.country_code).currency_code
    return updateSite(site.id, { ...changes, currency_code: currency as Schema<'SiteInputRequest'>['currency_code'] })
  })
  return useApiForm({
    schema: siteFormSchema,
    defaultValues: siteFormSchema.parse(site),
    save: (_values, changes) => update.mutateAsync(changes),
    onSaved,
  })
}

export type SiteForm = ReturnType<typeof useCreateSiteForm>

export function useSlugAvailability(slug: string) {
  const debouncedSlug = useDebouncedValue(slug)
  const isCheckable = slug.length >= SLUG_LIMITS.minLength
  const query = useQuery({
    ...buildSlugAvailabilityQuery(debouncedSlug),
    enabled: isCheckable && debouncedSlug === slug,
  })
  const isSettled = debouncedSlug === slug && !query.isFetching
  return { isChecking: isCheckable && !isSettled, result: isCheckable && isSettled ? query.data : undefined }
}
