import { RADIUS_OPTIONS_MI, type RadiusMi } from '../settings/settings'
import { calculateDistanceMi, MILES_PER_DEGREE, type Coordinates } from './geodesy'

// Distances are ordered to about 2 cm. Half the globe at this resolution, times 4 million items, fits a double exactly.
const SORT_STEPS_PER_MILE = 100_000

/** The items within `radiusMi` of `origin`, nearest first. Equal distances keep the order of `items`. */
export function findNearby<Item extends Coordinates>(items: Item[], origin: Coordinates, radiusMi: number): Item[] {
  const itemCount = items.length
  const minLat = origin.lat - radiusMi / MILES_PER_DEGREE
  const maxLat = origin.lat + radiusMi / MILES_PER_DEGREE

  // A key packs distance and index, because a typed array sorts natively and a comparator runs in the interpreter.
  const sortKeys = new Float64Array(itemCount)
  let matchCount = 0
  for (let index = 0; index < itemCount; index++) {
    const item = items[index] as Item
    if (item.lat < minLat || item.lat > maxLat) continue

    const distanceMi = calculateDistanceMi(origin, item)
    if (distanceMi <= radiusMi) sortKeys[matchCount++] = ((distanceMi * SORT_STEPS_PER_MILE) | 0) * itemCount + index
  }

  const sortedKeys = sortKeys.subarray(0, matchCount).sort()
  const matches: Item[] = []
  for (let index = 0; index < matchCount; index++)
    matches[index] = items[(sortedKeys[index] as number) % itemCount] as Item

  return matches
}

/** The smallest radius option that contains an item; undefined when none does. */
export function findSmallestRadius(items: Coordinates[], origin: Coordinates): RadiusMi | undefined {
  return RADIUS_OPTIONS_MI.find(radiusMi => findNearby(items, origin, radiusMi).length > 0)
}
