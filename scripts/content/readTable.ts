import { readFileSync } from 'node:fs'

import { CsvError, parse } from 'csv-parse/sync'
import type { z } from 'zod'

import { ContentError } from './ContentError'

// What a byte that is not UTF-8 decodes to.
const REPLACEMENT_CHARACTER = '\uFFFD'

export type TableRow<Row> = {
  /** The row number that a spreadsheet shows, from 1. */
  rowNumber: number
  value: Row
}

/**
 * Reads a CSV file and validates each row. `rowSchema` receives trimmed strings, keyed by the header in snake case
 * ("Daily Bag" becomes `daily_bag`). An empty cell is the empty string.
 */
export function readTable<Row>(filePath: string, rowSchema: z.ZodType<Row>): Row[] {
  return readNumberedTable(filePath, rowSchema).map(row => row.value)
}

/** `readTable` with row numbers, for checks that span rows. */
export function readNumberedTable<Row>(filePath: string, rowSchema: z.ZodType<Row>): TableRow<Row>[] {
  const [header, ...records] = parseRecords(filePath)
  if (!header) throw new ContentError(`${filePath}: the file has no header row`)

  const columns = header.value.map(name => name.toLowerCase().replaceAll(/[\s-]+/g, '_'))
  const duplicateColumn = columns.find((name, index) => name !== '' && columns.indexOf(name) !== index)
  if (duplicateColumn) throw createCellError(filePath, header.rowNumber, duplicateColumn, 'the column appears twice')

  return records.map(({ rowNumber, value: cells }) => {
    if (cells.length !== columns.length) {
      throw new ContentError(`${filePath}, row ${rowNumber}: expected ${columns.length} cells, found ${cells.length}`)
    }
    const undecodedColumn = columns.find((_, index) => cells[index]?.includes(REPLACEMENT_CHARACTER))
    if (undecodedColumn) throw createCellError(filePath, rowNumber, undecodedColumn, 'not UTF-8; save as "CSV UTF-8"')

    const record = Object.fromEntries(columns.map((name, index) => [name, cells[index]]))
    const result = rowSchema.safeParse(record)
    if (result.success) return { rowNumber, value: result.data }

    const [issue] = result.error.issues
    const column = String(issue?.path[0] ?? '(any)')
    const reason =
      issue?.path.length && !(column in record)
        ? `the header has no such column (found: ${columns.join(', ')})`
        : `${issue?.message} (value: "${record[column] ?? ''}")`
    throw createCellError(filePath, rowNumber, column, reason)
  })
}

export function createCellError(filePath: string, rowNumber: number, column: string, reason: string): ContentError {
  return new ContentError(`${filePath}, row ${rowNumber}, column ${column}: ${reason}`)
}

function parseRecords(filePath: string): TableRow<string[]>[] {
  const bytes = readFileSync(filePath)
  try {
    const records = parse(bytes, { bom: true, relax_column_count: true, record_delimiter: ['\r\n', '\n', '\r'] })
    return records
      .map((cells, index) => ({ rowNumber: index + 1, value: cells.map(cell => cell.trim()) }))
      .filter(row => row.value.some(cell => cell !== ''))
  } catch (error) {
    if (error instanceof CsvError)
      throw new ContentError(`${filePath}: not valid comma-separated text: ${error.message}`)
    throw error
  }
}
