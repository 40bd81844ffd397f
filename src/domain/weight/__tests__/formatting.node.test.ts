import { formatMeasurement, formatMeasurementRange, formatSize } from '../formatMeasurement'
import { formatPoundsAndOunces, formatWeight } from '../formatWeight'
import { MEASUREMENT_RANGES } from '../measurements'

describe('weights', () => {
  it.each([
    [15, '15.0 lb', '15 lb 0 oz', '6.8 kg'],
    [16, '16.0 lb', '16 lb 0 oz', '7.3 kg'],
    [9.6, '9.6 lb', '9 lb 10 oz', '4.4 kg'],
    [0.5, '0.5 lb', '0 lb 8 oz', '0.23 kg'],
    [0.1, '0.1 lb', '0 lb 2 oz', '0.05 kg'],
    [2.1, '2.1 lb', '2 lb 2 oz', '0.95 kg'],
    [2.2, '2.2 lb', '2 lb 3 oz', '1.0 kg'],
    [9.9, '9.9 lb', '9 lb 14 oz', '4.5 kg'],
    [62.5, '62.5 lb', '62 lb 8 oz', '28.4 kg'],
    [312.5, '312.5 lb', '312 lb 8 oz', '141.8 kg']
  ])('formats %d lb as %s, %s and %s', (weightLb, ...expected) => {
    expect([
      formatWeight(weightLb, 'imperial'),
      formatPoundsAndOunces(weightLb),
      formatWeight(weightLb, 'metric')
    ]).toEqual(expected)
  })
})

describe('measurements', () => {
  it.each([
    [30, '30 in', '76.2 cm'],
    [27.25, '27¼ in', '69.2 cm'],
    [27.5, '27½ in', '69.9 cm'],
    [27.75, '27¾ in', '70.5 cm'],
    [7.5, '7½ in', '19.1 cm'],
    [50, '50 in', '127.0 cm']
  ])('formats %d in as %s and %s', (inches, ...expected) => {
    expect([formatMeasurement(inches, 'imperial'), formatMeasurement(inches, 'metric')]).toEqual(expected)
  })

  it('formats the length range in centimeters', () => {
    expect(formatMeasurementRange(MEASUREMENT_RANGES.length, 'metric')).toBe('15.2–203.2 cm')
  })

  it('formats a size as length × girth', () => {
    expect(formatSize({ lengthIn: 27.5, girthIn: 15 }, 'imperial')).toBe('27½ × 15 in')
  })
})
