import { BLACK, mixColors, WHITE } from '../../colors'
import {
  createEllipse,
  createFractions,
  createRibbon,
  getBounds,
  getPointAt,
  interpolatePoints,
  movePoint,
  offsetCurve,
  sliceCurve,
  type Point
} from '../../curves'
import { createRandom } from '../../random'
import { applyClip, fillGlow, fillPolygons, fillRadialGradient, strokeCurves } from '../../svg'
import type { BodyShape } from '../bodyShape'
import { parseCurve, parsePoint, parsePoints } from '../points'
import type { Eye, FishDrawing } from '../types'
import { DEFAULT_SHEEN } from './body'

/** The edge of a plate that overlaps what lies behind it. Each curve runs from top to bottom. */
function paintPlateEdges(curves: Point[][], lineColor: string, strength: number, size = 1): string {
  const createBands = (offset: number, width: number): Point[][] =>
    curves.map(curve =>
      createRibbon(
        offsetCurve(curve, () => offset * size),
        [0, width * size, width * size, width * size * 0.3]
      )
    )
  return [
    fillPolygons(createBands(4.5, 9), { color: lineColor, opacity: 0.36 * strength, blur: 3 * size }),
    fillPolygons(createBands(-4, 6), { color: WHITE, opacity: 0.38 * strength, blur: 2 * size }),
    fillPolygons(
      curves.map(curve => createRibbon(curve, [0.2, 1.7, 1.7, 0.7])),
      { color: lineColor, opacity: 0.68 * strength }
    )
  ].join('')
}

function paintGillCover(cover: Point[], cheek: Point[] | undefined, sheen: number, lineColor: string): string {
  const { top, bottom, right } = getBounds(cover)
  const height = bottom - top
  const origin = cheek ? getPointAt(cheek, 0.2) : { x: right - height * 0.4, y: top + height * 0.3 }
  const random = createRandom('gill')
  const striations = createFractions(15).map(fraction => {
    const end = getPointAt(cover, 0.15 + fraction * 0.45)
    return [interpolatePoints(origin, end, random(0.3, 0.55)), interpolatePoints(origin, end, random(0.8, 0.92))]
  })
  const throatFolds = [0.05, 0.095].map(share =>
    createRibbon(
      offsetCurve(sliceCurve(cover, 0.42 + share * 2, 1), fraction => -height * share * Math.sin(0.2 + fraction * 2.2)),
      [0, 1.2, 0.4]
    )
  )
  const center = interpolatePoints(origin, getPointAt(cover, 0.5), 0.55)
  return [
    fillGlow(center, height * 0.2, height * 0.3, { color: WHITE, opacity: 0.15 + sheen * 0.4 }),
    fillGlow(getPointAt(cover, 0.16), height * 0.2, height * 0.14, { color: lineColor, opacity: 0.2 }),
    strokeCurves(striations, 0.8, { color: lineColor, opacity: 0.1 }),
    fillPolygons(throatFolds, { color: lineColor, opacity: 0.3 }),
    paintPlateEdges([cover], lineColor, 1)
  ].join('')
}

/** The cheek's bulge, and rows of small scales that echo its edge. */
function paintCheek(cheek: Point[], eye: Point, { body, scales }: FishDrawing): string {
  const { top, bottom } = getBounds(cheek)
  const height = bottom - top
  const sheen = body.sheen ?? DEFAULT_SHEEN
  const arcs = [0.12, 0.22, 0.32, 0.42, 0.52].flatMap((inset, row) =>
    createFractions(11 - row).map(fraction => {
      const center = interpolatePoints(getPointAt(cheek, 0.1 + fraction * 0.75 + (row % 2) * 0.04), eye, inset)
      return createFractions(6).map(step =>
        movePoint(center, { x: Math.sin(step * 2.6), y: -Math.cos(step * 2.6) }, height * 0.042)
      )
    })
  )
  return [
    fillGlow(interpolatePoints(getPointAt(cheek, 0.55), eye, 0.35), height * 0.42, height * 0.32, {
      color: WHITE,
      opacity: 0.12 + sheen * 0.3
    }),
    scales && scales.size > 10 ? strokeCurves(arcs, 0.8, { color: body.lineColor, opacity: 0.13 }) : '',
    paintPlateEdges([cheek], body.lineColor, 0.55, 0.8)
  ].join('')
}

