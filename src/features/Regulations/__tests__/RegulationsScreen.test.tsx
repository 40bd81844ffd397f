import { act, screen } from 'expo-router/testing-library'

import { createScreenServices, finishDownloads, getCard, pressControl } from '@test/documents/screenHarness'
import { createEdition, createManifest } from '@test/documents/testEditions'
import { advanceTime, renderApp } from '@test/renderApp'

const renderList = async (installation?) => renderApp('/regulations', await createScreenServices(installation))

async function checkAgainst(services, manifest) {
  services.contentClient.manifest = manifest
  await pressControl('Check for updates')
}

it('lists all six jurisdictions before any manifest, with no word of the failed automatic check', async () => {
  await renderApp('/regulations')

  expect(screen.getAllByRole('checkbox', { checked: false })).toHaveLength(6)
  expect(screen.getAllByText('Not downloaded')).toHaveLength(6)
  expect(screen.getByText('Not checked for updates yet')).toBeOnTheScreen()
  expect(screen.queryByText(/Couldn’t check/)).toBeNull()
})

it('states that the agency text prevails, and when the last check succeeded', async () => {
  await renderList()

  expect(screen.getByText('For reference only. The official agency text prevails.')).toBeOnTheScreen()
  expect(screen.getByText(/^Last checked \w{3} \d+, \d{4} at /)).toBeOnTheScreen()
})

it('shows the percentage over both files, and then the edition date', async () => {
  const services = await renderList()
  await pressControl('Florida', 'checkbox')
  services.downloadTransport.findRunningTransfer().sendShare(0.5)
  await advanceTime(200)
  expect(getCard('FL').getByText('Downloading 25%')).toBeOnTheScreen()

  await finishDownloads(services)
  expect(getCard('FL').getByText('Ready · Jul 1, 2026 edition')).toBeOnTheScreen()
  expect(getCard('FL').getAllByRole('button', { name: /^Open Florida/ })).toHaveLength(2)
})

it('completes a failed download on Retry', async () => {
  const services = await renderList()
  await pressControl('Florida', 'checkbox')
  services.downloadTransport.findRunningTransfer().fail()
  await finishDownloads(services)
  expect(screen.getByText('Failed: connection lost')).toBeOnTheScreen()

  await pressControl('Retry Florida')
  await finishDownloads(services)
  expect(screen.getByText(/^Ready/)).toBeOnTheScreen()
})

it('names the space needed when storage is low', async () => {
  const services = await renderList()
  services.documentFiles.setFreeBytes(1_000_000)
  await pressControl('Florida', 'checkbox')

  expect(screen.getByText('Free up 4.1 MB of space and retry.')).toBeOnTheScreen()
})

it('says that a selection made offline waits for a connection', async () => {
  const services = await renderList()
  act(() => services.connectivity.setOffline(true))
  await pressControl('Texas', 'checkbox')

  expect(getCard('TX').getByText('Waiting for a connection')).toBeOnTheScreen()
  expect(screen.getByRole('checkbox', { name: 'Texas' })).toBeChecked()
})

it.each([
  ['Cancel', 4],
  ['Remove', 2]
])('asks before a removal, and after %s keeps %i files', async (answer, expectedCount) => {
  const services = await renderList({ savedIds: ['FL', 'TX'] })
  await pressControl('Florida', 'checkbox')
  expect(screen.getByText('Remove Florida?')).toBeOnTheScreen()
  await pressControl(answer)

  expect(services.documentFiles.contents.size).toBe(expectedCount)
})

it('says so when a selection cannot be saved', async () => {
  const services = await renderList()
  jest.spyOn(services.database, 'runTransaction').mockRejectedValue(new Error('disk I/O error'))
  await pressControl('Florida', 'checkbox')

  expect(screen.getByText(/That change couldn’t be saved/)).toBeOnTheScreen()
  expect(screen.getByRole('checkbox', { name: 'Florida' })).not.toBeChecked()
})

it.each([
  [/No updates are waiting/, createManifest(1)],
  [/New edition for Florida/, createManifest(2)],
  [/Couldn’t check for updates/, new Error('Network request failed')],
  [/couldn’t be used, so nothing changed/, {}]
])('reports a manual check as %s', async (expectedText, manifest) => {
  await checkAgainst(await renderList({ savedIds: ['FL'] }), manifest)

  expect(screen.getByText(expectedText)).toBeOnTheScreen()
})

it('gives the date and size of a new edition, and counts its percentage from 0', async () => {
  const services = await renderList()
  await pressControl('Florida', 'checkbox')
  await finishDownloads(services)
  await checkAgainst(services, createManifest(2))
  expect(screen.getByText('Update: Jul 2, 2026 · 10 KB')).toBeOnTheScreen()

  await pressControl('Update Florida')
  expect(screen.getByText('Downloading 0%')).toBeOnTheScreen()
})

it('keeps the percentage of a completed file while the next one downloads', async () => {
  const services = await renderList()
  await pressControl('Florida', 'checkbox')
  services.downloadTransport.findRunningTransfer().complete()
  await advanceTime(200)

  expect(screen.getByText('Downloading 50%')).toBeOnTheScreen()
})

it('keeps the document rows during an update and after its failure', async () => {
  const services = await renderList({ savedIds: ['FL'] })
  await checkAgainst(services, createManifest(2))
  await pressControl('Update Florida')
  expect(screen.getAllByText('Tailspot summary · Jul 1, 2026')).toHaveLength(2)

  services.downloadTransport.findRunningTransfer().fail(500)
  await advanceTime(100)
  expect(screen.getByText('Failed: server problem')).toBeOnTheScreen()
  expect(screen.getByText('Your older edition still opens.')).toBeOnTheScreen()
  expect(screen.getAllByText('Tailspot summary · Jul 1, 2026')).toHaveLength(2)
})

it('labels an agency’s own PDF, and one that is no longer published', async () => {
  const manifest = createManifest(1, [{ ...createEdition('FL', 'regulations'), origin: 'agency' }])
  await checkAgainst(
    await renderList({ savedIds: ['FL'], manifest }),
    createManifest(2, [createEdition('TX', 'records')])
  )

  expect(screen.getByText('Agency document · Jul 1, 2026')).toBeOnTheScreen()
  expect(screen.getByText('No longer published')).toBeOnTheScreen()
})

it('offers Re-download for a file that went missing', async () => {
  const services = await createScreenServices({ savedIds: ['FL'] })
  services.documentFiles.contents.delete('fl-records-r1.pdf')
  await renderApp('/regulations', services)
  await pressControl('Re-download Florida')
  await finishDownloads(services)

  expect(screen.getByText(/^Ready/)).toBeOnTheScreen()
})

it('recovers from an unreadable library on Try again', async () => {
  const services = await createScreenServices({ savedIds: ['FL'] })
  const getRows = jest.spyOn(services.database, 'getRows').mockRejectedValue(new Error('disk I/O error'))
  await renderApp('/regulations', services)
  getRows.mockRestore()
  await pressControl('Try again')

  expect(screen.getByText(/^Ready/)).toBeOnTheScreen()
})
