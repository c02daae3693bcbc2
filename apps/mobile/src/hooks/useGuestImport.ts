import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { z } from 'zod'

import limits from '@/generated/limits.json'
import {
  type ColumnField,
  importGuests,
  type ImportOptions,
  type ImportResult,
  type ImportSource,
} from '@/lib/api/guestImport'
import { getServices } from '@/lib/services'
import { buildTextSchema } from '@/lib/validation'

import { useApiForm } from './useApiForm'
import { useApiMutation } from './useApiMutation'
import { useSite } from './useSite'

export interface ImportDraft {
  source: ImportSource
  preview: ImportResult
}

// Android's providers give a CSV file many different types, so the picker takes any and the server reads the content.
const LIST_MIME_TYPES = ['*/*']

async function previewImport(siteId: string, source: ImportSource): Promise<ImportDraft> {
  return { source, preview: await importGuests(siteId, source, { dry_run: true }) }
}

/** Its `data` is the picked file's draft, or null if the picker was canceled. */
export function useImportFilePicker() {
  const site = useSite()
  return useMutation({
    mutationFn: async () => {
      const [file] = await getServices().files.pickDocuments({ mimeTypes: LIST_MIME_TYPES })
      return file ? previewImport(site.id, { file }) : null
    },
  })
}

export function usePastedNamesForm(onPreview: (draft: ImportDraft) => void) {
  const site = useSite()
  return useApiForm({
    schema: z.object({ text: buildTextSchema(limits.ImportInputRequest.text) }),
    defaultValues: { text: '' },
    save: (source) => previewImport(site.id, source),
    onSaved: onPreview,
  })
}

/** Each correction previews the list again. A refused correction stays on screen, so that another can repair it. */
export function useImportReview({ source, preview: firstPreview }: ImportDraft) {
  const site = useSite()
  const [preview, setPreview] = useState(firstPreview)
  const [options, setOptions] = useState<ImportOptions>({})
  const correction = useMutation({
    mutationFn: (newOptions: ImportOptions) => importGuests(site.id, source, { ...newOptions, dry_run: true }),
  })
  const commit = useApiMutation(['guests'], () => importGuests(site.id, source, { ...options, dry_run: false }))
  const columns = preview.columns.map((column, index) => ({
    ...column,
    field: options.column_fields?.[index] ?? column.field,
  }))

  function applyOptions(newOptions: ImportOptions): void {
    setOptions(newOptions)
    commit.reset()
    correction.mutate(newOptions, { onSuccess: setPreview })
  }

  return {
    preview,
    columns,
    hasHeader: options.has_header ?? preview.has_header,
    sheetIndex: options.sheet_index ?? preview.sheet_index,
    correction,
    commit,
    setColumnField: (columnIndex: number, field: ColumnField) =>
      applyOptions({
        ...options,
        column_fields: columns.map((column, index) => (index === columnIndex ? field : column.field)),
      }),
    setHasHeader: (hasHeader: boolean) => applyOptions({ ...options, has_header: hasHeader }),
    setSheetIndex: (sheetIndex: number) => applyOptions({ sheet_index: sheetIndex }),
  }
}

export type ImportReview = ReturnType<typeof useImportReview>
