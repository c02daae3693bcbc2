import type { Schema } from '../../src/lib/api/types'

const TEXT_COLOR = '#34483a'
const PAPER = '#f7f7f0'

function buildFont(id: string): Schema<'FontFile'> {
  return { id, family: id, url: `/layout-assets/1/fonts/${id}.ttf` }
}

function buildOrnament(name: string): Schema<'Ornament'> {
  return { url: `/layout-assets/1/artwork/oliveira-sage/${name}.webp`, width: 200, height: 32, is_repeated: false }
}

export function buildTextNode(value: string, fields: Partial<Schema<'SceneNode'>> = {}): Schema<'SceneNode'> {
  return {
    kind: 'text',
    role: 'names',
    box: {
      x: { fraction: 0.5, units: -150 },
      y: { fraction: 0.5, units: -40 },
      width: { fraction: 0, units: 300 },
      height: { fraction: 0, units: 80 },
      top_radius: 0,
      bottom_radius: 0,
      rotation: 0,
    },
    artwork_name: null,
    is_cropped: false,
    tile_size: null,
    flip_x: false,
    flip_y: false,
    fill: null,
    stroke: null,
    stroke_width: 0,
    text: { value, typeface_id: 'cormorant', size: 50, color: TEXT_COLOR, letter_spacing: 0, alignment: 'center' },
    animation: null,
    ...fields,
  }
}

export function buildPresentation(nodes = [buildTextNode('Ana e Leo')]): Schema<'Presentation'> {
  return {
    layout_id: 'oliveira-sage',
    shows_cover: false,
    theme: {
      colors: {
        background: PAPER,
        surface: '#ffffff',
        text: TEXT_COLOR,
        muted: TEXT_COLOR,
        heading: TEXT_COLOR,
        accent: TEXT_COLOR,
        button: TEXT_COLOR,
        on_button: '#ffffff',
        line: '#c6b27e',
        border: '#dcddd5',
      },
      is_dark: false,
      is_heading_uppercase: false,
      heading_spacing: 0,
      heading_scale: 1,
      button_radius: 25,
      card_radius: 20,
    },
    fonts: {
      display: buildFont('cormorant'),
      accent: buildFont('pinyon'),
      body: buildFont('jakarta'),
      bold: buildFont('jakarta-bold'),
    },
    divider: buildOrnament('divider'),
    footer: buildOrnament('footer'),
    scene: { min_width: 390, min_height: 640, intro_duration: 2000, nodes, artwork_urls: {} },
  }
}

/** A premium floral design in a green and a blue palette. */
export function buildDesign(id: string, fields: Partial<Schema<'Design'>> = {}): Schema<'Design'> {
  const buildLayout = (paletteId: string, colorFamily: 'green' | 'blue') => ({
    id: `${id}-${paletteId}`,
    palette_name: paletteId,
    color_family: colorFamily,
    background: PAPER,
    swatch: TEXT_COLOR,
    thumbnail_url: `/layout-assets/1/thumbnails/${id}-${paletteId}/en.webp`,
  })
  return {
    id,
    name: id,
    premium: true,
    styles: ['floral'],
    intro_animation: 'petals',
    shows_cover: false,
    layouts: [buildLayout('sage', 'green'), buildLayout('sky', 'blue')],
    ...fields,
  }
}

export function buildCard(kind: string): Schema<'Card'> {
  const wording = { headline: 'Com muita alegria', message: 'convidam você para celebrar' }
  const path = `/card-images/sites/token/${kind}`
  return { wording, default_wording: wording, image_url: `${path}.jpg`, pdf_url: `${path}.pdf` }
}
