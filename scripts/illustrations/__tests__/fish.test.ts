import { createBodyShape } from '../fish/bodyShape'
import { listFishIds, loadFish } from '../fish/catalog'
import { measureFish } from '../fish/geometry'
import { paintFish } from '../fish/paintFish'
import { parsePoint } from '../fish/points'
import { readRecord } from '../fish/speciesIndex'
import type { FishDrawing } from '../fish/types'

const DIAMOND_FISH: FishDrawing = {
  body: {
    dorsal: '100,300 400,200! 900,280',
    ventral: '100,300 400,400! 900,320',
    colors: '#335577 #ffffff',
    lineColor: '#112233'
  },
  head: { eyes: [{ center: '180,290', radius: 10, iris: '#ccaa55' }] },
  caudal: { kind: 'sickle', edge: '1100,150 1000,300! 1100,450', rounding: 0, colors: '#335577' },
  fins: []
}

test('the geometry holds the snout, the fork, the tail tip and the deepest part', () => {
  const geometry = measureFish(DIAMOND_FISH)

  expect(geometry).toMatchObject({
    snoutX: 100,
    tailTipX: 1100,
    topY: 150,
    bottomY: 450,
    girth: { topY: 200, bottomY: 400 }
  })
  expect(Math.abs(geometry.forkX - 1000)).toBeLessThan(2)
  expect(Math.abs(geometry.girth.x - 400)).toBeLessThan(2)
})

test("a billfish's lower jaw starts behind the tip of its bill", () => {
  expect(measureFish(loadFish('blue-marlin'))).toMatchObject({ snoutX: 24, lowerJawX: 150 })
})

test('an inset extends topY and leaves the length landmarks unchanged', () => {
  const inset = { drawing: DIAMOND_FISH, origin: '0,80', scale: 0.5 }

  expect(measureFish({ ...DIAMOND_FISH, inset })).toEqual({ ...measureFish(DIAMOND_FISH), topY: 30 })
})

test('a percentage addresses the depth of the body', () => {
  expect(parsePoint('250,25%', createBodyShape(DIAMOND_FISH).project).y).toBeCloseTo(275, 0)
})

test('a malformed point is refused by name', () => {
  expect(() => measureFish({ ...DIAMOND_FISH, body: { ...DIAMOND_FISH.body, dorsal: '100,300 400;200' } })).toThrow(
    'Point "400;200"'
  )
})

test('a fin outside the canvas is refused', () => {
  const fins = [{ base: '300,0% 500,0%', edge: '350,-60 520,-40', colors: '#335577' }]

  expect(() => measureFish({ ...DIAMOND_FISH, fins })).toThrow('exceeds the canvas')
})

test('a drawing with scattered spots paints the same every time', () => {
  const drawing = loadFish('spotted-seatrout')

  expect(paintFish(drawing) === paintFish(drawing)).toBe(true)
})

test('another seed rearranges the spots', () => {
  const paintSpots = (seed: number) =>
    paintFish({ ...DIAMOND_FISH, marks: [{ kind: 'spots', count: 5, radius: [3, 5], color: '#000000', seed }] })

  expect(paintSpots(1) === paintSpots(2)).toBe(false)
})

test.each(listFishIds())('the recorded geometry of %s matches its landmarks', id => {
  expect(readRecord(id)?.geometry).toEqual(measureFish(loadFish(id)))
})
