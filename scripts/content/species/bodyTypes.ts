import type { Species } from '@/domain/species/species'
import { GENERIC_SPECIES } from '@/domain/weight/weighedSpecies'

type WeightFormula = Pick<Species, 'weightDivisor' | 'isWeightRough'>

const SNAPPER_FORMULA = { weightDivisor: 850, isWeightRough: false }

// Length × girth² assumes a roughly round cross-section, which a fish flattened from above does not have.
const ROUGH_FORMULA = { weightDivisor: GENERIC_SPECIES.weightDivisor, isWeightRough: true }

/** docs/species.md gives the basis of each divisor. */
export const WEIGHT_FORMULA_BY_BODY_TYPE = {
  generic: { weightDivisor: GENERIC_SPECIES.weightDivisor, isWeightRough: false },
  slender: { weightDivisor: 900, isWeightRough: false },
  deepTuna: { weightDivisor: 750, isWeightRough: false },
  snapper: SNAPPER_FORMULA,
  grunt: SNAPPER_FORMULA,
  tilefish: SNAPPER_FORMULA,
  grouper: { weightDivisor: 950, isWeightRough: false },
  flatSided: { weightDivisor: 1100, isWeightRough: false },
  flounder: ROUGH_FORMULA,
  ray: ROUGH_FORMULA,
  sawfish: ROUGH_FORMULA
} satisfies Record<string, WeightFormula>

export type BodyType = keyof typeof WEIGHT_FORMULA_BY_BODY_TYPE

export const BODY_TYPES = Object.keys(WEIGHT_FORMULA_BY_BODY_TYPE) as BodyType[]
