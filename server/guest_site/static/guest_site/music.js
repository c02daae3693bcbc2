// The floating player. Without this script each track is a plain link.
const STATE_KEY = `music:${location.host}`

const player = document.querySelector('.player')
const playlist = player.querySelector('details')
const playButton = player.querySelector('[data-play]')
const pauseButton = player.querySelector('[data-pause]')
const trackLinks = [...player.querySelectorAll('[data-audio]')]
const seekBar = player.querySelector('.player-seek')
const seekInput = seekBar.querySelector('input')
const audio = player.querySelector('audio')

// The position survives a visit to another page, such as checkout, and so does the guest's choice to pause.
const savedState = JSON.parse(sessionStorage.getItem(STATE_KEY))
let trackIndex = Math.max(
  trackLinks.findIndex((link) => link.href === savedState?.url),
  0,
)
let shouldPlay = savedState?.shouldPlay ?? 'autoplay' in player.dataset

function loadTrack(index) {
  trackIndex = index
  audio.src = trackLinks[index].href
  trackLinks.forEach((link, linkIndex) => link.setAttribute('aria-current', String(linkIndex === index)))
}

function startPlayback() {
  shouldPlay = true
  // A browser that blocks autoplay rejects, and the play button stays.
  audio.play().catch(updateButtons)
}

function updateButtons() {
  const hadFocus = [playButton, pauseButton].includes(document.activeElement)
  const isPlaying = !audio.paused && !audio.error
  playButton.hidden = isPlaying
  pauseButton.hidden = !isPlaying
  if (hadFocus) (isPlaying ? pauseButton : playButton).focus()
}

function formatSeconds(seconds) {
  return `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`
}

function updateSeekBar() {
  // The duration is NaN until the track has loaded, and infinite for a live stream.
  const duration = Number.isFinite(audio.duration) ? audio.duration : 0
  const elapsedText = formatSeconds(audio.currentTime)
  seekInput.disabled = duration === 0
  seekInput.max = Math.floor(duration)
  seekInput.value = Math.floor(audio.currentTime)
  seekInput.setAttribute('aria-valuetext', elapsedText)
  seekBar.querySelector('[data-elapsed]').textContent = elapsedText
  seekBar.querySelector('[data-duration]').textContent = formatSeconds(duration)
}

function playNextTrack() {
  loadTrack((trackIndex + 1) % trackLinks.length)
  startPlayback()
}

document.addEventListener('pointerdown', (event) => {
  if (!player.contains(event.target)) playlist.open = false
})
document.addEventListener('keydown', (event) => {
  if (event.key === 'Escape') playlist.open = false
})

if (trackLinks.length > 0) {
  loadTrack(trackIndex)
  if (audio.src === savedState?.url) audio.currentTime = savedState.seconds
  updateButtons()
  seekBar.hidden = false

  for (const eventName of ['emptied', 'durationchange', 'timeupdate']) audio.addEventListener(eventName, updateSeekBar)
  seekInput.addEventListener('input', () => (audio.currentTime = seekInput.valueAsNumber))
  audio.addEventListener('play', updateButtons)
  audio.addEventListener('pause', updateButtons)
  audio.addEventListener('ended', playNextTrack)
  audio.addEventListener('error', () => (trackIndex < trackLinks.length - 1 ? playNextTrack() : updateButtons()))
  playButton.addEventListener('click', startPlayback)
  pauseButton.addEventListener('click', () => {
    shouldPlay = false
    audio.pause()
  })
  trackLinks.forEach((link, index) =>
    link.addEventListener('click', (event) => {
      event.preventDefault()
      loadTrack(index)
      startPlayback()
    }),
  )
  document.addEventListener('intro:tap', () => shouldPlay && startPlayback())
  addEventListener('pagehide', () =>
    sessionStorage.setItem(STATE_KEY, JSON.stringify({ url: audio.src, seconds: audio.currentTime, shouldPlay })),
  )

  // Opening the page alone never contacts another host.
  if (shouldPlay && trackLinks[trackIndex].origin === location.origin) startPlayback()
}
