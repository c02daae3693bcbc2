import { invalidateTopics, queryClient, type Topic } from '@/lib/queryClient'
import { getServices, type Socket } from '@/lib/services'
import { activeUpload$ } from '@/lib/uploadQueue'

import { sendRequest } from './request'

const FIRST_RECONNECT_DELAY_MS = 500
const MAX_RECONNECT_DELAY_MS = 30_000
// A burst of answers from guests causes one refetch, not one each.
const BATCH_DELAY_MS = 250

/** Keeps a WebSocket open and refetches each topic that the server reports as changed. Returns the disconnect. */
export function connectLiveUpdates(): () => void {
  const changedTopics = new Set<Topic>()
  let socket: Socket | undefined
  let isStopped = false
  let reconnectDelayMs = FIRST_RECONNECT_DELAY_MS
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined
  let batchTimer: ReturnType<typeof setTimeout> | undefined

  function queueTopic(topic: Topic): void {
    // Each sent photo would refetch the whole album. The upload worker refetches once, when it stops.
    if (topic === 'albums' && activeUpload$.id.peek()) return
    changedTopics.add(topic)
    batchTimer ??= setTimeout(() => {
      void invalidateTopics([...changedTopics])
      changedTopics.clear()
      batchTimer = undefined
    }, BATCH_DELAY_MS)
  }

  function scheduleReconnect(): void {
    if (isStopped) return
    reconnectTimer = setTimeout(openConnection, reconnectDelayMs)
    reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS)
  }

  function openSocket(token: string): void {
    if (isStopped) return
    const { apiOrigin, openSocket: createSocket } = getServices()
    socket = createSocket(`${apiOrigin.replace(/^http/, 'ws')}/ws/live?token=${encodeURIComponent(token)}`)
    socket.onopen = () => {
      reconnectDelayMs = FIRST_RECONNECT_DELAY_MS
      // Events sent while the socket was closed are lost.
      void queryClient.invalidateQueries()
    }
    socket.onmessage = (event) => queueTopic(JSON.parse(event.data).topic)
    socket.onclose = scheduleReconnect
  }

  function openConnection(): void {
    sendRequest('post', '/live-token', {}).then(({ token }) => openSocket(token), scheduleReconnect)
  }

  openConnection()
  return () => {
    isStopped = true
    clearTimeout(reconnectTimer)
    clearTimeout(batchTimer)
    socket?.close()
  }
}
