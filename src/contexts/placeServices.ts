import type { ComponentType } from 'react'

import type { LocationProvider } from '@/domain/places/location'
import type { PlaceMapProps } from '@/domain/places/placeMap'

export type PlaceServices = {
  location: LocationProvider
  /** Null when the build has no Google Maps key, as mounting the map would then crash Android. */
  StreetMap: ComponentType<PlaceMapProps> | null
}
