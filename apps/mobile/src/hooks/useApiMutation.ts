import { useMutation } from '@tanstack/react-query'
import { randomUUID } from 'expo-crypto'
import { useRef } from 'react'

import { invalidateTopics, type Topic } from '@/lib/queryClient'
import { getErrorCode } from '@/lib/requestError'

/**
 * A write that resolves once `topics` are refetched, so the next screen already shows it.
 * The idempotency key stays the same until a success, so retrying after a timeout creates nothing twice.
 */
export function useApiMutation<Result, Input = void>(
  topics: Topic[],
  send: (input: Input, idempotencyKey: string) => Promise<Result>,
) {
  const idempotencyKey = useRef<string | null>(null)
  return useMutation({
    mutationFn: (input: Input) => send(input, (idempotencyKey.current ??= randomUUID())),
    onSuccess: async () => {
      idempotencyKey.current = null
      await invalidateTopics(topics)
    },
    // An earlier attempt succeeded with another body, and its response was lost.
    onError: async (error) => {
      if (getErrorCode(error) !== 'idempotency_key_reused') return
      idempotencyKey.current = null
      await invalidateTopics(topics)
    },
  })
}
