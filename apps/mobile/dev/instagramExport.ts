import { Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js/index-native.js'

/** Writes text as Instagram's export does: each UTF-8 byte becomes one Latin-1 character. */
export function escapeAsLatin1(text: string): string {
  return Buffer.from(text).toString('latin1')
}

/** Returns a ZIP with an entry for each path in `contents`. */
export async function createZip(contents: Record<string, string | Uint8Array>): Promise<Uint8Array> {
  const writer = new ZipWriter(new Uint8ArrayWriter(), { useWebWorkers: false, lastModDate: new Date(2026, 0) })
  for (const [path, content] of Object.entries(contents)) {
    await writer.add(path, new Uint8ArrayReader(new Uint8Array(Buffer.from(content))))
  }
  return writer.close()
}
