export const RSVP_TONES = { yes: 'success', no: 'danger', pending: 'warning' } as const

export const RSVP_ICONS = { yes: 'checkmark', no: 'close', pending: 'time-outline' } as const

export const RSVP_VALUES = ['yes', 'no', 'pending'] as const
