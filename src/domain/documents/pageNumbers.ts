import type { PublishedDocument } from './manifest'

/** Null unless `text` is a whole number from 1. Accepts surrounding spaces. */
export function parsePageNumber(text: string): number | null {
  return /^\s*0*[1-9]\d{0,5}\s*$/.test(text) ? Number(text) : null
}

/** The highest page that is known to exist before the file is opened. */
export function getLastKnownPage(edition: PublishedDocument): number {
  return Math.max(1, ...Object.values(edition.speciesPages ?? {}))
}

/** The page of `next` that holds the species on `pageNumber` of `previous`, or 1 when there is no single such page. */
export function findCorrespondingPage(
  previous: PublishedDocument,
  next: PublishedDocument,
  pageNumber: number
): number {
  if (previous.sha256 === next.sha256) return pageNumber
  const [nextPage = 1, ...otherPages] = new Set(
    Object.entries(previous.speciesPages ?? {})
      .filter(([, speciesPage]) => speciesPage === pageNumber)
      .map(([speciesId]) => next.speciesPages?.[speciesId])
  )
  return otherPages.length === 0 ? nextPage : 1
}
