import dayjs from 'dayjs'

import { JURISDICTION_NAMES, type JurisdictionId } from '@/domain/documents/jurisdictions'
import type { DownloadFailure } from '@/domain/documents/libraryState'
import type { PublishedDocument } from '@/domain/documents/manifest'
import type { DownloadSummary } from '@/domain/documents/summarizeLibrary'

export const REFERENCE_NOTICE = 'For reference only. The official agency text prevails.'

// Fits one line of a 320 pt screen.
export const COMPACT_REFERENCE_NOTICE = 'Reference only. Official agency text prevails.'

const ORIGIN_LABELS: Record<PublishedDocument['origin'], string> = {
  summary: 'Tailspot summary',
  agency: 'Agency document'
}

export const FAILURE_LABELS: Record<DownloadFailure['reason'], string> = {
  connection: 'Failed: connection lost',
  timeout: 'Failed: timed out',
  server: 'Failed: server problem',
  verification: 'Failed: bad download',
  write: 'Failed: couldn’t save',
  storage: 'Failed: storage full'
}

/** What to do about a failure, where Retry alone may not be enough. */
export function getFailureAdvice({ failure, neededBytes }: DownloadSummary): string | null {
  switch (failure?.reason) {
    case 'storage':
      return `Free up ${formatBytes(neededBytes)} of space and retry.`
    case 'write':
      return 'Free up some space and retry.'
    case 'verification':
      return 'If this Wi-Fi has a sign-in page, sign in and retry.'
    default:
      return null
  }
}

/** Decimal units, as the phones' storage settings use. Rounds up, so that freeing the stated space is enough. */
export function formatBytes(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / 1000)
  return kilobytes < 1000 ? `${kilobytes} KB` : `${(Math.ceil(kilobytes / 100) / 10).toFixed(1)} MB`
}

/** dayjs reads a date without a time as local, so an edition date is the same day in every time zone. */
export function formatDate(isoDate: string): string {
  return dayjs(isoDate).format('MMM D, YYYY')
}

/** "Tailspot summary · Jul 1, 2026". */
export function describeEdition({ origin, editionDate }: PublishedDocument): string {
  return `${ORIGIN_LABELS[origin]} · ${formatDate(editionDate)}`
}

export function formatLastCheck(checkedAt: string | undefined): string {
  return checkedAt
    ? `Last checked ${dayjs(checkedAt).format('MMM D, YYYY [at] h:mm A')}`
    : 'Not checked for updates yet'
}

export function getShortName(id: JurisdictionId): string {
  return id === 'FED' ? 'Federal' : JURISDICTION_NAMES[id]
}

/** "Florida", "Florida and Federal", "Florida, Alabama and Federal". */
export function joinNames(ids: JurisdictionId[]): string {
  const names = ids.map(getShortName)
  return names.length < 2 ? names.join('') : `${names.slice(0, -1).join(', ')} and ${names.at(-1)}`
}

/** "Florida regulations". */
export function getDocumentName({ jurisdictionId, kind }: PublishedDocument): string {
  return `${getShortName(jurisdictionId)} ${kind}`
}
