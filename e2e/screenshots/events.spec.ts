import { signInWithPassword } from '../../apps/mobile/dev/testServer/api'
import { test } from './fixtures'

const EVENTS_PATH = '/sites/{site_id}/events'

test('events', async ({ preview, page }) => {
  await preview.open('/events', await signInWithPassword())
  await page.getByText('Igreja do Carmo').waitFor()
  await preview.capture('events/list')

  await page.getByText('Igreja do Carmo').click()
  await preview.capture('events/editor', 1200)

  await preview.goOffline()
  await preview.capture('events/offline')
})

test('no events', async ({ preview }) => {
  preview.api.setRows(EVENTS_PATH, [])
  await preview.open('/events', await signInWithPassword())
  await preview.waitForText('events.empty.title')
  await preview.capture('events/empty')

  await preview.pressButton('events.empty.action')
  await preview.pressButton('common.save')
  await preview.capture('events/validation')
})

test('events loading', async ({ preview }) => {
  preview.api.stall('get', EVENTS_PATH)
  await preview.open('/events', await signInWithPassword())
  await preview.waitForText('events.title')
  await preview.capture('events/loading')
})

test('events error', async ({ preview }) => {
  preview.api.fail('get', EVENTS_PATH, 500, 'unknown')
  await preview.open('/events', await signInWithPassword())
  await preview.waitForText('common.loadFailed')
  await preview.capture('events/error')
})
