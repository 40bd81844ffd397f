import { WHITE } from '../../colors'
import {
  clamp,
  containsPoint,
  createEllipse,
  createFractions,
  createRange,
  getBounds,
  getItem,
  getLastItem,
  interpolate,
  resampleCurve,
  reverseCurve,
  type Point
} from '../../curves'
import { createRandom, getNoise } from '../../random'
import { applyClip, fillPolygons, strokeCurves } from '../../svg'
import type { BodyShape } from '../bodyShape'
import { parseCurve } from '../points'
import type { FishDrawing, Scales } from '../types'
import { DEFAULT_SHEEN } from './body'

type Scale = { center: Point; level: number; width: number; createArc: (reach: number) => Point[] }

/** Scales are batched into this many paths by opacity, since one path each would be slow. */
const OPACITY_STEP_COUNT = 7
/** Scales fade in over this distance on the nape. */
const NAPE_LENGTH = 90

export function paintScales({ scales, head, body }: FishDrawing, shape: BodyShape): string {
  if (!scales) return ''
  const { strength = 1, centers } = scales
  const gillCover = head.gillCover ? resampleCurve(parseCurve(head.gillCover, shape.project), 8) : []
  const region = createScaledRegion(gillCover, shape)
  const startX = getBounds(region).left
  const all = layOutScales(scales, shape, startX).filter(
    ({ center, width }) =>
      containsPoint(region, center) || containsPoint(region, { ...center, x: center.x + width * 2 })
  )
  const random = createRandom('scales')
  const paintBatches = (
    opacity: number,
    getWeight: (scale: Scale) => number,
    paint: (batch: Scale[], opacity: number) => string
  ): string => {
    const steps = all.map(scale =>
      Math.round(clamp(getWeight(scale)) * clamp((scale.center.x - startX) / NAPE_LENGTH) * OPACITY_STEP_COUNT)
    )
    return createRange(OPACITY_STEP_COUNT)
      .map(index => {
        const batch = all.filter((_, scaleIndex) => steps[scaleIndex] === index + 1)
        return paint(batch, clamp((opacity * strength * (index + 1)) / OPACITY_STEP_COUNT))
      })
      .join('')
  }
  const createCrescent = (scale: Scale, from: number, to: number): Point[] => [
    ...scale.createArc(from),
    ...reverseCurve(scale.createArc(to))
  ]
  const getShade = ({ level }: Scale): number => (1.05 - level * 0.8) * random(0.65, 1.1)
  const getGlint = ({ level, center }: Scale): number =>
    (0.2 + Math.exp(-(((level - 0.45) / 0.26) ** 2))) *
    (random(0.25, 0.8) + 0.25 * getNoise(center.x / 60, center.y / 30))
  const edgeColor = scales.edgeColor ?? shape.lineColor
  const dots = all
    .filter(({ level }) => centers && level * 100 >= centers.levels[0] && level * 100 <= centers.levels[1])
    .map(({ center, width }) =>
      createEllipse({ ...center, x: center.x + width * 0.35 }, width * random(0.35, 0.55), width * 0.32)
    )
  return applyClip(
    [region],
    paintBatches(0.14, getShade, (batch, opacity) =>
      fillPolygons(
        batch.map(scale => createCrescent(scale, 1, 1.45)),
        { color: edgeColor, opacity }
      )
    ),
    paintBatches(0.16 + 0.4 * (body.sheen ?? DEFAULT_SHEEN), getGlint, (batch, opacity) =>
      fillPolygons(
        batch.map(scale => createCrescent(scale, random(0.2, 0.6), 0.92)),
        { color: WHITE, opacity }
      )
    ),
    paintBatches(scales.edgeColor ? 0.6 : 0.3, getShade, (batch, opacity) =>
      strokeCurves(
        batch.map(scale => scale.createArc(1)),
        clamp(scales.size / 20, 0.55, 1.4),
        { color: edgeColor, opacity }
      )
    ),
    centers ? fillPolygons(dots, { color: centers.color, opacity: centers.opacity ?? 0.5, blur: 1 }) : ''
  )
}

/** Everything behind the gill cover, and the nape above it. */
function createScaledRegion(gillCover: Point[], { bounds }: BodyShape): Point[] {
  const top = bounds.top - 1
  const bottom = bounds.bottom + 1
  const front =
    gillCover.length > 0
      ? [
          { x: getItem(gillCover, 0).x - NAPE_LENGTH, y: top },
          { x: getItem(gillCover, 0).x - NAPE_LENGTH * 0.7, y: getItem(gillCover, 0).y - 14 },
          ...gillCover,
          { x: getLastItem(gillCover).x, y: bottom }
        ]
      : [top, bottom].map(y => ({ x: bounds.left, y }))
  return [...front, ...[bottom, top].map(y => ({ x: bounds.right + NAPE_LENGTH, y }))]
}

/** Staggered columns whose rows follow the body, compressed toward the back, the belly and the tail. */
function layOutScales({ size, kind }: Scales, shape: BodyShape, startX: number): Scale[] {
  const maximumDepth = shape.getDepth(shape.deepestX)
  const rowCount = Math.round((maximumDepth * 1.15) / size)
  const getLevel = (row: number): number => {
    const fraction = clamp(row / rowCount)
    return interpolate(fraction, (1 - Math.cos(fraction * Math.PI)) / 2, 0.45)
  }
  const getProfile = (offset: number): number =>
    kind === 'ganoid' ? 1 - Math.abs(offset) : (1 - Math.abs(offset) ** 2.2) ** 0.75
  const random = createRandom('layout')
  const scales: Scale[] = []
  for (let x = startX, column = 0; x < shape.bounds.right + size; column += 1) {
    const width = size * 0.52 * clamp(shape.getDepth(x) / maximumDepth, 0.3, 1) ** 0.45
    for (const index of createRange(rowCount + 1)) {
      const row = index + (column % 2) / 2 + random(-0.04, 0.04)
      const scaleX = x + width * random(-0.08, 0.08)
      const createArc = (reach: number): Point[] =>
        createFractions(size < 12 ? 5 : 9).map(fraction => {
          const offset = -Math.cos(fraction * Math.PI)
          return shape.project(scaleX + width * reach * getProfile(offset), getLevel(row + offset / 2))
        })
      scales.push({ center: shape.project(scaleX, getLevel(row)), level: getLevel(row), width, createArc })
    }
    x += width
  }
  return scales
}
