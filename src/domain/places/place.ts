import { z } from 'zod'

export const PLACE_TYPE_IDS = ['boat_ramp', 'bait_tackle', 'marina'] as const

export const GULF_STATES = ['FL', 'AL', 'MS', 'LA', 'TX'] as const

export const placeSchema = z.object({
  id: z.string().min(1),
  typeId: z.enum(PLACE_TYPE_IDS),
  name: z.string().min(1),
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  state: z.enum(GULF_STATES),
  /** The town, county or parish. */
  area: z.string().min(1),
  note: z.string(),
  /** Absent for salt or unknown water, which keeps the bundled file small. */
  isFreshwater: z.boolean().optional()
})

export type Place = z.infer<typeof placeSchema>

export type PlaceTypeId = Place['typeId']
