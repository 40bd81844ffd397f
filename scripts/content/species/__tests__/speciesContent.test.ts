import { loadSpecies } from '../loadSpecies'

const speciesList = loadSpecies('content')

function getSpecies(id) {
  return speciesList.find(species => species.id === id)
}

function listProse(species) {
  return [species.description, species.habitat, species.foodNotes, ...species.hazards.map(hazard => hazard.text)]
}

function splitSentences(text) {
  return text.split(/(?<=[.!?])\s+/)
}

function listIds(predicate) {
  return speciesList.filter(predicate).map(species => species.id)
}

describe('the species accounts', () => {
  test('there are 120, with distinct common and scientific names', () => {
    expect(speciesList).toHaveLength(120)
    expect(new Set(speciesList.map(species => species.commonName)).size).toBe(120)
    expect(new Set(speciesList.map(species => species.scientificName)).size).toBe(120)
  })

  test('no sentence is used twice', () => {
    const sentences = speciesList.flatMap(listProse).flatMap(splitSentences)

    expect(sentences.filter((sentence, index) => sentences.indexOf(sentence) !== index)).toEqual([])
  })

  test('every description has two or three sentences', () => {
    expect(listIds(species => ![2, 3].includes(splitSentences(species.description).length))).toEqual([])
  })

  test('no text has a unit of length, weight or depth, which would ignore the units setting', () => {
    const unitPattern =
      /\d\s*(in|ft|lbs?|oz|[ck]?m|kg)\b|\b(inch(es)?|foot|feet|pounds?|ounces?|fathoms?|miles?|\w*meters?|\w*grams?)\b/i
    const texts = speciesList.flatMap(species => [
      ...listProse(species),
      species.marks,
      ...species.lookAlikes.map(lookAlike => lookAlike.difference)
    ])

    expect(texts.filter(text => unitPattern.test(text))).toEqual([])
  })

  test('every mark has at most 60 characters', () => {
    expect(listIds(species => species.markPoints.some(mark => mark.text.length > 60))).toEqual([])
  })

  test.each([
    ['redfish', ['red-drum']],
    ['ling', ['cobia']],
    ['speck', ['spotted-seatrout']],
    ['mangrove', ['gray-snapper']],
    ['whiting', ['gulf-kingfish', 'southern-kingfish']]
  ])('"%s" is another name of %j', (otherName, expectedIds) => {
    expect(listIds(species => species.otherNames.includes(otherName))).toEqual(expectedIds)
  })
})

describe('look-alikes', () => {
  test.each([
    ['king-mackerel', 'spanish-mackerel'],
    ['gag', 'black-grouper'],
    ['greater-amberjack', 'lesser-amberjack'],
    ['greater-amberjack', 'almaco-jack'],
    ['greater-amberjack', 'banded-rudderfish'],
    ['lesser-amberjack', 'almaco-jack'],
    ['lesser-amberjack', 'banded-rudderfish'],
    ['almaco-jack', 'banded-rudderfish'],
    ['blacktip-shark', 'spinner-shark'],
    ['gulf-flounder', 'southern-flounder']
  ])('%s and %s list each other', (firstId, secondId) => {
    expect(getSpecies(firstId).lookAlikes.map(lookAlike => lookAlike.speciesId)).toContain(secondId)
    expect(getSpecies(secondId).lookAlikes.map(lookAlike => lookAlike.speciesId)).toContain(firstId)
  })

  test('no species has more than four', () => {
    expect(listIds(species => species.lookAlikes.length > 4)).toEqual([])
  })

  test('every difference names the species that it is shown on', () => {
    const isUnnamed = species => {
      const name = species.commonName.replace('Atlantic ', '').toLowerCase()
      return species.lookAlikes.some(lookAlike => !lookAlike.difference.toLowerCase().includes(name))
    }

    expect(listIds(isUnnamed)).toEqual([])
  })
})

describe('protection and hazards', () => {
  test('a fish that may be kept nowhere says "release it" and has no eating advice', () => {
    const protectedSpecies = speciesList.filter(species => species.protection === 'everywhere')

    expect(protectedSpecies.map(species => species.id)).toContain('smalltooth-sawfish')
    for (const species of protectedSpecies) {
      expect(species.description).toMatch(/release it/i)
      expect(species.hazards.map(hazard => hazard.kind)).not.toContain('eating')
    }
  })

  test('a fish that is protected in some waters refers to the regulations', () => {
    expect(getSpecies('lemon-shark').protection).toBe('someWaters')
    expect(listIds(species => species.protection === 'someWaters' && !/regulations/.test(species.description))).toEqual(
      []
    )
  })

  test.each([
    ['red-lionfish', 'handling', /venomous/],
    ['hardhead-catfish', 'handling', /venomous/],
    ['great-barracuda', 'eating', /ciguatera/],
    ['king-mackerel', 'eating', /mercury/i],
    ['alligator-gar', 'eating', /roe/]
  ])('%s has a hazard of kind %s that matches %s', (id, kind, pattern) => {
    expect(getSpecies(id).hazards).toContainEqual({ kind, text: expect.stringMatching(pattern) })
  })
})

describe('the weight formula', () => {
  test.each([
    ['red-drum', 800, 'total'],
    ['king-mackerel', 900, 'fork'],
    ['wahoo', 800, 'fork'],
    ['blackfin-tuna', 750, 'fork'],
    ['yellowfin-tuna', 800, 'fork'],
    ['red-snapper', 850, 'total'],
    ['gag', 950, 'total'],
    ['sheepshead', 1100, 'total'],
    ['blue-marlin', 800, 'lowerJawFork']
  ])('%s has the divisor %d and takes %s length', (id, weightDivisor, lengthType) => {
    expect(getSpecies(id)).toMatchObject({ weightDivisor, lengthType })
  })

  test('only flounders, the stingray and the sawfish have a rough weight', () => {
    expect(listIds(species => species.isWeightRough)).toEqual([
      'gulf-flounder',
      'smalltooth-sawfish',
      'southern-flounder',
      'southern-stingray'
    ])
  })
})
