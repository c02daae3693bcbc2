import path from 'node:path'

export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT)
export const FONT_SCALE = Number(process.env.FONT_SCALE)
export const LANGUAGE = process.env.SCREEN_LANGUAGE as 'pt-BR' | 'es' | 'en'
/** Enlarged text is captured at the narrowest width only, where it has the least room. */
export const SCREEN_WIDTHS = (process.env.SCREEN_WIDTHS ?? (FONT_SCALE === 1 ? '320,430' : '320'))
  .split(',')
  .map(Number)

export function getScreenshotPath(name: string, width: number): string {
  return path.resolve(__dirname, '../../screenshots', `${LANGUAGE}-${width}-${FONT_SCALE}x`, `${name}.png`)
}
