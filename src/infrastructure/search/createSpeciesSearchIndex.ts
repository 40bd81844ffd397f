import type { Species } from '@/domain/species/species'
import type { SpeciesSearchIndex, SpeciesSearchResult } from '@/domain/species/speciesSearch'

import {
  addSpeciesNames,
  createNameIndex,
  findExactMatches,
  findFuzzyMatches,
  findMisspelledCommonNames,
  type NameIndex,
  type NameMatches
} from './nameIndex'
import { splitWords } from './searchTerms'

// About three times the longest name. A longer query matches nothing and is not tokenized.
const MAX_QUERY_LENGTH = 100

// About a quarter of a frame's work.
const INDEX_BATCH_SIZE = 60

function sortByCommonName(speciesList: Species[]): { species: Species; sortKey: string }[] {
  return speciesList
    .map(species => ({ species, sortKey: splitWords(species.commonName).join(' ') }))
    .sort((first, second) => Number(first.sortKey > second.sortKey) - Number(first.sortKey < second.sortKey))
}

function intersectMatches(words: string[], findWordMatches: (word: string) => NameMatches): NameMatches {
  const [firstWord = '', ...otherWords] = new Set(words)
  const matches = findWordMatches(firstWord)

  for (const word of otherWords) {
    if (matches.size === 0) break
    const wordMatches = findWordMatches(word)
    matches.forEach((match, speciesIndex) => {
      const wordMatch = wordMatches.get(speciesIndex)
      if (!wordMatch) {
        matches.delete(speciesIndex)
        return
      }
      match.rank += wordMatch.rank
      if (match.isCommonNameMatch && !wordMatch.isCommonNameMatch) {
        match.isCommonNameMatch = false
        match.otherName = wordMatch.otherName
      }
    })
  }

  return matches
}

/** Runs the strategies in order and returns the first non-empty result, so fuzzy matches never dilute exact ones. */
function findFirstMatches(strategies: (() => NameMatches)[]): NameMatches {
  for (const findMatches of strategies) {
    const matches = findMatches()
    if (matches.size > 0) return matches
  }

  return new Map()
}

function findQueryMatches(index: NameIndex, words: string[]): NameMatches {
  const findWordMatches = (word: string): NameMatches =>
    findFirstMatches([() => findExactMatches(index, [word]), () => findFuzzyMatches(index, [word])])
  if (words.length === 1) return intersectMatches(words, findWordMatches)

  function findUnorderedMatches(): NameMatches {
    const matches = intersectMatches(words, word => findExactMatches(index, [word]))

    // A typo can spell a prefix of another name: "silv snapper" matches "silver snapper", but means Silk Snapper.
    return matches.size === 0 ? matches : new Map([...matches, ...findMisspelledCommonNames(index, words)])
  }

  return findFirstMatches([
    () => findExactMatches(index, words),
    findUnorderedMatches,
    () => findFuzzyMatches(index, words),
    () => intersectMatches(words, findWordMatches),
    // As in "tuna fish".
    () => (words.at(-1) === 'fish' ? findQueryMatches(index, words.slice(0, -1)) : new Map())
  ])
}

export function createSpeciesSearchIndex(speciesList: Species[]): SpeciesSearchIndex {
  const entries = sortByCommonName(speciesList)
  const sortedSpecies = entries.map(({ species }) => species)
  const allResults = sortedSpecies.map(species => ({ species, matchedName: null }))
  const index = createNameIndex()
  let indexedCount = 0

  function indexSpecies(count: number): void {
    for (const species of sortedSpecies.slice(indexedCount, indexedCount + count)) {
      addSpeciesNames(index, species, indexedCount++)
    }
  }

  function indexNextBatch(): boolean {
    indexSpecies(INDEX_BATCH_SIZE)

    return indexedCount < sortedSpecies.length
  }

  function searchSpecies(query: string): SpeciesSearchResult[] {
    const trimmedQuery = query.trim()
    if (trimmedQuery === '') return allResults
    const words = trimmedQuery.length > MAX_QUERY_LENGTH ? [] : splitWords(trimmedQuery)
    if (words.length === 0) return []

    indexSpecies(Infinity)
    const matches = findQueryMatches(index, words)
    const phrase = words.join(' ')

    // A bucket sort by rank keeps the A–Z order within each rank.
    const resultsByRank: SpeciesSearchResult[][] = []
    entries.forEach(({ species, sortKey }, speciesIndex) => {
      const match = matches.get(speciesIndex)
      if (!match) return
      // Within a rank, a common name that contains the phrase comes first: "grunt" lists White Grunt before Pigfish.
      const results = (resultsByRank[2 * match.rank + (sortKey.includes(phrase) ? 0 : 1)] ??= [])
      results.push({ species, matchedName: match.isCommonNameMatch ? null : match.otherName })
    })

    return resultsByRank.flat()
  }

  return { searchSpecies, indexNextBatch }
}
