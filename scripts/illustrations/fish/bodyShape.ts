import {
  clamp,
  createRange,
  createSpline,
  getBounds,
  getItem,
  getLastItem,
  interpolate,
  resampleCurve,
  reverseCurve,
  roundCorners,
  type Bounds,
  type Point
} from '../curves'
import { mirrorPoints, parseCurve, parseLandmarks, type Projection } from './points'
import type { FishDrawing } from './types'

export type BodyShape = {
  dorsal: Point[]
  ventral: Point[]
  /** Closed, with the notch of an open mouth. */
  outline: Point[]
  bounds: Bounds
  project: Projection
  getDepth: (x: number) => number
  deepestX: number
  /** Where the body starts to fade into the tail fin. */
  blendX: number
  lineColor: string
}

export const DEFAULT_LIP_THICKNESS = 7
const DEFAULT_TAIL_BLEND = 52

/** The tail end bulges into the fin by this share of its depth, as the scaled base of a real tail does. */
export const TAIL_BULGE = 0.3

export function createBodyShape({ body, head }: FishDrawing): BodyShape {
  const dorsal = createSpline(parseLandmarks(body.dorsal))
  const ventral = body.ventral ? createSpline(parseLandmarks(body.ventral)) : mirrorPoints(dorsal)
  const envelope = [...dorsal, ...reverseCurve(ventral), getItem(dorsal, 0)]
  const bounds = getBounds(envelope)
  const columns = measureColumns(envelope, bounds)
  const project: Projection = (x, level) => {
    const position = clamp(x - Math.ceil(bounds.left), 0, columns.length - 1)
    const getY = (index: number): number =>
      interpolate(getItem(columns, index).top, getItem(columns, index).bottom, level)
    return { x, y: interpolate(getY(Math.floor(position)), getY(Math.floor(position) + 1), position % 1) }
  }
  const getDepth = (x: number): number => project(x, 1).y - project(x, 0).y
  const deepestX = createRange(columns.length)
    .map(index => Math.ceil(bounds.left) + index)
    .reduce((deepest, x) => (getDepth(x) > getDepth(deepest) ? x : deepest))

  const upperEnd = getLastItem(dorsal)
  const lowerEnd = getLastItem(ventral)
  const bulge = { x: bounds.right + (lowerEnd.y - upperEnd.y) * TAIL_BULGE, y: (upperEnd.y + lowerEnd.y) / 2 }
  const { mouth } = head
  const gape = mouth?.lowerLine
    ? [...parseCurve(mouth.lowerLine, project), ...reverseCurve(parseCurve(mouth.line, project))]
    : []
  const sides = [...reverseCurve(ventral), ...gape, ...dorsal]
  return {
    dorsal,
    ventral,
    outline: [
      ...roundCorners(sides, (mouth?.lips ?? DEFAULT_LIP_THICKNESS) * 0.8),
      ...createSpline([upperEnd, bulge, lowerEnd])
    ],
    bounds,
    project,
    getDepth,
    deepestX,
    blendX: Math.min(upperEnd.x, lowerEnd.x) - (body.tailBlend ?? DEFAULT_TAIL_BLEND),
    lineColor: body.lineColor
  }
}

/** The top and bottom of `envelope` at each whole x. */
function measureColumns(envelope: Point[], bounds: Bounds): { top: number; bottom: number }[] {
  const firstX = Math.ceil(bounds.left)
  const columns = createRange(Math.floor(bounds.right) - firstX + 1).map(() => ({ top: Infinity, bottom: -Infinity }))
  for (const { x, y } of resampleCurve(envelope, 0.4)) {
    const column = getItem(columns, Math.round(x) - firstX)
    column.top = Math.min(column.top, y)
    column.bottom = Math.max(column.bottom, y)
  }
  return columns
}

/** The line along the body at `level`, from `fromX` to `toX`. */
export function createLevelCurve(shape: BodyShape, level: number, fromX: number, toX: number): Point[] {
  const count = Math.max(1, Math.round(Math.abs(toX - fromX) / 5))
  return createRange(count + 1).map(index => shape.project(interpolate(fromX, toX, index / count), level))
}
