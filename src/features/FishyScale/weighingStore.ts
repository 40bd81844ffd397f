import { useReducer } from 'react'

import type { Weighing } from '@/domain/estimates/catchEstimate'

function mergeChanges(weighing: Weighing, changes: Partial<Weighing>): Weighing {
  return { ...weighing, ...changes }
}

/** The updater keeps its identity, so a step of one dial does not rebuild the gestures of either. */
export function useWeighing(initialWeighing: Weighing): [Weighing, (changes: Partial<Weighing>) => void] {
  return useReducer(mergeChanges, initialWeighing)
}
