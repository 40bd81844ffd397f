import { act, renderRouter, screen } from 'expo-router/testing-library'

import { ServicesContext } from '@/contexts/services'
import { createScreenServices, finishDownloads, pressControl } from '@test/documents/screenHarness'
import { createEdition, createManifest } from '@test/documents/testEditions'
import { advanceTime, renderApp } from '@test/renderApp'

import { RegulationsCard } from '../components/RegulationsCard'
import { SpeciesLimits } from '../components/SpeciesLimits'
import { StorageCard } from '../components/StorageCard'
import { useDocumentSync } from '../hooks/useDocumentSync'

async function renderCard(card, installation?, publishedManifest?) {
  const services = await createScreenServices(installation)
  if (publishedManifest) services.contentClient.manifest = publishedManifest

  function HostScreen() {
    useDocumentSync()
    return card
  }

  renderRouter(
    { index: HostScreen, regulations: () => null, 'documents/[id]': () => null },
    { wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext> }
  )
  await advanceTime(100)
  return services
}

describe('RegulationsCard', () => {
  it.each([
    [[], 'Pick your waters before you go'],
    [['FED', 'FL'], 'Florida and Federal ready offline'],
    [['FL', 'AL', 'MS', 'LA'], '4 of 6 waters ready offline']
  ])('with %j saved, reads "%s"', async (savedIds, expectedText) => {
    await renderCard(<RegulationsCard />, { savedIds })

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  })

  it.each([
    [[], 'No signal. The guides below still work.'],
    [['FL'], 'No signal. Your downloads still work.']
  ])('offline with %j saved, reads "%s"', async (savedIds, expectedText) => {
    const { connectivity } = await renderCard(<RegulationsCard />, { savedIds })
    act(() => connectivity.setOffline(true))

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  })

  it('says that an update is waiting', async () => {
    await renderCard(<RegulationsCard />, { savedIds: ['FL'] }, createManifest(2))

    expect(screen.getByText('New edition for Florida.')).toBeOnTheScreen()
  })

  it('updates every outdated jurisdiction with one press', async () => {
    const services = await createScreenServices({ savedIds: ['FL', 'FED'] })
    services.contentClient.manifest = createManifest(2)
    await renderApp('/', services)
    await pressControl('Update')
    await finishDownloads(services)

    expect(screen).toHavePathname('/regulations')
    expect(services.downloadTransport.transfers.map(({ request }) => request.url)).toEqual([
      'https://content.test/fl-regulations-r2.pdf',
      'https://content.test/fed-regulations-r2.pdf'
    ])
  })

  it('says so when an update cannot be queued', async () => {
    const { database } = await renderCard(<RegulationsCard />, { savedIds: ['FL'] }, createManifest(2))
    jest.spyOn(database, 'runTransaction').mockRejectedValue(new Error('disk I/O error'))
    await pressControl('Update')

    expect(screen.getByText(/That change couldn’t be saved/)).toBeOnTheScreen()
  })

  it('gives the date of a check that is over 30 days old', async () => {
    await renderCard(
      <RegulationsCard />,
      { savedIds: ['FL'], checkedAt: new Date(2020, 2, 4, 12) },
      new Error('offline')
    )

    expect(screen.getByText('No update check since Mar 4, 2020. Rules may have changed.')).toBeOnTheScreen()
  })
})

describe('StorageCard', () => {
  it('has nothing to clear on a fresh install', async () => {
    await renderCard(<StorageCard />)

    expect(screen.getByText('0 KB')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Clear downloads' })).toBeDisabled()
  })

  it.each([
    ['Cancel', '40 KB'],
    ['Clear', '0 KB']
  ])('asks before clearing, and after %s shows %s', async (answer, expectedText) => {
    await renderCard(<StorageCard />, { savedIds: ['FL', 'TX'] })
    await pressControl('Clear downloads')
    await pressControl(answer)

    expect(screen.getByTestId('storage-used')).toHaveTextContent(expectedText)
  })

  it('writes only to the tables of the PDFs and their selection', async () => {
    const { database } = await renderCard(<StorageCard />, { savedIds: ['FL'] })
    const runStatement = jest.fn()
    jest.spyOn(database, 'runTransaction').mockImplementation(operation => operation({ runStatement }))
    await pressControl('Clear downloads')
    await pressControl('Clear')

    expect(runStatement.mock.calls.flat()).toEqual([
      'DELETE FROM selected_jurisdictions',
      'DELETE FROM saved_documents',
      'DELETE FROM pending_downloads'
    ])
  })
})

describe('SpeciesLimits', () => {
  it('leads to Regulations when nothing is downloaded', async () => {
    await renderCard(<SpeciesLimits speciesId="red-drum" />)
    await pressControl('Download regulations')

    expect(screen).toHavePathname('/regulations')
  })

  it('opens each downloaded jurisdiction at the page of its saved edition', async () => {
    await renderCard(<SpeciesLimits speciesId="red-drum" />, { savedIds: ['FED', 'FL'] }, createManifest(2))
    expect(screen.getAllByRole('button').map(button => button.props.accessibilityLabel)).toEqual([
      'Florida limits',
      'Federal limits'
    ])

    await pressControl('Federal limits')
    expect(screen).toHavePathnameWithParams('/documents/fed-regulations?page=3')
  })

  it('says that an unlisted species may still have limits', async () => {
    await renderCard(<SpeciesLimits speciesId="bonefish" />, { savedIds: ['TX'] })

    expect(screen.getByText(/^Not listed in the Texas summary\. Limits may still apply/)).toBeOnTheScreen()
  })

  it('opens an agency’s PDF without a species map at page 1, and does not call the species unlisted', async () => {
    const edition = { ...createEdition('FL', 'regulations'), origin: 'agency', speciesPages: undefined }
    await renderCard(<SpeciesLimits speciesId="red-drum" />, {
      savedIds: ['FL'],
      manifest: createManifest(1, [edition])
    })
    expect(screen.queryByText(/Not listed/)).toBeNull()

    await pressControl(/^Florida limits/)
    expect(screen).toHavePathnameWithParams('/documents/fl-regulations?page=1')
  })
})
