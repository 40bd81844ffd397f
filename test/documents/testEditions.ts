import { createHash } from 'node:crypto'
import { posix } from 'node:path'

import { JURISDICTION_IDS, type JurisdictionId } from '@/domain/documents/jurisdictions'
import type { ContentManifest, PublishedDocument } from '@/domain/documents/manifest'

const EDITION_SIZE_BYTES = 10_000

export function computeSha256(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex')
}

/** The content of a test edition derives from the last segment of its URL. */
export function getEditionBytes(url: string): Buffer {
  return Buffer.alloc(EDITION_SIZE_BYTES, `%PDF-${posix.basename(url)};`)
}

/** Revision n is dated July n, 2026, and has red drum on page n + 2. */
export function createEdition(
  jurisdictionId: JurisdictionId,
  kind: PublishedDocument['kind'],
  revision = 1
): PublishedDocument {
  const id = `${jurisdictionId.toLowerCase()}-${kind}`
  const remoteUrl = `${id}-r${revision}.pdf`

  return {
    id,
    jurisdictionId,
    kind,
    title: `${jurisdictionId} ${kind}`,
    origin: 'summary',
    sourceUrl: 'https://agency.test/rules',
    remoteUrl,
    version: `r${revision}`,
    editionDate: new Date(Date.UTC(2026, 6, revision)).toISOString().slice(0, 10),
    sizeBytes: EDITION_SIZE_BYTES,
    sha256: computeSha256(getEditionBytes(remoteUrl)),
    ...(kind === 'regulations' && { speciesPages: { 'red-drum': revision + 2 } })
  }
}

/** By default, all twelve documents: the regulations at revision `contentVersion`, and the records at revision 1. */
export function createManifest(
  contentVersion = 1,
  documents = JURISDICTION_IDS.flatMap(id => [
    createEdition(id, 'regulations', contentVersion),
    createEdition(id, 'records')
  ])
): ContentManifest {
  return {
    contentVersion,
    documents,
    speciesVersion: 1,
    speciesUrl: 'species.json',
    placesVersion: 1,
    placesUrl: 'places.json'
  }
}
