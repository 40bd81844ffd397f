import type { PlaceServices } from '@/contexts/placeServices'

import { createFakeLocationProvider, type FakeLocationProvider } from './createFakeLocationProvider'

/** A build without a Google Maps key, on a phone at Orange Beach that grants the permission. */
export function createFakePlaceServices(): PlaceServices & { location: FakeLocationProvider } {
  return { location: createFakeLocationProvider(), StreetMap: null }
}
