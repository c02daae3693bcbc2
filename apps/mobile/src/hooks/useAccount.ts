import { useMutation, useQuery } from '@tanstack/react-query'
import { randomUUID } from 'expo-crypto'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import limits from '@/generated/limits.json'
import type { Language } from '@/i18n/translations'
import {
  buildDataExportQuery,
  buildLegalTextQuery,
  cancelDeletion,
  changePassword,
  type LegalDocument,
  requestDataExport,
  requestDeletion,
  takeOverSite,
  updateProfile,
  verifyResetCode,
} from '@/lib/api/account'
import { requestSignInCode } from '@/lib/api/auth'
import { buildTextSchema, emailCodeFormSchema, requiredValueSchema } from '@/lib/validation'

import { useApiForm } from './useApiForm'
import { useApiMutation } from './useApiMutation'
import { useUser } from './useUser'

const EXPORT_POLL_INTERVAL_MS = 5000

export function useNameForm(onSaved: () => void) {
  const update = useApiMutation(['account', 'site'], updateProfile)
  return useApiForm({
    schema: z.object({ name: buildTextSchema({ ...limits.PatchedProfileRequest.name, minLength: 1 }) }),
    defaultValues: { name: useUser().name },
    save: (values) => update.mutateAsync(values),
    onSaved,
  })
}

export function useChangeLanguage() {
  return useApiMutation(['account'], (locale: Language) => updateProfile({ locale }))
}

export function usePasswordForm(needsCurrentPassword: boolean, onSaved: () => void) {
  const change = useApiMutation(['account'], changePassword)
  const { minLength, maxLength } = limits.PasswordChangeRequest.new_password
  return useApiForm({
    schema: z.object({
      current_password: needsCurrentPassword ? requiredValueSchema : z.string(),
      new_password: z.string().min(minLength, 'password_too_short').max(maxLength, 'max_length'),
    }),
    defaultValues: { current_password: '', new_password: '' },
    save: (values) => change.mutateAsync(values),
    onSaved,
  })
}

export function usePasswordReset(onVerified: () => void) {
  const { email, locale } = useUser()
  const [nonce] = useState(randomUUID)
  const codeRequest = useMutation({ mutationFn: () => requestSignInCode({ email, locale, nonce }) })
  const form = useApiForm({
    schema: emailCodeFormSchema,
    defaultValues: { code: '' },
    save: ({ code }) => verifyResetCode({ email, code, nonce }),
    onSaved: onVerified,
  })
  return { codeRequest, form }
}

export function useLegalText(document: LegalDocument) {
  return useQuery(buildLegalTextQuery(document, useTranslation().i18n.language as Language))
}

export function useDataExport() {
  return useQuery({
    ...buildDataExportQuery(),
    refetchInterval: ({ state }) => state.data?.export?.download_url === null && EXPORT_POLL_INTERVAL_MS,
  })
}

export function useRequestDataExport() {
  return useApiMutation(['account'], requestDataExport)
}

export function useRequestDeletion() {
  return useApiMutation(['account', 'site'], requestDeletion)
}

export function useCancelDeletion() {
  return useApiMutation(['account', 'site'], cancelDeletion)
}

export function useTakeOverSite() {
  return useApiMutation(['site'], takeOverSite)
}
