import { parseArgs } from 'node:util'

import { buildBrand } from './brand/buildBrand'
import { buildFish } from './fish/buildFish'
import { listFishIds } from './fish/catalog'
import { writeContactSheet } from './fish/contactSheet'
import { buildKnotIllustrations } from './knots/buildKnotIllustrations'
import { buildMeasurementIllustrations } from './measurement/buildMeasurementIllustrations'

/** An id on the command line selects the builder that lists it. `build` receives the selected ids. */
type Builder = { ids: string[]; build: (ids: string[]) => Promise<unknown> }

const BUILDERS: Builder[] = [
  { ids: listFishIds(), build: buildFish },
  // The diagrams embed the rendered fish, so they follow them.
  { ids: ['measurement'], build: buildMeasurementIllustrations },
  { ids: ['knots'], build: buildKnotIllustrations },
  { ids: ['brand'], build: buildBrand }
]

async function buildIllustrations(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      'contact-sheet': { type: 'string' },
      'reference-directory': { type: 'string' },
      'no-captions': { type: 'boolean' },
      grid: { type: 'boolean' },
      marks: { type: 'boolean' },
      dark: { type: 'boolean' },
      columns: { type: 'string' },
      crop: { type: 'string' }
    }
  })
  const unknownIds = positionals.filter(id => !BUILDERS.some(builder => builder.ids.includes(id)))
  if (unknownIds.length > 0) throw new Error(`Unknown illustration id: ${unknownIds.join(', ')}.`)
  const selectIds = (ids: string[]): string[] =>
    positionals.length > 0 ? positionals.filter(id => ids.includes(id)) : ids

  for (const builder of BUILDERS) {
    const ids = selectIds(builder.ids)
    if (ids.length > 0) await builder.build(ids)
  }
  if (values['contact-sheet']) await writeContactSheet(values['contact-sheet'], selectIds(listFishIds()), values)
}

buildIllustrations().catch((error: Error) => {
  console.error(error.message)
  process.exitCode = 1
})
