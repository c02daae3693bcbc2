import { DEMO_LOGIN, signInWithPassword, type TestAccount } from './api'

export function signInAsSpecialist(): Promise<TestAccount> {
  return signInWithPassword({ ...DEMO_LOGIN, email: 'paula@example.com' })
}

export function signInAsFinanceStaff(): Promise<TestAccount> {
  return signInWithPassword({ ...DEMO_LOGIN, email: 'rodrigo@example.com' })
}
