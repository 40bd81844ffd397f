import { addEventListener, configure } from '@react-native-community/netinfo'

import type { Connectivity } from '@/domain/ports/device'

export function createNetInfoConnectivity(): Connectivity {
  // The default probe polls a Google host on iOS. This call must precede any listener, because it drops them.
  configure({ reachabilityShouldRun: () => false })

  const listeners = new Set<() => void>()
  let isOffline = false

  addEventListener(state => {
    isOffline = state.isConnected === false
    listeners.forEach(listener => listener())
  })

  return {
    isOffline: () => isOffline,
    subscribe: listener => {
      listeners.add(listener)
      return () => listeners.delete(listener)
    }
  }
}
