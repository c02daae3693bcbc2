import axios from 'axios'

import { anonymousApi, DEMO_SLUG, SERVER_URL, type TestCouple } from '../../apps/mobile/dev/testServer/api'
import { createInvitation, type TestInvitation } from '../../apps/mobile/dev/testServer/rsvp'
import { LANGUAGE } from './settings'

const CONTENTS = {
  'pt-BR': {
    story: [
      'A gente se conheceu no carnaval de Olinda, dividindo um guarda-chuva que não dava para dois.',
      'Seis anos, três mudanças e um cachorro depois, queremos celebrar com quem fez parte de tudo isso.',
    ],
    party: 'Festa',
    tips: { Traje: 'Esporte fino. A festa é no gramado, então prefira saltos grossos.', Hospedagem: 'No centro.' },
  },
  es: {
    story: [
      'Nos conocimos en el carnaval de Olinda, compartiendo un paraguas que no alcanzaba para dos.',
      'Seis años, tres mudanzas y un perro después, queremos celebrar con quienes fueron parte de todo.',
    ],
    party: 'Recepción',
    tips: {
      'Código de vestimenta': 'Formal. La fiesta es en el jardín: mejor tacón ancho.',
      Hospedaje: 'En el centro.',
    },
  },
  en: {
    story: [
      'We met at the carnival in Olinda, sharing an umbrella that was too small for two.',
      'Six years, three moves and one dog later, we want to celebrate with everyone who was part of it.',
    ],
    party: 'Reception',
    tips: { 'Dress code': 'Cocktail attire. The party is on a lawn, so block heels are best.', Hotels: 'Downtown.' },
  },
}

/** Creates a published site in the run's language, with a story, two events, two tips and one guest. */
export async function createSampleSite(): Promise<TestInvitation> {
  const couple = await createInvitation({ partner_a: 'Marina', partner_b: 'Tomás', locale: LANGUAGE })
  const { story, party, tips } = CONTENTS[LANGUAGE]
  const sitePath = `/sites/${couple.site.id}`

  await couple.api.put(`${sitePath}/story`, { story_html: story.map((text) => `<p>${text}</p>`).join('') })
  await couple.api.post(`${sitePath}/events`, {
    name: party,
    starts_at: `${couple.site.wedding_date}T19:30:00`,
    venue: 'Casa de Apipucos',
    address: 'Rua de Apipucos, 568, Recife',
  })
  for (const [title, text] of Object.entries(tips)) {
    await couple.api.post(`${sitePath}/tips`, { title, body_html: `<p>${text}</p>` })
  }
  return couple
}

/** Uploads a copy of the demo wedding's first photo, and returns its media id. */
export async function uploadSamplePhoto({ api }: TestCouple): Promise<string> {
  const { data: demoSite } = await anonymousApi.get(`/guest/sites/${DEMO_SLUG}`)
  const [photo] = demoSite.sections.album.photos
  const { data: bytes } = await axios.get(photo.url, { baseURL: SERVER_URL, responseType: 'arraybuffer' })
  const form = new FormData()
  form.append('file', new Blob([bytes]), 'cover.jpg')
  return (await api.post('/media', form)).data.id
}

export async function setCoverPhoto({ api, site }: TestCouple, mediaId: string | null): Promise<void> {
  await api.put(`/sites/${site.id}/cover`, { media_id: mediaId })
}

export async function unlockPremium({ api, site }: TestCouple): Promise<void> {
  await api.post(`/sites/${site.id}/purchases`, { product_id: 'premium_12_months', store_tx_id: `sandbox-${site.id}` })
}

export async function chooseLayout({ api, site }: TestCouple, layoutId: string): Promise<void> {
  await api.put(`/sites/${site.id}/layout`, { layout_id: layoutId })
}
