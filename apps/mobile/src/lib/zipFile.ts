/** Reads single entries of a ZIP file on the phone, without loading the file. */
// zip.js is pinned: current releases hold an `import()` of a variable, which the Hermes compiler rejects.
import { configure, type FileEntry, Reader, Uint8ArrayWriter, ZipReader } from '@zip.js/zip.js/index-native.js'
import { Inflate } from 'fflate'

import type { LocalFile } from './files'
import { getServices } from './services'

export type ZipEntry = FileEntry

// No entry is unpacked beyond this size, which is above any photo that the server takes.
const MAX_ENTRY_BYTES = 32 * 1024 * 1024
// Deflate expands up to 1,000 times, and zip.js checks the declared size only between chunks.
const CHUNK_BYTES = 32 * 1024

/** Hermes has no DecompressionStream, and the pinned zip.js's own inflater never returns from some damaged input. */
class InflateStream extends TransformStream<Uint8Array, Uint8Array> {
  constructor() {
    const inflater = new Inflate()
    super({
      start: (controller) => void (inflater.ondata = (bytes) => controller.enqueue(bytes)),
      transform: (bytes) => inflater.push(bytes),
      flush: () => inflater.push(new Uint8Array(), true),
    })
  }
}

configure({
  useWebWorkers: false,
  useCompressionStream: false,
  chunkSize: CHUNK_BYTES,
  DecompressionStreamZlib: InflateStream,
})

class LocalFileReader extends Reader<LocalFile> {
  constructor(private readonly file: LocalFile) {
    super(file)
    this.size = file.sizeBytes
  }

  /** A damaged archive can declare gigabytes beyond its end, which zip.js would request chunk by chunk. */
  async readUint8Array(offset: number, length: number): Promise<Uint8Array> {
    if (offset < 0 || offset > this.size) throw new RangeError(`offset ${offset} is outside ${this.size} bytes.`)
    return getServices().files.readBytes(this.file, offset, Math.min(length, this.size - offset))
  }
}

/** Rejects when `file` is not a ZIP or its directory is damaged. */
export async function listZipEntries(file: LocalFile): Promise<ZipEntry[]> {
  const entries = await new ZipReader(new LocalFileReader(file)).getEntries()
  return entries.filter((entry): entry is FileEntry => !entry.directory)
}

export async function readZipEntry(entry: ZipEntry, signal?: AbortSignal): Promise<Uint8Array> {
  if (entry.uncompressedSize > MAX_ENTRY_BYTES) {
    throw new Error(`uncompressedSize ${entry.uncompressedSize} exceeds ${MAX_ENTRY_BYTES}.`)
  }
  return entry.getData(new Uint8ArrayWriter(), { signal, checkSignature: true })
}
