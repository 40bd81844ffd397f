import { containsPoint, type Point, type Rectangle } from './projection'

export type Size = { width: number; height: number }

/** `x` and `y` are the center in chart units, and `scale` is screen points per chart unit. */
export type Viewport = Point & { scale: number }

// From the whole Gulf on the narrowest phone to about 4 m a point.
export const MIN_SCALE = 0.015
export const MAX_SCALE = 24

export function clampScale(scale: number): number {
  return Math.max(MIN_SCALE, Math.min(MAX_SCALE, scale))
}

export function fitViewport({ x, y, width, height }: Rectangle, size: Size): Viewport {
  return { x: x + width / 2, y: y + height / 2, scale: clampScale(Math.min(size.width / width, size.height / height)) }
}

/** The area in view, extended by `margin` screen points on every side. */
export function getVisibleArea({ x, y, scale }: Viewport, size: Size, margin = 0): Rectangle {
  const width = (size.width + 2 * margin) / scale
  const height = (size.height + 2 * margin) / scale

  return { x: x - width / 2, y: y - height / 2, width, height }
}

/** The smallest rectangle that contains `points`, which must not be empty. */
export function encloseWithRectangle(points: Point[]): Rectangle {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity]
  for (const { x, y } of points) {
    if (x < left) left = x
    if (x > right) right = x
    if (y < top) top = y
    if (y > bottom) bottom = y
  }

  return { x: left, y: top, width: right - left, height: bottom - top }
}

// A selected marker this close to an edge would be cut off.
const REVEAL_MARGIN = 48

/** Whether `point` shows clear of the view's edges and above `bottomInset`. */
export function isPointInView(point: Point, viewport: Viewport, size: Size, bottomInset: number): boolean {
  const area = getVisibleArea(viewport, size, -REVEAL_MARGIN)

  return containsPoint({ ...area, height: area.height - bottomInset / viewport.scale }, point)
}
