import { DRAWING_CANVAS } from '@/domain/species/drawingGeometry'

import { parseGradient, WHITE } from '../../colors'
import {
  createFractions,
  createRibbon,
  getItem,
  getLastItem,
  getNormal,
  getPointAt,
  getProfileValue,
  movePoint,
  offsetCurve,
  type Point
} from '../../curves'
import { createElement, createLinearGradient, fillPolygons, strokeCurves } from '../../svg'
import type { BodyShape } from '../bodyShape'
import { parseCurve, parsePoints } from '../points'
import type { Mark, MarkStyle } from '../types'
import { paintHalo } from './body'
import { createMarkPolygons } from './markShapes'

const RELIEF_KINDS: Mark['kind'][] = ['scutes', 'ridge', 'disc']

export function getMarkLayer(mark: Mark): NonNullable<MarkStyle['layer']> {
  return mark.layer ?? (RELIEF_KINDS.includes(mark.kind) ? 'surface' : 'skin')
}

export function addMirrorImage(content: string, isMirrored = false): string {
  const transform = `matrix(1 0 0 -1 0 ${DRAWING_CANVAS.height})`
  return isMirrored ? content + createElement('g', { transform }, content) : content
}

export function paintMark(mark: Mark, body: BodyShape, surface: Point[]): string {
  const polygons = createMarkPolygons(mark, body, surface)
  const { ring } = mark
  const [definition, color] = createFill(mark, body)
  const content = [
    definition,
    mark.layer === 'behind' ? polygons.map(paintHalo).join('') : '',
    ring ? strokeCurves(polygons, ring.width * 2, { blur: mark.blur, ...ring }) : '',
    fillPolygons(polygons, { color, opacity: mark.opacity, blur: mark.blur }),
    paintRelief(mark, body, polygons)
  ]
  return addMirrorImage(content.join(''), mark.isMirrored)
}

function createFill(mark: Mark, body: BodyShape): [string, string] {
  if (mark.kind !== 'shape' || !mark.gradient) return ['', mark.color]
  const axis = parsePoints(mark.gradient.axis, body.project)
  const getColor = parseGradient(mark.gradient.colors)
  const stops = createFractions(21).map(fraction => ({ color: getColor(fraction) }))
  return createLinearGradient(getItem(axis, 0), getLastItem(axis), stops)
}

/** The light and shadow of the marks that stand out from the skin. */
function paintRelief(mark: Mark, { project, lineColor }: BodyShape, polygons: Point[][]): string {
  if (mark.kind !== 'ridge' && mark.kind !== 'scutes' && mark.kind !== 'disc') return ''
  const curve = parseCurve(mark.points, project)
  const strength = mark.opacity ?? 1
  if (mark.kind === 'ridge') {
    const createBand = (offset: number): Point[][] => [
      createRibbon(
        offsetCurve(curve, () => offset * mark.width),
        [0, mark.width * 0.5, 0]
      )
    ]
    return (
      fillPolygons(createBand(-0.45), { color: lineColor, opacity: 0.5 * strength, blur: mark.width / 6 }) +
      fillPolygons(createBand(0.2), { color: WHITE, opacity: 0.45 * strength, blur: mark.width / 8 })
    )
  }
  const createChevrons = (shift: number): Point[][] =>
    createFractions(mark.count).map(fraction => {
      const center = movePoint(getPointAt(curve, fraction), { x: shift, y: 0 })
      const normal = getNormal(curve, Math.round(fraction * (curve.length - 1)))
      const halfWidth = getProfileValue([mark.width].flat(), fraction) * (mark.kind === 'disc' ? 0.33 : 0.5)
      const apex = movePoint(center, { x: halfWidth * 0.5, y: 0 })
      return [movePoint(center, normal, halfWidth), apex, movePoint(center, normal, -halfWidth)]
    })
  return [
    strokeCurves(createChevrons(-1.5), 1.4, { color: WHITE, opacity: 0.4 }),
    strokeCurves([...createChevrons(0), curve], 1.2, { color: lineColor, opacity: 0.6 }),
    mark.kind === 'disc' ? strokeCurves(polygons, 1.5, { color: lineColor, opacity: 0.8 }) : ''
  ].join('')
}
