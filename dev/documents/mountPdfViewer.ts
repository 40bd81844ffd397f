// Imported first, the worker module registers itself on the main thread and needs no URL.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs'

import { getDocument, TextLayer, type PDFDocumentProxy, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs'

import type { PdfViewHandle, PdfViewProps } from '@/contexts/documentServices'

import { attachZoomGestures } from './attachZoomGestures'

// Sharp up to about 3× zoom on a standard display.
const CANVAS_WIDTH_PX = 1300

// The page that crosses this share of the view's height is the current one.
const CURRENT_PAGE_LINE = 0.4

type ViewerOptions = Pick<PdfViewProps, 'onPageChange' | 'onLinkPress'> & { signal: AbortSignal }

type LinkAnnotation = { rect: number[]; url?: string; dest?: string | unknown[] }

async function findLinkedPage(pdf: PDFDocumentProxy, destination: string | unknown[]): Promise<number> {
  const target = typeof destination === 'string' ? await pdf.getDestination(destination) : destination
  return (await pdf.getPageIndex(target?.[0])) + 1
}

function createLinkElement(page: PDFPageProxy, link: LinkAnnotation): HTMLAnchorElement {
  const viewport = page.getViewport({ scale: 1 })
  const [left, bottom, right, top] = viewport.convertToViewportRectangle(link.rect)
  const element = document.createElement('a')
  element.dataset.link = link.url ?? 'internal'
  element.style.left = `${(100 * left) / viewport.width}%`
  element.style.top = `${(100 * top) / viewport.height}%`
  element.style.width = `${(100 * (right - left)) / viewport.width}%`
  element.style.height = `${(100 * (bottom - top)) / viewport.height}%`
  return element
}

async function renderPage(page: PDFPageProxy, onLinkClick: (link: LinkAnnotation) => void): Promise<HTMLElement[]> {
  const baseViewport = page.getViewport({ scale: 1 })
  const viewport = page.getViewport({ scale: CANVAS_WIDTH_PX / baseViewport.width })
  const canvas = Object.assign(document.createElement('canvas'), { width: viewport.width, height: viewport.height })
  const textContainer = Object.assign(document.createElement('div'), { className: 'pdf-text' })

  await page.render({ canvas, viewport }).promise
  const textContentSource = await page.getTextContent()
  await new TextLayer({ container: textContainer, textContentSource, viewport: baseViewport }).render()
  const annotations: LinkAnnotation[] = await page.getAnnotations()
  const links = annotations
    .filter(link => link.url ?? link.dest)
    .map(link => Object.assign(createLinkElement(page, link), { onclick: () => onLinkClick(link) }))

  return [canvas, textContainer, ...links]
}

/** Fills `container` with scrolling, zoomable pages until `signal` aborts. Only pages near the view are drawn. */
export async function mountPdfViewer(
  container: HTMLElement,
  bytes: Uint8Array,
  { signal, onPageChange, onLinkPress }: ViewerOptions
): Promise<PdfViewHandle> {
  const pdf = await getDocument({ data: bytes, verbosity: 0 }).promise
  const pages = await Promise.all(Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1)))
  signal.throwIfAborted()

  const pageElements = pages.map(page => {
    const { width, height } = page.getViewport({ scale: 1 })
    const element = Object.assign(document.createElement('div'), { className: 'pdf-page' })
    element.dataset.testid = `pdf-page-${page.pageNumber}`
    element.style.aspectRatio = `${width} / ${height}`
    element.style.setProperty('--page-width', String(width))
    return element
  })
  container.replaceChildren(...pageElements)

  function reportPage(): void {
    const line = container.scrollTop + container.clientHeight * CURRENT_PAGE_LINE
    onPageChange(pageElements.filter(element => element.offsetTop <= line).length, pdf.numPages)
  }

  function goToPage(pageNumber: number): void {
    container.scrollTop = pageElements[pageNumber - 1]?.offsetTop ?? 0
    reportPage()
  }

  function followLink({ url, dest }: LinkAnnotation): void {
    if (url) onLinkPress(url)
    else if (dest) void findLinkedPage(pdf, dest).then(goToPage)
  }

  async function updatePage({ target, isIntersecting }: IntersectionObserverEntry): Promise<void> {
    const page = pages[pageElements.indexOf(target as HTMLDivElement)]
    target.replaceChildren(...(page && isIntersecting ? await renderPage(page, followLink) : []))
  }

  const observer = new IntersectionObserver(entries => entries.forEach(updatePage), {
    root: container,
    rootMargin: '100% 0px'
  })
  pageElements.forEach(element => observer.observe(element))
  container.addEventListener('scroll', reportPage, { signal })
  attachZoomGestures(container, signal)
  signal.addEventListener('abort', () => observer.disconnect())

  return { goToPage }
}
