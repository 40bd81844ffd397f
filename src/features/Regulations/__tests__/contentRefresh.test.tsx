import bundledSpecies from '@assets/content/species.json'
import { screen } from 'expo-router/testing-library'

import { createTestServices } from '@test/createTestServices'
import { createManifest } from '@test/documents/testEditions'
import { advanceTime, renderApp } from '@test/renderApp'

const NEXT_VERSION = bundledSpecies.version + 1
const ADDED_SPECIES = { ...bundledSpecies.items[0], id: 'aaa-added-fish', commonName: 'Aaa Added Fish' }

async function launchWithSpeciesFile(items) {
  const services = await createTestServices()
  const files = {
    'manifest.json': { ...createManifest(), speciesVersion: NEXT_VERSION },
    'species.json': { version: NEXT_VERSION, items }
  }
  services.contentClient.fetchJson = async url => files[url]
  await renderApp('/fish', services)
  await advanceTime(100)
  return services
}

it('shows a species from a newer speciesVersion in the open Fish ID list after the launch check', async () => {
  await launchWithSpeciesFile([...bundledSpecies.items, ADDED_SPECIES])

  expect(screen.getByText('Aaa Added Fish')).toBeOnTheScreen()
})

it('keeps the refreshed species on a later launch with no connection', async () => {
  const { keyValueStorage } = await launchWithSpeciesFile([...bundledSpecies.items, ADDED_SPECIES])
  screen.unmount()
  await renderApp('/fish', { ...(await createTestServices()), keyValueStorage })

  expect(screen.getByText('Aaa Added Fish')).toBeOnTheScreen()
})

it('keeps the bundled species when the newer file is invalid', async () => {
  await launchWithSpeciesFile([ADDED_SPECIES, { id: 'incomplete' }])

  expect(screen.queryByText('Aaa Added Fish')).toBeNull()
  expect(screen.getByText('African Pompano')).toBeOnTheScreen()
})
