import limits from '@/generated/limits.json'

// The server refuses more than `maxFileBytes` or `maxPixelCount`, and stores no edge longer than `maxEdge`.
const { maxEdge, maxFileBytes, maxPixelCount } = limits.upload

interface PhotoSize {
  width: number
  height: number
  sizeBytes: number
}

/** Returns the width to which the phone shrinks a photo that the server would refuse, or null to send it as it is. */
export function findReducedWidth({ width, height, sizeBytes }: PhotoSize): number | null {
  if (sizeBytes <= maxFileBytes && width * height <= maxPixelCount) return null
  return Math.round(width * Math.min(1, maxEdge / Math.max(width, height)))
}
