import type { ReactElement, ReactNode } from 'react'
import Svg, { G, Path } from 'react-native-svg'

import { unprojectRectangle, projectCoordinates, type Rectangle } from '@/domain/places/chart/projection'
import { selectTiles } from '@/domain/places/chart/selectTiles'

import { useChartColors } from './chartColors'
import { getChartData } from './getChartData'

// In chart units, half of each on the water. The bands shade distance from shore, not depth.
const BAND_WIDTHS = [900, 480, 190]
const SHALLOWS_WIDTH = 30

const GRID_STEPS_DEGREES = [5, 1, 1 / 2, 1 / 6, 1 / 30, 1 / 120]

function traceGraticule(area: Rectangle): string {
  const { west, south, east, north } = unprojectRectangle(area)
  const step = GRID_STEPS_DEGREES.find(degrees => degrees * 2.5 < east - west)
  if (!step) return ''

  const listSteps = (from: number, to: number): number[] =>
    Array.from({ length: Math.ceil((to - from) / step) }, (_, index) => (Math.ceil(from / step) + index) * step)

  return [
    ...listSteps(west, east).map(lng => `M${projectCoordinates({ lat: 0, lng }).x} ${area.y}v${area.height}`),
    ...listSteps(south, north).map(lat => `M${area.x} ${projectCoordinates({ lat, lng: 0 }).y}h${area.width}`)
  ].join('')
}

type CoastlineProps = {
  area: Rectangle
  scale: number
  /** SVG elements in chart units, drawn on top. */
  children: ReactNode
}

/** Draws `area` at `scale`. Every stroke goes under the land, which hides the edges along which tiles were cut. */
export function Coastline({ area, scale, children }: CoastlineProps): ReactElement {
  const colors = useChartColors()
  const chart = getChartData()
  const tiles = selectTiles(chart, area, scale)

  function drawTiles(layer: 'landPath' | 'riversPath'): ReactElement[] {
    return tiles.filter(tile => tile[layer] !== '').map(tile => <Path key={`${tile.x} ${tile.y}`} d={tile[layer]} />)
  }

  return (
    <Svg
      width={area.width * scale}
      height={area.height * scale}
      viewBox={`${area.x} ${area.y} ${area.width} ${area.height}`}
    >
      <G fill="none" strokeLinejoin="round">
        {BAND_WIDTHS.map((width, index) => (
          <Path
            key={width}
            d={chart.bandsPath}
            fill={colors.bands[index]}
            stroke={colors.bands[index]}
            strokeWidth={width}
          />
        ))}
        <G stroke={colors.shallows} strokeWidth={SHALLOWS_WIDTH}>
          {drawTiles('landPath')}
        </G>
        <Path d={traceGraticule(area)} stroke={colors.ring} strokeOpacity={0.12} strokeWidth={1 / scale} />
        <G stroke={colors.shoreline} strokeWidth={1.6 / scale}>
          {drawTiles('landPath')}
        </G>
        <G fill={colors.land}>{drawTiles('landPath')}</G>
        <G stroke={colors.river} strokeWidth={1.2 / scale}>
          {drawTiles('riversPath')}
        </G>
        <Path d={chart.stateBordersPath} stroke={colors.border} strokeWidth={1 / scale} />
        {children}
      </G>
    </Svg>
  )
}
