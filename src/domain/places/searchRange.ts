import type { RadiusMi } from '../settings/settings'
import { getBoundsAround, GULF_COAST_BOUNDS, type Bounds, type Coordinates } from './geodesy'

export type SearchRange = RadiusMi | 'all'

// Keeps the ring, or the outermost pins, clear of the map's edges.
const CAMERA_PADDING = 1.12

// A single spot beside the user would otherwise zoom to a few yards.
const MIN_CAMERA_RADIUS_MI = 5

/** The area to show for `range`: the Gulf coast without a position, and the user with every item for `all`. */
export function getCameraBounds(position: Coordinates | null, range: SearchRange, items: Coordinates[]): Bounds {
  if (!position) return { ...GULF_COAST_BOUNDS }
  if (range !== 'all') return getBoundsAround(position, range * CAMERA_PADDING)

  let { west, south, east, north } = getBoundsAround(position, MIN_CAMERA_RADIUS_MI)
  for (const { lat, lng } of items) {
    if (lng < west) west = lng
    if (lng > east) east = lng
    if (lat < south) south = lat
    if (lat > north) north = lat
  }
  const lngPadding = (east - west) * (CAMERA_PADDING - 1)
  const latPadding = (north - south) * (CAMERA_PADDING - 1)

  return { west: west - lngPadding, south: south - latPadding, east: east + lngPadding, north: north + latPadding }
}
