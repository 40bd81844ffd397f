import { DIAGRAM_IMAGES } from '@assets/illustrations/measurement'

import type { DiagramImage, MeasureGuide } from '@/domain/measurement/measureGuide'

// Required inside the function, so that launch does not evaluate it.
export function getMeasureGuides(): MeasureGuide[] {
  return require('@assets/content/measureGuides.json').items
}

export function getDiagramImage(imageUrl: string): DiagramImage {
  const image = DIAGRAM_IMAGES[imageUrl]
  if (!image) throw new Error(`No bundled diagram has imageUrl "${imageUrl}".`)

  return image
}
