import { randomUUID } from 'node:crypto'

import {
  createDocumentLibrary,
  type DocumentLibrary,
  type LibraryDependencies
} from '@/domain/documents/createDocumentLibrary'
import type { JurisdictionId } from '@/domain/documents/jurisdictions'
import {
  findDocumentSummary,
  summarizeJurisdiction,
  type DocumentSummary,
  type JurisdictionSummary
} from '@/domain/documents/summarizeLibrary'
import type { SqlExecutor } from '@/domain/ports/database'
import { createDatabase } from '@/infrastructure/database/createDatabase'
import { createLibraryRepository } from '@/infrastructure/documents/createLibraryRepository'

import {
  createFakeAppLifecycle,
  createFakeConnectivity,
  type FakeAppLifecycle,
  type FakeConnectivity
} from '../fakeDevice'

/** What outlives the app's process. */
export type Phone = Pick<LibraryDependencies, 'documentFiles' | 'downloadTransport' | 'contentClient'> &
  Partial<Pick<LibraryDependencies, 'clock' | 'onManifestAccepted'>> & { connection: SqlExecutor }

export type LibraryProcess = DocumentLibrary & {
  connectivity: FakeConnectivity
  appLifecycle: FakeAppLifecycle
  getJurisdiction: (id: JurisdictionId) => JurisdictionSummary
  getDocument: (documentId: string) => DocumentSummary | null
  /** Kills the process when it is about to make its `stepCount + 1`th further file or database call. */
  killAfterSteps: (stepCount: number) => void
  isKilled: () => boolean
}

/** Starts the library as the app's launch does. A transaction that a killed process left open is rolled back. */
export async function launchLibrary(phone: Phone, { isOffline = false } = {}): Promise<LibraryProcess> {
  await phone.connection.runStatement('ROLLBACK').catch(() => {})
  let remainingStepCount = Infinity

  function makeKillable<Port extends object>(port: Port): Port {
    return new Proxy(port, {
      get:
        (target, name) =>
        (...parameters: unknown[]) =>
          remainingStepCount-- > 0
            ? Reflect.apply(Reflect.get(target, name) as () => unknown, target, parameters)
            : new Promise(() => {})
    })
  }

  const { runStatement, getRows } = makeKillable(phone.connection)
  const connectivity = createFakeConnectivity()
  const appLifecycle = createFakeAppLifecycle()
  connectivity.setOffline(isOffline)

  const library = createDocumentLibrary({
    clock: { getNow: () => new Date() },
    onManifestAccepted: async () => {},
    ...phone,
    documentFiles: makeKillable(phone.documentFiles),
    repository: createLibraryRepository(createDatabase(async () => ({ runStatement, getRows }))),
    idGenerator: { createId: randomUUID },
    connectivity,
    appLifecycle
  })
  library.startSync()

  return {
    ...library,
    connectivity,
    appLifecycle,
    getJurisdiction: id => summarizeJurisdiction(library.store.getState(), id),
    getDocument: documentId => findDocumentSummary(library.store.getState(), documentId),
    killAfterSteps: stepCount => (remainingStepCount = stepCount),
    isKilled: () => remainingStepCount < 0
  }
}
