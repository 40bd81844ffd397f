import type { Database } from '@/domain/ports/database'
import type { Spot, SpotRepository } from '@/domain/spots/spot'

export function createSpotRepository(database: Database): SpotRepository {
  return {
    listSpots: () =>
      database.getRows<Spot>(
        `SELECT id, name, type, note, lat, lng, created_at AS createdAt, updated_at AS updatedAt
         FROM spots ORDER BY name COLLATE NOCASE, created_at`
      ),

    saveSpot: ({ id, name, type, note, lat, lng, createdAt, updatedAt }) =>
      database.runStatement(
        `INSERT OR REPLACE INTO spots (id, name, type, note, lat, lng, created_at, updated_at)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
        [id, name, type, note, lat, lng, createdAt, updatedAt]
      ),

    deleteSpot: spotId => database.runStatement('DELETE FROM spots WHERE id = ?', [spotId])
  }
}
