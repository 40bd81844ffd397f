import { CENTIMETERS_PER_INCH, type UnitSystem } from '../units/units'
import { formatMeasurementRange, getDisplayedValue } from './formatMeasurement'
import { snapToStep, type MeasurementRange } from './measurements'

// Far longer than "203.2 centimeters". Longer text is rejected before any pattern runs.
const MAX_TEXT_LENGTH = 40

const VULGAR_FRACTION = /[¼-¾⅐-⅞]/g
const INCH_SUFFIX = /\s*(?:in\.?|inch|inches|["“”]|['‘’′]{2})$/
const CENTIMETER_SUFFIX = /\s*(?:cm|centimet(?:er|re)s?)$/
const DECIMAL_NUMBER = /^[-−]?(?:\d+[.,]?\d*|[.,]\d+)$/
const MIXED_NUMBER = /^(?:(\d+)[\s-]+)?(\d+)\s*[/⁄]\s*(\d+)$/

const EXAMPLES: Record<UnitSystem, string> = { imperial: '27.5 or 27 1/2', metric: '70 or 69.9' }

export type SnappedMeasurement = { inches: number; wasSnapped: boolean }

type ParsedMeasurement = SnappedMeasurement | { error: string }

function parseNumber(text: string): number | null {
  if (DECIMAL_NUMBER.test(text)) return Number(text.replace(',', '.').replace('−', '-'))

  const [, whole = 0, numerator, denominator] = MIXED_NUMBER.exec(text) ?? []
  // An improper fraction is a missing space: "101/2" means 10½, not 50.5.
  if (!(Number(numerator) < Number(denominator))) return null

  return Number(whole) + Number(numerator) / Number(denominator)
}

function parseQuantity(text: string, defaultUnits: UnitSystem): { value: number; units: UnitSystem } | null {
  if (text.length > MAX_TEXT_LENGTH) return null
  // NFKC expands ½ to 1⁄2, so a space must first separate it from the whole number.
  const normalizedText = text.replace(VULGAR_FRACTION, ' $&').normalize('NFKC').toLowerCase().trim()
  const value = parseNumber(normalizedText.replace(INCH_SUFFIX, '').replace(CENTIMETER_SUFFIX, ''))
  if (value === null) return null
  if (INCH_SUFFIX.test(normalizedText)) return { value, units: 'imperial' }

  return { value, units: CENTIMETER_SUFFIX.test(normalizedText) ? 'metric' : defaultUnits }
}

/** Reads `text` in `units`, unless it ends with a unit of its own, and snaps it to the nearest dial step. */
export function parseMeasurement(text: string, range: MeasurementRange, units: UnitSystem): ParsedMeasurement {
  const quantity = parseQuantity(text.trim(), units)
  if (!quantity) return { error: `Type a number, like ${EXAMPLES[units]}.` }

  // The bounds are the displayed ones: 15.2 cm is in range, although it is less than 6 in.
  const { value } = quantity
  if (
    value < getDisplayedValue(range.minIn, quantity.units) ||
    value > getDisplayedValue(range.maxIn, quantity.units)
  ) {
    return { error: `The dial covers ${formatMeasurementRange(range, units)}.` }
  }

  const inches = snapToStep(quantity.units === 'metric' ? value / CENTIMETERS_PER_INCH : value)

  return { inches, wasSnapped: getDisplayedValue(inches, quantity.units) !== value }
}
