import { z } from 'zod'

import { DRAWING_CANVAS } from '@/domain/species/drawingGeometry'
import { speciesSchema } from '@/domain/species/species'

import { BODY_TYPES } from './bodyTypes'

// One mark rarely identifies a fish, and more than four markers crowd the drawing on a phone.
const MIN_MARK_COUNT = 2
const MAX_MARK_COUNT = 4
const MARK_COUNT_MESSAGE = `expected ${MIN_MARK_COUNT} to ${MAX_MARK_COUNT} marks`

function createCoordinateSchema(maximum: number): z.ZodNumber {
  const message = `the point is outside the canvas: expected 0 to ${maximum}`
  return z.number().min(0, message).max(maximum, message)
}

const markPointSchema = z.strictObject({
  text: speciesSchema.shape.markPoints.element.shape.text,
  x: createCoordinateSchema(DRAWING_CANVAS.width),
  y: createCoordinateSchema(DRAWING_CANVAS.height)
})

/** content/species/<id>.yaml. Strict, so that a misspelled optional key cannot drop a hazard silently. */
export const speciesFileSchema = z
  .strictObject({
    ...speciesSchema.pick({
      commonName: true,
      scientificName: true,
      family: true,
      category: true,
      description: true,
      habitat: true,
      foodValue: true,
      foodNotes: true,
      lengthType: true,
      protection: true
    }).shape,
    otherNames: speciesSchema.shape.otherNames.default([]),
    typicalLengthIn: speciesSchema.shape.typicalLengthIn.refine(({ min, max }) => min < max, 'expected min < max'),
    bodyType: z.enum(BODY_TYPES),
    markPoints: z
      .array(markPointSchema)
      .min(MIN_MARK_COUNT, MARK_COUNT_MESSAGE)
      .max(MAX_MARK_COUNT, MARK_COUNT_MESSAGE),
    hazards: speciesSchema.shape.hazards.default([])
  })
  .refine(file => file.protection !== 'everywhere' || file.foodValue === 1, {
    path: ['foodValue'],
    message: 'expected 1 when protection is "everywhere"'
  })
