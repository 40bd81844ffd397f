import * as Location from 'expo-location'
import { Linking, Platform } from 'react-native'

import type { LocationFix, LocationProvider } from '@/domain/places/location'

const WATCH_OPTIONS: Location.LocationOptions = {
  // Below High, Android uses Wi-Fi and cell towers and may never switch the GPS on. There are neither at sea.
  accuracy: Location.Accuracy.Highest,
  timeInterval: 1000,
  // An anchored boat needs fresh fixes too.
  distanceInterval: 0,
  // Android's dialog asks for network location, and declining it rejects the watch although the GPS works.
  mayShowUserSettingsDialog: false
}

function convertToFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy, timestampMs: timestamp }
}

export function createExpoLocationProvider(): LocationProvider {
  return {
    requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).granted,
    hasPermission: async () => (await Location.getForegroundPermissionsAsync()).granted,
    areServicesEnabled: () => Location.hasServicesEnabledAsync(),
    openServicesSettings: () =>
      Platform.OS === 'android'
        ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : Linking.openSettings(),

    async getLastKnownFix(maxAgeMs) {
      const position = await Location.getLastKnownPositionAsync({ maxAge: maxAgeMs })
      return position && convertToFix(position)
    },

    async watchPosition(onFix) {
      const subscription = await Location.watchPositionAsync(WATCH_OPTIONS, position => onFix(convertToFix(position)))
      return () => subscription.remove()
    }
  }
}
