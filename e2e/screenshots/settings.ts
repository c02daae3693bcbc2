import path from 'node:path'

export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8083)
export const SCREEN_WIDTH = Number(process.env.SCREEN_WIDTH ?? 390)
export const FONT_SCALE = Number(process.env.FONT_SCALE ?? 1)
export const LANGUAGE = process.env.SCREEN_LANGUAGE ?? 'pt-BR'
export const OUTPUT_DIRECTORY = path.resolve(
  __dirname,
  '../../screenshots',
  `${LANGUAGE}-${SCREEN_WIDTH}-${FONT_SCALE}x`,
)
