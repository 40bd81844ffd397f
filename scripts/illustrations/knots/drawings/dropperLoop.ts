import { type Point, parsePoints } from '../path'
import { TIGHT_PITCH, createHelix } from '../shapes'
import { type KnotStepDrawing, type Sections, createLine } from '../strand'

const TURN_COUNT = 3
const CENTER_X = 600
const AXIS_Y = 290
// The lower strand goes up in front, and the upper strand goes down behind.
const TWIST_ARROWS = ['578,318,1 566,250,1 576,180,1', '622,262,-1 634,330,-1 624,400,-1']
const MATERIALS = { standing: 'teal', rightWraps: 'orange', rightCore: 'teal' } as const

function createStep(sections: Sections, arrows?: string[]): KnotStepDrawing {
  return { lines: [createLine(sections, MATERIALS)], arrows }
}

/**
 * The overlap after it is twisted from the middle, so that its two halves have opposite handedness. The right half
 * has one more crossing: the one that closed the original loop.
 */
function createTwistedLine(turnCount: number, pitch: number, loop: string): Sections {
  const createTwist = (direction: number, radius: number): Point[] => {
    const sideTurnCount = direction > 0 ? turnCount + 0.5 : turnCount
    const fromX = CENTER_X + direction * 80
    const toX = fromX + direction * sideTurnCount * pitch
    const firstDepth = -Math.sign(radius)
    return createHelix({ fromX, toX, y: AXIS_Y, radius, turnCount: sideTurnCount, firstDepth }).slice(2, -2)
  }
  const createOpening = (offsetY: number): string =>
    `${CENTER_X - 55},${AXIS_Y + offsetY * 0.8} ${CENTER_X},${AXIS_Y + offsetY} ${CENTER_X + 55},${AXIS_Y + offsetY * 0.8}`

  return {
    standing: `-20,${AXIS_Y - 26} ${CENTER_X - 130 - turnCount * pitch},${AXIS_Y - 26}`,
    leftCore: createTwist(-1, -26).reverse(),
    openingTop: createOpening(-58),
    rightWraps: createTwist(1, -26),
    loop,
    leftWraps: createTwist(-1, 26).reverse(),
    openingBottom: createOpening(58),
    rightCore: createTwist(1, 26),
    end: `${CENTER_X + 130 + (turnCount + 0.5) * pitch},${AXIS_Y - 26} 1220,${AXIS_Y - 26}`
  }
}

// Pulled tight, each strand runs straight to the far side of the knot and coils back toward the middle.
const TIGHT_COIL = { y: 400, radius: 32, turnCount: TURN_COUNT, firstDepth: -2 }
const TIGHT_COIL_LENGTH = TURN_COUNT * TIGHT_PITCH

export const DROPPER_LOOP: KnotStepDrawing[] = [
  createStep(
    {
      standing: '-20,264 400,264 520,248 600,232 655,240',
      rightWraps: '730,258 820,264 930,274,1 1020,310,1',
      loop: '1072,400 980,512 600,570 220,512 130,410 190,334',
      leftWraps: '310,316 400,316 520,332 600,348 655,340',
      rightCore: '730,322 820,314 930,302,-1 1040,272,-1',
      end: '1130,264 1220,264'
    },
    TWIST_ARROWS
  ),
  createStep(createTwistedLine(1, 240, '1104,372 1070,462 920,530 600,560 330,532 200,462 186,372'), TWIST_ARROWS),
  createStep(createTwistedLine(TURN_COUNT, 118, '1116,370 1075,460 920,530 600,560 290,530 165,460 132,370'), [
    '600,520,1 600,348,1 600,290 600,232,-1 600,170,-1'
  ]),
  createStep(
    createTwistedLine(
      TURN_COUNT,
      118,
      `1112,365 1055,445 880,476 700,460 632,400,1 624,340,1 622,290 626,236,-1 650,160,-1 600,96 550,160,-1 574,236,-1
        578,290 576,340,1 568,400,1 500,460 340,476 185,445 136,370`
    ),
    ['700,170 700,80']
  ),
  createStep(
    createTwistedLine(
      TURN_COUNT,
      76,
      `962,345 920,392 800,404 690,408 630,390,1 618,340,1 616,290 622,236,-1 672,120,-1 600,36 528,120,-1 578,236,-1
        584,290 582,340,1 570,390,1 510,408 420,404 310,392 274,345`
    ),
    ['160,190 60,190', '1040,190 1140,190']
  ),
  createStep({
    standing: '-20,400 300,400 440,396',
    leftCore: '500,388 570,386 630,386',
    rightWraps: [
      ...parsePoints('680,384 694,386,-1 702,408,-2'),
      ...createHelix({ ...TIGHT_COIL, fromX: 628 + TIGHT_COIL_LENGTH, toX: 628, firstDepth: 2 }).slice(0, -1)
    ],
    loop: `618,428,1 612,412,1 612,400 612,384,-1 618,340,-1 668,200 660,100 600,60 540,100 532,200 582,340,-1 588,384,-1
      588,400 588,412,1 584,426,1`,
    leftWraps: createHelix({ ...TIGHT_COIL, fromX: 572, toX: 572 - TIGHT_COIL_LENGTH }).slice(1, -1),
    rightCore: '506,416 530,408,-0.4 600,412,-0.5 690,409,-0.4',
    end: '760,404 900,400 1220,400'
  })
]
