import * as Location from 'expo-location'
import { Linking, Platform } from 'react-native'

import { createExpoLocationProvider } from '../createExpoLocationProvider'

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  getForegroundPermissionsAsync: jest.fn(async () => ({ granted: false })),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getLastKnownPositionAsync: jest.fn(async () => null),
  watchPositionAsync: jest.fn()
}))

const provider = createExpoLocationProvider()

describe('createExpoLocationProvider', () => {
  it('prompts only when it requests the permission', async () => {
    expect([await provider.hasPermission(), await provider.requestPermission()]).toEqual([false, true])
  })

  it('limits the age of the last known position', async () => {
    expect(await provider.getLastKnownFix(5000)).toBeNull()
    expect(Location.getLastKnownPositionAsync).toHaveBeenCalledWith({ maxAge: 5000 })
  })

  it('watches at GPS accuracy until it is stopped', async () => {
    const [onFix, remove] = [jest.fn(), jest.fn()]
    Location.watchPositionAsync.mockResolvedValue({ remove })
    const stopWatching = await provider.watchPosition(onFix)
    const [options, emitPosition] = Location.watchPositionAsync.mock.lastCall
    emitPosition({ coords: { latitude: 29.5, longitude: -87.2, accuracy: 4 }, timestamp: 1000 })
    stopWatching()

    expect(options.accuracy).toBeGreaterThanOrEqual(Location.Accuracy.High)
    expect(onFix).toHaveBeenCalledWith({ lat: 29.5, lng: -87.2, accuracyM: 4, timestampMs: 1000 })
    expect(remove).toHaveBeenCalledTimes(1)
  })

  it('opens the page that has the location switch', async () => {
    const openPage = jest.spyOn(Linking, Platform.OS === 'android' ? 'sendIntent' : 'openSettings').mockResolvedValue()
    await provider.openServicesSettings()
    expect(openPage).toHaveBeenCalledTimes(1)
  })
})
