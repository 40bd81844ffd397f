const DRUM_RADIUS = 92

// Radians between rows. Two rows each side of the selection face the viewer, and the third is edge-on.
const ROW_ANGLE = 0.47

/** The drag distance of one step, so that the selected row follows the finger. */
export const ROW_PITCH = DRUM_RADIUS * ROW_ANGLE

export type VisibleRowCount = 3 | 5

export const WHEEL_HEIGHTS: Record<VisibleRowCount, number> = { 3: 116, 5: 2 * DRUM_RADIUS }

/** Projects the row `rowOffset` steps from the center onto the screen. */
export function projectRow(rowOffset: number): { translateY: number; scaleY: number } {
  'worklet'
  const angle = Math.min(Math.PI / 2, Math.max(-Math.PI / 2, rowOffset * ROW_ANGLE))

  return { translateY: DRUM_RADIUS * Math.sin(angle), scaleY: Math.cos(angle) }
}

/** The inverse of `projectRow`: the row nearest to `y`, which is measured from the top of the wheel. */
export function getRowOffsetAt(y: number, visibleRowCount: VisibleRowCount): number {
  'worklet'
  const offsetY = y - WHEEL_HEIGHTS[visibleRowCount] / 2
  const maxOffset = (visibleRowCount - 1) / 2
  const rowOffset = Math.round(Math.asin(Math.min(1, Math.max(-1, offsetY / DRUM_RADIUS))) / ROW_ANGLE)

  return Math.min(maxOffset, Math.max(-maxOffset, rowOffset))
}

/** Rows are recycled: slot `slotIndex` shows the step nearest to `position` that is congruent to it. */
export function getSlotStepIndex(slotIndex: number, slotCount: number, position: number): number {
  'worklet'

  return slotIndex + Math.round((Math.round(position) - slotIndex) / slotCount) * slotCount
}
