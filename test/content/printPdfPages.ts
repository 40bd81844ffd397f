import { readFileSync } from 'node:fs'

export type PdfLink = { text: string; url?: string; pageNumber?: number }

export type PdfPage = { text: string; links: PdfLink[] }

async function readPages(filePath: string): Promise<PdfPage[]> {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs')
  const pdf = await getDocument({ data: new Uint8Array(readFileSync(filePath)), stopAtErrors: true }).promise
  const pages: PdfPage[] = []

  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber)
    const items = (await page.getTextContent()).items.filter(item => 'str' in item)
    const links: PdfLink[] = []

    for (const { rect, url, dest } of await page.getAnnotations()) {
      const destination = dest && (await pdf.getDestination(dest))
      const coveredItems = items.filter(
        ({ transform: [, , , , x, y] }) => x >= rect[0] && y >= rect[1] && x <= rect[2] && y <= rect[3]
      )
      links.push({
        text: joinText(coveredItems),
        url,
        pageNumber: destination && (await pdf.getPageIndex(destination[0])) + 1
      })
    }
    pages.push({ text: joinText(items), links })
  }

  return pages
}

function joinText(items: { str: string }[]): string {
  return items
    .map(item => item.str)
    .join(' ')
    .replaceAll(/\s+/g, ' ')
    .trim()
}

// A command, because Jest cannot load pdfjs, which is ESM only. Prints the pages of each file argument as JSON.
void Promise.all(process.argv.slice(2).map(readPages)).then(files => process.stdout.write(JSON.stringify(files)))
