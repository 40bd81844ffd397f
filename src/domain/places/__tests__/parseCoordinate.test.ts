import fc from 'fast-check'

import { formatDecimalDegrees, formatDegreesMinutes } from '../formatCoordinates'
import { parseCoordinate, splitCoordinatePair } from '../parseCoordinate'

function parsePair(text) {
  const texts = splitCoordinatePair(text)
  return texts && [parseCoordinate(texts.lat, 'lat').degrees, parseCoordinate(texts.lng, 'lng').degrees]
}

describe('parseCoordinate', () => {
  it.each([
    ['29.5', 'lat', 29.5],
    ['29,5', 'lat', 29.5],
    [' +29.5°\u00A0', 'lat', 29.5],
    ['\u202A29.5\u202C', 'lat', 29.5],
    ['29.5 s', 'lat', -29.5],
    ['N29 30.000', 'lat', 29.5],
    ['Lat: 29.5 North', 'lat', 29.5],
    ['29°30′36″N', 'lat', 29.51],
    ['29º 30’ 36”', 'lat', 29.51],
    ["29*30'36''", 'lat', 29.51],
    ['29:30:36', 'lat', 29.51],
    ['29-30.6N', 'lat', 29.51],
    ["29°30'.600N", 'lat', 29.51],
    ['29°30ʹ36ʺN', 'lat', 29.51],
    [`29 deg 30' 36.00" N`, 'lat', 29.51],
    ['29.5,', 'lat', 29.5],
    ['29.5 N.', 'lat', 29.5],
    ['-0 30', 'lat', -0.5],
    ['90', 'lat', 90],
    ['−87.2', 'lng', -87.2],
    ['87 12.500 W', 'lng', -87.20833],
    ['87 12,500 W', 'lng', -87.20833],
    ["W 087°12.500'", 'lng', -87.20833],
    ['-87 12 30', 'lng', -87.20833],
    ['-87.2 W', 'lng', -87.2],
    ['-180', 'lng', -180]
  ])('reads %s as a %s of %d', (text, axis, expected) => {
    expect(parseCoordinate(text, axis)).toEqual({ degrees: expect.closeTo(expected, 5) })
  })

  it.each([
    ['  ', 'lat', 'Enter a latitude.'],
    ['90.01', 'lat', 'between -90 and 90'],
    ['90 00 01', 'lat', 'between -90 and 90'],
    ['2930.500', 'lat', 'between -90 and 90'],
    ['-180.1', 'lng', 'between -180 and 180'],
    ['29 60', 'lat', 'Minutes must be under 60'],
    ['29 30 60', 'lat', 'Seconds must be under 60'],
    ['29 30 500', 'lat', 'decimal point is missing'],
    ['29 30 050', 'lat', 'decimal point is missing'],
    ['29 050', 'lat', 'decimal point is missing'],
    ['29 30 30s', 'lat', 'seconds or south'],
    ['29.5 30', 'lat', 'Only the last number'],
    ['87.2 W', 'lat', 'N or S, not W'],
    ['-87.2 E', 'lng', 'disagree'],
    ['+87.2 W', 'lng', 'disagree'],
    ['N 29 S', 'lat', 'one direction letter'],
    ['29° 30"', 'lat', 'Write one latitude'],
    ["30'", 'lat', 'Write one latitude'],
    ['29.30.500', 'lat', 'Write one latitude'],
    ['29.5, -87.2', 'lat', 'Write one latitude'],
    ['1e1', 'lng', 'Write one longitude'],
    ['1'.repeat(101), 'lng', 'too long']
  ])('refuses %s as a %s', (text, axis, cause) => {
    expect(parseCoordinate(text, axis)).toEqual({ error: expect.stringContaining(cause) })
  })

  it('returns an error or degrees in range for any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...`0123456789 .,-°'"NSEW`) }), text => {
        const result = parseCoordinate(text, 'lat')
        expect('error' in result || Math.abs(result.degrees) <= 90).toBe(true)
      }),
      { seed: 1, numRuns: 500 }
    )
  })
})

describe('splitCoordinatePair', () => {
  it.each([
    '29.5, -87.2',
    '29.5,-87.2',
    '29.5 -87.2',
    '29.5\n-87.2',
    '(29.5, -87.2)',
    '29,5; -87,2',
    '29,5, -87,2',
    '29,5 -87,2',
    '29,5,-87,2',
    '29.5, −87.2',
    '“29.5, -87.2”',
    '(29.5, -87.2).',
    '29.5N87.2W',
    'N29.5W87.2',
    'N 29°30,000’\nW 087°12,000’',
    '29 30 00 -87 12 00',
    'N29 30.000 W87 12.000',
    `29°30'00.0"N 87°12'00.0"W`,
    '87.2 W, 29.5 N',
    'Latitude: 29.5 Longitude: -87.2',
    'lon -87.2, lat 29.5'
  ])('reads %j as both coordinates', text => {
    expect(parsePair(text)).toEqual([expect.closeTo(29.5, 5), expect.closeTo(-87.2, 5)])
  })

  it('splits two decimals that only a space separates', () => expect(parsePair('29.5 87.2')).toEqual([29.5, 87.2]))

  it.each(['29,5', '29 30', '29 75', '87 12,500 W', '29,5,87', '29 30 15 10', '29.5 W 87.2', '95, -87', ''])(
    'does not split %j, which is single, ambiguous or invalid',
    text => expect(splitCoordinatePair(text)).toBeNull()
  )

  it.each([
    '29, 5',
    '29. 5',
    '29, 87',
    '29, 30.500',
    '87, 12.500 W',
    'W 87,12.500',
    '29 - 30.5',
    '29 30, 50',
    '29,30,30',
    '29 1/2'
  ])('does not split %j, which could be one coordinate with a stray separator', text =>
    expect(splitCoordinatePair(text)).toBeNull()
  )

  it.each([formatDecimalDegrees, formatDegreesMinutes])('reads back what %p shows', format => {
    const createDegrees = max => fc.integer({ min: -max * 1e6, max: max * 1e6 }).map(value => value / 1e6)
    fc.assert(
      fc.property(createDegrees(90), createDegrees(180), (lat, lng) => {
        expect(parsePair(format({ lat, lng }))).toEqual([expect.closeTo(lat, 4), expect.closeTo(lng, 4)])
      }),
      { seed: 1 }
    )
  })
})
