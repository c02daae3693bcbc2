import { buildDesign } from '../../dev/inMemoryApi/layoutRecords'
import { filterDesigns, NO_FILTERS } from './designFilters'

const DESIGNS = [
  buildDesign('oliveira', { premium: false, styles: ['botanical'] }),
  buildDesign('jardim'),
  buildDesign('retrato', { shows_cover: true, styles: ['modern'] }),
]

function listLayoutIds(filters, currentLayoutId = 'oliveira-sage') {
  return filterDesigns(DESIGNS, { ...NO_FILTERS, ...filters }, currentLayoutId).map(({ layout }) => layout.id)
}

test.each([
  ['free', 'oliveira-sage'],
  ['floral', 'jardim-sage'],
  ['photo', 'retrato-sage'],
])('the category %s keeps %s', (category, expectedId) => {
  expect(listLayoutIds({ category })).toEqual([expectedId])
})

test('a colour shows each design in its matching palette', () => {
  expect(listLayoutIds({ colorFamily: 'blue' })).toEqual(['oliveira-sky', 'jardim-sky', 'retrato-sky'])
})

test('a colour that no palette has leaves nothing', () => {
  expect(listLayoutIds({ colorFamily: 'dark' })).toEqual([])
})

test("the current design shows in the couple's palette", () => {
  expect(listLayoutIds({}, 'jardim-sky')).toContain('jardim-sky')
})
