import { RequestError } from '@/lib/requestError'
import type { LocalFile } from '@/lib/files'

import { postFile } from './media'
import { sendRequest } from './request'
import type { Schema } from './types'

export type ImportResult = Schema<'ImportResult'>
type ImportColumn = Schema<'ImportColumn'>
export type ColumnField = ImportColumn['field']
export type ImportSource = { file: LocalFile } | { text: string }
/** The couple's corrections to what the server detected. */
export type ImportOptions = Pick<Schema<'ImportInputRequest'>, 'column_fields' | 'has_header' | 'sheet_index'>

const MAX_LIST_BYTES = 5 * 1024 * 1024

export async function importGuests(
  siteId: string,
  source: ImportSource,
  options: ImportOptions & { dry_run: boolean },
): Promise<ImportResult> {
  if ('text' in source) {
    return sendRequest('post', '/sites/{site_id}/guests/import', {
      params: { site_id: siteId },
      body: { ...source, ...options },
    })
  }
  if (source.file.sizeBytes > MAX_LIST_BYTES) {
    const detail = `sizeBytes ${source.file.sizeBytes} exceeds ${MAX_LIST_BYTES}.`
    throw new RequestError(413, { code: 'list_too_large', detail, field_errors: {} })
  }
  const { column_fields: columnFields = [], ...scalarOptions } = options
  const formFields = [
    ...Object.entries(scalarOptions).filter(([, value]) => value !== undefined),
    ...columnFields.map((field, index) => [`column_fields[${index}]`, field]),
  ]
  const fields = Object.fromEntries(formFields.map(([name, value]) => [name, String(value)]))
  return postFile(`/sites/${siteId}/guests/import`, source.file, fields)
}
