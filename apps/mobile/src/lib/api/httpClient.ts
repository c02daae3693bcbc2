import { AxiosError, type AxiosResponse, create, type InternalAxiosRequestConfig, isAxiosError, isCancel } from 'axios'

import { RequestError } from '@/lib/requestError'
import { isServerReachable$ } from '@/lib/connectivity'
import { getServices } from '@/lib/services'
import { endSession, getTokens, saveTokens } from '@/lib/session'

const REQUEST_TIMEOUT_MS = 20_000
const GATEWAY_FAILURE_STATUSES = [502, 503, 504]

type RetryableConfig = InternalAxiosRequestConfig & { hasRefreshedTokens?: boolean }

/** Rejects with RequestError. Modules in lib/api call it through `sendRequest`, which adds the OpenAPI types. */
export const httpClient = create({ timeout: REQUEST_TIMEOUT_MS })

httpClient.interceptors.request.use((config) => {
  const { apiOrigin, httpAdapter } = getServices()
  const tokens = getTokens()
  config.baseURL = `${apiOrigin}/api`
  config.adapter = httpAdapter ?? config.adapter
  if (tokens) config.headers.Authorization = `Bearer ${tokens.access}`
  return config
})

httpClient.interceptors.response.use((response) => {
  isServerReachable$.set(true)
  return response
}, handleFailure)

async function handleFailure(error: unknown): Promise<AxiosResponse> {
  if (!isAxiosError(error) || isCancel(error)) throw error
  const { config, response } = error as AxiosError & { config: RetryableConfig }

  if (response?.status === 401 && getTokens() && !config.hasRefreshedTokens && !config.url?.startsWith('/auth/')) {
    await refreshTokens()
    return httpClient.request({ ...config, hasRefreshedTokens: true } as RetryableConfig)
  }
  const requestError = toRequestError(error)
  if (requestError.code !== 'timeout') isServerReachable$.set(requestError.code !== 'offline')
  throw requestError
}

function toRequestError({ code, message, response }: AxiosError): RequestError {
  const buildError = (errorCode: string) =>
    new RequestError(response?.status ?? 0, { code: errorCode, detail: message, field_errors: {} })

  if (code === AxiosError.ECONNABORTED || code === AxiosError.ETIMEDOUT) return buildError('timeout')
  if (!response || GATEWAY_FAILURE_STATUSES.includes(response.status)) return buildError('offline')
  const body = readErrorBody(response)
  return body?.field_errors ? new RequestError(response.status, body) : buildError('unknown')
}

/** A download's error arrives as bytes too, because `responseType` applies to every status. */
function readErrorBody({
  config,
  data,
  headers,
}: AxiosResponse): ConstructorParameters<typeof RequestError>[1] | undefined {
  const isJsonBytes = config.responseType === 'arraybuffer' && headers['content-type'] === 'application/json'
  return isJsonBytes ? JSON.parse(new TextDecoder().decode(new Uint8Array(data))) : data
}

let pendingRefresh: Promise<void> | null = null

/** Simultaneous callers share one request. Only the server's refusal signs the user out; an outage never does. */
function refreshTokens(): Promise<void> {
  pendingRefresh ??= requestNewTokens().finally(() => (pendingRefresh = null))
  return pendingRefresh
}

async function requestNewTokens(): Promise<void> {
  const tokens = getTokens()
  try {
    const { data } = await httpClient.post('/auth/refresh', { refresh: tokens?.refresh })
    if (getTokens() === tokens) saveTokens(data)
  } catch (error) {
    if (error instanceof RequestError && error.code === 'session_expired' && getTokens() === tokens) endSession()
    throw error
  }
}
