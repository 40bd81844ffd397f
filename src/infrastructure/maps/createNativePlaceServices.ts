import Constants from 'expo-constants'
import { Platform } from 'react-native'

import type { PlaceServices } from '@/contexts/placeServices'

import { createExpoLocationProvider } from '../location/createExpoLocationProvider'
import { GoogleMap } from './GoogleMap'

export function createNativePlaceServices(): PlaceServices {
  const hasKey = Constants.expoConfig?.extra?.hasGoogleMapsKey?.[Platform.OS] === true

  return { location: createExpoLocationProvider(), StreetMap: hasKey ? GoogleMap : null }
}
