import { useEffect, useEffectEvent, useState } from 'react'

import { useServices } from '@/contexts/services'
import { canMarkSpot, trackLocation, type LocationFix, type LocationState } from '@/domain/places/location'

type PositionRequest = {
  /** Why no fix has been delivered yet; null while nothing is requested. */
  waitState: LocationState | null
  startRequest: () => void
  cancelRequest: () => void
}

/** Runs the GPS until it gives one fix that is good enough for a spot. It never prompts for permission. */
export function usePositionRequest(
  shouldPrefill: boolean,
  onFix: (fix: LocationFix, isPrefill: boolean) => void
): PositionRequest {
  const services = useServices()
  const [request, setRequest] = useState<'prefill' | 'manual' | null>(shouldPrefill ? 'prefill' : null)
  const [state, setState] = useState<LocationState>({ status: 'checking' })

  const handleState = useEffectEvent((nextState: LocationState) => {
    if (!request) return
    if (nextState.status !== 'located' || !canMarkSpot(nextState.fix, services.clock.getNow()))
      return setState(nextState)

    onFix(nextState.fix, request === 'prefill')
    setRequest(null)
    setState({ status: 'checking' })
  })

  useEffect(() => {
    if (request) return trackLocation(services, { shouldPrompt: false }, nextState => handleState(nextState))
  }, [request, services])

  return {
    waitState: request && state,
    startRequest: () => setRequest('manual'),
    cancelRequest: () => setRequest(null)
  }
}
