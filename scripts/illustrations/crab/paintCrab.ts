import { BLACK, WHITE } from '../colors'
import {
  createEllipse,
  createFractions,
  createRange,
  createRibbon,
  getItem,
  getLastItem,
  getProfileValue,
  offsetCurve,
  resampleCurve,
  reverseCurve,
  sliceCurve,
  type Point
} from '../curves'
import { createRandom } from '../random'
import { applyClip, createElement, createLinearGradient, fillGlow, fillPolygons, strokeCurves } from '../svg'
import {
  CARAPACE_GROOVES,
  CARAPACE_HALF,
  CARAPACE_LOBES,
  CARAPACE_RIDGES,
  CRAB_CANVAS,
  FINGER_EDGES,
  LIMB_SEGMENTS,
  LIMB_SPINES,
  SPINE_TIP,
  createCurve,
  type LimbSegment
} from './anatomy'

const OUTLINE = { color: '#17262a', opacity: 0.85 }
const CREAM = '#f1eed8'
const ORANGE = '#d9692c'

function mirrorCurve(curve: Point[]): Point[] {
  return curve.map(({ x, y }) => ({ x: -x, y }))
}

function createCurvePairs(curves: string[]): Point[][] {
  return curves.map(createCurve).flatMap(curve => [curve, mirrorCurve(curve)])
}

function fillGradient(polygon: Point[], from: Point, to: Point, colors: string[]): string {
  const [definition, color] = createLinearGradient(
    from,
    to,
    colors.map(stop => ({ color: stop }))
  )
  return definition + fillPolygons([polygon], { color })
}

function paintSegment({ axis, widths, colors, ridgeCount = 0 }: LimbSegment): string {
  const curve = createCurve(axis)
  const outline = createRibbon(curve, widths)
  const width = Math.max(...widths)
  const getContour = (ratio: number): Point[] =>
    sliceCurve(
      offsetCurve(curve, fraction => getProfileValue(widths, fraction) * ratio),
      0.06,
      0.94
    )
  const ridges = createRange(ridgeCount).map(index => (index - (ridgeCount - 1) / 2) * 0.26)
  // The normal points up on a curve that runs right, and the light comes from above.
  const lightSide = Math.sign(getLastItem(curve).x - getItem(curve, 0).x)

  return [
    fillPolygons([outline], { color: BLACK, opacity: 0.3, blur: 3 }),
    fillGradient(outline, getItem(curve, 0), getLastItem(curve), colors),
    applyClip(
      [outline],
      strokeCurves([outline], width * 0.3, { color: '#0c2440', opacity: 0.5, blur: width * 0.1 }),
      strokeCurves([getContour(0.16 * lightSide)], width * 0.16, { color: WHITE, opacity: 0.55, blur: width * 0.07 }),
      strokeCurves(ridges.map(getContour), 1.6, { ...OUTLINE, opacity: 0.4 }),
      strokeCurves(
        ridges.map(ratio => getContour(ratio + 0.04)),
        1.4,
        { color: WHITE, opacity: 0.4 }
      ),
      fillGlow(getItem(curve, 0), width * 0.22, width * 0.22, { color: ORANGE, opacity: 0.8 })
    ),
    strokeCurves([[...outline, getItem(outline, 0)]], 1.6, OUTLINE)
  ].join('')
}

function paintSpine(axis: string): string {
  const curve = createCurve(axis)
  const outline = createRibbon(curve, [20, 1.5])
  return (
    fillGradient(outline, getItem(curve, 0), getLastItem(curve), ['#74b4e4', CREAM, ORANGE]) +
    strokeCurves([outline], 1.4, OUTLINE)
  )
}

