import { getServices } from '@/lib/services'

import { httpClient } from './httpClient'
import type { Method, PageRow, PathParams, PathWith, QueryParams, RequestBody, ResponseBody } from './types'

const MAX_PAGE_SIZE = 5000
const DOWNLOAD_TIMEOUT_MS = 120_000

type OperationOptions<M extends Method, P extends PathWith<M>> = PathParams<M, P> & {
  query?: QueryParams<M, P>
  body?: RequestBody<M, P>
  idempotencyKey?: string
  timeoutMs?: number
}

function fillPath(path: string, params: unknown): string {
  return path.replace(/\{(\w+)\}/g, (_match, name) => encodeURIComponent((params as Record<string, string>)[name]))
}

export async function sendRequest<M extends Method, P extends PathWith<M>>(
  method: M,
  path: P,
  options: OperationOptions<M, P>,
): Promise<ResponseBody<M, P>> {
  const response = await httpClient.request({
    method,
    url: fillPath(path, options.params),
    params: options.query,
    data: options.body,
    headers: { 'Idempotency-Key': options.idempotencyKey },
    timeout: options.timeoutMs,
  })
  return response.data
}

export async function fetchAllPages<P extends PathWith<'get'>>(
  path: P,
  options: OperationOptions<'get', P>,
): Promise<PageRow<P>[]> {
  let rows: PageRow<P>[] = []
  for (let page = 1; ; page += 1) {
    const params = { ...(options.query as object), page, page_size: MAX_PAGE_SIZE }
    const { data } = await httpClient.get(fillPath(path, options.params), { params })
    rows = rows.concat(data.results)
    if (!data.next) return rows
  }
}

/** Downloads a file from the API and offers it in the system's share sheet. */
export function shareDownload<P extends PathWith<'get'>>(
  path: P,
  options: OperationOptions<'get', P> & { fileName: string },
): Promise<void> {
  return shareUrl(fillPath(path, options.params), options.fileName, options.query)
}

/** `url` is a path under the API, or an absolute URL on its origin. */
export async function shareUrl(url: string, fileName: string, query?: unknown): Promise<void> {
  const response = await httpClient.get<ArrayBuffer>(url, {
    params: query,
    responseType: 'arraybuffer',
    timeout: DOWNLOAD_TIMEOUT_MS,
  })
  const mimeType = String(response.headers['content-type']).split(';')[0]
  await getServices().shareFile({ name: fileName, bytes: new Uint8Array(response.data), mimeType })
}
