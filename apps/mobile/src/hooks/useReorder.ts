import type { QueryKey } from '@tanstack/react-query'

import { showErrorToast } from '@/lib/feedback'
import { queryClient } from '@/lib/queryClient'

/** Returns a SortableList's `onReorder`. The new order shows at once, and the server's returns if the save fails. */
export function useReorder<Item extends { id: string }>(
  queryKey: QueryKey,
  saveOrder: (ids: string[]) => Promise<void>,
) {
  return async (items: Item[]): Promise<void> => {
    await queryClient.cancelQueries({ queryKey })
    queryClient.setQueryData(queryKey, items)
    await saveOrder(items.map(({ id }) => id)).catch(showErrorToast)
    await queryClient.invalidateQueries({ queryKey })
  }
}
