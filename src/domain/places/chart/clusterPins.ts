import type { MapPin } from '../placeMap'
import { projectCoordinates, type Point, type Rectangle } from './projection'
import { clampScale, encloseWithRectangle, fitViewport, MAX_SCALE, type Size, type Viewport } from './viewport'

export type ProjectedPin = Point & { id: string; name: string }

/** Has the position, id and name of one of its pins, whatever their order. */
export type PinCluster = ProjectedPin & { pins: ProjectedPin[] }

/** Screen points between two markers, so that their targets do not overlap. */
export const MARKER_SPACING = 48

// A larger jump loses the surroundings that tell the user where the map went.
const MAX_ZOOM_STEP = 8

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
    if (!cell || pin.id < cell.id) cells.set(cellKey, { ...pin, pins: cell?.pins ?? [] })
    cells.get(cellKey)?.pins.push(pin)
  }

  const clusters: PinCluster[] = []
  for (const cell of [...cells.values()].sort((a, b) => b.pins.length - a.pins.length || (a.id < b.id ? -1 : 1))) {
    const neighbor = clusters.find(({ x, y }) => (x - cell.x) ** 2 + (y - cell.y) ** 2 < spacing * spacing)
    if (neighbor) neighbor.pins = neighbor.pins.concat(cell.pins)
    else clusters.push(cell)
  }

  return clusters
}

/**
 * What a tap on a marker does: zoom until its pins separate, or select a pin. Pins too close to separate are selected
 * in turn.
 */
export function resolveClusterPress(
  { pins, id }: PinCluster,
  { scale, size, selectedPinId }: { scale: number; size: Size; selectedPinId: string | null }
): { pinId: string } | { viewport: Viewport } {
  const extent = encloseWithRectangle(pins)
  const canSeparate = scale < MAX_SCALE * 0.9 && Math.hypot(extent.width, extent.height) * MAX_SCALE > MARKER_SPACING
  if (!canSeparate)
    return { pinId: pins[(pins.findIndex(pin => pin.id === selectedPinId) + 1) % pins.length]?.id ?? id }

  const viewport = fitViewport(extent, { width: size.width / 2, height: size.height / 2 })
  return {
    viewport: { ...viewport, scale: clampScale(Math.max(scale * 2, Math.min(scale * MAX_ZOOM_STEP, viewport.scale))) }
  }
}

export function getClusterLabel({ name, pins }: PinCluster): string {
  return pins.length === 1 ? name : `${pins.length} places near ${name}`
}
