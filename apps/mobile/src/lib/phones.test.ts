import { formatWithMask } from 'react-native-mask-input'

import { buildPhoneMask, formatPhone, isCompletePhone } from './phones'

test.each([
  ['BR', '81998761234', '(81) 99876-1234'],
  ['BR', '(81', '(81'],
  ['BR', '+351912345678', '+351 912 345 678'],
  ['MX', '5512345678', '55 1234 5678'],
  ['AR', '0111523456789', '011 15-2345-6789'],
])('in %s, %s is masked as %s', (countryCode, text, expected) => {
  expect(formatWithMask({ text, mask: buildPhoneMask(text, countryCode) }).masked).toBe(expected)
})

test('a foreign number shows its calling code', () => {
  expect(formatPhone('+525512345678', 'BR')).toBe('+52 55 1234 5678')
})

test('an unfinished number is incomplete', () => {
  expect(isCompletePhone('(81) 9987', 'BR')).toBe(false)
})

test("Mexico's retired mobile prefix is left to the server", () => {
  expect(isCompletePhone('+52 1 55 1234 5678', 'MX')).toBe(true)
})
