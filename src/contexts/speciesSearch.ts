import type { Species } from '@/domain/species/species'
import type { SpeciesSearchIndex, SpeciesSearchResult } from '@/domain/species/speciesSearch'
import { createSpeciesSearchIndex } from '@/infrastructure/search/createSpeciesSearchIndex'

import { useSpecies } from './bundledContent'

// Keyed by the species array, so that every screen shares one index and refreshed content gets a new one.
const indexes = new WeakMap<Species[], SpeciesSearchIndex>()

function getSearchIndex(speciesList: Species[]): SpeciesSearchIndex {
  const index = indexes.get(speciesList) ?? createSpeciesSearchIndex(speciesList)
  indexes.set(speciesList, index)

  return index
}

export function useSpeciesSearch(query: string): SpeciesSearchResult[] {
  return getSearchIndex(useSpecies()).searchSpecies(query)
}
