/** Returns `text` without case or accents, for searching and matching. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
}

export function getInitials(name: string): string {
  const initials = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0] ?? '')
  return (initials.length > 1 ? initials[0] + initials[initials.length - 1] : initials[0]).toUpperCase()
}

export function formatCoupleNames(site: { partner_a: string; partner_b: string }): string {
  return `${site.partner_a} & ${site.partner_b}`
}
