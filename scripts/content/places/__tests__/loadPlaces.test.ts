import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { placeSchema } from '@/domain/places/place'

import { loadPlaces } from '../loadPlaces'

const ROW = {
  id: 'p1',
  type: 'boat_ramp',
  name: 'Ramp',
  lat: '30.3',
  lng: '-87.5',
  state: 'AL',
  area: 'Lillian',
  water_body: '',
  water_type: '',
  access: '',
  lane_count: '',
  has_fee: '',
  note: '',
  is_type_inferred: '',
  source_id: 'usgs_ramps'
}

const directory = mkdtempSync(path.join(tmpdir(), 'places-'))
afterAll(() => rmSync(directory, { recursive: true }))

function loadRows(...rows) {
  const lines = [Object.keys(ROW), ...rows.map(row => Object.values({ ...ROW, ...row }))]
  writeFileSync(path.join(directory, 'places.csv'), lines.map(cells => `"${cells.join('","')}"`).join('\n'))
  return loadPlaces(directory)
}

describe('loadPlaces', () => {
  it('loads the whole published table as valid places', () => {
    expect(placeSchema.array().parse(loadPlaces('content')).length).toBeGreaterThan(1300)
  })

  it.each([
    [
      { water_body: 'Mobile Bay', lane_count: '2', has_fee: 'TRUE', note: 'No parking.' },
      'Mobile Bay. 2 lanes. Fee charged. No parking.'
    ],
    [{ lane_count: '1', has_fee: 'false' }, '1 lane. No fee.'],
    [{ access: 'semi_private' }, 'Call ahead.'],
    [{ is_type_inferred: 'true' }, 'Call ahead.'],
    [{}, '']
  ])('builds the note of %j', (row, note) => expect(loadRows(row)[0].note).toBe(note))

  it('marks fresh water', () => expect(loadRows({ water_type: 'Fresh' })[0].isFreshwater).toBe(true))

  it('sorts by name, ignoring case and counting numbers', () => {
    const rows = ['Bay', 'alva', '11th St', '4th St'].map((name, index) => ({ id: `p${index}`, name }))
    expect(loadRows(...rows).map(place => place.name)).toEqual(['4th St', '11th St', 'alva', 'Bay'])
  })

  it('names both rows of a repeated id', () => expect(() => loadRows({}, {})).toThrow(/row 3, column id.*row 2/))

  it('refuses a longitude without its minus sign', () => expect(() => loadRows({ lng: '87.5' })).toThrow('column lng'))

  it('refuses a source without a credit', () =>
    expect(() => loadRows({ source_id: 'other' })).toThrow('column source_id'))
})
