import { type Ref, useLayoutEffect, useRef } from 'react'
import { View, type ViewProps } from 'react-native'

interface ListCellProps extends ViewProps {
  index: number
  ref?: Ref<View>
}

/**
 * FlashList's `CellRendererComponent`. It drops a layout event that arrives after the cell was recycled or unmounted,
 * because FlashList throws "index out of bounds" for one whose index the list no longer has (Shopify/flash-list#2291).
 */
export default function ListCell({ index, onLayout, ...props }: ListCellProps) {
  const mountedIndex = useRef<number | null>(null)

  useLayoutEffect(() => {
    mountedIndex.current = index
    return () => {
      mountedIndex.current = null
    }
  }, [index])

  return <View {...props} onLayout={(event) => mountedIndex.current === index && onLayout?.(event)} />
}
