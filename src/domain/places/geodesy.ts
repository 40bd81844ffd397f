export type Coordinates = { lat: number; lng: number }

export type Bounds = { west: number; south: number; east: number; north: number }

const EARTH_RADIUS_MI = 3958.7613

export const RADIANS_PER_DEGREE = Math.PI / 180

/** Along a meridian. */
export const MILES_PER_DEGREE = EARTH_RADIUS_MI * RADIANS_PER_DEGREE

/** The coast from Brownsville to Key Largo, with room for markers at both ends. */
export const GULF_COAST_BOUNDS: Bounds = { west: -99, south: 24, east: -79, north: 32 }

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const

export type CompassPoint = (typeof COMPASS_POINTS)[number]

/** Great-circle distance by the haversine formula. */
export function calculateDistanceMi(from: Coordinates, to: Coordinates): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2)
  const lngSine = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2)
  const haversine =
    latSine * latSine +
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE) * lngSine * lngSine

  return 2 * EARTH_RADIUS_MI * Math.asin(Math.sqrt(haversine > 1 ? 1 : haversine))
}

/** The initial great-circle bearing, relative to true north. */
export function getCompassPoint(from: Coordinates, to: Coordinates): CompassPoint {
  const fromLat = from.lat * RADIANS_PER_DEGREE
  const toLat = to.lat * RADIANS_PER_DEGREE
  const lngDelta = (to.lng - from.lng) * RADIANS_PER_DEGREE
  const bearing = Math.atan2(
    Math.sin(lngDelta) * Math.cos(toLat),
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lngDelta)
  )

  return COMPASS_POINTS.at(Math.round((bearing / (2 * Math.PI)) * COMPASS_POINTS.length)) ?? 'N'
}

// Web Mercator's limit. Longitude spans and projected coordinates diverge toward the poles.
const MAX_MAP_LAT = 85

export function clampMapLat(lat: number): number {
  return Math.max(-MAX_MAP_LAT, Math.min(MAX_MAP_LAT, lat))
}

export function getBoundsAround(center: Coordinates, radiusMi: number): Bounds {
  const lat = clampMapLat(center.lat)
  const latSpan = radiusMi / MILES_PER_DEGREE
  const lngSpan = latSpan / Math.cos(lat * RADIANS_PER_DEGREE)

  return { west: center.lng - lngSpan, south: lat - latSpan, east: center.lng + lngSpan, north: lat + latSpan }
}
