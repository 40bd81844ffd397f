import type { LengthType } from '../species/species'

export type MeasureGuide = {
  id: string
  title: string
  shortTitle: string
  section: 'length' | 'girth' | 'crab'
  /** Set when the weight formula takes this length for some species. */
  lengthType?: LengthType
  imageUrl: string
  /** The diagram's text alternative. */
  imageDescription: string
  /** The names of the diagram's landmarks. */
  startLabel: string
  endLabel?: string
  body: string
  mistake: string
  usedFor: string
  differences: { jurisdiction: string; text: string }[]
}

/** Positions are fractions of the image's width or height. */
export type DiagramImage = {
  source: number
  aspectRatio: number
  startX: number
  endX: number
  /** Absent where a soft tape replaces the straight dimension line. */
  dimensionY?: number
}

/** The parameters of a link to the guides. A repeated parameter arrives as an array. */
export type GuideQuery = { sections?: string | string[]; lengthType?: string | string[] }

function parseList(parameter: string | string[] = []): string[] {
  return [parameter].flat().flatMap(text => text.split(',').map(item => item.trim()))
}

export function matchesLengthType(guide: MeasureGuide, { lengthType }: GuideQuery): boolean {
  return parseList(lengthType).some(item => item === guide.lengthType)
}

/** The guides of `query.sections`, with that of `query.lengthType` first. Without a known section, every guide. */
export function selectGuides(guides: MeasureGuide[], query: GuideQuery): MeasureGuide[] {
  const sections = parseList(query.sections)
  const sectionGuides = guides.filter(guide => sections.includes(guide.section))
  const selectedGuides = sectionGuides.length > 0 ? sectionGuides : guides

  return [
    ...selectedGuides.filter(guide => matchesLengthType(guide, query)),
    ...selectedGuides.filter(guide => !matchesLengthType(guide, query))
  ]
}
