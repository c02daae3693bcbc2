import { MAX_FILE_BYTES } from './files'

// The server refuses more pixels than MAX_PIXEL_COUNT, and stores no edge longer than MAX_EDGE.
const MAX_PIXEL_COUNT = 70_000_000
const MAX_EDGE = 4096

interface PhotoSize {
  width: number
  height: number
  sizeBytes: number
}

/** Returns the width to which the phone shrinks a photo that the server would refuse, or null to send it as it is. */
export function findReducedWidth({ width, height, sizeBytes }: PhotoSize): number | null {
  if (sizeBytes <= MAX_FILE_BYTES && width * height <= MAX_PIXEL_COUNT) return null
  return Math.round(width * Math.min(1, MAX_EDGE / Math.max(width, height)))
}
