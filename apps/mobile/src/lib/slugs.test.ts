import { normalizeSlugInput, suggestSlug } from './slugs'

test('a suggestion joins first names without accents', () => {
  expect(suggestSlug('Conceição Araújo', ' Iñaki ', 'e')).toBe('conceicao-e-inaki')
})

test('there is no suggestion until both names are typed', () => {
  expect(suggestSlug('Ana', '', 'e')).toBe('')
})

test('typed spaces and symbols become one hyphen', () => {
  expect(normalizeSlugInput('Ana & Léo ')).toBe('ana-leo-')
})
