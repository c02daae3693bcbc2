// Adds copy buttons to a payment's page, and reloads it when the payment's state changes.
const POLL_INTERVALS_MS = { waiting: 3000, expired: 20_000 }
const REQUEST_TIMEOUT_MS = 10_000
const COPIED_LABEL_DURATION_MS = 2500

const { state, stateUrl } = document.querySelector('[data-state-url]').dataset
const offlineAlert = document.querySelector('.payment-offline')

async function checkState() {
  if (document.hidden) return
  try {
    const response = await fetch(stateUrl, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) })
    if (response.ok && (await response.json()).checkout_state !== state) location.reload()
    offlineAlert?.toggleAttribute('hidden', true)
  } catch {
    offlineAlert?.toggleAttribute('hidden', false)
  }
}

setInterval(checkState, POLL_INTERVALS_MS[state])
// The giver comes back from a bank's app.
document.addEventListener('visibilitychange', checkState)

for (const button of document.querySelectorAll('[data-copy]')) {
  const label = button.textContent
  button.hidden = false
  button.addEventListener('click', async () => {
    await navigator.clipboard.writeText(button.dataset.copy)
    button.textContent = button.dataset.copiedLabel
    setTimeout(() => (button.textContent = label), COPIED_LABEL_DURATION_MS)
  })
}
