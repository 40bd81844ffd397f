/** Every fish is drawn on this canvas, head to the left. */
export const DRAWING_CANVAS = { width: 1200, height: 600 } as const

/** Measuring landmarks of one drawing, in canvas coordinates. */
export type DrawingGeometry = {
  /** The front of the head; for a billfish, the tip of the bill. */
  snoutX: number
  lowerJawX: number
  /** The middle of the tail's rear edge. */
  forkX: number
  tailTipX: number
  /** The deepest part of the body, without fins. */
  girth: { x: number; topY: number; bottomY: number }
  /** The vertical extent of the drawing, fins included. */
  topY: number
  bottomY: number
}
