import type { Species } from '@/domain/species/species'

import { isGroup, isProhibited, listPrimarySpecies, listSections, type SpeciesLimit } from '../regulations/limits'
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

// A group's tile shows several members, so that no single drawing stands for the group.
const TILE_MAX_PICTURE_COUNT = 4

type IndexEntry = { name: string; limit: SpeciesLimit; picturedSpecies: Species[] }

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

export function createLimitTile(canvas: Canvas, { name, limit, picturedSpecies }: IndexEntry): Element {
  const drawnSpecies = picturedSpecies.filter(species => canvas.hasIllustration(species.id))
  const hasPicture = drawnSpecies.length > 0
  const content = createStack([
    hasPicture && createTilePicture(canvas, drawnSpecies),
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

function createTilePicture(canvas: Canvas, drawnSpecies: Species[]): Element {
  const columnCount = Math.min(drawnSpecies.length, 2)
  const cells = drawnSpecies.map(species => createIllustration(canvas, species.id, TILE_PICTURE_HEIGHT / columnCount))
  return centerVertically(createStack(createGridRows(cells, columnCount)), TILE_PICTURE_HEIGHT)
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

/** A group's own entry, and one for each member under the name that the fish guide uses. */
function listEntries(limits: SpeciesLimit[], limit: SpeciesLimit): IndexEntry[] {
  const primarySpecies = listPrimarySpecies(limits, limit)
  const limitEntry = { name: limit.name, limit, picturedSpecies: primarySpecies.slice(0, TILE_MAX_PICTURE_COUNT) }
  if (!isGroup(limit)) return [limitEntry]

  const memberEntries = primarySpecies.map(species => ({
    name: formatSpeciesName(species),
    limit,
    picturedSpecies: [species]
  }))
  return memberEntries.some(entry => entry.name === limit.name) ? memberEntries : [limitEntry, ...memberEntries]
}
