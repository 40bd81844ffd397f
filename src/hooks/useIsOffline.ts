import { useSyncExternalStore } from 'react'

import { useServices } from '@/contexts/services'

export function useIsOffline(): boolean {
  const { connectivity } = useServices()

  return useSyncExternalStore(connectivity.subscribe, connectivity.isOffline)
}
