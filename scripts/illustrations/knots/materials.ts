import type { MaterialName } from './strand'

export type Rgb = [red: number, green: number, blue: number]

export type Material = {
  shadow: Rgb
  base: Rgb
  highlight: Rgb
  casing: Rgb
  /** How strongly the diagonal lay of a rope shows, from 0 to 1. */
  layStrength: number
  /** Whether strands of this material fuse where they meet at one depth, as a barb does with its hook. */
  isFused?: boolean
}

const NAVY: Rgb = [8, 32, 47]
const WHITE: Rgb = [255, 255, 255]

export const MATERIALS: Record<MaterialName, Material> = {
  teal: { shadow: [16, 112, 128], base: [62, 174, 188], highlight: [186, 236, 240], casing: NAVY, layStrength: 0.3 },
  orange: { shadow: [178, 72, 18], base: [240, 134, 62], highlight: [255, 216, 174], casing: NAVY, layStrength: 0.3 },
  yellow: { shadow: [196, 142, 24], base: [248, 208, 88], highlight: [255, 246, 206], casing: NAVY, layStrength: 0.3 },
  steel: { shadow: [58, 74, 88], base: [160, 174, 185], highlight: WHITE, casing: NAVY, layStrength: 0, isFused: true },
  // White in a navy casing stays visible on the light and the dark backdrop.
  arrow: { shadow: WHITE, base: WHITE, highlight: WHITE, casing: NAVY, layStrength: 0 }
}

export function mixRgb(start: Rgb, end: Rgb, ratio: number): Rgb {
  return [
    start[0] + (end[0] - start[0]) * ratio,
    start[1] + (end[1] - start[1]) * ratio,
    start[2] + (end[2] - start[2]) * ratio
  ]
}
