import { formatBankNumber, getBankFormats } from './bankFormats'
import { COUNTRY_CODES } from './countries'

test.each([
  ['BR', '52998224725', '529.982.247-25'],
  ['BR', '11222333000181', '11.222.333/0001-81'],
  ['BR', '12ABC34501DE35', '12.ABC.345/01DE-35'],
  ['AR', '20055361682', '20-05536168-2'],
  ['CL', '7654321K', '7654321-K'],
  ['PE', '45678912', '45678912'],
])('in %s the tax id %s reads %s', (countryCode, number, expected) => {
  expect(formatBankNumber(number, getBankFormats(countryCode).taxId)).toBe(expected)
})

test.each([
  ['BR', '12345-67', '123456-7'],
  ['BR', '12345X', '12345-X'],
  ['MX', '032180000118359719', '032 180 00011835971 9'],
  ['CR', 'CR05015202001026284066', 'CR05 0152 0200 1026 2840 66'],
])('in %s the account %s reads %s', (countryCode, number, expected) => {
  expect(formatBankNumber(number, getBankFormats(countryCode).account)).toBe(expected)
})

test('every country has both formats', () => {
  const incompleteCodes = COUNTRY_CODES.filter((code) => !getBankFormats(code).taxId || !getBankFormats(code).account)

  expect(incompleteCodes).toEqual([])
})
