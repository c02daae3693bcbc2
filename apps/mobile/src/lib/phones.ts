import { AsYouType, type CountryCode, parsePhoneNumberFromString, validatePhoneNumberLength } from 'libphonenumber-js'

import { getCountry } from './countries'

const DIGIT = /\d/

function getPhoneRegion(countryCode: string): CountryCode {
  return getCountry(countryCode).phone_region as CountryCode
}

/** Shows a stored E.164 number in the national format, or with its calling code if it is foreign. */
export function formatPhone(phone: string, countryCode: string): string {
  const number = parsePhoneNumberFromString(phone)
  if (!number) return phone
  return number.country === getPhoneRegion(countryCode) ? number.formatNational() : number.formatInternational()
}

/** Returns the input mask for the text typed so far. A leading + selects that number's own country. */
export function buildPhoneMask(text: string, countryCode: string): (string | RegExp)[] {
  const formattedText = new AsYouType(getPhoneRegion(countryCode)).input(text.replace(/[^\d+]/g, ''))
  return [...formattedText].map((character) => (DIGIT.test(character) ? DIGIT : character))
}

/** Catches an unfinished number before it is sent. The server has the full rules, including retired prefixes. */
export function isCompletePhone(text: string, countryCode: string): boolean {
  const lengthError = validatePhoneNumberLength(text, getPhoneRegion(countryCode))
  return lengthError === undefined || lengthError === 'TOO_LONG'
}
