import type { ChartData } from '@/domain/places/chart/chartData'
import { unprojectPoint } from '@/domain/places/chart/projection'
import type { NamedPosition } from '@/domain/places/searchItems'

/** The file is required here, so that launch does not evaluate it. */
export function getChartData(): ChartData {
  return require('@assets/maps/chart.json')
}

export function getTownPositions(): NamedPosition[] {
  return getChartData().towns.map(town => ({ name: town.name, ...unprojectPoint(town) }))
}
