import { useQuery } from '@tanstack/react-query'

import limits from '@/generated/limits.json'
import {
  addStarterList,
  buildGiftItemsQuery,
  createGiftItem,
  deleteGiftItem,
  type GiftItem,
  type GiftItemInput,
  reorderGiftItems,
  updateGiftItem,
} from '@/lib/api/gifts'
import { buildGiftFormSchema, type GiftDraft, toGiftFormValues } from '@/lib/giftForm'

import { useApiMutation } from './useApiMutation'
import { useFormatters } from './useFormatters'
import { useRecordForm } from './useRecordForm'
import { useReorder } from './useReorder'
import { useSite } from './useSite'

function useSelectedGiftItems<Data>(select: (items: GiftItem[]) => Data) {
  return useQuery({ ...buildGiftItemsQuery(useSite().id), select })
}

export function useActiveGiftItems() {
  return useSelectedGiftItems((items) => items.filter((item) => !item.archived))
}

export function useArchivedGiftItems() {
  return useSelectedGiftItems((items) => items.filter((item) => item.archived))
}

export function useGiftItem(itemId: string | null) {
  return useSelectedGiftItems((items) => items.find((item) => item.id === itemId) ?? null)
}

export function useIsGiftListFull(): boolean {
  return useSelectedGiftItems((items) => items.length >= limits.site.maxGiftItemCount).data ?? false
}

export function useCreateGiftItem() {
  const site = useSite()
  return useApiMutation(['gifts'], (input: GiftItemInput, key) => createGiftItem(site.id, input, key))
}

export function useUpdateGiftItem() {
  const site = useSite()
  return useApiMutation(['gifts'], ({ id, ...changes }: Partial<GiftItemInput> & { id: string }) =>
    updateGiftItem(site.id, id, changes),
  )
}

export function useDeleteGiftItem() {
  const site = useSite()
  return useApiMutation(['gifts'], (itemId: string) => deleteGiftItem(site.id, itemId))
}

export function useAddStarterList() {
  const site = useSite()
  return useApiMutation(['gifts'], (starterListId: string) => addStarterList(site.id, starterListId))
}

export function useReorderGiftItems() {
  const site = useSite()
  const archivedItems = useArchivedGiftItems().data ?? []
  const saveOrder = useReorder<GiftItem>(buildGiftItemsQuery(site.id).queryKey, (ids) => reorderGiftItems(site.id, ids))
  return (activeItems: GiftItem[]) => saveOrder([...activeItems, ...archivedItems])
}

export function useGiftItemForm(draft: GiftDraft, onSaved: () => void) {
  const { id: siteId, currency_code } = useSite()
  const { locale } = useFormatters()

  return useRecordForm({
    recordId: draft.id,
    topics: ['gifts'],
    schema: buildGiftFormSchema(currency_code, locale, draft.shares_taken),
    defaultValues: toGiftFormValues(draft, currency_code, locale),
    createRecord: (values, key) => createGiftItem(siteId, { ...values, catalog_id: draft.catalog_id }, key),
    updateRecord: (itemId, changes) => updateGiftItem(siteId, itemId, changes),
    onSaved,
  })
}
