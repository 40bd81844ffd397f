import { createHash } from 'node:crypto'

import { interpolate, type Point } from './curves'

/** Returns the next number from `minimum` (default 0) up to `maximum` (default 1). */
export type Random = (minimum?: number, maximum?: number) => number

/** The Park–Miller generator's constants. */
const MODULUS = 2_147_483_647
const MULTIPLIER = 48_271

export function getHash(text: string): string {
  return createHash('sha256').update(text).digest('hex').slice(0, 12)
}

/** The same `seed` gives the same sequence, so that a rebuild changes no picture. */
export function createRandom(seed: string): Random {
  let state = (Number.parseInt(getHash(seed), 16) % (MODULUS - 1)) + 1
  return (minimum = 0, maximum = 1) => {
    state = (state * MULTIPLIER) % MODULUS
    return interpolate(minimum, maximum, state / MODULUS)
  }
}

/** Smooth value noise from -1 to 1, with features about 1 unit apart. */
export function getNoise(x: number, y: number): number {
  const getLatticeValue = (column: number, row: number): number => {
    const mixed = Math.imul(column, 374_761_393) + Math.imul(row, 668_265_263)
    return (Math.imul(mixed ^ (mixed >>> 13), 1_274_126_177) >>> 8) / 2 ** 23 - 1
  }
  const ease = (fraction: number): number => fraction * fraction * (3 - 2 * fraction)
  const column = Math.floor(x)
  const row = Math.floor(y)
  const getRowValue = (rowIndex: number): number =>
    interpolate(getLatticeValue(column, rowIndex), getLatticeValue(column + 1, rowIndex), ease(x - column))
  return interpolate(getRowValue(row), getRowValue(row + 1), ease(y - row))
}

/** Displaces `points` by up to about `amplitude`, for an irregular edge. */
export function roughenPoints(points: Point[], amplitude: number): Point[] {
  if (amplitude === 0) return points
  const wavelength = 6 + amplitude * 3
  const getDisplacement = (x: number, y: number): number =>
    amplitude *
    (getNoise(x / wavelength, y / wavelength) + 0.45 * getNoise((2.7 * y) / wavelength, (2.7 * x) / wavelength))
  return points.map(({ x, y }) => ({ x: x + getDisplacement(x, y), y: y + getDisplacement(x + 517, y + 311) }))
}
