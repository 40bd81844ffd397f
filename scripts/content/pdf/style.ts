// The app's light palette, kept apart from its theme so that restyling the app does not republish every document.
export const COLORS = {
  text: '#0B2A3C',
  secondaryText: '#526572',
  surface: '#FFFFFF',
  background: '#F4F6F7',
  border: '#DCE3E7',
  accent: '#B8490F',
  link: '#0B6E78',
  openSeason: '#8FD0A8',
  warning: '#6B4A00',
  warningTint: '#FDF1D0',
  error: '#A81E1E',
  tape: '#F2C14E',
  sand: '#F1EADA',
  shallows: '#EAF5F6',
  water: '#C9E4E8',
  nightShallows: '#103B4F',
  nightLand: '#17455C',
  nightCoast: '#4F9AAB'
} as const

export const FONT_MODULES = {
  regular: '@expo-google-fonts/barlow/400Regular/Barlow_400Regular.ttf',
  semibold: '@expo-google-fonts/barlow/600SemiBold/Barlow_600SemiBold.ttf',
  display: '@expo-google-fonts/barlow-semi-condensed/700Bold/BarlowSemiCondensed_700Bold.ttf'
} as const

export type TextStyle = {
  font: keyof typeof FONT_MODULES
  size: number
  color?: string
  align?: 'left' | 'center' | 'right'
}

export const TEXT = {
  title: { font: 'display', size: 30 },
  heading: { font: 'display', size: 20 },
  figure: { font: 'display', size: 34 },
  value: { font: 'semibold', size: 16 },
  strong: { font: 'semibold', size: 14 },
  body: { font: 'regular', size: 14 },
  secondary: { font: 'regular', size: 13, color: COLORS.secondaryText },
  label: { font: 'semibold', size: 12, color: COLORS.secondaryText },
  caption: { font: 'regular', size: 11.5, color: COLORS.secondaryText }
} as const satisfies Record<string, TextStyle>

// A 9:16 page: fitted to a phone's width it is shown whole, and one point is about one screen point.
export const PAGE = { width: 360, height: 640, margin: 16, headerHeight: 40, footerHeight: 38 } as const

export const CONTENT_WIDTH = PAGE.width - 2 * PAGE.margin
export const CONTENT_TOP = PAGE.headerHeight + 10
export const CONTENT_HEIGHT = PAGE.height - PAGE.footerHeight - 8 - CONTENT_TOP

export const GAP = 8
export const RADIUS = 10
