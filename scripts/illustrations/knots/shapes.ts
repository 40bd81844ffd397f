import { type Point, parsePoints } from './path'
import { LINE_RADIUS, type Sections, type Strand } from './strand'

const POINTS_PER_TURN = 16
const WIRE_RADIUS = 12
const BARREL_RADIUS = 35

/** The pitch at which neighboring coils touch. */
export const TIGHT_PITCH = LINE_RADIUS * 2 - 2

type Helix = {
  fromX: number
  toX: number
  y: number
  /** Positive starts below the axis, negative above it. */
  radius: number
  turnCount: number
  /** The depth of the first half turn: 1 passes in front of the axis, -1 behind it. */
  firstDepth?: number
}

/** A helix about a horizontal axis. */
export function createHelix({ fromX, toX, y, radius, turnCount, firstDepth = 1 }: Helix): Point[] {
  const spanCount = Math.round(turnCount * POINTS_PER_TURN)
  return Array.from({ length: spanCount + 1 }, (_, index) => {
    const angle = (index / POINTS_PER_TURN) * 2 * Math.PI
    return {
      x: fromX + ((toX - fromX) * index) / spanCount,
      y: y + radius * Math.cos(angle),
      z: firstDepth * Math.sin(angle)
    }
  })
}

type Barrel = { leftX: number; y: number; wrapCount: number; pitch?: number }

/**
 * A multiple overhand knot after it is pulled tight. The line enters from the right, runs through the coils, winds
 * back over itself, and leaves through the coils to the left. Tightening turns the loop into these coils, so their
 * handedness is opposite to that of the loose wraps.
 */
export function createBarrel({ leftX, y, wrapCount, pitch = TIGHT_PITCH }: Barrel): Sections {
  const rightX = leftX + (wrapCount - 0.5) * pitch
  const coils = createHelix({
    fromX: leftX,
    toX: rightX,
    y,
    radius: BARREL_RADIUS,
    turnCount: wrapCount - 0.5,
    firstDepth: 2
  })
  // The half turns that join the coils to the core stay hidden behind the first and last coil.
  const inset = pitch / 4
  return {
    core: `${rightX + 20},${y + 13},0.5 ${rightX - 10},${y + 2},0.5 ${leftX + inset + 30},${y - 16},0.5`,
    wraps: [
      ...parsePoints(`${leftX + inset + 8},${y - 20},-1 ${leftX + inset - 6},${y},-2 ${leftX - 2},${y + 24},-2`),
      ...coils,
      ...parsePoints(`${rightX + 2},${y - 24},-2 ${rightX - inset + 6},${y},-2 ${rightX - inset - 8},${y + 20},-1`)
    ],
    exit: `${rightX - inset - 30},${y + 17},-0.5 ${leftX},${y + 16},-0.5`
  }
}

type Hook = { eyeX: number; eyeY: number; eyeRadius?: number; shankLength?: number; gap?: number }

/** A barbed hook at depth 0, with the eye on the left and the point below the shank. */
export function createHook({ eyeX, eyeY, eyeRadius = 44, shankLength = 200, gap = 150 }: Hook): Strand[] {
  const createArc = (centerX: number, centerY: number, radius: number, degrees: number[]): Point[] =>
    degrees.map(angle => ({
      x: centerX + radius * Math.cos((angle * Math.PI) / 180),
      y: centerY + radius * Math.sin((angle * Math.PI) / 180),
      z: 0
    }))
  const neckX = eyeX + eyeRadius
  const eye = createArc(eyeX, eyeY, eyeRadius, [45, 90, 135, 180, 225, 270, 305])
  const bendX = eyeX + shankLength
  const scalePoints = (text: string): Point[] =>
    parsePoints(text).map(({ x, y, z }) => ({ x: bendX + x * gap, y: eyeY + y * gap, z }))
  const steel = { materials: { eye: 'steel' }, radius: WIRE_RADIUS } as const

  return [
    {
      ...steel,
      sections: { barb: scalePoints('-0.5,0.935,-0.02 -0.33,0.89,-0.02 -0.16,0.79,-0.02') },
      radius: 10,
      taperLength: gap * 0.42
    },
    {
      ...steel,
      sections: {
        eye: [{ x: neckX, y: eyeY, z: -0.3 }, ...eye],
        shank: [
          ...parsePoints(`${neckX + 2},${eyeY - 15} ${neckX + 22},${eyeY - 3} ${neckX + 46},${eyeY}`),
          ...createArc(bendX, eyeY + gap / 2, gap / 2, [-90, -60, -30, 0, 30, 60, 90]),
          ...scalePoints('-0.4,0.96 -0.85,0.84')
        ]
      },
      taperLength: gap * 0.5
    }
  ]
}
