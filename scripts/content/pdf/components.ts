import type { RuleItem } from '../regulations/generalRules'
import type { Canvas, LinkTarget } from './Canvas'
import { centerVertically, createFigure, createPanel, createRow, createStack, createText, type Element } from './layout'
import { COLORS, GAP, TEXT, type TextStyle } from './style'

// Stroked paths on a 24-point grid.
const ICON_PATHS = {
  warning: 'M12 3L22.5 21H1.5Z M12 10V14 M12 17.4V17.5',
  prohibited: 'M2 12A10 10 0 0 1 22 12A10 10 0 0 1 2 12 M5 5L19 19',
  chevron: 'M9 5L16 12L9 19',
  external: 'M7 17L17 7 M8 7H17V16'
} as const

export function createIcon(canvas: Canvas, name: keyof typeof ICON_PATHS, color: string, size: number): Element {
  return createFigure(size, ({ x, y }) => {
    canvas.document
      .save()
      .translate(x, y)
      .scale(size / 24)
    canvas.strokePath(ICON_PATHS[name], color, 2.4)
    canvas.document.restore()
  })
}

export function createIllustration(canvas: Canvas, speciesId: string, height: number): Element {
  return createFigure(height, box => canvas.drawIllustration(speciesId, box))
}

export function createTitle(canvas: Canvas, text: string): Element {
  return { ...createText(canvas, text, TEXT.title), keepsWithNext: true }
}

export function createHeading(canvas: Canvas, text: string): Element {
  const heading = createText(canvas, text, { ...TEXT.heading, color: COLORS.accent })
  return { ...createStack([createFigure(6), heading]), keepsWithNext: true }
}

export function createBullet(canvas: Canvas, text: string, style: TextStyle = TEXT.body): Element {
  const dot = createFigure(0, ({ x, y }) => canvas.document.circle(x + 3, y + style.size * 0.68, 2).fill(COLORS.accent))
  return createRow([{ element: dot, width: 6 }, { element: createText(canvas, text, style) }], 6)
}

export function createRuleItem(canvas: Canvas, { name, text }: RuleItem): Element {
  return createStack([name && createText(canvas, name, TEXT.strong), createText(canvas, text, TEXT.body)])
}

export function createWarning(canvas: Canvas, title: string, text?: string): Element {
  const color = COLORS.warning
  const heading = createRow(
    [
      { element: createIcon(canvas, 'warning', color, 15), width: 15 },
      { element: createText(canvas, title, { ...TEXT.strong, size: 13, color }) }
    ],
    6
  )
  const body = text && createText(canvas, text, { ...TEXT.secondary, color })
  return createPanel(canvas, createStack([heading, body], 2), { fill: COLORS.warningTint })
}

export function createConfirmationMark(canvas: Canvas, reason: string): Element {
  return createWarning(canvas, `Confirm with the agency: ${reason}`)
}

export function createLinkButton(canvas: Canvas, label: string, link: LinkTarget, detail?: string): Element {
  const text = createStack([
    createText(canvas, label, { ...TEXT.strong, color: COLORS.link }),
    detail && createText(canvas, detail, TEXT.caption)
  ])
  const icon = createIcon(canvas, 'url' in link ? 'external' : 'chevron', COLORS.link, 14)
  const row = createRow([{ element: centerVertically(text, 28) }, { element: centerVertically(icon), width: 14 }], 2)
  return createPanel(canvas, row, { fill: COLORS.shallows, link })
}

/** A line of link text, whose touch area reaches beyond it. */
export function createTextLink(canvas: Canvas, label: string, style: TextStyle, link: LinkTarget): Element {
  const text = createText(canvas, `${label} ›`, { ...style, font: 'semibold', color: COLORS.link })

  return {
    measure: text.measure,
    draw(box) {
      text.draw(box)
      canvas.addLink({ ...box, y: box.y - GAP, height: box.height + 2 * GAP }, link)
    }
  }
}

export function createWebLink(canvas: Canvas, label: string, url: string): Element {
  return createLinkButton(canvas, label, { url }, new URL(url).hostname.replace(/^www\./, ''))
}
