import { geoMercator, geoPath } from 'd3-geo'
import { filter, filterWeight, presimplify, simplify } from 'topojson-simplify'

import { JURISDICTION_NAMES } from '@/domain/documents/jurisdictions'
import { GULF_STATES } from '@/domain/places/place'

import { getRegions, readTopology } from './atlas'

const BOX_SIZE = 100

// In square degrees. Finer detail and smaller islands are under a pixel at icon size.
const MIN_VERTEX_AREA = 0.002
const MIN_ISLAND_AREA = 0.01

/** State code to an SVG path that is centered in a square of BOX_SIZE. */
export function buildStateOutlines(): Record<string, string> {
  const simplified = simplify(presimplify(readTopology('us-atlas/states-10m.json')), MIN_VERTEX_AREA)
  const states = getRegions(filter(simplified, filterWeight(simplified, MIN_ISLAND_AREA)), 'states').features

  return Object.fromEntries(
    GULF_STATES.map(code => {
      const state = states.find(({ properties }) => properties.name === JURISDICTION_NAMES[code])
      if (!state) throw new Error(`us-atlas has no state named ${JURISDICTION_NAMES[code]}`)

      return [code, geoPath(geoMercator().fitSize([BOX_SIZE, BOX_SIZE], state)).digits(1)(state) ?? '']
    })
  )
}
