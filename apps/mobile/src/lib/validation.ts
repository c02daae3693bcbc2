/** Zod schemas whose messages are the server's error codes, so that one translation serves both. */
import { z } from 'zod'

interface TextLimits {
  minLength?: number
  maxLength?: number
}

/** `limits` is a field of `@/generated/limits.json`. A field without `minLength` may be blank. */
export function buildTextSchema({ minLength = 0, maxLength = Infinity }: TextLimits) {
  return z
    .string()
    .trim()
    .min(Math.min(minLength, 1), 'required')
    .min(minLength, 'min_length')
    .max(maxLength, 'max_length')
}

export const requiredValueSchema = z.string().min(1, 'required')

export const emailSchema = z.string().trim().toLowerCase().min(1, 'required').pipe(z.email('email_invalid'))
