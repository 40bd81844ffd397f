import { SPECIES_DRAWINGS } from '@assets/illustrations/species'

import { GENERIC_SPECIES } from '@/domain/weight/weighedSpecies'

/** A species without a bundled drawing gets the generic fish. */
export function getDrawing(speciesId: string): (typeof SPECIES_DRAWINGS)[string] {
  const drawing = SPECIES_DRAWINGS[speciesId] ?? SPECIES_DRAWINGS[GENERIC_SPECIES.id]
  if (!drawing) throw new Error(`SPECIES_DRAWINGS has no "${GENERIC_SPECIES.id}" entry`)

  return drawing
}
