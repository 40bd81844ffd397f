import speciesFile from '@assets/content/species.json'
import { fireEvent, screen } from 'expo-router/testing-library'

import { getRefreshBundledContent } from '@/contexts/bundledContent'
import { createTestServices } from '@test/createTestServices'
import { createMemoryStorage } from '@test/fakeDevice'
import { pressControl } from '@test/interactions'
import { renderApp } from '@test/renderApp'

const redDrum = speciesFile.items.find(({ id }) => id === 'red-drum')

describe('the fish detail', () => {
  it.each(['scientificName', 'description', 'habitat', 'foodNotes', 'sizeRange'])('shows %s', async field => {
    await renderApp('/species/red-drum')

    expect(screen.getByText(redDrum[field])).toBeOnTheScreen()
  })

  it('gives the typical size in the chosen units', async () => {
    const keyValueStorage = createMemoryStorage({ 'settings.units': 'metric' })

    await renderApp('/species/red-drum', { ...(await createTestServices()), keyValueStorage })

    expect(screen.getByText('46–102 cm')).toBeOnTheScreen()
  })

  it('shows "Release it" instead of a food value for a protected fish', async () => {
    await renderApp('/species/smalltooth-sawfish')

    expect(screen.getByText('Release it')).toBeOnTheScreen()
    expect(screen.queryByText(/Food value|On the table/)).toBeNull()
  })

  it('leaves the rule to the regulations where protection differs', async () => {
    await renderApp('/species/lemon-shark')

    expect(screen.getByText(/Check the rule for where you fish/)).toBeOnTheScreen()
  })

  it('opens a look-alike', async () => {
    await renderApp('/species/king-mackerel')

    await pressControl('button', /^Spanish Mackerel\./)

    expect(screen).toHavePathname('/species/spanish-mackerel')
  })

  it('presets FishyScale', async () => {
    await renderApp('/species/red-drum')

    await pressControl('button', 'Weigh this fish')

    expect(screen).toHavePathnameWithParams('/fishy-scale?speciesId=red-drum')
  })

  it('leads from an unknown id to the list', async () => {
    await renderApp('/species/no-such-fish')

    await pressControl('button', 'Go to Fish ID')

    expect(screen).toHavePathname('/fish')
  })
})

describe('a species published after this build', () => {
  const HIDDEN = { includeHiddenElements: true }

  async function renderPublishedSpecies() {
    const services = await createTestServices()
    const version = speciesFile.version + 1
    const species = {
      ...redDrum,
      id: 'new-fish',
      illustrationUrl: 'illustrations/species/new-fish.webp',
      lookAlikes: []
    }
    services.contentClient.fetchJson.mockResolvedValueOnce({ version, items: [species] })
    await getRefreshBundledContent(services)({ speciesVersion: version, speciesUrl: 'species.json', placesVersion: 1 })
    await renderApp('/species/new-fish', services)
  }

  it('loads its picture from the content server into the disk cache', async () => {
    await renderPublishedSpecies()

    expect(screen.getByTestId('species-remote-image', HIDDEN).props).toMatchObject({
      cachePolicy: 'disk',
      source: [{ uri: 'https://content.test/illustrations/species/new-fish.webp' }]
    })
  })

  it('shows a silhouette while the picture has not loaded', async () => {
    await renderPublishedSpecies()

    expect(screen.getByTestId('species-silhouette', HIDDEN)).toBeOnTheScreen()
  })

  it('removes the silhouette once the picture has loaded', async () => {
    await renderPublishedSpecies()

    fireEvent(screen.getByTestId('species-remote-image', HIDDEN), 'load', { nativeEvent: {} })

    expect(screen.queryByTestId('species-silhouette', HIDDEN)).toBeNull()
  })
})
