import type { PublishedDocument } from './manifest'

/** Null unless `text` is a whole number from 1. Accepts surrounding spaces. */
export function parsePageNumber(text: string): number | null {
  return /^\s*0*[1-9]\d{0,5}\s*$/.test(text) ? Number(text) : null
}

/** The highest page that is known to exist before the file is opened. */
export function getLastKnownPage(edition: PublishedDocument): number {
  return Math.max(1, ...Object.values(edition.speciesPages ?? {}))
}
