import { zipSync } from 'fflate'

/** Writes text as Instagram's export does: each UTF-8 byte becomes one Latin-1 character. */
export function escapeAsLatin1(text: string): string {
  return Buffer.from(text).toString('latin1')
}

/** Returns a ZIP with an entry for each path in `contents`. */
export function createZip(contents: Record<string, string | Uint8Array>): Uint8Array {
  const entries = Object.entries(contents).map(([path, content]) => [path, new Uint8Array(Buffer.from(content))])
  return zipSync(Object.fromEntries(entries), { mtime: new Date(2026, 0) })
}
