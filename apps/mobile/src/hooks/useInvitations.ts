import { useMutation, useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Linking } from 'react-native'
import { z } from 'zod'

import limits from '@/generated/limits.json'
import type { Guest } from '@/lib/api/guests'
import {
  buildDeliveriesQuery,
  buildMailingPreviewQuery,
  buildMailingQuery,
  buildRecentMailingsQuery,
  buildWhatsappMessageQuery,
  createMailing,
  deleteWhatsappDelivery,
  type Mailing,
  type MailingInput,
  type MessageKind,
  recordWhatsappDelivery,
  sendTestEmail,
} from '@/lib/api/invitations'
import { showErrorToast, showToast } from '@/lib/feedback'
import { invalidateTopics } from '@/lib/queryClient'
import { buildTextSchema } from '@/lib/validation'

import { useApiForm } from './useApiForm'
import { useApiMutation } from './useApiMutation'
import { useSite } from './useSite'
import { useUser } from './useUser'

export function useMailingPreview(kind: MessageKind) {
  return useQuery(buildMailingPreviewQuery(useSite().id, kind))
}

export function useRecentMailings() {
  return useQuery(buildRecentMailingsQuery(useSite().id))
}

export function useMailing(mailingId: string) {
  return useQuery(buildMailingQuery(useSite().id, mailingId))
}

export function useDeliveries(guestId: string) {
  return useQuery(buildDeliveriesQuery(useSite().id, guestId))
}

export function useWhatsappMessage(guestId: string, kind: MessageKind) {
  return useQuery(buildWhatsappMessageQuery(useSite().id, guestId, kind))
}

export function useMailingForm(kind: MessageKind, recipients: Guest[], onSaved: (mailing: Mailing) => void) {
  const site = useSite()
  const creation = useApiMutation(['guests'], (input: MailingInput, key) => createMailing(site.id, input, key))
  return useApiForm({
    schema: z.object({ note: buildTextSchema(limits.MailingInputRequest.note) }),
    defaultValues: { note: '' },
    save: ({ note }) => creation.mutateAsync({ kind, note, guest_ids: recipients.map((guest) => guest.id) }),
    onSaved,
  })
}

export function useTestEmail(kind: MessageKind) {
  const { t } = useTranslation()
  const site = useSite()
  const { email } = useUser()
  return useMutation({
    mutationFn: (note: string) => sendTestEmail(site.id, { kind, note }),
    onSuccess: () => showToast(t('invitations.send.testSent', { email })),
    onError: showErrorToast,
  })
}

interface QueueStep {
  guest: Guest
  /** Null for a skipped guest. */
  deliveryId: string | null
}

/** Steps through `guests`. A step does not wait for the guest list to refetch, which takes seconds on a long list. */
export function useWhatsappQueue(guests: Guest[], kind: MessageKind) {
  const site = useSite()
  const [steps, setSteps] = useState<QueueStep[]>([])
  const mutationOptions = { onError: showErrorToast, onSettled: () => void invalidateTopics(['guests']) }

  const sending = useMutation({
    ...mutationOptions,
    // The record comes first, because the system suspends the app while WhatsApp is in the foreground.
    mutationFn: async ({ guest, url }: { guest: Guest; url: string }) => {
      const delivery = await recordWhatsappDelivery(site.id, guest.id, kind)
      setSteps([...steps, { guest, deliveryId: delivery.id }])
      await Linking.openURL(url)
    },
  })
  const undoing = useMutation({
    ...mutationOptions,
    mutationFn: async ({ deliveryId }: QueueStep) => {
      if (deliveryId) await deleteWhatsappDelivery(site.id, deliveryId)
      setSteps(steps.slice(0, -1))
    },
  })

  return {
    currentGuest: guests.find((guest) => !steps.some((step) => step.guest.id === guest.id)),
    lastStep: steps.at(-1),
    stepCount: steps.length,
    sentCount: steps.filter((step) => step.deliveryId).length,
    sending,
    undoing,
    skipGuest: (guest: Guest) => setSteps([...steps, { guest, deliveryId: null }]),
  }
}

export type WhatsappQueue = ReturnType<typeof useWhatsappQueue>
