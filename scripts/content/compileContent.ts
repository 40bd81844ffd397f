import { createHash } from 'node:crypto'
import path from 'node:path'

import type { PublishedDocument } from '@/domain/documents/manifest'
import type { Place } from '@/domain/places/place'
import type { Species } from '@/domain/species/species'

import { loadCatalog, type CatalogEntry } from './catalog'
import { typesetRecords } from './pdf/typesetRecords'
import { typesetRegulations } from './pdf/typesetRegulations'
import { loadPlaces } from './places/loadPlaces'
import { readAgencyPdf } from './readAgencyPdf'
import { loadGeneralRules } from './regulations/generalRules'
import { loadLimits } from './regulations/limits'
import { loadRecords } from './regulations/records'
import { loadSpecies } from './species/loadSpecies'

// 48 bits of a hash: enough that two editions of one file never share a name.
const SHORT_HASH_LENGTH = 12

type DocumentFile = { bytes: Uint8Array; speciesPages?: Record<string, number> }

export type CompiledContent = {
  documents: { metadata: PublishedDocument; bytes: Uint8Array }[]
  species: Species[]
  places: Place[]
}

export function computeSha256(data: Uint8Array | string): string {
  return createHash('sha256').update(data).digest('hex')
}

export function computeShortHash(data: Uint8Array | string): string {
  return computeSha256(data).slice(0, SHORT_HASH_LENGTH)
}

/** Validates everything in `contentDirectory` and typesets the summaries, in memory. */
export async function compileContent(contentDirectory: string): Promise<CompiledContent> {
  const species = loadSpecies(contentDirectory)
  const places = loadPlaces(contentDirectory)
  const speciesById = new Map(species.map(item => [item.id, item]))
  const documents: CompiledContent['documents'] = []

  for (const entry of loadCatalog(contentDirectory)) {
    const { bytes, speciesPages } = await createDocumentFile(contentDirectory, entry, speciesById)
    const { agencyPdf, ...catalogFields } = entry
    const version = computeShortHash(bytes)
    const metadata: PublishedDocument = {
      ...catalogFields,
      origin: agencyPdf ? 'agency' : 'summary',
      remoteUrl: `documents/${entry.id}-${version}.pdf`,
      version,
      sizeBytes: bytes.length,
      sha256: computeSha256(bytes),
      speciesPages
    }
    documents.push({ metadata, bytes })
  }

  return { documents, species, places }
}

async function createDocumentFile(
  contentDirectory: string,
  entry: CatalogEntry,
  speciesById: Map<string, Species>
): Promise<DocumentFile> {
  if (entry.agencyPdf) return { bytes: await readAgencyPdf(path.join(contentDirectory, entry.agencyPdf)) }

  const directory = path.join(contentDirectory, 'jurisdictions', entry.jurisdictionId.toLowerCase())
  const illustrationDirectory = path.join(contentDirectory, 'illustrations')
  const generalPath = path.join(directory, 'general.yaml')

  if (entry.kind === 'records') {
    const records = loadRecords(path.join(directory, 'records.csv'), speciesById)
    return typesetRecords({ entry, general: loadGeneralRules(generalPath), records, illustrationDirectory })
  }
  const limits = loadLimits(path.join(directory, 'limits.csv'), speciesById)
  return typesetRegulations({ entry, general: loadGeneralRules(generalPath), limits, illustrationDirectory })
}
