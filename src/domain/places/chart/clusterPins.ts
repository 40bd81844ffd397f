import type { MapPin } from '../placeMap'
import { projectCoordinates, type Point, type Rectangle } from './projection'

export type ProjectedPin = Point & { id: string; name: string }

/** Drawn at its first pin. */
export type PinCluster = ProjectedPin & { pins: ProjectedPin[] }

/** Screen points between two markers, so that their targets do not overlap. */
export const MARKER_SPACING = 48

const CELL_KEY_STRIDE = 2 ** 22

export function projectPins(pins: MapPin[]): ProjectedPin[] {
  return pins.map(pin => {
    const { x, y } = projectCoordinates(pin)
    return { x, y, id: pin.id, name: pin.name }
  })
}

/** Groups the pins inside `area` so that no two markers overlap at `scale` (screen points per chart unit). */
export function clusterPins(pins: ProjectedPin[], area: Rectangle, scale: number): PinCluster[] {
  const spacing = MARKER_SPACING / scale
  const { x: left, y: top } = area
  const right = left + area.width
  const bottom = top + area.height

  // The grid is fixed to the chart, so that panning does not regroup the pins. Half-size cells keep groups compact.
  const cellSize = spacing / 2
  const cells = new Map<number, PinCluster>()
  for (const pin of pins) {
    const { x, y } = pin
    if (x < left || x > right || y < top || y > bottom) continue

    const cellKey = Math.floor(x / cellSize) * CELL_KEY_STRIDE + Math.floor(y / cellSize)
    const cell = cells.get(cellKey)
    if (cell) cell.pins.push(pin)
    else cells.set(cellKey, { ...pin, pins: [pin] })
  }

  const clusters: PinCluster[] = []
  for (const cell of [...cells.values()].sort((a, b) => b.pins.length - a.pins.length)) {
    const neighbor = clusters.find(({ x, y }) => (x - cell.x) ** 2 + (y - cell.y) ** 2 < spacing * spacing)
    if (neighbor) neighbor.pins = neighbor.pins.concat(cell.pins)
    else clusters.push(cell)
  }

  return clusters
}
