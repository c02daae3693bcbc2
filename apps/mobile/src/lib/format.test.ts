import { formatMoney, getRegionalLocale } from './format'

test.each([
  ['es', 'BR', 'BRL', 'R$1,234.50'],
  ['en', 'BR', 'BRL', 'R$1,234.50'],
  ['es', 'MX', 'MXN', '$1,234.50'],
  ['en', 'MX', 'MXN', 'MX$1,234.50'],
])('in %s, a site in %s writes %s as %s', (language, countryCode, currencyCode, expectedText) => {
  expect(formatMoney(123_450, currencyCode, getRegionalLocale(language, countryCode))).toBe(expectedText)
})
