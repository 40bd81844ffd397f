import { createBarrel } from '../shapes'
import { type KnotStepDrawing, type Sections, createLine, rotateSections } from '../strand'
import { createUniLoop, createUniWraps } from './uniShapes'

const WRAP_COUNT = 5
const LOOSE_UNI = { y: 310, leftX: 50, rightX: 550, wrapCount: WRAP_COUNT }

// Each shape is a line that comes from the right. The main line is its rotation by 180°.
const standing = '1220,324 680,324'
const untied = { standing, core: '500,324 260,324', tag: '200,324 120,324' }
const looped = { standing, ...createUniLoop(LOOSE_UNI) }
const wrapped = { standing, ...createUniWraps(LOOSE_UNI) }

function createTightKnot(leftX: number, tag: string): Sections {
  return { standing: `1220,324 ${leftX + 180},324`, ...createBarrel({ leftX, y: 310, wrapCount: WRAP_COUNT }), tag }
}
const snug = createTightKnot(260, '232,342 180,380 110,405')
const finished = createTightKnot(470, '446,337 422,356')

function createStep(mainLine: Sections, leader: Sections, arrows?: string[]): KnotStepDrawing {
  return {
    lines: [createLine(rotateSections(mainLine), { standing: 'teal' }), createLine(leader, { standing: 'orange' })],
    arrows
  }
}

export const DOUBLE_UNI: KnotStepDrawing[] = [
  createStep(untied, untied, ['1112,282 1146,220 1080,148 900,124 740,140']),
  createStep(looped, untied, ['704,412 736,386,-1 750,310,-1 770,244 800,240,1 820,310,1 835,380,1']),
  createStep(wrapped, untied, ['1040,96 1076,56']),
  createStep(snug, wrapped, ['160,524 124,564']),
  createStep(snug, snug, ['150,230 50,230', '1050,390 1150,390', '340,220 500,220', '860,400 700,400']),
  createStep(finished, finished)
]
