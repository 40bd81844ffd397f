import { DRAWING_CANVAS } from '@/domain/species/drawingGeometry'

import { createSpline, getItem, resampleCurve, type ControlPoint, type Point } from '../curves'
import type { Inset, Points } from './types'

/** Maps `x` and a level, from 0 at the back to 1 at the belly, to the canvas. */
export type Projection = (x: number, level: number) => Point

type Landmark = ControlPoint & { isRelative: boolean }

const POINT_PATTERN = /^(-?[\d.]+),(-?[\d.]+)(%?)(!?)$/

export function parseLandmarks(text: Points): Landmark[] {
  return text
    .trim()
    .split(/\s+/)
    .map(token => {
      const [, x, y, percentSign, cornerSign] = POINT_PATTERN.exec(token) ?? []
      const point = { x: Number(x), y: Number(y) }
      if (Number.isNaN(point.x + point.y)) throw new Error(`Point "${token}" in "${text}" is not x,y or x,y%.`)
      return { ...point, isRelative: percentSign === '%', isCorner: cornerSign === '!' }
    })
}

export function parsePoints(text: Points, project: Projection): ControlPoint[] {
  return parseLandmarks(text).map(({ x, y, isRelative, isCorner }) => ({
    ...(isRelative ? project(x, y / 100) : { x, y }),
    isCorner
  }))
}

export function parsePoint(text: Points, project: Projection): Point {
  return getItem(parsePoints(text, project), 0)
}

export function parseCurve(text: Points, project: Projection, isClosed = false): Point[] {
  const landmarks = parseLandmarks(text)
  if (!landmarks.every(landmark => landmark.isRelative)) return createSpline(parsePoints(text, project), isClosed)
  return resampleCurve(createSpline(landmarks, isClosed).map(({ x, y }) => project(x, y / 100)))
}

export function parsePolygon(text: Points, project: Projection): Point[] {
  return parseCurve(text.replaceAll('!', '').replaceAll(/\S+/g, '$&!'), project, true)
}

/** Maps a point of `inset.drawing` to the canvas. */
export function projectInsetPoint({ origin, scale }: Inset, { x, y }: Point): Point {
  const offset = getItem(parseLandmarks(origin), 0)
  return { x: offset.x + x * scale, y: offset.y + (y - DRAWING_CANVAS.height / 2) * scale }
}

export function mirrorPoints(points: Point[]): Point[] {
  return points.map(({ x, y }) => ({ x, y: DRAWING_CANVAS.height - y }))
}
