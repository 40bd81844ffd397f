import type { ChartData, ChartTile } from './chartData'
import { containsRectangle, doRectanglesOverlap, TILED_AREA, type Rectangle } from './projection'

// From about the 50 mi view inward, the overview's corners would show.
const MIN_DETAIL_SCALE = 0.14

/** The detailed tiles that cover `area`, or the overview where they would be wasted or do not reach. */
export function selectTiles({ overview, tiles }: ChartData, area: Rectangle, scale: number): ChartTile[] {
  return containsRectangle(TILED_AREA, area) && scale >= MIN_DETAIL_SCALE
    ? tiles.filter(tile => doRectanglesOverlap(tile, area))
    : [overview]
}
