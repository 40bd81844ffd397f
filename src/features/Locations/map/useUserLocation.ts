import { useFocusEffect } from 'expo-router'
import { useCallback, useRef, useState } from 'react'

import { useServices } from '@/contexts/services'
import { calculateDistanceMi } from '@/domain/places/geodesy'
import { trackLocation, type LocationState } from '@/domain/places/location'

// About 30 m. Distances show tenths of a mile, so a smaller move would reorder the list for nothing.
const MIN_MOVE_MI = 0.02

function isSameState(previous: LocationState, next: LocationState): boolean {
  return previous.status === 'located' && next.status === 'located'
    ? calculateDistanceMi(previous.fix, next.fix) < MIN_MOVE_MI
    : previous.status === next.status
}

/** Asks for permission when the screen first opens, and watches the position only while the screen is focused. */
export function useUserLocation(): LocationState {
  const services = useServices()
  const [state, setState] = useState<LocationState>({ status: 'checking' })
  const hasPrompted = useRef(false)

  useFocusEffect(
    useCallback(() => {
      const shouldPrompt = !hasPrompted.current
      hasPrompted.current = true

      return trackLocation(services, { shouldPrompt }, next =>
        setState(previous => (isSameState(previous, next) ? previous : next))
      )
    }, [services])
  )

  return state
}
