import { BLACK, mixColors, parseGradient, WHITE } from '../../colors'
import {
  createEllipse,
  createFractions,
  createRange,
  createRibbon,
  getItem,
  getLastItem,
  interpolate,
  type Point
} from '../../curves'
import { createRandom, roughenPoints } from '../../random'
import { applyMask, createElement, fillPolygons, strokeCurves } from '../../svg'
import { createLevelCurve, TAIL_BULGE, type BodyShape } from '../bodyShape'
import type { Body, FishDrawing } from '../types'

export const DEFAULT_SHEEN = 0.5
/** Enough flat bands to read as a smooth gradient, at far less cost than a blur. */
const BAND_COUNT = 72
/** Paint runs this far past the body, so that the clip leaves no gap. */
const OVERSCAN = 60
/** Larger scales hide the muscles under them. */
const MAXIMUM_SMOOTH_SCALE_SIZE = 9

export function paintCountershading(body: Body, shape: BodyShape): string {
  const getColor = parseGradient(body.colors)
  const { left, top, right, bottom } = shape.bounds
  return createFractions(BAND_COUNT)
    .map(level => {
      const ends = [left - OVERSCAN, right + OVERSCAN] as const
      const upperEdge = level === 0 ? ends.map(x => ({ x, y: top - 1 })) : createLevelCurve(shape, level, ...ends)
      const lowerEdge =
        level > 0.9 ? ends.map(x => ({ x, y: bottom + 1 })) : createLevelCurve(shape, level + 0.1, ...ends)
      return fillPolygons([[...upperEdge, ...lowerEdge.reverse()]], { color: getColor(level) })
    })
    .join('')
}

function createStreak(shape: BodyShape, level: number, span: [number, number], depthShare: number): Point[] {
  const [fromX = 0, toX = 0] = span.map(fraction => interpolate(shape.bounds.left, shape.bounds.right, fraction))
  const widths = createFractions(24).map(
    fraction => shape.getDepth(interpolate(fromX, toX, fraction)) * depthShare * Math.sin(fraction * Math.PI) ** 0.5
  )
  return createRibbon(createLevelCurve(shape, level, fromX, toX), widths)
}

export function paintIridescence({ iridescence = [] }: Body, shape: BodyShape): string {
  return iridescence
    .map((color, index) => {
      const level = interpolate(0.25, 0.75, (index + 0.5) / iridescence.length)
      const streak = createStreak(shape, level, index % 2 ? [0.25, 0.98] : [0.08, 0.8], 0.16)
      return fillPolygons([roughenPoints(streak, 7)], { color, opacity: 0.42, blur: 9 })
    })
    .join('')
}

export function paintGrain({ grain = 1 }: Body, shape: BodyShape): string {
  const random = createRandom('grain')
  const createSpecks = (count: number, radius: number, maximumLevel: number): Point[][] =>
    createRange(count).map(() => {
      const center = shape.project(
        random(shape.bounds.left, shape.bounds.right),
        random(0, maximumLevel) * random(0.6, 1)
      )
      const size = radius * random(0.4, 1)
      return createEllipse(center, size * 1.3, size)
    })
  return [
    fillPolygons(createSpecks(260, 8, 0.9), { color: shape.lineColor, opacity: 0.055 * grain, blur: 3 }),
    fillPolygons(createSpecks(2200, 1.1, 0.9), { color: shape.lineColor, opacity: 0.11 * grain }),
    fillPolygons(createSpecks(1400, 1.2, 1), { color: WHITE, opacity: 0.1 * grain })
  ].join('')
}

