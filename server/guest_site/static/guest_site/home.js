const MINUTE_MS = 60_000

/** Replaces the count of days that the server rendered with a running clock. */
function startCountdown(clock) {
  const endTime = Date.parse(clock.dataset.endsAt)

  function updateClock() {
    const minuteCount = Math.max(0, Math.ceil((endTime - Date.now()) / MINUTE_MS))
    const counts = {
      days: Math.floor(minuteCount / (24 * 60)),
      hours: Math.floor(minuteCount / 60) % 24,
      minutes: minuteCount % 60,
    }
    for (const cell of clock.children) {
      const count = counts[cell.dataset.unit]
      cell.firstElementChild.textContent = count
      cell.lastElementChild.textContent = count === 1 ? cell.dataset.one : cell.dataset.other
    }
  }

  updateClock()
  setInterval(updateClock, MINUTE_MS / 12)
  clock.hidden = false
  document.getElementById('countdown-title').className = 'visually-hidden'
}

/** Marks the link of the section at the middle of the viewport, and keeps that link in view. */
function trackCurrentSection(linkList) {
  const links = [...linkList.querySelectorAll('a')]

  function markLink(currentLink) {
    for (const link of links) link.ariaCurrent = link === currentLink ? 'true' : null
    linkList.scrollLeft = currentLink.offsetLeft + (currentLink.offsetWidth - linkList.clientWidth) / 2
  }

  const observer = new IntersectionObserver(
    (entries) => {
      const entry = entries.findLast(({ isIntersecting }) => isIntersecting)
      if (entry) markLink(links.find((link) => link.hash === `#${entry.target.id}`) ?? links[0])
    },
    { rootMargin: '-35% 0px -65%' },
  )
  for (const section of document.querySelectorAll('#top, main > section')) observer.observe(section)
}

const clock = document.querySelector('.countdown-clock')
if (clock) startCountdown(clock)
trackCurrentSection(document.querySelector('.section-nav ul'))

// Browsers allow sound only after a gesture, so the music player waits for this event.
document.getElementById('top').addEventListener('click', () => document.dispatchEvent(new Event('intro:tap')), {
  once: true,
})
