import { type KnotStepDrawing, LINE_RADIUS, createLine, transformSections } from '../strand'

export const TILE_CANVAS = { width: 700, height: 360 } as const

// A square knot: one bight, and the same bight mirrored in x and in depth.
const BIGHT = {
  upperLeg: '-30,158 70,158 150,157,1 215,146,1 280,116 350,82,-1 420,68 478,100,1',
  lowerLeg: '502,180,1 478,260,1 420,292 350,278,-1 280,244 215,214,1 150,203,1 70,202 -30,202'
}
const MIRRORED_BIGHT = transformSections(BIGHT, ({ x, y, z }) => ({ x: TILE_CANVAS.width - x, y, z: -z }))

export const TILE: KnotStepDrawing = {
  lines: [createLine(BIGHT, { upperLeg: 'orange' }), createLine(MIRRORED_BIGHT, { upperLeg: 'teal' })].map(line => ({
    ...line,
    radius: LINE_RADIUS * 1.5
  }))
}
