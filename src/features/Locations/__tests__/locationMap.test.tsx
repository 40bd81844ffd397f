import { act, fireEvent, screen, within } from 'expo-router/testing-library'
import { Platform } from 'react-native'

import { writeSettings } from '@/domain/settings/storedSettings'
import { createTestServices } from '@test/createTestServices'
import { pressControl } from '@test/interactions'
import { layOutChart, touchChart } from '@test/places/chartActions'
import { advanceTime, renderApp } from '@test/renderApp'

const OFFSHORE = { lat: 29.95, lng: -86.5 }
const MID_GULF = { lat: 25.5, lng: -90 }

async function openMap(type, locationState = {}, overrides = {}) {
  const services = { ...(await createTestServices()), ...overrides }
  Object.assign(services.location.state, locationState)
  return renderApp(`/map/${type}`, services)
}

const listRows = () => within(screen.getByTestId('place-list')).getAllByRole('button')

const readDistances = () => screen.getAllByText(/^[\d.]+ mi [NSEW]+$/).map(text => parseFloat(text.props.children))

describe('the signposts', () => {
  it('ask for the location only once a map opens', async () => {
    const { location } = await renderApp('/locations')
    expect(location.promptCount).toBe(0)

    await pressControl('button', /^Marinas/)
    expect(screen).toHavePathname('/map/marina')
    expect(location.promptCount).toBe(1)
  })

  it('open for an unknown kind of place', async () => {
    await renderApp('/map/lighthouse')
    expect(screen).toHavePathname('/locations')
  })
})

describe('with a position', () => {
  it('lists the places within the radius, nearest first', async () => {
    await openMap('boat_ramp')
    await pressControl('radio', '10 mi')
    await pressControl('button', 'List')

    const distances = readDistances()
    expect(distances.length).toBeGreaterThan(3)
    expect(distances).toEqual([...distances].sort((a, b) => a - b))
    expect(Math.max(...distances)).toBeLessThanOrEqual(10)
  })

  it('starts from the radius and the units in Settings', async () => {
    const services = await createTestServices()
    writeSettings(services.keyValueStorage, { radiusMi: 50, units: 'metric' })
    await renderApp('/map/marina', services)

    expect(screen.getByRole('radio', { name: '80 km' })).toBeChecked()
    expect(screen.getByText(/^[\d.]+ km [NSEW]+$/)).toBeOnTheScreen()
  })

  it('offers the smallest radius that has places', async () => {
    await openMap('boat_ramp', { position: OFFSHORE })
    await pressControl('radio', '10 mi')
    expect(screen.getByText('No places within 10 mi')).toBeOnTheScreen()

    await pressControl('button', 'Widen to 50 mi')
    expect(screen.getByText(/^[1-9]\d* within 50 mi$/)).toBeOnTheScreen()
  })

  it('offers the full list when no radius has places', async () => {
    await openMap('marina', { position: MID_GULF })
    expect(screen.getByText(/none within 100 mi/)).toBeOnTheScreen()

    await pressControl('button', 'Show the full list')
    expect(readDistances()[0]).toBeGreaterThan(100)
  })

  it('stops the GPS when the screen closes', async () => {
    const { location } = await openMap('marina')
    expect(location.watchers.size).toBe(1)

    await pressControl('button', 'Back')
    expect(location.watchers.size).toBe(0)
  })
})

describe('without a position', () => {
  it('lists by name and links to system settings when permission is denied', async () => {
    const { externalLinks } = await openMap('boat_ramp', { isGranted: false })
    await pressControl('button', 'List')
    await pressControl('button', 'Enable location')

    expect(listRows()[0]).toHaveTextContent(/^1st Street/)
    expect(externalLinks.openSystemSettings).toHaveBeenCalledTimes(1)
  })

  it('recovers on return from system settings', async () => {
    const { location, appLifecycle } = await openMap('boat_ramp', { isGranted: false })
    location.state.isGranted = true
    act(appLifecycle.enterForeground)
    await advanceTime(100)

    expect(screen.queryByText('Enable location')).toBeNull()
    expect(screen.getByText(/within 25 mi$/)).toBeOnTheScreen()
  })

  it.each([
    [{ areServicesEnabled: false }, /Location services are off/],
    [{ position: null }, /Waiting for GPS/]
  ])('explains %j and lists the places at once', async (locationState, message) => {
    await openMap('marina', locationState)
    await pressControl('button', 'List')

    expect(screen.getByText(message)).toBeOnTheScreen()
    expect(listRows().length).toBeGreaterThan(5)
  })

  it('says that the list of shops is incomplete', async () => {
    await openMap('bait_tackle', { position: null })
    expect(screen.getByText(/list is incomplete/)).toBeOnTheScreen()
  })
})

