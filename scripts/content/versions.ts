import { writeFileSync } from 'node:fs'
import path from 'node:path'

import { z } from 'zod'

import { computeSha256, type CompiledContent } from './compileContent'
import { readYaml } from './readYaml'

const COUNTER_NAMES = ['content', 'species', 'places'] as const

const versionsSchema = z.record(
  z.enum(COUNTER_NAMES),
  z.strictObject({ version: z.int().positive(), sha256: z.string() })
)

export type Versions = z.infer<typeof versionsSchema>

type CounterName = keyof Versions

export function getVersionsPath(contentDirectory: string): string {
  return path.join(contentDirectory, 'versions.json')
}

export function readVersions(contentDirectory: string): Versions {
  // JSON is a subset of YAML, and this reader names the line of an error.
  return readYaml(getVersionsPath(contentDirectory), versionsSchema)
}

export function writeVersions(contentDirectory: string, versions: Versions): void {
  writeFileSync(getVersionsPath(contentDirectory), `${JSON.stringify(versions, null, 2)}\n`)
}

/** Returns `versions` with each counter raised by one whose hash no longer matches `content`. */
export function raiseCounters(
  versions: Versions,
  content: CompiledContent
): { raisedVersions: Versions; raisedNames: CounterName[] } {
  const values = {
    content: content.documents.map(document => document.metadata),
    species: content.species,
    places: content.places
  }
  const raisedVersions = { ...versions }

  for (const name of COUNTER_NAMES) {
    const sha256 = computeSha256(JSON.stringify(values[name]))
    if (sha256 !== versions[name].sha256) raisedVersions[name] = { version: versions[name].version + 1, sha256 }
  }

  return { raisedVersions, raisedNames: COUNTER_NAMES.filter(name => raisedVersions[name] !== versions[name]) }
}
