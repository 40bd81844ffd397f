import { BLACK, mixColors, parseGradient, WHITE } from '../../colors'
import {
  clamp,
  createFractions,
  createRibbon,
  createSpline,
  getDirection,
  getDistance,
  getItem,
  getLastItem,
  getLength,
  getNormal,
  getPointAt,
  getProfileValue,
  interpolate,
  interpolatePoints,
  movePoint,
  offsetCurve,
  reverseCurve,
  sliceCurve,
  type Point
} from '../../curves'
import { createRandom } from '../../random'
import { createLinearGradient, fillGlow, fillPolygons, strokeCurves } from '../../svg'
import { DEFAULT_LIP_THICKNESS, type BodyShape } from '../bodyShape'
import { parseCurve } from '../points'
import type { Body, Mouth } from '../types'

/** A jaw longer than this multiple of the other is a bill or a snout. */
const MAXIMUM_JAW_RATIO = 1.3
/** The inside follows a bill for this multiple of the shorter jaw's length, so that its front edge slants. */
const BILL_COVERAGE_RATIO = 1.12
/** The front edge of the inside curves toward the corner by this share of the distance between the jaw tips. */
const GAPE_CONCAVITY = 0.12
/** The rounded tip of a jaw takes this share of its length. */
const JAW_TIP_SHARE = 0.02

function parseJaws(mouth: Mouth, { project }: BodyShape): { upper: Point[]; lower: Point[] } {
  return { upper: parseCurve(mouth.line, project), lower: parseCurve(mouth.lowerLine ?? mouth.line, project) }
}

/** The far side of an open mouth, which shows between the jaws. */
export function paintMouthInside(mouth: Mouth, shape: BodyShape): string {
  if (!mouth.lowerLine) return ''
  const { upper, lower } = parseJaws(mouth, shape)
  const shorterLength = Math.min(getLength(upper), getLength(lower))
  const [roof = [], floor = []] = [upper, lower].map(jaw => {
    const ratio = getLength(jaw) / shorterLength
    return sliceCurve(jaw, ratio > MAXIMUM_JAW_RATIO ? 1 - BILL_COVERAGE_RATIO / ratio : JAW_TIP_SHARE, 1)
  })
  const corner = getLastItem(upper)
  const [roofTip, floorTip] = [getItem(roof, 0), getItem(floor, 0)]
  const front = interpolatePoints(roofTip, floorTip, 0.5)
  const middle = movePoint(front, getDirection(front, corner), getDistance(roofTip, floorTip) * GAPE_CONCAVITY)
  const inside = [...roof, ...reverseCurve(floor), ...createSpline([floorTip, middle, roofTip])]
  const color = mouth.insideColor ?? mixColors(shape.lineColor, '#7a4644', 0.4)
  const [definition, fill] = createLinearGradient(front, corner, [
    { color: mixColors(color, '#c9a59c', 0.4) },
    { color },
    { color: mixColors(color, BLACK, 0.25) },
    { color: mixColors(color, BLACK, 0.55) }
  ])
  return (
    definition +
    fillPolygons([inside], { color: fill }) +
    strokeCurves(
      [roof, floor].map(jaw => sliceCurve(jaw, 0.25, 1)),
      5,
      { color: BLACK, opacity: 0.35 }
    )
  )
}

export function paintTeeth(mouth: Mouth, shape: BodyShape): string {
  const jaws = parseJaws(mouth, shape)
  const random = createRandom('teeth')
  const teeth = (mouth.teeth ?? []).flatMap(({ jaw, count, length, span = [10, 70], isBlunt }) =>
    (jaw === 'both' ? (['upper', 'lower'] as const) : [jaw]).flatMap(side =>
      createFractions(count).map(fraction => {
        const position = interpolate(span[0], span[1], fraction) / 100
        const curve = jaws[side]
        const root = getPointAt(curve, position)
        const normal = getNormal(curve, Math.round(position * (curve.length - 1)))
        const size = length * random(0.85, 1.1) * interpolate(1, 0.7, fraction)
        const tip = movePoint(root, normal, side === 'upper' ? -size : size)
        return createRibbon([root, tip], isBlunt ? [size * 1.1, size * 1.1] : [Math.min(size * 0.55, 6), 0.3])
      })
    )
  )
  return fillPolygons(teeth, { color: '#fbf7ea' }) + strokeCurves(teeth, 0.7, { color: shape.lineColor, opacity: 0.7 })
}

export function paintJaws(mouth: Mouth, body: Body, shape: BodyShape): string {
  const { upper, lower } = parseJaws(mouth, shape)
  const { lips = DEFAULT_LIP_THICKNESS, maxilla = 0 } = mouth
  const { lineColor } = shape
  const corner = getLastItem(upper)
  const getSkinColor = parseGradient(body.colors)
  const paintPlate = (jaw: Point[], side: 1 | -1, widths: number[], lift: number, color: string): string => {
    const createAxis = (share: number): Point[] =>
      offsetCurve(jaw, fraction => side * lift + getProfileValue(widths, fraction) * (side / 2 + share))
    const plate = createRibbon(createAxis(0), widths)
    return [
      strokeCurves([plate], 5, { color: lineColor, opacity: 0.26, blur: 2.2 }),
      fillPolygons([plate], { color, opacity: 0.9 }),
      fillPolygons(
        [
          createRibbon(
            createAxis(-0.32),
            widths.map(width => width * 0.34)
          )
        ],
        { color: lineColor, opacity: 0.16, blur: 1 }
      ),
      fillPolygons(
        [
          createRibbon(
            sliceCurve(createAxis(0.14), 0.06, 0.96),
            widths.map(width => width * 0.28)
          )
        ],
        { color: WHITE, opacity: 0.36, blur: 1.2 }
      ),
      strokeCurves([plate], 0.9, { color: lineColor, opacity: 0.36 })
    ].join('')
  }
  const level = clamp((getPointAt(upper, 0.5).y - shape.project(corner.x, 0).y) / shape.getDepth(corner.x))
  const upperColor = getSkinColor(level * 0.7)
  const jawLine = offsetCurve(sliceCurve(lower, 0.2, 1), fraction => -lips * 1.2 - fraction * (lips + 4))
  return [
    fillGlow(corner, 10 + maxilla, 8 + maxilla, { color: lineColor, opacity: 0.24 }),
    lips > 0 ? fillPolygons([createRibbon(jawLine, [0, 3, 0])], { color: lineColor, opacity: 0.2, blur: 1.2 }) : '',
    lips > 0
      ? paintPlate(
          sliceCurve(lower, 0, 0.94),
          -1,
          [lips, lips * 0.9, lips * 0.3],
          0,
          mouth.lipColor ?? getSkinColor(level)
        )
      : '',
    maxilla > 0
      ? paintPlate(sliceCurve(upper, 0.2, 0.98), 1, [maxilla * 0.2, maxilla], lips * 0.2, getSkinColor(level * 0.8))
      : '',
    lips > 0 ? paintPlate(upper, 1, [lips * 1.15, lips, lips * 0.45], 0, mouth.lipColor ?? upperColor) : '',
    fillPolygons(
      [upper, lower].map(jaw => createRibbon(jaw, [1.8, 2.6, 1.4])),
      { color: mixColors(lineColor, BLACK, 0.2), opacity: 0.85 }
    )
  ].join('')
}
