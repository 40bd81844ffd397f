import sharp, { type Sharp } from 'sharp'

import { getLastItem } from '../curves'
import { createDocument } from '../svg'
import { MATERIALS } from './materials'
import { CASING_WIDTH, type Canvas, rasterizeStrands } from './rasterizeStrands'
import { type KnotStepDrawing, type Strand, sampleStrand } from './strand'

const ARROW_RADIUS = 7.5

function createArrowShaft(points: string): Strand {
  return { sections: { shaft: points }, materials: { shaft: 'arrow' }, radius: ARROW_RADIUS }
}

function drawArrowHead(shaft: Strand): string {
  const { x, y, tangentX, tangentY } = getLastItem(sampleStrand(shaft, 1))
  const { base, casing } = MATERIALS.arrow
  const neckY = ARROW_RADIUS - CASING_WIDTH / 2
  return `<path transform="matrix(${tangentX} ${tangentY} ${-tangentY} ${tangentX} ${x} ${y})"
    d="M-4,${-neckY} L-9,-21 L33,0 L-9,21 L-4,${neckY}" fill="rgb(${base})" stroke="rgb(${casing})"
    stroke-width="${CASING_WIDTH}" stroke-linejoin="round"/>`
}

/** The lines, the hook, then the arrow shafts, which have depth so that they too pass over and under. */
export function listStrands({ lines, hook = [], arrows = [] }: KnotStepDrawing): Strand[] {
  return [...lines, ...hook, ...arrows.map(createArrowShaft)]
}

/** Renders one step on a transparent ground. */
export async function renderStep(step: KnotStepDrawing, canvas: Canvas): Promise<Sharp> {
  const shafts = (step.arrows ?? []).map(createArrowShaft)
  const raw = { ...canvas, channels: 4 } as const
  const heads = createDocument(canvas, ...shafts.map(drawArrowHead))
  // sharp composites last in a pipeline, so flatten the layers before a caller crops or resizes them.
  const pixels = await sharp(rasterizeStrands(listStrands(step), canvas), { raw })
    .composite([{ input: Buffer.from(heads) }])
    .raw()
    .toBuffer()
  return sharp(pixels, { raw })
}
