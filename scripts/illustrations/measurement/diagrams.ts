import { CRAB_CANVAS, SPINE_TIP } from '../crab/anatomy'
import { paintCrab } from '../crab/paintCrab'
import { createSpline, interpolate, type Point } from '../curves'
import { loadFishSubject, type FishSubject } from './fishSubject'
import { paintTape } from './painting'

export type Diagram = {
  /** SVG elements on a canvas 1200 wide, of which the rows from `topY` to `bottomY` are in use. */
  subject: string
  topY: number
  bottomY: number
  start: Point
  end?: Point
  /** A soft tape. Without one, the diagram has a ruler and a straight dimension line. */
  tape?: string
  /** Whether the subject lies against a stop at `start`. */
  hasStop?: boolean
}

function getFishExtent({ element, geometry }: FishSubject): Pick<Diagram, 'subject' | 'topY' | 'bottomY'> {
  return { subject: element, topY: geometry.topY, bottomY: geometry.bottomY }
}

async function createTotalLength(): Promise<Diagram> {
  const fish = await loadFishSubject('red-drum')
  return { ...getFishExtent(fish), start: fish.snout, end: fish.tailTip, hasStop: true }
}

async function createForkLength(): Promise<Diagram> {
  const fish = await loadFishSubject('king-mackerel')
  return { ...getFishExtent(fish), start: fish.snout, end: fish.fork, hasStop: true }
}

async function createLowerJawForkLength(): Promise<Diagram> {
  const fish = await loadFishSubject('blue-marlin')
  return { ...getFishExtent(fish), start: fish.lowerJaw, end: fish.fork }
}

async function createCurvedForkLength(): Promise<Diagram> {
  const fish = await loadFishSubject('yellowfin-tuna')
  const { x, topY, bottomY } = fish.geometry.girth
  const belowEye = { x: fish.snout.x + 84, y: fish.snout.y - 5 }
  const abovePectoralFin = { x, y: interpolate(topY, bottomY, 0.39) }
  const aboveKeel = { x: fish.fork.x - 110, y: fish.fork.y - 6 }
  const tape = paintTape(createSpline([fish.snout, belowEye, abovePectoralFin, aboveKeel, fish.fork]))
  return { ...getFishExtent(fish), start: fish.snout, end: fish.fork, tape }
}

async function createGirth(): Promise<Diagram> {
  const fish = await loadFishSubject('red-snapper')
  const { x, topY, bottomY } = fish.geometry.girth
  const start = { x, y: bottomY }
  const tape = paintTape(createSpline([{ x, y: topY }, { x: x + 30, y: (topY + bottomY) / 2 }, start]))
  return { ...getFishExtent(fish), start, tape }
}

async function createCarapaceWidth(): Promise<Diagram> {
  const centerX = CRAB_CANVAS.width / 2
  return {
    subject: paintCrab(),
    topY: 24,
    bottomY: CRAB_CANVAS.height - 24,
    start: { x: centerX - SPINE_TIP.x, y: SPINE_TIP.y },
    end: { x: centerX + SPINE_TIP.x, y: SPINE_TIP.y }
  }
}

/** By the guide's id in measureGuides.json. */
export const DIAGRAM_FACTORIES: Record<string, () => Promise<Diagram>> = {
  'total-length': createTotalLength,
  'fork-length': createForkLength,
  'lower-jaw-fork-length': createLowerJawForkLength,
  'curved-fork-length': createCurvedForkLength,
  girth: createGirth,
  'carapace-width': createCarapaceWidth
}
