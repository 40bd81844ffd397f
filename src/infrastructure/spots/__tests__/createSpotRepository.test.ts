import { createDatabase } from '@/infrastructure/database/createDatabase'
import { openTestConnection } from '@test/openTestConnection'

import { createSpotRepository, SPOT_PAGE_SIZE } from '../createSpotRepository'

const SAVED_AT = '2027-01-02T12:00:00.000Z'
const FIELDS = {
  name: 'Wreck',
  type: 'fishing',
  note: '',
  lat: 29.5,
  lng: -87.2,
  createdAt: SAVED_AT,
  updatedAt: SAVED_AT
}

describe('listSpots', () => {
  it.each([0, SPOT_PAGE_SIZE, 2 * SPOT_PAGE_SIZE + 1])(
    'returns each of %d spots with one name once',
    async spotCount => {
      const repository = createSpotRepository(createDatabase(openTestConnection))
      const spotIds = Array.from({ length: spotCount }, (_, index) => String(index).padStart(4, '0'))
      for (const id of spotIds) await repository.saveSpot({ ...FIELDS, id })

      expect((await repository.listSpots()).map(spot => spot.id)).toEqual(spotIds)
    }
  )
})
