import { clamp, createRange, getItem, interpolate } from './curves'

export const WHITE = '#ffffff'
export const BLACK = '#000000'

function parseColor(color: string): number[] {
  if (!/^#[\da-f]{6}$/i.test(color)) throw new Error(`Color "${color}" is not in the form #rrggbb.`)
  return createRange(3).map(index => Number.parseInt(color.slice(1 + index * 2, 3 + index * 2), 16))
}

export function mixColors(from: string, to: string, fraction: number): string {
  const target = parseColor(to)
  const channels = parseColor(from).map((value, index) => interpolate(value, getItem(target, index), clamp(fraction)))
  return `#${channels.map(value => Math.round(value).toString(16).padStart(2, '0')).join('')}`
}

/** Parses "#rrggbb 30:#rrggbb #rrggbb". A stop without a percentage takes its evenly spaced position. */
export function parseGradient(text: string): (fraction: number) => string {
  const stops = text
    .trim()
    .split(/\s+/)
    .map((token, index, tokens) => {
      const [color = '', percentage] = token.split(':').reverse()
      return { color, position: percentage ? Number(percentage) / 100 : index / Math.max(1, tokens.length - 1) }
    })
  return fraction => {
    const index = stops.filter(stop => stop.position <= fraction).length
    const from = getItem(stops, index - 1)
    const to = getItem(stops, index)
    return mixColors(from.color, to.color, (fraction - from.position) / (to.position - from.position || 1))
  }
}
