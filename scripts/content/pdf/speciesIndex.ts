import type { Species } from '@/domain/species/species'

import { findPrimaryLimit, isProhibited, listSections, type SpeciesLimit } from '../regulations/limits'
import type { Canvas } from './Canvas'
import { createHeading, createIllustration, createTitle } from './components'
import type { Chapter } from './drawDocument'
import {
  centerVertically,
  createFigure,
  createGridRows,
  createPanel,
  createStack,
  createText,
  type Element
} from './layout'
import { COLORS, TEXT } from './style'

export const TILE_COLUMN_COUNT = 3

const TILE_PICTURE_HEIGHT = 44

type IndexEntry = { name: string; limit: SpeciesLimit; species?: Species }

export function getLimitAnchor(limit: SpeciesLimit): string {
  return `limit:${limit.name}`
}

export function getSectionAnchor(section: string): string {
  return `section:${section}`
}

/** "Gulf Flounder" as "Gulf flounder", the case of the names in the limits tables. */
export function formatSpeciesName({ commonName }: Species): string {
  return commonName.charAt(0) + commonName.slice(1).toLowerCase()
}

export function createLimitTile(canvas: Canvas, { name, limit, species = limit.species[0] }: IndexEntry): Element {
  const hasPicture = species && canvas.hasIllustration(species.id)
  const content = createStack([
    hasPicture && createIllustration(canvas, species.id, TILE_PICTURE_HEIGHT),
    createText(canvas, name, { ...TEXT.strong, size: 12, align: 'center' }),
    isProhibited(limit) && createText(canvas, 'Prohibited', { ...TEXT.label, color: COLORS.error, align: 'center' })
  ])
  const link = { anchor: getLimitAnchor(limit) }
  const stroke = isProhibited(limit) ? COLORS.error : COLORS.border

  return createPanel(canvas, hasPicture ? content : centerVertically(content, TILE_PICTURE_HEIGHT), {
    stroke,
    padding: 4,
    link
  })
}

export function createSpeciesIndex(canvas: Canvas, limits: SpeciesLimit[], agencyName: string): Chapter {
  const sectionElements = listSections(limits).flatMap(section => {
    const tiles = limits
      .filter(limit => limit.section === section)
      .flatMap(limit => listEntries(limits, limit))
      .sort((a, b) => (a.name.toLowerCase() < b.name.toLowerCase() ? -1 : 1))
      .map(entry => createLimitTile(canvas, entry))

    return [
      { ...createHeading(canvas, section), anchor: getSectionAnchor(section) },
      ...createGridRows(tiles, TILE_COLUMN_COUNT)
    ]
  })
  const introduction = `Tap a fish for its limits. One that is not listed may still have a limit: check ${agencyName}.`

  return {
    title: 'Species index',
    anchor: 'index',
    elements: [
      createStack([
        createTitle(canvas, 'Species index'),
        createFigure(2),
        createText(canvas, introduction, TEXT.secondary)
      ]),
      ...sectionElements
    ]
  }
}

/** A group's own entry, and one for each member that the group's name does not give away. */
function listEntries(limits: SpeciesLimit[], limit: SpeciesLimit): IndexEntry[] {
  const groupWords = limit.name.toLowerCase().split(/\W+/)
  const unnamedMembers = limit.species.filter(
    species =>
      limit.species.length > 1 &&
      findPrimaryLimit(limits, species) === limit &&
      !groupWords.includes(species.commonName.toLowerCase().split(' ')[0] ?? '')
  )

  return [
    { name: limit.name, limit },
    ...unnamedMembers.map(species => ({ name: formatSpeciesName(species), limit, species }))
  ]
}
