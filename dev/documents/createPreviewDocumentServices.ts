import type { DocumentServices } from '@/contexts/documentServices'

import { previewFiles } from './previewFiles'
import { PreviewPdfView } from './PreviewPdfView'
import { previewTransport } from './previewTransport'

export function createPreviewDocumentServices(): DocumentServices {
  return { documentFiles: previewFiles, downloadTransport: previewTransport, PdfView: PreviewPdfView }
}
