/** The editor wraps its markup in <html>; the server stores it bare. */
export function wrapRichText(html: string): string {
  return html && `<html>${html}</html>`
}

export function unwrapRichText(html: string): string {
  const bareHtml = html.replace(/<\/?html>/g, '').trim()
  return getPlainText(bareHtml) ? bareHtml : ''
}

const ENTITIES: Record<string, string> = { '&amp;': '&', '&lt;': '<', '&gt;': '>', '&nbsp;': ' ' }

/** Reduces sanitized markup to one line, for a list's subtitle. */
export function getPlainText(html: string): string {
  return html
    .replace(/<\/li>\s*<li>/g, ' · ')
    .replace(/<(\/p|\/li|\/h3|br)>/g, ' ')
    .replace(/<[^>]*>/g, '')
    .replace(/&\w+;/g, (entity) => ENTITIES[entity] ?? entity)
    .replace(/\s+/g, ' ')
    .trim()
}
