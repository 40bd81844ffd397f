import type { Coordinates } from '@/domain/places/geodesy'
import type { LocationFix, LocationProvider } from '@/domain/places/location'

export type FakeLocationState = {
  isGranted: boolean
  areServicesEnabled: boolean
  /** Sent to each new watcher, stamped with the current time. Null means that the GPS has no fix. */
  position: Coordinates | null
  lastKnownFix: LocationFix | null
}

export type FakeLocationProvider = LocationProvider & {
  state: FakeLocationState
  promptCount: number
  watchers: Set<(fix: LocationFix) => void>
  emitFix: (fix: Coordinates & Partial<LocationFix>) => void
}

export const ORANGE_BEACH: Coordinates = { lat: 30.28, lng: -87.57 }

export function createFakeLocationProvider(initialState: Partial<FakeLocationState> = {}): FakeLocationProvider {
  const state = {
    isGranted: true,
    areServicesEnabled: true,
    position: ORANGE_BEACH,
    lastKnownFix: null,
    ...initialState
  }
  const provider: FakeLocationProvider = {
    state,
    promptCount: 0,
    watchers: new Set(),
    emitFix: fix => provider.watchers.forEach(onFix => onFix({ accuracyM: 5, timestampMs: Date.now(), ...fix })),

    async requestPermission() {
      provider.promptCount++
      return state.isGranted
    },
    hasPermission: async () => state.isGranted,
    areServicesEnabled: async () => state.areServicesEnabled,
    openServicesSettings: async () => {},
    getLastKnownFix: async () => state.lastKnownFix,

    async watchPosition(onFix) {
      provider.watchers.add(onFix)
      if (state.position) provider.emitFix(state.position)
      return () => provider.watchers.delete(onFix)
    }
  }

  return provider
}
