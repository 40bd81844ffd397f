import {
  createFractions,
  createSpline,
  getNormal,
  getPointAt,
  movePoint,
  type ControlPoint,
  type Point
} from '../curves'
import { parseLandmarks } from '../fish/points'

/** A blue crab from above, facing up. Every `x` in this file is measured from its midline, on its right side. */
export const CRAB_CANVAS = { width: 1200, height: 800 } as const

export const SPINE_TIP = { x: 412, y: 368 } as const

// Eight teeth lie between the eye and the long lateral spine, which is the ninth.
const MARGIN_TOOTH_COUNT = 8

/** One joint of a limb: its axis, its widths from base to end, and its colors in the same order. */
export type LimbSegment = { axis: string; widths: number[]; colors: string[]; ridgeCount?: number }

export function createCurve(points: string): Point[] {
  return createSpline(parseLandmarks(points))
}

function createMarginTeeth(): ControlPoint[] {
  const margin = createCurve('100,222 170,240 240,282 304,346')
  return createFractions(MARGIN_TOOTH_COUNT + 1)
    .slice(0, -1)
    .flatMap(fraction => {
      const normal = getNormal(margin, Math.round(fraction * margin.length))
      const getMarginPoint = (toothFraction: number, height: number): Point =>
        movePoint(getPointAt(margin, fraction + toothFraction / MARGIN_TOOTH_COUNT), normal, height)
      return [
        { ...getMarginPoint(0, 0), isCorner: true },
        { ...getMarginPoint(0.12, 16), isCorner: true },
        getMarginPoint(0.62, 8)
      ]
    })
}

/** From the middle of the front edge to the middle of the rear edge. */
export const CARAPACE_HALF = createSpline([
  ...parseLandmarks('0,216! 15,198! 30,214 48,200! 58,220 80,228'),
  ...createMarginTeeth(),
  ...parseLandmarks(
    `304,346! 345,358 ${SPINE_TIP.x},${SPINE_TIP.y}! 345,384 292,402 232,442 176,494 134,532 96,549 0,554`
  )
])

const OLIVE = '#66733f'
const TEAL = '#3f7f86'
const BLUE = '#2a72c4'
const SKY = '#74b4e4'
const CREAM = '#e9ead8'
const RED = '#d8481f'

function createWalkingLeg([hip, knee, wrist, ankle, tip]: string[]): LimbSegment[] {
  return [
    { axis: `${ankle} ${tip}`, widths: [19, 15, 2], colors: [SKY, BLUE, '#b9763c'], ridgeCount: 1 },
    { axis: `${wrist} ${ankle}`, widths: [23, 27, 18], colors: [BLUE, SKY, BLUE], ridgeCount: 1 },
    { axis: `${knee} ${wrist}`, widths: [24, 29, 24], colors: [TEAL, BLUE] },
    { axis: `${hip} ${knee}`, widths: [34, 42, 28], colors: [CREAM, '#86a892', TEAL, BLUE] }
  ]
}

/** Back to front. */
export const LIMB_SEGMENTS: LimbSegment[] = [
  ...createWalkingLeg(['230,408', '404,432', '454,450', '520,494', '548,530 566,578']),
  ...createWalkingLeg(['200,444', '368,506', '411,536', '462,596', '480,638 485,688']),
  ...createWalkingLeg(['160,478', '302,562', '336,598', '370,664', '377,704 372,748']),
  // The swimming leg, which ends in a paddle.
  { axis: '202,692 172,764', widths: [30, 64, 40], colors: [TEAL, '#8fb9ae', SKY, '#c9a35c'], ridgeCount: 1 },
  { axis: '192,626 204,680', widths: [30, 54, 34], colors: [TEAL, SKY, TEAL], ridgeCount: 1 },
  { axis: '160,586 190,620', widths: [34, 42, 32], colors: [OLIVE, TEAL] },
  { axis: '100,526 156,582', widths: [44, 52, 38], colors: [CREAM, '#86a892', OLIVE] },
  // The claw: two fingers, the hand, the arm and the wrist.
  { axis: '232,96 160,92 104,98 66,90', widths: [40, 24, 3], colors: [BLUE, SKY, '#7a5fa8', RED], ridgeCount: 1 },
  { axis: '226,56 160,40 100,48 62,76', widths: [32, 24, 3], colors: [BLUE, BLUE, '#7a5fa8', RED], ridgeCount: 1 },
  { axis: '372,146 300,104 230,78', widths: [48, 80, 66], colors: [OLIVE, TEAL, BLUE, BLUE], ridgeCount: 3 },
  { axis: '170,306 268,258 356,212', widths: [56, 74, 54], colors: [CREAM, SKY, BLUE, TEAL] },
  { axis: '366,208 386,182 378,152', widths: [46, 62, 46], colors: [TEAL, OLIVE, OLIVE], ridgeCount: 2 }
]

/** From base to tip: three on the front of the arm, and one on the wrist. */
export const LIMB_SPINES = ['236,246 222,206', '274,226 262,184', '312,208 302,168', '404,186 440,164']

/** The toothed edges of the two fingers. */
export const FINGER_EDGES = ['206,79 160,78 100,88', '200,65 160,54 100,58']

/** The grooves that divide the shell into its regions, and the beaded ridges that cross it. */
export const CARAPACE_GROOVES = [
  '60,236 84,290 74,346 46,386 40,412 62,452 52,498 0,516',
  '0,396 24,394 46,386',
  '84,290 140,296 196,274',
  '62,452 108,446 140,476'
]
export const CARAPACE_RIDGES = ['396,368 300,366 220,346 150,342 92,362', '0,302 40,300 74,308', '0,352 30,352 60,346']

/** The raised regions of the shell, as center and radii. */
export const CARAPACE_LOBES = [
  { x: 36, y: 274, radiusX: 44, radiusY: 40 },
  { x: 170, y: 384, radiusX: 112, radiusY: 56 },
  { x: 0, y: 452, radiusX: 52, radiusY: 48 },
  { x: 0, y: 340, radiusX: 58, radiusY: 40 },
  { x: 150, y: 296, radiusX: 60, radiusY: 28 }
]
