import { layOutDiagram, LENGTH_BAND_HEIGHT } from '../card/layOutDiagram'

const geometry = {
  snoutX: 40,
  lowerJawX: 200,
  forkX: 1000,
  tailTipX: 1160,
  girth: { x: 400, topY: 200, bottomY: 400 },
  topY: 100,
  bottomY: 500
}

describe('layOutDiagram', () => {
  it.each([
    ['total', 10, 290],
    ['fork', 10, 250],
    ['lowerJawFork', 50, 250]
  ])('draws the %s length line from x=%d to x=%d', (lengthType, startX, endX) => {
    expect(layOutDiagram(geometry, lengthType, { width: 300, height: 300 }).length).toMatchObject({ startX, endX })
  })

  it('scales the fish down to a short frame, and centers it', () => {
    const { girth } = layOutDiagram(geometry, 'total', { width: 300, height: 50 + LENGTH_BAND_HEIGHT })

    expect(girth).toEqual({ x: 125, topY: 12.5, bottomY: 37.5 })
  })
})
