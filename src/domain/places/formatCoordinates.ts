import { KILOMETERS_PER_MILE, type UnitSystem } from '../units/units'
import { calculateDistanceMi, getCompassPoint, type Coordinates } from './geodesy'

// About 1 m, finer than a phone's GPS.
const DEGREE_DECIMALS = 5

const THOUSANDTHS_PER_DEGREE = 60_000

const FEET_PER_METER = 3.28084

export function formatDegrees(degrees: number): string {
  return Number(degrees.toFixed(DEGREE_DECIMALS)).toFixed(DEGREE_DECIMALS)
}

export function formatDecimalDegrees({ lat, lng }: Coordinates): string {
  return `${formatDegrees(lat)}, ${formatDegrees(lng)}`
}

function formatAxisMinutes(degrees: number, hemispheres: 'NS' | 'EW'): string {
  // Rounding before the split carries 59.9996' into the degrees.
  const thousandths = Math.round(Math.abs(degrees) * THOUSANDTHS_PER_DEGREE)
  const minutes = ((thousandths % THOUSANDTHS_PER_DEGREE) / 1000).toFixed(3).padStart(6, '0')

  return `${Math.floor(thousandths / THOUSANDTHS_PER_DEGREE)}° ${minutes}' ${hemispheres.charAt(degrees < 0 ? 1 : 0)}`
}

export function formatDegreesMinutes({ lat, lng }: Coordinates): string {
  return `${formatAxisMinutes(lat, 'NS')}, ${formatAxisMinutes(lng, 'EW')}`
}

function formatDistance(distanceMi: number, units: UnitSystem): string {
  const distance = units === 'metric' ? distanceMi * KILOMETERS_PER_MILE : distanceMi

  return `${distance.toFixed(distance < 9.95 ? 1 : 0)} ${units === 'metric' ? 'km' : 'mi'}`
}

/** For example "4.2 mi SW". A direction means nothing at a distance that rounds to zero. */
export function formatDistanceAndDirection(from: Coordinates, to: Coordinates, units: UnitSystem): string {
  const distance = formatDistance(calculateDistanceMi(from, to), units)

  return distance.startsWith('0.0') ? 'Right here' : `${distance} ${getCompassPoint(from, to)}`
}

export function formatAccuracy(accuracyM: number, units: UnitSystem): string {
  return units === 'metric' ? `${Math.ceil(accuracyM)} m` : `${Math.ceil(accuracyM * FEET_PER_METER)} ft`
}
