import { spotFormSchema } from '../spot'

const values = { name: 'Reef', type: 'fishing', note: '', lat: '29,5', lng: '87 12 W' }

function listInvalidFields(overrides) {
  return spotFormSchema.safeParse({ ...values, ...overrides }).error?.issues.map(issue => issue.path[0]) ?? []
}

describe('spotFormSchema', () => {
  it('trims text and converts coordinates', () => {
    expect(spotFormSchema.parse({ ...values, name: ' Reef ' })).toEqual({ ...values, lat: 29.5, lng: -87.2 })
  })

  it('accepts text at the limits', () =>
    expect(listInvalidFields({ name: ` ${'a'.repeat(60)} `, note: 'a'.repeat(500) })).toEqual([]))

  it('refuses text past the limits', () =>
    expect(listInvalidFields({ name: 'a'.repeat(61), note: 'a'.repeat(501) })).toEqual(['name', 'note']))

  it('counts an emoji as one character', () => expect(listInvalidFields({ name: '🐟'.repeat(60) })).toEqual([]))

  it('reports every empty field at once', () =>
    expect(listInvalidFields({ name: '  ', lat: '', lng: '' })).toEqual(['name', 'lat', 'lng']))
})
