/// <reference types="pdfkit" />

// @types/pdfkit does not cover these entry points.
declare module 'pdfkit/standalone' {
  const PDFDocument: PDFKit.PDFDocument
  export default PDFDocument
}

declare module 'pdfkit/output' {
  export function toBytes(document: PDFKit.PDFDocument): Promise<Uint8Array>
}
