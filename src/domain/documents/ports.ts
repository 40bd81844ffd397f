import type { LibraryRecords } from './libraryState'

/** The PDF directory. Every `fileName` is relative to it. */
export type DocumentFiles = {
  prepareDirectory: () => Promise<void>
  listFileNames: () => Promise<string[]>
  /** Null when the file is missing. */
  getFileSize: (fileName: string) => Promise<number | null>
  computeSha256: (fileName: string) => Promise<string>
  /** Resolves when the file is already missing. */
  deleteFile: (fileName: string) => Promise<void>
  /** Null when the system does not report it. */
  getFreeBytes: () => Promise<number | null>
}

export type TransferRequest = {
  url: string
  /** The transfer continues from the bytes already in this file, where the platform writes them there. */
  fileName: string
  /** What an earlier `pause` of the same URL returned. */
  resumeData: string | null
  /** `bytesWritten` includes the bytes of earlier transfers that this one continues. */
  onProgress: (bytesWritten: number) => void
}

export type TransferResult = { isComplete: true } | { isComplete: false; httpStatus: number | null }

export type Transfer = {
  /** Never rejects. Meaningless after `pause` or `cancel`, when it may stay pending. */
  result: Promise<TransferResult>
  /** Stops and keeps the received bytes. Resolves to resume data where the file does not hold them. Never rejects. */
  pause: () => Promise<string | null>
  /** Stops for good: the caller must not use `fileName` again. */
  cancel: () => void
}

export type DownloadTransport = { startTransfer: (request: TransferRequest) => Transfer }

export type LibraryRepository = {
  loadRecords: () => Promise<LibraryRecords>
  /** Writes the parts of `next` that differ from `previous`, in one transaction. */
  saveRecords: (previous: LibraryRecords, next: LibraryRecords) => Promise<void>
}
