import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { stringify } from 'yaml'

import { loadSpecies } from '../loadSpecies'

const MARK = { text: 'Wavy marks', x: 560, y: 270 }

const GAG = {
  commonName: 'Gag',
  scientificName: 'Mycteroperca microlepis',
  family: 'Epinephelidae',
  category: 'reef',
  description: 'A grouper.',
  habitat: 'Ledges.',
  foodValue: 5,
  foodNotes: 'Mild.',
  typicalLengthIn: { min: 20, max: 36 },
  bodyType: 'grouper',
  lengthType: 'total',
  protection: 'none',
  markPoints: [MARK, { text: 'White tail edge', x: 1130, y: 300 }]
}

const PAIR = { species: ['gag', 'scamp'], difference: 'Scamp has a ragged tail; gag does not.' }

let contentDirectory

function writeYaml(relativePath, value) {
  writeFileSync(path.join(contentDirectory, relativePath), stringify(value, { aliasDuplicateObjects: false }))
}

beforeEach(() => {
  contentDirectory = mkdtempSync(path.join(tmpdir(), 'species-'))
  mkdirSync(path.join(contentDirectory, 'species'))
  writeYaml('species/gag.yaml', GAG)
  writeYaml('species/scamp.yaml', { ...GAG, commonName: 'Scamp' })
  writeYaml('look-alikes.yaml', [PAIR])
})

afterEach(() => rmSync(contentDirectory, { recursive: true }))

describe('loadSpecies', () => {
  test('derives the id, the picture URLs, the summary texts and the divisor', () => {
    expect(loadSpecies(contentDirectory)[0]).toMatchObject({
      id: 'gag',
      illustrationUrl: 'illustrations/species/gag.webp',
      thumbUrl: 'illustrations/species/thumbnails/gag.webp',
      sizeRange: '20–36 in',
      marks: 'Wavy marks. White tail edge.',
      weightDivisor: 950,
      isWeightRough: false
    })
  })

  test('defaults otherNames and hazards to empty lists', () => {
    expect(loadSpecies(contentDirectory)[0]).toMatchObject({ otherNames: [], hazards: [] })
  })

  test('sorts by common name, not by id', () => {
    writeYaml('species/scamp.yaml', { ...GAG, commonName: 'Broomtail' })

    expect(loadSpecies(contentDirectory).map(species => species.id)).toEqual(['scamp', 'gag'])
  })

  test('lists a look-alike pair under both species', () => {
    expect(loadSpecies(contentDirectory).map(species => species.lookAlikes)).toEqual([
      [{ speciesId: 'scamp', difference: PAIR.difference }],
      [{ speciesId: 'gag', difference: PAIR.difference }]
    ])
  })

  test('ignores hidden files and files that are not YAML', () => {
    writeYaml('species/._gag.yaml', 'metadata')
    writeYaml('species/notes.txt', 'notes')

    expect(loadSpecies(contentDirectory)).toHaveLength(2)
  })

  test.each([
    ['one mark', { markPoints: [MARK] }, 'markPoints: expected 2 to 4 marks'],
    ['five marks', { markPoints: Array.from({ length: 5 }, () => MARK) }, 'markPoints: expected 2 to 4 marks'],
    ['x past the canvas', { markPoints: [MARK, { ...MARK, x: 1201 }] }, 'markPoints.1.x: the point is outside'],
    ['y past the canvas', { markPoints: [MARK, { ...MARK, y: 601 }] }, 'markPoints.1.y: the point is outside'],
    ['a negative y', { markPoints: [{ ...MARK, y: -1 }, MARK] }, 'markPoints.0.y: the point is outside'],
    ['an unknown body type', { bodyType: 'round' }, 'bodyType: '],
    ['a missing field', { habitat: undefined }, 'habitat: '],
    ['a misspelled key', { hazard: [] }, 'Unrecognized key: "hazard"'],
    ['a reversed length range', { typicalLengthIn: { min: 36, max: 20 } }, 'typicalLengthIn: expected min < max'],
    ['a food rating on a fully protected fish', { protection: 'everywhere' }, 'foodValue: expected 1']
  ])('refuses %s, naming the file and the field', (_description, overrides, expectedMessage) => {
    writeYaml('species/gag.yaml', { ...GAG, ...overrides })

    expect(() => loadSpecies(contentDirectory)).toThrow('gag.yaml, line')
    expect(() => loadSpecies(contentDirectory)).toThrow(expectedMessage)
  })

  test.each([
    ['an unknown id', ['gag', 'scampi'], '1.species.1: unknown species id "scampi"'],
    ['one id twice', ['gag', 'gag'], '1.species: expected two different ids'],
    ['the ids of an earlier pair', ['scamp', 'gag'], '1.species: gag and scamp are already paired']
  ])('refuses a look-alike pair with %s', (_description, species, expectedMessage) => {
    writeYaml('look-alikes.yaml', [PAIR, { ...PAIR, species }])

    expect(() => loadSpecies(contentDirectory)).toThrow('look-alikes.yaml, line')
    expect(() => loadSpecies(contentDirectory)).toThrow(expectedMessage)
  })

  test.each(['Red Hind.yaml', 'red-hind.yml'])('refuses the file name "%s"', fileName => {
    writeYaml(`species/${fileName}`, GAG)

    expect(() => loadSpecies(contentDirectory)).toThrow(`${fileName}: expected the file name <id>.yaml`)
  })
})
