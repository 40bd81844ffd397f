import { readdirSync } from 'node:fs'
import path from 'node:path'

import { speciesSchema, type Species } from '@/domain/species/species'

import { ContentError } from '../ContentError'
import { readYaml } from '../readYaml'
import { WEIGHT_FORMULA_BY_BODY_TYPE } from './bodyTypes'
import { loadLookAlikes } from './loadLookAlikes'
import { speciesFileSchema } from './speciesFile'

const FILE_EXTENSION = '.yaml'

/** Reads species/<id>.yaml and look-alikes.yaml under `contentDirectory`. The result is sorted by common name. */
export function loadSpecies(contentDirectory: string): Species[] {
  const speciesDirectory = path.join(contentDirectory, 'species')
  const speciesIds = listSpeciesIds(speciesDirectory)
  const lookAlikesById = loadLookAlikes(contentDirectory, speciesIds)

  return speciesIds
    .map(id => {
      const { bodyType, ...fields } = readYaml(path.join(speciesDirectory, id + FILE_EXTENSION), speciesFileSchema)

      return speciesSchema.parse({
        ...fields,
        ...WEIGHT_FORMULA_BY_BODY_TYPE[bodyType],
        id,
        illustrationUrl: `illustrations/species/${id}.webp`,
        thumbUrl: `illustrations/species/thumbnails/${id}.webp`,
        sizeRange: `${fields.typicalLengthIn.min}–${fields.typicalLengthIn.max} in`,
        marks: fields.markPoints.map(mark => `${mark.text}.`).join(' '),
        lookAlikes: lookAlikesById.get(id)
      })
    })
    .toSorted((first, second) => first.commonName.localeCompare(second.commonName, 'en'))
}

function listSpeciesIds(speciesDirectory: string): string[] {
  return readdirSync(speciesDirectory)
    .filter(fileName => /^[^.].*\.ya?ml$/i.test(fileName))
    .map(fileName => {
      const id = path.basename(fileName, FILE_EXTENSION)
      if (!speciesSchema.shape.id.safeParse(id).success) {
        throw new ContentError(
          `${path.join(speciesDirectory, fileName)}: expected the file name <id>${FILE_EXTENSION}, with an id of lowercase letters, digits and hyphens`
        )
      }
      return id
    })
}
