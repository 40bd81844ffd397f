import { useState } from 'react'

import type { MapPin } from '@/domain/places/placeMap'

function hasSameMembers(first: MapPin[], second: MapPin[]): boolean {
  if (first === second) return true
  if (first.length !== second.length) return false
  const members = new Set(first)

  return second.every(pin => members.has(pin))
}

/** Returns the previous array when `pins` differs only in order, as after most GPS fixes, so no marker renders again. */
export function useStablePins(pins: MapPin[]): MapPin[] {
  const [stablePins, setStablePins] = useState(pins)
  if (hasSameMembers(stablePins, pins)) return stablePins

  setStablePins(pins)
  return pins
}
