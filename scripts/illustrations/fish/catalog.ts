import { readdirSync } from 'node:fs'
import path from 'node:path'

import type { FishDrawing } from './types'

const SPECIES_DIRECTORY = path.join(__dirname, 'species')

function listSpeciesFiles(): string[] {
  return readdirSync(SPECIES_DIRECTORY, { recursive: true, encoding: 'utf8' }).filter(file => file.endsWith('.ts'))
}

export function listFishIds(): string[] {
  return listSpeciesFiles()
    .map(file => path.basename(file, '.ts'))
    .sort()
}

/** Loads only the file of `id`, so that an unfinished file of another species breaks nothing. */
export function loadFish(id: string): FishDrawing {
  const files = listSpeciesFiles().filter(file => path.basename(file, '.ts') === id)
  const [file] = files
  if (!file || files.length > 1) throw new Error(`Expected one file named ${id}.ts, found ${files.length}.`)
  return (require(path.join(SPECIES_DIRECTORY, file)) as { default: FishDrawing }).default
}
