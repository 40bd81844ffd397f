import { readFileSync } from 'node:fs'

import { geoArea } from 'd3-geo'
import type { FeatureCollection, MultiPolygon, Polygon } from 'geojson'
import { feature } from 'topojson-client'
import type { GeometryCollection, Objects, Topology } from 'topojson-specification'

export type Regions = FeatureCollection<Polygon | MultiPolygon, { name: string }>

export function readTopology(modulePath: string): Topology<Objects<object>> {
  return JSON.parse(readFileSync(require.resolve(modulePath), 'utf8'))
}

export function getRegions(topology: Topology, objectName: string): Regions {
  return feature(topology, topology.objects[objectName] as GeometryCollection) as Regions
}

export function readWorldLand(): MultiPolygon {
  const polygons = getRegions(readTopology('world-atlas/land-10m.json'), 'land').features.flatMap(({ geometry }) =>
    geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates
  )

  // A few rings of world-atlas have reversed winding, which d3-geo reads as covering most of the sphere.
  return {
    type: 'MultiPolygon',
    coordinates: polygons.filter(coordinates => geoArea({ type: 'Polygon', coordinates }) < Math.PI)
  }
}
