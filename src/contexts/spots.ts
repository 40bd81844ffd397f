import { useEffect } from 'react'
import { useStore } from 'zustand'

import { createSpotStore, type SpotState } from '@/domain/spots/createSpotStore'
import { createSpotRepository } from '@/infrastructure/spots/createSpotRepository'

import { createServiceHook } from './services'

const useSpotStore = createServiceHook(({ clock, database }) => createSpotStore(clock, createSpotRepository(database)))

/** Reads the spots on first use. */
export function useSpots(): SpotState {
  const state = useStore(useSpotStore())
  const { loadSpots } = state

  useEffect(() => void loadSpots(), [loadSpots])

  return state
}
