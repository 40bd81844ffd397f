import { z } from 'zod'

import { JURISDICTION_IDS } from './jurisdictions'

// Twelve documents with their species maps take about 25 KB.
export const MAX_MANIFEST_BYTES = 1_000_000

// Far above any agency's booklet; a larger figure is a publishing error.
const MAX_DOCUMENT_BYTES = 200_000_000

// Ids and versions become file names, so they exclude separators, dots and non-ASCII characters.
const fileNamePartSchema = z.string().regex(/^[a-z0-9][a-z0-9-]{0,63}$/)

const counterSchema = z.int().positive()

export const publishedDocumentSchema = z.object({
  id: fileNamePartSchema,
  jurisdictionId: z.enum(JURISDICTION_IDS),
  kind: z.enum(['regulations', 'records']),
  title: z.string().min(1).max(200),
  /** A summary is typeset by Tailspot; an agency document is the agency's own PDF. */
  origin: z.enum(['summary', 'agency']),
  /** The agency's page for this document. */
  sourceUrl: z.string(),
  /** Relative to the manifest's URL. */
  remoteUrl: z.string().min(1),
  version: fileNamePartSchema,
  editionDate: z.iso.date(),
  sizeBytes: z.int().positive().max(MAX_DOCUMENT_BYTES),
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
  /** Species id to page number, from 1. Absent when the document has no species map. */
  speciesPages: z.record(z.string(), z.int().positive()).optional()
})

const supportedEntrySchema = publishedDocumentSchema.pick({ jurisdictionId: true, kind: true, origin: true })

// An entry meant for a later release is skipped. Rejecting the manifest would end updates for every installed build.
const supportedEntriesSchema = z
  .array(z.looseObject({ jurisdictionId: z.string(), kind: z.string(), origin: z.string() }))
  .transform((entries): unknown[] => entries.filter(entry => supportedEntrySchema.safeParse(entry).success))

const documentsSchema = z
  .array(publishedDocumentSchema)
  .min(1)
  .refine(documents => new Set(documents.map(({ id }) => id)).size === documents.length, 'Document ids must be unique')

export const manifestSchema = z.object({
  contentVersion: counterSchema,
  documents: supportedEntriesSchema.pipe(documentsSchema),
  speciesVersion: counterSchema,
  speciesUrl: z.string().min(1),
  placesVersion: counterSchema,
  placesUrl: z.string().min(1)
})

export type PublishedDocument = z.infer<typeof publishedDocumentSchema>

export type ContentManifest = z.infer<typeof manifestSchema>
