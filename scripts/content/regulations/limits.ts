import { isDeepStrictEqual } from 'node:util'

import { z } from 'zod'

import type { Species } from '@/domain/species/species'

import { ContentError } from '../ContentError'
import { createCellError, readNumberedTable } from '../readTable'
import {
  createKeywordCell,
  createOptionalCell,
  createSpeciesCell,
  listCell,
  positiveNumberCell,
  requiredTextCell,
  sourceDateCell,
  textCell
} from './cells'

const lengthCell = createOptionalCell(
  z.union([createKeywordCell(['none']), positiveNumberCell], 'expected a number of inches, "none" or an empty cell')
)

const quantityCell = textCell
  .transform(text => (text.toLowerCase() === 'none' ? 'none' : text))
  .pipe(z.string().regex(/^(|none|\d+|\d+ .+)$/, 'expected a count, a count with its unit, "none" or an empty cell'))

// An empty cell means "not stated", and `none` means "no limit".
const limitCellsSchema = z.object({
  section: requiredTextCell,
  name: requiredTextCell,
  members: listCell,
  zone: requiredTextCell,
  min_length_in: lengthCell,
  max_length_in: lengthCell,
  length_type: createOptionalCell(createKeywordCell(['TL', 'FL', 'CFL', 'LJFL', 'carapace', 'claw'])),
  daily_bag: quantityCell,
  vessel_limit: quantityCell,
  aggregate: textCell,
  season: textCell,
  harvest_prohibited: createKeywordCell(['true', 'false']).transform(keyword => keyword === 'true'),
  caution: textCell,
  rules: listCell,
  sources_differ: textCell,
  source_remarks: textCell,
  credit: requiredTextCell,
  source_kind: createKeywordCell(['agency', 'statute', 'secondary']),
  source_date: sourceDateCell,
  source: requiredTextCell
})

export type LimitRow = z.infer<typeof limitCellsSchema> & { species_ids: Species[] }

/** The rows of one species or group, one for each zone. */
export type SpeciesLimit = { name: string; section: string; members: string[]; species: Species[]; rows: LimitRow[] }

/** Returns the limits by section, with sections in the table's order. */
export function loadLimits(filePath: string, speciesById: Map<string, Species>): SpeciesLimit[] {
  const rowSchema = limitCellsSchema.extend({ species_ids: createSpeciesCell(speciesById) })
  const limitsByName = new Map<string, SpeciesLimit>()

  for (const { rowNumber, value: row } of readNumberedTable(filePath, rowSchema)) {
    const { name, section, members, species_ids: species } = row
    const limit = limitsByName.get(name.toLowerCase()) ?? { name, section, members, species, rows: [] }
    const inconsistency = findInconsistency(row, limit)
    if (inconsistency) throw createCellError(filePath, rowNumber, ...inconsistency)

    limit.rows.push(row)
    limitsByName.set(name.toLowerCase(), limit)
  }
  if (limitsByName.size === 0) throw new ContentError(`${filePath}: the table has no rows`)

  const limits = [...limitsByName.values()]
  return listSections(limits).flatMap(section => limits.filter(limit => limit.section === section))
}

export function listSections(limits: SpeciesLimit[]): string[] {
  return [...new Set(limits.map(limit => limit.section))]
}

/** A name such as "Coney and graysby" is a group even when the guide has only one of its members. */
export function isGroup({ name, species }: SpeciesLimit): boolean {
  return species.length > 1 || name.includes(' and ')
}

export function isProhibited(limit: SpeciesLimit): boolean {
  return limit.rows.every(row => row.harvest_prohibited)
}

/** The limit that names the species most specifically: its own before that of a group. */
export function findPrimaryLimit(limits: SpeciesLimit[], species: Species): SpeciesLimit | undefined {
  return limits.filter(limit => limit.species.includes(species)).sort((a, b) => a.species.length - b.species.length)[0]
}

/** The species whose primary limit is `limit`. */
export function listPrimarySpecies(limits: SpeciesLimit[], limit: SpeciesLimit): Species[] {
  return limit.species.filter(species => findPrimaryLimit(limits, species) === limit)
}

function findInconsistency(row: LimitRow, limit: SpeciesLimit): [column: string, reason: string] | undefined {
  const { min_length_in: minimum, max_length_in: maximum } = row

  if (typeof minimum === 'number' && typeof maximum === 'number' && minimum >= maximum) {
    return ['max_length_in', `${maximum} is not above min_length_in ${minimum}`]
  }
  if ((typeof minimum === 'number' || typeof maximum === 'number') && !row.length_type) {
    return ['length_type', 'a size limit needs a length type']
  }
  if (row.harvest_prohibited && row.daily_bag !== '0') {
    return ['daily_bag', `expected 0 where harvest is prohibited (value: "${row.daily_bag}")`]
  }
  if (limit.rows.some(other => other.zone === row.zone)) {
    return ['zone', `"${row.name}" already has a row for "${row.zone}"`]
  }
  const mismatch = `differs from the first row of "${row.name}"`
  if (!isDeepStrictEqual(row.species_ids, limit.species)) return ['species_ids', mismatch]
  if (!isDeepStrictEqual(row.members, limit.members)) return ['members', mismatch]
  return undefined
}
