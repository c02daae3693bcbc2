import { useCallback, useState } from 'react'

import { useAndroidBack } from './useAndroidBack'

type SelectedIds = ReadonlySet<string>

function toggleMember(ids: SelectedIds | undefined, id: string): SelectedIds {
  const newIds = new Set(ids)
  if (!newIds.delete(id)) newIds.add(id)
  return newIds
}

/** A list's multi-select mode, which Android's back button ends. `selectedIds` is undefined outside it. */
export function useSelection() {
  const [selectedIds, setSelectedIds] = useState<SelectedIds>()
  const toggleId = useCallback((id: string) => setSelectedIds((currentIds) => toggleMember(currentIds, id)), [])
  const endSelection = () => setSelectedIds(undefined)
  useAndroidBack(selectedIds !== undefined, endSelection)

  return {
    selectedIds,
    toggleId,
    selectItems: (items: { id: string }[]) => setSelectedIds(new Set(items.map(({ id }) => id))),
    endSelection,
  }
}
