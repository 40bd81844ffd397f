import { parseSeason } from '../parseSeason'

test('a closure over the new year becomes two spans', () => {
  expect(parseSeason('Closed Dec 1–end of Feb and May 1–Aug 31')).toEqual({
    areSpansOpen: false,
    spans: [
      { start: 11, end: 12 },
      { start: 0, end: 2 },
      { start: 4, end: 8 }
    ]
  })
})

test('a range inside one month includes its last day', () => {
  expect(parseSeason('Open Nov 16–30')).toEqual({ areSpansOpen: true, spans: [{ start: 10.5, end: 11 }] })
})

test.each([
  '',
  'Closed until Sep 1, 2027',
  'Closed Feb 1–Mar 31 beyond 20 fathoms',
  'Closed Jan 1–May 31; closing date set each year',
  'Open Aug 6–Mar 31, plus a late-July sport season',
  'Closed Apr 1–31'
])('"%s" gets no calendar', text => {
  expect(parseSeason(text)).toBeUndefined()
})
