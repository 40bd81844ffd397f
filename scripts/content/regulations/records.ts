import { z } from 'zod'

import type { Species } from '@/domain/species/species'

import { ContentError } from '../ContentError'
import { readTable } from '../readTable'
import {
  createOptionalCell,
  createSpeciesCell,
  positiveNumberCell,
  requiredTextCell,
  sourceDateCell,
  textCell
} from './cells'

const THOUSANDS_SEPARATOR = /(?<=^[1-9]),(?=\d{3}(\.|$))/

const recordCellsSchema = z.object({
  name: requiredTextCell,
  weight_lb: z
    .string()
    .transform(text => text.replace(THOUSANDS_SEPARATOR, ''))
    .pipe(positiveNumberCell),
  length_in: createOptionalCell(positiveNumberCell),
  girth_in: createOptionalCell(positiveNumberCell),
  year: createOptionalCell(z.string().regex(/^\d{4}$/, 'expected a four-digit year')),
  location: textCell,
  note: textCell,
  credit: requiredTextCell,
  source_date: sourceDateCell,
  source: requiredTextCell
})

export type RecordRow = z.infer<typeof recordCellsSchema> & { species_id: Species[] }

export function loadRecords(filePath: string, speciesById: Map<string, Species>): RecordRow[] {
  const records = readTable(filePath, recordCellsSchema.extend({ species_id: createSpeciesCell(speciesById) }))
  if (records.length === 0) throw new ContentError(`${filePath}: the table has no rows`)
  return records
}
