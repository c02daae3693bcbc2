import { fireEvent, render, screen } from '@testing-library/react-native'
import { Dimensions, ScrollView } from 'react-native'

import ChipRow from './ChipRow'
import FilterChip from './FilterChip'

const ROW_WIDTH = Dimensions.get('window').width

function renderSelectedChip(layout) {
  render(
    <ChipRow>
      <FilterChip label="Pending" isSelected onPress={() => {}} />
    </ChipRow>,
  )
  fireEvent(screen.getByRole('button'), 'layout', { nativeEvent: { layout } })
}

beforeEach(() => jest.clearAllMocks())

test('a selected chip beyond the edge is scrolled to the center', () => {
  renderSelectedChip({ x: ROW_WIDTH - 50, width: 100 })

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ x: ROW_WIDTH / 2 })
})

test('a selected chip in view does not scroll the row', () => {
  renderSelectedChip({ x: ROW_WIDTH - 100, width: 100 })

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled()
})
