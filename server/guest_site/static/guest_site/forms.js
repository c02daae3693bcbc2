// Marks a submitted form as busy, so that a second tap on a slow connection sends nothing.
const BUSY_TIMEOUT_MS = 20_000

document.addEventListener('submit', (event) => {
  const form = event.target
  if (event.defaultPrevented || form.method !== 'post') return
  if (form.ariaBusy === 'true') {
    event.preventDefault()
    return
  }
  form.ariaBusy = 'true'
  setTimeout(() => form.removeAttribute('aria-busy'), BUSY_TIMEOUT_MS)
})

// The back button can restore the page as it was during the submission.
window.addEventListener('pageshow', () => {
  for (const form of document.forms) form.removeAttribute('aria-busy')
})
