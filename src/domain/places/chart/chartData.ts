import type { Point, Rectangle } from './projection'

/** Paths are SVG path data in chart units. Adjacent tiles overlap slightly. */
export type ChartTile = Rectangle & { landPath: string; riversPath: string }

export type Town = Point & { name: string }

export type ChartData = {
  /** A coarse shoreline, cheap enough to stroke at the width of the offshore bands. */
  bandsPath: string
  stateBordersPath: string
  /** The whole chart as one tile, simplified for wide views. */
  overview: ChartTile
  tiles: ChartTile[]
  /** In order of labeling priority. */
  towns: Town[]
}
