import sharp from 'sharp'

import { DRAWING_CANVAS, type DrawingGeometry } from '@/domain/species/drawingGeometry'

import { createRange, getItem, getLastItem, type Point } from '../curves'
import { getOutputPaths } from '../fish/outputPaths'
import { readRecord } from '../fish/speciesIndex'
import { createElement } from '../svg'

// Fin membranes are translucent, and still count as part of the fish.
const MIN_ALPHA = 96
// The outline's last pixel is antialiased, so a landmark's row is read this far from its column.
const EDGE_INSET = 2

export type FishSubject = {
  /** The drawing, as an SVG element that fills `DRAWING_CANVAS`. */
  element: string
  geometry: DrawingGeometry
  snout: Point
  lowerJaw: Point
  fork: Point
  tailTip: Point
}

/** Loads a species' drawing. Its geometry gives each landmark's x, and its pixels give the y. */
export async function loadFishSubject(speciesId: string): Promise<FishSubject> {
  const record = readRecord(speciesId)
  if (!record) throw new Error(`Species "${speciesId}" has no rendered drawing. Build it first.`)
  const { geometry } = record
  const image = sharp(getOutputPaths(speciesId).image)
  const png = await image.clone().png().toBuffer()
  const alpha = await image.resize(DRAWING_CANVAS).extractChannel('alpha').raw().toBuffer()

  const listOpaqueRows = (x: number): number[] =>
    createRange(DRAWING_CANVAS.height).filter(y => alpha.readUInt8(y * DRAWING_CANVAS.width + x) >= MIN_ALPHA)
  const getMiddle = (rows: number[]): number => (getItem(rows, 0) + getLastItem(rows)) / 2
  // Just behind the fork, the only gap between opaque rows is the fork itself.
  const lobeRows = listOpaqueRows(geometry.forkX + 2 * EDGE_INSET)
  const gapIndex = lobeRows.findIndex((y, index) => y - getItem(lobeRows, index - 1) > 1)
  const forkRows =
    gapIndex > 0 ? lobeRows.slice(gapIndex - 1, gapIndex + 1) : listOpaqueRows(geometry.forkX - EDGE_INSET)

  return {
    element: createElement('image', { ...DRAWING_CANVAS, href: `data:image/png;base64,${png.toString('base64')}` }),
    geometry,
    snout: { x: geometry.snoutX, y: getMiddle(listOpaqueRows(geometry.snoutX + EDGE_INSET)) },
    lowerJaw: { x: geometry.lowerJawX, y: getLastItem(listOpaqueRows(geometry.lowerJawX + EDGE_INSET)) },
    fork: { x: geometry.forkX, y: getMiddle(forkRows) },
    tailTip: { x: geometry.tailTipX, y: getItem(listOpaqueRows(geometry.tailTipX - EDGE_INSET), 0) }
  }
}
