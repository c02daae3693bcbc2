import { useQuery } from '@tanstack/react-query'
import { useIsFocused } from 'expo-router'
import { useEffect, useState } from 'react'
import { z } from 'zod'

import limits from '@/generated/limits.json'
import * as api from '@/lib/api/messages'
import { buildTextSchema } from '@/lib/validation'

import { useApiForm } from './useApiForm'
import { useApiMutation } from './useApiMutation'
import { useGuestSite } from './useGuestSite'
import { useSite } from './useSite'

const messageSchema = z.object({
  author: buildTextSchema(limits.MessageInputRequest.author),
  body: buildTextSchema(limits.MessageInputRequest.body),
})

export function useMessages() {
  return useQuery(api.buildMessagesQuery(useSite().id))
}

/** Marks messages as read while the inbox is focused. Returns the ids that were unread, until it loses focus. */
export function useNewMessageIds(messages: api.Message[] = []): string[] {
  const site = useSite()
  const isFocused = useIsFocused()
  const [newIds, setNewIds] = useState<string[]>([])
  const { mutate: markRead } = useApiMutation(['messages'], (ids: string[]) => api.markMessagesRead(site.id, ids))

  const untrackedIds = messages.filter(({ id, is_read }) => !is_read && !newIds.includes(id)).map(({ id }) => id)
  if (isFocused && untrackedIds.length > 0) setNewIds([...newIds, ...untrackedIds])
  if (!isFocused && newIds.length > 0) setNewIds([])

  useEffect(() => {
    if (newIds.length > 0) markRead(newIds)
  }, [newIds, markRead])
  return newIds
}

export function useMessageActions(messageId: string) {
  const site = useSite()
  return {
    approval: useApiMutation(['messages'], (approved: boolean) => api.setMessageApproval(site.id, messageId, approved)),
    deletion: useApiMutation(['messages'], () => api.deleteMessage(site.id, messageId)),
  }
}

export function useMessageWall() {
  return useQuery(api.buildMessageWallQuery(useGuestSite().slug))
}

export function useGuestMessageForm(onSaved: () => void) {
  const { slug } = useGuestSite()
  const creation = useApiMutation([], (message: z.infer<typeof messageSchema>, key) =>
    api.leaveMessage({ slug, ...message }, key),
  )
  return useApiForm({
    schema: messageSchema,
    defaultValues: { author: '', body: '' },
    save: (message) => creation.mutateAsync(message),
    onSaved,
  })
}
