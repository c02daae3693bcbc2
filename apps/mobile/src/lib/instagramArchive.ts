/** Reads the ZIP from Instagram's "Download your information". Only posts' photos and captions are ever unpacked. */
// Pinned: current releases of zip.js hold an `import()` of a variable, which the Hermes compiler rejects.
import { type FileEntry, Reader, Uint8ArrayWriter, ZipReader } from '@zip.js/zip.js/index-native.js'
import { z } from 'zod'

import limits from '@/generated/limits.json'

import type { LocalFile } from './files'
import { getServices } from './services'

const POST_MEDIA_PATTERN = /(?:^|\/)(media\/posts\/.+)$/
const POST_LIST_PATTERN = /(?:^|\/)(?:content|your_instagram_activity\/media)\/posts_\d+\.json$/
const MACOS_METADATA_PATTERN = /(?:^|\/)(?:__MACOSX\/|\._)/
const PHOTO_NAME_PATTERN = /\.(?:jpe?g|png|webp|hei[cf])$/i
const VIDEO_NAME_PATTERN = /\.(?:mp4|mov)$/i
// No entry is unpacked beyond this size, which is above any photo that the server takes.
const MAX_ENTRY_BYTES = 32 * 1024 * 1024

const postSchema = z.object({
  title: z.string().optional(),
  media: z.array(
    z.object({ uri: z.string(), title: z.string().optional(), creation_timestamp: z.number().optional() }),
  ),
})

export interface InstagramPhoto {
  /** Derived from the content, so the same photo has the same id in a later export. */
  id: string
  name: string
  caption: string
  readBytes(signal?: AbortSignal): Promise<Uint8Array>
}

export interface InstagramArchive {
  /** Newest first. */
  photos: InstagramPhoto[]
  videoCount: number
}

interface PostDetails {
  caption: string
  timestamp: number
}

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
export async function openInstagramArchive(file: LocalFile): Promise<InstagramArchive> {
  const zipReader = new ZipReader(new LocalFileReader(file), { useWebWorkers: false, checkSignature: true })
  const entries = (await zipReader.getEntries()).filter(
    (entry): entry is FileEntry => !entry.directory && !MACOS_METADATA_PATTERN.test(entry.filename),
  )
  const detailsByPath = await readPostDetails(entries.filter(({ filename }) => POST_LIST_PATTERN.test(filename)))
  const getDetails = ({ filename }: FileEntry) => detailsByPath.get(POST_MEDIA_PATTERN.exec(filename)![1])
  const postEntries = entries.filter(({ filename }) => POST_MEDIA_PATTERN.test(filename))

  // Without timestamps the path orders them, since photos are in directories named after their month.
  const photos = postEntries
    .filter(({ filename }) => PHOTO_NAME_PATTERN.test(filename))
    .sort(
      (first, second) =>
        (getDetails(second)?.timestamp ?? 0) - (getDetails(first)?.timestamp ?? 0) ||
        (first.filename < second.filename ? 1 : -1),
    )
    .map((entry) => describePhoto(entry, getDetails(entry)?.caption ?? ''))
  return {
    photos: [...new Map(photos.map((photo) => [photo.id, photo])).values()],
    videoCount: postEntries.filter(({ filename }) => VIDEO_NAME_PATTERN.test(filename)).length,
  }
}

function describePhoto(entry: FileEntry, caption: string): InstagramPhoto {
  return {
    id: `${entry.signature}-${entry.uncompressedSize}`,
    name: entry.filename.split('/').at(-1)!,
    caption,
    readBytes: (signal) => readEntry(entry, signal),
  }
}

async function readEntry(entry: FileEntry, signal?: AbortSignal): Promise<Uint8Array> {
  if (entry.uncompressedSize > MAX_ENTRY_BYTES) {
    throw new Error(`uncompressedSize ${entry.uncompressedSize} exceeds ${MAX_ENTRY_BYTES}.`)
  }
  return entry.getData(new Uint8ArrayWriter(), { signal })
}

async function readPostDetails(postLists: FileEntry[]): Promise<Map<string, PostDetails>> {
  const detailsByPath = new Map<string, PostDetails>()
  for (const postList of postLists) {
    // A damaged list costs its captions, not the import.
    const posts = await readPosts(postList).catch(() => [])
    for (const post of posts) {
      for (const { uri, title, creation_timestamp: timestamp = 0 } of post.media) {
        // A post of several photos has its caption on the post; a post of one has it on the photo.
        detailsByPath.set(uri, { caption: decodeCaption(title || post.title || ''), timestamp })
      }
    }
  }
  return detailsByPath
}

async function readPosts(postList: FileEntry): Promise<z.infer<typeof postSchema>[]> {
  // An account with a single post exports an object instead of an array.
  const records: unknown[] = [JSON.parse(new TextDecoder().decode(await readEntry(postList)))].flat()
  return records.flatMap((record) => postSchema.safeParse(record).data ?? [])
}

/** Instagram writes each UTF-8 byte as the Latin-1 character of the same value. */
function decodeCaption(escapedText: string): string {
  const text = new TextDecoder().decode(Uint8Array.from(escapedText, (character) => character.charCodeAt(0)))
  return [...text.replaceAll('\0', '').trim()].slice(0, limits.PhotoInputRequest.caption.maxLength).join('')
}
