import type { Town } from './chartData'
import { containsPoint, type Point, type Rectangle } from './projection'
import { doRectanglesOverlap } from './viewport'

/** `x` and `y` are the town's position, and `box` is where its name goes, in screen points. */
export type TownLabel = Town & { box: Rectangle }

export const TOWN_FONT_SIZE = 13

// Barlow Medium averages about half an em a character.
const CHARACTER_WIDTH = TOWN_FONT_SIZE * 0.52
const LABEL_HEIGHT = 16

// The second offset clears a marker that stands on the town.
const LABEL_OFFSETS = [6, 24]

const TOWN_SPACING = 64

function listCandidateBoxes({ x, y, name }: Town): Rectangle[] {
  const width = name.length * CHARACTER_WIDTH
  const height = LABEL_HEIGHT

  return LABEL_OFFSETS.flatMap(offset => [
    { x: x + offset, y: y - height / 2, width, height },
    { x: x - offset - width, y: y - height / 2, width, height },
    { x: x - width / 2, y: y - offset - height, width, height },
    { x: x - width / 2, y: y + offset, width, height }
  ])
}

/** Labels the towns in `area`, in their order of priority, wherever a name fits beside `obstacles` (in screen points). */
export function layOutTownLabels(towns: Town[], area: Rectangle, scale: number, obstacles: Rectangle[]): TownLabel[] {
  const labels: TownLabel[] = []
  const occupiedBoxes = [...obstacles]

  for (const town of towns) {
    if (!containsPoint(area, town)) continue

    const point: Point = { x: (town.x - area.x) * scale, y: (town.y - area.y) * scale }
    if (labels.some(({ x, y }) => Math.hypot(x - point.x, y - point.y) < TOWN_SPACING)) continue

    const box = listCandidateBoxes({ ...town, ...point }).find(
      candidate => !occupiedBoxes.some(occupied => doRectanglesOverlap(candidate, occupied))
    )
    if (!box) continue

    labels.push({ name: town.name, ...point, box })
    occupiedBoxes.push(box)
  }

  return labels
}
