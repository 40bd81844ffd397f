import { CENTIMETERS_PER_INCH, type UnitSystem } from '../units/units'
import { divideRoundingHalfUp } from './divideRoundingHalfUp'
import { STEPS_PER_INCH, type MeasurementRange, type Measurements } from './measurements'

export const LENGTH_UNITS = { imperial: 'in', metric: 'cm' } as const

const STEP_FRACTIONS = ['', '¼', '½', '¾']

const MICROMETERS_PER_STEP = Math.round((CENTIMETERS_PER_INCH * 10_000) / STEPS_PER_INCH)

/** The number that a dial shows for `inches`: inches, or centimeters rounded half up to a tenth. */
export function getDisplayedValue(inches: number, units: UnitSystem): number {
  if (units === 'imperial') return inches

  return divideRoundingHalfUp(inches * STEPS_PER_INCH * MICROMETERS_PER_STEP, 1000) / 10
}

export function formatMeasurementValue(inches: number, units: UnitSystem): string {
  if (units === 'metric') return getDisplayedValue(inches, units).toFixed(1)

  return `${Math.floor(inches)}${STEP_FRACTIONS[Math.floor(inches * STEPS_PER_INCH) % STEPS_PER_INCH]}`
}

export function formatMeasurement(inches: number, units: UnitSystem): string {
  return `${formatMeasurementValue(inches, units)} ${LENGTH_UNITS[units]}`
}

/** For screen readers, which mispronounce "in" and the fraction glyphs. */
export function formatSpokenMeasurement(inches: number, units: UnitSystem): string {
  return `${getDisplayedValue(inches, units)} ${units === 'metric' ? 'centimeters' : 'inches'}`
}

export function formatMeasurementRange({ minIn, maxIn }: MeasurementRange, units: UnitSystem): string {
  return `${formatMeasurementValue(minIn, units)}–${formatMeasurement(maxIn, units)}`
}

export function formatSize({ lengthIn, girthIn }: Measurements, units: UnitSystem): string {
  return `${formatMeasurementValue(lengthIn, units)} × ${formatMeasurement(girthIn, units)}`
}
