import { DRAWING_CANVAS } from '@/domain/species/drawingGeometry'

import { WHITE } from '../colors'
import { offsetCurve } from '../curves'
import { applyClip, createDocument, createElement, strokeCurves } from '../svg'
import { createBodyShape, type BodyShape } from './bodyShape'
import { createFinShapes } from './finShape'
import {
  fadeIntoTail,
  paintCountershading,
  paintGrain,
  paintHalo,
  paintIridescence,
  paintMuscles,
  paintVolume
} from './painting/body'
import { getFinLayer, paintFin, paintFinlets } from './painting/fins'
import { paintEye, paintHead } from './painting/head'
import { addMirrorImage, getMarkLayer, paintMark } from './painting/marks'
import { paintJaws, paintMouthInside, paintTeeth } from './painting/mouth'
import { paintScales } from './painting/scales'
import { parseCurve, projectInsetPoint } from './points'
import type { FishDrawing, Inset, MarkStyle } from './types'

/** The SVG document of `drawing`. */
export function paintFish(drawing: FishDrawing): string {
  return createDocument(DRAWING_CANVAS, paintLayers(drawing), drawing.inset ? paintInset(drawing.inset) : '')
}

function paintInset(inset: Inset): string {
  const offset = projectInsetPoint(inset, { x: 0, y: 0 })
  return createElement(
    'g',
    { transform: `translate(${offset.x} ${offset.y}) scale(${inset.scale})` },
    fadeIntoTail(createBodyShape(inset.drawing), paintLayers(inset.drawing))
  )
}

/** The layers of `drawing`, from back to front. */
function paintLayers(drawing: FishDrawing): string {
  const { body, head, marks = [], finlets = [] } = drawing
  const { mouth } = head
  const shape = createBodyShape(drawing)
  const fins = createFinShapes(drawing, shape)
  const paintMarks = (layer: MarkStyle['layer']): string[] =>
    marks.filter(mark => getMarkLayer(mark) === layer).map(mark => paintMark(mark, shape, shape.outline))
  const paintFins = (layer: 'behind' | 'front'): string[] =>
    fins.filter(fin => getFinLayer(fin) === layer).map(fin => paintFin(fin, shape))

  const skin = applyClip(
    [shape.outline],
    paintCountershading(body, shape),
    paintIridescence(body, shape),
    ...paintMarks('skin'),
    paintScales(drawing, shape),
    paintMuscles(drawing, shape),
    paintGrain(body, shape),
    paintVolume(body, shape),
    paintLateralLine(drawing, shape),
    paintHead(drawing, shape),
    mouth ? paintJaws(mouth, body, shape) : '',
    ...paintMarks('surface')
  )
  const trunk =
    paintHalo(shape.outline) + skin + strokeCurves([shape.outline], 1.3, { color: body.lineColor, opacity: 0.7 })
  const teeth = mouth ? paintTeeth(mouth, shape) : ''
  return [
    ...fins.map(({ contour, fin }) => addMirrorImage(paintHalo(contour), fin.isMirrored)),
    ...paintMarks('behind'),
    ...paintFins('behind'),
    ...finlets.map(row => paintFinlets(row, shape)),
    mouth?.lowerLine ? paintMouthInside(mouth, shape) + teeth : '',
    drawing.caudal ? fadeIntoTail(shape, trunk) : trunk,
    mouth?.lowerLine ? '' : teeth,
    ...paintFins('front'),
    ...paintMarks('front'),
    ...head.eyes.map(eye => paintEye(eye, shape))
  ].join('')
}

function paintLateralLine({ lateralLine }: FishDrawing, shape: BodyShape): string {
  if (!lateralLine) return ''
  const { points, color = shape.lineColor, width = 1.5, opacity = 0.4, isSolid } = lateralLine
  const curve = parseCurve(points, shape.project)
  return createElement(
    'g',
    { 'stroke-dasharray': isSolid ? undefined : '6 4.5' },
    strokeCurves([offsetCurve(curve, () => -width)], 1.4, { color: WHITE, opacity: 0.3 }),
    strokeCurves([curve], width, { color, opacity })
  )
}
