import type { components } from '@/generated/api'

type ErrorBody = components['schemas']['Error']

/** A failed request. Without a response, `status` is 0 and `code` is `offline` or `timeout`. */
export class RequestError extends Error {
  readonly code: string
  readonly status: number
  /** The first error code of each field, by dotted path. */
  readonly fieldCodes: Record<string, string>

  constructor(status: number, body: ErrorBody) {
    super(body.detail)
    this.code = body.code
    this.status = status
    this.fieldCodes = Object.fromEntries(
      Object.entries(body.field_errors).map(([field, [error]]) => [field, error.code]),
    )
  }
}

export function getErrorCode(error: unknown): string {
  return error instanceof RequestError ? error.code : 'unknown'
}
