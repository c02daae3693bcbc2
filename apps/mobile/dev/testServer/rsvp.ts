import type { components } from '../../src/generated/api'
import { createPublishedSite, type TestCouple } from './api'

type Schemas = components['schemas']

export interface TestInvitation extends TestCouple {
  guest: Schemas['Guest']
}

/** Creates a published site whose one guest, Davi Luís Rocha, has 3 seats. */
export async function createInvitation(siteFields: Partial<Schemas['SiteInputRequest']> = {}): Promise<TestInvitation> {
  const couple = await createPublishedSite(siteFields)
  const { data: guest } = await couple.api.post(`/sites/${couple.site.id}/guests`, {
    name: 'Davi Luís Rocha',
    seats: 3,
  })
  return { ...couple, guest }
}

export async function fetchInvitedGuest({ api, site, guest }: TestInvitation): Promise<Schemas['Guest']> {
  return (await api.get(`/sites/${site.id}/guests/${guest.id}`)).data
}
