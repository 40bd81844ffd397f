import { containsPoint, createSpline, getBounds, getDistance, getLength, resampleCurve } from '../curves'

const SQUARE_CORNERS = [
  { x: 0, y: 0 },
  { x: 100, y: 0 },
  { x: 100, y: 100 },
  { x: 0, y: 100 }
]

test('a spline passes through each control point', () => {
  const spline = createSpline(SQUARE_CORNERS)

  for (const control of SQUARE_CORNERS) {
    expect(Math.min(...spline.map(point => getDistance(point, control)))).toBeLessThan(1)
  }
})

test('a spline runs straight between corners', () => {
  expect(getLength(createSpline(SQUARE_CORNERS.map(point => ({ ...point, isCorner: true }))))).toBeCloseTo(300, -1)
})

test('a long segment after a short steep one overshoots by less than the short one', () => {
  const spline = createSpline([
    { x: 0, y: 10 },
    { x: 5, y: 0 },
    { x: 300, y: 0 }
  ])

  expect(getBounds(spline).top).toBeGreaterThan(-10)
})

test('resampling spaces points evenly along uneven segments', () => {
  const points = resampleCurve(
    [0, 1, 40].map(x => ({ x, y: 0 })),
    10
  )

  expect(points.map(point => Math.round(point.x))).toEqual([0, 10, 20, 30, 40])
})

test('a polygon contains only the points inside it', () => {
  expect([50, 150].map(x => containsPoint(SQUARE_CORNERS, { x, y: 50 }))).toEqual([true, false])
})
