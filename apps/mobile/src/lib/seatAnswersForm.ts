import { z } from 'zod'

import type { components } from '@/generated/api'
import limits from '@/generated/limits.json'

import { buildTextSchema } from './validation'

const seatLimits = limits.SeatAnswerInputRequest

/** The parsed values are the body of a request that records an answer. */
export const seatAnswersFormSchema = z.object({
  seat_answers: z.array(
    z.object({
      attending: z.boolean().nullable().pipe(z.boolean('seat_answer_required')),
      name: buildTextSchema(seatLimits.name),
      dietary: buildTextSchema(seatLimits.dietary),
    }),
  ),
})

export type SeatAnswersFormValues = z.input<typeof seatAnswersFormSchema>

export function toSeatAnswersFormValues(seatAnswers: components['schemas']['SeatAnswer'][]): SeatAnswersFormValues {
  return { seat_answers: seatAnswers.map(({ attending, name, dietary }) => ({ attending, name, dietary })) }
}
