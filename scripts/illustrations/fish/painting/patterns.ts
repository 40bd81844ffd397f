import {
  containsPoint,
  createEllipse,
  createRange,
  createRibbon,
  createSpline,
  getBounds,
  getDirection,
  getDistance,
  getItem,
  interpolatePoints,
  movePoint,
  resampleCurve,
  rotatePoints,
  roundCorners,
  type Point
} from '../../curves'
import { getNoise, roughenPoints, type Random } from '../../random'
import type { MarkShape } from '../types'

export type ShapeOf<Kind> = Extract<MarkShape, { kind: Kind }>

type Disc = Point & { radius: number }

/** Rejection sampling gives up after this many attempts for each requested point. */
const ATTEMPTS_PER_POINT = 25

function scatterDiscs(
  region: Point[],
  count: number,
  random: Random,
  getRadius: () => number,
  gap: number,
  stretch = 1
): Disc[] {
  const polygon = resampleCurve(region, 10)
  const { left, top, right, bottom } = getBounds(polygon)
  const discs: Disc[] = []
  for (let attempt = 0; attempt < count * ATTEMPTS_PER_POINT && discs.length < count; attempt += 1) {
    const disc = { x: random(left, right), y: random(top, bottom), radius: getRadius() }
    const overlaps = (other: Disc): boolean =>
      ((disc.x - other.x) / stretch) ** 2 + (disc.y - other.y) ** 2 < Math.max(0, disc.radius + other.radius + gap) ** 2
    if (containsPoint(polygon, disc) && !discs.some(overlaps)) discs.push(disc)
  }
  return discs
}

export function createSpots(mark: ShapeOf<'spots'>, region: Point[], random: Random): Point[][] {
  const { count, radius, gap = radius[1], stretch = 1, angle = 0 } = mark
  return scatterDiscs(region, count, random, () => random(...radius), gap, stretch).map(disc => {
    const spot = createEllipse(disc, disc.radius * stretch * random(0.92, 1.12), disc.radius)
    return roughenPoints(rotatePoints(spot, disc, angle + random(-14, 14)), disc.radius * 0.12)
  })
}

/** Overlapping dabs wherever a noise field is above the threshold. */
export function createMottling(mark: ShapeOf<'mottling'>, region: Point[], random: Random): Point[][] {
  const { size, coverage = 0.4, stretch = 1.3 } = mark
  const polygon = resampleCurve(region, 10)
  const { left, top, right, bottom } = getBounds(polygon)
  const step = Math.max(3, size / 5)
  const offset = random(0, 100)
  const threshold = (0.5 - coverage) * 1.5
  return createRange((right - left) / step).flatMap(column =>
    createRange((bottom - top) / step).flatMap(row => {
      const center = { x: left + (column + random()) * step, y: top + (row + random()) * step }
      const x = center.x / size / stretch + offset
      const y = center.y / size
      const excess = getNoise(x, y) + 0.5 * getNoise(x * 2.3, y * 2.3 + offset) - threshold
      return excess > 0 && containsPoint(polygon, center)
        ? [createEllipse(center, step * Math.min(1.2, 0.45 + excess * 2.5))]
        : []
    })
  )
}

export function createVermiculation(mark: ShapeOf<'vermiculation'>, region: Point[], random: Random): Point[][] {
  const { count, length, width } = mark
  const step = Math.max(4, width * 1.3)
  const occupied: Point[] = []
  const isFree = (point: Point): boolean => occupied.every(other => getDistance(point, other) > width * 1.9)
  return scatterDiscs(region, count, random, () => width, width).flatMap(start => {
    const path: Point[] = []
    let point: Point = start
    let heading = random(-1, 1) + (random() < 0.5 ? 0 : Math.PI)
    let turn = 0
    const stepCount = (length * random(0.6, 1.3)) / step
    while (path.length < stepCount && isFree(point)) {
      path.push(point)
      turn = turn * 0.5 + random(-0.8, 0.8)
      heading += turn
      point = movePoint(point, { x: Math.cos(heading), y: Math.sin(heading) }, step)
    }
    if (path.length < 2) return []
    occupied.push(...path)
    return [createRibbon(createSpline(path), [width * 0.6, width * 1.1, width * 0.6])]
  })
}

/** Voronoi cells with rounded corners, or the net of lines between them. */
export function createReticulation(mark: ShapeOf<'reticulation'>, region: Point[], random: Random): Point[][] {
  const { size, width, stretch = 1, fillsCells } = mark
  const squeezed = region.map(({ x, y }) => ({ x: x / stretch, y }))
  const { left, top, right, bottom } = getBounds(squeezed)
  const sites = scatterDiscs(squeezed, ((right - left) * (bottom - top)) / size ** 2, random, () => size * 0.38, 0)
  return sites.flatMap(site => {
    const cell = sites
      .filter(other => other !== site && getDistance(site, other) < size * 2.5)
      .reduce(
        (polygon, other) => cutPolygon(polygon, site, other, fillsCells ? width / 2 : 0),
        createEllipse(site, size * 0.85)
      )
      .map(({ x, y }) => ({ x: x * stretch, y }))
    if (cell.length < 3) return []
    const loop = [...cell, getItem(cell, 0)]
    if (fillsCells) return [roundCorners(loop, size / 5)]
    return cell.map((point, index) => createRibbon([point, getItem(loop, index + 1)], [width]))
  })
}

/** Keeps the part of `polygon` on the side of `site`, at least `inset` from its bisector with `other`. */
function cutPolygon(polygon: Point[], site: Point, other: Point, inset: number): Point[] {
  const direction = getDirection(site, other)
  const limit = getDistance(site, other) / 2 - inset
  const getExcess = ({ x, y }: Point): number => (x - site.x) * direction.x + (y - site.y) * direction.y - limit
  return polygon.flatMap((point, index) => {
    const next = getItem(polygon, (index + 1) % polygon.length)
    const excess = getExcess(point)
    const nextExcess = getExcess(next)
    const crossing = excess * nextExcess < 0 ? [interpolatePoints(point, next, excess / (excess - nextExcess))] : []
    return excess <= 0 ? [point, ...crossing] : crossing
  })
}
