import type { Method, PageRow, PathWith, RequestBody, ResponseBody } from '../../src/lib/api/types'

export interface ApiRequest<Body = unknown> {
  method: string
  path: string
  query: Record<string, unknown>
  body: Body
  headers: Record<string, unknown>
}

export interface ApiResponse {
  status: number
  body?: unknown
}

interface Route {
  method: string
  pattern: RegExp
  handle(request: ApiRequest): ApiResponse | Promise<ApiResponse>
}

export function buildErrorResponse(status: number, code: string, field?: string): ApiResponse {
  return { status, body: { code, detail: code, field_errors: field ? { [field]: [{ code, message: code }] } : {} } }
}

/**
 * The API's routes, typed from its OpenAPI file, over records in memory. It has no business rules: a test states a
 * refusal with `fail`. Paths are OpenAPI templates, and the route registered last wins.
 */
export class InMemoryApi {
  readonly requests: ApiRequest[] = []
  private readonly routes: Route[] = []
  private createdCount = 0

  /** Holds one record, which GET returns and PATCH or PUT updates. */
  setRecord<P extends PathWith<'get'>>(path: P, initialRecord: ResponseBody<'get', P>): void {
    const record = { ...(initialRecord as object) }
    const updateRecord = ({ body }: ApiRequest) => ({ status: 200, body: Object.assign(record, body) })
    this.addRoute('get', path, () => ({ status: 200, body: record }))
    this.addRoute('patch', path, updateRecord)
    this.addRoute('put', path, updateRecord)
  }

  /** Holds a list, with POST to add a row and GET, PATCH and DELETE on `<path>/<id>`. A new row starts from `template`. */
  setRows<P extends PathWith<'get'>>(path: P, initialRows: PageRow<P>[], template?: Partial<PageRow<P>>): void {
    let rows = initialRows.map((row) => ({ ...(row as { id: string }) }))
    const handleRow = (handle: (row: { id: string }, request: ApiRequest) => ApiResponse) => (request: ApiRequest) => {
      const row = rows.find(({ id }) => request.path.endsWith(`/${id}`))
      return row ? handle(row, request) : buildErrorResponse(404, 'not_found')
    }

    this.addRoute('get', path, () => ({ status: 200, body: { count: rows.length, next: null, results: rows } }))
    this.addRoute('post', path, ({ body }) => {
      const row = { ...template, ...(body as object), id: `created-${++this.createdCount}` }
      rows.push(row)
      return { status: 201, body: row }
    })
    this.addRoute(
      'get',
      `${path}/{id}`,
      handleRow((row) => ({ status: 200, body: row })),
    )
    this.addRoute(
      'patch',
      `${path}/{id}`,
      handleRow((row, { body }) => ({ status: 200, body: Object.assign(row, body) })),
    )
    this.addRoute(
      'delete',
      `${path}/{id}`,
      handleRow((row) => {
        rows = rows.filter((otherRow) => otherRow !== row)
        return { status: 204 }
      }),
    )
  }

  respond<M extends Method, P extends PathWith<M>>(
    method: M,
    path: P,
    buildBody: (request: ApiRequest<RequestBody<M, P>>) => ResponseBody<M, P>,
  ): void {
    this.addRoute(method, path, (request) => ({
      status: 200,
      body: buildBody(request as ApiRequest<RequestBody<M, P>>),
    }))
  }

  fail<M extends Method>(method: M, path: PathWith<M>, status: number, code: string, field?: string): void {
    this.addRoute(method, path, () => buildErrorResponse(status, code, field))
  }

  /** Never answers, which holds a screen in its loading or saving state. */
  stall<M extends Method>(method: M, path: PathWith<M>): void {
    this.addRoute(method, path, () => new Promise(() => {}))
  }

  listRequests<M extends Method>(method: M, path: PathWith<M>): ApiRequest[] {
    return this.requests.filter((request) => request.method === method && buildPattern(path).test(request.path))
  }

  addRoute(method: string, path: string, handle: Route['handle']): void {
    this.routes.unshift({ method, pattern: buildPattern(path), handle })
  }

  /** Resolves to undefined for a route that it does not hold. */
  async handleRequest(request: ApiRequest): Promise<ApiResponse | undefined> {
    this.requests.push(request)
    return this.routes
      .find(({ method, pattern }) => method === request.method && pattern.test(request.path))
      ?.handle(request)
  }
}

function buildPattern(pathTemplate: string): RegExp {
  return new RegExp(`^${pathTemplate.replace(/\{\w+\}/g, '[^/]+')}$`)
}
