import type { components } from '@/generated/api'

type Schemas = components['schemas']

export type SetupStep = 'event' | 'premium' | 'publish' | 'guests' | 'gifts' | 'invite'

/** The ordered steps from a new site to sent invitations. Publishing comes as early as its rules allow. */
export function listSetupSteps(
  site: Schemas['Site'],
  summary: Schemas['Dashboard'],
): { step: SetupStep; isDone: boolean }[] {
  const isPublished = site.status === 'published'
  const needsPremium = !isPublished && site.publish_blockers.includes('premium_required')
  return [
    { step: 'event', isDone: !site.publish_blockers.includes('event_required') },
    ...(needsPremium ? [{ step: 'premium' as const, isDone: false }] : []),
    { step: 'publish', isDone: isPublished },
    { step: 'guests', isDone: summary.rsvp_counts.invitations.total > 0 },
    { step: 'gifts', isDone: summary.gift_item_count > 0 },
    { step: 'invite', isDone: summary.invited_count > 0 },
  ]
}
