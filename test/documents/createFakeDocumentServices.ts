import type { DocumentServices } from '@/contexts/documentServices'

import { createFakeDisk, type FakeDisk } from './createFakeDisk'
import { createFakeTransport, type FakeTransport } from './createFakeTransport'
import { FakePdfView } from './FakePdfView'

export type FakeDocumentServices = DocumentServices & { documentFiles: FakeDisk; downloadTransport: FakeTransport }

export function createFakeDocumentServices(): FakeDocumentServices {
  const documentFiles = createFakeDisk()

  return { documentFiles, downloadTransport: createFakeTransport(documentFiles), PdfView: FakePdfView }
}
