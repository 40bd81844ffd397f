import { JURISDICTION_IDS } from '@/domain/documents/jurisdictions'

import {
  checkForUpdates,
  deleteStoredFiles,
  downloadJurisdiction,
  getJurisdictionCard,
  openFloridaRegulations,
  publishUpdate,
  readManifest,
  toggleJurisdiction
} from '../documents/regulationsPage'
import { expect, openApp, pinchOpen, setControls, test } from './fixtures'

const getPageWidth = async page => (await page.getByTestId('pdf-page-1').boundingBox()).width
const getPageIndicator = page => page.getByRole('button', { name: /Go to a page/ })

async function openTab(page, name) {
  await page.getByRole('tab', { name }).click()
}

async function installFlorida(page) {
  await openApp(page, '/regulations')
  await downloadJurisdiction(page, 'FL')
}

function recordPdfRequests(page) {
  const requests = []
  page.on('request', request => request.url().endsWith('.pdf') && requests.push(request))
  return requests
}

test('acceptance 2: a fresh install has nothing downloaded and uses no storage', async ({ page }) => {
  const requests = recordPdfRequests(page)
  await openApp(page, '/regulations')

  for (const id of JURISDICTION_IDS)
    await expect(getJurisdictionCard(page, id)).toContainText(/Not downloaded · [\d.]+ [KM]B/)
  await openTab(page, 'Settings')
  await expect(page.getByTestId('storage-used')).toHaveText('0 KB')
  expect(requests).toEqual([])
})

test('acceptance 3: Florida progresses to ready, and opens and zooms in airplane mode', async ({ page }) => {
  await openApp(page, '/regulations', { connection: 'slow' })
  await toggleJurisdiction(page, 'FL')
  await expect(getJurisdictionCard(page, 'FL')).toContainText(/Downloading [1-9]\d?%/)
  await setControls(page, { connection: 'normal' })
  await expect(getJurisdictionCard(page, 'FL')).toContainText(/Ready · \w{3} \d+, \d{4} edition/)

  await setControls(page, { airplane: 'on' })
  await openFloridaRegulations(page)
  const width = await getPageWidth(page)
  await pinchOpen(page, { x: 195, y: 300 })

  await expect.poll(() => getPageWidth(page)).toBeGreaterThan(width * 1.5)
})

test('acceptance 4: deselecting Florida deletes its files, and the storage used drops', async ({ page }) => {
  await installFlorida(page)
  await openTab(page, 'Settings')
  await expect(page.getByTestId('storage-used')).toHaveText(/^[1-9]/)

  await openTab(page, 'Regulations')
  await toggleJurisdiction(page, 'FL')
  await page.getByRole('button', { name: 'Remove' }).click()
  await expect(getJurisdictionCard(page, 'FL')).toContainText('Not downloaded')
  await openTab(page, 'Settings')
  await expect(page.getByTestId('storage-used')).toHaveText('0 KB')
})

test('acceptance 5: a download that loses its connection fails, and Retry resumes it', async ({ page }) => {
  const requests = recordPdfRequests(page)
  const card = getJurisdictionCard(page, 'FL')
  await openApp(page, '/regulations', { connection: 'slow' })
  await toggleJurisdiction(page, 'FL')
  await expect(card).toContainText(/Downloading [1-9]\d?%/)

  await setControls(page, { airplane: 'on' })
  await expect(card).toContainText('Failed: connection lost')
  await setControls(page, { airplane: 'off', connection: 'normal' })
  await page.getByRole('button', { name: 'Retry Florida' }).click()

  await expect(card).toContainText('Ready')
  expect(requests.map(request => request.headers().range)).toContainEqual(expect.stringMatching(/^bytes=[1-9]\d*-$/))
})

test('after a reload in airplane mode, the index leads to Florida’s red drum slot', async ({ page }) => {
  await installFlorida(page)
  await openApp(page, '/', { airplane: 'on' })
  await expect(page.getByText('No signal. Your downloads still work.')).toBeVisible()

  await page.getByRole('button', { name: 'Regulations. Florida ready offline' }).click()
  await openFloridaRegulations(page)
  // The link lies over the text, as it does under a finger.
  await page.getByTestId('pdf-page-1').getByText('Red drum').click({ force: true })

  await expect(page.getByText('18–27 in').first()).toBeInViewport()
  await expect(getPageIndicator(page)).not.toHaveText(/^Page 1 /)
})

