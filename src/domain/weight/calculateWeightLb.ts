import { divideRoundingHalfUp } from './divideRoundingHalfUp'
import { STEPS_PER_INCH, type Measurements } from './measurements'

export const TENTHS_PER_POUND = 10

/** length × girth² ÷ divisor, rounded half up to 0.1 lb. In quarter inches every dial position is an integer. */
export function calculateWeightLb({
  lengthIn,
  girthIn,
  weightDivisor
}: Measurements & { weightDivisor: number }): number {
  const lengthSteps = lengthIn * STEPS_PER_INCH
  const girthSteps = girthIn * STEPS_PER_INCH
  const weightTenths = divideRoundingHalfUp(
    TENTHS_PER_POUND * lengthSteps * girthSteps * girthSteps,
    weightDivisor * STEPS_PER_INCH * STEPS_PER_INCH * STEPS_PER_INCH
  )

  return weightTenths / TENTHS_PER_POUND
}
