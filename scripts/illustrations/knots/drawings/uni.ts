import { createBarrel, createHook } from '../shapes'
import { type KnotStepDrawing, type Sections, createLine } from '../strand'
import { createUniLoop, createUniWraps } from './uniShapes'

const WRAP_COUNT = 6
const LOOSE_UNI = { y: 240, leftX: 70, rightX: 690, wrapCount: WRAP_COUNT }
const hook = createHook({ eyeX: 890, eyeY: 240 })

const threaded = {
  standing: '-20,226 400,226 700,226',
  eyeLoop: '760,218 820,202,1 868,212,1 886,240',
  eyeReturn: '868,268,-1 820,278,-1 760,262'
}

function createStep(sections: Sections, arrows?: string[]): KnotStepDrawing {
  return { hook, lines: [createLine(sections, { standing: 'teal', eyeReturn: 'orange' })], arrows }
}

export const UNI: KnotStepDrawing[] = [
  createStep({ ...threaded, core: '690,254 300,254', tag: '180,254' }, ['145,266 100,325 160,400 380,426 590,408']),
  createStep({ ...threaded, ...createUniLoop(LOOSE_UNI) }, [
    '636,140 604,165,-1 590,240,-1 570,306 540,310,1 520,240,1 505,170,1'
  ]),
  createStep({ ...threaded, ...createUniWraps(LOOSE_UNI) }, ['190,466 150,510']),
  createStep(
    {
      ...threaded,
      eyeReturn: `${threaded.eyeReturn} 680,254 580,254`,
      ...createBarrel({ leftX: 400, y: 240, wrapCount: WRAP_COUNT }),
      tag: '370,270 300,310 220,335'
    },
    ['170,160 70,160', '470,150 660,150']
  ),
  createStep({
    standing: '-20,232 780,232',
    eyeLoop: '812,226 842,216,1 872,220,1 884,240',
    eyeReturn: '872,262,-1 842,268,-1',
    ...createBarrel({ leftX: 655, y: 240, wrapCount: WRAP_COUNT }),
    tag: '628,266 598,284'
  })
]