test('a double tap zooms in, and another zooms out', async ({ page }) => {
  await installFlorida(page)
  await openFloridaRegulations(page)
  const width = await getPageWidth(page)

  await page.mouse.dblclick(8, 200)
  expect(await getPageWidth(page)).toBe(width * 2)
  await page.mouse.dblclick(8, 200)
  expect(await getPageWidth(page)).toBe(width)
})

test('the page indicator follows a scroll and a jump', async ({ page }) => {
  await installFlorida(page)
  await openFloridaRegulations(page)

  await page.getByTestId('pdf-page-3').evaluate(element => element.scrollIntoView())
  await expect(getPageIndicator(page)).toHaveText(/^Page 3 \/ \d+$/)
  await getPageIndicator(page).click()
  await page.getByRole('textbox', { name: 'Page number' }).fill('12')
  await page.keyboard.press('Enter')

  await expect(getPageIndicator(page)).toHaveText(/^Page 12 \//)
  await expect(page.getByTestId('pdf-page-12')).toBeInViewport()
})

test('a jurisdiction selected offline on a fresh install downloads when the connection returns', async ({ page }) => {
  await openApp(page, '/regulations', { airplane: 'on' })
  await toggleJurisdiction(page, 'TX')
  await expect(getJurisdictionCard(page, 'TX')).toContainText('Waiting for a connection')

  await page.reload()
  await expect(getJurisdictionCard(page, 'TX')).toContainText('Waiting for a connection')
  await setControls(page, { airplane: 'off' })
  await expect(getJurisdictionCard(page, 'TX')).toContainText('Ready')
})

test('the old edition opens after a failed update, and Retry replaces it', async ({ page }) => {
  await installFlorida(page)
  await publishUpdate(page, 'fl-regulations')
  await checkForUpdates(page)
  await expect(page.getByText('New edition for Florida.')).toBeVisible()

  await setControls(page, { connection: 'dropped' })
  await page.getByRole('button', { name: 'Update Florida' }).click()
  await expect(getJurisdictionCard(page, 'FL')).toContainText('Failed: connection lost')
  await openFloridaRegulations(page)

  await setControls(page, { connection: 'normal' })
  await page.getByRole('button', { name: 'Retry', exact: true }).click()
  await expect(page.getByText('Tailspot summary · Mar 1, 2031 edition')).toBeVisible()
  await expect(page.getByTestId('pdf-page-1')).toContainText('Florida')
})

test('Home and a saved PDF open while the server accepts and never answers', async ({ page }) => {
  await installFlorida(page)
  await page.route('**/manifest.json', () => {})
  await openApp(page, '/')

  await page.getByRole('button', { name: 'Regulations. Florida ready offline' }).click()
  await openFloridaRegulations(page)
  await expect(getPageIndicator(page)).toHaveText(/^Page 1 \//)
})

test('a missing file is reported in the viewer, and Re-download restores it', async ({ page }) => {
  await installFlorida(page)
  await deleteStoredFiles(page)
  await page.getByRole('button', { name: 'Open Florida Regulations' }).click()
  await expect(page.getByText('This document won’t open')).toBeVisible()

  await page.getByRole('button', { name: 'Re-download', exact: true }).click()
  await expect(page.getByTestId('pdf-page-1')).toContainText('Florida')
})

test('in airplane mode, "mangrove" leads to the gray snapper’s Florida page in two taps', async ({ page }) => {
  await installFlorida(page)
  await openApp(page, '/fish', { airplane: 'on' })
  await page.getByRole('searchbox', { name: 'Search fish' }).fill('mangrove')

  await page.getByRole('button', { name: /^Gray Snapper/ }).click()
  await page.getByRole('button', { name: 'Florida limits' }).click()

  const pageNumber = readManifest().documents.find(({ id }) => id === 'fl-regulations').speciesPages['gray-snapper']
  await expect(page.getByTestId(`pdf-page-${pageNumber}`)).toBeInViewport({ ratio: 0.5 })
  await expect(page.getByTestId(`pdf-page-${pageNumber}`)).toContainText(/Gray snapper/i)
})
