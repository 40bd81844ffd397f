import type { CatalogEntry } from '../catalog'
import type { GeneralRules } from '../regulations/generalRules'
import type { LimitRow } from '../regulations/limits'
import type { Canvas } from './Canvas'
import {
  createBullet,
  createConfirmationMark,
  createHeading,
  createRuleItem,
  createTitle,
  createWarning,
  createWebLink
} from './components'
import type { Chapter } from './drawDocument'
import { createText, type Element } from './layout'
import { createBoundaryDiagram, createZoneMap } from './maps'
import { createMeasuringDiagrams } from './measuringDiagrams'
import { TEXT } from './style'

export const GENERAL_ANCHORS = {
  boundary: 'boundary',
  topics: 'topics',
  measuring: 'measuring',
  links: 'links'
} as const

const READING_GUIDE = [
  {
    name: 'Slot size',
    text: 'The smallest and the largest length that you may keep. Any allowance for a larger fish is in the notes.'
  },
  { name: 'Aggregate', text: 'One daily limit that several species share. Each species’ own bag applies as well.' },
  {
    name: 'Season bar',
    text: 'Pale green is open, and dark red is closed. The dates above the bar are the rule.'
  },
  {
    name: 'Not confirmed',
    text: 'Our sources do not state this. It never means open or unlimited, and neither does a limit that a page leaves out.'
  },
  { name: 'Confirm with the agency', text: 'The source is second-hand, undated or older than 2025.' }
]

export function getTopicAnchor(title: string): string {
  return `topic:${title}`
}

/** The chapters that are not about one species. */
export function createGeneralChapters(
  canvas: Canvas,
  entry: CatalogEntry,
  general: GeneralRules,
  rows: LimitRow[]
): Chapter[] {
  function createChapter(anchor: string, title: string, elements: Element[]): Chapter {
    return { title, anchor, elements: [createTitle(canvas, title), ...elements] }
  }

  function createTopics(topics: GeneralRules['topics']): Element[] {
    return topics.flatMap(({ title, items }) => [
      { ...createHeading(canvas, title), anchor: getTopicAnchor(title) },
      ...items.map(item => createRuleItem(canvas, item))
    ])
  }

  const zoneElements = [
    ...(general.zoneMap ? [createZoneMap(canvas, general.zoneMap)] : []),
    ...createTopics(general.zones)
  ]
  const credits = new Set([...rows.map(row => row.credit).sort(), ...general.credits])

  return [
    createChapter(GENERAL_ANCHORS.boundary, 'Where these rules apply', [
      createBoundaryDiagram(canvas, entry.jurisdictionId, general),
      ...general.boundary.paragraphs.map(text => createText(canvas, text, TEXT.body))
    ]),
    ...(zoneElements.length > 0 ? [createChapter('zones', 'Zones', zoneElements)] : []),
    createChapter(GENERAL_ANCHORS.topics, 'Licenses, gear and landing', [
      ...(general.confirmationReason ? [createConfirmationMark(canvas, general.confirmationReason)] : []),
      ...createTopics(general.topics)
    ]),
    createChapter(GENERAL_ANCHORS.measuring, 'How to measure', [
      ...general.measuring.map(item => createRuleItem(canvas, item)),
      ...createMeasuringDiagrams(canvas, rows)
    ]),
    createChapter(GENERAL_ANCHORS.links, 'Official links', [
      createText(
        canvas,
        [`Who sets the rules: ${general.agency.name}.`, general.legalText].join(' ').trim(),
        TEXT.body
      ),
      createWebLink(canvas, 'Official regulations', entry.sourceUrl),
      ...general.links.map(({ label, url }) => createWebLink(canvas, label, url)),
      createWarning(
        canvas,
        'Rules change, and seasons can close early',
        'An AI model compiled this summary from the sources on the next page. No agency has reviewed it.'
      )
    ]),
    createChapter(
      'sources',
      'Sources',
      [...credits].map(credit => createBullet(canvas, credit, { ...TEXT.body, size: 13 }))
    ),
    createChapter(
      'reading-guide',
      'Reading a species page',
      READING_GUIDE.map(item => createRuleItem(canvas, item))
    )
  ]
}
