import { Mutex } from 'async-mutex'
import { createStore, type StoreApi } from 'zustand/vanilla'

import { INITIAL_LIBRARY_STATE, type LibraryRecords, type LibraryState } from './libraryState'
import type { DocumentFiles, LibraryRepository } from './ports'

export type LibraryStore = StoreApi<LibraryState> & {
  /** Reads the records unless they are loaded already. Rejects when the database or the directory is unusable. */
  loadRecords: () => Promise<void>
  /** Commits `change`, publishes it, and then deletes the files that no record names. Changes run one at a time. */
  changeRecords: (change: (records: LibraryRecords) => LibraryRecords) => Promise<void>
}

export function createLibraryStore(repository: LibraryRepository, files: DocumentFiles): LibraryStore {
  const store = createStore<LibraryState>(() => INITIAL_LIBRARY_STATE)
  const mutex = new Mutex()

  // The only way that a saved file is deleted. It follows the commit, so a crash can leave a file with no record,
  // which the next launch deletes, but never a record with no file.
  async function deleteUnreferencedFiles(): Promise<void> {
    const { savedDocuments, pendingDownloads } = store.getState().records
    const referencedNames = new Set([...savedDocuments, ...pendingDownloads].map(({ fileName }) => fileName))
    let usedBytes = 0
    try {
      for (const fileName of await files.listFileNames()) {
        if (referencedNames.has(fileName)) usedBytes += (await files.getFileSize(fileName)) ?? 0
        else await files.deleteFile(fileName)
      }
      store.setState({ usedBytes })
    } catch {
      // The change itself is committed, and the next change or launch repeats the cleanup.
    }
  }

  async function loadRecordsOnce(): Promise<void> {
    if (store.getState().loadStatus === 'loaded') return
    try {
      await files.prepareDirectory()
      store.setState({ records: await repository.loadRecords(), loadStatus: 'loaded' })
    } catch (error) {
      store.setState({ loadStatus: 'failed' })
      throw error
    }
    await deleteUnreferencedFiles()
  }

  return {
    ...store,
    loadRecords: () => mutex.runExclusive(loadRecordsOnce),
    changeRecords: change =>
      mutex.runExclusive(async () => {
        await loadRecordsOnce()
        const previous = store.getState().records
        const next = change(previous)
        if (next !== previous) {
          await repository.saveRecords(previous, next)
          store.setState({ records: next })
        }
        await deleteUnreferencedFiles()
      })
  }
}
