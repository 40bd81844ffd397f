import { fireEvent, screen } from 'expo-router/testing-library'

import { createScreenServices, finishDownloads, pressControl } from '@test/documents/screenHarness'
import { createEdition, createManifest } from '@test/documents/testEditions'
import { advanceTime, renderApp } from '@test/renderApp'

const DAY_MS = 24 * 60 * 60 * 1000

async function renderViewer({ query = '', checkedAt = new Date(), changePhone = _services => {} } = {}) {
  const services = await createScreenServices({ savedIds: ['FL'], checkedAt })
  changePhone(services)
  await renderApp(`/documents/fl-regulations${query}`, services)
  await advanceTime(100)
  await advanceTime(100)
  return services
}

const publishManifest = manifest => services => (services.contentClient.manifest = manifest)

async function submitPage(text) {
  await pressControl(/Go to a page/)
  fireEvent.changeText(screen.getByLabelText('Page number'), text)
  await pressControl('Go')
}

it('shows the edition, the page and the reference notice', async () => {
  await renderViewer()

  expect(screen.getByText('Tailspot summary · Jul 1, 2026 edition')).toBeOnTheScreen()
  expect(screen.getByText('Page 1 / 12')).toBeOnTheScreen()
  expect(screen.getByText('For reference only. The official agency text prevails.')).toBeOnTheScreen()
})

it.each([
  ['3', 3],
  ['7', 7],
  ['999', 12],
  ['0', 1],
  ['-2', 1],
  ['abc', 1]
])('opens ?page=%s at page %i', async (page, expectedPage) => {
  await renderViewer({ query: `?page=${page}` })

  expect(screen.getByText(`Page ${expectedPage} / 12`)).toBeOnTheScreen()
  expect(screen.getByTestId('pdf-view').props.initialPage).toBeLessThanOrEqual(3)
})

it('jumps to a typed page without changing the view’s initial page', async () => {
  await renderViewer()
  await submitPage(' 9 ')

  expect(screen.getByText('Page 9 / 12')).toBeOnTheScreen()
  expect(screen.getByTestId('pdf-view').props.initialPage).toBe(1)
})

it.each(['', '0', '13', '2.5'])('names the range for the typed page "%s"', async text => {
  await renderViewer()
  await submitPage(text)

  expect(screen.getByText('Enter a page from 1 to 12.')).toBeOnTheScreen()
})

it('steps by one page, and stops at the first', async () => {
  await renderViewer()
  await pressControl('Previous page')
  await pressControl('Next page')

  expect(screen.getByText('Page 2 / 12')).toBeOnTheScreen()
})

it.each([
  ['https://agency.test/', true],
  ['tel:8884043922', true],
  ['mailto:rules@agency.test', true],
  ['file:///etc/hosts', false],
  ['tailspot://settings', false]
])('given the link %s, opens it: %s', async (url, isOpened) => {
  const { externalLinks } = await renderViewer()
  fireEvent(screen.getByTestId('pdf-view'), 'linkPress', url)

  expect(externalLinks.openUrl.mock.calls).toEqual(isOpened ? [[url]] : [])
})

it('says so when no app opens the agency’s link', async () => {
  const { externalLinks } = await renderViewer()
  externalLinks.openUrl.mockRejectedValue(new Error('No Activity found'))
  await pressControl('Open the agency’s website')

  expect(screen.getByText('That link can’t be opened on this phone.')).toBeOnTheScreen()
})

it('never hands a corrupt file to the native view, and reopens it after Re-download', async () => {
  const services = await renderViewer({
    changePhone: ({ documentFiles }) => documentFiles.contents.set('fl-regulations-r1.pdf', Buffer.alloc(10_000))
  })
  expect(screen.getByText('This document won’t open')).toBeOnTheScreen()
  expect(screen.queryByTestId('pdf-view')).toBeNull()

  await pressControl('Re-download')
  await finishDownloads(services)
  expect(screen.getByTestId('pdf-view')).toBeOnTheScreen()
})

it('offers Re-download when the native view fails on a verified file', async () => {
  const services = await renderViewer()
  fireEvent(screen.getByTestId('pdf-view'), 'error')
  await pressControl('Re-download')
  services.downloadTransport.findRunningTransfer().fail()
  await advanceTime(100)

  expect(screen.getByText(/^Failed: connection lost\./)).toBeOnTheScreen()
  expect(services.documentFiles.contents.has('fl-regulations-r1.pdf')).toBe(true)
})

it('shows the old edition throughout an update, and then the same species in the new one', async () => {
  const services = await renderViewer({ query: '?page=3', changePhone: publishManifest(createManifest(2)) })
  expect(screen.getByText('A newer edition is out.')).toBeOnTheScreen()
  await pressControl('Update')
  services.downloadTransport.findRunningTransfer().sendShare(0.4)
  await advanceTime(200)
  expect(screen.getByText('Downloading 40%')).toBeOnTheScreen()
  expect(screen.getByText('Page 3 / 12')).toBeOnTheScreen()

  await finishDownloads(services)
  await advanceTime(100)
  expect(screen.getByText('Tailspot summary · Jul 2, 2026 edition')).toBeOnTheScreen()
  expect(screen.getByText('Page 4 / 12')).toBeOnTheScreen()
})

it('warns when no check has succeeded for over 30 days', async () => {
  await renderViewer({
    checkedAt: new Date(Date.now() - 31 * DAY_MS),
    changePhone: publishManifest(new Error('offline'))
  })

  expect(screen.getByText(/^No update check since/)).toBeOnTheScreen()
})

it('opens a withdrawn document, and marks it', async () => {
  await renderViewer({ changePhone: publishManifest(createManifest(2, [createEdition('TX', 'records')])) })

  expect(screen.getByText(/^No longer published/)).toBeOnTheScreen()
  expect(screen.getByTestId('pdf-view')).toBeOnTheScreen()
})

it('leads from a document that is not on the phone to Regulations', async () => {
  await renderApp('/documents/no-such-document')
  await pressControl('Go to Regulations')

  expect(screen).toHavePathname('/regulations')
})
