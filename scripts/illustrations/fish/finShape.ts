import {
  createFractions,
  createRange,
  createSpline,
  getDirection,
  getDistance,
  getItem,
  getLastItem,
  getPointAt,
  interpolate,
  interpolatePoints,
  movePoint,
  resampleCurve,
  reverseCurve,
  roundCorners,
  sliceCurve,
  type Point
} from '../curves'
import type { BodyShape } from './bodyShape'
import { parseCurve, parseLandmarks, parsePoints } from './points'
import type { Fin, FishDrawing } from './types'

export type FinShape = {
  fin: Fin
  isCaudal: boolean
  /** True for a fin on the back or the belly line, or the tail fin. */
  isMedian: boolean
  base: Point[]
  edge: Point[]
  front: Point[]
  rear: Point[]
  /** The visible outline, from one end of the base to the other. */
  contour: Point[]
  /** `contour`, closed through the body. */
  membrane: Point[]
  spines: Point[][]
  /** The position of each soft ray across the fin, from 0 to 1. */
  rayPositions: number[]
  /** The ray at `position` across the fin, from base to tip. */
  createRay: (position: number) => Point[]
}

const DEFAULT_ROUNDING = { rayed: 12, sickle: 3, fleshy: 6 }
const DEFAULT_RAY_COUNT = 16
/** Up to this many spines only stiffen the leading side of a soft fin, and its membrane barely dips between them. */
export const LEADING_SPINE_LIMIT = 3
const LEADING_NOTCH = 0.05
/** A single spine ends inside the fin's leading side, at this share of its length. */
const LONE_SPINE_LENGTH = 0.7
const ROW_NOTCH = 0.24
/** A side without its own points bulges outward by this share of its length. */
const SIDE_BOW = 0.07
/** How far a median fin reaches into the body, so that no gap shows. */
export const ROOT_DEPTH = 14

export function createFinShapes(drawing: FishDrawing, body: BodyShape): FinShape[] {
  const shapes = drawing.fins.map(fin => createFinShape(fin, body, false))
  if (!drawing.caudal) return shapes
  const base = `${body.blendX},0% ${body.blendX},100%`
  return [createFinShape({ ...drawing.caudal, base, layer: 'behind' }, body, true), ...shapes]
}

