import { queryOptions } from '@tanstack/react-query'

import { endSession, getTokens, startSession } from '@/lib/session'

import { sendRequest } from './request'
import type { Schema } from './types'

export type User = Schema<'User'>

export function buildUserQuery() {
  return queryOptions({ queryKey: ['account', 'user'], queryFn: () => sendRequest('get', '/me', {}) })
}

export function requestSignInCode(body: Schema<'SignInCodeRequest'>): Promise<void> {
  return sendRequest('post', '/auth/code/request', { body })
}

export async function signInWithCode(body: Schema<'CodeSignInRequest'>): Promise<void> {
  startSession(await sendRequest('post', '/auth/code/verify', { body }))
}

export async function signInWithPassword(body: Schema<'PasswordSignInRequest'>): Promise<void> {
  startSession(await sendRequest('post', '/auth/password', { body }))
}

/** The device forgets the session at once. If the server cannot be told, the unused token expires by itself. */
export async function signOut(): Promise<void> {
  const tokens = getTokens()
  endSession()
  if (tokens) await Promise.allSettled([sendRequest('post', '/auth/sign-out', { body: { refresh: tokens.refresh } })])
}
