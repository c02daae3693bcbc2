const BUSY_TIMEOUT_MS = 20_000
const offlineAlert = document.getElementById('offline-alert').content.firstElementChild

// Blocks a submission while offline, which would lose the typed text, and a second one on a slow connection.
document.addEventListener('submit', (event) => {
  const form = event.target
  if (event.defaultPrevented || form.method !== 'post') return
  if (!navigator.onLine) {
    event.preventDefault()
    form.append(offlineAlert)
    offlineAlert.scrollIntoView({ block: 'nearest' })
  } else if (form.ariaBusy === 'true') {
    event.preventDefault()
  } else {
    form.ariaBusy = 'true'
    setTimeout(() => form.removeAttribute('aria-busy'), BUSY_TIMEOUT_MS)
  }
})

window.addEventListener('online', () => offlineAlert.remove())

// The back button can restore the page as it was during the submission.
window.addEventListener('pageshow', () => {
  for (const form of document.forms) form.removeAttribute('aria-busy')
})
