/** Type-level views of the generated OpenAPI paths. */
import type { components, paths } from '@/generated/api'

export type Schema<Name extends keyof components['schemas']> = components['schemas'][Name]

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete'

export type PathWith<M extends Method> = {
  [P in keyof paths]: paths[P][M] extends { responses: unknown } ? P : never
}[keyof paths]

type Operation<M extends Method, P extends PathWith<M>> = paths[P][M]

type JsonContent<Holder> = Holder extends { content: { 'application/json': infer Body } } ? Body : undefined

export type PathParams<M extends Method, P extends PathWith<M>> =
  Operation<M, P> extends { parameters: { path: infer Params } } ? { params: Params } : { params?: never }

export type QueryParams<M extends Method, P extends PathWith<M>> =
  Operation<M, P> extends { parameters: { query?: infer Query } } ? Query : never

export type RequestBody<M extends Method, P extends PathWith<M>> =
  Operation<M, P> extends { requestBody?: infer Body } ? JsonContent<NonNullable<Body>> : never

export type ResponseBody<M extends Method, P extends PathWith<M>> =
  Operation<M, P> extends { responses: infer Responses }
    ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
    : never

export type PageRow<P extends PathWith<'get'>> = ResponseBody<'get', P> extends { results: (infer Row)[] } ? Row : never
