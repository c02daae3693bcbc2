import { guessRegion } from './siteForm'

test('the time zone outweighs the region setting', () => {
  const region = guessRegion({ regionCode: 'US', timeZone: 'America/Cancun', language: 'en' })

  expect(region).toEqual({ country_code: 'MX', time_zone: 'America/Cancun', locale: 'es' })
})

test('a couple abroad gets the main time zone of their region', () => {
  const region = guessRegion({ regionCode: 'BR', timeZone: 'Europe/Lisbon', language: 'pt-BR' })

  expect(region.time_zone).toBe('America/Sao_Paulo')
})
