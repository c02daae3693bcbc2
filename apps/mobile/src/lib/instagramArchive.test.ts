import { randomBytes } from 'node:crypto'

import fc from 'fast-check'

import { createZip, escapeAsLatin1 } from '../../dev/instagramExport'
import { createTestFiles } from '../../dev/testing/testFiles'
import { openInstagramArchive } from './instagramArchive'
import { installServices } from './services'

const PHOTO_PATH = 'media/posts/202405/praia.webp'
const DIRECTORY_RECORD_SIGNATURE = 'PK\x01\x02'
const UNCOMPRESSED_SIZE_OFFSET = 24
const CAPTION = 'Noivos em São Miguel 💍'
const POSTS = JSON.stringify([{ media: [{ uri: PHOTO_PATH, title: escapeAsLatin1(CAPTION) }] }])

async function openBytes(bytes, files = createTestFiles()) {
  installServices({ files })
  return openInstagramArchive(files.writeFile(bytes, 'imports', 'export.zip'))
}

async function listCaptions(contents) {
  return (await openBytes(createZip(contents))).photos.map(({ name, caption }) => [name, caption])
}

test.each(['content', 'your_instagram_activity/content', 'your_instagram_activity/media'])(
  'a caption under %s keeps its accents and emoji',
  async (directory) => {
    const captions = await listCaptions({ [PHOTO_PATH]: 'a', [`${directory}/posts_1.json`]: POSTS })

    expect(captions).toEqual([['praia.webp', CAPTION]])
  },
)

test('an export that macOS packed again in a wrapper directory gives the same photos', async () => {
  const captions = await listCaptions({
    [`instagram-ana/${PHOTO_PATH}`]: 'a',
    'instagram-ana/content/posts_2.json': POSTS,
    '__MACOSX/instagram-ana/media/posts/202405/._praia.webp': 'b',
  })

  expect(captions).toEqual([['praia.webp', CAPTION]])
})

test("every photo of a carousel takes the post's caption, newest first", async () => {
  const media = [
    { uri: 'media/posts/b.jpg', title: '', creation_timestamp: 1 },
    { uri: 'media/posts/a.jpg', title: '', creation_timestamp: 2 },
  ]

  const captions = await listCaptions({
    'media/posts/b.jpg': 'b',
    'media/posts/a.jpg': 'a',
    'content/posts_1.json': JSON.stringify({ title: 'Noronha', media }),
  })

  expect(captions).toEqual([
    ['a.jpg', 'Noronha'],
    ['b.jpg', 'Noronha'],
  ])
})

test.each([
  ['an HTML export', { 'content/posts_1.html': '<html>' }],
  ['a damaged list of posts', { 'content/posts_1.json': '[{' }],
])('%s imports without captions', async (_name, contents) => {
  expect(await listCaptions({ [PHOTO_PATH]: 'a', ...contents })).toEqual([['praia.webp', '']])
})

test('videos are counted and skipped', async () => {
  const archive = await openBytes(createZip({ 'media/posts/202405/danca.mp4': 'v' }))

  expect(archive).toEqual({ photos: [], videoCount: 1 })
})

test('private messages and stories are not offered', async () => {
  expect(await listCaptions({ 'messages/inbox/leo/photos/1.jpg': 'a', 'media/stories/2.jpg': 'b' })).toEqual([])
})

test('opening a large export reads only a small part of it', async () => {
  const bytes = createZip({
    'messages/video.mp4': randomBytes(500_000),
    [PHOTO_PATH]: 'a',
  })
  const files = createTestFiles()
  const readBytes = jest.spyOn(files, 'readBytes')

  await openBytes(bytes, files)

  expect(readBytes.mock.calls.reduce((sum, [, , length]) => sum + length, 0)).toBeLessThan(100_000)
})

test('an entry that declares a gigabyte is not unpacked', async () => {
  const bytes = Buffer.from(createZip({ [PHOTO_PATH]: 'a' }))
  bytes.writeUInt32LE(10 ** 9, bytes.indexOf(DIRECTORY_RECORD_SIGNATURE) + UNCOMPRESSED_SIZE_OFFSET)

  const { photos } = await openBytes(bytes)

  await expect(photos[0].readBytes()).rejects.toThrow('exceeds')
})

test('a photo that spans many chunks is unpacked whole', async () => {
  const content = randomBytes(100_000).toString('hex')
  const { photos } = await openBytes(createZip({ [PHOTO_PATH]: content }))

  expect(Buffer.from(await photos[0].readBytes()).toString()).toBe(content)
})

test('a truncated ZIP is rejected', async () => {
  const bytes = createZip({ [PHOTO_PATH]: 'a' })

  await expect(openBytes(bytes.slice(0, -30))).rejects.toThrow()
})

test('a mutated ZIP gives the right photo or an error, never wrong bytes', async () => {
  const content = 'pixels '.repeat(40)
  const validBytes = createZip({ [PHOTO_PATH]: content, 'content/posts_1.json': POSTS })
  const mutations = fc.array(fc.tuple(fc.nat(validBytes.length - 1), fc.nat(255)), { minLength: 1, maxLength: 4 })

  const property = fc.asyncProperty(mutations, async (changes) => {
    const bytes = validBytes.slice()
    changes.forEach(([offset, value]) => (bytes[offset] = value))
    const photoContents = await openBytes(bytes)
      .then(({ photos }) => Promise.all(photos.map((photo) => photo.readBytes())))
      .catch(() => [])
    expect([[], [content]]).toContainEqual(photoContents.map((photoBytes) => Buffer.from(photoBytes).toString()))
  })

  await fc.assert(property, { seed: 1, numRuns: 300 })
})

test('any JSON in the list of posts keeps the photo, with a caption that the server accepts', async () => {
  const title = fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' }), fc.constant('a\0'.repeat(3000)))
  const media = fc.record(
    { uri: fc.constant(PHOTO_PATH), title, creation_timestamp: fc.double() },
    { requiredKeys: ['uri'] },
  )
  const posts = fc.oneof(fc.jsonValue(), fc.array(fc.record({ media: fc.array(media) })))

  const property = fc.asyncProperty(posts, async (value) => {
    const captions = await listCaptions({ [PHOTO_PATH]: 'a', 'content/posts_1.json': JSON.stringify(value) })
    expect(captions).toEqual([['praia.webp', expect.stringMatching(/^[^\0\p{Surrogate}]{0,2200}$/u)]])
  })

  await fc.assert(property, { seed: 1, numRuns: 100 })
})
