import path from 'node:path'

import type { Place } from '@/domain/places/place'

import { createCellError, readNumberedTable } from '../readTable'
import { placeRowSchema, type PlaceRow } from './placeRow'

export function loadPlaces(contentDirectory: string): Place[] {
  const filePath = path.join(contentDirectory, 'places.csv')
  const rowNumbersById = new Map<string, number>()

  return readNumberedTable(filePath, placeRowSchema).map(({ rowNumber, value: row }) => {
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
