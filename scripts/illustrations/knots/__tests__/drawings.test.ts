import knotContent from '@assets/content/knots.json'

import { calculateKnotDeterminant, describeSection, findCrossings } from '../crossings'
import { KNOT_DRAWINGS } from '../drawings'
import { TILE } from '../drawings/tile'
import { listStrands } from '../renderStep'
import { createLine } from '../strand'

// Below this, a crossing has no visible shadow and a small edit could flip it.
const MIN_DEPTH_GAP = 0.4

const getStep = (id, stepNumber) => KNOT_DRAWINGS[id].steps[stepNumber - 1]
const getCaption = (id, stepNumber) => knotContent.items.find(knot => knot.id === id).steps[stepNumber - 1].caption
const getCaptionCount = (id, stepNumber) => Number(/(\d+) times/.exec(getCaption(id, stepNumber))[1])

function findStepCrossings(step) {
  // A barb is fused to its hook, at the same depth.
  return findCrossings(listStrands(step).filter(strand => !('barb' in strand.sections)))
}

function describePath(id, stepNumber, sections, lineIndex = 0) {
  const crossings = findStepCrossings({ ...getStep(id, stepNumber), arrows: [] })
  return sections.flatMap(section => describeSection(crossings, lineIndex, section))
}

/** The uni is a slip knot around its own standing line, so only the part past the eye is knotted. */
function getKnottedPart(id, stepNumber, lineIndex) {
  const line = getStep(id, stepNumber).lines[lineIndex]
  if (id !== 'uni') return line
  const { standing: _standing, eyeLoop: _eyeLoop, ...sections } = line.sections
  return { ...line, sections }
}

const getHandedness = line => Math.sign(findCrossings([line]).reduce((sum, { sign }) => sum + sign, 0))

const ALL_STEPS = Object.entries(KNOT_DRAWINGS).flatMap(([id, { steps }]) => steps.map((_, index) => [id, index + 1]))

test('every caption has a drawing, and every drawing a caption', () => {
  expect(ALL_STEPS).toEqual(knotContent.items.flatMap(({ id, steps }) => steps.map((_, index) => [id, index + 1])))
})

test.each(ALL_STEPS)('%s step %i has no crossing at near-equal depth', (id, stepNumber) => {
  const crossings = findStepCrossings(getStep(id, stepNumber))

  expect(crossings.filter(({ over, under }) => over.z - under.z < MIN_DEPTH_GAP)).toEqual([])
})

test.each(Object.keys(KNOT_DRAWINGS))('%s keeps one hook through its steps', id => {
  expect(new Set(KNOT_DRAWINGS[id].steps.map(step => step.hook)).size).toBe(1)
})

describe('calculateKnotDeterminant', () => {
  const createOverhand = middleDepth =>
    createLine(
      {
        line: `0,230 420,230 490,236,1 556,250 595,218,${-middleDepth} 640,188 690,214,1 722,300 600,432 470,310
          492,230,-1 546,188 595,218,${middleDepth} 636,248 690,222,-1 790,140`
      },
      { line: 'teal' }
    )

  test('an overhand knot has 3', () => expect(calculateKnotDeterminant(createOverhand(1))).toBe(3))

  test('one flipped crossing unties it, which gives 1', () =>
    expect(calculateKnotDeterminant(createOverhand(-1))).toBe(1))
})

describe('wrap counts', () => {
  test.each([
    ['improved-clinch', 2, 0, 'wraps', 'standing'],
    ['uni', 3, 0, 'wraps', 'standing'],
    ['snell', 3, 0, 'wraps', 'shank'],
    ['double-uni', 3, 0, 'wraps', 'core'],
    ['double-uni', 4, 1, 'wraps', 'core'],
    ['non-slip-loop', 4, 0, 'wraps', 'standing'],
    ['dropper-loop', 3, 0, 'leftWraps', 'leftCore'],
    ['dropper-loop', 3, 0, 'rightWraps', 'rightCore']
  ])(
    '%s step %i winds line %i (%s) around %s as often as its caption says',
    (id, stepNumber, lineIndex, wraps, core) => {
      const crossings = findStepCrossings({ ...getStep(id, stepNumber), arrows: [] })
      // In a join, the core is the other line, whatever its section is named.
      const isCore = passage => (id === 'double-uni' ? passage.strandIndex !== lineIndex : passage.section === core)
      const isWrap = passage => passage.strandIndex === lineIndex && [wraps, 'tag'].includes(passage.section)
      const frontCount = crossings.filter(({ over, under }) => isWrap(over) && isCore(under)).length
      const backCount = crossings.filter(({ over, under }) => isCore(over) && isWrap(under)).length

      expect(Math.min(frontCount, backCount)).toBe(getCaptionCount(id, stepNumber))
    }
  )

  test.each([
    ['uni', 3, 0],
    ['snell', 3, 0],
    ['double-uni', 3, 0],
    ['double-uni', 4, 1],
    ['surgeons', 4, 0],
    ['surgeons', 4, 1]
  ])('%s step %i passes line %i through its loop as often as its caption says', (id, stepNumber, lineIndex) => {
    const determinant = calculateKnotDeterminant(getKnottedPart(id, stepNumber, lineIndex))

    expect(determinant).toBe(2 * getCaptionCount(id, stepNumber) + 1)
  })
})

