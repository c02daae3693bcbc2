import { z } from 'zod'

import limits from '@/generated/limits.json'

import { buildTextSchema } from './validation'

export const phoneRsvpSchema = z.object({
  seats: z.array(
    z.object({
      attending: z.boolean().nullable().pipe(z.boolean('answer_required')),
      name: buildTextSchema(limits.SeatAnswerInputRequest.name),
      dietary: buildTextSchema(limits.SeatAnswerInputRequest.dietary),
    }),
  ),
})

export type PhoneRsvpValues = z.input<typeof phoneRsvpSchema>

/** Staff cannot read earlier dietary notes, so a blank note is omitted and the stored one is kept. */
export function toSeatAnswers({ seats }: z.output<typeof phoneRsvpSchema>) {
  return seats.map(({ dietary, ...seat }) => (dietary ? { ...seat, dietary } : seat))
}
