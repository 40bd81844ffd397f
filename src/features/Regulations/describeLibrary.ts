import type { DownloadStatus, JurisdictionSummary } from '@/domain/documents/summarizeLibrary'

import { getShortName, joinNames } from './documentText'

// Longer lists of names would wrap Home's card onto a third line.
const MAX_NAME_COUNT = 3

export function hasReadableDocument({ documents }: JurisdictionSummary): boolean {
  return documents.some(({ saved, isDamaged }) => saved && !isDamaged)
}

/** The one line of Home's card: what needs attention, or else what is ready. */
export function describeLibrary(summaries: JurisdictionSummary[]): string {
  const findByStatus = (...statuses: DownloadStatus[]): JurisdictionSummary | undefined =>
    summaries.find(({ status }) => statuses.includes(status))

  const downloading = findByStatus('downloading') ?? findByStatus('queued')
  if (downloading) return `${downloading.hasUpdate ? 'Updating' : 'Downloading'} ${getShortName(downloading.id)}…`

  const failed = findByStatus('failed')
  if (failed) return `${getShortName(failed.id)} didn’t finish ${failed.hasUpdate ? 'updating' : 'downloading'}`

  const damaged = findByStatus('damaged')
  if (damaged) return `${getShortName(damaged.id)} needs a new download`

  const readyIds = summaries.filter(hasReadableDocument).map(({ id }) => id)
  if (readyIds.length > MAX_NAME_COUNT) return `${readyIds.length} of ${summaries.length} waters ready offline`
  if (readyIds.length > 0) return `${joinNames(readyIds)} ready offline`

  return findByStatus('waiting') ? 'Waiting for a connection' : 'Pick your waters before you go'
}
