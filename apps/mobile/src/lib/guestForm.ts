import { z } from 'zod'

import type { components } from '@/generated/api'
import limits from '@/generated/limits.json'

import { formatPhone, isCompletePhone } from './phones'
import { buildTextSchema, emailSchema } from './validation'

type Guest = components['schemas']['Guest']

export const guestLimits = limits.GuestInputRequest

export const groupSchema = buildTextSchema(guestLimits.group)

export function buildGuestFormSchema(countryCode: string) {
  return z.object({
    name: buildTextSchema(guestLimits.name),
    group: groupSchema,
    phone: z
      .string()
      .trim()
      .refine((text) => text === '' || isCompletePhone(text, countryCode), 'phone_invalid'),
    email: z
      .string()
      .trim()
      .refine((text) => text === '' || emailSchema.safeParse(text).success, 'email_invalid'),
    seats: z.number(),
    seat_names: z.array(buildTextSchema(limits.SeatAnswerInputRequest.name)),
  })
}

export type GuestFormValues = z.infer<ReturnType<typeof buildGuestFormSchema>>

/** `seat_names` always has the maximum length, so that a name survives lowering and raising `seats`. */
export function toGuestFormValues(guest: Guest | undefined, countryCode: string): GuestFormValues {
  return {
    name: guest?.name ?? '',
    group: guest?.group ?? '',
    phone: guest ? formatPhone(guest.phone, countryCode) : '',
    email: guest?.email ?? '',
    seats: guest?.seats ?? 1,
    seat_names: Array.from({ length: guestLimits.seats.maximum }, (_, index) => guest?.seat_answers[index]?.name ?? ''),
  }
}
