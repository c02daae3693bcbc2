/** The full-screen photo viewer. Scroll snapping gives the swipe; without this script a photo is a plain link. */

const SLIDESHOW_INTERVAL_MS = 4000
const ZOOM_SCALE = 2.5

const photoList = document.querySelector('.photos')
const viewer = document.querySelector('.viewer')
const track = viewer.querySelector('.viewer-track')
const playButton = viewer.querySelector('.viewer-play')

/** Sparse until the whole album has loaded: at first it holds only the photos on the page. */
let slides = readSlidesOnPage()
let hasWholeAlbum = false
let currentIndex = 0
let slideshowTimer

function readSlidesOnPage() {
  const pageSlides = new Array(Number(photoList.dataset.photoCount))
  for (const link of photoList.querySelectorAll('[data-photo-number]')) {
    const image = link.querySelector('.photo-image')
    pageSlides[link.dataset.photoNumber - 1] = { srcset: image.srcset, caption: image.alt }
  }
  return pageSlides
}

async function loadWholeAlbum() {
  // After a failure the viewer keeps the photos on the page, and tries again when it next opens.
  const response = await fetch(photoList.dataset.slidesUrl).catch(() => null)
  if (!response?.ok) return
  slides = (await response.json()).slides
  hasWholeAlbum = true
  createSlideElements()
  showSlide(Math.min(currentIndex, slides.length - 1))
}

function createSlideElements() {
  while (track.children.length < slides.length) {
    track.append(Object.assign(document.createElement('div'), { className: 'viewer-slide' }))
  }
  while (track.children.length > slides.length) track.lastChild.remove()
}

/** Keeps images only in the slide at `index` and its neighbors, so that memory does not grow with the album. */
function showSlide(index) {
  currentIndex = index
  const nearbyIndexes = [index, index + 1, index - 1].filter((nearbyIndex) => slides[nearbyIndex])
  const nearbyElements = nearbyIndexes.map((nearbyIndex) => track.children[nearbyIndex])
  for (const image of track.querySelectorAll('img')) {
    if (!nearbyElements.includes(image.parentElement)) image.remove()
  }
  for (const nearbyIndex of nearbyIndexes) {
    const element = track.children[nearbyIndex]
    if (nearbyIndex !== index) element.classList.remove('zoomed')
    if (element.firstChild) continue
    element.append(Object.assign(new Image(), { sizes: '100vw', srcset: slides[nearbyIndex].srcset, alt: '' }))
  }
  viewer.querySelector('.viewer-counter').textContent = `${index + 1} / ${slides.length}`
  viewer.querySelector('.viewer-caption').textContent = slides[index]?.caption ?? ''
}

function goToSlide(index, behavior = 'instant') {
  const wrappedIndex = (index + slides.length) % slides.length
  showSlide(wrappedIndex)
  track.scrollTo({
    left: track.children[wrappedIndex].offsetLeft,
    behavior: index === wrappedIndex ? behavior : 'instant',
  })
}

function stepSlide(step) {
  setSlideshowPlaying(false)
  goToSlide(currentIndex + step)
}

function setSlideshowPlaying(isPlaying) {
  clearInterval(slideshowTimer)
  playButton.setAttribute('aria-pressed', String(isPlaying))
  const behavior = matchMedia('(prefers-reduced-motion: reduce)').matches ? 'instant' : 'smooth'
  if (isPlaying) slideshowTimer = setInterval(() => goToSlide(currentIndex + 1, behavior), SLIDESHOW_INTERVAL_MS)
}

function openViewer(index) {
  createSlideElements()
  viewer.showModal()
  goToSlide(index)
  if (!hasWholeAlbum) void loadWholeAlbum()
}

function toggleZoom(event) {
  const element = track.children[currentIndex]
  if (!element.classList.toggle('zoomed')) return
  element.firstChild.sizes = `${ZOOM_SCALE * 100}vw`
  element.scrollTo(event.clientX * (ZOOM_SCALE - 1), event.clientY * (ZOOM_SCALE - 1))
}

photoList.addEventListener('click', (event) => {
  const link = event.target.closest('[data-photo-number]')
  if (!link) return
  event.preventDefault()
  openViewer(link.dataset.photoNumber - 1)
})
document.querySelector('.slideshow-start')?.addEventListener('click', () => {
  openViewer(slides.findIndex(Boolean))
  setSlideshowPlaying(true)
})

track.addEventListener('scroll', () => {
  const index = Math.round(track.scrollLeft / track.getBoundingClientRect().width)
  if (viewer.open && index !== currentIndex) showSlide(index)
})
track.addEventListener('pointerdown', () => setSlideshowPlaying(false))
track.addEventListener('click', toggleZoom)
playButton.addEventListener('click', () => setSlideshowPlaying(playButton.getAttribute('aria-pressed') === 'false'))
viewer.querySelector('.viewer-previous').addEventListener('click', () => stepSlide(-1))
viewer.querySelector('.viewer-next').addEventListener('click', () => stepSlide(1))
viewer.querySelector('.viewer-close').addEventListener('click', () => viewer.close())
viewer.addEventListener('keydown', (event) => {
  const step = { ArrowLeft: -1, ArrowRight: 1 }[event.key]
  if (!step) return
  event.preventDefault()
  stepSlide(step)
})
viewer.addEventListener('close', () => {
  setSlideshowPlaying(false)
  track.querySelector('.zoomed')?.classList.remove('zoomed')
})
