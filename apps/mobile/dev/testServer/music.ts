import type { TestCouple } from './api'

const SAMPLE_RATE = 8000
const WAV_HEADER_SIZE = 44
const SILENT_SAMPLE = 128

/** Returns a silent WAV file: mono, with one byte a sample. */
function createSilentWav(durationSeconds: number): Buffer<ArrayBuffer> {
  const sampleCount = SAMPLE_RATE * durationSeconds
  const wav = Buffer.alloc(WAV_HEADER_SIZE + sampleCount, SILENT_SAMPLE)
  wav.write('RIFF', 0)
  wav.writeUInt32LE(wav.length - 8, 4)
  wav.write('WAVEfmt ', 8)
  wav.writeUInt32LE(16, 16) // Format chunk size
  wav.writeUInt16LE(1, 20) // PCM
  wav.writeUInt16LE(1, 22) // Channel count
  wav.writeUInt32LE(SAMPLE_RATE, 24)
  wav.writeUInt32LE(SAMPLE_RATE, 28) // Bytes a second
  wav.writeUInt16LE(1, 32) // Bytes a frame
  wav.writeUInt16LE(8, 34) // Bits a sample
  wav.write('data', 36)
  wav.writeUInt32LE(sampleCount, 40)
  return wav
}

/** Uploads a silent audio file and appends it to the couple's playlist. */
export async function addUploadedTrack({ api, site }: TestCouple, title: string, durationSeconds = 120): Promise<void> {
  const form = new FormData()
  form.append('file', new Blob([createSilentWav(durationSeconds)]), 'musica.wav')
  const { data: media } = await api.post('/media', form)
  await api.post(`/sites/${site.id}/tracks`, { title, artist: 'Trio Capibaribe', media_id: media.id })
}
