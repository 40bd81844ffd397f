// Combining accents, and apostrophes, which do not end a word.
const IGNORED_CHARACTERS = /[\u0300-\u036f'’]/g

const WORD_PATTERN = /[a-z0-9]+/g

const PLURAL_RULES: [RegExp, string][] = [
  [/^(.{2,}[^s])s$/, '$1'],
  [/^(.+(?:s|sh|ch|x|o))es$/, '$1'],
  [/^(.{2,})ies$/, '$1y']
]

// A group's name that ends a compound word: "seatrout", "amberjack", "stingray", but not "gray".
const COMPOUND_WORD = /([a-z]{3})(trout|jack|ray)\b/gi

export function splitWords(text: string): string[] {
  return text.toLowerCase().normalize('NFD').replace(IGNORED_CHARACTERS, '').match(WORD_PATTERN) ?? []
}

/** Like `splitWords`, and also splits compound words, so that "ray" finds a stingray. */
export function splitNameWords(name: string): string[] {
  return splitWords(name.replace(COMPOUND_WORD, '$1 $2'))
}

/** Joins `words` into one term, followed by each singular form that its last word may have. */
export function listTermForms(words: string[]): string[] {
  const leadingWords = words.slice(0, -1).join('')
  const lastWord = words.at(-1) ?? ''
  const singularForms = PLURAL_RULES.map(([pattern, replacement]) => lastWord.replace(pattern, replacement))

  return [...new Set([lastWord, ...singularForms])].map(form => leadingWords + form)
}

function transposeAt(term: string, index: number): string {
  return term.slice(0, index) + term.charAt(index + 1) + term.charAt(index) + term.slice(index + 2)
}

export function listTranspositions(term: string): string[] {
  return Array.from({ length: term.length - 1 }, (_, index) => transposeAt(term, index))
}

/** True when one substitution, insertion, deletion or transposition makes `prefix` a prefix of `term`. */
export function isFuzzyPrefix(prefix: string, term: string): boolean {
  let index = 0
  while (index < prefix.length && prefix[index] === term[index]) index++
  const remainder = prefix.slice(index + 1)

  return (
    term.startsWith(remainder, index + 1) ||
    term.startsWith(remainder, index) ||
    term.startsWith(prefix.slice(index), index + 1) ||
    term.startsWith(transposeAt(prefix, index))
  )
}
