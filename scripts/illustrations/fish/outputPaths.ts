import path from 'node:path'

import { PROJECT_DIRECTORY } from '../output'

const ASSET_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets/illustrations/species')

export const INDEX_PATH = path.join(ASSET_DIRECTORY, 'index.ts')

export function getOutputPaths(id: string): Record<'image' | 'thumbnail' | 'print' | 'record', string> {
  return {
    image: path.join(ASSET_DIRECTORY, `${id}.webp`),
    thumbnail: path.join(ASSET_DIRECTORY, 'thumbnails', `${id}.webp`),
    print: path.join(PROJECT_DIRECTORY, 'content/illustrations', `${id}.jpg`),
    record: path.join(__dirname, 'records', `${id}.json`)
  }
}
