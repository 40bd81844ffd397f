import { calculateWeightLb } from '../calculateWeightLb'
import { addSteps, areMeasurementsValid, getStepCount, MEASUREMENT_RANGES } from '../measurements'

describe('calculateWeightLb', () => {
  it.each([
    [30, 20, 800, 15],
    [29, 21, 800, 16],
    [12, 6, 800, 0.5],
    [30, 16, 800, 9.6],
    [30, 20, 900, 13.3],
    [6, 4, 1100, 0.1],
    [80, 60, 750, 384]
  ])('weighs %d × %d in with divisor %d at %d lb', (lengthIn, girthIn, weightDivisor, expected) => {
    expect(calculateWeightLb({ lengthIn, girthIn, weightDivisor })).toBe(expected)
  })

  it.each([750, 800, 850, 900, 950, 1100])(
    'equals BigInt arithmetic at every dial position with divisor %d',
    divisor => {
      const mismatches = []
      const denominator = 64n * BigInt(divisor)
      for (let lengthSteps = 24; lengthSteps <= 320; lengthSteps++) {
        for (let girthSteps = 16; girthSteps <= 240; girthSteps++) {
          const numerator = 10n * BigInt(lengthSteps) * BigInt(girthSteps) ** 2n
          const expectedTenths = numerator / denominator + (2n * (numerator % denominator) >= denominator ? 1n : 0n)
          const input = { lengthIn: lengthSteps / 4, girthIn: girthSteps / 4, weightDivisor: divisor }
          if (calculateWeightLb(input) !== Number(expectedTenths) / 10) mismatches.push(input)
        }
      }

      expect(mismatches).toEqual([])
    }
  )
})

describe('measurements', () => {
  it('accepts a girth equal to the length', () => {
    expect(areMeasurementsValid({ lengthIn: 20, girthIn: 20 })).toBe(true)
  })

  it('rejects a girth one step over the length', () => {
    expect(areMeasurementsValid({ lengthIn: 20, girthIn: 20.25 })).toBe(false)
  })

  it('has 297 length positions and 225 girth positions', () => {
    expect([MEASUREMENT_RANGES.length, MEASUREMENT_RANGES.girth].map(getStepCount)).toEqual([297, 225])
  })

  it('clamps steps to the range', () => {
    expect([addSteps(MEASUREMENT_RANGES.length, 6, -1), addSteps(MEASUREMENT_RANGES.length, 79.75, 4)]).toEqual([6, 80])
  })
})
