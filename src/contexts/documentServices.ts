import type { ComponentType, Ref } from 'react'

import type { DocumentFiles, DownloadTransport } from '@/domain/documents/ports'

export type PdfViewHandle = { goToPage: (pageNumber: number) => void }

export type PdfViewProps = {
  ref: Ref<PdfViewHandle>
  /** A file of `DocumentFiles`. Remount the view to show another. */
  fileName: string
  /** From 1. Must stay constant: the native view reloads the document on any prop change. */
  initialPage: number
  backgroundColor: string
  onPageChange: (pageNumber: number, pageCount: number) => void
  /** External links only; the view follows links within the document itself. */
  onLinkPress: (url: string) => void
  onError: () => void
}

export type DocumentServices = {
  documentFiles: DocumentFiles
  downloadTransport: DownloadTransport
  PdfView: ComponentType<PdfViewProps>
}
