import { JURISDICTION_NAMES } from '../documents/jurisdictions'
import { findNearby } from './findNearby'
import type { Coordinates } from './geodesy'
import { GULF_STATES, PLACE_TYPE_IDS, type Place } from './place'

/** A place, or a spot, which has no `area`, `state` or `typeId`. */
type SearchableItem = Pick<Place, 'name' | 'note' | 'lat' | 'lng'> & Partial<Pick<Place, 'area' | 'state' | 'typeId'>>

export type NamedPosition = Coordinates & { name: string }

export type ItemSearchResult<Item> = {
  /** Nearest to `town` first, or else in the given order. */
  matches: Item[]
  /** The town that the query starts with, if its name is unambiguous. */
  town: NamedPosition | null
}

// Outside Florida most rows name only their county, so a town also matches by distance.
const TOWN_RADIUS_MI = 25

// Longer than any name with its area. A longer query matches nothing and is not tokenized.
const MAX_QUERY_LENGTH = 200

// Combining accents and apostrophes.
const IGNORED_CHARACTERS = /[\u0300-\u036f'‘’]/g

const WORD_SEPARATORS = /[\s.,;:/&()"“”\u2010-\u2015-]+/

// Both spellings occur in the table, and a user types either.
const ABBREVIATIONS = new Map([
  ['saint', 'st'],
  ['ft', 'fort'],
  ['hwy', 'highway']
])

// Keyed by the items array, so that only the first keystroke normalizes the texts.
const searchTextCache = new WeakMap<SearchableItem[], string[]>()

function normalizeText(text: string): string {
  return text.toLowerCase().normalize('NFD').replace(IGNORED_CHARACTERS, '')
}

function splitWords(text: string): string[] {
  return normalizeText(text).split(WORD_SEPARATORS).filter(Boolean)
}

function expandWord(word: string): string {
  return ABBREVIATIONS.get(word) ?? word
}

function getSearchTexts(items: SearchableItem[]): string[] {
  const texts =
    searchTextCache.get(items) ??
    items.map(({ name, note, area }) => normalizeText(area ? `${name} ${note} ${area}` : `${name} ${note}`))
  searchTextCache.set(items, texts)

  return texts
}

function createWordMatcher(word: string, isLastWord: boolean): (item: SearchableItem, text: string) => boolean {
  // As a substring, a final "la" or "al" would match most rows of the other states.
  const stateCode = isLastWord && GULF_STATES.find(code => code.toLowerCase() === word)
  if (stateCode) return ({ state }, text) => (state ? state === stateCode : text.includes(word))

  const alternative = expandWord(word)
  const categories = new Set<string | undefined>([
    ...GULF_STATES.filter(code => JURISDICTION_NAMES[code].toLowerCase().startsWith(word)),
    ...PLACE_TYPE_IDS.filter(typeId => typeId.includes(word))
  ])

  return ({ state, typeId }, text) =>
    text.includes(word) || text.includes(alternative) || categories.has(state) || categories.has(typeId)
}

function filterByWords<Item extends SearchableItem>(items: Item[], words: string[]): Item[] {
  const texts = getSearchTexts(items)
  const matchers = words.map((word, index) => createWordMatcher(word, index === words.length - 1))

  return items.filter((item, index) => matchers.every(isMatch => isMatch(item, texts[index] as string)))
}

/** The towns with the longest name that `words` starts with. There are two Venices and two Freeports. */
function findLeadingTowns(towns: NamedPosition[], words: string[]): { towns: NamedPosition[]; wordCount: number } {
  const phrase = `${words.map(expandWord).join(' ')} `
  const candidates = towns
    .filter(town => town.name.charAt(0).toLowerCase() === phrase.charAt(0))
    .map(town => ({ town, nameWords: splitWords(town.name) }))
    .filter(({ nameWords }) => phrase.startsWith(`${nameWords.join(' ')} `))
  const wordCount = Math.max(0, ...candidates.map(({ nameWords }) => nameWords.length))

  return {
    wordCount,
    towns: candidates.filter(({ nameWords }) => nameWords.length === wordCount).map(({ town }) => town)
  }
}

/**
 * Finds the items whose name, note, area, state or type contains every word of `query`. If `query` starts with one of
 * `towns`, an item near that town needs only the remaining words. Returns null when `query` has no words.
 */
export function searchItems<Item extends SearchableItem>(
  items: Item[],
  query: string,
  towns: NamedPosition[]
): ItemSearchResult<Item> | null {
  if (query.length > MAX_QUERY_LENGTH) return { matches: [], town: null }
  const words = splitWords(query)
  if (words.length === 0) return null

  const textMatches = filterByWords(items, words)
  const leading = findLeadingTowns(towns, words)
  if (leading.wordCount === 0) return { matches: textMatches, town: null }

  const candidates = filterByWords(items, words.slice(leading.wordCount))
  const groups = leading.towns
    .map(town => ({ town, nearbyItems: findNearby(candidates, town, TOWN_RADIUS_MI) }))
    .filter(({ nearbyItems }) => nearbyItems.length > 0)
  const matchSet = new Set(textMatches.concat(...groups.map(({ nearbyItems }) => nearbyItems)))
  const town = groups.length === 1 ? (groups[0]?.town ?? null) : null

  return {
    town,
    matches: town ? findNearby([...matchSet], town, Infinity) : items.filter(item => matchSet.has(item))
  }
}
