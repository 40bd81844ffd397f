import { Mutex } from 'async-mutex'
import { createStore, type StoreApi } from 'zustand/vanilla'

import type { Clock } from '../ports/device'
import type { Spot, SpotFields, SpotRepository } from './spot'

export type SpotState = {
  /** Sorted by name; null until they are read. */
  spots: Spot[] | null
  hasLoadFailed: boolean
  /** A new object after every save, so that the map can show the spot. */
  lastSavedSpot: Spot | null
  /** Does nothing once the spots are read. Sets `hasLoadFailed` and never rejects. */
  loadSpots: () => Promise<void>
  /** Creates the spot or updates it. Both writes reject when the database does, and leave the state unchanged. */
  saveSpot: (spotId: string, fields: SpotFields) => Promise<void>
  deleteSpot: (spotId: string) => Promise<void>
}

function insertByName(spots: Spot[], spot: Spot): Spot[] {
  const name = spot.name.toLowerCase()
  const index = spots.findIndex(other => other.name.toLowerCase() > name)

  return index < 0 ? spots.concat(spot) : spots.slice(0, index).concat(spot, spots.slice(index))
}

export function createSpotStore(clock: Clock, repository: SpotRepository): StoreApi<SpotState> {
  // A write during the first read would be missing from the list.
  const mutex = new Mutex()

  return createStore<SpotState>((setState, getState) => {
    const listOtherSpots = (spotId: string): Spot[] | null =>
      getState().spots?.filter(spot => spot.id !== spotId) ?? null

    return {
      spots: null,
      hasLoadFailed: false,
      lastSavedSpot: null,

      loadSpots: () =>
        mutex.runExclusive(async () => {
          if (getState().spots) return
          try {
            setState({ spots: await repository.listSpots(), hasLoadFailed: false })
          } catch {
            setState({ hasLoadFailed: true })
          }
        }),

      saveSpot: (id, fields) =>
        mutex.runExclusive(async () => {
          const updatedAt = clock.getNow().toISOString()
          const createdAt = getState().spots?.find(spot => spot.id === id)?.createdAt ?? updatedAt
          const spot = { ...fields, id, createdAt, updatedAt }
          await repository.saveSpot(spot)

          const otherSpots = listOtherSpots(id)
          setState({ spots: otherSpots && insertByName(otherSpots, spot), lastSavedSpot: spot })
        }),

      deleteSpot: id =>
        mutex.runExclusive(async () => {
          await repository.deleteSpot(id)
          setState({ spots: listOtherSpots(id) })
        })
    }
  })
}
