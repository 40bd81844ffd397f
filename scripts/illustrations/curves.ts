export type Point = { x: number; y: number }

/** A spline is smooth at every control point except a corner. */
export type ControlPoint = Point & { isCorner?: boolean }

export type Bounds = { left: number; top: number; right: number; bottom: number }

/** Segments of this length look smooth at the rendered size. */
const SAMPLE_SPACING = 3

export function createRange(count: number): number[] {
  return Array.from({ length: Math.max(0, Math.round(count)) }, (_, index) => index)
}

/** `count` evenly spaced values from 0 to 1. */
export function createFractions(count: number): number[] {
  return createRange(count).map((index, _, all) => index / Math.max(1, all.length - 1))
}

export function clamp(value: number, minimum = 0, maximum = 1): number {
  return Math.min(maximum, Math.max(minimum, value))
}

export function interpolate(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction
}

/** The item at `index`, clamped to the ends of `items`. */
export function getItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[clamp(index, 0, items.length - 1)]
  if (item === undefined) throw new Error(`Cannot read index ${index} of a list of length ${items.length}.`)
  return item
}

export function getLastItem<Item>(items: readonly Item[]): Item {
  return getItem(items, items.length - 1)
}

export function interpolatePoints(from: Point, to: Point, fraction: number): Point {
  return { x: interpolate(from.x, to.x, fraction), y: interpolate(from.y, to.y, fraction) }
}

export function movePoint(point: Point, vector: Point, scale = 1): Point {
  return { x: point.x + vector.x * scale, y: point.y + vector.y * scale }
}

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y)
}

export function getDirection(from: Point, to: Point): Point {
  const distance = getDistance(from, to) || 1
  return { x: (to.x - from.x) / distance, y: (to.y - from.y) / distance }
}

/** The unit normal at `index`. It points up on a curve that runs to the right. */
export function getNormal(curve: Point[], index: number): Point {
  const direction = getDirection(getItem(curve, index - 1), getItem(curve, index + 1))
  return { x: direction.y, y: -direction.x }
}

export function getLength(curve: Point[]): number {
  return curve.reduce((length, point, index) => length + getDistance(getItem(curve, index - 1), point), 0)
}

export function getBounds(points: Point[]): Bounds {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity }
  for (const { x, y } of points) {
    bounds.left = Math.min(bounds.left, x)
    bounds.top = Math.min(bounds.top, y)
    bounds.right = Math.max(bounds.right, x)
    bounds.bottom = Math.max(bounds.bottom, y)
  }
  return bounds
}

/** The point at `fraction` of an evenly sampled curve. */
export function getPointAt(curve: Point[], fraction: number): Point {
  const position = clamp(fraction) * (curve.length - 1)
  const index = Math.floor(position)
  return interpolatePoints(getItem(curve, index), getItem(curve, index + 1), position - index)
}

export function sliceCurve(curve: Point[], from: number, to: number): Point[] {
  const count = Math.max(2, curve.length * Math.abs(to - from))
  return createFractions(count).map(fraction => getPointAt(curve, interpolate(from, to, fraction)))
}

export function reverseCurve(curve: Point[]): Point[] {
  return [...curve].reverse()
}

/** Spaces the points of `curve` evenly by arc length. */
export function resampleCurve(curve: Point[], spacing = SAMPLE_SPACING): Point[] {
  const length = getLength(curve)
  let index = 0
  let coveredLength = 0
  const getSegmentLength = (): number => getDistance(getItem(curve, index), getItem(curve, index + 1))
  return createFractions(Math.max(2, length / spacing + 1)).map(fraction => {
    while (index < curve.length - 2 && coveredLength + getSegmentLength() < fraction * length) {
      coveredLength += getSegmentLength()
      index += 1
    }
    const remainder = (fraction * length - coveredLength) / (getSegmentLength() || 1)
    return interpolatePoints(getItem(curve, index), getItem(curve, index + 1), remainder)
  })
}

/** A cubic spline through `controls`. */
export function createSpline(controls: ControlPoint[], isClosed = false): Point[] {
  const getControl = (index: number): ControlPoint =>
    getItem(controls, isClosed ? (index + controls.length) % controls.length : index)
  const getHandle = (index: number, side: 1 | -1): Point | undefined => {
    const control = getControl(index)
    if (control.isCorner || (!isClosed && (index === 0 || index === controls.length - 1))) return undefined
    const ahead = getControl(index + side)
    const behind = getControl(index - side)
    const aheadLength = getDistance(control, ahead)
    const behindLength = getDistance(control, behind)
    const tangent = getDirection(
      movePoint(control, getDirection(control, behind), Math.sqrt(aheadLength)),
      movePoint(control, getDirection(control, ahead), Math.sqrt(behindLength))
    )
    // A handle no longer than the other segment keeps a long segment from overshooting after a short one.
    return movePoint(control, tangent, Math.min(aheadLength / 3, behindLength))
  }
  const samples = createRange(controls.length - (isClosed ? 0 : 1)).flatMap(index =>
    sampleSegment(getControl(index), getControl(index + 1), getHandle(index, 1), getHandle(index + 1, -1))
  )
  return resampleCurve(samples.length > 0 ? samples : controls, SAMPLE_SPACING / 2)
}

