import { KILOMETERS_PER_MILE, type UnitSystem } from '../units/units'

export const RADIUS_OPTIONS_MI = [10, 25, 50, 100] as const

export type RadiusMi = (typeof RADIUS_OPTIONS_MI)[number]

export type Settings = { units: UnitSystem; radiusMi: RadiusMi; crashReports: boolean }

export const DEFAULT_SETTINGS: Settings = { units: 'imperial', radiusMi: 25, crashReports: false }

export function formatRadius(radiusMi: RadiusMi, units: UnitSystem): string {
  return units === 'metric' ? `${Math.round(radiusMi * KILOMETERS_PER_MILE)} km` : `${radiusMi} mi`
}
