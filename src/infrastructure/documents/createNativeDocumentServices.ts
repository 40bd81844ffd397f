import type { DocumentServices } from '@/contexts/documentServices'

import { createNativeDownloadTransport } from '../downloads/createNativeDownloadTransport'
import { createNativeDocumentFiles } from './createNativeDocumentFiles'
import { NativePdfView } from './NativePdfView'

export function createNativeDocumentServices(): DocumentServices {
  return {
    documentFiles: createNativeDocumentFiles(),
    downloadTransport: createNativeDownloadTransport(),
    PdfView: NativePdfView
  }
}
