import { screen } from '@testing-library/react-native'

import { fillField, pressButton, renderAppOnServer } from '../dev/testing/renderApp'
import { createPublishedSite } from '../dev/testServer/api'
import { createHoneymoonItem, expirePayment, fetchSharesTaken, pressSandboxButton } from '../dev/testServer/payments'

let couple
let item

beforeEach(async () => {
  couple = await createPublishedSite({ locale: 'en' })
  item = await createHoneymoonItem(couple)
})

async function fillCheckout(methodName = 'Card') {
  const app = await renderAppOnServer(`/s/${couple.site.slug}`)
  await pressButton(/Noites em Noronha/)
  await pressButton('One more share')
  await pressButton('One more share')
  await fillField('Your name', 'Davi Rocha')
  await pressButton(methodName, 'radio')
  return app
}

/** Returns the app, and the URL that it opened in the browser. */
async function startCardPayment() {
  const app = await fillCheckout()
  await pressButton('Continue to payment')
  await screen.findByText('Waiting for your payment')
  return { app, paymentUrl: app.services.paymentBrowser.open.mock.lastCall[0] }
}

test('check 7: a guest pays for 3 of 10 shares, and Payouts shows the amount net of a 2,214-cent fee', async () => {
  const { paymentUrl } = await startCardPayment()

  await pressSandboxButton(paymentUrl, 'paid')
  await screen.findByText('Thank you, Davi Rocha!')
  screen.unmount()
  await renderAppOnServer('/payouts', { account: couple })

  expect(await screen.findByRole('button', { name: /Davi Rocha/ })).toHaveTextContent(/\+R\$577\.86.*R\$22\.14 fee/)
  expect(await fetchSharesTaken(couple)).toBe(3)
})

test('check 8: a failed payment takes no share, and the guest is offered a prefilled retry', async () => {
  const { paymentUrl } = await startCardPayment()

  await pressSandboxButton(paymentUrl, 'failed')
  await pressButton('Try again')

  expect(await screen.findByLabelText('Your name')).toHaveDisplayValue('Davi Rocha')
  expect(screen.getByText('3 shares')).toBeVisible()
  expect(await fetchSharesTaken(couple)).toBe(0)
})

test('a retry makes a new payment, which can succeed', async () => {
  const { app, paymentUrl } = await startCardPayment()
  await pressSandboxButton(paymentUrl, 'failed')
  await pressButton('Try again')

  await pressButton('Continue to payment')
  await screen.findByText('Waiting for your payment')
  await pressSandboxButton(app.services.paymentBrowser.open.mock.lastCall[0], 'paid')

  expect(await screen.findByText('Thank you, Davi Rocha!')).toBeVisible()
})

test('an app that was killed during the payment resumes it', async () => {
  const { app, paymentUrl } = await startCardPayment()

  await app.restart('/')
  await pressSandboxButton(paymentUrl, 'paid')

  expect(await screen.findByText('Thank you, Davi Rocha!')).toBeVisible()
})

test('a payment that the guest left is not resumed', async () => {
  const { app } = await startCardPayment()
  await pressButton('Back')

  await app.restart('/')

  expect(await screen.findByRole('button', { name: "I'm a guest" })).toBeVisible()
})

test('an unpaid payment turns into the expired state', async () => {
  const { paymentUrl } = await startCardPayment()

  await expirePayment(paymentUrl.match(/payments\/([^/]+)/)[1])

  expect(await screen.findByText('This payment has expired')).toBeVisible()
})

test('a price that changed during checkout is shown, and no payment starts', async () => {
  const app = await fillCheckout()
  await couple.api.patch(`/sites/${couple.site.id}/gift-items/${item.id}`, { unit_price_cents: 25_000 })

  await pressButton('Continue to payment')

  expect(await screen.findByText(/changed the price to R\$250/)).toBeVisible()
  expect(screen.getByText('R$750')).toBeVisible()
  expect(app.services.paymentBrowser.open).not.toHaveBeenCalled()
})

test('Pix shows its code in the app', async () => {
  await fillCheckout('Pix')

  await pressButton('Continue to payment')

  expect(await screen.findByRole('button', { name: 'Copy Pix code' })).toBeVisible()
})

test('checkout needs a connection', async () => {
  const app = await fillCheckout()

  await app.setConnected(false)

  expect(screen.getByRole('button', { name: 'Continue to payment' })).toBeDisabled()
})
