import { useEffect } from 'react'

import type { Species } from '@/domain/species/species'
import type { SpeciesSearchIndex, SpeciesSearchResult } from '@/domain/species/speciesSearch'
import { createSpeciesSearchIndex } from '@/infrastructure/search/createSpeciesSearchIndex'

import { useSpecies } from './bundledContent'

const BATCH_INTERVAL_MS = 32

// Keyed by the species array, so that every screen shares one index and refreshed content gets a new one.
const indexes = new WeakMap<Species[], SpeciesSearchIndex>()

function getSearchIndex(speciesList: Species[]): SpeciesSearchIndex {
  const index = indexes.get(speciesList) ?? createSpeciesSearchIndex(speciesList)
  indexes.set(speciesList, index)

  return index
}

/** Builds the index between frames, before the first keystroke needs it. */
export function useSpeciesSearch(query: string): SpeciesSearchResult[] {
  const index = getSearchIndex(useSpecies())

  useEffect(() => {
    const timer = setInterval(() => {
      if (!index.indexNextBatch()) clearInterval(timer)
    }, BATCH_INTERVAL_MS)

    return () => clearInterval(timer)
  }, [index])

  return index.searchSpecies(query)
}
