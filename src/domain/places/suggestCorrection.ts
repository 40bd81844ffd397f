import { isNearGulf } from './chart/projection'
import type { Coordinates } from './geodesy'

type Correction = { mistake: 'missingMinus' | 'swappedAxes'; position: Coordinates }

/** For a `position` far from the Gulf, the common mistake that would explain it and the position without it. */
export function suggestCorrection({ lat, lng }: Coordinates): Correction | undefined {
  const corrections: Correction[] = [
    { mistake: 'missingMinus', position: { lat, lng: -lng } },
    { mistake: 'swappedAxes', position: { lat: lng, lng: -Math.abs(lat) } }
  ]

  return corrections.find(({ position }) => isNearGulf(position))
}
