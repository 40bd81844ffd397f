export const KNOT_JOBS = ['lineToHook', 'lineToLine', 'loop'] as const

export const LINE_TYPES = ['mono', 'fluorocarbon', 'braid'] as const

export type KnotJob = (typeof KNOT_JOBS)[number]

export type LineType = (typeof LINE_TYPES)[number]

export type LineColor = 'teal' | 'orange' | 'yellow'

export type KnotStep = {
  imageUrl: string
  caption: string
  /** The picture's text alternative. */
  imageDescription: string
}

export type Knot = {
  id: string
  name: string
  otherNames: string[]
  job: KnotJob
  use: string
  lineTypes: LineType[]
  tip: string
  thumbUrl: string
  /** What each color means in this knot's pictures. */
  legend: { color: LineColor; label: string }[]
  /** The last step shows the finished knot. */
  steps: KnotStep[]
}

export type KnotGroup = { job: KnotJob; knots: Knot[] }

export type LineFilter = LineType | 'all'

export function groupKnotsByJob(knots: Knot[]): KnotGroup[] {
  return KNOT_JOBS.map(job => ({ job, knots: knots.filter(knot => knot.job === job) }))
}

export function suitsLine(knot: Knot, lineFilter: LineFilter): boolean {
  return lineFilter === 'all' || knot.lineTypes.includes(lineFilter)
}
