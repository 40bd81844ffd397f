import dayjs from 'dayjs'

import { JURISDICTION_NAMES } from '@/domain/documents/jurisdictions'

import type { CatalogEntry } from '../catalog'
import { ContentError } from '../ContentError'
import { Canvas } from './Canvas'
import { createStack, createText, measureStack, type Element } from './layout'
import { COLORS, CONTENT_HEIGHT, CONTENT_TOP, CONTENT_WIDTH, GAP, PAGE, TEXT } from './style'

export const COVER_ANCHOR = 'cover'

const NOTICE = 'For reference only. The official agency text prevails.'

const HEADER_LINK_WIDTH = 72

/** Content that starts on a new page, and flows onto more pages when it must. */
export type Chapter = { title: string; anchor: string; elements: Element[] }

type Page = { chapter: Chapter; elements: Element[]; isContinuation: boolean }

export function formatEditionDate(entry: CatalogEntry): string {
  return `${dayjs(entry.editionDate).format('MMM D, YYYY')} edition`
}

export function createCanvas(entry: CatalogEntry, illustrationDirectory: string): Canvas {
  const title = `${JURISDICTION_NAMES[entry.jurisdictionId]}: ${entry.title} (Tailspot summary)`
  return new Canvas({ title, editionDate: entry.editionDate, illustrationDirectory })
}

/** Paginates and draws `chapters`. The first page is the cover, which has no running header. */
export function drawDocument(canvas: Canvas, entry: CatalogEntry, chapters: Chapter[]): Promise<Uint8Array> {
  const pages = chapters.flatMap(chapter => paginateChapter(canvas, entry, chapter))

  pages.forEach(({ chapter, elements, isContinuation }, index) => {
    for (const anchor of [!isContinuation && chapter.anchor, ...elements.map(element => element.anchor)]) {
      if (anchor) canvas.pageNumbersByAnchor.set(anchor, index + 1)
    }
  })

  pages.forEach(({ chapter, elements, isContinuation }, index) => {
    canvas.startPage(index + 1)
    if (!isContinuation) canvas.document.outline.addItem(chapter.title)
    if (index > 0) drawHeader(canvas, entry)
    createStack(elements, GAP).draw({ x: PAGE.margin, y: CONTENT_TOP, width: CONTENT_WIDTH, height: CONTENT_HEIGHT })
    drawFooter(canvas, entry, `${index + 1} / ${pages.length}`)
  })

  return canvas.finish()
}

function paginateChapter(canvas: Canvas, entry: CatalogEntry, chapter: Chapter): Page[] {
  let page: Page = { chapter, elements: [], isContinuation: false }
  const pages = [page]
  let run: Element[] = []

  function fitsOnPage(): boolean {
    // The tolerance absorbs rounding in a page that is filled exactly.
    return measureStack([...page.elements, ...run], CONTENT_WIDTH) <= CONTENT_HEIGHT + 0.01
  }

  for (const element of chapter.elements) {
    run.push(element)
    if (element.keepsWithNext) continue

    if (!fitsOnPage()) {
      page = {
        chapter,
        elements: [createText(canvas, `${chapter.title}, continued`, TEXT.label)],
        isContinuation: true
      }
      pages.push(page)
    }
    if (!fitsOnPage()) throw new ContentError(`${entry.id}: a text under "${chapter.title}" is longer than one page`)
    page.elements.push(...run)
    run = []
  }

  return pages
}

function drawHeader(canvas: Canvas, entry: CatalogEntry): void {
  const { width, margin, headerHeight: height } = PAGE
  const title = `${JURISDICTION_NAMES[entry.jurisdictionId]} · ${entry.title}`
  const textBox = { x: margin, y: 10.5, width: CONTENT_WIDTH }

  canvas.fillBox({ x: 0, y: 0, width, height }, COLORS.text)
  canvas.drawText(title, { font: 'display', size: 15, color: COLORS.surface }, textBox)
  if (entry.kind !== 'regulations') return

  canvas.drawText('Contents', { ...TEXT.strong, color: COLORS.tape, align: 'right' }, { ...textBox, y: 11.5 })
  const linkWidth = HEADER_LINK_WIDTH + margin
  canvas.addLink({ x: width - linkWidth, y: 0, width: linkWidth, height }, { anchor: COVER_ANCHOR })
}

function drawFooter(canvas: Canvas, entry: CatalogEntry, pageLabel: string): void {
  const top = PAGE.height - PAGE.footerHeight
  const textBox = { x: PAGE.margin, y: top + 5, width: CONTENT_WIDTH }
  const style = { ...TEXT.caption, size: 11 }

  canvas.fillBox({ x: 0, y: top, width: PAGE.width, height: PAGE.footerHeight }, COLORS.background)
  canvas.drawText(`Tailspot summary · ${formatEditionDate(entry)}`, { ...style, font: 'semibold' }, textBox)
  canvas.drawText(pageLabel, { ...style, font: 'semibold', align: 'right' }, textBox)
  canvas.drawText(NOTICE, style, { ...textBox, y: top + 18.5 })
}
