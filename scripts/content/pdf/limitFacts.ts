import type { Fact, ZoneLimit } from '../regulations/describeLimit'
import { MONTH_NAMES, parseSeason, type Season } from '../regulations/parseSeason'
import type { Canvas } from './Canvas'
import { createBullet, createIcon } from './components'
import { centerVertically, createFigure, createPanel, createRow, createStack, createText, type Element } from './layout'
import { COLORS, TEXT, type TextStyle } from './style'

// Values up to these lengths fit one line of a half-width tile, as a large figure and as a short text.
const FIGURE_MAX_LENGTH = 8
const SHORT_TEXT_MAX_LENGTH = 13

const LABEL_WIDTH = 76

/** Size and bag as large tiles, then the other facts as labelled lines. */
export function createSharedFacts(canvas: Canvas, facts: Fact[]): Element[] {
  const prohibition = facts.find(fact => fact.kind === 'prohibition')
  if (prohibition) return [createProhibitionBanner(canvas, prohibition)]

  const quantityFacts = facts.filter(fact => fact.kind === 'bag' || fact.kind === 'vessel')
  const bag = quantityFacts.find(fact => fact.kind === 'bag')
  // Where only the vessel limit is stated, it is the number that the angler needs.
  const quantity = bag?.isUnconfirmed ? quantityFacts.at(-1) : bag
  const tileFacts = facts.filter(fact => fact.kind === 'size' || fact === quantity)
  const lines = facts.filter(fact => !tileFacts.includes(fact)).map(fact => createFactLine(canvas, fact, TEXT.value))

  return [
    tileFacts.length > 0 &&
      createRow(tileFacts.map(fact => ({ element: createFactTile(canvas, fact, tileFacts.length === 1) }))),
    lines.length > 0 && createPanel(canvas, createStack(lines, 5), { fill: COLORS.background })
  ].filter(element => element !== false)
}

export function createZoneCard(canvas: Canvas, { zones, facts, rules }: ZoneLimit): Element {
  const content = createStack(
    [
      createText(canvas, zones.join(', '), { font: 'display', size: 16, color: COLORS.link }),
      ...facts.map(fact => createFactLine(canvas, fact, TEXT.strong)),
      ...rules.map(rule => createBullet(canvas, rule, { ...TEXT.body, size: 13 }))
    ],
    2
  )
  return createPanel(canvas, content, { stroke: COLORS.nightCoast })
}

function getValueColor({ kind, value, isUnconfirmed }: Fact): string {
  if (isUnconfirmed) return COLORS.warning
  if (kind !== 'season') return kind === 'prohibition' ? COLORS.error : COLORS.text
  if (value.startsWith('Closed')) return COLORS.error
  // A season such as "Set each year" may be closed today.
  return value.startsWith('Open') ? COLORS.text : COLORS.warning
}

function createFactTile(canvas: Canvas, fact: Fact, isFullWidth: boolean): Element {
  const { length } = fact.value
  const shortStyle = length <= FIGURE_MAX_LENGTH && /^\d/.test(fact.value) ? TEXT.figure : { ...TEXT.figure, size: 24 }
  const style = length <= SHORT_TEXT_MAX_LENGTH ? shortStyle : TEXT.value
  const value = createText(canvas, fact.value, { ...style, color: getValueColor(fact) })
  if (fact.isUnconfirmed) return createPanel(canvas, centerVertically(value), { fill: COLORS.warningTint })

  const label = createText(canvas, fact.label, TEXT.label)
  const detail = fact.detail && createText(canvas, fact.detail, { ...TEXT.secondary, color: COLORS.text })
  const content = isFullWidth
    ? createRow([
        { element: centerVertically(createStack([label, detail])), width: 2 * LABEL_WIDTH },
        { element: value }
      ])
    : createStack([label, value, detail])

  return createPanel(canvas, content, { fill: COLORS.shallows })
}

function createFactLine(canvas: Canvas, fact: Fact, style: TextStyle): Element {
  if (fact.isUnconfirmed) return createText(canvas, fact.value, { ...TEXT.strong, color: COLORS.warning })

  const season = fact.kind === 'season' ? parseSeason(fact.value) : undefined
  // Aligns the label's baseline with the value's.
  const label = createStack([createFigure(style.size - TEXT.label.size), createText(canvas, fact.label, TEXT.label)])
  const lineText = [fact.value, fact.detail].join(' ').trim()
  // One date range a line, so that no range is split.
  const text = season ? lineText.replaceAll(' and ', ' and\n') : lineText.replaceAll(/; (?=\d)/g, ';\n')
  const value = createText(canvas, text, { ...style, color: getValueColor(fact) })
  const line = createRow([{ element: label, width: LABEL_WIDTH }, { element: value }], 4)

  return createStack([line, season && createSeasonCalendar(canvas, season)], 3)
}

/** Twelve months in a bar: pale where the season is open, dark where it is closed. */
function createSeasonCalendar(canvas: Canvas, { areSpansOpen, spans }: Season): Element {
  const barHeight = 8

  return createFigure(barHeight + 13, ({ x, y, width }) => {
    const monthWidth = width / MONTH_NAMES.length
    const [spanColor, restColor] = areSpansOpen ? [COLORS.openSeason, COLORS.error] : [COLORS.error, COLORS.openSeason]

    canvas.document
      .save()
      .roundedRect(x, y, width, barHeight, barHeight / 2)
      .clip()
    canvas.fillBox({ x, y, width, height: barHeight }, restColor)
    for (const { start, end } of spans) {
      canvas.fillBox({ x: x + start * monthWidth, y, width: (end - start) * monthWidth, height: barHeight }, spanColor)
    }
    canvas.document.restore()

    MONTH_NAMES.forEach((name, index) => {
      const left = x + index * monthWidth
      if (index > 0) canvas.fillBox({ x: left - 0.5, y, width: 1, height: barHeight }, COLORS.surface)
      canvas.drawText(
        name,
        { ...TEXT.caption, size: 10, align: 'center' },
        { x: left, y: y + barHeight + 1, width: monthWidth }
      )
    })
  })
}

function createProhibitionBanner(canvas: Canvas, { value, detail }: Fact): Element {
  const color = COLORS.surface
  const text = createStack([
    createText(canvas, value, { ...TEXT.title, color }),
    detail && createText(canvas, detail, { ...TEXT.strong, color })
  ])
  const icon = centerVertically(createIcon(canvas, 'prohibited', color, 44))
  const row = createRow([{ element: icon, width: 44 }, { element: text }], 12)
  return createPanel(canvas, row, { fill: COLORS.error, padding: 14 })
}
