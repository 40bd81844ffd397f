import { useState } from 'react'
import { createStore, type StoreApi } from 'zustand'

import type { Weighing } from '@/domain/estimates/catchEstimate'

export type WeighingStore = StoreApi<Weighing>

/** A store rather than state, so that a dial step renders only that dial and the readout, not the whole screen. */
export function useWeighingStore(initialWeighing: Weighing): WeighingStore {
  const [store] = useState(() => createStore<Weighing>(() => initialWeighing))

  return store
}
