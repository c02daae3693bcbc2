import { isInviteCode, parseSiteAddress } from './siteAddress'

const TOKEN = '0123456789abcdef0123456789abcdef'

test.each([
  [' Ana-e-Leo ', 'ana-e-leo'],
  ['ana-e-leo.example.com', 'ana-e-leo.example.com'],
  ['https://ana-e-leo.example.com/#rsvp', 'ana-e-leo.example.com'],
  ['http://example.com:8000/s/ana-e-leo/rsvp', 'ana-e-leo'],
])('%s names the site %s', (text, expectedSite) => {
  expect(parseSiteAddress(text)).toEqual({ site: expectedSite })
})

test('a personal link gives its token', () => {
  expect(parseSiteAddress(`https://anaeleo.example/i/${TOKEN}`)).toEqual({ site: 'anaeleo.example', linkToken: TOKEN })
})

test('words with spaces are not an address', () => {
  expect(parseSiteAddress('Ana e Leo')).toBeNull()
})

test.each([
  ['AB12CD', true],
  ['ab1 2cd', true],
  ['AB12C', false],
  ['ana-e-leo', false],
])('isInviteCode(%s) is %s', (text, expected) => {
  expect(isInviteCode(text)).toBe(expected)
})
