import { readFileSync } from 'node:fs'

import type { Locator, Page } from '@playwright/test'

import type { JurisdictionId } from '@/domain/documents/jurisdictions'
import { JURISDICTION_NAMES } from '@/domain/documents/jurisdictions'
import type { ContentManifest, PublishedDocument } from '@/domain/documents/manifest'

import { computeSha256 } from './testEditions'

const CONTENT_DIRECTORY = 'dist/content'
const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' }

export function readManifest(): ContentManifest {
  return JSON.parse(readFileSync(`${CONTENT_DIRECTORY}/manifest.json`, 'utf8'))
}

export function getJurisdictionCard(page: Page, id: JurisdictionId): Locator {
  return page.getByTestId(`jurisdiction-${id}`)
}

export async function toggleJurisdiction(page: Page, id: JurisdictionId): Promise<void> {
  await page.getByRole('checkbox', { name: JURISDICTION_NAMES[id] }).click({ position: { x: 28, y: 28 } })
}

export async function downloadJurisdiction(page: Page, id: JurisdictionId): Promise<void> {
  await toggleJurisdiction(page, id)
  await getJurisdictionCard(page, id)
    .getByText(/^Ready · /)
    .waitFor()
}

export async function openFloridaRegulations(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Open Florida Regulations' }).click()
  await page.getByTestId('pdf-page-1').getByText('Florida').first().waitFor()
}

export async function checkForUpdates(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Check for updates' }).click()
}

/** Answers this page's manifest requests with the next content version, whose documents `changeDocuments` returns. */
export async function publishDocuments(
  page: Page,
  changeDocuments: (documents: PublishedDocument[]) => PublishedDocument[]
): Promise<void> {
  const manifest = readManifest()
  const json = {
    ...manifest,
    contentVersion: manifest.contentVersion + 1,
    documents: changeDocuments(manifest.documents)
  }
  await page.route('**/manifest.json', route => route.fulfill({ json, headers: CORS_HEADERS }))
}

/** Publishes a Mar 1, 2031 edition of a document: the same pages, with a comment appended to change the hash. */
export async function publishUpdate(page: Page, documentId: string): Promise<void> {
  const current = readManifest().documents.find(({ id }) => id === documentId)
  const body = Buffer.concat([readFileSync(`${CONTENT_DIRECTORY}/${current?.remoteUrl}`), Buffer.from('% next\n')])
  const remoteUrl = `documents/${documentId}-next.pdf`
  const changes = {
    remoteUrl,
    version: 'next',
    editionDate: '2031-03-01',
    sizeBytes: body.length,
    sha256: computeSha256(body)
  }

  await page.route(`**/${remoteUrl}`, route => {
    const offset = Number(/\d+/.exec(route.request().headers().range ?? '0')?.[0])
    return route.fulfill({ status: offset > 0 ? 206 : 200, body: body.subarray(offset), headers: CORS_HEADERS })
  })
  await publishDocuments(page, documents =>
    documents.map(edition => (edition.id === documentId ? { ...edition, ...changes } : edition))
  )
}

/** Deletes the preview's PDFs without changing the app's records. */
export async function deleteStoredFiles(page: Page): Promise<void> {
  await page.evaluate(
    () =>
      new Promise(resolve => {
        const request = indexedDB.open('tailspot-documents')
        request.onsuccess = () => {
          request.result.transaction('files', 'readwrite').objectStore('files').clear().onsuccess = resolve
        }
      })
  )
}