function createFinShape(fin: Fin, body: BodyShape, isCaudal: boolean): FinShape {
  const kind = fin.kind ?? 'rayed'
  const base = parseCurve(fin.base, body.project)
  const spineCount = fin.spines ?? 0
  const hasSpineRow = spineCount > LEADING_SPINE_LIMIT
  const edge = parseCurve(fin.edge, body.project)
  const tips = hasSpineRow ? spaceSpineTips(edge) : edge
  const isMedian = parseLandmarks(fin.base).every(({ y, isRelative }) => isRelative && (y === 0 || y === 100))

  const createSide = (position: 0 | 1, points: string | undefined): Point[] => {
    const root = getPointAt(base, position)
    const tip = getPointAt(edge, position)
    const controls = points ? parsePoints(points, body.project) : []
    // A stiff crescent rises straight from the narrow tail stalk; any other tail fin continues the body's outline.
    const bodyEnd = kind === 'sickle' && points ? [] : [getLastItem(position ? body.ventral : body.dorsal)]
    if (isCaudal) return createSpline([root, ...bodyEnd, ...controls, tip])
    const outward = getDirection(getPointAt(base, 1 - position), root)
    const bow = getDistance(root, tip) * (position === 1 && isMedian ? -SIDE_BOW / 2 : SIDE_BOW)
    return createSpline([
      root,
      ...(points ? controls : [movePoint(interpolatePoints(root, tip, 0.5), outward, bow)]),
      tip
    ])
  }
  const front = createSide(0, fin.front)
  const rear = createSide(1, fin.rear)

  // An exponent above 1 gathers the roots of the rays toward the front of the base.
  const spineGathering = spineCount > 0 && !hasSpineRow ? 1.35 : 1
  const gathering = kind === 'sickle' && isMedian && !isCaudal ? 2.2 : spineGathering
  // A Coons patch: a ray is the chord from base to edge, bent like the sides of the fin.
  const createRay = (position: number): Point[] => {
    const root = getPointAt(base, position ** gathering)
    const tip = getPointAt(tips, position)
    const getBend = (side: Point[], fraction: number): Point =>
      movePoint(getPointAt(side, fraction), interpolatePoints(getItem(side, 0), getLastItem(side), fraction), -1)
    const falloff = isCaudal || kind === 'sickle' ? 2.5 : 1
    return createFractions(14).map(fraction => {
      const point = movePoint(
        interpolatePoints(root, tip, fraction),
        getBend(front, fraction),
        (1 - position) ** falloff
      )
      return movePoint(point, getBend(rear, fraction), position ** falloff)
    })
  }

  const rayCount = fin.rays ?? (spineCount > 0 ? 0 : DEFAULT_RAY_COUNT)
  const defaultShare = (spineCount * 1.6) / (spineCount * 1.6 + rayCount)
  const share = rayCount > 0 && fin.spineShare ? fin.spineShare / 100 : defaultShare
  const spineStep = share / Math.max(1, rayCount > 0 ? spineCount : spineCount - 1)
  const spines = createRange(spineCount).map(index =>
    sliceCurve(createRay(index * spineStep), 0, spineCount > 1 ? 1 : LONE_SPINE_LENGTH)
  )

  const hasScallops = spineCount > 1
  const softContour = [
    ...(hasScallops ? [] : front),
    ...sliceCurve(tips, hasScallops ? share : 0, 1),
    ...reverseCurve(rear)
  ]
  const contour = [
    ...(hasScallops ? front : []),
    ...createScallops(
      rayCount > 0 && hasScallops ? [...spines, createRay(share)] : spines,
      fin.notch ?? (hasSpineRow ? ROW_NOTCH : LEADING_NOTCH)
    ),
    ...roundCorners(softContour, fin.rounding ?? DEFAULT_ROUNDING[kind])
  ]
  const inward = { x: 0, y: getPointAt(base, 0.5).y < body.project(getPointAt(base, 0.5).x, 0.5).y ? 1 : -1 }
  const getRootDepth = (x: number): number => (isMedian && !isCaudal ? Math.min(ROOT_DEPTH, body.getDepth(x) / 2) : 0)
  const root = base.map(point => movePoint(point, inward, getRootDepth(point.x)))
  return {
    fin,
    isCaudal,
    isMedian,
    base,
    edge,
    front,
    rear,
    contour,
    membrane: [...contour, ...reverseCurve(root)],
    spines,
    rayPositions: createFractions(rayCount).map(fraction => interpolate(share, 1, fraction)),
    createRay
  }
}

/** Resamples `edge` with little weight on its first climb, so that the short first spines rake back like the rest. */
function spaceSpineTips(edge: Point[]): Point[] {
  let progress = 0
  const unrolled = edge.map((point, index) => {
    const previous = getItem(edge, index - 1)
    const weight = interpolate(0.15, 1, (index / edge.length) ** 2)
    progress += Math.hypot(point.x - previous.x, (point.y - previous.y) * weight)
    return progress
  })
  return createFractions(edge.length).map(fraction =>
    getItem(
      edge,
      unrolled.findIndex(value => value >= fraction * progress)
    )
  )
}

/** The membrane's edge: it leaves each spine at the tip, sags, and meets the next spine below its tip. */
function createScallops(spines: Point[][], notch: number): Point[] {
  return spines.slice(1).flatMap((next, index) => {
    const spine = getItem(spines, index)
    const getBetween = (across: number, along: number): Point =>
      interpolatePoints(getPointAt(spine, along), getPointAt(next, along), across)
    const sag = createSpline([
      getLastItem(spine),
      getBetween(0.3, 1 - notch * 0.55),
      getBetween(0.7, 1 - notch * 0.95),
      getBetween(1, 1 - notch)
    ])
    return [...sag, ...resampleCurve(sliceCurve(next, 1 - notch, 1))]
  })
}
