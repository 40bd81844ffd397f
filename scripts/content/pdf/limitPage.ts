import { describeLimit, getConfirmationReason } from '../regulations/describeLimit'
import type { GeneralRules } from '../regulations/generalRules'
import { isGroup, listPrimarySpecies, type SpeciesLimit } from '../regulations/limits'
import type { Canvas } from './Canvas'
import { createBullet, createConfirmationMark, createIllustration, createTextLink, createWarning } from './components'
import type { Chapter } from './drawDocument'
import { GENERAL_ANCHORS, getTopicAnchor } from './generalChapters'
import { createFigure, createGridRows, createRow, createStack, createText, measureStack, type Element } from './layout'
import { createSharedFacts, createZoneCard } from './limitFacts'
import { formatSpeciesName, getLimitAnchor } from './speciesIndex'
import { COLORS, CONTENT_HEIGHT, CONTENT_WIDTH, GAP, TEXT } from './style'

// A picture takes the height that the rules leave. Below the minimum it moves beside the title as a thumbnail.
const PICTURE_MIN_HEIGHT = 76
const PICTURE_MAX_HEIGHT = CONTENT_WIDTH / 2
const THUMBNAIL_WIDTH = 96

const MEMBER_COLUMN_COUNT = 3

// Longer names wrap at the full title size.
const SHORT_NAME_MAX_LENGTH = 24

/** One page with every zone of one species or group. */
export function createLimitPage(
  canvas: Canvas,
  limit: SpeciesLimit,
  limits: SpeciesLimit[],
  general: GeneralRules
): Chapter {
  const title = createLimitTitle(canvas, limit, general)
  const body = createLimitBody(canvas, limit, limits, general.agency.shortName)
  const source = createSourceNote(canvas, limit)
  const getFreeHeight = (top: Element[]): number =>
    CONTENT_HEIGHT - measureStack([...top, ...body, source], CONTENT_WIDTH)

  const picture = createPicture(canvas, limit, limits, getFreeHeight([title]) - GAP)
  const titleWithThumbnail = addThumbnail(canvas, limit, title)
  const top = picture ? [title, picture] : [getFreeHeight([titleWithThumbnail]) >= 0 ? titleWithThumbnail : title]
  const bottomAlignedSource = createStack([createFigure(Math.max(getFreeHeight(top), 0)), source])

  return { title: limit.name, anchor: getLimitAnchor(limit), elements: [...top, ...body, bottomAlignedSource] }
}

function createLimitTitle(canvas: Canvas, { name, rows }: SpeciesLimit, general: GeneralRules): Element {
  const style = name.length <= SHORT_NAME_MAX_LENGTH ? TEXT.title : { ...TEXT.title, size: 23 }
  const zoneText = rows.length === 1 ? rows[0]?.zone : undefined
  const zoneTopic = general.zones.find(({ items }) => items.some(item => rows.some(row => row.zone === item.name)))
  const subtitle =
    !zoneText && zoneTopic
      ? createTextLink(canvas, 'Varies by zone: see the zones', TEXT.strong, {
          anchor: getTopicAnchor(zoneTopic.title)
        })
      : createText(canvas, zoneText ?? 'Find your rule below', { ...TEXT.strong, color: COLORS.secondaryText })

  return createStack([createText(canvas, name, style), subtitle])
}

