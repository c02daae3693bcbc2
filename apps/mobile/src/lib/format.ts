/** Dates and amounts as users read them. `locale` is a regional tag from `getRegionalLocale`. */
import { DateTime } from 'luxon'

import { getCurrencyExponent } from './countries'

/** Spanish follows the site's country, since Mexico and Argentina write numbers differently. */
export function getRegionalLocale(language: string, countryCode?: string): string {
  if (language !== 'es') return language
  return countryCode && countryCode !== 'BR' ? `es-${countryCode}` : 'es-419'
}

// Creating an Intl.NumberFormat is slow on Hermes, and lists format many amounts.
const moneyFormats = new Map<string, Intl.NumberFormat>()

/** Formats an amount in minor units. A whole amount has no decimals: R$ 200, R$ 89,90. */
export function formatMoney(amountCents: number, currencyCode: string, locale: string): string {
  const exponent = getCurrencyExponent(currencyCode)
  const decimalCount = amountCents % 10 ** exponent === 0 ? 0 : exponent
  const key = `${locale} ${currencyCode} ${decimalCount}`
  const format =
    moneyFormats.get(key) ??
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency: currencyCode,
      // es-419 writes "BRL" where the server's es_BR writes "R$". Other narrow symbols are an ambiguous "$".
      currencyDisplay: currencyCode === 'BRL' ? 'narrowSymbol' : 'symbol',
      minimumFractionDigits: decimalCount,
      maximumFractionDigits: decimalCount,
    })
  moneyFormats.set(key, format)
  return format.format(amountCents / 10 ** exponent)
}

const DATE_STYLES = {
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  short: { day: 'numeric', month: 'short' },
  weekday: { weekday: 'short', day: 'numeric', month: 'short' },
  time: { hour: 'numeric', minute: '2-digit' },
  dateTime: { day: 'numeric', month: 'short', hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>

export type DateStyle = keyof typeof DATE_STYLES

/** Formats an ISO date, time or instant. An instant shows in `timeZone`, by default the device's. */
export function formatDate(isoValue: string, style: DateStyle, locale: string, timeZone?: string): string {
  return DateTime.fromISO(isoValue, { zone: timeZone, locale }).toLocaleString(DATE_STYLES[style])
}

export function getToday(timeZone: string): string {
  return DateTime.now().setZone(timeZone).toFormat('yyyy-MM-dd')
}

export function countDaysUntil(isoDate: string, timeZone: string): number {
  const parseDate = (value: string) => DateTime.fromISO(value, { zone: 'utc' })
  return parseDate(isoDate).diff(parseDate(getToday(timeZone)), 'days').days
}

const TIME_ZONE_CITIES: Record<string, string> = {
  Sao_Paulo: 'Brasília',
  Bahia: 'Salvador',
  Belem: 'Belém',
  Maceio: 'Maceió',
  Araguaina: 'Araguaína',
  Santarem: 'Santarém',
  Cuiaba: 'Cuiabá',
  Eirunepe: 'Eirunepé',
  Mexico_City: 'Ciudad de México',
  Merida: 'Mérida',
  Cancun: 'Cancún',
  Ciudad_Juarez: 'Ciudad Juárez',
  Bahia_Banderas: 'Bahía de Banderas',
  Mazatlan: 'Mazatlán',
  Easter: 'Rapa Nui',
  Galapagos: 'Galápagos',
  Bogota: 'Bogotá',
  Asuncion: 'Asunción',
}

/** `America/Sao_Paulo` reads as `Brasília (UTC−3)`. A line does not break at the minus sign. */
export function formatTimeZone(timeZone: string): string {
  const cityId = timeZone.slice(timeZone.lastIndexOf('/') + 1)
  const offset = DateTime.now().setZone(timeZone).toFormat('Z').replace('-', '−')
  return `${TIME_ZONE_CITIES[cityId] ?? cityId.replaceAll('_', ' ')} (UTC${offset})`
}
