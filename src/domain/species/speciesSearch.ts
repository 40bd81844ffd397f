import type { Species } from './species'

export type SpeciesSearchResult = {
  species: Species
  /** The entry of `otherNames` that matched; null when the common name matched, or only the scientific name. */
  matchedName: string | null
}

export type SpeciesSearchIndex = {
  /** Best match first, then A–Z. A blank `query` returns every species, A–Z. */
  searchSpecies: (query: string) => SpeciesSearchResult[]
  /** Does part of the work that the first search would do. Returns true while more remains. */
  indexNextBatch: () => boolean
}
