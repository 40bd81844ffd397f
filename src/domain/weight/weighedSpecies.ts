import type { Species } from '../species/species'

/** The fields of a species that the weight calculator uses. */
export type WeighedSpecies = Pick<
  Species,
  'id' | 'commonName' | 'weightDivisor' | 'lengthType' | 'isWeightRough' | 'protection'
>

export const GENERIC_SPECIES: WeighedSpecies = {
  id: 'generic',
  commonName: 'Generic',
  weightDivisor: 800,
  lengthType: 'total',
  isWeightRough: false,
  protection: 'none'
}

export function findWeighedSpecies(speciesList: WeighedSpecies[], id: string | undefined): WeighedSpecies | undefined {
  return id === GENERIC_SPECIES.id ? GENERIC_SPECIES : speciesList.find(species => species.id === id)
}
