import { TIGHT_PITCH, createHelix, createHook } from '../shapes'
import { type KnotStepDrawing, type Sections, createLine } from '../strand'

const WRAP_COUNT = 5
const hook = createHook({ eyeX: 890, eyeY: 240 })

const threaded = {
  standing: '-20,240 300,240 560,240',
  eyeLoop: '630,226 710,182 800,178,1 868,210,1 888,240',
  eyeReturn: '868,272,-1 800,306,-1 710,312'
}
const wrapped = {
  ...threaded,
  eyeReturn: `${threaded.eyeReturn} 620,298`,
  wraps: createHelix({ fromX: 575, toX: 135, y: 240, radius: 42, turnCount: WRAP_COUNT }).slice(3, -3)
}
const bigLoop = '128,320 150,392 240,432 420,442 620,438 730,410'

function createStep(sections: Sections, arrows?: string[]): KnotStepDrawing {
  return { hook, lines: [createLine(sections, { standing: 'teal', eyeReturn: 'orange' })], arrows }
}

export const IMPROVED_CLINCH: KnotStepDrawing[] = [
  createStep({ ...threaded, lead: '600,322 500,326', tag: '380,326' }, [
    '345,326,1 305,295,1 285,240,1 262,190 228,190,-1 208,240,-1 190,300'
  ]),
  createStep({ ...wrapped, tag: '130,310 126,380' }, ['140,415 230,455 450,464 680,440 760,375,-1 775,310,-2 774,268']),
  createStep({ ...wrapped, bigLoop, tag: '780,355,-2 790,300,-2 786,240 777,180,2 770,120,2' }, [
    '738,116,2 708,150,2 690,230,2 655,325,2 620,385 585,440,-1 560,482,-1'
  ]),
  createStep(
    {
      ...wrapped,
      bigLoop,
      tag: '782,355,-2 790,300,-2 772,250 730,246,1 700,290,2 670,340,2 636,388 598,440,-1 560,492,-1'
    },
    ['150,130 60,130', '510,480 450,520']
  ),
  createStep({
    standing: '-20,240 740,240',
    eyeLoop: '778,222 822,204,1 866,213,1 884,240',
    eyeReturn: '868,266,-1 826,278,-0.5 778,274',
    wraps: createHelix({
      fromX: 752,
      toX: 752 - WRAP_COUNT * (TIGHT_PITCH + 2),
      y: 240,
      radius: 25,
      turnCount: WRAP_COUNT
    }).slice(1, -1),
    bigLoop: '610,274 634,297 700,303 765,314,1 808,310',
    tag: '822,284,-2 821,262,-2 811,248,-2 794,249,2 780,270,2 770,292,1 762,312,-1 746,352,-1'
  })
]
