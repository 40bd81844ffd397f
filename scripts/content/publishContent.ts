import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs'
import path from 'node:path'

import type { ContentManifest } from '@/domain/documents/manifest'

import { serializeCollection, type CollectionName } from './bundledContent'
import { computeShortHash, type CompiledContent } from './compileContent'
import { ASSETS_DIRECTORY } from './paths'
import type { Versions } from './versions'

/**
 * Writes the manifest last and every file by rename, so a client sees either the previous publication or this one.
 * Files of earlier publications stay, for clients that are still downloading them.
 */
export function publishContent(outputDirectory: string, content: CompiledContent, versions: Versions): ContentManifest {
  function publishFile(relativeUrl: string, data: Uint8Array | string): void {
    writeFileAtomically(path.join(outputDirectory, relativeUrl), data)
  }

  function publishCollection(name: CollectionName): string {
    const text = serializeCollection(name, content, versions)
    const relativeUrl = `data/${name}-${computeShortHash(text)}.json`
    publishFile(relativeUrl, text)
    return relativeUrl
  }

  for (const { metadata, bytes } of content.documents) publishFile(metadata.remoteUrl, bytes)

  for (const relativeUrl of content.species.flatMap(species => [species.illustrationUrl, species.thumbUrl])) {
    const sourcePath = path.join(ASSETS_DIRECTORY, relativeUrl)
    // The app shows a silhouette for a species that has no drawing yet.
    if (existsSync(sourcePath)) publishFile(relativeUrl, readFileSync(sourcePath))
  }

  const manifest: ContentManifest = {
    contentVersion: versions.content.version,
    documents: content.documents.map(document => document.metadata),
    speciesVersion: versions.species.version,
    speciesUrl: publishCollection('species'),
    placesVersion: versions.places.version,
    placesUrl: publishCollection('places')
  }
  publishFile('manifest.json', `${JSON.stringify(manifest)}\n`)
  return manifest
}

function writeFileAtomically(filePath: string, data: Uint8Array | string): void {
  // Servers derive the ETag from the modification time, and a new ETag restarts a resumed download.
  if (existsSync(filePath) && readFileSync(filePath).equals(Buffer.from(data))) return

  // The server does not serve dotfiles.
  const temporaryPath = path.join(path.dirname(filePath), `.${path.basename(filePath)}.${process.pid}`)
  mkdirSync(path.dirname(filePath), { recursive: true })
  writeFileSync(temporaryPath, data)
  renameSync(temporaryPath, filePath)
}
