import countries from '@/generated/countries.json'

export type CountryCode = keyof typeof countries

export const COUNTRY_CODES = Object.keys(countries) as CountryCode[]

export function getCountry(countryCode: string) {
  return countries[countryCode as CountryCode]
}

export function getCurrencyExponent(currencyCode: string): number {
  return Object.values(countries).find((country) => country.currency_code === currencyCode)?.currency_exponent ?? 2
}
