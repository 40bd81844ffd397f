import type { CatchEstimate } from '@/domain/estimates/catchEstimate'
import type { SqlExecutor } from '@/domain/ports/database'
import { createEstimateRepository } from '@/infrastructure/estimates/createEstimateRepository'

const FIRST_CREATED_AT_MS = new Date(2026, 5, 1, 6, 30).getTime()

const HOUR_MS = 3_600_000

/** Inserts one row for each element of `overrides`, an hour apart and oldest first, with ids "0", "1" and so on. */
export async function seedEstimates(database: SqlExecutor, overrides: Partial<CatchEstimate>[]): Promise<void> {
  const repository = createEstimateRepository(database)

  for (const [index, override] of overrides.entries()) {
    await repository.insertEstimate({
      id: String(index),
      speciesId: 'red-drum',
      speciesName: 'Red Drum',
      weightDivisor: 800,
      lengthIn: 30,
      girthIn: 20,
      weightLb: 15,
      note: '',
      createdAt: new Date(FIRST_CREATED_AT_MS + index * HOUR_MS).toISOString(),
      ...override
    })
  }
}