function paintRightAppendages(): string {
  const teeth = FINGER_EDGES.flatMap(edge => resampleCurve(createCurve(edge), 12)).map(center =>
    createEllipse(center, 5, 3 + center.x / 50)
  )
  const eye = { x: 88, y: 212 }
  return [
    fillPolygons(teeth, { color: CREAM }),
    strokeCurves(teeth, 1.2, OUTLINE),
    ...LIMB_SPINES.map(paintSpine),
    ...LIMB_SEGMENTS.map(paintSegment),
    strokeCurves(['34,216 44,176 72,140', '8,214 10,186 20,174'].map(createCurve), 2.4, { color: '#8a5a2b' }),
    paintSegment({ axis: '64,232 84,215', widths: [15, 17], colors: ['#86a892', CREAM] }),
    fillPolygons([createEllipse(eye, 11, 10)], { color: '#1b1710' }),
    fillGlow({ x: eye.x - 2, y: eye.y - 4 }, 5, 4, { color: WHITE })
  ].join('')
}

function paintCarapace(): string {
  const outline = [...CARAPACE_HALF, ...reverseCurve(mirrorCurve(CARAPACE_HALF))]
  const random = createRandom('blue-crab')
  const createSpots = (count: number, maxRadius: number): Point[][] =>
    createRange(count).map(() => createEllipse({ x: random(-400, 400), y: random(200, 560) }, random(0.7, maxRadius)))
  const grooves = createCurvePairs(CARAPACE_GROOVES)
  const ridges = createCurvePairs(CARAPACE_RIDGES)
  const beads = ridges.flatMap(ridge => resampleCurve(ridge, 6.5)).map(center => createEllipse(center, 1.9))
  const lobes = CARAPACE_LOBES.flatMap(lobe => (lobe.x === 0 ? [lobe] : [lobe, { ...lobe, x: -lobe.x }]))
  const shiftDown = (curve: Point[]): Point[] => curve.map(({ x, y }) => ({ x, y: y + 5 }))

  return [
    fillPolygons([shiftDown(outline)], { color: BLACK, opacity: 0.45, blur: 7 }),
    fillGradient(outline, { x: 0, y: 200 }, { x: 0, y: 554 }, ['#4f6a52', '#5c6e3c', '#66703a', '#4b5d3c']),
    applyClip(
      [outline],
      fillPolygons(createSpots(110, 20), { color: '#2c4a48', opacity: 0.3, blur: 7 }),
      ...lobes.map(lobe => fillGlow(lobe, lobe.radiusX, lobe.radiusY, { color: '#c3cb88', opacity: 0.5 })),
      strokeCurves([outline], 34, { color: '#16323a', opacity: 0.55, blur: 12 }),
      strokeCurves(grooves, 9, { color: '#1c2a18', opacity: 0.5, blur: 4.5 }),
      strokeCurves(grooves.map(shiftDown), 3, { color: '#dfe4b0', opacity: 0.25, blur: 2 }),
      strokeCurves(ridges.map(shiftDown), 6, { color: '#1c2a18', opacity: 0.4, blur: 3 }),
      fillPolygons(beads, { color: CREAM, opacity: 0.45 }),
      fillPolygons(createSpots(1500, 1.7), { color: CREAM, opacity: 0.3 }),
      fillPolygons(createSpots(900, 1.6), { color: '#14200f', opacity: 0.28 }),
      strokeCurves([outline], 7, { color: CREAM, opacity: 0.6, blur: 1.6 }),
      ...createFractions(2).map(side =>
        fillGlow({ x: (side * 2 - 1) * SPINE_TIP.x, y: SPINE_TIP.y }, 78, 40, { color: ORANGE })
      ),
      fillGlow({ x: -130, y: 318 }, 130, 42, { color: WHITE, opacity: 0.22 })
    ),
    strokeCurves([outline], 1.8, OUTLINE)
  ].join('')
}

/** SVG elements that fill `CRAB_CANVAS`. */
export function paintCrab(): string {
  const appendages = paintRightAppendages()
  return createElement(
    'g',
    { transform: `translate(${CRAB_CANVAS.width / 2} 0)` },
    appendages,
    createElement('g', { transform: 'scale(-1 1)' }, appendages),
    paintCarapace()
  )
}
