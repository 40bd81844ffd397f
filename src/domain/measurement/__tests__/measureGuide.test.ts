import guideContent from '@assets/content/measureGuides.json'
import { DIAGRAM_IMAGES } from '@assets/illustrations/measurement'

import { LENGTH_TYPES } from '../../species/species'
import { selectGuides } from '../measureGuide'

const guides = guideContent.items
const selectIds = query => selectGuides(guides, query).map(guide => guide.id)

const LENGTH_IDS = ['total-length', 'fork-length', 'lower-jaw-fork-length', 'curved-fork-length']

test('an empty query selects every guide', () =>
  expect(selectIds({})).toEqual([...LENGTH_IDS, 'girth', 'carapace-width']))

test.each([['length,girth'], ['girth, length'], [['length', 'girth']], ['length,girth,weight']])(
  'sections=%p selects the lengths and girth',
  sections => expect(selectIds({ sections })).toEqual([...LENGTH_IDS, 'girth'])
)

test.each(['', 'weight', ','])('sections=%p names no section, so it selects every guide', sections =>
  expect(selectIds({ sections })).toEqual(selectIds({}))
)

test.each(LENGTH_TYPES)('lengthType=%s moves that length first and drops nothing', lengthType => {
  const selectedGuides = selectGuides(guides, { lengthType })

  expect(selectedGuides[0].lengthType).toBe(lengthType)
  expect(new Set(selectedGuides)).toEqual(new Set(guides))
})

test('an unknown lengthType keeps the order', () =>
  expect(selectIds({ lengthType: 'standard' })).toEqual(selectIds({})))

test('the bundled diagrams are exactly those that the guides name', () => {
  expect(Object.keys(DIAGRAM_IMAGES)).toEqual(guides.map(guide => guide.imageUrl))
})