test.each([
  ['improved-clinch', 4, 0],
  ['uni', 3, 0],
  ['snell', 3, 0],
  ['double-uni', 3, 0],
  ['double-uni', 4, 1],
  ['surgeons', 4, 0],
  ['surgeons', 4, 1],
  ['non-slip-loop', 5, 0]
])(
  '%s keeps the knot and the handedness of step %i in line %i when it is pulled tight',
  (id, stepNumber, lineIndex) => {
    const laterLines = KNOT_DRAWINGS[id].steps
      .map((_, index) => getKnottedPart(id, index + 1, lineIndex))
      .slice(stepNumber - 1)
    const [loose, ...tight] = laterLines.map(line => [calculateKnotDeterminant(line), getHandedness(line)])

    expect(loose[0]).toBeGreaterThan(1)
    expect(tight).toEqual(tight.map(() => loose))
  }
)

test.each([
  ['improved-clinch', 1, ['eyeLoop', 'eyeReturn']],
  ['uni', 1, ['eyeLoop', 'eyeReturn']],
  ['palomar', 1, ['firstLeg']],
  ['snell', 1, ['standing', 'eyePass']],
  ['non-slip-loop', 2, ['eyeLoop', 'eyeReturn', 'tag']]
])('%s passes through the eye from step %i to the end', (id, firstStepNumber, sections) => {
  for (let stepNumber = firstStepNumber; stepNumber <= KNOT_DRAWINGS[id].steps.length; stepNumber++) {
    const hookCrossings = describePath(id, stepNumber, sections).filter(crossing => /(eye|shank)$/.test(crossing))

    expect(hookCrossings.map(crossing => crossing.split(' ')[0])).toEqual(['over', 'under'])
  }
})

test.each([
  ['improved-clinch', 3, ['over', 'over', 'under']],
  ['palomar', 1, ['over', 'over', 'under', 'under', 'over', 'over']],
  ['non-slip-loop', 2, ['under', 'over']],
  ['non-slip-loop', 4, ['over', 'under']]
])('the arrow of %s step %i shows its whole tuck', (id, stepNumber, expectedSides) => {
  const step = getStep(id, stepNumber)
  const path = describeSection(findCrossings(listStrands({ ...step, hook: [] })), step.lines.length, 'shaft')

  expect(path.map(crossing => crossing.split(' ')[0])).toEqual(expectedSides)
})

describe('over and under', () => {
  test('the clinch’s tag comes up through the small loop', () =>
    expect(describePath('improved-clinch', 3, ['tag'])).toEqual(['under eyeReturn', 'over eyeLoop']))

  test('the clinch’s tag then goes down through the big loop', () =>
    expect(describePath('improved-clinch', 4, ['tag'])).toEqual(['under eyeReturn', 'over eyeReturn', 'under bigLoop']))

  test.each([2, 3, 4, 5])('the Palomar’s step %i has an overhand knot in each leg', stepNumber => {
    const line = getStep('palomar', stepNumber).lines[0]
    const legs = [line.sections.firstLeg, line.sections.secondLeg].map(leg => ({ ...line, sections: { leg } }))

    expect(legs.map(calculateKnotDeterminant)).toEqual([3, 3])
  })

  test('the Palomar’s loop goes around both sides of the hook’s bend', () =>
    expect(describePath('palomar', 3, ['loopStart', 'loopEnd'])).toEqual(
      ['under', 'under', 'over', 'over'].map(side => `${side} shank`)
    ))

  test.each([4, 5])('the Palomar’s loop goes around all four strands in step %i', stepNumber => {
    const sides = describePath('palomar', stepNumber, ['loopStart', 'loopEnd']).map(crossing => crossing.split(' ')[0])

    expect(sides).toEqual([...Array(4).fill('under'), ...Array(4).fill('over')])
  })

  test('the non-slip loop’s tag enters the overhand knot on the side that it last left, both times', () => {
    const path = describePath('non-slip-loop', 5, ['eyeLoop', 'firstPass', 'tag'])

    expect(path.filter(crossing => crossing.endsWith('overhand'))).toEqual(
      ['under', 'under', 'over', 'over', 'under'].map(side => `${side} overhand`)
    )
  })

  test('the surgeon’s first pass is a plain overhand knot in both lines', () =>
    expect(getStep('surgeons', 3).lines.map(calculateKnotDeterminant)).toEqual([3, 3]))

  test.each([4, 5, 6])('both legs of the dropper pass between the two strands in step %i', stepNumber => {
    const sides = describePath('dropper-loop', stepNumber, ['loop']).map(crossing => crossing.split(' ')[0])

    expect(sides).toEqual(['over', 'under', 'under', 'over'])
  })

  test.each([2, 3])('twisting the dropper from the middle adds no net twist in step %i', twistedStepNumber => {
    const getWrithe = stepNumber =>
      findCrossings(getStep('dropper-loop', stepNumber).lines).reduce((sum, { sign }) => sum + sign, 0)

    expect(getWrithe(twistedStepNumber)).toBe(getWrithe(1))
  })

  test('the tile is a square knot', () => {
    const crossings = findCrossings(TILE.lines)
    const path = ['upperLeg', 'lowerLeg'].flatMap(section => describeSection(crossings, 0, section))

    expect(path.map(crossing => crossing.split(' ')[0])).toEqual(['over', 'under', 'over', 'over', 'under', 'over'])
  })
})
