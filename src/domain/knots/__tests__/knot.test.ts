import knotContent from '@assets/content/knots.json'
import { KNOT_IMAGES } from '@assets/illustrations/knots'

import { groupKnotsByJob, LINE_TYPES, suitsLine } from '../knot'

const knots = knotContent.items
const listIds = groups => groups.map(group => [group.job, group.knots.map(knot => knot.id)])

test('the eight knots are grouped by job', () => {
  expect(listIds(groupKnotsByJob(knots))).toEqual([
    ['lineToHook', ['improved-clinch', 'palomar', 'uni', 'snell']],
    ['lineToLine', ['double-uni', 'surgeons']],
    ['loop', ['non-slip-loop', 'dropper-loop']]
  ])
})

test('the Palomar, uni and double uni suit braid', () => {
  expect(knots.filter(knot => suitsLine(knot, 'braid')).map(knot => knot.id)).toEqual(['palomar', 'uni', 'double-uni'])
})

test.each(knots)('$name has four to six described steps, and ends on the finished knot', ({ steps }) => {
  expect([4, 5, 6]).toContain(steps.filter(step => step.caption && step.imageDescription).length)
  expect(steps.at(-1).imageDescription).toMatch(/^The finished knot/)
})

test('every length in inches and strength in pounds is followed by its metric value', () => {
  const texts = knots.flatMap(knot => [knot.tip, ...knot.steps.map(step => step.caption)])

  expect(texts.filter(text => /\d\s(inches|lb)(?! \([\d to]+\s(cm|kg)\))/.test(text))).toEqual([])
})

test('the knots name exactly the known line types', () => {
  expect(new Set(knots.flatMap(knot => knot.lineTypes))).toEqual(new Set(LINE_TYPES))
})

test('the bundled pictures are exactly those that the knots name', () => {
  const imageUrls = knots.flatMap(knot => [...knot.steps.map(step => step.imageUrl), knot.thumbUrl])

  expect(Object.keys(KNOT_IMAGES)).toEqual(imageUrls)
})
