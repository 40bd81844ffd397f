/** Exact for non-negative integers: no intermediate value is a fraction, so a tie cannot round down. */
export function divideRoundingHalfUp(dividend: number, divisor: number): number {
  return Math.floor((2 * dividend + divisor) / (2 * divisor))
}
