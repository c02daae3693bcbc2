import { useState } from 'react'

/** A set of ids, in the order in which they were selected. */
export function useSelection() {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set())

  function toggleId(id: string): void {
    setSelectedIds((currentIds) => {
      const nextIds = new Set(currentIds)
      if (!nextIds.delete(id)) nextIds.add(id)
      return nextIds
    })
  }

  return { selectedIds, toggleId, selectIds: (ids: string[]) => setSelectedIds(new Set(ids)) }
}
