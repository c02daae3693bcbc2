import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { Image } from 'expo-image'
import { Share } from 'react-native'

import { buildBalance, createMoneyApi } from '../../../dev/inMemoryApi/moneyRecords'
import { pressButton, renderApp } from '../../../dev/testing/renderApp'

const GIFT_PATH = '/sites/{site_id}/received-gifts/{payment_id}'

test('a received gift shows the picture of its item', async () => {
  await renderApp('/gifts?section=received', { api: createMoneyApi() })

  await screen.findByText('Davi Rocha')

  expect(screen.UNSAFE_getByType(Image).props.source.uri).toContain('desert-island.webp')
})

test("the thank-you is written in the site's language", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' })
  await renderApp('/received-gifts/payment-1', { api: createMoneyApi() })

  await pressButton(/Send a thank-you/)

  expect(share.mock.lastCall[0].message).toMatch(/^Davi Rocha, amamos o presente: “Noites em Noronha”/)
})

test('a thanked mark that fails to save is reverted', async () => {
  const api = createMoneyApi()
  api.fail('patch', GIFT_PATH, 500, 'unknown')
  await renderApp('/received-gifts/payment-1', { api })
  const thankedSwitch = await screen.findByRole('switch', { name: 'Thanked' })

  await act(async () => fireEvent(thankedSwitch, 'valueChange', true))

  await screen.findByText(/Something went wrong/)
  await waitFor(() => expect(screen.getByRole('switch', { name: 'Thanked' })).not.toBeChecked())
})

test('a refund that exceeds the balance warns of a negative one', async () => {
  const api = createMoneyApi({ balance: buildBalance({ balance_cents: 0 }) })
  const confirmAction = jest.fn(async () => false)
  await renderApp('/received-gifts/payment-1', { api, services: { confirmAction } })

  await pressButton('Refund this gift')

  expect(confirmAction.mock.lastCall[0].message).toContain('stays negative')
})
