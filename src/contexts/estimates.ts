import { useEffect } from 'react'
import { useStore } from 'zustand'

import { createEstimateStore, type EstimateState } from '@/domain/estimates/createEstimateStore'
import { createEstimateRepository } from '@/infrastructure/estimates/createEstimateRepository'

import { createServiceHook } from './services'

const useEstimateStore = createServiceHook(services =>
  createEstimateStore(services, createEstimateRepository(services.database))
)

/** Reads the first page on first use. */
export function useEstimates(): EstimateState {
  const state = useStore(useEstimateStore())
  const { loadFirstPage } = state

  useEffect(() => void loadFirstPage(), [loadFirstPage])

  return state
}
