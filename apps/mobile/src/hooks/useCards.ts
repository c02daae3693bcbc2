import { useQuery } from '@tanstack/react-query'
import { z } from 'zod'

import limits from '@/generated/limits.json'
import {
  buildCardsQuery,
  buildGuestCardQuery,
  type CardKind,
  updateCardWording,
  type WeddingCard,
} from '@/lib/api/cards'
import { buildTextSchema } from '@/lib/validation'

import { useApiForm } from './useApiForm'
import { useApiMutation } from './useApiMutation'
import { useSite } from './useSite'

export const WORDING_LIMITS = limits.PatchedCardWordingInputRequest

const wordingSchema = z.object({
  headline: buildTextSchema(WORDING_LIMITS.headline),
  message: buildTextSchema(WORDING_LIMITS.message),
})

export function useCards() {
  return useQuery(buildCardsQuery(useSite().id))
}

export function useGuestCard(guestId: string) {
  return useQuery(buildGuestCardQuery(useSite().id, guestId))
}

export function useCardWordingForm(kind: CardKind, card: WeddingCard, onSaved: () => void) {
  const site = useSite()
  // Text equal to the default is stored as null, so that it follows the site's language.
  const toStoredText = (name: keyof WeddingCard['wording'], text: string | undefined) =>
    text === card.default_wording[name] ? null : text
  const update = useApiMutation(['site'], ({ headline, message }: Partial<WeddingCard['wording']>) =>
    updateCardWording(site.id, kind, {
      headline: toStoredText('headline', headline),
      message: toStoredText('message', message),
    }),
  )

  return useApiForm({
    schema: wordingSchema,
    defaultValues: card.wording,
    save: (_values, changes) => update.mutateAsync(changes),
    onSaved,
  })
}
