import type { StoreApi } from 'zustand/vanilla'

import type { AppLifecycle, Connectivity, Unsubscribe } from '../ports/device'
import { createDownloadQueue } from './createDownloadQueue'
import { createLibraryStore } from './createLibraryStore'
import { createUpdateChecker, type CheckResult, type UpdateCheckerDependencies } from './createUpdateChecker'
import type { DownloadDependencies } from './downloadEdition'
import { JURISDICTION_IDS, type JurisdictionId } from './jurisdictions'
import { findByDocumentId, type LibraryState, type SavedDocument } from './libraryState'
import type { PublishedDocument } from './manifest'
import type { LibraryRepository } from './ports'
import { addJurisdiction, queueDocuments, removeJurisdictions, removeUnrecoverableDocuments } from './recordChanges'
import { verifyFile } from './verifyFile'

export type LibraryDependencies = DownloadDependencies &
  UpdateCheckerDependencies & {
    repository: LibraryRepository
    connectivity: Connectivity
    appLifecycle: AppLifecycle
  }

/** The commands that return `Promise<void>` reject, and change nothing, when the database write fails. */
export type DocumentLibrary = {
  store: Pick<StoreApi<LibraryState>, 'getState' | 'getInitialState' | 'subscribe'>
  /** Starts the launch work and follows the connection and the foreground. Awaits nothing. */
  startSync: () => Unsubscribe
  /** Loads the records, checks for updates and verifies the saved files. A failure shows in `loadStatus`. */
  loadLibrary: () => void
  selectJurisdiction: (id: JurisdictionId) => Promise<void>
  deselectJurisdiction: (id: JurisdictionId) => Promise<void>
  clearDownloads: () => Promise<void>
  /** Retry, Update and Re-download: fetches whatever is failed, outdated or damaged in the jurisdiction. */
  refreshJurisdiction: (id: JurisdictionId) => Promise<void>
  /** Downloads the published edition of one document, even if the saved file verifies. */
  redownloadDocument: (documentId: string) => Promise<void>
  checkForUpdates: () => Promise<CheckResult>
  /** Verifies the file's size and hash, and records the result in `damagedFileNames`. */
  verifyDocument: (saved: SavedDocument) => Promise<boolean>
}

export function createDocumentLibrary(dependencies: LibraryDependencies): DocumentLibrary {
  const { repository, documentFiles, connectivity, appLifecycle } = dependencies
  const { createId } = dependencies.idGenerator
  const store = createLibraryStore(repository, documentFiles)
  const { checkForUpdates, checkIfDue } = createUpdateChecker(dependencies, store)
  const queue = createDownloadQueue({ ...dependencies, store, onEditionMismatch: () => void checkForUpdates() })

  async function verifyDocument(saved: SavedDocument): Promise<boolean> {
    const isIntact = await verifyFile(documentFiles, saved)
    const { damagedFileNames } = store.getState()
    if (isIntact === damagedFileNames.includes(saved.fileName)) {
      const otherNames = damagedFileNames.filter(fileName => fileName !== saved.fileName)
      store.setState({ damagedFileNames: isIntact ? otherNames : [...otherNames, saved.fileName] })
    }
    return isIntact
  }

  async function verifySavedDocuments(): Promise<void> {
    for (const saved of store.getState().records.savedDocuments) await verifyDocument(saved)
  }

  // A transient read error also marks a file as damaged, and must not lead to its deletion.
  async function reverifyDamagedDocuments(): Promise<void> {
    const { records, damagedFileNames } = store.getState()
    for (const saved of records.savedDocuments) {
      if (damagedFileNames.includes(saved.fileName)) await verifyDocument(saved)
    }
  }

  function loadLibrary(): void {
    // Damage is found at launch, while the user may still have a connection to repair it.
    store.loadRecords().then(verifySavedDocuments, () => {})
    void checkForUpdates()
  }

  function fetchMissingManifest(): void {
    if (!store.getState().records.lastCheck) void checkForUpdates()
  }

  function handleConnectivityChange(): void {
    const isOffline = connectivity.isOffline()
    if (isOffline === store.getState().isOffline) return
    store.setState({ isOffline })
    if (!isOffline) void checkIfDue()
  }

  function handleForeground(): void {
    // Android may have cut the connection in the background, or the user may have left to free up space.
    if (!connectivity.isOffline()) queue.retryDownloads(({ fileName }) => fileName in store.getState().failures)
    void checkIfDue()
  }

  function isOutdatedOrDamaged(edition: PublishedDocument): boolean {
    const { records, damagedFileNames } = store.getState()
    const saved = findByDocumentId(records.savedDocuments, edition.id)
    return saved?.edition.sha256 !== edition.sha256 || damagedFileNames.includes(saved.fileName)
  }

  return {
    store,
    loadLibrary,
    checkForUpdates,
    verifyDocument,

    startSync() {
      store.setState({ isOffline: connectivity.isOffline() })
      const subscriptions = [
        connectivity.subscribe(handleConnectivityChange),
        appLifecycle.subscribeToForeground(handleForeground),
        queue.startQueue()
      ]
      loadLibrary()
      return () => subscriptions.forEach(unsubscribe => unsubscribe())
    },

    async selectJurisdiction(id) {
      await store.changeRecords(records => addJurisdiction(records, id, createId))
      fetchMissingManifest()
    },

    deselectJurisdiction: id => store.changeRecords(records => removeJurisdictions(records, [id])),

    clearDownloads: () => store.changeRecords(records => removeJurisdictions(records, JURISDICTION_IDS)),

    async refreshJurisdiction(id) {
      // Before queueing, so that only a repeated request is forced: a new one waits while there is no connection.
      queue.retryDownloads(({ edition }) => edition.jurisdictionId === id)
      await reverifyDamagedDocuments()
      await store.changeRecords(records =>
        queueDocuments(
          removeUnrecoverableDocuments(records, id, store.getState().damagedFileNames),
          edition => edition.jurisdictionId === id && isOutdatedOrDamaged(edition),
          createId
        )
      )
      fetchMissingManifest()
    },

    async redownloadDocument(documentId) {
      queue.retryDownloads(({ edition }) => edition.id === documentId)
      await store.changeRecords(records => queueDocuments(records, edition => edition.id === documentId, createId))
    }
  }
}
