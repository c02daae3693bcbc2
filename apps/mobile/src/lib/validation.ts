/** Zod schemas whose messages are the server's error codes, so that one translation serves both. */
import { z } from 'zod'

import limits from '@/generated/limits.json'

interface TextLimits {
  minLength?: number
  maxLength?: number
}

/** Takes the entry of one field in `limits`. A field without `minLength` may be blank. */
export function buildTextSchema({ minLength = 0, maxLength = Infinity }: TextLimits) {
  return z
    .string()
    .trim()
    .min(Math.min(minLength, 1), 'required')
    .min(minLength, 'min_length')
    .max(maxLength, 'max_length')
}

export const EMAIL_CODE_LENGTH = limits.CodeSignInRequest.code.maxLength

export const emailCodeFormSchema = z.object({ code: z.string().length(EMAIL_CODE_LENGTH, 'code_incomplete') })

export const requiredValueSchema = z.string().min(1, 'required')

export const emailSchema = z.string().trim().toLowerCase().min(1, 'required').pipe(z.email('email_invalid'))
