import { createHelix } from '../shapes'
import type { Sections } from '../strand'

type LooseUni = {
  /** The axis between the two strands that the wraps go around. */
  y: number
  leftX: number
  rightX: number
  wrapCount: number
}

const WRAP_RADIUS = 50

/** The line runs left just below the axis, and loops back to the right beneath it. */
function createLoop({ y, leftX, rightX }: LooseUni): Sections {
  return {
    core: `${rightX},${y + 14} ${rightX - 60},${y + 14} ${leftX + 110},${y + 14}`,
    loop: `${leftX + 24},${y + 46} ${leftX + 6},${y + 110} ${leftX + 76},${y + 170} ${(leftX + rightX) / 2},${y + 194}
      ${rightX - 76},${y + 170} ${rightX - 6},${y + 100},1`
  }
}

/** The loop, with its tag end laid over both strands. */
export function createUniLoop(uni: LooseUni): Sections {
  const { y, rightX } = uni
  return { ...createLoop(uni), tag: `${rightX - 8},${y + 10},1 ${rightX - 30},${y - 80},1` }
}

/** The loop, with its tag end wrapped around both strands and leaving over the loop. */
export function createUniWraps(uni: LooseUni): Sections {
  const { y, leftX, rightX, wrapCount } = uni
  const toX = leftX + 110
  return {
    ...createLoop(uni),
    wraps: createHelix({ fromX: rightX + 6, toX, y, radius: WRAP_RADIUS, turnCount: wrapCount }).slice(4, -3),
    tag: `${toX - 10},${y + 88} ${leftX + 66},${y + 164},1 ${leftX + 30},${y + 216},1`
  }
}
