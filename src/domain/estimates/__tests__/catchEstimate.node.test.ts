import { GENERIC_SPECIES } from '../../weight/weighedSpecies'
import { createEstimate, getEstimateSpecies, reviseEstimate } from '../catchEstimate'

const dependencies = {
  idGenerator: { createId: () => 'id-1' },
  clock: { getNow: () => new Date('2027-01-10T12:00:00Z') }
}
const gag = { ...GENERIC_SPECIES, id: 'gag', commonName: 'Gag', weightDivisor: 950 }
const weighing = { species: gag, lengthIn: 30, girthIn: 20 }
const estimate = createEstimate(dependencies, weighing)

describe('createEstimate', () => {
  it('records the weight, the species and the time', () => {
    expect(estimate).toMatchObject({ speciesName: 'Gag', weightLb: 12.6, createdAt: '2027-01-10T12:00:00.000Z' })
  })

  it('rejects a girth over the length', () => {
    expect(() => createEstimate(dependencies, { ...weighing, girthIn: 40 })).toThrow('girthIn (40)')
  })
})

describe('reviseEstimate', () => {
  const refreshedWeighing = { ...weighing, species: { ...gag, weightDivisor: 800 } }

  it('keeps the weight when only the note changes, even after the divisor has changed', () => {
    expect(reviseEstimate(estimate, refreshedWeighing, ' Jetty ')).toEqual({ ...estimate, note: 'Jetty' })
  })

  it('recalculates with the current divisor when a measurement changes', () => {
    expect(reviseEstimate(estimate, { ...refreshedWeighing, lengthIn: 32 }, '').weightLb).toBe(16)
  })

  it('recalculates when the species changes', () => {
    expect(reviseEstimate(estimate, { ...weighing, species: GENERIC_SPECIES }, '')).toMatchObject({
      speciesId: 'generic',
      weightLb: 15
    })
  })

  it('accepts a note of 500 characters', () => {
    expect(reviseEstimate(estimate, weighing, 'a'.repeat(500)).note).toHaveLength(500)
  })

  it('rejects a note of 501 characters', () => {
    expect(() => reviseEstimate(estimate, weighing, 'a'.repeat(501))).toThrow('500 characters')
  })
})

describe('getEstimateSpecies', () => {
  it('prefers the current content', () => {
    expect(getEstimateSpecies(estimate, [{ ...gag, commonName: 'Gag Grouper' }]).commonName).toBe('Gag Grouper')
  })

  it('uses the stored name and divisor of a species that has left the content', () => {
    expect(getEstimateSpecies(estimate, [])).toEqual(gag)
  })
})
