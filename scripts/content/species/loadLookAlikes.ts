import path from 'node:path'

import { z } from 'zod'

import { speciesSchema, type Species } from '@/domain/species/species'

import { readYaml } from '../readYaml'

/** Reads look-alikes.yaml, which stores each pair once, and lists every pair under both of its species ids. */
export function loadLookAlikes(contentDirectory: string, speciesIds: string[]): Map<string, Species['lookAlikes']> {
  const pairs = readYaml(path.join(contentDirectory, 'look-alikes.yaml'), createPairsSchema(speciesIds))

  return new Map(
    speciesIds.map(id => [
      id,
      pairs
        .filter(pair => pair.species.includes(id))
        .map(({ species: [firstId, secondId], difference }) => ({
          speciesId: firstId === id ? secondId : firstId,
          difference
        }))
    ])
  )
}

function createPairsSchema(speciesIds: string[]): z.ZodType<{ species: [string, string]; difference: string }[]> {
  const idSchema = z.enum(speciesIds, { error: issue => `unknown species id "${String(issue.input)}"` })
  const pairSchema = z.strictObject({
    species: z
      .tuple([idSchema, idSchema])
      .refine(([firstId, secondId]) => firstId !== secondId, 'expected two different ids'),
    difference: speciesSchema.shape.lookAlikes.element.shape.difference
  })

  return z.array(pairSchema).superRefine((pairs, context) => {
    const pairKeys = pairs.map(pair => pair.species.toSorted().join(' and '))
    pairKeys.forEach((pairKey, index) => {
      if (pairKeys.indexOf(pairKey) < index) {
        context.addIssue({ code: 'custom', path: [index, 'species'], message: `${pairKey} are already paired` })
      }
    })
  })
}
