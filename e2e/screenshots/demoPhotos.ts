import { getDefaultAlbum, listAlbumPhotos } from '../../apps/mobile/dev/testServer/albums'
import { SERVER_URL, signInWithPassword } from '../../apps/mobile/dev/testServer/api'
import type { PickedFile } from './filePicker'

export async function signInToDemoAlbum() {
  const account = await signInWithPassword()
  const couple = { ...account, site: (await account.api.get('/sites')).data.results[0] }
  return { couple, album: await getDefaultAlbum(couple) }
}

export async function downloadDemoPhotos(): Promise<PickedFile[]> {
  const { couple, album } = await signInToDemoAlbum()
  return Promise.all(
    (await listAlbumPhotos(couple, album.id)).map(async ({ url }, index) => ({
      name: `IMG_${2040 + index}.jpg`,
      mimeType: 'image/jpeg',
      buffer: Buffer.from(await (await fetch(`${SERVER_URL}${url}`)).arrayBuffer()),
    })),
  )
}
