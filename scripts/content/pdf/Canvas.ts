import { existsSync, readFileSync } from 'node:fs'
import path from 'node:path'

import { toBytes } from 'pdfkit/output'
// The standalone build compresses in JavaScript. The default one uses Node's zlib, whose output varies between
// machines, and the committed hashes must not.
import PDFDocument from 'pdfkit/standalone'

import { ContentError } from '../ContentError'
import { findMissingCharacter } from './findMissingCharacter'
import { COLORS, FONT_MODULES, PAGE, type TextStyle } from './style'

// Extra leading, as a fraction of the font size.
const LINE_GAP_RATIO = 0.06

export type Box = { x: number; y: number; width: number; height: number }

/** An anchor in this document, or a web address. */
export type LinkTarget = { anchor: string } | { url: string }

type CanvasOptions = { title: string; editionDate: string; illustrationDirectory: string }

/** A pdfkit document with the styles, drawings and anchors of a summary. */
export class Canvas {
  readonly document: PDFKit.PDFDocument
  readonly pageNumbersByAnchor = new Map<string, number>()
  private readonly illustrationUris = new Map<string, string>()

  constructor(private readonly options: CanvasOptions) {
    this.document = new PDFDocument({
      size: [PAGE.width, PAGE.height],
      margin: 0,
      lang: 'en-US',
      displayTitle: true,
      // The creation date also seeds the file id, so it must not be the time of the build.
      info: { Title: options.title, Author: 'Tailspot', CreationDate: new Date(options.editionDate) }
    })
    for (const [name, modulePath] of Object.entries(FONT_MODULES)) {
      this.document.registerFont(name, readFileSync(require.resolve(modulePath)))
    }
  }

  measureHeight(text: string, style: TextStyle, width: number): number {
    return this.applyStyle(style).heightOfString(text, { width, lineGap: style.size * LINE_GAP_RATIO })
  }

  drawText(text: string, style: TextStyle, { x, y, width }: Omit<Box, 'height'>): void {
    const character = findMissingCharacter(text, style.font)
    if (character) {
      throw new ContentError(
        `${this.options.title}: the typeface has no ${JSON.stringify(character)}. Rewrite "${text}"`
      )
    }

    this.applyStyle(style)
      .fillColor(style.color ?? COLORS.text)
      .text(text, x, y, { width, align: style.align, lineGap: style.size * LINE_GAP_RATIO })
  }

  fillBox({ x, y, width, height }: Box, color: string, radius = 0): void {
    if (radius > 0) this.document.roundedRect(x, y, width, height, radius).fill(color)
    else this.document.rect(x, y, width, height).fill(color)
  }

  strokeBox({ x, y, width, height }: Box, color: string, radius: number): void {
    this.document.roundedRect(x, y, width, height, radius).lineWidth(1).stroke(color)
  }

  strokePath(svgPath: string, color: string, lineWidth: number): void {
    this.document.path(svgPath).lineWidth(lineWidth).lineCap('round').lineJoin('round').stroke(color)
  }

  hasIllustration(speciesId: string): boolean {
    return existsSync(this.getIllustrationPath(speciesId))
  }

  drawIllustration(speciesId: string, { x, y, width, height }: Box): void {
    const filePath = this.getIllustrationPath(speciesId)
    // pdfkit embeds an image once for each distinct string, but once for each use of a buffer.
    const uri = this.illustrationUris.get(speciesId) ?? `data:image/jpeg;base64,${readFileSync(filePath, 'base64')}`
    this.illustrationUris.set(speciesId, uri)
    try {
      this.document.image(uri, x, y, { fit: [width, height], align: 'center', valign: 'center' })
    } catch (error) {
      throw new ContentError(`${filePath}: not a readable JPEG: ${String(error)}`)
    }
  }

  getPageNumber(anchor: string): number {
    const pageNumber = this.pageNumbersByAnchor.get(anchor)
    if (!pageNumber) throw new Error(`No page has the anchor "${anchor}"`)
    return pageNumber
  }

  startPage(pageNumber: number): void {
    if (pageNumber > 1) this.document.addPage()
    this.document.addNamedDestination(getDestinationName(pageNumber), 'XYZ', 0, 0, 0)
  }

  addLink({ x, y, width, height }: Box, target: LinkTarget): void {
    if ('url' in target) this.document.link(x, y, width, height, target.url)
    else this.document.goTo(x, y, width, height, getDestinationName(this.getPageNumber(target.anchor)))
  }

  finish(): Promise<Uint8Array> {
    const bytes = toBytes(this.document)
    this.document.end()
    return bytes
  }

  private applyStyle({ font, size }: TextStyle): PDFKit.PDFDocument {
    return this.document.font(font).fontSize(size)
  }

  private getIllustrationPath(speciesId: string): string {
    return path.join(this.options.illustrationDirectory, `${speciesId}.jpg`)
  }
}

// Zero-padded, because pdfkit sorts names by locale and viewers search them by byte value.
function getDestinationName(pageNumber: number): string {
  return `page${String(pageNumber).padStart(4, '0')}`
}
