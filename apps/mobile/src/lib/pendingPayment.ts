/** The system may kill the app while the guest is in a bank's app. The next start returns to the payment. */
import { createPersistentState } from './persistentState'

const pendingPayment$ = createPersistentState<{ path: string | null }>('deviceStorage', 'pendingPayment', {
  path: null,
})

export function getPaymentPath(slug: string, paymentId: string, token: string): string {
  return `/s/${slug}/gifts/payments/${paymentId}?token=${token}`
}

export function getPendingPaymentPath(): string | null {
  return pendingPayment$.path.peek()
}

export function setPendingPaymentPath(path: string | null): void {
  pendingPayment$.set({ path })
}
