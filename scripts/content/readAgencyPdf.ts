import { readFile } from 'node:fs/promises'

import { ContentError } from './ContentError'

// The PDF specification lets readers expect the end-of-file marker within the last 1,024 bytes.
const TRAILER_LENGTH = 1024

/** Returns the file's bytes, after checking that every page can be parsed without a password. */
export async function readAgencyPdf(filePath: string): Promise<Uint8Array> {
  const bytes = await readFile(filePath)
  const { getDocument, VerbosityLevel } = await import('pdfjs-dist/legacy/build/pdf.mjs')
  // pdfjs takes ownership of `data`, so it gets a copy.
  const task = getDocument({ data: new Uint8Array(bytes), stopAtErrors: true, verbosity: VerbosityLevel.ERRORS })

  try {
    const pdf = await task.promise
    if (!bytes.subarray(-TRAILER_LENGTH).includes('%%EOF')) throw new Error('the file is truncated')
    if (pdf.numPages === 0) throw new Error('the file has no pages')
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
      await (await pdf.getPage(pageNumber)).getTextContent()
    }
    return bytes
  } catch (error) {
    throw new ContentError(`${filePath}: not a readable PDF: ${(error as Error).message}`)
  } finally {
    await task.destroy()
  }
}
