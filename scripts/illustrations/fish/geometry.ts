import { DRAWING_CANVAS, type DrawingGeometry } from '@/domain/species/drawingGeometry'

import { getBounds, getItem, getPointAt, type Point } from '../curves'
import { createBodyShape } from './bodyShape'
import { createFinShapes, type FinShape } from './finShape'
import { getMarkLayer } from './painting/marks'
import { createMarkPolygons } from './painting/markShapes'
import { mirrorPoints, parsePoint, projectInsetPoint } from './points'
import type { FishDrawing } from './types'

/** Throws if a part of `drawing` lies outside the canvas. */
export function measureFish(drawing: FishDrawing): DrawingGeometry {
  const body = createBodyShape(drawing)
  const fins = createFinShapes(drawing, body)
  const includeMirror = (points: Point[], isMirrored = false): Point[] =>
    isMirrored ? [...points, ...mirrorPoints(points)] : points
  const appendages = (drawing.marks ?? []).filter(mark => ['behind', 'front'].includes(getMarkLayer(mark)))
  const { inset } = drawing
  const insetOutline = inset ? createBodyShape(inset.drawing).outline.map(point => projectInsetPoint(inset, point)) : []
  const extent = getBounds([
    ...insetOutline,
    ...body.dorsal,
    ...body.ventral,
    ...fins.flatMap(({ contour, fin }) => includeMirror(contour, fin.isMirrored)),
    ...appendages.flatMap(mark => includeMirror(createMarkPolygons(mark, body, body.outline).flat(), mark.isMirrored))
  ])
  if (
    extent.left < 0 ||
    extent.top < 0 ||
    extent.right > DRAWING_CANVAS.width ||
    extent.bottom > DRAWING_CANVAS.height
  ) {
    const edges = Object.entries(extent).map(([edge, value]) => `${edge} ${Math.round(value)}`)
    throw new Error(`The drawing exceeds the canvas: ${edges.join(', ')}.`)
  }

  const caudal = fins.find(fin => fin.isCaudal)
  const { mouth } = drawing.head
  const lowerJaw = mouth ? parsePoint(mouth.lowerLine ?? mouth.line, body.project) : getItem(body.ventral, 0)
  return {
    snoutX: Math.round(body.bounds.left),
    lowerJawX: Math.round(Math.max(lowerJaw.x, body.bounds.left)),
    forkX: Math.round(caudal ? findForkX(caudal) : extent.right),
    tailTipX: Math.round(caudal ? getBounds(caudal.contour).right : extent.right),
    girth: {
      x: body.deepestX,
      topY: Math.round(body.project(body.deepestX, 0).y),
      bottomY: Math.round(body.project(body.deepestX, 1).y)
    },
    topY: Math.round(extent.top),
    bottomY: Math.round(extent.bottom)
  }
}

/** Where the tail's rear edge crosses the axis of the body. */
function findForkX({ base, contour }: FinShape): number {
  const axisY = getPointAt(base, 0.5).y
  return contour.reduce((nearest, point) => (Math.abs(point.y - axisY) < Math.abs(nearest.y - axisY) ? point : nearest))
    .x
}
