import { writeTemporaryFile } from '@test/content/temporaryFiles'

import { describeLimit, getConfirmationReason } from '../describeLimit'
import { findPrimaryLimit, loadLimits } from '../limits'

const speciesById = new Map(['red-drum', 'black-drum'].map(id => [id, { id }]))

const DEFAULT_ROW = {
  section: 'Inshore',
  name: 'Red drum',
  species_ids: 'red-drum',
  members: '',
  zone: 'State waters',
  min_length_in: '18',
  max_length_in: '27',
  length_type: 'TL',
  daily_bag: '1',
  vessel_limit: '',
  aggregate: '',
  season: 'Open all year',
  harvest_prohibited: 'false',
  caution: '',
  rules: '',
  sources_differ: '',
  source_remarks: '',
  credit: 'FWC species pages',
  source_kind: 'agency',
  source_date: '2027-01-02',
  source: 'https://myfwc.com'
}

function loadRows(...changes) {
  const lines = [Object.keys(DEFAULT_ROW), ...changes.map(change => Object.values({ ...DEFAULT_ROW, ...change }))]
  return loadLimits(writeTemporaryFile('limits.csv', lines.map(cells => cells.join(',')).join('\n')), speciesById)
}

function describeRows(...changes) {
  return describeLimit(loadRows(...changes)[0].rows, 'FWC')
}

describe('loadLimits', () => {
  test.each([
    ['species_ids', ''],
    ['species_ids', 'red-drumm'],
    ['min_length_in', '18 in'],
    ['min_length_in', '0'],
    ['max_length_in', '17'],
    ['length_type', ''],
    ['length_type', 'SL'],
    ['daily_bag', '-1'],
    ['daily_bag', 'five'],
    ['harvest_prohibited', ''],
    ['source_date', '1/2/2027'],
    ['source_date', '2027-02-30'],
    ['credit', '']
  ])('refuses %s "%s" with its row and column', (column, value) => {
    expect(() => loadRows({ name: 'Other' }, { [column]: value })).toThrow(`limits.csv, row 3, column ${column}:`)
  })

  test('refuses a bag where harvest is prohibited', () => {
    expect(() => loadRows({ harvest_prohibited: 'true' })).toThrow('row 2, column daily_bag')
  })

  test('refuses two rows for one species and zone', () => {
    expect(() => loadRows({}, { daily_bag: '2' })).toThrow('row 3, column zone')
  })

  test('refuses zones of one name that list different species', () => {
    expect(() => loadRows({}, { zone: 'Panhandle', species_ids: 'black-drum' })).toThrow('row 3, column species_ids')
  })

  test('accepts a row that is marked as outside the guide', () => {
    expect(loadRows({ name: 'Blue crab', species_ids: 'outside-guide' })[0].species).toEqual([])
  })

  test('reads keywords in the case that a spreadsheet saves', () => {
    expect(loadRows({ harvest_prohibited: 'FALSE', length_type: 'tl', daily_bag: 'None' })).toEqual(
      loadRows({ daily_bag: 'none' })
    )
  })

  test("prefers a species' own limit to its group's", () => {
    const limits = loadRows({ name: 'Drums', species_ids: 'red-drum black-drum' }, {})

    expect(findPrimaryLimit(limits, speciesById.get('red-drum')).name).toBe('Red drum')
    expect(findPrimaryLimit(limits, speciesById.get('black-drum')).name).toBe('Drums')
  })
})

describe('describeLimit', () => {
  test.each([
    ['18', '27', { label: 'Slot size', value: '18–27 in', detail: 'total length' }],
    ['2.875', '', { label: 'Minimum size', value: '2⅞ in' }],
    ['12.3', 'none', { value: '12.3 in', detail: 'total length, no maximum' }],
    ['none', '12', { label: 'Maximum size', value: '12 in', detail: 'total length, no minimum' }],
    ['', '12', { label: 'Maximum size', detail: 'total length, minimum not confirmed' }],
    ['none', '', { value: 'No minimum' }],
    ['none', 'none', { value: 'No size limit' }],
    ['', 'none', { value: 'Size not confirmed: check FWC' }]
  ])('words a minimum of "%s" with a maximum of "%s"', (min_length_in, max_length_in, expected) => {
    expect(describeRows({ min_length_in, max_length_in }).shared.facts[0]).toMatchObject(expected)
  })

  test('an empty size, bag and season are not confirmed', () => {
    const { facts } = describeRows({ min_length_in: '', max_length_in: '', daily_bag: '', season: '' }).shared

    expect(facts.map(fact => fact.value)).toEqual([
      'Size not confirmed: check FWC',
      'Bag not confirmed: check FWC',
      'Season not confirmed: check FWC'
    ])
  })

  test('zones share what is equal and are merged where they are alike', () => {
    const { shared, variants } = describeRows(
      { zone: 'North', daily_bag: '2', rules: 'No gigs. | No nets.' },
      { zone: 'Middle', rules: 'No gigs.' },
      { zone: 'South', rules: 'No gigs.' }
    )

    expect(shared).toMatchObject({ facts: [{ kind: 'size' }, { kind: 'season' }], rules: ['No gigs.'] })
    expect(variants).toMatchObject([
      { zones: ['North'], facts: [{ value: '2' }], rules: ['No nets.'] },
      { zones: ['Middle', 'South'], facts: [{ value: '1' }], rules: [] }
    ])
  })

  test('a prohibition in one zone leaves no size or bag shared with it', () => {
    const { shared, variants } = describeRows({}, { zone: 'South', harvest_prohibited: 'true', daily_bag: '0' })

    expect(shared.facts).toEqual([])
    expect(variants[1].facts).toMatchObject([{ value: 'Harvest prohibited' }])
  })
})

test.each([
  ['secondary', '2026-11-23', 'second-hand source'],
  ['agency', '', 'undated source'],
  ['statute', '2024-12-31', 'source from 2024'],
  ['agency', '2025', undefined]
])('the confirmation reason of a source of kind %s dated "%s" is %s', (source_kind, source_date, reason) => {
  expect(getConfirmationReason(loadRows({ source_kind, source_date })[0].rows[0])).toBe(reason)
})
