export type Point = { x: number; y: number }

export type Size = { width: number; height: number }

/** The content is scaled about the viewport's center, then moved by `x` and `y`. */
export type ZoomTransform = { scale: number; x: number; y: number }

export const INITIAL_TRANSFORM: ZoomTransform = { scale: 1, x: 0, y: 0 }

/** Keeps the content's edges from moving inside the viewport. */
export function clampTransform({ scale, x, y }: ZoomTransform, viewport: Size, content: Size): ZoomTransform {
  'worklet'
  const maxX = Math.max(0, (content.width * scale - viewport.width) / 2)
  const maxY = Math.max(0, (content.height * scale - viewport.height) / 2)

  return { scale, x: Math.min(maxX, Math.max(-maxX, x)), y: Math.min(maxY, Math.max(-maxY, y)) }
}

/** Changes the scale while the content under `focus`, a viewport point, stays where it is. */
export function scaleAboutPoint(transform: ZoomTransform, scale: number, focus: Point, viewport: Size): ZoomTransform {
  'worklet'
  const ratio = scale / transform.scale
  const focusX = focus.x - viewport.width / 2
  const focusY = focus.y - viewport.height / 2

  return { scale, x: focusX - (focusX - transform.x) * ratio, y: focusY - (focusY - transform.y) * ratio }
}