/** The bones around the eye: a lit brow, a hollow toward the snout, and the rim under the socket. */
function paintOrbit(center: Point, radius: number, lineColor: string): string {
  const createArc = (size: number, from: number, to: number, width: number): Point[][] => [
    createRibbon(sliceCurve(createEllipse(center, radius * size * 1.15, radius * size), from, to), [
      0,
      radius * width,
      0
    ])
  ]
  return [
    fillGlow(movePoint(center, { x: -2, y: 1.3 }, radius), radius * 2.2, radius * 1.3, {
      color: lineColor,
      opacity: 0.16
    }),
    fillGlow(movePoint(center, { x: 3, y: -0.6 }, radius), radius * 3, radius * 1.2, {
      color: lineColor,
      opacity: 0.14
    }),
    fillPolygons(createArc(1.65, 0.56, 0.92, 0.35), { color: WHITE, opacity: 0.24, blur: 2 }),
    fillPolygons(createArc(1.95, 0, 0.4, 0.26), { color: lineColor, opacity: 0.17, blur: 1.5 }),
    fillPolygons(createArc(2.3, 0.02, 0.36, 0.3), { color: WHITE, opacity: 0.24, blur: 2 })
  ].join('')
}

export function paintHead(drawing: FishDrawing, { project, lineColor }: BodyShape): string {
  const { gillCover, preopercle, gillSlits, nostrils, eyes } = drawing.head
  const cheek = preopercle ? parseCurve(preopercle, project) : undefined
  const [eye] = eyes
  const eyeCenter = parsePoint(eye.center, project)
  const slits = gillSlits
    ? createFractions(gillSlits.count ?? 5).map(fraction => {
        const first = parseCurve(gillSlits.first, project)
        const last = parseCurve(gillSlits.last, project)
        return createFractions(16).map(along =>
          interpolatePoints(getPointAt(first, along), getPointAt(last, along), fraction)
        )
      })
    : []
  const openings = nostrils ? parsePoints(nostrils, project) : []
  return [
    gillCover
      ? paintGillCover(parseCurve(gillCover, project), cheek, drawing.body.sheen ?? DEFAULT_SHEEN, lineColor)
      : '',
    cheek ? paintCheek(cheek, eyeCenter, drawing) + paintOrbit(eyeCenter, eye.radius, lineColor) : '',
    paintPlateEdges(slits, lineColor, 0.9, 0.5),
    fillPolygons(
      openings.map(point => createEllipse({ x: point.x, y: point.y + 1 }, 4, 3.2)),
      { color: WHITE, opacity: 0.22 }
    ),
    fillPolygons(
      openings.map(point => createEllipse(point, 2.7, 2)),
      { color: lineColor, opacity: 0.75 }
    )
  ].join('')
}

export function paintEye(eye: Eye, { project, lineColor, outline }: BodyShape): string {
  const { radius, iris, pupilSize = 0.58, aspect = 1 } = eye
  const center = parsePoint(eye.center, project)
  const locate = (x: number, y: number): Point => ({ x: center.x + x * radius, y: center.y + y * radius * aspect })
  const createOval = (size: number): Point[] => createEllipse(center, radius * size, radius * size * aspect)
  const pupilHeight = radius * aspect * (eye.hasSlitPupil ? 0.78 : pupilSize)
  const pupil = createEllipse(locate(-0.03, 0), radius * (eye.hasSlitPupil ? 0.27 : pupilSize * 1.05), pupilHeight)
  const irisColors = [iris, iris, iris, mixColors(iris, WHITE, 0.35), iris, mixColors(iris, lineColor, 0.6)]
  const socket = applyClip(
    [outline],
    fillGlow(locate(0, -0.1), radius * 2, radius * 1.9 * aspect, { color: lineColor, opacity: 0.42 }),
    fillPolygons([createRibbon(sliceCurve(createOval(1.24), 0.9, 0.6), [0, radius * 0.14, 0])], {
      color: WHITE,
      opacity: 0.18
    }),
    fillPolygons([createRibbon(sliceCurve(createOval(1.2), 0, 0.5), [0, radius * 0.2, 0])], {
      color: WHITE,
      opacity: 0.36
    })
  )
  return [
    socket,
    fillRadialGradient(
      center,
      radius,
      radius * aspect,
      irisColors.map(color => ({ color }))
    ),
    fillPolygons([createRibbon(sliceCurve(createOval(0.8), 0.52, 0.98), [0, radius * 0.42, 0])], {
      color: lineColor,
      opacity: 0.38
    }),
    strokeCurves([createOval(1)], 1.3, { color: mixColors(lineColor, BLACK, 0.3), opacity: 0.85 }),
    fillPolygons([pupil], { color: '#07090d' }),
    fillGlow(locate(0.14, 0.26), radius * 0.4, radius * 0.25, { color: '#7fa8c4', opacity: 0.35 }),
    fillGlow(locate(-0.24, -0.3), radius * 0.45, radius * 0.36, { color: WHITE, opacity: 0.35 }),
    fillPolygons([createEllipse(locate(-0.25, -0.3), radius * 0.16, radius * 0.12)], { color: WHITE, opacity: 0.95 })
  ].join('')
}
