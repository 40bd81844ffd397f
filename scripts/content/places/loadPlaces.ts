import path from 'node:path'

import type { Place } from '@/domain/places/place'

import { createCellError, readNumberedTable } from '../readTable'
import { placeRowSchema, type PlaceRow } from './placeRow'

const nameCollator = new Intl.Collator('en-US', { numeric: true, sensitivity: 'base' })

/** Sorted by name, so that the phone never has to collate. */
export function loadPlaces(contentDirectory: string): Place[] {
  const filePath = path.join(contentDirectory, 'places.csv')
  const rowNumbersById = new Map<string, number>()

  const places = readNumberedTable(filePath, placeRowSchema).map(({ rowNumber, value: row }): Place => {
    const firstRowNumber = rowNumbersById.get(row.id)
    if (firstRowNumber)
      throw createCellError(filePath, rowNumber, 'id', `"${row.id}" is already used in row ${firstRowNumber}`)
    rowNumbersById.set(row.id, rowNumber)

    const { id, type: typeId, name, lat, lng, state, area } = row
    return {
      id,
      typeId,
      name,
      lat,
      lng,
      state,
      area,
      note: buildNote(row),
      ...(row.water_type === 'fresh' && { isFreshwater: true })
    }
  })

  return places.sort((a, b) => nameCollator.compare(a.name, b.name) || nameCollator.compare(a.id, b.id))
}

function buildNote(row: PlaceRow): string {
  return [
    row.water_body,
    row.lane_count > 0 && `${row.lane_count} ${row.lane_count === 1 ? 'lane' : 'lanes'}`,
    row.has_fee !== undefined && (row.has_fee ? 'Fee charged' : 'No fee'),
    row.note.replace(/\.$/, ''),
    (row.access === 'semi_private' || row.is_type_inferred) && !/call ahead/i.test(row.note) && 'Call ahead'
  ]
    .filter(Boolean)
    .map(sentence => `${sentence}.`)
    .join(' ')
}
