import fc from 'fast-check'

import { BADGE_RADIUS, layOutMarkBadges } from '../layOutMarkBadges'

const EXTENT = { topY: 100, bottomY: 480 }

const pointLists = fc.array(
  fc.record({ x: fc.integer({ min: 0, max: 1200 }), y: fc.integer({ min: 100, max: 480 }) }),
  { minLength: 2, maxLength: 4 }
)

function assertForBadges(predicate) {
  const property = fc.property(pointLists, points =>
    predicate(layOutMarkBadges(points, EXTENT).map(({ badge }) => badge))
  )
  fc.assert(property, { seed: 1 })
}

describe('layOutMarkBadges', () => {
  it('keeps badges off the fish', () => {
    assertForBadges(badges =>
      badges.every(({ y }) => y + BADGE_RADIUS < EXTENT.topY || y - BADGE_RADIUS > EXTENT.bottomY)
    )
  })

  it('keeps badges within the width of the canvas', () => {
    assertForBadges(badges => badges.every(({ x }) => x >= BADGE_RADIUS && x <= 1200 - BADGE_RADIUS))
  })

  it('never overlaps two badges', () => {
    assertForBadges(badges =>
      badges.every(left =>
        badges.every(right => left === right || Math.hypot(left.x - right.x, left.y - right.y) > 2 * BADGE_RADIUS)
      )
    )
  })
})