function sampleSegment(start: Point, end: Point, startHandle?: Point, endHandle?: Point): Point[] {
  const first = startHandle ?? interpolatePoints(start, endHandle ?? end, 0.5)
  const second = endHandle ?? interpolatePoints(end, startHandle ?? start, 0.5)
  return createFractions(24).map(fraction => {
    const middle = interpolatePoints(first, second, fraction)
    return interpolatePoints(
      interpolatePoints(interpolatePoints(start, first, fraction), middle, fraction),
      interpolatePoints(middle, interpolatePoints(second, end, fraction), fraction),
      fraction
    )
  })
}

/** Rounds the corners of `curve` over about `radius`, and keeps its ends. */
export function roundCorners(curve: Point[], radius: number): Point[] {
  const samples = resampleCurve(curve, 1.5)
  return samples.map((_, index) => {
    const reach = Math.min(Math.round(radius / 1.5), index, samples.length - 1 - index)
    const neighbors = samples.slice(index - reach, index + reach + 1)
    return neighbors.reduce((mean, point) => movePoint(mean, point, 1 / neighbors.length), { x: 0, y: 0 })
  })
}

/** Moves each point along its normal by `getOffset` of its fraction of the curve. */
export function offsetCurve(curve: Point[], getOffset: (fraction: number) => number): Point[] {
  return curve.map((point, index) => movePoint(point, getNormal(curve, index), getOffset(index / (curve.length - 1))))
}

/** The value at `fraction` of a smooth profile through the evenly spaced `values`. */
export function getProfileValue(values: readonly number[], fraction: number): number {
  const position = clamp(fraction) * (values.length - 1)
  const index = Math.floor(position)
  const from = getItem(values, index)
  const to = getItem(values, index + 1)
  const remainder = position - index
  if (values.length === 2) return interpolate(from, to, remainder)
  const eased = to > from ? Math.sin((remainder * Math.PI) / 2) : 1 - Math.cos((remainder * Math.PI) / 2)
  return interpolate(from, to, eased)
}

/** The outline, with round ends, of a stroke along `curve` whose width follows `widths`. */
export function createRibbon(curve: Point[], widths: readonly number[]): Point[] {
  const getHalfWidth = (fraction: number): number => getProfileValue(widths, fraction) / 2
  const createCap = (index: number, radius: number): Point[] => {
    const normal = getNormal(curve, index)
    return createFractions(7).map(fraction => {
      const angle = Math.atan2(normal.y, normal.x) + fraction * Math.PI
      return movePoint(getItem(curve, index), { x: Math.cos(angle), y: Math.sin(angle) }, radius)
    })
  }
  return [
    ...offsetCurve(curve, getHalfWidth),
    ...createCap(curve.length - 1, getHalfWidth(1)),
    ...reverseCurve(offsetCurve(curve, fraction => -getHalfWidth(fraction))),
    ...createCap(0, -getHalfWidth(0))
  ]
}

export function createEllipse(center: Point, radiusX: number, radiusY = radiusX): Point[] {
  return createFractions(clamp(Math.max(radiusX, radiusY) * 4, 10, 64)).map(fraction => ({
    x: center.x + Math.cos(fraction * 2 * Math.PI) * radiusX,
    y: center.y + Math.sin(fraction * 2 * Math.PI) * radiusY
  }))
}

export function rotatePoints(points: Point[], center: Point, degrees: number): Point[] {
  const cosine = Math.cos((degrees * Math.PI) / 180)
  const sine = Math.sin((degrees * Math.PI) / 180)
  return points.map(({ x, y }) => ({
    x: center.x + (x - center.x) * cosine - (y - center.y) * sine,
    y: center.y + (x - center.x) * sine + (y - center.y) * cosine
  }))
}

export function containsPoint(polygon: Point[], point: Point): boolean {
  let isInside = false
  let previous = getLastItem(polygon)
  for (const current of polygon) {
    const crossesRow = current.y > point.y !== previous.y > point.y
    if (crossesRow && point.x < interpolate(current.x, previous.x, (point.y - current.y) / (previous.y - current.y))) {
      isInside = !isInside
    }
    previous = current
  }
  return isInside
}
