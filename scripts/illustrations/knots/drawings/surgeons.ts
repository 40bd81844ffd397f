import { type Point, offsetPath, parsePoints } from '../path'
import { TIGHT_PITCH, createBarrel, createHelix } from '../shapes'
import { type KnotStepDrawing, KNOT_CANVAS, LINE_RADIUS, type Sections, createLine, transformSections } from '../strand'

const PASS_COUNT = 2
const MAIN_LINE_MATERIALS = { standing: 'teal' } as const
const LEADER_MATERIALS = { tag: 'yellow', core: 'orange' } as const

const core = parsePoints('170,220 740,220')
const loop = parsePoints('880,262 925,370 830,485 600,520 390,488 296,390,1')

/** Both lines follow one center line. `mainTag` and `leaderEnd` continue them from its end. */
function createLooseStep(wraps: Point[], mainTag: string, leaderEnd: string, arrows: string[]): KnotStepDrawing {
  const createSections = (distance: number): Sections => {
    const points = offsetPath([...core, ...loop, ...wraps], distance)
    const coreLength = offsetPath([...core, ...loop], distance).length
    return { core: points.slice(0, coreLength), wraps: points.slice(coreLength) }
  }
  return {
    lines: [
      createLine(
        { standing: '-20,207 100,207', ...createSections(0.5 - LINE_RADIUS), tag: mainTag },
        MAIN_LINE_MATERIALS
      ),
      createLine({ tag: '50,262 110,238', ...createSections(LINE_RADIUS - 0.5), end: leaderEnd }, LEADER_MATERIALS)
    ],
    arrows
  }
}

function createWraps(turnCount: number, exit: string): Point[] {
  const helix = createHelix({ fromX: 270, toX: 270 + 250 * turnCount, y: 220, radius: 70, turnCount })
  return [...parsePoints('292,300,1'), ...helix.slice(4, -3), ...parsePoints(exit)]
}

/** `depthOffset` keeps the two lines apart where they cross inside the knot. */
function createTightLine(leftX: number, depthOffset: number): Sections {
  const barrel = createBarrel({ leftX, y: 310, wrapCount: PASS_COUNT, pitch: TIGHT_PITCH * 2 })
  // Mirrored in x: the lines enter from the left, and the loose wraps here are the uni knot's mirror image.
  return transformSections(barrel, ({ x, y, z }) => ({ x: KNOT_CANVAS.width - x, y, z: z + depthOffset }))
}

export const SURGEONS: KnotStepDrawing[] = [
  {
    lines: [
      createLine({ standing: '-20,207 800,207', tag: '940,207' }, MAIN_LINE_MATERIALS),
      createLine({ tag: '50,262 110,238', core: '170,234 800,234', end: '1130,234' }, LEADER_MATERIALS)
    ],
    arrows: ['1000,290 950,420 790,496 560,506 390,456 326,350']
  },
  createLooseStep(parsePoints('292,300,1 318,220,1 345,160,1'), '352,118 372,84', '384,134 440,84 530,66', [
    '420,140 460,160,-1 480,220,-1 505,300 540,340'
  ]),
  createLooseStep(createWraps(1, '530,316 562,410,1 580,520,1'), '600,556,1 614,584,1', '566,560,1 540,586,1 470,594', [
    '618,440,1 624,300,1 640,200,1 670,146 710,160,-1 730,220,-1 752,296'
  ]),
  createLooseStep(
    createWraps(PASS_COUNT, '780,306 850,344,1 930,352,1'),
    '990,336,1 1050,320',
    '1000,364,1 1080,366 1160,366',
    ['150,130 50,130', '1050,440 1150,440']
  ),
  {
    lines: [
      createLine(
        { standing: '-20,323 480,323', ...createTightLine(548, 0), tag: '690,334,-0.5 730,360' },
        MAIN_LINE_MATERIALS
      ),
      createLine(
        { tag: '470,376,1 500,348,1', ...createTightLine(574, 0.75), end: '660,314,0.3 700,302 760,298 1220,298' },
        LEADER_MATERIALS
      )
    ]
  }
]
