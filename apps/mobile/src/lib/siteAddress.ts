export interface SiteAddress {
  /** A slug or a host name, as `GET /guest/sites/{slug}` takes it. */
  site: string
  linkToken?: string
}

const ADDRESS_PATTERN =
  /^(?:[a-z]+:\/\/)?(?<host>[a-z0-9.-]+)(?::\d+)?(?:\/s\/(?<slug>[a-z0-9-]+))?(?:\/i\/(?<linkToken>[0-9a-f]{32}))?(?:[/?#].*)?$/
const INVITE_CODE_PATTERN = /^(?:[a-z0-9][ -]?){6}$/i

/** Reads a slug, a host name, or any link to a site. Returns null for other text. */
export function parseSiteAddress(text: string): SiteAddress | null {
  const groups = ADDRESS_PATTERN.exec(text.trim().toLowerCase())?.groups
  return groups ? { site: groups.slug ?? groups.host, linkToken: groups.linkToken } : null
}

export function isInviteCode(text: string): boolean {
  return INVITE_CODE_PATTERN.test(text.trim())
}
