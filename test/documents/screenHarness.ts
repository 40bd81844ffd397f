import { fireEvent, screen, within } from 'expo-router/testing-library'

import type { JurisdictionId } from '@/domain/documents/jurisdictions'
import type { ContentManifest } from '@/domain/documents/manifest'
import { createLibraryRepository } from '@/infrastructure/documents/createLibraryRepository'
import { INITIAL_LIBRARY_STATE } from '@/domain/documents/libraryState'

import { createTestServices, type TestServices } from '../createTestServices'
import { advanceTime } from '../renderApp'
import { completeTransfers, createFakeContentClient, type FakeContentClient } from './createFakePhone'
import { createManifest, getEditionBytes } from './testEditions'

export type ScreenServices = TestServices & { contentClient: FakeContentClient }

type Installation = { savedIds?: JurisdictionId[]; manifest?: ContentManifest; checkedAt?: Date }

/** A phone whose server publishes `manifest`, with the documents of `savedIds` already downloaded from it. */
export async function createScreenServices({
  savedIds = [],
  manifest = createManifest(),
  checkedAt = new Date()
}: Installation = {}): Promise<ScreenServices> {
  const services = { ...(await createTestServices()), contentClient: createFakeContentClient() }
  services.contentClient.manifest = manifest
  if (savedIds.length === 0) return services

  const savedDocuments = manifest.documents
    .filter(edition => savedIds.includes(edition.jurisdictionId))
    .map(edition => ({ edition, fileName: edition.remoteUrl }))
  for (const { fileName } of savedDocuments) services.documentFiles.contents.set(fileName, getEditionBytes(fileName))
  await createLibraryRepository(services.database).saveRecords(INITIAL_LIBRARY_STATE.records, {
    lastCheck: { manifest, checkedAt: checkedAt.toISOString() },
    selectedIds: savedIds,
    savedDocuments,
    pendingDownloads: []
  })
  return services
}

export function getCard(id: JurisdictionId): ReturnType<typeof within> {
  return within(screen.getByTestId(`jurisdiction-${id}`))
}

export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }))
  await advanceTime(100)
}

export async function finishDownloads({ downloadTransport }: ScreenServices): Promise<void> {
  await completeTransfers(downloadTransport, () => advanceTime(10))
  await advanceTime(10)
}
