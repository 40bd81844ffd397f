const lightColors = {
  text: '#0B2A3C',
  textSecondary: '#526572',
  background: '#F4F6F7',
  surface: '#FFFFFF',
  /** Wells, tracks and pressed rows. */
  surfaceMuted: '#EBEFF1',
  border: '#DCE3E7',
  /** Outlines of unselected controls. */
  borderStrong: '#7A8C98',
  /** Inactive artwork and the sheet's handle. */
  inactive: '#B7C4CC',
  accent: '#B8490F',
  onAccent: '#FFFFFF',
  accentSurface: '#FBE9DD',
  link: '#0B6E78',
  /** Selected chips, checked boxes and numbered marks. */
  selected: '#0B2A3C',
  onSelected: '#FFFFFF',
  /** Navy panels, which are dark in both schemes. */
  header: '#0B2A3C',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#BFDCE2',
  success: '#17663A',
  successSurface: '#DFF3E6',
  warning: '#6B4A00',
  warningSurface: '#FDF1D0',
  error: '#A81E1E',
  errorSurface: '#FBE2E0',
  info: '#0A5A63',
  infoSurface: '#DEEFF1',
  tape: '#F2C14E',
  backdropTop: '#EAF5F6',
  backdropBottom: '#C9E4E8',
  sandSurface: '#F5EFDF',
  scrim: '#03121C'
}

export type ColorRole = keyof typeof lightColors

export type Colors = Record<ColorRole, string>

const darkColors: Colors = {
  text: '#EDF4F7',
  textSecondary: '#A3B8C4',
  background: '#061824',
  surface: '#0F2839',
  surfaceMuted: '#1A384B',
  border: '#234357',
  borderStrong: '#7893A3',
  inactive: '#456275',
  accent: '#F59355',
  onAccent: '#1F0D02',
  accentSurface: '#3B2A22',
  link: '#63CFD9',
  selected: '#DCEBF0',
  onSelected: '#0B2A3C',
  header: '#071D2B',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#BFDCE2',
  success: '#8BE0AB',
  successSurface: '#123B2C',
  warning: '#F7D77E',
  warningSurface: '#3B3113',
  error: '#FFABA3',
  errorSurface: '#481D20',
  info: '#9BE1E8',
  infoSurface: '#113B48',
  tape: '#F2C14E',
  backdropTop: '#22526A',
  backdropBottom: '#163C51',
  sandSurface: '#33382F',
  scrim: '#000508'
}

export const COLORS = { light: lightColors, dark: darkColors }

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const

export const RADIUS = { button: 10, card: 12, sheet: 20, pill: 999 } as const

// A wet thumb on a moving boat needs more than the platforms' 44 pt.
export const MIN_TARGET_SIZE = 48

export const PRESSED_OPACITY = 0.7

export const FLOATING_SHADOW = '0 2px 8px rgba(3, 18, 28, 0.2)'

export const FONTS = {
  regular: 'Barlow_400Regular',
  italic: 'Barlow_400Regular_Italic',
  medium: 'Barlow_500Medium',
  semiBold: 'Barlow_600SemiBold',
  display: 'BarlowSemiCondensed_700Bold'
} as const

// maxScale caps the system's text size: type that is already large would otherwise break words across lines.
export const TEXT_VARIANTS = {
  readout: { fontFamily: FONTS.display, fontSize: 60, lineHeight: 66, maxScale: 1.1 },
  title: { fontFamily: FONTS.display, fontSize: 32, lineHeight: 38, maxScale: 1.3 },
  section: { fontFamily: FONTS.display, fontSize: 22, lineHeight: 28, maxScale: 1.6 },
  heading: { fontFamily: FONTS.semiBold, fontSize: 18, lineHeight: 23, maxScale: 1.8 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22, maxScale: 2 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22, maxScale: 2 },
  secondary: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 19, maxScale: 2 },
  secondaryStrong: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 19, maxScale: 2 },
  italic: { fontFamily: FONTS.italic, fontSize: 15, lineHeight: 20, maxScale: 2 },
  label: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16, maxScale: 2 }
} as const

export type TextVariant = keyof typeof TEXT_VARIANTS

/** Each tone has a text color of its name and a `…Surface` behind it. */
export type Tone = 'success' | 'warning' | 'error' | 'info'
