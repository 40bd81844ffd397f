import type { LocationFix, LocationProvider } from '@/domain/places/location'
import { parseCoordinate, splitCoordinatePair } from '@/domain/places/parseCoordinate'

import { previewControls } from '../controls/previewControls'

const FIX_INTERVAL_MS = 1000

const ACCURACY_M = 5

function readFix(): LocationFix | null {
  const texts = splitCoordinatePair(previewControls.getState().position)
  if (!texts) return null

  const lat = parseCoordinate(texts.lat, 'lat')
  const lng = parseCoordinate(texts.lng, 'lng')

  return 'degrees' in lat && 'degrees' in lng
    ? { lat: lat.degrees, lng: lng.degrees, accuracyM: ACCURACY_M, timestampMs: Date.now() }
    : null
}

export function createPreviewLocationProvider(): LocationProvider {
  const hasPermission = async (): Promise<boolean> => previewControls.getState().permission === 'granted'

  // On a phone these change in system settings, and the app then returns to the foreground.
  previewControls.subscribe((controls, previous) => {
    const names = ['permission', 'locationServices', 'position'] as const
    if (names.some(name => controls[name] !== previous[name])) document.dispatchEvent(new Event('visibilitychange'))
  })

  return {
    requestPermission: hasPermission,
    hasPermission,
    areServicesEnabled: async () => previewControls.getState().locationServices === 'on',
    openServicesSettings: async () =>
      alert('A phone opens its location settings here. Use the controls beside the preview.'),
    getLastKnownFix: async () => readFix(),

    async watchPosition(onFix) {
      const timer = setInterval(() => {
        const fix = readFix()
        if (fix) onFix(fix)
      }, FIX_INTERVAL_MS)

      return () => clearInterval(timer)
    }
  }
}
