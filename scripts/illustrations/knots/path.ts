import { getDirection, getDistance, getItem, interpolate, type Point as PlanePoint } from '../curves'

/** A canvas position with a depth: a larger `z` is nearer to the viewer. */
export type Point = PlanePoint & { z: number }

/** A point of a sampled path, with its unit tangent and the index of the control point before it. */
export type PathSample = Point & { tangentX: number; tangentY: number; controlIndex: number }

type Node = { point: Point; tangent: PlanePoint }

// Subdivisions of a spline span before it is resampled at equal arc length.
const SPAN_SUBDIVISION_COUNT = 40
// The error halves at each iteration, or better.
const TANGENT_ITERATION_COUNT = 12
const MIN_STRAIGHT_RUN_LENGTH = 50

/** Parses `"x,y,z x,y"`; `z` defaults to 0. */
export function parsePoints(text: string): Point[] {
  return text
    .trim()
    .split(/\s+/)
    .map(token => {
      const [x = NaN, y = NaN, z = 0] = token.split(',').map(Number)
      if (Number.isNaN(x + y + z)) throw new Error(`Point "${token}" is not x,y or x,y,z.`)
      return { x, y, z }
    })
}

function interpolateWithDepth(start: Point, end: Point, ratio: number): Point {
  return {
    x: interpolate(start.x, end.x, ratio),
    y: interpolate(start.y, end.y, ratio),
    z: interpolate(start.z, end.z, ratio)
  }
}

/** One Gauss-Seidel update. Two consecutive points at one `y`, far enough apart, make a straight run. */
function solveTangent({ point }: Node, previous?: Node, next?: Node): PlanePoint {
  const sum = { x: 0, y: 0, weight: 0 }
  for (const neighbor of [previous, next]) {
    if (!neighbor) continue
    const chord = getDistance(point, neighbor.point)
    const direction = neighbor === next ? 1 : -1
    const slopeX = (direction * (neighbor.point.x - point.x)) / chord
    const slopeY = (direction * (neighbor.point.y - point.y)) / chord
    if (slopeY === 0 && chord >= MIN_STRAIGHT_RUN_LENGTH) return { x: slopeX, y: 0 }
    sum.x += (3 * slopeX - neighbor.tangent.x) / chord
    sum.y += (3 * slopeY - neighbor.tangent.y) / chord
    sum.weight += 2 / chord
  }
  return { x: sum.x / sum.weight, y: sum.y / sum.weight }
}

/** The natural cubic spline by chord length. Its curvature is continuous, so it bends like a stiff line. */
function solveSpline(points: Point[]): Node[] {
  const nodes = points.map(point => ({ point, tangent: { x: 0, y: 0 } }))
  for (let iteration = 0; iteration < TANGENT_ITERATION_COUNT; iteration++) {
    nodes.forEach((node, index) => {
      node.tangent = solveTangent(node, nodes[index - 1], nodes[index + 1])
    })
  }
  return nodes
}

/** A cubic Hermite span in x and y. Depth is linear, so that it never overshoots a control point. */
function interpolateSpan(start: Node, end: Node, ratio: number): Point {
  const chord = getDistance(start.point, end.point)
  const startWeight = ratio * (1 - ratio) ** 2 * chord
  const endWeight = ratio * ratio * (ratio - 1) * chord
  const { x, y } = interpolateWithDepth(start.point, end.point, ratio * ratio * (3 - 2 * ratio))
  return {
    x: x + start.tangent.x * startWeight + end.tangent.x * endWeight,
    y: y + start.tangent.y * startWeight + end.tangent.y * endWeight,
    z: interpolate(start.point.z, end.point.z, ratio)
  }
}

/** Samples the spline through `points` every `spacing` canvas units. */
export function samplePath(points: Point[], spacing: number): PathSample[] {
  const nodes = solveSpline(points)
  let previous = getItem(points, 0)
  const positions = [{ ...previous, controlIndex: 0 }]
  let remainingLength = spacing
  nodes.slice(1).forEach((end, controlIndex) => {
    for (let subdivision = 1; subdivision <= SPAN_SUBDIVISION_COUNT; subdivision++) {
      const next = interpolateSpan(getItem(nodes, controlIndex), end, subdivision / SPAN_SUBDIVISION_COUNT)
      while (getDistance(previous, next) >= remainingLength) {
        previous = interpolateWithDepth(previous, next, remainingLength / getDistance(previous, next))
        positions.push({ ...previous, controlIndex })
        remainingLength = spacing
      }
      remainingLength -= getDistance(previous, next)
      previous = next
    }
  })
  return positions.map((position, index) => {
    const tangent = getDirection(getItem(positions, index - 1), getItem(positions, index + 1))
    return { ...position, tangentX: tangent.x, tangentY: tangent.y }
  })
}

/** The parallel curve at `distance`, on the right of the direction of travel when positive. */
export function offsetPath(points: Point[], distance: number): Point[] {
  return samplePath(points, 10).map(({ x, y, z, tangentX, tangentY }) => ({
    x: x - tangentY * distance,
    y: y + tangentX * distance,
    z
  }))
}
