import { formatRecordWeight, formatSourceDate } from '../describeRecord'

test.each([
  [1046, '1,046 lb'],
  [52.3125, '52 lb 5 oz'],
  [1.2875, '1 lb 4.6 oz'],
  [69.99, '69.99 lb']
])('a record of %d lb reads "%s"', (weightLb, text) => {
  expect(formatRecordWeight(weightLb)).toBe(text)
})

test.each([
  ['2023-01-01', 'Jan 2023'],
  ['2018-10', 'Oct 2018'],
  ['2015', '2015'],
  [undefined, 'undated']
])('the source date %s reads "%s"', (sourceDate, text) => {
  expect(formatSourceDate(sourceDate)).toBe(text)
})
