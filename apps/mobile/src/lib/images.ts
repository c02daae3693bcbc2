import type { components } from '@/generated/api'

export type RemoteImage = components['schemas']['Image']

export interface Size {
  width: number
  height: number
}

/** Returns the narrowest rendition of at least `pixelWidth`, else the widest, else the full image. */
export function selectRenditionUrl({ url, renditions }: RemoteImage, pixelWidth: number): string {
  return (renditions.find(({ width }) => width >= pixelWidth) ?? renditions.at(-1))?.url ?? url
}

/** Returns the largest size with the proportions of `content` that fits in `bounds`. */
export function fitSize(content: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / content.width, bounds.height / content.height)
  return { width: content.width * scale, height: content.height * scale }
}
