import type { TextStyle, ViewStyle } from 'react-native'

export const colors = {
  background: '#FCFAF6',
  card: '#FFFFFF',
  muted: '#F5EFE4',
  border: '#E8E2D8',
  inputBorder: '#8C8577',
  primary: '#141B2D',
  primaryRaised: '#26304F',
  textPrimary: '#141B2D',
  textSecondary: '#565F70',
  textOnPrimary: '#FFFFFF',
  textOnPrimarySecondary: '#C9CEDA',
  /** For decoration, or on `primary`. Gold text on a light background uses `goldText`. */
  gold: '#D7A35D',
  goldText: '#855C1B',
  success: '#245C3F',
  successTint: '#DDF0E3',
  danger: '#8F3B36',
  dangerTint: '#F8E1DE',
  warning: '#77551A',
  warningTint: '#F7EBCF',
  scrim: 'rgba(20, 27, 45, 0.55)',
} as const

export type ColorName = keyof typeof colors

export const tones = {
  neutral: { text: 'textSecondary', fill: 'muted' },
  gold: { text: 'goldText', fill: 'muted' },
  success: { text: 'success', fill: 'successTint' },
  danger: { text: 'danger', fill: 'dangerTint' },
  warning: { text: 'warning', fill: 'warningTint' },
} as const satisfies Record<string, { text: ColorName; fill: ColorName }>

export type Tone = keyof typeof tones

export const fonts = {
  regular: 'PlusJakartaSans_400Regular',
  medium: 'PlusJakartaSans_500Medium',
  bold: 'PlusJakartaSans_700Bold',
  extraBold: 'PlusJakartaSans_800ExtraBold',
  wordmark: 'CormorantGaramond_500Medium',
} as const

export const textStyles = {
  wordmark: { fontFamily: fonts.wordmark, fontSize: 48, lineHeight: 56 },
  title: { fontFamily: fonts.extraBold, fontSize: 32, lineHeight: 40, letterSpacing: -0.8 },
  figure: { fontFamily: fonts.extraBold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  bodyStrong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>

export const spacing = {
  tiny: 4,
  small: 8,
  gap: 12,
  cardPadding: 16,
  screenPadding: 18,
  section: 24,
} as const

export const radii = { small: 14, input: 20, card: 22, sheet: 28, pill: 999 } as const

export const sizes = { touchTarget: 44, control: 52, icon: 20 } as const

/** Controls and banners stay on screen, so their text grows less under the system's font size than content does. */
export const MAX_CONTROL_FONT_SCALE = 1.5

/** Keeps a 13-letter word on one line of a list row on a 320-point screen. */
export const MAX_ROW_TITLE_FONT_SCALE = 1.6

export const animations = { fadeDurationMs: 300, pulseDurationMs: 900, pressedScale: 0.98 } as const

export const cardSurface = {
  backgroundColor: colors.card,
  borderRadius: radii.card,
  borderWidth: 1,
  borderColor: colors.border,
} as const satisfies ViewStyle
