import { useIsDarkScheme } from '@/hooks/useTheme'

const LIGHT_COLORS = {
  water: '#A3D0DA',
  /** From offshore to the shore. */
  bands: ['#ACD6DE', '#B7DCE3', '#C3E3E8'],
  shallows: '#D5ECEF',
  land: '#F4EEDF',
  shoreline: '#6AA3AF',
  river: '#9CC8D2',
  border: '#D3C7A8',
  ring: '#0A5A63',
  label: '#2B4756',
  user: '#1668D9',
  markerOutline: '#FFFFFF'
}

export type ChartColors = typeof LIGHT_COLORS

const DARK_COLORS: ChartColors = {
  water: '#071F2E',
  bands: ['#092637', '#0B2D40', '#0D3549'],
  shallows: '#0F4054',
  land: '#294B5C',
  shoreline: '#4F9AAB',
  river: '#417F91',
  border: '#466879',
  ring: '#8ADDE5',
  label: '#DCEBF0',
  user: '#5AB0FF',
  markerOutline: '#061824'
}

export function useChartColors(): ChartColors {
  return useIsDarkScheme() ? DARK_COLORS : LIGHT_COLORS
}
