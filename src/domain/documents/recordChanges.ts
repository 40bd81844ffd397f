import type { JurisdictionId } from './jurisdictions'
import {
  findByDocumentId,
  getPublishedDocuments,
  type LibraryRecords,
  type PendingDownload,
  type SavedDocument
} from './libraryState'
import type { ContentManifest, PublishedDocument } from './manifest'

type CreateId = () => string

function createPendingDownload(edition: PublishedDocument, createId: CreateId): PendingDownload {
  return { edition, fileName: `${edition.id}-${edition.version}-${createId()}.pdf`, resumeData: null }
}

// Saved documents are keyed by id, so downloading such an edition would replace another jurisdiction's file.
function hasIdConflict({ savedDocuments }: LibraryRecords, { id, jurisdictionId }: PublishedDocument): boolean {
  return savedDocuments.some(({ edition }) => edition.id === id && edition.jurisdictionId !== jurisdictionId)
}

/** Queues the published documents of selected jurisdictions that match `isRequested` and are not queued yet. */
export function queueDocuments(
  records: LibraryRecords,
  isRequested: (edition: PublishedDocument) => boolean,
  createId: CreateId
): LibraryRecords {
  const addedDownloads = getPublishedDocuments(records)
    .filter(edition => records.selectedIds.includes(edition.jurisdictionId) && isRequested(edition))
    .filter(edition => !findByDocumentId(records.pendingDownloads, edition.id) && !hasIdConflict(records, edition))
    .map(edition => createPendingDownload(edition, createId))

  return { ...records, pendingDownloads: [...records.pendingDownloads, ...addedDownloads] }
}

function queueUnsavedDocuments(records: LibraryRecords, createId: CreateId): LibraryRecords {
  return queueDocuments(records, edition => !findByDocumentId(records.savedDocuments, edition.id), createId)
}

export function addJurisdiction(records: LibraryRecords, id: JurisdictionId, createId: CreateId): LibraryRecords {
  if (records.selectedIds.includes(id)) return records
  return queueUnsavedDocuments({ ...records, selectedIds: [...records.selectedIds, id] }, createId)
}

export function removeJurisdictions(records: LibraryRecords, ids: readonly JurisdictionId[]): LibraryRecords {
  const isKept = ({ edition }: SavedDocument): boolean => !ids.includes(edition.jurisdictionId)

  return {
    ...records,
    selectedIds: records.selectedIds.filter(id => !ids.includes(id)),
    savedDocuments: records.savedDocuments.filter(isKept),
    pendingDownloads: records.pendingDownloads.filter(isKept)
  }
}

export function findCurrentEdition(
  editions: PublishedDocument[],
  { id, jurisdictionId }: PublishedDocument
): PublishedDocument | undefined {
  return editions.find(edition => edition.id === id && edition.jurisdictionId === jurisdictionId)
}

/** Never removes a saved document. A pending download follows the published edition, from byte 0 if that changed. */
export function applyManifest(
  records: LibraryRecords,
  lastCheck: { manifest: ContentManifest; checkedAt: string },
  createId: CreateId
): LibraryRecords {
  const { documents } = lastCheck.manifest

  const savedDocuments = records.savedDocuments.map(saved => {
    const edition = findCurrentEdition(documents, saved.edition)
    // A publisher can correct the title or date of unchanged bytes.
    return edition?.sha256 === saved.edition.sha256 ? { ...saved, edition } : saved
  })

  const pendingDownloads = records.pendingDownloads.flatMap(download => {
    const edition = findCurrentEdition(documents, download.edition)
    if (!edition) return []
    const isUnchanged = edition.sha256 === download.edition.sha256 && edition.remoteUrl === download.edition.remoteUrl
    return [isUnchanged ? { ...download, edition } : createPendingDownload(edition, createId)]
  })

  return queueUnsavedDocuments({ ...records, lastCheck, savedDocuments, pendingDownloads }, createId)
}

/** Makes a verified download the saved edition. A download that left the queue meanwhile changes nothing. */
export function completeDownload(records: LibraryRecords, fileName: string): LibraryRecords {
  const download = records.pendingDownloads.find(pending => pending.fileName === fileName)
  if (!download) return records
  const { edition } = download

  return {
    ...records,
    savedDocuments: [...records.savedDocuments.filter(saved => saved.edition.id !== edition.id), { edition, fileName }],
    pendingDownloads: records.pendingDownloads.filter(pending => pending !== download)
  }
}

export function setResumeData(records: LibraryRecords, fileName: string, resumeData: string | null): LibraryRecords {
  return {
    ...records,
    pendingDownloads: records.pendingDownloads.map(download =>
      download.fileName === fileName ? { ...download, resumeData } : download
    )
  }
}

/** Drops the damaged documents of a jurisdiction that cannot be downloaded again. */
export function removeUnrecoverableDocuments(
  records: LibraryRecords,
  jurisdictionId: JurisdictionId,
  damagedFileNames: string[]
): LibraryRecords {
  const isUnrecoverable = ({ edition, fileName }: SavedDocument): boolean =>
    edition.jurisdictionId === jurisdictionId &&
    damagedFileNames.includes(fileName) &&
    !findCurrentEdition(getPublishedDocuments(records), edition)

  return { ...records, savedDocuments: records.savedDocuments.filter(saved => !isUnrecoverable(saved)) }
}
