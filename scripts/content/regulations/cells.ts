import dayjs from 'dayjs'
import { z } from 'zod'

import type { Species } from '@/domain/species/species'

// Marks a row about an animal that the species guide does not cover, so that an empty cell is always a mistake.
const OUTSIDE_GUIDE = 'outside-guide'

// A hyphen between two numbers or dates, as in "Oct 15-Nov 30", "Sep 1-30" and "Dec 1-end of Feb".
const RANGE_HYPHEN = /(?<=\d)-(?=\d|[A-Z][a-z]{2} \d|end of)/g

/** Free text, with single spaces and the dashes and apostrophes of print. */
export const textCell = z
  .string()
  .transform(text => text.replaceAll(/\s+/g, ' ').replaceAll(RANGE_HYPHEN, '–').replaceAll("'", '’'))

/** Texts separated by "|". */
export const listCell = textCell.transform(text => text.split(/ ?\| ?/).filter(Boolean))

export const requiredTextCell = z.string().min(1, 'the cell is empty').pipe(textCell)

export function createKeywordCell<const Keyword extends string>(
  keywords: readonly Keyword[]
): z.ZodType<Keyword, string> {
  return z.string().transform((text, context) => {
    const keyword = keywords.find(candidate => candidate.toLowerCase() === text.toLowerCase())
    if (!keyword) context.addIssue(`expected one of: ${keywords.join(', ')}`)
    return keyword ?? z.NEVER
  })
}

export function createOptionalCell<Value>(schema: z.ZodType<Value, string>): z.ZodType<Value | undefined, string> {
  return z
    .string()
    .transform(text => text || undefined)
    .pipe(schema.optional())
}

export const positiveNumberCell = z
  .string()
  .regex(/^\d+(\.\d+)?$/, 'expected a number such as 18 or 2.875')
  .transform(Number)
  .pipe(z.number().positive('expected a number above 0'))

export const sourceDateCell = createOptionalCell(
  z
    .string()
    .refine(
      text => /^\d{4}(-\d\d){0,2}$/.test(text) && dayjs(text).format('YYYY-MM-DD').startsWith(text),
      'expected YYYY, YYYY-MM or YYYY-MM-DD'
    )
)

export function createSpeciesCell(speciesById: Map<string, Species>): z.ZodType<Species[], string> {
  return z
    .string()
    .toLowerCase()
    .min(1, `expected species ids or "${OUTSIDE_GUIDE}"`)
    .transform((text, context) => {
      if (text === OUTSIDE_GUIDE) return []
      return text.split(/[\s,;]+/).flatMap(id => {
        const species = speciesById.get(id)
        if (!species) context.addIssue(`"${id}" is not a species id`)
        return species ?? []
      })
    })
}
