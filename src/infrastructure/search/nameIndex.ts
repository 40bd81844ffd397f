import SearchableMap from 'minisearch/SearchableMap'

import type { Species } from '@/domain/species/species'

import { isFuzzyPrefix, listTermForms, listTranspositions, splitNameWords } from './searchTerms'

// Lower ranks sort first. A match's rank is the sum of one value from each table.
const TERM_RANKS = { wholeName: 0, wholeWords: 3, prefix: 6 }
const NAME_RANKS = { common: 0, other: 1, scientific: 2 }

// Shorter terms are within one edit of too many names.
const MIN_FUZZY_LENGTH = 3
const MIN_FUZZY_PREFIX_LENGTH = 5

type Posting = { speciesIndex: number; name: string; nameRank: number; isWholeName: boolean }

export type NameIndex = SearchableMap<Posting[]>

type NameMatch = { rank: number; otherName: string | null; isCommonNameMatch: boolean }

/** Keyed by the `speciesIndex` given to `addSpeciesNames`. */
export type NameMatches = Map<number, NameMatch>

/** Uses MiniSearch's radix tree directly: names need fixed ranks, not BM25 scores. */
export function createNameIndex(): NameIndex {
  return new SearchableMap()
}

/**
 * Indexes every run of consecutive words without separators ("red", "reddrum", "drum"), so that spaces and hyphens
 * in a query never matter.
 */
export function addSpeciesNames(index: NameIndex, species: Species, speciesIndex: number): void {
  function addName(name: string, nameRank: number): void {
    const words = splitNameWords(name)
    for (let start = 0; start < words.length; start++) {
      let term = ''
      for (let end = start; end < words.length; end++) {
        term += words[end]
        index
          .fetch(term, () => [])
          .push({ speciesIndex, name, nameRank, isWholeName: end - start + 1 === words.length })
      }
    }
  }

  addName(species.commonName, NAME_RANKS.common)
  // "Great Hammerhead" does not contain the word that anglers add to it.
  if (species.category === 'shark' && !/shark/i.test(species.commonName)) {
    addName(`${species.commonName} shark`, NAME_RANKS.common)
  }
  species.otherNames.forEach(name => addName(name, NAME_RANKS.other))
  addName(species.scientificName, NAME_RANKS.scientific)
}

function addMatches(matches: NameMatches, postings: Posting[] | undefined, isPrefix: boolean): void {
  for (const { speciesIndex, name, nameRank, isWholeName } of postings ?? []) {
    const wordsRank = isWholeName ? TERM_RANKS.wholeName : TERM_RANKS.wholeWords
    const rank = (isPrefix ? TERM_RANKS.prefix : wordsRank) + nameRank
    let match = matches.get(speciesIndex)
    if (!match) {
      match = { rank: Infinity, otherName: null, isCommonNameMatch: false }
      matches.set(speciesIndex, match)
    }
    if (rank < match.rank) {
      match.rank = rank
      match.otherName = nameRank === NAME_RANKS.other ? name : null
    }
    match.isCommonNameMatch ||= nameRank === NAME_RANKS.common
  }
}

/** Matches the phrase `words` as typed, as a plural, and as a prefix. */
export function findExactMatches(index: NameIndex, words: string[]): NameMatches {
  const matches: NameMatches = new Map()
  for (const form of listTermForms(words)) addMatches(matches, index.get(form), false)
  for (const postings of index.atPrefix(words.join('')).values()) addMatches(matches, postings, true)

  return matches
}

/** Matches the phrase `words` within one edit. A transposition counts as one, although its Levenshtein distance is two. */
export function findFuzzyMatches(index: NameIndex, words: string[]): NameMatches {
  const term = words.join('')
  const matches: NameMatches = new Map()
  if (term.length < MIN_FUZZY_LENGTH) return matches

  for (const form of listTermForms(words)) {
    for (const [postings] of index.fuzzyGet(form, 1).values()) addMatches(matches, postings, false)
    for (const transposition of listTranspositions(form)) addMatches(matches, index.get(transposition), false)
  }
  if (term.length >= MIN_FUZZY_PREFIX_LENGTH) {
    // Trusting the first two letters of an unfinished word keeps the scanned subtree small.
    for (const [candidate, postings] of index.atPrefix(term.slice(0, 2))) {
      if (isFuzzyPrefix(term, candidate)) addMatches(matches, postings, true)
    }
  }

  return matches
}

/** The fuzzy matches of a whole common name. */
export function findMisspelledCommonNames(index: NameIndex, words: string[]): NameMatches {
  const matches = [...findFuzzyMatches(index, words)]

  return new Map(matches.filter(([, { rank }]) => rank === TERM_RANKS.wholeName + NAME_RANKS.common))
}
