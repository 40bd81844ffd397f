export type Axis = 'lat' | 'lng'

export type CoordinateResult = { degrees: number } | { error: string }

// Longer than a pair in degrees, minutes and seconds with labels; bounds the work on a mistaken paste.
const MAX_TEXT_LENGTH = 100

const AXES = {
  lat: { name: 'latitude', maxDegrees: 90, hemispheres: ['N', 'S'], examples: '29.5 or 29 30.000 N' },
  lng: { name: 'longitude', maxDegrees: 180, hemispheres: ['E', 'W'], examples: '-87.2 or 87 12.000 W' }
}

const AXIS_LABELS = { lat: /^LAT(?:ITUDE)?[.:=]? ?/, lng: /^(?:LON(?:GITUDE|G)?|LNG)[.:=]? ?/ }

const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`

// Hemisphere, sign, degrees, minutes, seconds, hemisphere. A unit mark is optional, but must suit its position.
const COORDINATE_PATTERN = new RegExp(
  `^(?:([NSEW]) ?)?(?:([+-]) ?)?${NUMBER}(?:(?: ?° ?|[ :-])${NUMBER}(?:(?: ?' ?|[ :-])${NUMBER}(?: ?")?| ?')?| ?°)?(?: ?([NSEW]))?$`
)

// Punctuation, a space, or a hemisphere letter that runs into the next coordinate.
const PAIR_SEPARATOR_PATTERN = / ?[,;/] ?| |([NSEW](?=\d)|[\d'"](?=[NSEW]\d))/g

const DECIMAL_PAIR_PATTERN = /^[+-]?\d+[.,]\d+°? \d+[.,]\d+°?$/

// A coordinate without decimals or a final letter, and a text that could be its minutes, seconds or decimals.
const OPEN_ENDED_PATTERN = /^[^.,]*[\d°']$/
const CONTINUATION_PATTERN = /^(?:- ?)?0?[0-5]?\d(?!\d)|^\d+(?: ?[NSEW])?$/

const LONGITUDE_HINT_PATTERN = /^L[ON]|^[EW]|[\d°'" ][EW]$/

function normalizeText(text: string): string {
  return text
    .replace(/[\u200B-\u200F\u202A-\u202E\u2060\u2066-\u2069]/g, '')
    .replace(/[\u2010-\u2015\u2212\uFF0D]/g, '-')
    .replace(/[º˚*]/g, '°')
    .replace(/[′’‘´`ʹʼ]/g, "'")
    .replace(/[″“”ʺ]|''/g, '"')
    .toUpperCase()
    .replace(/NORTH|SOUTH|EAST|WEST/g, word => word.charAt(0))
    .replace(/DEG(?:REES)?/g, '°')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/'([.,]\d+)(?= ?[NSEW]|$)/g, "$1'") // Charts put the minute mark before the decimals: 29°30'.500N.
    .replace(/([.,]\d+|[NSEW°'")])[.,;]$/, '$1')
    .replace(/^[(["] ?(.+?) ?[)\]"]$/, '$1')
}

function parseDecimal(text = '0'): number {
  return Number(text.replace(',', '.'))
}

/** Reads decimal degrees, degrees and decimal minutes, or degrees, minutes and seconds. `error` is shown to the user. */
export function parseCoordinate(text: string, axis: Axis): CoordinateResult {
  const { name, maxDegrees, hemispheres, examples } = AXES[axis]
  if (text.length > MAX_TEXT_LENGTH) return { error: `That is too long for a ${name}.` }

  const normalizedText = normalizeText(text).replace(AXIS_LABELS[axis], '')
  if (normalizedText === '') return { error: `Enter a ${name}.` }

  const match = COORDINATE_PATTERN.exec(normalizedText)
  if (!match) return { error: `Write one ${name}, like ${examples}.` }

  const [, prefix, sign, degreesText, minutesText, secondsText, suffix] = match
  const hemisphere = prefix ?? suffix
  if (prefix && suffix) return { error: 'Use one direction letter, not two.' }
  if (hemisphere && !hemispheres.includes(hemisphere))
    return { error: `A ${name} is ${hemispheres.join(' or ')}, not ${hemisphere}.` }

  const isNegative = hemisphere ? hemisphere === hemispheres[1] : sign === '-'
  if (sign && (sign === '-') !== isNegative)
    return { error: `The ${sign} sign and the ${hemisphere} disagree. Remove one.` }

  const leadingParts = [degreesText, minutesText, secondsText].filter(Boolean).slice(0, -1)
  if (/[.,]/.test(leadingParts.join(''))) return { error: `Only the last number can have decimals, like ${examples}.` }

  // "29 30 050" is 30.050 minutes without its point, not 50 seconds.
  if (/^\d{3}/.test(secondsText ?? minutesText ?? ''))
    return { error: `A decimal point is missing. Write it like ${examples}.` }
  if (secondsText && /\ds\W*$/.test(text)) return { error: 'That “s” could be seconds or south. Use N or S.' }

  const minutes = parseDecimal(minutesText)
  const seconds = parseDecimal(secondsText)
  if (minutes >= 60) return { error: 'Minutes must be under 60.' }
  if (seconds >= 60) return { error: 'Seconds must be under 60.' }

  const magnitude = parseDecimal(degreesText) + minutes / 60 + seconds / 3600
  if (magnitude > maxDegrees) return { error: `A ${name} is between -${maxDegrees} and ${maxDegrees}.` }

  return { degrees: isNegative && magnitude > 0 ? -magnitude : magnitude }
}

/**
 * Splits a pasted pair into its latitude and longitude texts. Returns null unless exactly one split is a valid
 * reading, or if `text` also reads as a single coordinate ("29,5", "29 30" and "87, 12.500 W").
 */
export function splitCoordinatePair(text: string): Record<Axis, string> | null {
  if (text.length > MAX_TEXT_LENGTH) return null

  const pairText = normalizeText(text)
  if (COORDINATE_PATTERN.test(pairText) && !DECIMAL_PAIR_PATTERN.test(pairText)) return null

  const readings = new Map<string, Record<Axis, string>>()
  for (const separator of pairText.matchAll(PAIR_SEPARATOR_PATTERN)) {
    const splitIndex = separator.index + (separator[1]?.length ?? 0)
    const first = pairText.slice(0, splitIndex)
    const second = pairText.slice(separator.index + separator[0].length)
    // Longitude may come first only when a hemisphere letter or a label says so.
    const texts = LONGITUDE_HINT_PATTERN.test(first) ? { lat: second, lng: first } : { lat: first, lng: second }
    const lat = parseCoordinate(texts.lat, 'lat')
    const lng = parseCoordinate(texts.lng, 'lng')
    if ('error' in lat || 'error' in lng) continue
    if (OPEN_ENDED_PATTERN.test(first) && CONTINUATION_PATTERN.test(second)) return null

    readings.set(`${lat.degrees} ${lng.degrees}`, texts)
  }

  return readings.size === 1 ? ([...readings.values()][0] ?? null) : null
}
