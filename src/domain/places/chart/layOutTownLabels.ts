import type { Town } from './chartData'
import { containsPoint, containsRectangle, doRectanglesOverlap, type Rectangle } from './projection'

/** `box` is where the town's name goes. */
export type TownLabel = Town & { box: Rectangle }

export const TOWN_FONT_SIZE = 13

// Barlow Medium averages about half an em a character.
const CHARACTER_WIDTH = TOWN_FONT_SIZE * 0.5
const LABEL_HEIGHT = 16

const LABEL_OFFSET = 5

const TOWN_SPACING = 56

/** The boxes to the right of, left of, above and below `anchor`. */
function listCandidateBoxes(name: string, anchor: Rectangle): Rectangle[] {
  const size = { width: name.length * CHARACTER_WIDTH, height: LABEL_HEIGHT }
  const centeredX = anchor.x + (anchor.width - size.width) / 2
  const centeredY = anchor.y + (anchor.height - size.height) / 2

  return [
    { ...size, x: anchor.x + anchor.width + LABEL_OFFSET, y: centeredY },
    { ...size, x: anchor.x - size.width - LABEL_OFFSET, y: centeredY },
    { ...size, x: centeredX, y: anchor.y - size.height - LABEL_OFFSET },
    { ...size, x: centeredX, y: anchor.y + anchor.height + LABEL_OFFSET }
  ]
}

/**
 * Labels `towns`, in their order of priority, wherever a name fits inside `frame` and clear of the boxes. A town under
 * a marker is named beside that marker. Everything is in screen points.
 */
export function layOutTownLabels(
  towns: Town[],
  frame: Rectangle,
  markers: Rectangle[],
  obstacles: Rectangle[] = []
): TownLabel[] {
  const labels: TownLabel[] = []
  const occupiedBoxes = [...markers, ...obstacles]

  for (const town of towns) {
    if (!containsPoint(frame, town)) continue
    if (labels.some(({ x, y }) => Math.hypot(x - town.x, y - town.y) < TOWN_SPACING)) continue

    const anchor = markers.find(marker => containsPoint(marker, town)) ?? { ...town, width: 0, height: 0 }
    const box = listCandidateBoxes(town.name, anchor).find(
      candidate =>
        containsRectangle(frame, candidate) && !occupiedBoxes.some(other => doRectanglesOverlap(candidate, other))
    )
    if (!box) continue

    labels.push({ ...town, box })
    occupiedBoxes.push(box)
  }

  return labels
}
