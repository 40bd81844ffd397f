import { BLACK, mixColors, parseGradient, WHITE } from '../../colors'
import {
  clamp,
  createEllipse,
  createFractions,
  createRange,
  createRibbon,
  createSpline,
  getBounds,
  getDirection,
  getDistance,
  getItem,
  getLastItem,
  getPointAt,
  interpolate,
  movePoint,
  reverseCurve,
  sliceCurve,
  type Point
} from '../../curves'
import { createRandom } from '../../random'
import { applyClip, applyMask, createElement, createLinearGradient, fillPolygons, strokeCurves } from '../../svg'
import type { BodyShape } from '../bodyShape'
import { LEADING_SPINE_LIMIT, ROOT_DEPTH, type FinShape } from '../finShape'
import type { FinBorder, Finlets } from '../types'
import { paintHalo } from './body'
import { addMirrorImage, paintMark } from './marks'

const COLOR_BAND_COUNT = 28
/** The few spines that lead a soft fin need more width and contrast than a row, to stand out from the rays. */
const SPINE_STYLES = {
  row: { width: 3.6, lightness: 0.38, shadowOpacity: 0.16, outlineOpacity: 0.5 },
  leading: { width: 5.4, lightness: 0.55, shadowOpacity: 0.3, outlineOpacity: 0.8 }
}

export function getFinLayer({ fin, isMedian }: FinShape): 'behind' | 'front' {
  return fin.layer ?? (isMedian && fin.kind !== 'fleshy' ? 'behind' : 'front')
}

export function paintFin(shape: FinShape, body: BodyShape): string {
  const { fin, membrane, contour } = shape
  const isFleshy = fin.kind === 'fleshy'
  const isOnFlank = getFinLayer(shape) === 'front' && !shape.isMedian
  const spineStyle = SPINE_STYLES[shape.spines.length > LEADING_SPINE_LIMIT ? 'row' : 'leading']
  const spineWidth = fin.spineWidth ?? spineStyle.width
  const spines = shape.spines.map(spine =>
    createRibbon(spine, [spineWidth * 1.25, spineWidth, spineWidth * 0.9, spineWidth * 0.7, 0.6])
  )
  const spineColor = fin.rayColor ?? mixColors(parseGradient(fin.colors)(0.6), WHITE, spineStyle.lightness)
  const painted = createElement(
    'g',
    { opacity: fin.opacity ?? (isOnFlank && (fin.kind ?? 'rayed') === 'rayed' ? 0.88 : 1) },

    applyClip(
      [membrane, ...spines],
      paintMembrane(shape),
      isFleshy ? paintFlesh(shape, body) : paintRays(shape, body),
      strokeCurves(shape.spines, spineWidth * 3.4, {
        color: body.lineColor,
        opacity: spineStyle.shadowOpacity,
        blur: 2
      }),
      fillPolygons(spines, { color: spineColor }),
      strokeCurves(spines, 0.8, { color: body.lineColor, opacity: spineStyle.outlineOpacity }),
      paintBorders(shape),
      ...(fin.marks ?? []).map(mark => paintMark(mark, body, membrane)),
      shape.isMedian && !shape.isCaudal && !isFleshy
        ? strokeCurves([shape.base], 9, { color: body.lineColor, opacity: 0.25, blur: 3 })
        : ''
    ),
    strokeCurves([contour], 1.1, { color: body.lineColor, opacity: 0.6 })
  )
  if (getFinLayer(shape) === 'behind') return addMirrorImage(painted, fin.isMirrored)
  const shadow = contour.map(point => {
    const lift = clamp(getDistance(point, getPointAt(shape.base, 0.5)) / 70)
    return movePoint(point, { x: 3, y: 8 }, lift)
  })
  const castShadow = isOnFlank
    ? applyClip([body.outline], fillPolygons([shadow], { color: body.lineColor, opacity: 0.27, blur: 4 }))
    : ''
  return addMirrorImage(fadeRoot(shape, castShadow + painted), fin.isMirrored)
}

/** Fades the root of a fin in front of the body, so that it grows out of the skin. */
function fadeRoot({ base, edge, isMedian, membrane, fin }: FinShape, content: string): string {
  const along = getDirection(getItem(base, 0), getLastItem(base))
  const middle = getPointAt(base, 0.5)
  const toEdge = getDirection(middle, getPointAt(edge, 0.3))
  const sign = Math.sign(along.y * toEdge.x - along.x * toEdge.y)
  const outward = { x: along.y * sign, y: -along.x * sign }
  const start = movePoint(middle, outward, isMedian ? -ROOT_DEPTH : 0)
  const end = movePoint(start, outward, isMedian ? ROOT_DEPTH - 3 : fin.kind === 'fleshy' ? 22 : 11)
  const [definition, fill] = createLinearGradient(start, end, [{ color: BLACK }, { color: WHITE }])
  const { left, top, right, bottom } = getBounds(membrane)
  const area = { x: left - 30, y: top - 30, width: right - left + 60, height: bottom - top + 60, fill }
  return definition + applyMask(createElement('rect', area), content)
}

function paintMembrane({ fin, membrane, createRay, isCaudal }: FinShape): string {
  const getColor = parseGradient(fin.colors)
  const rays = createFractions(40).map(createRay)
  const bands = createFractions(COLOR_BAND_COUNT).map(fraction => {
    const reach = 1 - fraction * 0.96
    const sides = [getItem(rays, 0), getLastItem(rays)].map(ray => sliceCurve(ray, 0, reach))
    const band = [...getItem(sides, 0), ...rays.map(ray => getPointAt(ray, reach)), ...reverseCurve(getItem(sides, 1))]
    const paint = { color: getColor(reach) }
    return fillPolygons([band], paint) + strokeCurves(sides, isCaudal ? 4 : 3, paint)
  })
  const root = strokeCurves([rays.map(ray => getItem(ray, 0))], 5, { color: getColor(0) })
  const isFleshy = fin.kind === 'fleshy'
  return fillPolygons([membrane], { color: getColor(isFleshy ? 0 : 0.9) }) + bands.join('') + root
}

