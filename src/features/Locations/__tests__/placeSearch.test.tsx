import { fireEvent, screen, within } from 'expo-router/testing-library'

import { createTestServices } from '@test/createTestServices'
import { pressControl } from '@test/interactions'
import { layOutChart } from '@test/places/chartActions'
import { advanceTime, renderApp } from '@test/renderApp'

async function searchPlaces(type, query, locationState = {}) {
  const services = await createTestServices()
  Object.assign(services.location.state, locationState)
  await renderApp(`/map/${type}`, services)
  await pressControl('button', 'List')
  fireEvent.changeText(screen.getByLabelText('Search places'), query)
  await advanceTime(100)
}

const listRows = () => within(screen.getByTestId('place-list')).getAllByRole('button')

it('measures from the searched town when there is no position', async () => {
  await searchPlaces('bait_tackle', 'galveston', { isGranted: false })

  expect(screen.getByText('2 near Galveston')).toBeOnTheScreen()
  expect(listRows()[0]).toHaveTextContent(/^Eagle Point.*15 mi NW$/)
})

it('searches beyond the radius, and keeps the radius for afterward', async () => {
  await searchPlaces('boat_ramp', 'jamail')
  expect(listRows()[0]).toHaveTextContent(/Jamail.*441 mi W$/)

  await pressControl('button', /Jamail/)
  await pressControl('button', 'Clear search')

  expect(screen.getByRole('radio', { name: '25 mi' })).toBeChecked()
})

it('shows only the matches on the chart until the search is cleared', async () => {
  await searchPlaces('bait_tackle', 'galveston', { isGranted: false })
  await pressControl('button', 'Map')
  await layOutChart()
  expect(
    screen
      .getAllByTestId('chart-marker')
      .map(marker => marker.props['aria-label'])
      .sort()
  ).toEqual(['Bass Pro Shops', 'Eagle Point Fishing Camp'])

  await pressControl('button', 'Clear search')
  expect(screen.getByText('All 54, A to Z')).toBeOnTheScreen()
})

it('leads back to the list when nothing matches', async () => {
  await searchPlaces('marina', 'zzz')
  expect(screen.getByText('No places match')).toBeOnTheScreen()

  await pressControl('button', 'Browse places')
  expect(listRows().length).toBeGreaterThan(0)
})
