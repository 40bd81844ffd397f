import { DRAWING_CANVAS, type DrawingGeometry } from '@/domain/species/drawingGeometry'
import type { LengthType } from '@/domain/species/species'

// Holds the length line, and below it the caption, which can be wider than a deep-bodied fish.
export const LENGTH_BAND_HEIGHT = 28

export const END_CAP_HEIGHT = 10

export type Size = { width: number; height: number }

export type DiagramLayout = {
  imageFrame: Size & { left: number; top: number }
  length: { startX: number; endX: number; y: number }
  girth: { x: number; topY: number; bottomY: number }
}

/** Fits the fish itself, not its canvas, into `size`, and converts its landmarks to points. */
export function layOutDiagram(geometry: DrawingGeometry, lengthType: LengthType, size: Size): DiagramLayout {
  const fishAreaHeight = size.height - LENGTH_BAND_HEIGHT
  const scale = Math.min(size.width / DRAWING_CANVAS.width, fishAreaHeight / (geometry.bottomY - geometry.topY))
  const left = (size.width - DRAWING_CANVAS.width * scale) / 2
  const top = (fishAreaHeight - (geometry.topY + geometry.bottomY) * scale) / 2
  const getX = (canvasX: number): number => left + canvasX * scale
  const getY = (canvasY: number): number => top + canvasY * scale

  return {
    imageFrame: { left, top, width: DRAWING_CANVAS.width * scale, height: DRAWING_CANVAS.height * scale },
    length: {
      startX: getX(lengthType === 'lowerJawFork' ? geometry.lowerJawX : geometry.snoutX),
      endX: getX(lengthType === 'total' ? geometry.tailTipX : geometry.forkX),
      y: fishAreaHeight + END_CAP_HEIGHT / 2
    },
    girth: { x: getX(geometry.girth.x), topY: getY(geometry.girth.topY), bottomY: getY(geometry.girth.bottomY) }
  }
}
