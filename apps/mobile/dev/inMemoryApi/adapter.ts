import { type AxiosAdapter, AxiosError, type AxiosResponse } from 'axios'

import { buildErrorResponse, type InMemoryApi } from './InMemoryApi'

export function createInMemoryAdapter(api: InMemoryApi): AxiosAdapter {
  return async (config) => {
    const request = {
      method: config.method ?? 'get',
      path: config.url ?? '',
      query: config.params ?? {},
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      headers: config.headers.toJSON(),
    }
    const { status, body } = (await api.handleRequest(request)) ?? buildErrorResponse(404, 'not_found')
    const response: AxiosResponse = { status, statusText: '', headers: {}, config, data: JSON.stringify(body) }
    if (status >= 400) throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_REQUEST, config, null, response)
    return response
  }
}
