import type { ChartData } from '@/domain/places/chart/chartData'

/** The file is required here, so that launch does not evaluate it. */
export function getChartData(): ChartData {
  return require('@assets/maps/chart.json')
}
