import { offsetPath, parsePoints } from '../path'
import { createHook } from '../shapes'
import { type KnotStepDrawing, LINE_RADIUS, createLine } from '../strand'

const hook = createHook({ eyeX: 700, eyeY: 350, eyeRadius: 56, shankLength: 310, gap: 190 })

type DoubledLine = {
  /** The center line of the doubled part, from the standing line toward the loop. */
  doubled: string
  /** The loop's two halves, from the left leg of `doubled` to its right leg. */
  loop: [string, string]
  standing: string
  tag: string
}

function createStep({ doubled, loop, standing, tag }: DoubledLine, arrows?: string[]): KnotStepDrawing {
  const centerLine = parsePoints(doubled)
  const sections = {
    standing,
    firstLeg: offsetPath(centerLine, 0.5 - LINE_RADIUS),
    loopStart: loop[0],
    loopEnd: loop[1],
    secondLeg: offsetPath(centerLine, LINE_RADIUS - 0.5).reverse(),
    tag
  }
  return { hook, lines: [createLine(sections, { standing: 'teal', loopEnd: 'orange' })], arrows }
}

const looseEnds = { standing: '-20,338 80,338', tag: '100,366 40,390' }
const eyePass = '610,412,1 675,388,1 696,350 675,312,-1 610,288,-1'
const overhand = `150,350 230,358 320,400 420,450 520,448 ${eyePass} 520,252 400,232 290,262,1 242,350,1 256,450,1
  320,500 385,470,-1 415,410,-1 440,330 462,240,1 490,170,1`

export const PALOMAR: KnotStepDrawing[] = [
  createStep(
    {
      ...looseEnds,
      doubled: `150,350 260,358 400,400 520,424 ${eyePass} 520,262 450,250`,
      loop: ['395,266 335,268 305,235', '338,200 395,220']
    },
    ['272,246,1 240,296,1 232,380,1 262,462,1 330,484 388,446,-1 410,396,-1 424,336,-1 438,280,1 452,220,1 466,166,1']
  ),
  createStep({ ...looseEnds, doubled: overhand, loop: ['498,112 528,62 584,54', '596,106 548,142'] }, [
    '640,76 860,96 1070,200 1160,370 1140,514 1060,574 950,582'
  ]),
  createStep(
    {
      ...looseEnds,
      doubled: `${overhand} 550,122 630,108`,
      loop: [
        '780,96 950,140,-1 1050,270,-1 1074,420,-1 1068,540,-1 1036,588',
        '1008,556,1 1000,460,1 972,330,1 890,204,1 760,138'
      ]
    },
    ['960,586 800,576 660,516']
  ),
  createStep(
    {
      ...looseEnds,
      doubled: `${overhand.replace('490,170,1', '478,190,1')} 510,160,1`,
      loop: ['560,138 600,185,-2 612,290,-2 610,430,-2 582,490', '553,450,2 550,350,2 552,240,2 544,188,1']
    },
    ['150,270 50,270', '130,440 50,470']
  ),
  createStep({
    standing: '-20,338 380,338',
    tag: '404,365 370,380',
    doubled: `430,350 480,356 545,384 615,394,1 672,384,1 696,350 672,316,-1 615,304,-1 545,294 490,300,1 464,350,1
      476,404,1 512,422 540,392,-1 546,345 550,298,1 562,268,1`,
    loop: ['586,244 616,268,-2 624,330,-2 622,410,-2 608,436', '596,410,2 595,340,2 592,284,2']
  })
]
