import { clampMapLat, MILES_PER_DEGREE, RADIANS_PER_DEGREE, type Bounds, type Coordinates } from '../geodesy'

export type Point = { x: number; y: number }

export type Rectangle = Point & { width: number; height: number }

// One chart unit is about 100 m, the resolution of the coastline source, so that path coordinates are integers.
const UNITS_PER_DEGREE = 1000

/** The area for which the chart has a coastline. */
export const CHART_BOUNDS: Bounds = { west: -106, south: 6, east: -72, north: 46 }

function getMercatorY(lat: number): number {
  return Math.asinh(Math.tan(clampMapLat(lat) * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE
}

const ORIGIN_Y = getMercatorY(CHART_BOUNDS.north)

/** Mercator, in chart units from the northwest corner of CHART_BOUNDS. */
export function projectCoordinates({ lat, lng }: Coordinates): Point {
  return { x: (lng - CHART_BOUNDS.west) * UNITS_PER_DEGREE, y: (ORIGIN_Y - getMercatorY(lat)) * UNITS_PER_DEGREE }
}

export function unprojectPoint({ x, y }: Point): Coordinates {
  return {
    lat: Math.atan(Math.sinh((ORIGIN_Y - y / UNITS_PER_DEGREE) * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE,
    lng: CHART_BOUNDS.west + x / UNITS_PER_DEGREE
  }
}

export function projectBounds({ west, south, east, north }: Bounds): Rectangle {
  const topLeft = projectCoordinates({ lat: north, lng: west })
  const bottomRight = projectCoordinates({ lat: south, lng: east })

  return { ...topLeft, width: bottomRight.x - topLeft.x, height: bottomRight.y - topLeft.y }
}

export function unprojectRectangle({ x, y, width, height }: Rectangle): Bounds {
  const { lat: north, lng: west } = unprojectPoint({ x, y })
  const { lat: south, lng: east } = unprojectPoint({ x: x + width, y: y + height })

  return { west, south, east, north }
}

export function getUnitsPerMile(lat: number): number {
  return UNITS_PER_DEGREE / MILES_PER_DEGREE / Math.cos(clampMapLat(lat) * RADIANS_PER_DEGREE)
}

/** The area that detailed tiles cover. */
export const TILED_AREA = projectBounds({ west: -100, south: 22, east: -78, north: 33 })

export function containsPoint({ x, y, width, height }: Rectangle, point: Point): boolean {
  return point.x >= x && point.x <= x + width && point.y >= y && point.y <= y + height
}

export function containsRectangle(outer: Rectangle, inner: Rectangle): boolean {
  return containsPoint(outer, inner) && containsPoint(outer, { x: inner.x + inner.width, y: inner.y + inner.height })
}

export function doRectanglesOverlap(a: Rectangle, b: Rectangle): boolean {
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height
}

export function isNearGulf({ lat, lng }: Coordinates): boolean {
  return lng > CHART_BOUNDS.west && lng < CHART_BOUNDS.east && lat > CHART_BOUNDS.south && lat < CHART_BOUNDS.north
}
