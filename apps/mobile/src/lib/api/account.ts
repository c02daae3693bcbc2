import { queryOptions } from '@tanstack/react-query'

import type { Language } from '@/i18n/translations'
import { TRANSIENT_QUERY } from '@/lib/queryClient'
import { saveTokens } from '@/lib/session'

import type { User } from './auth'
import { sendRequest } from './request'
import type { Site } from './sites'
import type { Schema } from './types'

export type DataExport = Schema<'DataExport'>
export type LegalDocument = 'privacy' | 'terms'

export function updateProfile(body: Schema<'PatchedProfileRequest'>): Promise<User> {
  return sendRequest('patch', '/me', { body })
}

export function changePassword(body: Schema<'PasswordChangeRequest'>): Promise<void> {
  return sendRequest('put', '/me/password', { body })
}

/** Moves to a code-verified session, which may reset the password. The user is the same, so their cache stays. */
export async function verifyResetCode(body: Schema<'CodeSignInRequest'>): Promise<void> {
  saveTokens(await sendRequest('post', '/auth/code/verify', { body }))
}

export function buildLegalTextQuery(document: LegalDocument, locale: Language) {
  return queryOptions({
    queryKey: ['legal', document, locale],
    queryFn: () => sendRequest('get', '/legal-text', { query: { document, locale } }),
  })
}

export function buildDataExportQuery() {
  return queryOptions({
    queryKey: ['account', 'export'],
    queryFn: () => sendRequest('get', '/me/data-export', {}),
    ...TRANSIENT_QUERY,
  })
}

export async function requestDataExport(): Promise<void> {
  await sendRequest('post', '/me/data-export', {})
}

export function requestDeletion(): Promise<User> {
  return sendRequest('put', '/me/deletion', {})
}

export function cancelDeletion(): Promise<User> {
  return sendRequest('delete', '/me/deletion', {})
}

export function takeOverSite(siteId: string): Promise<Site> {
  return sendRequest('post', '/sites/{site_id}/takeover', { params: { site_id: siteId } })
}
