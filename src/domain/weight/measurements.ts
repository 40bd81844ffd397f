export const STEPS_PER_INCH = 4

export type Dimension = 'length' | 'girth'

export type Measurements = { lengthIn: number; girthIn: number }

export type MeasurementRange = { minIn: number; maxIn: number }

export const MEASUREMENT_RANGES: Record<Dimension, MeasurementRange> = {
  length: { minIn: 6, maxIn: 80 },
  girth: { minIn: 4, maxIn: 60 }
}

// A typical inshore catch, so that most fish are a short spin away.
export const DEFAULT_MEASUREMENTS: Measurements = { lengthIn: 24, girthIn: 13 }

export function areMeasurementsValid({ lengthIn, girthIn }: Measurements): boolean {
  return girthIn <= lengthIn
}

export function snapToStep(inches: number): number {
  return Math.round(inches * STEPS_PER_INCH) / STEPS_PER_INCH
}

/** The zero-based dial position of `inches`. */
export function getStepIndex(range: MeasurementRange, inches: number): number {
  return Math.round((inches - range.minIn) * STEPS_PER_INCH)
}

export function getStepInches(range: MeasurementRange, stepIndex: number): number {
  return range.minIn + stepIndex / STEPS_PER_INCH
}

export function getStepCount(range: MeasurementRange): number {
  return getStepIndex(range, range.maxIn) + 1
}

/** Moves `inches` by `stepCount` steps, clamped to `range`. */
export function addSteps(range: MeasurementRange, inches: number, stepCount: number): number {
  return Math.min(range.maxIn, Math.max(range.minIn, inches + stepCount / STEPS_PER_INCH))
}
