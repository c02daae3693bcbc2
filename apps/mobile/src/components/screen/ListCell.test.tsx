import { render, screen } from '@testing-library/react-native'

import ListCell from './ListCell'

const LAYOUT_EVENT = { nativeEvent: { layout: { width: 320, height: 60 } } }

function renderCell() {
  const onLayout = jest.fn()
  render(<ListCell testID="cell" index={7} onLayout={onLayout} />)
  return { onLayout, dispatchLayout: screen.getByTestId('cell').props.onLayout }
}

test('a mounted cell reports its layout', () => {
  const { onLayout, dispatchLayout } = renderCell()

  dispatchLayout(LAYOUT_EVENT)

  expect(onLayout).toHaveBeenCalledWith(LAYOUT_EVENT)
})

test('a layout event for the previous index of a recycled cell is dropped', () => {
  const { onLayout, dispatchLayout } = renderCell()
  screen.rerender(<ListCell index={0} onLayout={onLayout} />)

  dispatchLayout(LAYOUT_EVENT)

  expect(onLayout).not.toHaveBeenCalled()
})

test('a layout event for an unmounted cell is dropped', () => {
  const { onLayout, dispatchLayout } = renderCell()
  screen.unmount()

  dispatchLayout(LAYOUT_EVENT)

  expect(onLayout).not.toHaveBeenCalled()
})
