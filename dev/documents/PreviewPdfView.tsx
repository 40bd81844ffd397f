import './previewPdfView.css'

import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactElement } from 'react'

import type { PdfViewHandle, PdfViewProps } from '@/contexts/documentServices'

import { readPreviewFile } from './previewFiles'

export function PreviewPdfView({
  ref,
  fileName,
  initialPage,
  backgroundColor,
  ...handlers
}: PdfViewProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null)
  const viewerRef = useRef<PdfViewHandle>(null)
  const onPageChange = useEffectEvent(handlers.onPageChange)
  const onLinkPress = useEffectEvent(handlers.onLinkPress)
  const onError = useEffectEvent(handlers.onError)

  useImperativeHandle(ref, () => ({ goToPage: pageNumber => viewerRef.current?.goToPage(pageNumber) }))

  useEffect(() => {
    const controller = new AbortController()
    const { signal } = controller

    async function openDocument(container: HTMLDivElement): Promise<void> {
      // pdf.js is a separate chunk, so that it does not delay the preview's first screen.
      const [{ mountPdfViewer }, bytes] = await Promise.all([import('./mountPdfViewer'), readPreviewFile(fileName)])
      if (!bytes) throw new Error(`File "${fileName}" is missing`)
      viewerRef.current = await mountPdfViewer(container, bytes, {
        signal,
        onPageChange: (pageNumber, pageCount) => onPageChange(pageNumber, pageCount),
        onLinkPress: url => onLinkPress(url)
      })
      viewerRef.current.goToPage(initialPage)
    }

    if (containerRef.current) openDocument(containerRef.current).catch(() => signal.aborted || onError())
    return () => controller.abort()
  }, [fileName, initialPage])

  return <div ref={containerRef} className="pdf-view" data-testid="pdf-view" style={{ backgroundColor }} />
}
