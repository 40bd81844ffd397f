import { DRAWING_LOADERS, type SpeciesDrawing } from '@assets/illustrations/species'

import { GENERIC_SPECIES } from '@/domain/weight/weighedSpecies'

/** A species without a bundled drawing gets the generic fish. */
export function getDrawing(speciesId: string): SpeciesDrawing {
  const loadDrawing = DRAWING_LOADERS[speciesId] ?? DRAWING_LOADERS[GENERIC_SPECIES.id]
  if (!loadDrawing) throw new Error(`DRAWING_LOADERS has no "${GENERIC_SPECIES.id}" entry`)

  return loadDrawing()
}