describe('a card', () => {
  it('hands its place to the maps app', async () => {
    const { externalLinks } = await openMap('boat_ramp')
    await pressControl('button', /^Nearest/)
    await pressControl('button', 'Directions')

    const urlPattern =
      Platform.OS === 'ios' ? /^https:\/\/maps\.apple\.com\/\?daddr=30\.2\d+,-87\.5/ : /^geo:0,0\?q=30\.2\d+,-87\.5/
    expect(externalLinks.openUrl).toHaveBeenCalledWith(expect.stringMatching(urlPattern))
  })

  it('gives the coordinates when no maps app opens', async () => {
    const { externalLinks } = await openMap('boat_ramp')
    externalLinks.openUrl.mockRejectedValue(new Error('No handler'))
    await pressControl('button', /^Nearest/)
    await pressControl('button', 'Directions')

    expect(screen.getByText(/No maps app would open. The position is 30\.2/)).toBeOnTheScreen()
  })

  it('marks a freshwater ramp, as its row does', async () => {
    await openMap('boat_ramp', { position: { lat: 30.1, lng: -85.19 } })
    await pressControl('button', 'List')
    const rowMarkCount = screen.getAllByText('Freshwater').length
    fireEvent.press(screen.getAllByText('Freshwater')[0])

    expect(screen.getAllByText('Freshwater')).toHaveLength(rowMarkCount + 1)
  })
})

describe('the offline chart', () => {
  it('is labeled, and shows the user', async () => {
    await openMap('boat_ramp')
    await layOutChart()

    expect(screen.getByText('Not for navigation')).toBeOnTheScreen()
    expect(screen.getByLabelText('Your position')).toBeOnTheScreen()
  })

  it('accounts for every place of a dense view in a few markers', async () => {
    await openMap('boat_ramp', { position: { lat: 30.1, lng: -89.9 } })
    await layOutChart()
    await pressControl('radio', '100 mi')

    const counts = screen
      .getAllByTestId('chart-marker')
      .map(marker => Number(/^(\d+) places near/.exec(marker.props['aria-label'])?.[1] ?? 1))
    expect(counts.length).toBeLessThan(25)
    expect(screen.getByText(`${counts.reduce((sum, count) => sum + count)} within 100 mi`)).toBeOnTheScreen()
  })

  it('opens the card of a tapped pin, and closes it on a tap beside', async () => {
    await openMap('bait_tackle', { position: { lat: 30.65793, lng: -87.90556 } })
    await layOutChart()
    await touchChart('tap', { x: 0, y: -16 })
    expect(screen.getByRole('heading', { name: 'Bass Pro Shops' })).toBeOnTheScreen()

    await touchChart('tap', { x: 150, y: -250 })
    expect(screen.queryByText('Directions')).toBeNull()
  })
})

describe('with a Google Maps key', () => {
  const StreetMap = () => null
  const isChartShown = () => screen.queryByText('Not for navigation') !== null

  it('shows the street map until the connection is lost', async () => {
    const { connectivity } = await openMap('marina', {}, { StreetMap })
    expect(isChartShown()).toBe(false)

    act(() => connectivity.setOffline(true))
    await advanceTime(100)
    expect(isChartShown()).toBe(true)
  })

  it('switches to the chart on request', async () => {
    await openMap('marina', {}, { StreetMap })
    await pressControl('button', 'Show the offline chart')
    expect(isChartShown()).toBe(true)
  })

  it('takes no long press outside My spots', async () => {
    const MockMap = jest.fn(StreetMap)
    await openMap('marina', {}, { StreetMap: MockMap })
    expect(MockMap.mock.lastCall[0].onLongPress).toBeUndefined()
  })
})
