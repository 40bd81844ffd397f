import { router } from 'expo-router'
import { act, screen } from 'expo-router/testing-library'

import { getRefreshBundledContent } from '@/contexts/bundledContent'
import { createSpotRepository } from '@/infrastructure/spots/createSpotRepository'
import { createScreenServices } from '@test/documents/screenHarness'
import { pressControl } from '@test/interactions'
import { ORANGE_BEACH } from '@test/places/createFakeLocationProvider'
import { advanceTime, renderApp } from '@test/renderApp'

const createdAt = '2026-05-01T12:00:00.000Z'
const SPOT = { ...ORANGE_BEACH, id: 'reef', name: 'Reef', type: 'fishing', note: '', createdAt, updatedAt: createdAt }
const NEW_RAMP = {
  ...ORANGE_BEACH,
  id: 'new',
  typeId: 'boat_ramp',
  name: 'New Ramp',
  state: 'AL',
  area: 'Foley',
  note: ''
}

async function openWithSpot(url) {
  const services = await createScreenServices({ savedIds: ['FL'] })
  await createSpotRepository(services.database).saveSpot(SPOT)
  return renderApp(url, services)
}

async function openMySpots() {
  act(() => router.push('/map/my_spots'))
  await advanceTime(100)
}

it('keeps the spots when downloads are cleared', async () => {
  const { documentFiles } = await openWithSpot('/settings')
  await pressControl('button', 'Clear downloads')
  await pressControl('button', 'Clear')
  expect(documentFiles.contents.size).toBe(0)

  await openMySpots()
  expect(screen.getByText('Reef')).toBeOnTheScreen()
})

it('shows refreshed places at once, and keeps the spots', async () => {
  const services = await openWithSpot('/map/boat_ramp')
  jest.spyOn(services.contentClient, 'fetchJson').mockResolvedValue({ version: 999, items: [NEW_RAMP] })
  await act(() =>
    getRefreshBundledContent(services)({ speciesVersion: 0, placesVersion: 999, placesUrl: 'places.json' })
  )
  expect(screen.getByText('New Ramp')).toBeOnTheScreen()

  await openMySpots()
  expect(screen.getByText('Reef')).toBeOnTheScreen()
})
