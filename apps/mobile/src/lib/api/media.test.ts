import { createTestDevice } from '../../../dev/testing/testServices'
import { MAX_FILE_BYTES } from '../files'
import { installServices } from '../services'
import { uploadMedia } from './media'

function startUpload(sizeBytes = 1) {
  const transfer = {}
  const httpAdapter = (config) =>
    new Promise((resolve, reject) => {
      transfer.reportProgress = (progress) => config.onUploadProgress({ progress })
      transfer.finish = () => resolve({ status: 201, headers: {}, config, data: { id: 'media-1' } })
      config.signal.addEventListener('abort', reject)
    })
  const { services } = createTestDevice({ httpAdapter })
  installServices(services)
  const file = { ...services.files.writeFile(Uint8Array.of(1), 'uploads', 'foto.jpg'), sizeBytes }
  return { transfer, outcome: uploadMedia('site-1', file).catch(({ code }) => ({ code })) }
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

test('an upload that stalls for 20 seconds times out', async () => {
  const { outcome } = startUpload()

  await jest.advanceTimersByTimeAsync(20_000)

  expect(await outcome).toEqual({ code: 'timeout' })
})

test('a slow upload that keeps progressing outlasts the timeout', async () => {
  const { transfer, outcome } = startUpload()

  for (const progress of [0.3, 0.6, 1]) {
    await jest.advanceTimersByTimeAsync(19_000)
    transfer.reportProgress(progress)
  }
  transfer.finish()

  expect(await outcome).toEqual({ id: 'media-1' })
})

test('a file over 20 MB is refused without a request', async () => {
  const { transfer, outcome } = startUpload(MAX_FILE_BYTES + 1)

  expect([await outcome, transfer]).toEqual([{ code: 'file_too_large' }, {}])
})
