import { z } from 'zod'

import type { DeviceServices } from '../ports/device'
import { calculateWeightLb } from '../weight/calculateWeightLb'
import { areMeasurementsValid, type Measurements } from '../weight/measurements'
import { findWeighedSpecies, GENERIC_SPECIES, type WeighedSpecies } from '../weight/weighedSpecies'

export const MAX_NOTE_LENGTH = 500

export type CatchEstimate = Measurements & {
  id: string
  speciesId: string
  /** With `weightDivisor`, a copy from the time of weighing, for when the species has left the content. */
  speciesName: string
  weightDivisor: number
  weightLb: number
  note: string
  /** ISO 8601, UTC. */
  createdAt: string
}

export type Weighing = Measurements & { species: WeighedSpecies }

export const noteSchema = z
  .string()
  .trim()
  .max(MAX_NOTE_LENGTH, `Shorten the note to ${MAX_NOTE_LENGTH} characters or fewer.`)

/** Null when the girth exceeds the length. */
export function getWeightLb({ species, lengthIn, girthIn }: Weighing): number | null {
  if (!areMeasurementsValid({ lengthIn, girthIn })) return null

  return calculateWeightLb({ lengthIn, girthIn, weightDivisor: species.weightDivisor })
}

function getWeighingFields({ species, lengthIn, girthIn }: Weighing): Omit<CatchEstimate, 'id' | 'note' | 'createdAt'> {
  const weightLb = getWeightLb({ species, lengthIn, girthIn })
  if (weightLb === null) throw new RangeError(`girthIn (${girthIn}) must not exceed lengthIn (${lengthIn})`)
  const { id: speciesId, commonName: speciesName, weightDivisor } = species

  return { speciesId, speciesName, weightDivisor, lengthIn, girthIn, weightLb }
}

export type EstimateServices = Pick<DeviceServices, 'idGenerator' | 'clock'>

export function createEstimate({ idGenerator, clock }: EstimateServices, weighing: Weighing): CatchEstimate {
  return {
    id: idGenerator.createId(),
    ...getWeighingFields(weighing),
    note: '',
    createdAt: clock.getNow().toISOString()
  }
}

export function isSameWeighing(estimate: CatchEstimate, { species, lengthIn, girthIn }: Weighing): boolean {
  return estimate.speciesId === species.id && estimate.lengthIn === lengthIn && estimate.girthIn === girthIn
}

/** Keeps the stored weight unless the species or a measurement changed, even if the species' divisor has changed. */
export function reviseEstimate(estimate: CatchEstimate, weighing: Weighing, note: string): CatchEstimate {
  const weighingFields = isSameWeighing(estimate, weighing) ? {} : getWeighingFields(weighing)

  return { ...estimate, ...weighingFields, note: noteSchema.parse(note) }
}

export function getEstimateSpecies(estimate: CatchEstimate, speciesList: WeighedSpecies[]): WeighedSpecies {
  return (
    findWeighedSpecies(speciesList, estimate.speciesId) ?? {
      ...GENERIC_SPECIES,
      id: estimate.speciesId,
      commonName: estimate.speciesName,
      weightDivisor: estimate.weightDivisor
    }
  )
}
