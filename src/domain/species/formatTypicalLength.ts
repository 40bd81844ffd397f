import { CENTIMETERS_PER_INCH, type UnitSystem } from '../units/units'
import type { Species } from './species'

export function formatTypicalLength({ min, max }: Species['typicalLengthIn'], units: UnitSystem): string {
  if (units === 'imperial') return `${min}–${max} in`

  return `${Math.round(min * CENTIMETERS_PER_INCH)}–${Math.round(max * CENTIMETERS_PER_INCH)} cm`
}
