import { KNOT_IMAGES } from '@assets/illustrations/knots'

import type { Knot, KnotJob, LineType } from '@/domain/knots/knot'

export const JOB_LABELS: Record<KnotJob, string> = {
  lineToHook: 'Line to hook',
  lineToLine: 'Line to line',
  loop: 'Loops'
}

export const LINE_TYPE_LABELS: Record<LineType, string> = { mono: 'Mono', fluorocarbon: 'Fluoro', braid: 'Braid' }

// Required inside the function, so that launch does not evaluate it.
export function getKnots(): Knot[] {
  return require('@assets/content/knots.json').items
}

export function getKnotImage(imageUrl: string): (typeof KNOT_IMAGES)[string] {
  const image = KNOT_IMAGES[imageUrl]
  if (!image) throw new Error(`No bundled knot image has imageUrl "${imageUrl}".`)

  return image
}

export function describeLineTypes({ lineTypes }: Knot): string {
  return `For ${lineTypes.join(', ')}`
}
