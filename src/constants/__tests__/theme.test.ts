import { COLORS } from '../theme'

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map(offset => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4))

  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(color => getLuminance(color) + 0.05)

  return Math.max(...luminances) / Math.min(...luminances)
}

const TEXT_PAIRS = [
  ...['text', 'textSecondary', 'link', 'accent', 'error'].flatMap(role => [
    [role, 'background'],
    [role, 'surface']
  ]),
  ...['success', 'warning', 'error', 'info'].flatMap(tone => [
    [tone, `${tone}Surface`],
    ['link', `${tone}Surface`]
  ]),
  ['textSecondary', 'surfaceMuted'],
  ['info', 'backdropBottom'],
  ['onAccent', 'accent'],
  ['onSelected', 'selected'],
  ['onHeaderSecondary', 'header']
]

describe.each(Object.entries(COLORS))('the %s colors', (_scheme, colors) => {
  it.each(TEXT_PAIRS)('give %s on %s a contrast of 4.5', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5)
  })
})