/** The chevrons of the muscle segments, which show through smooth, shiny skin. */
export function paintMuscles({ body, scales }: FishDrawing, shape: BodyShape): string {
  const { sheen = DEFAULT_SHEEN } = body
  if ((scales?.size ?? 0) > MAXIMUM_SMOOTH_SCALE_SIZE || sheen <= DEFAULT_SHEEN) return ''
  const random = createRandom('muscles')
  const createChevrons = (shift: number): Point[][] =>
    createFractions(34).map(fraction => {
      const x = interpolate(shape.bounds.left, shape.bounds.right, 0.3 + fraction * 0.62) + shift
      const curve = createFractions(16).map(step =>
        shape.project(x + shape.getDepth(x) * 0.06 * Math.abs(Math.sin((step - 0.5) * 4.4)), 0.14 + step * 0.72)
      )
      return createRibbon(curve, [0, random(2, 7), random(2, 7), 0])
    })
  return (
    fillPolygons(createChevrons(0), { color: shape.lineColor, opacity: 0.04 * sheen, blur: 1.5 }) +
    fillPolygons(createChevrons(7), { color: WHITE, opacity: 0.1 * sheen, blur: 1.5 })
  )
}

export function paintVolume({ sheen = DEFAULT_SHEEN, volume = 1 }: Body, shape: BodyShape): string {
  const depth = Math.min(shape.getDepth(shape.deepestX), 260)
  const bellyShade = mixColors(shape.lineColor, '#5d6f86', 0.45)
  const createShade = (curve: Point[], share: number): Point[] =>
    createRibbon(
      curve,
      createFractions(30).map(fraction => {
        const x = interpolate(getItem(curve, 0).x, getLastItem(curve).x, fraction)
        return Math.min(shape.getDepth(x), depth) * share + 5
      })
    )
  const light = fillPolygons([createStreak(shape, 0.33, [0.04, 1], 0.24)], {
    color: WHITE,
    opacity: 0.25 + 0.5 * sheen,
    blur: depth * 0.055
  })
  return [
    fillPolygons([createShade(shape.dorsal, 0.13)], {
      color: shape.lineColor,
      opacity: 0.4 * volume,
      blur: depth * 0.04
    }),
    fillPolygons([createShade(shape.ventral, 0.24)], { color: bellyShade, opacity: 0.4 * volume, blur: depth * 0.055 }),
    // Polished skin mirrors the dark water as a band under the highlight.
    fillPolygons([roughenPoints(createStreak(shape, 0.7, [0.06, 0.98], 0.09), 4)], {
      color: bellyShade,
      opacity: 0.24 * sheen ** 2,
      blur: depth * 0.03
    }),
    createElement('g', { style: 'mix-blend-mode:soft-light' }, light),
    fillPolygons(
      [roughenPoints(createStreak(shape, 0.27, [0.14, 0.8], 0.05), 2.5), createStreak(shape, 0.6, [0.25, 0.9], 0.05)],
      {
        color: WHITE,
        opacity: 0.42 * sheen,
        blur: depth * 0.022
      }
    ),
    // Reflected light along both edges keeps a dark fish apart from a dark screen.
    strokeCurves([shape.outline], 7, { color: '#e4f3ff', opacity: 0.1 }),
    strokeCurves([shape.outline], 4.5, { color: '#e4f3ff', opacity: 0.1 })
  ].join('')
}

/** A pale hairline around a shape, lost on a light screen and visible on a dark one. */
export function paintHalo(contour: Point[]): string {
  return strokeCurves([contour], 3.8, { color: '#d5ebf2', opacity: 0.36 })
}

export function fadeIntoTail(shape: BodyShape, content: string): string {
  const { left, top, right, bottom } = shape.bounds
  const end = shape.project(right, 0.5)
  const depth = shape.getDepth(right - 1)
  const stepCount = 24
  const steps = createFractions(stepCount).map(fraction => {
    const x = interpolate(right, shape.blendX, fraction)
    const block = [
      { x: left - OVERSCAN, y: top - OVERSCAN },
      { x, y: top - OVERSCAN },
      { x, y: bottom + OVERSCAN },
      { x: left - OVERSCAN, y: bottom + OVERSCAN }
    ]
    const bulge = createEllipse({ x, y: end.y }, depth * TAIL_BULGE, depth / 2)
    return fillPolygons([block, bulge], { color: mixColors(BLACK, WHITE, (1 - Math.cos(fraction * Math.PI)) / 2) })
  })
  return applyMask(steps.join(''), content)
}
