import { z } from 'zod'

import { calculateWeightLb } from '@/domain/weight/calculateWeightLb'

import { readTable } from '../../readTable'
import { BODY_TYPES, WEIGHT_FORMULA_BY_BODY_TYPE } from '../bodyTypes'

const measuredFish = readTable(
  'content/species/measured-fish.csv',
  z.object({
    body_type: z.enum(BODY_TYPES),
    length_in: z.coerce.number().positive(),
    girth_in: z.coerce.number().positive(),
    weight_lb: z.coerce.number().positive()
  })
)

function measureErrorPercent(getBodyType) {
  const errors = measuredFish.map(fish => {
    const { weightDivisor } = WEIGHT_FORMULA_BY_BODY_TYPE[getBodyType(fish)]
    const estimateLb = calculateWeightLb({ lengthIn: fish.length_in, girthIn: fish.girth_in, weightDivisor })
    return (100 * Math.abs(estimateLb - fish.weight_lb)) / fish.weight_lb
  })

  return {
    fishCount: errors.length,
    mean: Math.round(errors.reduce((sum, error) => sum + error) / errors.length),
    worst: Math.round(Math.max(...errors))
  }
}

describe('the errors stated in docs/species.md', () => {
  test('the generic divisor misses the weighed fish by 12% on average', () => {
    expect(measureErrorPercent(() => 'generic')).toEqual({ fishCount: 23, mean: 12, worst: 48 })
  })

  test('the body type divisors miss the weighed fish by 7% on average', () => {
    expect(measureErrorPercent(fish => fish.body_type)).toEqual({ fishCount: 23, mean: 7, worst: 28 })
  })
})
