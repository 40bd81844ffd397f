import path from 'node:path'

import type { Position } from 'geojson'
import { mesh } from 'topojson-client'
import { presimplify } from 'topojson-simplify'
import type { GeometryCollection } from 'topojson-specification'
import { z } from 'zod'

import type { ChartData, ChartTile, Town } from '@/domain/places/chart/chartData'
import {
  CHART_BOUNDS,
  containsPoint,
  projectBounds,
  projectCoordinates,
  TILED_AREA,
  type Rectangle
} from '@/domain/places/chart/projection'
import type { Bounds } from '@/domain/places/geodesy'

import { readTable } from '../../content/readTable'
import { readTopology } from '../atlas'
import { readGshhg } from './readGshhg'
import { tracePath } from './tracePath'

/** The smallest Visvalingam triangle and the smallest island or lake to keep, in square chart units (100 is 1 km²). */
type Tolerance = { vertexArea: number; ringArea: number }

const DETAIL: Tolerance = { vertexArea: 4.5, ringArea: 20 }
const OVERVIEW: Tolerance = { vertexArea: 160, ringArea: 500 }
const NEIGHBORING: Tolerance = { vertexArea: 1200, ringArea: 8000 }
const BANDS: Tolerance = { vertexArea: 2500, ringArea: 300 }
const DISTANT: Tolerance = { vertexArea: 25_000, ringArea: 200_000 }

// Rivers and borders are an order of magnitude less precise than the shoreline.
const MIN_LINE_VERTEX_AREA = 30

// The five states' Gulf coast, where nearly all of the byte budget goes.
const COAST_BOUNDS: Bounds[] = [
  { west: -98.2, south: 25.7, east: -96, north: 29.3 },
  { west: -96, south: 28, east: -82.2, north: 31.2 },
  { west: -83.2, south: 24.3, east: -81.4, north: 28 },
  { west: -81.4, south: 24.3, east: -80.2, north: 26.1 }
]

const COAST_RECTANGLES = COAST_BOUNDS.map(projectBounds)

const TILE_SIZE = 1000

// Hides the antialiased seam between two tiles.
const TILE_OVERLAP = 8

// Coordinates are from GeoNames, or from the places table for a town that GeoNames' list of cities lacks.
const townRowSchema = z.object({ name: z.string().min(1), lat: z.coerce.number(), lng: z.coerce.number() })

function isOnCoast([x = 0, y = 0]: Position): boolean {
  return COAST_RECTANGLES.some(rectangle => containsPoint(rectangle, { x, y }))
}

function getTolerance([x = 0, y = 0]: Position, coastTolerance: Tolerance): Tolerance {
  if (isOnCoast([x, y])) return coastTolerance

  return containsPoint(TILED_AREA, { x, y }) ? NEIGHBORING : DISTANT
}

/** Positive for a ring that runs clockwise on screen. */
function calculateSignedArea(ring: Position[]): number {
  return ring.reduce((area, [x = 0, y = 0], index) => {
    const [previousX = 0, previousY = 0] = ring.at(index - 1) ?? []
    return area + (previousX * y - x * previousY) / 2
  }, 0)
}

/** Appends the Visvalingam area to each point. */
function weighPoints(lines: Position[][]): Position[][] {
  return presimplify({ type: 'Topology', objects: {}, arcs: lines }).arcs
}

function simplifyRings(rings: Position[][], coastTolerance: Tolerance): Position[][] {
  return rings
    .filter(ring => Math.abs(calculateSignedArea(ring)) >= getTolerance(ring[0] ?? [], coastTolerance).ringArea)
    .map(ring => ring.filter(point => (point[2] ?? 0) >= getTolerance(point, coastTolerance).vertexArea))
    .filter(ring => ring.length > 3)
}

function simplifyLines(lines: Position[][], coastTolerance: Tolerance): Position[][] {
  return lines.map(line =>
    line.filter(
      point => (point[2] ?? 0) >= Math.max(MIN_LINE_VERTEX_AREA, getTolerance(point, coastTolerance).vertexArea)
    )
  )
}

function cutTile(rectangle: Rectangle, rings: Position[][], rivers: Position[][]): ChartTile {
  return {
    ...rectangle,
    landPath: tracePath({ type: 'Polygon', coordinates: rings }, rectangle),
    riversPath: tracePath({ type: 'MultiLineString', coordinates: rivers }, rectangle)
  }
}

function listTileRectangles(area: Rectangle): Rectangle[] {
  const rectangles: Rectangle[] = []
  const size = TILE_SIZE + TILE_OVERLAP
  for (let y = Math.floor(area.y); y < area.y + area.height; y += TILE_SIZE) {
    for (let x = Math.floor(area.x); x < area.x + area.width; x += TILE_SIZE)
      rectangles.push({ x, y, width: size, height: size })
  }

  return rectangles
}

function traceStateBorders(): string {
  const topology = readTopology('us-atlas/states-10m.json')
  const borders = mesh(topology, topology.objects.states as GeometryCollection, (a, b) => a !== b).coordinates.map(
    line => line.map(([lng = 0, lat = 0]) => projectCoordinates({ lat, lng })).map(({ x, y }) => [x, y])
  )

  return tracePath(
    { type: 'MultiLineString', coordinates: simplifyLines(weighPoints(borders), OVERVIEW) },
    projectBounds(CHART_BOUNDS)
  )
}

function readTowns(): Town[] {
  return readTable(path.join(__dirname, 'towns.csv'), townRowSchema).map(town => {
    const { x, y } = projectCoordinates(town)
    return { name: town.name, x: Math.round(x), y: Math.round(y) }
  })
}

export function buildChart(gshhgDirectory: string): ChartData {
  // The clipper tells land from water by winding: land runs clockwise and lakes counterclockwise.
  const rings = weighPoints(
    readGshhg(gshhgDirectory, 'gshhs').map(({ level, points }) =>
      calculateSignedArea(points) > 0 === (level % 2 === 1) ? points : points.reverse()
    )
  )
  const rivers = weighPoints(
    readGshhg(gshhgDirectory, 'rivers')
      .map(river => river.points)
      .filter(points => points.some(isOnCoast))
  )
  const detailRings = simplifyRings(rings, DETAIL)
  const detailRivers = simplifyLines(rivers, DETAIL)

  return {
    bandsPath: tracePath({ type: 'Polygon', coordinates: simplifyRings(rings, BANDS) }, projectBounds(CHART_BOUNDS)),
    stateBordersPath: traceStateBorders(),
    overview: cutTile(projectBounds(CHART_BOUNDS), simplifyRings(rings, OVERVIEW), simplifyLines(rivers, OVERVIEW)),
    tiles: listTileRectangles(TILED_AREA)
      .map(rectangle => cutTile(rectangle, detailRings, detailRivers))
      .filter(tile => tile.landPath !== ''),
    towns: readTowns()
  }
}
