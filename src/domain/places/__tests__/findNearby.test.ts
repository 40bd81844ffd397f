import fc from 'fast-check'

import { findNearby, findSmallestRadius } from '../findNearby'
import { formatDegreesMinutes, formatDistanceAndDirection } from '../formatCoordinates'
import { calculateDistanceMi, getCompassPoint } from '../geodesy'

const origin = { lat: 29, lng: -87 }

describe('calculateDistanceMi', () => {
  it('gives a quarter of the circumference from the equator to a pole', () => {
    expect(calculateDistanceMi({ lat: 0, lng: 0 }, { lat: 90, lng: 0 })).toBeCloseTo(6218.4, 1)
  })

  it('crosses the antimeridian the short way', () => {
    expect(calculateDistanceMi({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(69.1, 1)
  })
})

describe('findNearby', () => {
  it('agrees with a plain filter and sort', () => {
    const offset = fc.integer({ min: -200, max: 200 }).map(value => value / 100)
    const items = fc.array(fc.tuple(offset, offset).map(([lat, lng]) => ({ lat: 29 + lat, lng: -87 + lng })))
    const measure = item => calculateDistanceMi(origin, item)

    fc.assert(
      fc.property(items, fc.constantFrom(10, 100, Infinity), (places, radiusMi) => {
        const expected = places
          .map(measure)
          .filter(distanceMi => distanceMi <= radiusMi)
          .sort((a, b) => a - b)
        expect(findNearby(places, origin, radiusMi).map(measure)).toEqual(
          expected.map(value => expect.closeTo(value, 4))
        )
      }),
      { seed: 1 }
    )
  })

  it('keeps the given order for equal distances', () => {
    const places = ['a', 'b', 'c'].map(id => ({ id, lat: 29.1, lng: -87 }))
    expect(findNearby(places, origin, 10)).toEqual(places)
  })
})

describe('findSmallestRadius', () => {
  it('skips the radii that are empty', () => expect(findSmallestRadius([{ lat: 29.5, lng: -87 }], origin)).toBe(50))

  it('finds none beyond 100 mi', () => expect(findSmallestRadius([{ lat: 31, lng: -87 }], origin)).toBeUndefined())
})

describe('getCompassPoint', () => {
  it.each([
    [1, 0, 'N'],
    [1, -0.1, 'N'],
    [1, 1, 'NE'],
    [0, 1, 'E'],
    [-1, 0.1, 'S'],
    [-1, -0.1, 'S'],
    [-1, -1, 'SW'],
    [1, -1, 'NW']
  ])('names an offset of %d, %d degrees %s', (lat, lng, expected) => {
    expect(getCompassPoint(origin, { lat: 29 + lat, lng: -87 + lng })).toBe(expected)
  })
})

describe('formatting', () => {
  it.each([
    [29.1, 'imperial', '6.9 mi N'],
    [28.5, 'imperial', '35 mi S'],
    [29.1, 'metric', '11 km N'],
    [29.0001, 'imperial', 'Right here']
  ])('describes latitude %d in %s units as %s', (lat, units, expected) => {
    expect(formatDistanceAndDirection(origin, { lat, lng: -87 }, units)).toBe(expected)
  })

  it('carries rounded minutes into the degrees', () => {
    expect(formatDegreesMinutes({ lat: 29.999999, lng: -87.05 })).toBe("30° 00.000' N, 87° 03.000' W")
  })
})
