import type { CatalogEntry } from '../catalog'
import { ContentError } from '../ContentError'
import type { GeneralRules } from '../regulations/generalRules'
import { listPrimarySpecies, listSections, type SpeciesLimit } from '../regulations/limits'
import type { Canvas } from './Canvas'
import { createLinkButton } from './components'
import { createCoverHeader } from './cover'
import { COVER_ANCHOR, createCanvas, drawDocument, type Chapter } from './drawDocument'
import { createGeneralChapters, GENERAL_ANCHORS } from './generalChapters'
import { centerVertically, createGridRows, createPanel, createText } from './layout'
import { createLimitPage } from './limitPage'
import {
  createLimitTile,
  createSpeciesIndex,
  getLimitAnchor,
  getSectionAnchor,
  TILE_COLUMN_COUNT
} from './speciesIndex'
import { COLORS, TEXT } from './style'

const COVER_LINKS = [
  { label: 'Where rules apply', anchor: GENERAL_ANCHORS.boundary },
  { label: 'Licenses and gear', anchor: GENERAL_ANCHORS.topics },
  { label: 'How to measure', anchor: GENERAL_ANCHORS.measuring },
  { label: 'Official links', anchor: GENERAL_ANCHORS.links }
]

type RegulationsInput = {
  entry: CatalogEntry
  general: GeneralRules
  limits: SpeciesLimit[]
  illustrationDirectory: string
}

export async function typesetRegulations(
  input: RegulationsInput
): Promise<{ bytes: Uint8Array; speciesPages: Record<string, number> }> {
  const { entry, general, limits, illustrationDirectory } = input
  const canvas = createCanvas(entry, illustrationDirectory)

  const generalChapters = createGeneralChapters(
    canvas,
    entry,
    general,
    limits.flatMap(limit => limit.rows)
  )

  const bytes = await drawDocument(canvas, entry, [
    createCover(canvas, input),
    createSpeciesIndex(canvas, limits, general.agency.shortName),
    ...limits.map(limit => createLimitPage(canvas, limit, limits, general)),
    ...generalChapters
  ])

  const speciesPages = limits.flatMap(limit =>
    listPrimarySpecies(limits, limit).map(species => [species.id, canvas.getPageNumber(getLimitAnchor(limit))])
  )
  return { bytes, speciesPages: Object.fromEntries(speciesPages) }
}

function createCover(canvas: Canvas, { entry, general, limits }: RegulationsInput): Chapter {
  const featuredTiles = general.featured.map(name => {
    const limit = limits.find(candidate => candidate.name.toLowerCase() === name.toLowerCase())
    if (!limit) throw new ContentError(`${entry.id}: general.yaml, key featured: "${name}" is not a name in limits.csv`)
    return createLimitTile(canvas, { name, limit, picturedSpecies: limit.species.slice(0, 1) })
  })
  const sectionButtons = listSections(limits).map(section => {
    const label = createText(canvas, section, { ...TEXT.strong, size: 12.5, color: COLORS.surface, align: 'center' })
    const link = { anchor: getSectionAnchor(section) }
    return createPanel(canvas, centerVertically(label, 32), { fill: COLORS.text, padding: 4, link })
  })
  const chapterButtons = COVER_LINKS.map(({ label, anchor }) => createLinkButton(canvas, label, { anchor }))

  return {
    title: 'Contents',
    anchor: COVER_ANCHOR,
    elements: [
      createCoverHeader(canvas, entry, 'Gulf saltwater limits'),
      ...createGridRows(featuredTiles, TILE_COLUMN_COUNT),
      ...createGridRows(sectionButtons, TILE_COLUMN_COUNT),
      ...createGridRows(chapterButtons, 2)
    ]
  }
}
