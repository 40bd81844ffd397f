import type { LibraryStore } from './createLibraryStore'
import { downloadEdition, type DownloadDependencies } from './downloadEdition'
import type { DownloadFailure, PendingDownload } from './libraryState'
import { completeDownload, setResumeData } from './recordChanges'

export type DownloadQueue = {
  /** Runs pending downloads, one at a time, until the returned function is called. */
  startQueue: () => () => void
  /** Requeues the matching downloads, and attempts them even if the system reports no connection. */
  retryDownloads: (isMatch: (download: PendingDownload) => boolean) => void
}

type QueueDependencies = DownloadDependencies & {
  store: LibraryStore
  /** Called when a failure suggests that the server now publishes another edition. */
  onEditionMismatch: () => void
}

export function createDownloadQueue(dependencies: QueueDependencies): DownloadQueue {
  const { store, onEditionMismatch } = dependencies
  const forcedFileNames = new Set<string>()
  let activeDownload: { fileName: string; controller: AbortController } | null = null
  let isStarted = false

  async function attemptDownload(download: PendingDownload, signal: AbortSignal): Promise<DownloadFailure | null> {
    const { fileName } = download
    const outcome = await downloadEdition(dependencies, download, {
      signal,
      onProgress: byteCount =>
        store.setState(state => ({ bytesWritten: { ...state.bytesWritten, [fileName]: byteCount } }))
    })

    if (outcome.type === 'failed') {
      // A full disk can refuse this write too. That costs the resume data only, and must not hide the real failure.
      await store.changeRecords(records => setResumeData(records, fileName, outcome.resumeData)).catch(() => {})
      return outcome.failure
    }
    // After a cancellation the records stay as they are, and the cleanup deletes what the transfer wrote last.
    await store.changeRecords(records => (outcome.type === 'verified' ? completeDownload(records, fileName) : records))
    return null
  }

  async function runDownload(download: PendingDownload): Promise<void> {
    const { fileName } = download
    const controller = new AbortController()
    activeDownload = { fileName, controller }
    forcedFileNames.delete(fileName)
    store.setState({ activeFileName: fileName })

    const failure = await attemptDownload(download, controller.signal).catch((): DownloadFailure => ({
      reason: 'write'
    }))

    activeDownload = null
    store.setState(({ failures, bytesWritten, records }) => ({
      activeFileName: null,
      bytesWritten: records.pendingDownloads.length > 0 ? bytesWritten : {},
      failures: failure ? { ...failures, [fileName]: failure } : failures
    }))
    if (failure?.reason === 'server' || failure?.reason === 'verification') onEditionMismatch()
  }

  function advanceQueue(): void {
    const { records, failures, isOffline } = store.getState()
    if (activeDownload) {
      const { fileName, controller } = activeDownload
      if (!records.pendingDownloads.some(download => download.fileName === fileName)) controller.abort()
      return
    }
    const nextDownload = records.pendingDownloads.find(
      ({ fileName }) => !failures[fileName] && (!isOffline || forcedFileNames.has(fileName))
    )
    if (nextDownload && isStarted) void runDownload(nextDownload)
  }

  store.subscribe(advanceQueue)

  return {
    startQueue() {
      isStarted = true
      advanceQueue()
      return () => {
        isStarted = false
      }
    },

    retryDownloads(isMatch) {
      const { records, failures } = store.getState()
      const remainingFailures = { ...failures }
      for (const { fileName } of records.pendingDownloads.filter(isMatch)) {
        forcedFileNames.add(fileName)
        delete remainingFailures[fileName]
      }
      store.setState({ failures: remainingFailures })
    }
  }
}
