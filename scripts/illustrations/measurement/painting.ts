import { BLACK, WHITE } from '../colors'
import {
  createEllipse,
  createRange,
  getNormal,
  movePoint,
  offsetCurve,
  resampleCurve,
  reverseCurve,
  type Point
} from '../curves'
import { createElement, createLinearGradient, fillPolygons, strokeCurves } from '../svg'

const NAVY = '#0b2a3c'
const TAPE = '#f2c14e'
// Between the light and dark accents, since the extension lines run onto the card in both schemes.
const ACCENT = '#d2571a'

export const RULER_HEIGHT = 58
const TICK_SPACING = 11
const TAPE_HALF_WIDTH = 11

type Box = { x: number; y: number; width: number; height: number }

/** A pale board, so that dark fins show in both schemes, with a ruler along its foot that starts at `zeroX`. */
export function paintBoard(box: Box, zeroX?: number): string {
  const [definition, fill] = createLinearGradient({ x: 0, y: box.y }, { x: 0, y: box.y + box.height }, [
    { color: '#eef6f7' },
    { color: '#cfe5e9' }
  ])
  const board = definition + createElement('rect', { ...box, fill })
  if (zeroX === undefined) return board

  const top = box.y + box.height - RULER_HEIGHT
  const width = box.x + box.width - zeroX
  const ticks = createRange(width / TICK_SPACING).map(index => {
    const x = zeroX + index * TICK_SPACING
    const length = index % 8 === 0 ? 38 : index % 4 === 0 ? 27 : 15
    return [
      { x, y: top },
      { x, y: top + length }
    ]
  })
  return (
    board +
    createElement('rect', { x: zeroX, y: top, width, height: RULER_HEIGHT, fill: TAPE }) +
    strokeCurves(ticks, 2.4, { color: NAVY, opacity: 0.85 })
  )
}

/** The upright at the head of the board. Its face is at `faceX`. */
export function paintStop(box: Box, faceX: number): string {
  const [definition, fill] = createLinearGradient({ x: box.x, y: 0 }, { x: faceX, y: 0 }, [
    { color: '#17455d' },
    { color: '#2a6079' },
    { color: '#123a50' }
  ])
  return definition + createElement('rect', { ...box, width: faceX - box.x, fill })
}

export function addShadow(content: string): string {
  const shadow = createElement('feDropShadow', {
    dx: 0,
    dy: 7,
    stdDeviation: 7,
    'flood-color': NAVY,
    'flood-opacity': 0.3
  })
  return createElement('filter', { id: 'shadow' }, shadow) + createElement('g', { filter: 'url(#shadow)' }, content)
}

function strokeWithHalo(curves: Point[][], width: number): string {
  return (
    strokeCurves(curves, width + 5, { color: WHITE, opacity: 0.85 }) + strokeCurves(curves, width, { color: ACCENT })
  )
}

/** A dot on `landmark`, and a line from it down to `bottomY`, where the app puts its label. */
export function paintLandmark(landmark: Point, bottomY: number): string {
  return (
    strokeWithHalo([[landmark, { x: landmark.x, y: bottomY }]], 4.5) +
    fillPolygons([createEllipse(landmark, 13)], { color: WHITE }) +
    fillPolygons([createEllipse(landmark, 9)], { color: ACCENT })
  )
}

export function paintDimensionLine(startX: number, endX: number, y: number): string {
  const createArrowHead = (x: number, length: number): Point[] => [
    { x, y },
    { x: x + length, y: y - 16 },
    { x: x + length, y: y + 16 }
  ]
  const line = [startX + 30, endX - 30].map(x => ({ x, y }))
  return (
    strokeWithHalo([line], 7) +
    fillPolygons([createArrowHead(startX, 42), createArrowHead(endX, -42)], { color: ACCENT })
  )
}

/** A soft tape that lies along `curve`. */
export function paintTape(curve: Point[]): string {
  const outline = [
    ...offsetCurve(curve, () => TAPE_HALF_WIDTH),
    ...reverseCurve(offsetCurve(curve, () => -TAPE_HALF_WIDTH))
  ]
  const ticks = resampleCurve(curve, TICK_SPACING).map((point, index, points) =>
    [TAPE_HALF_WIDTH, index % 4 === 0 ? -4 : 3].map(offset => movePoint(point, getNormal(points, index), offset))
  )
  return (
    fillPolygons([outline], { color: BLACK, opacity: 0.55, blur: 5 }) +
    fillPolygons([outline], { color: TAPE }) +
    strokeCurves(ticks, 2, { color: NAVY, opacity: 0.85 }) +
    strokeCurves([[...outline, ...outline.slice(0, 1)]], 1.6, { color: NAVY, opacity: 0.7 })
  )
}
