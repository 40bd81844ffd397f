import speciesContent from '@assets/content/species.json'
import fc from 'fast-check'

import { createSpeciesSearchIndex } from '../createSpeciesSearchIndex'

const speciesList = speciesContent.items
const { searchSpecies } = createSpeciesSearchIndex([...speciesList].reverse())
const searchNames = query => searchSpecies(query).map(({ species }) => species.commonName)

describe('searchSpecies', () => {
  it.each(['', '   '])('returns every species A–Z for the blank query "%s"', query => {
    expect(searchNames(query)).toEqual(
      speciesList.map(species => species.commonName).sort(new Intl.Collator('en').compare)
    )
  })

  it.each([
    ['another name', 'redfish', 'Red Drum'],
    ['another name', 'ling', 'Cobia'],
    ['another name', 'mangrove', 'Gray Snapper'],
    ['a whole name before a prefix', 'speck', 'Spotted Seatrout'],
    ['a common name before another name', 'gray snapper', 'Gray Snapper'],
    ['a scientific name', 'Sciaenops ocellatus', 'Red Drum'],
    ['upper case', 'COBIA', 'Cobia'],
    ['a prefix', 'sheeps', 'Sheepshead'],
    ['an unfinished second word', 'red s', 'Red Snapper'],
    ['stray spaces', '  red   fish ', 'Red Drum'],
    ['a missing space', 'kingmackerel', 'King Mackerel'],
    ['a missing hyphen', 'mahimahi', 'Dolphinfish'],
    ['an added hyphen', 'red-drum', 'Red Drum'],
    ['an accent', 'sábalo', 'Tarpon'],
    ['a typographic apostrophe', 'sailor’s choice', 'Pinfish'],
    ['a plural in -s', 'specks', 'Spotted Seatrout'],
    ['a plural in -es', 'redfishes', 'Red Drum'],
    ['a plural in -ies', 'red porgies', 'Red Porgy'],
    ['reordered words', 'snapper red', 'Red Snapper'],
    ['words from two names', 'speckled seatrout', 'Spotted Seatrout'],
    ['a substitution', 'tarpin', 'Tarpon'],
    ['an omission', 'red snaper', 'Red Snapper'],
    ['an insertion', 'cobbia', 'Cobia'],
    ['a transposition', 'redfsih', 'Red Drum'],
    ['a typo in the first letter', 'vobia', 'Cobia'],
    ['a typo in an unfinished word', 'barac', 'Great Barracuda']
  ])('ranks first by %s: "%s" finds %s', (_kind, query, expected) => {
    expect(searchNames(query)[0]).toBe(expected)
  })

  it('finds both kingfishes for "whiting"', () => {
    expect(searchNames('whiting')).toEqual(['Gulf Kingfish', 'Southern Kingfish'])
  })

  it('lists the seatrouts before other fish nicknamed trout', () => {
    expect(searchNames('trout').slice(0, 3)).toEqual(['Spotted Seatrout', 'Sand Seatrout', 'Silver Seatrout'])
  })

  it('leaves out fuzzy matches when there is an exact one', () => {
    expect(searchNames('ling')).toEqual(['Cobia'])
  })

  it.each([
    ['redfish', 'redfish'],
    ['redfsih', 'redfish'],
    ['red drum', null],
    ['king', null],
    ['sciaenops', null]
  ])('reports for "%s" the matched name %s', (query, expected) => {
    expect(searchSpecies(query)[0].matchedName).toBe(expected)
  })

  it.each(['xyzzy', '???', '(.*', '🐟', 'constructor', 'snapper '.repeat(10_000)])(
    'finds nothing for query %#',
    query => {
      expect(searchSpecies(query)).toEqual([])
    }
  )

  it('ranks every species first for its common name', () => {
    expect(speciesList.filter(({ commonName }) => searchNames(commonName)[0] !== commonName)).toEqual([])
  })

  it('finds every species by each of its other names', () => {
    const misses = speciesList.flatMap(({ commonName, otherNames }) =>
      otherNames.filter(name => !searchNames(name).includes(commonName))
    )

    expect(misses).toEqual([])
  })

  it('finds a species after any one substitution in its common name', () => {
    const longNames = speciesList.map(species => species.commonName).filter(name => name.length >= 6)
    fc.assert(
      fc.property(fc.constantFrom(...longNames), fc.nat(), (name, seed) => {
        const index = seed % name.length

        return searchNames(`${name.slice(0, index)}z${name.slice(index + 1)}`).includes(name)
      }),
      { seed: 1, numRuns: 500 }
    )
  })
})
