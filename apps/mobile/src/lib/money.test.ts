import fc from 'fast-check'

import { formatMoneyInput, parseMoney } from './money'

test.each([
  ['89,90', 'BRL', 'pt-BR', 8990],
  ['89.90', 'BRL', 'pt-BR', 8990],
  ['89,9', 'BRL', 'pt-BR', 8990],
  ['200', 'BRL', 'pt-BR', 20_000],
  ['1.500', 'BRL', 'pt-BR', 150_000],
  ['1.234,56', 'BRL', 'pt-BR', 123_456],
  ['1,234.56', 'BRL', 'pt-BR', 123_456],
  ['1,500', 'MXN', 'es-MX', 150_000],
  ['19.99', 'USD', 'en', 1999],
  ['45.000', 'CLP', 'es-CL', 45_000],
])('%s in %s and %s is %i minor units', (text, currencyCode, locale, expectedCents) => {
  expect(parseMoney(text, currencyCode, locale)).toBe(expectedCents)
})

test.each([
  ['89,900', 'BRL', 'pt-BR'],
  ['1.500', 'MXN', 'es-MX'],
  ['0.500', 'BRL', 'pt-BR'],
  ['1.234.56', 'BRL', 'pt-BR'],
  ['-5', 'BRL', 'pt-BR'],
  ['1e3', 'BRL', 'pt-BR'],
  ['89,90', 'CLP', 'es-CL'],
])('%s in %s and %s is refused', (text, currencyCode, locale) => {
  expect(parseMoney(text, currencyCode, locale)).toBeNull()
})

test('an amount survives being formatted for editing and parsed again', () => {
  const property = fc.property(
    fc.integer({ min: 1, max: 10 ** 11 }),
    fc.constantFrom('BRL', 'CLP'),
    fc.constantFrom('pt-BR', 'es-MX', 'es-CL', 'en'),
    (amountCents, currencyCode, locale) => {
      expect(parseMoney(formatMoneyInput(amountCents, currencyCode, locale), currencyCode, locale)).toBe(amountCents)
    },
  )

  fc.assert(property, { seed: 1 })
})
