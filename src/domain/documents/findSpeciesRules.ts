import { JURISDICTION_IDS } from './jurisdictions'
import type { SavedDocument } from './libraryState'
import type { PublishedDocument } from './manifest'

/** `unlisted`: the edition's species map lacks the species. `unindexed`: the edition has no species map. */
export type SpeciesRule = {
  edition: PublishedDocument
  pageNumber: number
  coverage: 'listed' | 'unlisted' | 'unindexed'
}

function findRule(edition: PublishedDocument, speciesId: string): SpeciesRule {
  const pageNumber = edition.speciesPages?.[speciesId]
  if (pageNumber) return { edition, pageNumber, coverage: 'listed' }
  return { edition, pageNumber: 1, coverage: edition.speciesPages ? 'unlisted' : 'unindexed' }
}

/** One entry for each jurisdiction with saved regulations. Pages come from the saved edition, not the newest. */
export function findSpeciesRules(savedDocuments: SavedDocument[], speciesId: string): SpeciesRule[] {
  return JURISDICTION_IDS.flatMap(jurisdictionId => {
    const rules = savedDocuments
      .filter(({ edition }) => edition.jurisdictionId === jurisdictionId && edition.kind === 'regulations')
      .map(({ edition }) => findRule(edition, speciesId))
    return rules.find(rule => rule.coverage === 'listed') ?? rules.slice(0, 1)
  })
}
