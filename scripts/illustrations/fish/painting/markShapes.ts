import {
  createEllipse,
  createFractions,
  createRange,
  createRibbon,
  getLength,
  getNormal,
  getPointAt,
  getProfileValue,
  interpolate,
  movePoint,
  offsetCurve,
  resampleCurve,
  rotatePoints,
  sliceCurve,
  type Point
} from '../../curves'
import { createRandom, getNoise, roughenPoints, type Random } from '../../random'
import type { BodyShape } from '../bodyShape'
import { parseCurve, parsePoints, parsePolygon } from '../points'
import type { Mark, Range, Width } from '../types'
import { createMottling, createReticulation, createSpots, createVermiculation, type ShapeOf } from './patterns'

type LineStyle = { width: Width; wave?: Range; dash?: Range }

/** The polygons that `mark` fills. A pattern without a region covers `surface`. */
export function createMarkPolygons(mark: Mark, body: BodyShape, surface: Point[]): Point[][] {
  const { roughness = 0 } = mark
  const polygons = createSmoothPolygons(mark, body, surface)
  return roughness > 0 ? polygons.map(polygon => roughenPoints(resampleCurve(polygon, 2), roughness)) : polygons
}

function createSmoothPolygons(mark: Mark, { project }: BodyShape, surface: Point[]): Point[][] {
  const region = 'region' in mark && mark.region ? parsePolygon(mark.region, project) : surface
  const random = createRandom(
    JSON.stringify([mark.kind, 'seed' in mark && mark.seed, 'count' in mark && mark.count, 'size' in mark && mark.size])
  )
  switch (mark.kind) {
    case 'shape':
      return [parseCurve(mark.points, project, true)]
    case 'stroke':
      return [mark.points].flat().flatMap(points => createLine(parseCurve(points, project), mark, random))
    case 'bars':
      return mark.x.flatMap(x => {
        const { levels, slant = 0, bend = 0 } = mark
        const curve = createFractions(20).map(fraction =>
          project(x + slant * fraction + bend * Math.sin(fraction * Math.PI), interpolate(...levels, fraction) / 100)
        )
        return createLine(resampleCurve(curve), mark, random)
      })
    case 'stripes':
      return mark.levels.flatMap(level => {
        const curve = createFractions(60).map(fraction =>
          project(interpolate(...mark.span, fraction), (level - (mark.rise ?? 0) * fraction) / 100)
        )
        return createLine(resampleCurve(curve), mark, random)
      })
    case 'spot':
      return parsePoints(mark.points, project).map(center =>
        rotatePoints(createEllipse(center, mark.radius * (mark.stretch ?? 1), mark.radius), center, mark.angle ?? 0)
      )
    case 'spots':
      return createSpots(mark, region, random)
    case 'mottling':
      return createMottling(mark, region, random)
    case 'vermiculation':
      return createVermiculation(mark, region, random)
    case 'reticulation':
      return createReticulation(mark, region, random)
    case 'fringe':
      return createFringe(mark, parseCurve(mark.points, project))
    case 'scutes':
      return createLine(parseCurve(mark.points, project), mark, random)
    case 'ridge':
      return [createRibbon(parseCurve(mark.points, project), [0, mark.width, 0])]
    case 'disc':
      return [createRibbon(parseCurve(mark.points, project), [mark.width * 0.7, mark.width, mark.width * 0.8])]
  }
}

function createLine(curve: Point[], { width, wave, dash }: LineStyle, random: Random): Point[][] {
  const widths = [width].flat()
  const length = getLength(curve)
  const phase = random(0, 100)
  const line = wave
    ? offsetCurve(curve, fraction => {
        const cycles = (fraction * length) / wave[1] + phase
        return wave[0] * Math.sin((cycles + 0.35 * getNoise(cycles, phase)) * 2 * Math.PI)
      })
    : curve
  if (!dash) return [createRibbon(line, widths)]
  const period = dash[0] + dash[1]
  return createRange(length / period).map(index => {
    const from = (index * period + random(0, dash[1] * 0.5)) / length
    const to = from + (dash[0] * random(0.7, 1.15)) / length
    return createRibbon(sliceCurve(line, from, to), [getProfileValue(widths, from), getProfileValue(widths, to)])
  })
}

function createFringe({ count, length, width, slant = 0 }: ShapeOf<'fringe'>, curve: Point[]): Point[][] {
  return createFractions(count).map(fraction => {
    const root = getPointAt(curve, fraction)
    const tip = movePoint(root, getNormal(curve, Math.round(fraction * (curve.length - 1))), length)
    return createRibbon([root, { x: tip.x + slant, y: tip.y }], [width, 0.5])
  })
}
