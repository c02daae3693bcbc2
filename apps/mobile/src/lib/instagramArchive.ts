/** Reads the ZIP from Instagram's "Download your information". Only posts' photos and captions are ever unpacked. */
import { z } from 'zod'

import limits from '@/generated/limits.json'

import type { LocalFile } from './files'
import { listZipEntries, readZipEntry, type ZipEntry } from './zipFile'

const POST_MEDIA_PATTERN = /(?:^|\/)(media\/posts\/.+)$/
const POST_LIST_PATTERN = /(?:^|\/)(?:content|your_instagram_activity\/media)\/posts_\d+\.json$/
const MACOS_METADATA_PATTERN = /(?:^|\/)(?:__MACOSX\/|\._)/
const PHOTO_NAME_PATTERN = /\.(?:jpe?g|png|webp|hei[cf])$/i
const VIDEO_NAME_PATTERN = /\.(?:mp4|mov)$/i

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

/** Rejects when `file` is not a ZIP or its directory is damaged. */
export async function openInstagramArchive(file: LocalFile): Promise<InstagramArchive> {
  const entries = (await listZipEntries(file)).filter(({ filename }) => !MACOS_METADATA_PATTERN.test(filename))
  const detailsByPath = await readPostDetails(entries.filter(({ filename }) => POST_LIST_PATTERN.test(filename)))
  const getDetails = ({ filename }: ZipEntry) => detailsByPath.get(POST_MEDIA_PATTERN.exec(filename)![1])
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

function describePhoto(entry: ZipEntry, caption: string): InstagramPhoto {
  return {
    id: `${entry.signature}-${entry.uncompressedSize}`,
    name: entry.filename.split('/').at(-1)!,
    caption,
    readBytes: (signal) => readZipEntry(entry, signal),
  }
}

async function readPostDetails(postLists: ZipEntry[]): Promise<Map<string, PostDetails>> {
  const detailsByPath = new Map<string, PostDetails>()
  for (const postList of postLists) {
    // The photos of a corrupt list are imported without captions.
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

async function readPosts(postList: ZipEntry): Promise<z.infer<typeof postSchema>[]> {
  // An account with a single post exports an object instead of an array.
  const records: unknown[] = [JSON.parse(new TextDecoder().decode(await readZipEntry(postList)))].flat()
  return records.flatMap((record) => postSchema.safeParse(record).data ?? [])
}

/** Instagram writes each UTF-8 byte as the Latin-1 character of the same value. */
function decodeCaption(escapedText: string): string {
  const text = new TextDecoder().decode(Uint8Array.from(escapedText, (character) => character.charCodeAt(0)))
  return [...text.replaceAll('\0', '').trim()].slice(0, limits.PhotoInputRequest.caption.maxLength).join('')
}
