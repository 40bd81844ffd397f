import { createFakeLocationProvider, ORANGE_BEACH } from '@test/places/createFakeLocationProvider'

import { canMarkSpot, trackLocation } from '../location'

beforeEach(() => jest.useFakeTimers())

function startTracking(initialState, shouldPrompt = true) {
  const location = createFakeLocationProvider(initialState)
  const tracker = { location, state: undefined }
  const appLifecycle = {
    subscribeToForeground(listener) {
      tracker.enterForeground = listener
      return () => {}
    }
  }
  tracker.stop = trackLocation({ location, appLifecycle }, { shouldPrompt }, state => (tracker.state = state))
  return tracker
}

describe('trackLocation', () => {
  it.each([
    [{}, 'located'],
    [{ position: null }, 'searching'],
    [{ position: null, lastKnownFix: ORANGE_BEACH }, 'located'],
    [{ isGranted: false }, 'denied'],
    [{ isGranted: false, areServicesEnabled: false }, 'servicesOff']
  ])('reports %j as %s', async (initialState, status) => {
    const tracker = startTracking(initialState)
    await jest.advanceTimersByTimeAsync(0)
    expect(tracker.state.status).toBe(status)
  })

  it('prompts only when asked to', () => expect(startTracking({}, false).location.promptCount).toBe(0))

  it('recovers on return from system settings without a second prompt', async () => {
    const tracker = startTracking({ isGranted: false })
    await jest.advanceTimersByTimeAsync(0)
    tracker.location.state.isGranted = true
    tracker.enterForeground()
    await jest.advanceTimersByTimeAsync(0)
    expect([tracker.state.status, tracker.location.promptCount]).toEqual(['located', 1])
  })

  it('reports a grant that resolves after the prompt has sent the app to the foreground', async () => {
    const location = createFakeLocationProvider({ isGranted: false })
    const onChange = jest.fn()
    let resolvePrompt, enterForeground
    location.requestPermission = () => new Promise(resolve => (resolvePrompt = resolve))
    const subscribeToForeground = listener => (enterForeground = listener)
    trackLocation({ location, appLifecycle: { subscribeToForeground } }, { shouldPrompt: true }, onChange)
    enterForeground()
    await jest.advanceTimersByTimeAsync(0)
    location.state.isGranted = true
    resolvePrompt(true)
    await jest.advanceTimersByTimeAsync(0)
    expect(onChange.mock.calls.map(([state]) => state.status)).toEqual(['searching', 'located'])
  })

  it('notices services being switched on while the app stays in the foreground', async () => {
    const tracker = startTracking({ areServicesEnabled: false })
    await jest.advanceTimersByTimeAsync(0)
    tracker.location.state.areServicesEnabled = true
    await jest.advanceTimersByTimeAsync(3000)
    expect(tracker.state.status).toBe('located')
  })

  it('retries after the provider rejects', async () => {
    const tracker = startTracking()
    jest.spyOn(tracker.location, 'watchPosition').mockRejectedValueOnce(new Error('Location is unavailable'))
    await jest.advanceTimersByTimeAsync(3000)
    expect(tracker.state.status).toBe('located')
  })

  it('keeps one watch across foreground events', async () => {
    const tracker = startTracking()
    await jest.advanceTimersByTimeAsync(0)
    tracker.enterForeground()
    tracker.enterForeground()
    await jest.advanceTimersByTimeAsync(0)
    expect(tracker.location.watchers.size).toBe(1)
  })

  it('removes a watch that starts after the screen has closed', async () => {
    const tracker = startTracking()
    const stopWatching = jest.fn()
    tracker.location.watchPosition = async () => {
      tracker.stop()
      return stopWatching
    }
    await jest.advanceTimersByTimeAsync(0)
    expect(stopWatching).toHaveBeenCalledTimes(1)
  })
})

describe('canMarkSpot', () => {
  it.each([
    [2000, 8, true],
    [60_000, 8, false],
    [2000, 2000, false],
    [2000, null, false]
  ])('judges a fix %d ms old within %s m as %s', (ageMs, accuracyM, expected) => {
    expect(canMarkSpot({ ...ORANGE_BEACH, accuracyM, timestampMs: Date.now() - ageMs }, new Date())).toBe(expected)
  })
})
