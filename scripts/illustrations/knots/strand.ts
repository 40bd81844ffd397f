import { getItem } from '../curves'
import { type PathSample, type Point, parsePoints, samplePath } from './path'

export const KNOT_CANVAS = { width: 1200, height: 620 } as const

/** Half the width of a line, casing included. */
export const LINE_RADIUS = 14

export type MaterialName = 'teal' | 'orange' | 'yellow' | 'steel' | 'arrow'

/** Consecutive parts of one path, in order. The names let tests state which part crosses which. */
export type Sections = Record<string, Point[] | string>

/** One continuous line, wire or arrow shaft. */
export type Strand = {
  sections: Sections
  /** The material from the start of each named section onward. */
  materials: Record<string, MaterialName>
  radius: number
  /** The length over which the end narrows to a point. */
  taperLength?: number
}

export type StrandSample = PathSample & { section: string; material: MaterialName }

export type KnotStepDrawing = { lines: Strand[]; hook?: Strand[]; arrows?: string[] }

/** A section named `tag` is always yellow. */
export function createLine(sections: Sections, materials: Strand['materials']): Strand {
  return { sections, materials: { ...materials, tag: 'yellow' }, radius: LINE_RADIUS }
}

function getSectionPoints(section: Sections[string]): Point[] {
  return typeof section === 'string' ? parsePoints(section) : section
}

export function transformSections(sections: Sections, transformPoint: (point: Point) => Point): Sections {
  return Object.fromEntries(
    Object.entries(sections).map(([name, section]) => [name, getSectionPoints(section).map(transformPoint)])
  )
}

/** Rotates by 180° about the canvas center, which preserves every crossing and the handedness. */
export function rotateSections(sections: Sections): Sections {
  return transformSections(sections, ({ x, y, z }) => ({ x: KNOT_CANVAS.width - x, y: KNOT_CANVAS.height - y, z }))
}

export function sampleStrand({ sections, materials }: Strand, spacing: number): StrandSample[] {
  let material = getItem(Object.values(materials), 0)
  const controlPoints = Object.entries(sections).flatMap(([section, points]) => {
    material = materials[section] ?? material
    return getSectionPoints(points).map(point => ({ ...point, section, material }))
  })
  return samplePath(controlPoints, spacing).map(sample => {
    // The span that leads into a section belongs to it.
    const { section, material } = getItem(controlPoints, sample.controlIndex + 1)
    return { ...sample, section, material }
  })
}
