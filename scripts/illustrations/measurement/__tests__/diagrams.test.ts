import guideContent from '@assets/content/measureGuides.json'

import { rasterizeSvg } from '../../output'
import { createDocument } from '../../svg'
import { DIAGRAM_FACTORIES } from '../diagrams'
import { loadFishSubject } from '../fishSubject'

const CANVAS = { width: 1200, height: 800 }
// Canvas units, about 2 pt on a phone.
const TOLERANCE = 6

test('every guide has a diagram', () => {
  expect(Object.keys(DIAGRAM_FACTORIES)).toEqual(guideContent.items.map(guide => guide.id))
})

test.each(Object.keys(DIAGRAM_FACTORIES))('each landmark of %s lies on the outline of its subject', async id => {
  const { subject, start, end = start } = await DIAGRAM_FACTORIES[id]()
  const alpha = await rasterizeSvg(createDocument(CANVAS, subject), CANVAS.width)
    .extractChannel('alpha')
    .raw()
    .toBuffer()
  const offsets = Array.from({ length: 2 * TOLERANCE + 1 }, (_, index) => index - TOLERANCE)

  for (const { x, y } of [start, end]) {
    const nearbyAlpha = offsets.flatMap(row =>
      offsets.map(column => alpha[Math.round(y + row) * CANVAS.width + x + column])
    )

    expect(Math.max(...nearbyAlpha)).toBeGreaterThan(128)
    expect(Math.min(...nearbyAlpha)).toBeLessThan(250)
  }
})

test('fork length stops short of the tail’s tips', async () => {
  const { end } = await DIAGRAM_FACTORIES['fork-length']()

  expect(end.x).toBeLessThan((await loadFishSubject('king-mackerel')).tailTip.x - 40)
})

test('lower-jaw fork length leaves out the bill', async () => {
  const { start } = await DIAGRAM_FACTORIES['lower-jaw-fork-length']()

  expect(start.x).toBeGreaterThan((await loadFishSubject('blue-marlin')).snout.x + 40)
})

test('a species without a drawing is named in the error', async () => {
  await expect(loadFishSubject('kraken')).rejects.toThrow('Species "kraken" has no rendered drawing')
})
