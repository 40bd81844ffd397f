import type { CatchEstimate } from '@/domain/estimates/catchEstimate'
import type { EstimateRepository } from '@/domain/estimates/estimateRepository'
import type { SqlExecutor, SqlValue } from '@/domain/ports/database'

const SELECT_ESTIMATES = `SELECT id, species_id AS speciesId, species_name AS speciesName,
  weight_divisor AS weightDivisor, length_in AS lengthIn, girth_in AS girthIn, weight_lb AS weightLb, note,
  created_at AS createdAt FROM catch_estimates`

const EDITABLE_COLUMNS = 'species_id, species_name, weight_divisor, length_in, girth_in, weight_lb, note'

function getEditableValues(estimate: CatchEstimate): SqlValue[] {
  const { speciesId, speciesName, weightDivisor, lengthIn, girthIn, weightLb, note } = estimate

  return [speciesId, speciesName, weightDivisor, lengthIn, girthIn, weightLb, note]
}

export function createEstimateRepository(database: SqlExecutor): EstimateRepository {
  return {
    async countEstimates() {
      const [row] = await database.getRows<{ rowCount: number }>('SELECT COUNT(*) AS rowCount FROM catch_estimates')

      return row?.rowCount ?? 0
    },

    // rowid orders estimates that share a timestamp.
    listEstimates: ({ offset, limit }) =>
      database.getRows(`${SELECT_ESTIMATES} ORDER BY created_at DESC, rowid DESC LIMIT ? OFFSET ?`, [limit, offset]),

    async findEstimate(id) {
      const [estimate] = await database.getRows<CatchEstimate>(`${SELECT_ESTIMATES} WHERE id = ?`, [id])

      return estimate
    },

    insertEstimate: estimate =>
      database.runStatement(
        `INSERT INTO catch_estimates (${EDITABLE_COLUMNS}, id, created_at) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
        [...getEditableValues(estimate), estimate.id, estimate.createdAt]
      ),

    updateEstimate: estimate =>
      database.runStatement(`UPDATE catch_estimates SET (${EDITABLE_COLUMNS}) = (?, ?, ?, ?, ?, ?, ?) WHERE id = ?`, [
        ...getEditableValues(estimate),
        estimate.id
      ]),

    deleteEstimate: id => database.runStatement('DELETE FROM catch_estimates WHERE id = ?', [id])
  }
}
