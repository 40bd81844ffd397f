import fc from 'fast-check'

import { UNIT_SYSTEMS } from '../../units/units'
import { formatMeasurementValue } from '../formatMeasurement'
import { getStepCount, getStepInches, MEASUREMENT_RANGES } from '../measurements'
import { parseMeasurement } from '../parseMeasurement'

const parseLength = (text, units = 'imperial') => parseMeasurement(text, MEASUREMENT_RANGES.length, units)

describe('parseMeasurement', () => {
  it.each([
    '27.5',
    '27,5',
    '27 1/2',
    '27½',
    '27 ½',
    '27-1/2',
    '27  1 / 2',
    ' 27.50 ',
    '027.5',
    '27 2/4',
    '27\u00a01⁄2',
    '27.5 in',
    '27½"',
    '27.5”',
    '27.5″',
    '27.5 “',
    '27.5’’',
    '27.5 Inches',
    '２７.５'
  ])('reads "%s" as 27.5 in', text => {
    expect(parseLength(text)).toEqual({ inches: 27.5, wasSnapped: false })
  })

  it.each([
    ['27.3', 'imperial', 27.25],
    ['27⅛', 'imperial', 27.25],
    ['27 1/3', 'imperial', 27.25],
    ['70', 'metric', 27.5],
    ['70 cm', 'imperial', 27.5]
  ])('snaps "%s" in %s units to %d in and reports it', (text, units, inches) => {
    expect(parseLength(text, units)).toEqual({ inches, wasSnapped: true })
  })

  it('prefers a typed unit to the units setting', () => {
    expect(parseLength('30 in', 'metric')).toEqual({ inches: 30, wasSnapped: false })
  })

  it.each(['5.9', '80.1', '0', '-27', '−27', '1/2', '9999999999'])('names the range for "%s"', text => {
    expect(parseLength(text).error).toContain('6–80 in')
  })

  it.each(['15.1', '203.3'])('names the range in centimeters for "%s"', text => {
    expect(parseLength(text, 'metric').error).toContain('15.2–203.2 cm')
  })

  it.each(['', ' ', 'abc', '27..5', '27 5', '27 1/0', '101/2', '2e1', '0x1B', '27 ft', 'in', '1'.repeat(100_000)])(
    'asks for a number for malformed text %#',
    text => {
      expect(parseLength(text).error).toBe('Type a number, like 27.5 or 27 1/2.')
    }
  )

  it.each(UNIT_SYSTEMS)('reads back every displayed %s value unchanged', units => {
    for (const range of Object.values(MEASUREMENT_RANGES)) {
      for (let stepIndex = 0; stepIndex < getStepCount(range); stepIndex++) {
        const inches = getStepInches(range, stepIndex)
        const text = formatMeasurementValue(inches, units)
        expect(parseMeasurement(text, range, units)).toEqual({ inches, wasSnapped: false })
      }
    }
  })

  it('returns a dial position or an error for any text', () => {
    const textArbitrary = fc.string({ unit: fc.constantFrom(...'0123456789.,/ -½cm"'), maxLength: 6 })
    fc.assert(
      fc.property(textArbitrary, fc.constantFrom(...UNIT_SYSTEMS), (text, units) => {
        const { error, inches } = parseLength(text, units)

        return error !== undefined || (Number.isInteger(inches * 4) && inches >= 6 && inches <= 80)
      }),
      { seed: 1, numRuns: 2000 }
    )
  })
})
