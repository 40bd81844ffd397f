import type { JurisdictionId } from './jurisdictions'
import type { ContentManifest, PublishedDocument } from './manifest'

/** A verified file, with the manifest entry that it was downloaded from (its date and species pages). */
export type SavedDocument = { edition: PublishedDocument; fileName: string }

/** `fileName` is unique to this download, so it can never overwrite a saved edition or a later download. */
export type PendingDownload = SavedDocument & { resumeData: string | null }

/** The persistent part of the library. */
export type LibraryRecords = {
  lastCheck: { manifest: ContentManifest; checkedAt: string } | null
  selectedIds: JurisdictionId[]
  savedDocuments: SavedDocument[]
  /** In queue order. */
  pendingDownloads: PendingDownload[]
}

export type DownloadFailure =
  { reason: 'connection' | 'timeout' | 'server' | 'verification' | 'write' } | { reason: 'storage'; freeBytes: number }

export type LibraryState = {
  loadStatus: 'loading' | 'loaded' | 'failed'
  records: LibraryRecords
  /** By file name. Not persisted, so a launch retries every pending download. */
  failures: Record<string, DownloadFailure>
  /** Saved files that failed their last verification. */
  damagedFileNames: string[]
  activeFileName: string | null
  /** Progress by file name. A completed file keeps its entry until the queue is empty. */
  bytesWritten: Record<string, number>
  usedBytes: number
  isOffline: boolean
  checkStatus: 'idle' | 'checking' | 'failed'
  /** True when the last successful check is over `STALE_AFTER_DAYS` old. */
  isStale: boolean
}

/** The state without its progress, which changes too often for whole screens to follow. */
export type LibrarySnapshot = Omit<LibraryState, 'bytesWritten'>

export const INITIAL_LIBRARY_STATE: LibraryState = {
  loadStatus: 'loading',
  records: { lastCheck: null, selectedIds: [], savedDocuments: [], pendingDownloads: [] },
  failures: {},
  damagedFileNames: [],
  activeFileName: null,
  bytesWritten: {},
  usedBytes: 0,
  isOffline: false,
  checkStatus: 'idle',
  isStale: false
}

export function getPublishedDocuments(records: LibraryRecords): PublishedDocument[] {
  return records.lastCheck?.manifest.documents ?? []
}

export function findByDocumentId<Item extends SavedDocument>(items: Item[], documentId: string): Item | undefined {
  return items.find(item => item.edition.id === documentId)
}
