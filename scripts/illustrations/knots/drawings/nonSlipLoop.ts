import { TIGHT_PITCH, createHelix, createHook } from '../shapes'
import { type KnotStepDrawing, type Sections, createLine } from '../strand'

const WRAP_COUNT = 4
const hook = createHook({ eyeX: 910, eyeY: 250, shankLength: 185 })

const overhand = {
  standing: '-20,230 420,230',
  overhand: `490,236,1 556,250 595,218,-1 640,188 690,214,1 722,300 700,390 600,432 500,392 470,310
    492,230,-1 546,188 595,218,1 636,248 690,222,-1`
}
const threaded = { ...overhand, eyeLoop: '760,192 830,190,1 888,220,1 906,250' }
const eyeReturn = '888,282,-1 830,310,-1 780,316,-1'
const firstPass = '718,316,-1 600,316 472,312,1'
const wrapped = {
  ...threaded,
  eyeReturn,
  firstPass: `${firstPass} 424,292,1`,
  wraps: createHelix({ fromX: 410, toX: 80, y: 230, radius: 42, turnCount: WRAP_COUNT }).slice(3, -3)
}

function createStep(sections: Sections, arrows?: string[]): KnotStepDrawing {
  return { hook, lines: [createLine(sections, { standing: 'teal', eyeReturn: 'orange' })], arrows }
}

export const NON_SLIP_LOOP: KnotStepDrawing[] = [
  createStep({ ...overhand, tag: '740,184 790,140' }, ['822,134,1 872,160,1 904,212,1 906,250 884,284,-1 840,330,-1']),
  createStep({ ...threaded, eyeReturn: '888,282,-1', tag: '850,312,-1 796,326,-1' }, [
    '766,326,-1 710,326,-1 600,326 490,326,1 410,326,1'
  ]),
  createStep({ ...threaded, eyeReturn, firstPass, tag: '400,310 330,310' }, [
    '298,306,1 268,280,1 250,230,1 228,180 194,180,-1 174,230,-1 156,290'
  ]),
  createStep({ ...wrapped, tag: '76,300 74,360' }, [
    '90,395 180,422 350,398 485,366,1 580,370,1 668,412,-1 715,456,-1'
  ]),
  createStep(
    { ...wrapped, tagReturn: '76,310 110,376 200,396 350,384', tag: '485,362,1 580,368 668,412,-1 725,465,-1' },
    ['150,120 60,120', '770,450 820,496']
  ),
  createStep({
    standing: '-20,250 548,250',
    overhand: `570,249,2 594,254,2 610,250 622,234,-2 642,216 668,230,2 682,276,2 668,320,2 624,338,1 582,320,-1 566,280,-2
      574,240,-2 598,214 620,230,2 640,250 670,238,-2`,
    eyeLoop: '730,200 815,180,1 884,214,1 906,250',
    eyeReturn: '884,288,-1 815,318,-1 740,300,-1',
    firstPass: '680,281,-1 626,279,-0.5 570,280',
    wraps: createHelix({
      fromX: 544,
      toX: 544 - WRAP_COUNT * (TIGHT_PITCH + 2),
      y: 250,
      radius: 26,
      turnCount: WRAP_COUNT
    }).slice(1, -1),
    tagReturn: '430,286 452,305 515,307,1',
    tag: '575,308,1 620,308,0.5 656,328,-1 686,362,-1'
  })
]
