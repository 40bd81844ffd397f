import type { Box, Canvas, LinkTarget } from './Canvas'
import { GAP, RADIUS, type TextStyle } from './style'

/** A rectangle of content. Its height depends on the width that it is given. */
export type Element = {
  measure: (width: number) => number
  draw: (box: Box) => void
  /** Names the page that the element lands on. Read from a chapter's top-level elements only. */
  anchor?: string
  /** True for a heading, which must not end a page. */
  keepsWithNext?: boolean
}

type PanelOptions = { fill?: string; stroke?: string; padding?: number; link?: LinkTarget }

export function createText(canvas: Canvas, text: string, style: TextStyle): Element {
  const heightsByWidth = new Map<number, number>()

  return {
    measure(width) {
      const height = heightsByWidth.get(width) ?? canvas.measureHeight(text, style, width)
      heightsByWidth.set(width, height)
      return height
    },
    draw: box => canvas.drawText(text, style, box)
  }
}

export function createFigure(height: number, draw: Element['draw'] = () => {}): Element {
  return { measure: () => height, draw }
}

export function measureStack(elements: Element[], width: number, gap = GAP): number {
  return elements.reduce((height, element) => height + element.measure(width), gap * Math.max(elements.length - 1, 0))
}

/** Elements from top to bottom. Absent ones are skipped. */
export function createStack(children: (Element | false | undefined | '')[], gap = 0): Element {
  const elements = children.filter(child => typeof child === 'object')

  return {
    measure: width => measureStack(elements, width, gap),
    draw({ x, y, width }) {
      let top = y
      for (const element of elements) {
        const height = element.measure(width)
        element.draw({ x, y: top, width, height })
        top += height + gap
      }
    }
  }
}

/** Elements from left to right, all as tall as the tallest. Columns without a width share what is left. */
export function createRow(columns: { element: Element; width?: number }[], gap = GAP): Element {
  function resolveColumns(rowWidth: number): { element: Element; width: number }[] {
    const freeWidth = columns.reduce((rest, { width = 0 }) => rest - width, rowWidth - gap * (columns.length - 1))
    const sharedWidth = freeWidth / columns.filter(column => column.width === undefined).length
    return columns.map(({ element, width = sharedWidth }) => ({ element, width }))
  }

  return {
    measure: rowWidth => Math.max(...resolveColumns(rowWidth).map(({ element, width }) => element.measure(width))),
    draw(box) {
      let left = box.x
      for (const { element, width } of resolveColumns(box.width)) {
        element.draw({ ...box, x: left, width })
        left += width + gap
      }
    }
  }
}

export function createGridRows(cells: Element[], columnCount: number): Element[] {
  return Array.from({ length: Math.ceil(cells.length / columnCount) }, (_, rowIndex) =>
    createRow(
      Array.from({ length: columnCount }, (_, columnIndex) => ({
        element: cells[rowIndex * columnCount + columnIndex] ?? createFigure(0)
      }))
    )
  )
}

export function centerVertically(element: Element, minimumHeight = 0): Element {
  return {
    measure: width => Math.max(element.measure(width), minimumHeight),
    draw(box) {
      const height = element.measure(box.width)
      element.draw({ ...box, y: box.y + (box.height - height) / 2, height })
    }
  }
}

export function createPanel(canvas: Canvas, child: Element, options: PanelOptions): Element {
  const { fill, stroke, padding = GAP, link } = options

  return {
    measure: width => child.measure(width - 2 * padding) + 2 * padding,
    draw(box) {
      if (fill) canvas.fillBox(box, fill, RADIUS)
      child.draw({
        x: box.x + padding,
        y: box.y + padding,
        width: box.width - 2 * padding,
        height: box.height - 2 * padding
      })
      if (stroke) canvas.strokeBox(box, stroke, RADIUS)
      if (link) canvas.addLink(box, link)
    }
  }
}
