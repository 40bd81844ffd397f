import type { ChartData, ChartTile } from './chartData'
import { containsPoint, TILED_AREA, type Rectangle } from './projection'
import { doRectanglesOverlap } from './viewport'

// From about the 50 mi view inward, the overview's corners would show.
const MIN_DETAIL_SCALE = 0.14

/** The detailed tiles that cover `area`, or the overview where they would be wasted or do not reach. */
export function selectTiles({ overview, tiles }: ChartData, area: Rectangle, scale: number): ChartTile[] {
  const isTiled =
    containsPoint(TILED_AREA, area) && containsPoint(TILED_AREA, { x: area.x + area.width, y: area.y + area.height })

  return isTiled && scale >= MIN_DETAIL_SCALE ? tiles.filter(tile => doRectanglesOverlap(tile, area)) : [overview]
}
