import { openDirections } from '../openDirections'

const destination = { lat: 29.5, lng: -87.2 }

describe('openDirections', () => {
  it.each([
    ['ios', 'https://maps.apple.com/?daddr=29.50000,-87.20000'],
    ['android', 'geo:0,0?q=29.50000,-87.20000']
  ])('opens the maps app on %s', async (platform, expectedUrl) => {
    const openUrl = jest.fn()
    await openDirections({ openUrl }, platform, destination)
    expect(openUrl.mock.calls).toEqual([[expectedUrl]])
  })

  it('uses the browser on an Android phone without a maps app', async () => {
    const openUrl = jest.fn().mockRejectedValueOnce(new Error('No Activity found'))
    await openDirections({ openUrl }, 'android', destination)
    expect(openUrl).toHaveBeenLastCalledWith('https://www.google.com/maps/dir/?api=1&destination=29.50000,-87.20000')
  })
})
