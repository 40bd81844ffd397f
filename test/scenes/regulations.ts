import type { Page } from '@playwright/test'

import {
  checkForUpdates,
  deleteStoredFiles,
  downloadJurisdiction,
  getJurisdictionCard,
  openFloridaRegulations,
  publishDocuments,
  publishUpdate,
  readManifest,
  toggleJurisdiction
} from '../documents/regulationsPage'
import { openApp, setControls } from '../e2e/fixtures'
import type { Scene } from './scene'

const FORTY_DAYS_MS = 40 * 24 * 60 * 60 * 1000

function createScene(name: string, prepare: Scene['prepare'], controls?: Scene['controls']): Scene {
  return { name, path: '/regulations', controls, prepare }
}

/** A scene that starts with Florida downloaded. */
function createFloridaScene(name: string, prepare: (page: Page) => Promise<unknown>): Scene {
  return createScene(name, async page => {
    await downloadJurisdiction(page, 'FL')
    await prepare(page)
  })
}

async function findUpdate(page: Page): Promise<void> {
  await publishUpdate(page, 'fl-regulations')
  await checkForUpdates(page)
  await page.getByText('Update available').waitFor()
}

async function failUpdate(page: Page): Promise<void> {
  await findUpdate(page)
  await setControls(page, { connection: 'dropped' })
  await page.getByRole('button', { name: 'Update Florida' }).click()
  await page.getByText('Failed: connection lost').waitFor()
}

async function relaunchWhenStale(page: Page, path: string): Promise<void> {
  await page.clock.setSystemTime(Date.now() + FORTY_DAYS_MS)
  await openApp(page, path, { airplane: 'on' })
  await page
    .getByText(/No update check since/)
    .last()
    .waitFor()
}

export const scenes: Scene[] = [
  createScene('regulations-fresh', page => page.getByText(/^Last checked/).waitFor()),
  createScene(
    'regulations-waiting',
    async page => {
      await toggleJurisdiction(page, 'FL')
      await checkForUpdates(page)
      await page.getByText(/Couldn’t check/).waitFor()
    },
    { airplane: 'on' }
  ),
  createScene(
    'regulations-low-storage',
    async page => {
      await toggleJurisdiction(page, 'FL')
      await page.getByText(/^Free up/).waitFor()
    },
    { storage: 'low' }
  ),
  createScene('regulations-unsaved', page => toggleJurisdiction(page, 'FL'), { database: 'unwritable' }),
  createFloridaScene('regulations-mixed', async page => {
    await setControls(page, { connection: 'dropped' })
    await toggleJurisdiction(page, 'LA')
    await page.getByText('Failed: connection lost').waitFor()
    await setControls(page, { connection: 'slow' })
    await toggleJurisdiction(page, 'AL')
    await toggleJurisdiction(page, 'TX')
    await getJurisdictionCard(page, 'AL')
      .getByText(/Downloading [1-9]\d%/)
      .waitFor()
  }),
  createFloridaScene('regulations-update', findUpdate),
  createFloridaScene('regulations-update-failed', failUpdate),
  createFloridaScene('regulations-remove', page => toggleJurisdiction(page, 'FL')),
  createFloridaScene('regulations-damaged', async page => {
    await deleteStoredFiles(page)
    await page.reload()
    await page.getByText('Missing or damaged').waitFor()
  }),
  createFloridaScene('regulations-withdrawn', async page => {
    await publishDocuments(page, documents => documents.filter(({ id }) => id !== 'fl-records'))
    await checkForUpdates(page)
    await page.getByText('No longer published').waitFor()
  }),
  createFloridaScene('regulations-home-ready', async page => {
    await downloadJurisdiction(page, 'FED')
    await openApp(page, '/', { airplane: 'on' })
    await page.getByText('Florida and Federal ready offline').waitFor()
  }),
  createFloridaScene('regulations-home-update', async page => {
    await findUpdate(page)
    await openApp(page, '/')
    await page.getByText('New edition for Florida.').waitFor()
  }),
  createFloridaScene('regulations-home-stale', async page => {
    await findUpdate(page)
    await relaunchWhenStale(page, '/')
  }),
  createFloridaScene('regulations-species-limits', async page => {
    await downloadJurisdiction(page, 'TX')
    await downloadJurisdiction(page, 'FED')
    await openApp(page, '/species/bonefish')
    await page.getByRole('button', { name: 'Texas limits' }).waitFor()
  }),
  createFloridaScene('regulations-storage', async page => {
    await openApp(page, '/settings')
    await page.getByText('Florida regulations and records').scrollIntoViewIfNeeded()
  }),
  createFloridaScene('document', openFloridaRegulations),
  createFloridaScene('document-species-page', async page => {
    const { speciesPages } = readManifest().documents.find(({ id }) => id === 'fl-regulations') ?? {}
    await openApp(page, `/documents/fl-regulations?page=${speciesPages?.['red-drum']}`)
    await page.getByText('18–27 in').first().waitFor()
  }),
  createFloridaScene('document-go-to-page', async page => {
    await openFloridaRegulations(page)
    await page.getByRole('button', { name: /Go to a page/ }).click()
    await page.getByRole('textbox', { name: 'Page number' }).fill('999')
    await page.getByRole('button', { name: 'Go', exact: true }).click()
  }),
  createFloridaScene('document-stale', async page => {
    await findUpdate(page)
    await relaunchWhenStale(page, '/documents/fl-regulations')
    await page.getByTestId('pdf-page-1').locator('canvas').waitFor()
  }),
  createFloridaScene('document-updating', async page => {
    await findUpdate(page)
    await openFloridaRegulations(page)
    await setControls(page, { connection: 'slow' })
    await page.getByRole('button', { name: 'Update', exact: true }).click()
    await page
      .getByText(/Downloading [1-9]\d%/)
      .last()
      .waitFor()
  }),
  createFloridaScene('document-damaged', async page => {
    await deleteStoredFiles(page)
    await page.getByRole('button', { name: 'Open Florida Regulations' }).click()
    await page.getByText('This document won’t open').waitFor()
  }),
  { name: 'document-not-downloaded', path: '/documents/tx-regulations' }
]
