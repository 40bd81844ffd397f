import { LENGTH_TYPE_NAMES } from '../regulations/describeLimit'
import type { LimitRow } from '../regulations/limits'
import type { Canvas } from './Canvas'
import { createFigure, createPanel, createRow, createStack, createText, centerVertically, type Element } from './layout'
import { COLORS, TEXT } from './style'

// Paths are on a 200 × 84 grid, with the fish's head to the left.
const GRID = { width: 200, height: 84, tapeY: 77 }
const DIAGRAM_WIDTH = 140

type Fish = { body: string; fins: string; gill: string; eye: [x: number, y: number] }

const DRUM: Fish = {
  body: 'M6 39C12 27 36 17 66 17C104 17 134 29 162 31L192 22Q188 36 194 51L162 42C134 45 104 54 68 54C38 54 14 49 6 39Z',
  fins: 'M56 18L66 3Q82 7 92 19L100 11Q126 15 146 29Z M58 53L70 66L76 53Z M118 49L130 62L140 44Z',
  gill: 'M40 23Q52 37 40 51 M6 39L18 41 M52 41L72 45L54 47',
  eye: [22, 33]
}

const TUNA: Fish = {
  body: 'M6 37C20 22 48 14 76 14C112 14 140 29 166 34Q176 16 194 5Q186 22 180 36Q186 50 194 67Q176 56 166 39C140 45 112 58 76 58C48 58 20 50 6 37Z',
  fins: 'M58 16L66 3Q78 12 98 16L116 3L116 20Z M106 54L122 67L120 50Z M56 56L68 65L68 57Z',
  gill: 'M42 20Q54 36 42 53 M6 37L20 40',
  eye: [22, 33]
}

const BILLFISH: Fish = {
  body: 'M2 35L40 32C50 24 62 21 78 21C112 21 142 31 168 34Q178 14 196 3Q186 22 181 36Q186 50 196 68Q178 57 168 39C142 43 112 51 80 51C62 51 46 46 28 41L42 37Z',
  fins: 'M58 25Q62 8 74 2Q76 16 92 18L146 30Z M122 46L136 58L134 43Z M66 49L88 62L76 50Z',
  gill: 'M60 26Q69 37 60 47 M42 37L50 39',
  eye: [50, 33]
}

type Diagram = { fish: Fish; startX: number; endX: number; endY: number; text: string; curve?: string }

const DIAGRAMS = {
  TL: { fish: DRUM, startX: 6, endX: 194, endY: 51, text: 'Snout to the tip of the tail.' },
  FL: { fish: TUNA, startX: 6, endX: 180, endY: 36, text: 'Snout to the middle of the fork.' },
  CFL: {
    fish: TUNA,
    startX: 6,
    endX: 180,
    endY: 36,
    text: 'Snout to the fork, with the tape lying on the body.',
    curve: 'M6 37Q76 20 180 36'
  },
  LJFL: { fish: BILLFISH, startX: 28, endX: 181, endY: 36, text: 'Lower jaw to the fork, without the bill.' }
} satisfies Record<string, Diagram>

/** One diagram for each fish length type that `rows` use. */
export function createMeasuringDiagrams(canvas: Canvas, rows: LimitRow[]): Element[] {
  return (Object.keys(DIAGRAMS) as (keyof typeof DIAGRAMS)[])
    .filter(lengthType => rows.some(row => row.length_type === lengthType))
    .map(lengthType => {
      const name = LENGTH_TYPE_NAMES[lengthType]
      const text = createStack([
        createText(canvas, name.charAt(0).toUpperCase() + name.slice(1), TEXT.strong),
        createText(canvas, DIAGRAMS[lengthType].text, TEXT.secondary)
      ])
      const figure = centerVertically(createDiagramFigure(canvas, DIAGRAMS[lengthType]))
      const row = createRow([{ element: figure, width: DIAGRAM_WIDTH }, { element: centerVertically(text) }], 12)
      return createPanel(canvas, row, { fill: COLORS.shallows })
    })
}

function createDiagramFigure(canvas: Canvas, { fish, startX, endX, endY, curve }: Diagram): Element {
  const scale = DIAGRAM_WIDTH / GRID.width

  return createFigure(GRID.height * scale, ({ x, y }) => {
    const { document } = canvas

    document.save().translate(x, y).scale(scale)
    document.path(fish.fins).fill(COLORS.nightCoast)
    document.path(fish.body).fill(COLORS.nightLand)
    canvas.strokePath(fish.gill, COLORS.nightCoast, 1.2)
    document.circle(...fish.eye, 2.2).fill(COLORS.surface)

    if (curve) {
      canvas.strokePath(curve, COLORS.tape, 4)
      document.circle(startX, 37, 3).circle(endX, endY, 3).fill(COLORS.accent)
    } else {
      canvas.fillBox({ x: startX, y: GRID.tapeY - 4, width: endX - startX, height: 8 }, COLORS.tape)
      for (let tickX = startX + 8; tickX < endX - 2; tickX += 8) {
        canvas.fillBox({ x: tickX, y: GRID.tapeY - 4, width: 0.8, height: 4 }, COLORS.warning)
      }
      canvas.strokePath(`M${startX} 40V${GRID.tapeY + 4} M${endX} ${endY}V${GRID.tapeY + 4}`, COLORS.accent, 1.6)
    }
    document.restore()
  })
}
