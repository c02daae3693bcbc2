import { getRandomBytes } from 'expo-crypto'
import { z } from 'zod'

import { getLanguage } from '@/i18n/translations'
import { requestSignInCode, signInWithCode, signInWithPassword } from '@/lib/api/auth'
import { createPersistentState } from '@/lib/persistentState'
import { emailCodeFormSchema, emailSchema, requiredValueSchema } from '@/lib/validation'

import { useApiForm } from './useApiForm'

const NONCE_BYTE_COUNT = 16

// The nonce is stored because the system may close the app while the user reads the e-mail.
const attempt$ = createPersistentState('deviceStorage', 'signInAttempt', { email: '', nonce: '' })

export async function sendSignInCode(email: string): Promise<void> {
  if (attempt$.email.peek() !== email) {
    const nonce = Array.from(getRandomBytes(NONCE_BYTE_COUNT), (byte) => byte.toString(16).padStart(2, '0')).join('')
    attempt$.set({ email, nonce })
  }
  await requestSignInCode({ ...attempt$.peek(), locale: getLanguage() })
}

export function useCodeRequestForm(onSent: (email: string) => void) {
  return useApiForm({
    schema: z.object({ email: emailSchema }),
    defaultValues: { email: attempt$.email.peek() },
    save: ({ email }) => sendSignInCode(email).then(() => email),
    onSaved: onSent,
  })
}

export function useCodeSignInForm(email: string) {
  return useApiForm({
    schema: emailCodeFormSchema,
    defaultValues: { code: '' },
    save: async ({ code }) => {
      await signInWithCode({ email, code, nonce: attempt$.nonce.peek(), locale: getLanguage() })
      attempt$.set({ email: '', nonce: '' })
    },
  })
}

export function usePasswordSignInForm(email: string) {
  return useApiForm({
    schema: z.object({ email: emailSchema, password: requiredValueSchema }),
    defaultValues: { email, password: '' },
    save: (credentials) => signInWithPassword(credentials),
  })
}
