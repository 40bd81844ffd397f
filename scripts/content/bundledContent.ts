import { mkdirSync, writeFileSync } from 'node:fs'
import path from 'node:path'

import type { CompiledContent } from './compileContent'
import type { Versions } from './versions'

export type CollectionName = 'species' | 'places'

/** The text of a collection's file, which is the same in the app bundle and on the server. */
export function serializeCollection(name: CollectionName, content: CompiledContent, versions: Versions): string {
  return `${JSON.stringify({ version: versions[name].version, items: content[name] })}\n`
}

export function writeBundledContent(directory: string, content: CompiledContent, versions: Versions): void {
  const index = {
    species: { version: versions.species.version, itemCount: content.species.length },
    places: { version: versions.places.version, itemCount: content.places.length }
  }

  mkdirSync(directory, { recursive: true })
  writeFileSync(path.join(directory, 'species.json'), serializeCollection('species', content, versions))
  writeFileSync(path.join(directory, 'places.json'), serializeCollection('places', content, versions))
  writeFileSync(path.join(directory, 'index.json'), `${JSON.stringify(index, null, 2)}\n`)
}
