import type { Database } from '@/domain/ports/database'
import type { Spot, SpotRepository } from '@/domain/spots/spot'

// The rows of one query become JavaScript objects in one uninterrupted run, which must fit in a frame.
export const SPOT_PAGE_SIZE = 500

export function createSpotRepository(database: Database): SpotRepository {
  function readPage(offset: number): Promise<Spot[]> {
    return database.getRows<Spot>(
      `SELECT id, name, type, note, lat, lng, created_at AS createdAt, updated_at AS updatedAt
       FROM spots ORDER BY name COLLATE NOCASE, created_at, id LIMIT ? OFFSET ?`,
      [SPOT_PAGE_SIZE, offset]
    )
  }

  return {
    async listSpots() {
      const spots: Spot[] = []
      let page: Spot[]
      do {
        page = await readPage(spots.length)
        spots.push(...page)
      } while (page.length === SPOT_PAGE_SIZE)

      return spots
    },

    saveSpot: ({ id, name, type, note, lat, lng, createdAt, updatedAt }) =>
      database.runStatement(
        `INSERT OR REPLACE INTO spots (id, name, type, note, lat, lng, created_at, updated_at)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
        [id, name, type, note, lat, lng, createdAt, updatedAt]
      ),

    deleteSpot: spotId => database.runStatement('DELETE FROM spots WHERE id = ?', [spotId])
  }
}
