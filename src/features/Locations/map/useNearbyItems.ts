import { useState } from 'react'

import { useSettings } from '@/contexts/settings'
import { findNearby } from '@/domain/places/findNearby'
import { calculateDistanceMi, type Bounds, type Coordinates } from '@/domain/places/geodesy'
import { getCameraBounds, type SearchRange } from '@/domain/places/searchRange'

import type { MapItem } from './mapItem'

type NearbyItems = {
  range: SearchRange
  /** Nearest first, or in the given order without a position. */
  visibleItems: MapItem[]
  selectedItem: MapItem | undefined
  camera: Bounds
  selectItem: (itemId: string | null) => void
  /** Also clears the selection and moves the camera. */
  changeRange: (range: SearchRange) => void
}

// The camera stays where the user left it, unless a fix lands this far from the one before.
const RECENTER_DISTANCE_MI = 5

/** `highlightedItem` becomes the selection whenever it changes. */
export function useNearbyItems(
  items: MapItem[],
  position: Coordinates | null,
  highlightedItem?: MapItem | null
): NearbyItems {
  const { radiusMi } = useSettings()
  const [range, setRange] = useState<SearchRange>(radiusMi)
  const [selectedId, setSelectedId] = useState<string | null>(null)
  const [camera, setCamera] = useState(() => getCameraBounds(position, range, items))
  const [previous, setPrevious] = useState({ position, highlightedItem })
  const selectedItem = items.find(item => item.id === selectedId)

  if (previous.position !== position || previous.highlightedItem !== highlightedItem) {
    setPrevious({ position, highlightedItem })
    if (highlightedItem && highlightedItem !== previous.highlightedItem) setSelectedId(highlightedItem.id)

    const hasJumped =
      position && (!previous.position || calculateDistanceMi(previous.position, position) > RECENTER_DISTANCE_MI)
    if (hasJumped) setCamera(getCameraBounds(position, range, items))
  }

  // A spot saved outside the radius must not seem lost.
  if (position && selectedItem && range !== 'all' && calculateDistanceMi(position, selectedItem) > range)
    setRange('all')

  return {
    range,
    visibleItems: position ? findNearby(items, position, range === 'all' ? Infinity : range) : items,
    selectedItem,
    camera,
    selectItem: setSelectedId,
    changeRange(nextRange) {
      setRange(nextRange)
      setSelectedId(null)
      setCamera(getCameraBounds(position, nextRange, items))
    }
  }
}
