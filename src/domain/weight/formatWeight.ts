import type { UnitSystem } from '../units/units'
import { TENTHS_PER_POUND } from './calculateWeightLb'
import { divideRoundingHalfUp } from './divideRoundingHalfUp'

const OUNCES_PER_POUND = 16

// 1 lb is 0.4536 kg. An integer unit keeps the rounding exact.
const CENTIGRAMS_PER_TENTH_POUND = 4536
const CENTIGRAMS_PER_KILOGRAM = 100_000

type WeightParts = { amount: string; unit: 'lb' | 'kg' }

function roundKilograms(weightLb: number, decimalCount: number): number {
  const centigrams = Math.round(weightLb * TENTHS_PER_POUND) * CENTIGRAMS_PER_TENTH_POUND
  const scale = 10 ** decimalCount

  return divideRoundingHalfUp(centigrams * scale, CENTIGRAMS_PER_KILOGRAM) / scale
}

/** `weightLb` is already rounded to 0.1 lb. Kilograms have one decimal, or two below 1 kg. */
export function formatWeightParts(weightLb: number, units: UnitSystem): WeightParts {
  if (units === 'imperial') return { amount: weightLb.toFixed(1), unit: 'lb' }
  const decimalCount = roundKilograms(weightLb, 2) < 1 ? 2 : 1

  return { amount: roundKilograms(weightLb, decimalCount).toFixed(decimalCount), unit: 'kg' }
}

export function formatWeight(weightLb: number, units: UnitSystem): string {
  const { amount, unit } = formatWeightParts(weightLb, units)

  return `${amount} ${unit}`
}

export function formatPoundsAndOunces(weightLb: number): string {
  const weightTenths = Math.round(weightLb * TENTHS_PER_POUND)
  const ounces = divideRoundingHalfUp(weightTenths * OUNCES_PER_POUND, TENTHS_PER_POUND)

  return `${Math.floor(ounces / OUNCES_PER_POUND)} lb ${ounces % OUNCES_PER_POUND} oz`
}
