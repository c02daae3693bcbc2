import { z } from 'zod'

import limits from '@/generated/limits.json'

import { COUNTRY_CODES, type CountryCode, getCountry } from './countries'
import { buildTextSchema, requiredValueSchema } from './validation'

const siteLimits = limits.SiteInputRequest

export const siteFormSchema = z.object({
  partner_a: buildTextSchema(siteLimits.partner_a),
  partner_b: buildTextSchema(siteLimits.partner_b),
  wedding_date: requiredValueSchema,
  city: buildTextSchema(siteLimits.city),
  slug: buildTextSchema(siteLimits.slug),
  country_code: z.enum(COUNTRY_CODES),
  time_zone: requiredValueSchema,
  locale: z.enum(['pt-BR', 'es', 'en']),
})

export type SiteFormValues = z.infer<typeof siteFormSchema>

interface DeviceRegion {
  regionCode: string | null
  timeZone: string | null
  language: string
}

/** The time zone decides first: many phones in the region are set to the United States. */
export function guessRegion({
  regionCode,
  timeZone,
  language,
}: DeviceRegion): Pick<SiteFormValues, 'country_code' | 'time_zone' | 'locale'> {
  const countryCode: CountryCode =
    COUNTRY_CODES.find((code) => getCountry(code).time_zones.includes(timeZone ?? '')) ??
    COUNTRY_CODES.find((code) => code === regionCode) ??
    (language === 'es' ? 'MX' : 'BR')
  const { time_zones: timeZones, locale } = getCountry(countryCode)
  return {
    country_code: countryCode,
    time_zone: timeZones.find((zone) => zone === timeZone) ?? timeZones[0],
    locale: locale as SiteFormValues['locale'],
  }
}
