import { JURISDICTION_NAMES } from '@/domain/documents/jurisdictions'

import type { CatalogEntry } from '../catalog'
import type { Canvas } from './Canvas'
import { formatEditionDate } from './drawDocument'
import { createFigure, type Element } from './layout'
import { drawCoverMap } from './maps'
import { COLORS, CONTENT_TOP, PAGE, TEXT } from './style'

const MAP_HEIGHT = 160
const BAND_HEIGHT = 26

/** The top of the first page. It bleeds to the page's edges. */
export function createCoverHeader(canvas: Canvas, entry: CatalogEntry, subtitle: string): Element {
  return createFigure(MAP_HEIGHT + BAND_HEIGHT - CONTENT_TOP + 2, ({ x, width }) => {
    const style = { color: COLORS.surface, align: 'center' } as const
    // Centered on the open water, which lies left of the page's center.
    const textBox = { x, width: width - 20 }

    drawCoverMap(canvas, entry.jurisdictionId, { x: 0, y: 0, width: PAGE.width, height: MAP_HEIGHT })
    canvas.drawText(
      JURISDICTION_NAMES[entry.jurisdictionId],
      { font: 'display', size: 36, ...style },
      { ...textBox, y: 78 }
    )
    canvas.drawText(subtitle, { ...TEXT.strong, ...style }, { ...textBox, y: 120 })
    canvas.drawText(formatEditionDate(entry), { ...TEXT.secondary, ...style }, { ...textBox, y: 137 })

    canvas.fillBox({ x: 0, y: MAP_HEIGHT, width: PAGE.width, height: BAND_HEIGHT }, COLORS.warningTint)
    canvas.drawText(
      'Tailspot’s summary, not an official agency document.',
      { ...TEXT.strong, size: 13, color: COLORS.warning, align: 'center' },
      { x, y: MAP_HEIGHT + 4.5, width }
    )
  })
}
