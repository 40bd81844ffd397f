import fc from 'fast-check'

import { clusterPins, MARKER_SPACING } from '../chart/clusterPins'
import { projectCoordinates, unprojectPoint } from '../chart/projection'

const area = { x: 0, y: 0, width: 500, height: 500 }
const pinsArbitrary = fc
  .array(fc.record({ x: fc.nat(500), y: fc.nat(500) }), { size: 'medium' })
  .map(points => points.map((point, index) => ({ ...point, id: String(index), name: '' })))

describe('clusterPins', () => {
  it('puts every pin in exactly one cluster', () => {
    fc.assert(
      fc.property(pinsArbitrary, pins => {
        const ids = clusterPins(pins, area, 0.5).flatMap(cluster => cluster.pins.map(pin => pin.id))
        expect(ids.sort()).toEqual(pins.map(pin => pin.id).sort())
      }),
      { seed: 1 }
    )
  })

  it('never lets two markers overlap', () => {
    fc.assert(
      fc.property(pinsArbitrary, pins => {
        const clusters = clusterPins(pins, area, 0.5)
        const gaps = clusters.flatMap((a, index) => clusters.slice(0, index).map(b => Math.hypot(a.x - b.x, a.y - b.y)))
        expect(Math.min(...gaps) * 0.5).toBeGreaterThanOrEqual(MARKER_SPACING)
      }),
      { seed: 1 }
    )
  })

  it('keeps its markers when a GPS fix reorders the pins', () => {
    const listMarkerIds = pins => clusterPins(pins, area, 0.5).map(cluster => cluster.id)
    fc.assert(
      fc.property(pinsArbitrary, pins => expect(listMarkerIds([...pins].reverse())).toEqual(listMarkerIds(pins))),
      { seed: 1 }
    )
  })

  it('leaves out pins beyond the area', () =>
    expect(clusterPins([{ x: 501, y: 0, id: 'a', name: '' }], area, 1)).toEqual([]))
})

it('unprojects a projected position to where it was', () => {
  expect(unprojectPoint(projectCoordinates({ lat: 29.5, lng: -87.2 }))).toEqual({
    lat: expect.closeTo(29.5, 8),
    lng: expect.closeTo(-87.2, 8)
  })
})
