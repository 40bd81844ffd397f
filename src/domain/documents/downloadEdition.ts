import type { ContentClient } from '../ports/contentClient'
import type { DownloadFailure, PendingDownload } from './libraryState'
import type { DocumentFiles, DownloadTransport } from './ports'
import { runTransfer } from './runTransfer'
import { verifyFile } from './verifyFile'

// Left free so that the database can still commit the download, and the user's own records.
export const STORAGE_RESERVE_BYTES = 5_000_000

const HTTP_RANGE_NOT_SATISFIABLE = 416

export type DownloadDependencies = {
  documentFiles: DocumentFiles
  downloadTransport: DownloadTransport
  contentClient: ContentClient
}

type DownloadOptions = { signal: AbortSignal; onProgress: (bytesWritten: number) => void }

export type DownloadOutcome =
  { type: 'verified' | 'cancelled' } | { type: 'failed'; failure: DownloadFailure; resumeData: string | null }

function createFailedOutcome(failure: DownloadFailure, resumeData: string | null = null): DownloadOutcome {
  return { type: 'failed', failure, resumeData }
}

async function findStorageFailure(files: DocumentFiles, download: PendingDownload): Promise<DownloadFailure | null> {
  const freeBytes = await files.getFreeBytes()
  const remainingBytes = download.edition.sizeBytes - ((await files.getFileSize(download.fileName)) ?? 0)
  const isLow = freeBytes !== null && freeBytes < remainingBytes + STORAGE_RESERVE_BYTES
  return isLow ? { reason: 'storage', freeBytes } : null
}

/** Brings `download.fileName` to a verified copy of its edition, continuing from earlier bytes where possible. */
export async function downloadEdition(
  dependencies: DownloadDependencies,
  download: PendingDownload,
  options: DownloadOptions
): Promise<DownloadOutcome> {
  const { documentFiles: files, downloadTransport, contentClient } = dependencies
  const { edition, fileName, resumeData } = download

  async function restartDownload(): Promise<DownloadOutcome> {
    await files.deleteFile(fileName)
    return downloadEdition(dependencies, { ...download, resumeData: null }, options)
  }

  const partialBytes = (await files.getFileSize(fileName)) ?? 0
  if (partialBytes >= edition.sizeBytes) {
    return (await verifyFile(files, download)) ? { type: 'verified' } : restartDownload()
  }

  const storageFailure = await findStorageFailure(files, download)
  if (storageFailure) return createFailedOutcome(storageFailure, resumeData)

  // A restart has neither partial bytes nor resume data, so it cannot restart again.
  const isResumed = partialBytes > 0 || resumeData !== null
  if (resumeData === null) options.onProgress(partialBytes)

  const outcome = await runTransfer(
    downloadTransport,
    { url: contentClient.resolveUrl(edition.remoteUrl), fileName, resumeData, onProgress: options.onProgress },
    { maxBytes: edition.sizeBytes, signal: options.signal }
  )

  switch (outcome.type) {
    case 'cancelled':
      return { type: 'cancelled' }
    case 'stalled':
      return createFailedOutcome({ reason: 'timeout' }, outcome.resumeData)
    case 'failed':
      // Resume data is spent by a failure, and may itself be the cause: iOS purges the temporary file behind it.
      if (resumeData !== null || (isResumed && outcome.httpStatus === HTTP_RANGE_NOT_SATISFIABLE)) {
        return restartDownload()
      }
      if (outcome.httpStatus !== null) return createFailedOutcome({ reason: 'server' })
      // A full disk and a lost connection reject alike; the free space tells them apart.
      return createFailedOutcome((await findStorageFailure(files, download)) ?? { reason: 'connection' })
    case 'complete':
    case 'oversized':
      if (await verifyFile(files, download)) return { type: 'verified' }
      if (isResumed) return restartDownload()
      await files.deleteFile(fileName)
      options.onProgress(0)
      return createFailedOutcome({ reason: 'verification' })
  }
}
