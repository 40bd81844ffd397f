import { getItem } from '../curves'
import { type Strand, type StrandSample, sampleStrand } from './strand'

// Resolves neighboring coils. It is irrational so that no sample lands exactly on another segment.
const SAMPLE_SPACING = Math.PI

/** Where a strand passes a crossing. `position` counts samples from the strand's start. */
export type Passage = { strandIndex: number; position: number; section: string; z: number }

/** `sign` is the crossing's handedness, 1 or -1. */
export type Crossing = { over: Passage; under: Passage; x: number; y: number; sign: number }

type Segment = { strandIndex: number; index: number; start: StrandSample; end: StrandSample }

function createPassage({ strandIndex, index, start, end }: Segment, ratio: number): Passage {
  return { strandIndex, position: index + ratio, section: end.section, z: start.z + (end.z - start.z) * ratio }
}

function intersectSegments(first: Segment, second: Segment): Crossing | undefined {
  const [firstX, firstY] = [first.end.x - first.start.x, first.end.y - first.start.y]
  const [secondX, secondY] = [second.end.x - second.start.x, second.end.y - second.start.y]
  const [gapX, gapY] = [second.start.x - first.start.x, second.start.y - first.start.y]
  const crossProduct = firstX * secondY - firstY * secondX
  const firstRatio = (gapX * secondY - gapY * secondX) / crossProduct
  const secondRatio = (gapX * firstY - gapY * firstX) / crossProduct
  if (!(firstRatio >= 0 && firstRatio < 1 && secondRatio >= 0 && secondRatio < 1)) return undefined

  const [firstPassage, secondPassage] = [createPassage(first, firstRatio), createPassage(second, secondRatio)]
  const isFirstOver = firstPassage.z > secondPassage.z
  const [over, under] = isFirstOver ? [firstPassage, secondPassage] : [secondPassage, firstPassage]
  const sign = Math.sign(isFirstOver ? crossProduct : -crossProduct)
  return { over, under, x: first.start.x + firstX * firstRatio, y: first.start.y + firstY * firstRatio, sign }
}

/** Every point where the center lines of `strands` cross, themselves included. */
export function findCrossings(strands: Strand[]): Crossing[] {
  const segments = strands.flatMap((strand, strandIndex) => {
    const samples = sampleStrand(strand, SAMPLE_SPACING)
    return samples.slice(1).map((end, index) => ({ strandIndex, index, start: getItem(samples, index), end }))
  })
  const crossings: Crossing[] = []
  // A sweep along x: only segments that start within two lengths of each other can meet.
  segments.sort((first, second) => first.start.x - second.start.x)
  segments.forEach((first, index) => {
    for (let otherIndex = index + 1; otherIndex < segments.length; otherIndex++) {
      const second = getItem(segments, otherIndex)
      if (second.start.x - first.start.x > 2 * SAMPLE_SPACING) break
      const areAdjacent = first.strandIndex === second.strandIndex && Math.abs(first.index - second.index) === 1
      const crossing = areAdjacent ? undefined : intersectSegments(first, second)
      if (crossing) crossings.push(crossing)
    }
  })
  return crossings
}

/** The crossings of one section in order of travel, such as `["over standing", "under eye"]`. */
export function describeSection(crossings: Crossing[], strandIndex: number, section: string): string[] {
  return crossings
    .flatMap(({ over, under }) => [
      { ...over, description: `over ${under.section}` },
      { ...under, description: `under ${over.section}` }
    ])
    .filter(passage => passage.strandIndex === strandIndex && passage.section === section)
    .sort((first, second) => first.position - second.position)
    .map(({ description }) => description)
}

/** The absolute value, by Gaussian elimination with partial pivoting. */
function calculateMatrixDeterminant(matrix: number[][]): number {
  const [pivotRow, ...otherRows] = [...matrix].sort(
    (first, second) => Math.abs(getItem(second, 0)) - Math.abs(getItem(first, 0))
  )
  if (!pivotRow) return 1
  const pivot = getItem(pivotRow, 0)
  if (pivot === 0) return 0
  const minor = otherRows.map(row =>
    row.map((value, column) => value - (getItem(pivotRow, column) * getItem(row, 0)) / pivot).slice(1)
  )
  return Math.abs(pivot) * calculateMatrixDeterminant(minor)
}

/**
 * The determinant of the knot in one strand whose ends both lie outside it. It is a topological invariant: pulling a
 * knot tight keeps it, and most wrong crossings change it. An overhand knot with n passes has 2n + 1, and no knot has 1.
 */
export function calculateKnotDeterminant(strand: Strand): number {
  const crossings = findCrossings([strand]).sort((first, second) => first.under.position - second.under.position)
  // Arc n ends at underpass n, and the last arc joins arc 0.
  const getArcIndex = (position: number): number =>
    crossings.filter(({ under }) => under.position < position).length % crossings.length
  const coloringMatrix = crossings.map(({ over }, row) => {
    const overArcIndex = getArcIndex(over.position)
    const underArcIndexes = [row, (row + 1) % crossings.length]
    return crossings.map((_, column) => (column === overArcIndex ? 2 : 0) - Number(underArcIndexes.includes(column)))
  })
  return Math.round(calculateMatrixDeterminant(coloringMatrix.slice(1).map(row => row.slice(1))))
}
