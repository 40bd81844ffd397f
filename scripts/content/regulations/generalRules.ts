import { z } from 'zod'

import { webUrlSchema } from '../catalog'
import { readYaml } from '../readYaml'

const textSchema = z
  .string()
  .min(1)
  .transform(text => text.replaceAll("'", '’'))

const itemsSchema = z.array(z.strictObject({ name: textSchema.optional(), text: textSchema })).min(1)

const topicsSchema = z.array(z.strictObject({ title: textSchema, items: itemsSchema }))

const positionSchema = z.tuple([z.number(), z.number()])

const zoneMapSchema = z.strictObject({
  bounds: z.strictObject({ west: z.number(), east: z.number(), north: z.number(), south: z.number() }),
  dividers: z.array(z.tuple([positionSchema, positionSchema])),
  labels: z.array(z.strictObject({ name: textSchema, position: positionSchema }))
})

const generalRulesSchema = z.strictObject({
  agency: z.strictObject({ name: textSchema, shortName: textSchema }),

  /** Names from limits.csv, shown on the cover. */
  featured: z.array(textSchema).max(6),
  boundary: z.strictObject({ line: textSchema, paragraphs: z.array(textSchema).min(1) }),
  zones: topicsSchema.default([]),
  zoneMap: zoneMapSchema.optional(),
  /** Why the angler should confirm the topics with the agency. */
  confirmationReason: textSchema.optional(),
  topics: topicsSchema,
  measuring: itemsSchema,
  /** Sources of this file's rules; those of the limits are in limits.csv. */
  credits: z.array(textSchema),
  links: z.array(z.strictObject({ label: textSchema, url: webUrlSchema })).default([]),
  legalText: textSchema.optional(),
  records: z.strictObject({ introduction: textSchema, linkLabel: textSchema })
})

export type GeneralRules = z.infer<typeof generalRulesSchema>

export type RuleItem = GeneralRules['measuring'][number]

export type ZoneMap = z.infer<typeof zoneMapSchema>

export function loadGeneralRules(filePath: string): GeneralRules {
  return readYaml(filePath, generalRulesSchema)
}
