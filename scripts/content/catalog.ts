import path from 'node:path'

import { z } from 'zod'

import { publishedDocumentSchema } from '@/domain/documents/manifest'

import { readYaml } from './readYaml'

export const webUrlSchema = z.url({ protocol: /^https?$/, error: 'expected an http or https URL' })

const catalogEntrySchema = z.strictObject({
  ...publishedDocumentSchema.pick({ id: true, jurisdictionId: true, kind: true, title: true, editionDate: true }).shape,
  sourceUrl: webUrlSchema,
  /** Relative to the content directory. Absent for a Tailspot summary. */
  agencyPdf: z.string().min(1).optional()
})

const catalogSchema = z.strictObject({
  documents: z
    .array(catalogEntrySchema)
    .min(1)
    .superRefine((entries, context) => {
      entries.forEach(({ id }, index) => {
        if (entries.findIndex(entry => entry.id === id) === index) return
        context.addIssue({ code: 'custom', path: [index, 'id'], message: `"${id}" is already used` })
      })
    })
})

export type CatalogEntry = z.infer<typeof catalogEntrySchema>

export function loadCatalog(contentDirectory: string): CatalogEntry[] {
  return readYaml(path.join(contentDirectory, 'catalog.yaml'), catalogSchema).documents
}
