import speciesContent from '@assets/content/species.json'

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
    ['a word of a common name before another name', 'grunt', 'White Grunt'],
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
    ['the end of a compound word', 'ray', 'Southern Stingray'],
    ['an added "shark"', 'hammerhead shark', 'Great Hammerhead'],
    ['an added "fish"', 'wahoo fish', 'Wahoo'],
    ['a typo that spells a prefix of another name', 'silv snapper', 'Silk Snapper'],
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

  it('finds every shark for "shark"', () => {
    const sharkNames = speciesList.filter(species => species.category === 'shark').map(species => species.commonName)

    expect(searchNames('shark')).toEqual(expect.arrayContaining(sharkNames))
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

  it.each([
    ['substitution', (name, index) => `${name.slice(0, index)}z${name.slice(index + 1)}`],
    ['insertion', (name, index) => `${name.slice(0, index)}z${name.slice(index)}`],
    ['omission', (name, index) => name.slice(0, index) + name.slice(index + 1)],
    [
      'transposition',
      (name, index) => name.slice(0, index) + name.charAt(index + 1) + name[index] + name.slice(index + 2)
    ]
  ])('finds every species after any one %s in a common name of six letters or more', (_kind, createTypo) => {
    const misses = speciesList
      .map(species => species.commonName)
      .filter(name => name.length >= 6)
      .flatMap(name =>
        Array.from(name, (_, index) => createTypo(name, index)).filter(query => !searchNames(query).includes(name))
      )

    expect(misses).toEqual([])
  })
})

describe('indexNextBatch', () => {
  it('leaves the results unchanged when a search follows the first batch', () => {
    const index = createSpeciesSearchIndex(speciesList)
    index.indexNextBatch()

    expect(index.searchSpecies('s')).toEqual(searchSpecies('s'))
  })

  it('reports that nothing remains after a search', () => {
    const index = createSpeciesSearchIndex(speciesList)
    index.searchSpecies('s')

    expect(index.indexNextBatch()).toBe(false)
  })

  it('reports that more remains after the first batch', () => {
    expect(createSpeciesSearchIndex(speciesList).indexNextBatch()).toBe(true)
  })
})
