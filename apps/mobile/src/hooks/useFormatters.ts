import { use, useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import { type DateStyle, formatDate, formatMoney, getRegionalLocale } from '@/lib/format'
import { SiteContext } from '@/providers/SiteProvider'

/** Formats in the user's language, and in the currency and time zone of the current site where there is one. */
export function useFormatters() {
  const { language } = useTranslation().i18n
  const site = use(SiteContext)

  return useMemo(() => {
    const locale = getRegionalLocale(language, site?.country_code)
    return {
      locale,
      formatDate: (isoValue: string, style: DateStyle) => formatDate(isoValue, style, locale, site?.time_zone),
      formatMoney: (amountCents: number, currencyCode = site?.currency_code) => {
        if (!currencyCode) throw new Error('formatMoney needs currencyCode outside the (couple) routes.')
        return formatMoney(amountCents, currencyCode, locale)
      },
    }
  }, [language, site])
}
