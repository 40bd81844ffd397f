import { addEventListener, configure } from '@react-native-community/netinfo'

import { createNetInfoConnectivity } from '../createNetInfoConnectivity'

jest.mock('@react-native-community/netinfo', () => ({ addEventListener: jest.fn(), configure: jest.fn() }))

describe('createNetInfoConnectivity', () => {
  it('turns off the reachability probe', () => {
    createNetInfoConnectivity()

    expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false)
  })

  it.each([
    [false, true],
    [true, false],
    [null, false]
  ])('maps isConnected %s to isOffline %s', (isConnected, expected) => {
    const connectivity = createNetInfoConnectivity()

    addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable: false })

    expect(connectivity.isOffline()).toBe(expected)
  })
})
