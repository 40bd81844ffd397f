import { z } from 'zod'

export const SPECIES_CATEGORIES = ['reef', 'inshore', 'pelagic', 'bottom', 'shark', 'other'] as const

export const LENGTH_TYPES = ['total', 'fork', 'lowerJawFork'] as const

const textSchema = z.string().min(1)

// A plain relative path, which cannot lead off the content server.
const imagePathSchema = z.string().regex(/^\w[\w/-]*\.\w+$/)

export const speciesSchema = z.object({
  id: z.string().regex(/^[a-z0-9][a-z0-9-]*$/),
  commonName: textSchema,
  otherNames: z.array(textSchema),
  scientificName: textSchema,
  family: textSchema,
  category: z.enum(SPECIES_CATEGORIES),
  /** Relative to the content server. Requested only for a species without a bundled drawing. */
  illustrationUrl: imagePathSchema,
  thumbUrl: imagePathSchema,
  description: textSchema,
  habitat: textSchema,
  foodValue: z.int().min(1).max(5),
  foodNotes: textSchema,
  /** `typicalLengthIn` as text, in inches. */
  sizeRange: textSchema,
  typicalLengthIn: z.object({ min: z.number().positive(), max: z.number().positive() }),
  /** The texts of `markPoints` joined; the drawing's text alternative. */
  marks: textSchema,
  /** `x` and `y` are in the drawing's 1200 × 600 canvas. */
  markPoints: z.array(z.object({ text: textSchema, x: z.number(), y: z.number() })),
  lookAlikes: z.array(z.object({ speciesId: textSchema, difference: textSchema })),
  hazards: z.array(z.object({ kind: z.enum(['handling', 'eating']), text: textSchema })),
  /** `everywhere`: it may be kept nowhere in the Gulf. `someWaters`: some jurisdictions prohibit harvest. */
  protection: z.enum(['none', 'someWaters', 'everywhere']),
  weightDivisor: z.number().positive(),
  /** The length that the weight formula takes. */
  lengthType: z.enum(LENGTH_TYPES),
  /** True for body plans that the weight formula does not suit: flounders, rays and sawfish. */
  isWeightRough: z.boolean()
})

export type Species = z.infer<typeof speciesSchema>

export type SpeciesCategory = Species['category']

export type LengthType = Species['lengthType']
