import { getServices } from './services'

/** Makes an origin-relative URL from the API, such as `/media/…`, absolute. */
export function resolveUrl(url: string): string {
  return url.startsWith('/') ? `${getServices().apiOrigin}${url}` : url
}

export function removeScheme(url: string): string {
  return url.replace(/^https?:\/\//, '')
}

export function formatSiteHost(slug: string): string {
  return `${slug}.${removeScheme(getServices().apiOrigin)}`
}
