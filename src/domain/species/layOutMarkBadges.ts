import { DRAWING_CANVAS, type DrawingGeometry } from './drawingGeometry'

type Point = { x: number; y: number }

export type MarkLayout = { point: Point; badge: Point }

export const BADGE_RADIUS = 38

// Between a badge and the fins, and between two badges.
const BADGE_GAP = 14

const BADGE_SPACING = 2 * BADGE_RADIUS + BADGE_GAP

/** How far a badge can reach above or below the fish, with its margin. */
export const BADGE_OVERHANG = BADGE_SPACING + BADGE_GAP

/** Puts each mark's badge above or below the fish, where it hides no marking and no other badge. */
export function layOutMarkBadges(
  points: Point[],
  { topY, bottomY }: Pick<DrawingGeometry, 'topY' | 'bottomY'>
): MarkLayout[] {
  const isUpper = (point: Point): boolean => point.y <= (topY + bottomY) / 2

  return points.map(point => {
    const row = points.filter(other => isUpper(other) === isUpper(point)).sort((left, right) => left.x - right.x)
    const x = spreadPositions(row.map(other => other.x))[row.indexOf(point)] ?? point.x
    const y = isUpper(point) ? topY - BADGE_GAP - BADGE_RADIUS : bottomY + BADGE_GAP + BADGE_RADIUS

    return { point, badge: { x, y } }
  })
}

function spreadPositions(ascendingPositions: number[]): number[] {
  let minimum = BADGE_RADIUS

  return ascendingPositions.map((position, index) => {
    const maximum = DRAWING_CANVAS.width - BADGE_RADIUS - (ascendingPositions.length - 1 - index) * BADGE_SPACING
    const spreadPosition = Math.min(maximum, Math.max(minimum, position))
    minimum = spreadPosition + BADGE_SPACING

    return spreadPosition
  })
}
