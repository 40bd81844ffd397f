import { useMemo, useState } from 'react'

import { useSettings } from '@/contexts/settings'
import { findNearby } from '@/domain/places/findNearby'
import { calculateDistanceMi, type Bounds, type Coordinates } from '@/domain/places/geodesy'
import { searchItems, type ItemSearchResult } from '@/domain/places/searchItems'
import { getCameraBounds, type SearchRange } from '@/domain/places/searchRange'

import { getTownPositions } from '../chart/getChartData'
import type { MapItem } from './mapItem'

type NearbyItems = {
  range: SearchRange
  query: string
  /** Null while `query` is blank. A search covers every item, whatever the range. */
  search: ItemSearchResult<MapItem> | null
  /** Nearest to the searched town or to the user first, or else in the given order. */
  visibleItems: MapItem[]
  selectedItem: MapItem | undefined
  camera: Bounds
  selectItem: (itemId: string | null) => void
  /** Both also clear the selection and move the camera. */
  changeRange: (range: SearchRange) => void
  changeQuery: (query: string) => void
}

// The camera stays where the user left it, unless a fix lands this far from the one before.
const RECENTER_DISTANCE_MI = 5

/**
 * `highlightedItem` becomes the selection whenever it changes. Never pass a deferred value: this hook sets state during
 * render, and React can lose such an update in a deferred render.
 */
export function useNearbyItems(
  items: MapItem[],
  position: Coordinates | null,
  highlightedItem?: MapItem | null
): NearbyItems {
  const { radiusMi } = useSettings()
  const [range, setRange] = useState<SearchRange>(radiusMi)
  const [query, setQuery] = useState('')
  const [selectedId, setSelectedId] = useState<string | null>(null)
  // Null requests a new camera. That keeps `changeRange` independent of `position`, so a fix skips the range chips.
  const [rangeCamera, setRangeCamera] = useState<Bounds | null>(null)
  const [previous, setPrevious] = useState({ position, highlightedItem })
  const selectedItem = selectedId === null ? undefined : items.find(item => item.id === selectedId)

  // The map moves whenever the camera is a new object, so these must keep their identity between fixes.
  const search = useMemo(() => (query === '' ? null : searchItems(items, query, getTownPositions())), [items, query])
  const searchCamera = useMemo(
    () => search && getCameraBounds(search.matches[0] ?? null, 'all', search.matches),
    [search]
  )

  const camera = rangeCamera ?? getCameraBounds(position, range, items)
  if (!rangeCamera) setRangeCamera(camera)

  if (previous.position !== position || previous.highlightedItem !== highlightedItem) {
    setPrevious({ position, highlightedItem })
    if (highlightedItem && highlightedItem !== previous.highlightedItem) {
      setSelectedId(highlightedItem.id)
      setQuery('')
    }

    const hasJumped =
      position && (!previous.position || calculateDistanceMi(previous.position, position) > RECENTER_DISTANCE_MI)
    if (hasJumped) setRangeCamera(null)
  }

  // A spot saved outside the radius must not seem lost.
  if (!search && position && selectedItem && range !== 'all' && calculateDistanceMi(position, selectedItem) > range)
    setRange('all')

  function changeRange(nextRange: SearchRange): void {
    setRange(nextRange)
    setSelectedId(null)
    setRangeCamera(null)
  }

  function changeQuery(nextQuery: string): void {
    setQuery(nextQuery)
    setSelectedId(null)
  }

  const candidates = search?.matches ?? items

  return {
    range,
    query,
    search,
    visibleItems:
      position && !search?.town
        ? findNearby(candidates, position, search || range === 'all' ? Infinity : range)
        : candidates,
    selectedItem,
    camera: searchCamera ?? camera,
    selectItem: setSelectedId,
    changeRange,
    changeQuery
  }
}