function paintRays({ fin, rayPositions, createRay, front, rear, isCaudal }: FinShape, body: BodyShape): string {
  if (rayPositions.length < 2) return ''
  const strength = (fin.rayStrength ?? 1) * (fin.kind === 'sickle' ? 0.6 : 1)
  const step = getItem(rayPositions, 1) - getItem(rayPositions, 0)
  const random = createRandom(fin.edge)
  const createStrip = (from: number, to: number): Point[] => [
    ...createRay(clamp(from)),
    ...reverseCurve(createRay(clamp(to)))
  ]
  const folds = rayPositions
    .filter(() => random() < 0.35)
    .map(position => createStrip(position, position + step * random(1, 2)))
  const sides = isCaudal ? [front, rear] : fin.spines ? [] : [front]
  const dark = { color: body.lineColor }
  const light = { color: fin.rayColor ?? WHITE }
  return [
    fillPolygons(folds, { ...dark, opacity: 0.07 * strength }),
    fillPolygons(
      rayPositions.map(position => createStrip(position + step * 0.2, position + step * 0.55)),
      { ...dark, opacity: 0.15 * strength }
    ),
    fillPolygons(
      rayPositions.map(position => createStrip(position - step * 0.2, position + step * 0.12)),
      { ...light, opacity: (fin.rayColor ? 0.6 : 0.2) * strength }
    ),
    strokeCurves(
      rayPositions.map(position => createRay(clamp(position + step * 0.2))),
      0.75,
      { ...dark, opacity: 0.34 * strength }
    ),
    strokeCurves(
      rayPositions.map(position => sliceCurve(createRay(clamp(position - step * 0.2)), random(0.45, 0.65), 1)),
      0.6,
      { ...dark, opacity: 0.22 * strength }
    ),
    strokeCurves(sides, 7, { ...dark, opacity: 0.12 }),
    strokeCurves(sides, 3.5, { ...dark, opacity: 0.14 })
  ].join('')
}

function paintFlesh({ contour, createRay, isCaudal, fin }: FinShape, body: BodyShape): string {
  const highlights = (isCaudal ? [0.07, 0.93] : [0.12]).map(position => createRibbon(createRay(position), [2, 12, 0]))
  const fibers = createFractions(34).map(position => sliceCurve(createRay(position), 0.55, 1))
  return [
    strokeCurves([contour], 9, { color: body.lineColor, opacity: 0.26, blur: 4 }),
    fillPolygons(highlights, { color: WHITE, opacity: 0.2, blur: 5 }),
    strokeCurves(fibers, 0.7, { color: body.lineColor, opacity: 0.07 * (fin.rayStrength ?? 1) })
  ].join('')
}

function paintBorders({ fin, edge, front, rear, isCaudal, createRay, rayPositions, spines }: FinShape): string {
  const paintBorder = (curves: Point[][], border: FinBorder | undefined, defaultBlur: number): string =>
    border ? strokeCurves(curves, border.width * 2, { blur: defaultBlur, ...border }) : ''
  const tips = (isCaudal ? [0, 1] : [0]).map(position => getPointAt(edge, position))
  const { bands, tip } = fin
  const reaches = createRange(bands?.count ?? 0).map((index, _, all) => (index + 0.8) / (all.length + 0.3))
  const rays = bands?.isDotted ? [...spines, ...rayPositions.map(createRay)] : createFractions(40).map(createRay)
  const random = createRandom(fin.edge)
  const paintBands = (border: FinBorder): string =>
    bands?.isDotted
      ? fillPolygons(
          reaches.flatMap(reach =>
            rays.map(ray => createEllipse(getPointAt(ray, reach + random(-0.04, 0.04)), border.width / 2))
          ),
          border
        )
      : strokeCurves(
          reaches.map(reach => rays.map(ray => getPointAt(ray, reach))),
          border.width,
          { blur: 1, ...border }
        )
  return [
    bands ? paintBands(bands) : '',
    ...(fin.margins ?? []).map(margin => paintBorder([edge], margin, margin.width / 4)),
    paintBorder(isCaudal ? [front, rear] : [front], fin.leadingEdge, 1),
    tip
      ? fillPolygons(
          tips.map(point => createEllipse(point, tip.width)),
          { blur: tip.width / 9, ...tip }
        )
      : ''
  ].join('')
}

export function paintFinlets({ side, span, count, size, color, edgeColor }: Finlets, body: BodyShape): string {
  const levels = { dorsal: [0], ventral: [1], both: [0, 1] }[side]
  const finlets = levels.flatMap(level =>
    createFractions(count).map(fraction => {
      const x = interpolate(span[0], span[1], fraction)
      const length = size * interpolate(1, 0.72, fraction)
      const locate = (along: number, height: number): Point =>
        movePoint(body.project(x + along * length, level), { x: 0, y: level ? 1 : -1 }, height * length)
      return createSpline([
        locate(-0.1, -0.2),
        locate(0.3, 0.42),
        { ...locate(0.95, 0.85), isCorner: true },
        locate(0.85, 0.35),
        locate(0.95, -0.2)
      ])
    })
  )
  return [
    ...finlets.map(paintHalo),
    fillPolygons(finlets, { color }),
    strokeCurves(finlets, edgeColor ? 1.6 : 1, { color: edgeColor ?? body.lineColor, opacity: 0.8 })
  ].join('')
}