function createLimitBody(canvas: Canvas, limit: SpeciesLimit, limits: SpeciesLimit[], agencyName: string): Element[] {
  const { shared, variants } = describeLimit(limit.rows, agencyName)
  const isMerged = variants.length === 0 && limit.rows.length > 1
  const cautions = joinDistinct(limit.rows.map(row => row.caution))
  const conflicts = joinDistinct(limit.rows.map(row => row.sources_differ))
  const overlappingLimits = limits.filter(
    other => other !== limit && other.species.some(species => limit.species.includes(species))
  )

  return [
    cautions !== '' && createWarning(canvas, 'Before you keep one', cautions),
    ...createSharedFacts(canvas, shared.facts),
    ...variants.map(variant => createZoneCard(canvas, variant)),
    isMerged && createText(canvas, `The same in: ${shared.zones.join(', ')}.`, { ...TEXT.strong, color: COLORS.link }),
    limit.members.length > 0 && createMemberList(canvas, limit.members),
    shared.rules.length > 0 &&
      createStack(
        shared.rules.map(rule => createBullet(canvas, rule)),
        3
      ),
    conflicts !== '' && createWarning(canvas, 'Sources differ', conflicts),
    ...overlappingLimits.map(other =>
      createTextLink(canvas, `See also: ${other.name}`, TEXT.strong, { anchor: getLimitAnchor(other) })
    )
  ].filter(element => element !== false)
}

/** Columns read from top to bottom, so that an alphabetical list is quick to scan. */
function createMemberList(canvas: Canvas, members: string[]): Element {
  const rowCount = Math.ceil(members.length / MEMBER_COLUMN_COUNT)
  const columns = Array.from({ length: MEMBER_COLUMN_COUNT }, (_, index) => {
    const names = members.slice(index * rowCount, (index + 1) * rowCount)
    return { element: createStack(names.map(name => createBullet(canvas, name, { ...TEXT.body, size: 12 }))) }
  })
  return createStack([createText(canvas, 'Applies to', TEXT.label), createRow(columns, 0)], 2)
}

function createSourceNote(canvas: Canvas, { rows }: SpeciesLimit): Element {
  const reasons = joinDistinct(rows.map(getConfirmationReason), ', ')
  const credits = joinDistinct(
    rows.map(row => row.credit),
    '; '
  )
  const remarks = joinDistinct(rows.map(row => row.source_remarks))

  return createStack(
    [
      reasons && createConfirmationMark(canvas, reasons),
      createText(canvas, `Source: ${credits}. ${remarks}`.trim(), TEXT.caption),
      createTextLink(canvas, 'License, gear and landing rules apply too', TEXT.label, {
        anchor: GENERAL_ANCHORS.topics
      })
    ],
    3
  )
}

/** The species large, or a group's members in a captioned grid. Undefined when `freeHeight` is too small. */
function createPicture(
  canvas: Canvas,
  limit: SpeciesLimit,
  limits: SpeciesLimit[],
  freeHeight: number
): Element | undefined {
  const drawnSpecies = listPrimarySpecies(limits, limit).filter(species => canvas.hasIllustration(species.id))
  const [firstSpecies] = drawnSpecies
  if (!firstSpecies) return undefined
  if (!isGroup(limit)) {
    const height = Math.min(freeHeight, PICTURE_MAX_HEIGHT)
    return height < PICTURE_MIN_HEIGHT ? undefined : createIllustration(canvas, firstSpecies.id, height)
  }

  const grids = [1, 2, 3, 4].map(maxColumnCount => {
    const cells = drawnSpecies.map(species =>
      createStack([
        createIllustration(canvas, species.id, PICTURE_MAX_HEIGHT / maxColumnCount - GAP / 2),
        createText(canvas, formatSpeciesName(species), { ...TEXT.caption, align: 'center' })
      ])
    )
    return createStack(createGridRows(cells, Math.min(maxColumnCount, cells.length)), 2)
  })
  return grids.find(grid => grid.measure(CONTENT_WIDTH) <= freeHeight)
}

function addThumbnail(canvas: Canvas, limit: SpeciesLimit, title: Element): Element {
  const [species] = limit.species
  if (!species || isGroup(limit) || !canvas.hasIllustration(species.id)) return title
  const thumbnail = createIllustration(canvas, species.id, THUMBNAIL_WIDTH / 2)
  return createRow([{ element: title }, { element: thumbnail, width: THUMBNAIL_WIDTH }])
}

function joinDistinct(texts: (string | undefined)[], separator = ' '): string {
  return [...new Set(texts.filter(Boolean))].join(separator)
}
