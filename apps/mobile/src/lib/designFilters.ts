import type { components } from '@/generated/api'

type Design = components['schemas']['Design']
type DesignLayout = components['schemas']['DesignLayout']

export type DesignCategory = 'all' | 'free' | 'photo' | Design['styles'][number]
export type ColorFamily = DesignLayout['color_family']

export interface DesignFilters {
  category: DesignCategory
  colorFamily: ColorFamily | null
}

/** A design in the palette that the picker shows it in. */
export interface DesignChoice {
  design: Design
  layout: DesignLayout
}

export const NO_FILTERS: DesignFilters = { category: 'all', colorFamily: null }

export const DESIGN_CATEGORIES: DesignCategory[] = [
  'all',
  'free',
  'photo',
  'floral',
  'botanical',
  'regional',
  'tropical',
  'classic',
  'modern',
  'rustic',
]

export const COLOR_FAMILY_SWATCHES: Record<ColorFamily, string> = {
  green: '#6E8F6B',
  blue: '#4A74B5',
  pink: '#E79AB0',
  red: '#A8384F',
  orange: '#DB8650',
  yellow: '#EDC545',
  purple: '#8E70B8',
  neutral: '#DCCDB4',
  dark: '#1B2238',
}

function isInCategory(design: Design, category: DesignCategory): boolean {
  switch (category) {
    case 'all':
      return true
    case 'free':
      return !design.premium
    case 'photo':
      return design.shows_cover
    default:
      return design.styles.includes(category)
  }
}

/** Shows each matching design in the current layout if it matches, otherwise in its first matching palette. */
export function filterDesigns(designs: Design[], filters: DesignFilters, currentLayoutId: string): DesignChoice[] {
  return designs
    .filter((design) => isInCategory(design, filters.category))
    .flatMap((design) => {
      const layouts = design.layouts.filter(
        (layout) => !filters.colorFamily || layout.color_family === filters.colorFamily,
      )
      const layout = layouts.find(({ id }) => id === currentLayoutId) ?? layouts[0]
      return layout ? [{ design, layout }] : []
    })
}
