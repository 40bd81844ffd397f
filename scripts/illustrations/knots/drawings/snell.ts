import { createBarrel, createHook } from '../shapes'
import { type KnotStepDrawing, type Sections, createLine, rotateSections } from '../strand'
import { createUniLoop, createUniWraps } from './uniShapes'

const WRAP_COUNT = 7
// These shapes are rotated by 180°, which puts the line on the back of the shank and the loop above it.
const LOOSE_UNI = { y: 324, leftX: 150, rightX: 870, wrapCount: WRAP_COUNT }
const hook = createHook({ eyeX: 200, eyeY: 308, shankLength: 830, gap: 240 })

const threaded = { standing: '-20,380 70,366 150,334,1 200,308', eyePass: '240,290,-1 285,283,-1' }

function createStep(sections: Sections, orangeSection: string, arrows?: string[]): KnotStepDrawing {
  const line = createLine({ ...threaded, ...sections }, { standing: 'teal', [orangeSection]: 'orange' })
  return { hook, lines: [line], arrows }
}

function createTightWraps(leftX: number): Sections {
  return rotateSections(createBarrel({ leftX, y: 322, wrapCount: WRAP_COUNT }))
}

export const SNELL: KnotStepDrawing[] = [
  createStep({ core: '340,282 560,282', lead: '840,282', tag: '960,282' }, 'lead', [
    '995,274 1040,212 980,138 720,112 450,130'
  ]),
  createStep(rotateSections(createUniLoop(LOOSE_UNI)), 'loop', [
    '384,398 416,372,-1 430,296,-1 450,230 480,226,1 500,296,1 515,366,1'
  ]),
  createStep(rotateSections(createUniWraps(LOOSE_UNI)), 'loop', ['1075,110 1120,60']),
  createStep({ lead: '360,283 460,283', ...createTightWraps(500), tag: '730,270 800,230 880,205' }, 'core', [
    '150,430 50,450',
    '620,200 400,200'
  ]),
  createStep({ eyePass: '236,291,-1 254,286,-1', ...createTightWraps(742), tag: '486,274 516,256' }, 'core')
]
