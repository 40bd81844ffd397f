import { geoMercator, geoPath, type GeoProjection } from 'd3-geo'

import { JURISDICTION_NAMES, type JurisdictionId } from '@/domain/documents/jurisdictions'

import { getRegions, readTopology, type Regions } from '../../maps/atlas'
import type { GeneralRules, ZoneMap } from '../regulations/generalRules'
import type { Box, Canvas } from './Canvas'
import { createFigure, type Element } from './layout'
import { COLORS, RADIUS, TEXT } from './style'

const GULF_BOUNDS = { west: -100, east: -79, north: 32.6, south: 24.3 }

const NEIGHBOR_NAMES = ['Mexico', 'Cuba', 'Bahamas']

const LAND: Regions['features'] = [
  ...getRegions(readTopology('world-atlas/countries-50m.json'), 'countries').features.filter(country =>
    NEIGHBOR_NAMES.includes(country.properties.name)
  ),
  ...getRegions(readTopology('us-atlas/states-10m.json'), 'states').features
]

// Keeps the clipped edges of the land, which are stroked too, outside the visible box.
const CLIP_MARGIN = 20

function createProjection({ west, east, north, south }: ZoneMap['bounds'], box: Box): GeoProjection {
  const [right, bottom] = [box.x + box.width, box.y + box.height]
  const coordinates = [
    [west, north],
    [east, south]
  ]

  return geoMercator()
    .fitExtent(
      [
        [box.x, box.y],
        [right, bottom]
      ],
      { type: 'MultiPoint', coordinates }
    )
    .clipExtent([
      [box.x - CLIP_MARGIN, box.y - CLIP_MARGIN],
      [right + CLIP_MARGIN, bottom + CLIP_MARGIN]
    ])
}

function getLandPath(projection: GeoProjection, features: Regions['features']): string {
  return geoPath(projection).digits(1)({ type: 'FeatureCollection', features }) ?? ''
}

/** The Gulf at night, with the jurisdiction picked out. */
export function drawCoverMap(canvas: Canvas, jurisdictionId: JurisdictionId, box: Box): void {
  const { document } = canvas
  const projection = createProjection(GULF_BOUNDS, box)
  const landPath = getLandPath(projection, LAND)
  const state = LAND.filter(region => region.properties.name === JURISDICTION_NAMES[jurisdictionId])

  document.save().rect(box.x, box.y, box.width, box.height).clip()
  canvas.fillBox(box, jurisdictionId === 'FED' ? COLORS.link : COLORS.text)
  canvas.strokePath(landPath, COLORS.nightShallows, 9)
  document.path(landPath).lineWidth(0.4).fillAndStroke(COLORS.nightLand, COLORS.nightCoast)
  if (state.length > 0) document.path(getLandPath(projection, state)).fill(COLORS.accent)
  document.restore()
}

export function createZoneMap(canvas: Canvas, { bounds, dividers, labels }: ZoneMap): Element {
  return createFigure(300, box => {
    const { document } = canvas
    const projection = createProjection(bounds, box)
    const project = (position: [number, number]): number[] => (projection(position) ?? []).map(Math.round)

    document.save().roundedRect(box.x, box.y, box.width, box.height, RADIUS).clip()
    canvas.fillBox(box, COLORS.water)
    document.path(getLandPath(projection, LAND)).lineWidth(0.6).fillAndStroke(COLORS.sand, COLORS.nightCoast)
    for (const [start, end] of dividers) canvas.strokePath(`M${project(start)} L${project(end)}`, COLORS.accent, 1.5)
    for (const { name, position } of labels) {
      const [x = 0, y = 0] = project(position)
      canvas.drawText(name, { ...TEXT.strong, size: 13, align: 'center' }, { x: x - 60, y: y - 8.5, width: 120 })
    }
    canvas.drawText(
      'A sketch, not for navigation',
      { ...TEXT.caption, color: COLORS.text },
      { x: box.x + 10, y: box.y + box.height - 22, width: box.width }
    )
    document.restore()
  })
}

/** Shore, state waters and federal waters side by side, with those of the document filled dark. */
export function createBoundaryDiagram(canvas: Canvas, jurisdictionId: JurisdictionId, general: GeneralRules): Element {
  const bandHeight = 64
  const shoreWidth = 56

  return createFigure(bandHeight + 26, ({ x, y, width }) => {
    const waterWidth = (width - shoreWidth) / 2
    const lineX = x + shoreWidth + waterWidth
    const bands = [
      { name: 'Shore', x, width: shoreWidth, fill: COLORS.sand },
      { name: 'State waters', x: x + shoreWidth, width: waterWidth, isCovered: jurisdictionId !== 'FED' },
      { name: 'Federal waters', x: lineX, width: waterWidth, isCovered: jurisdictionId === 'FED' }
    ]

    canvas.document.save().roundedRect(x, y, width, bandHeight, RADIUS).clip()
    for (const band of bands) {
      const style = { color: band.isCovered ? COLORS.surface : COLORS.text, align: 'center' } as const
      canvas.fillBox({ ...band, y, height: bandHeight }, band.fill ?? (band.isCovered ? COLORS.link : COLORS.water))
      canvas.drawText(band.name, { ...TEXT.strong, ...style }, { ...band, y: y + (band.isCovered ? 15 : 23) })
      if (band.isCovered) canvas.drawText('This summary', { ...TEXT.secondary, ...style }, { ...band, y: y + 33 })
    }
    canvas.document.restore()

    canvas.strokePath(`M${lineX} ${y + 1} V${y + bandHeight + 5}`, COLORS.accent, 2)
    canvas.drawText(
      general.boundary.line,
      { ...TEXT.strong, color: COLORS.accent, align: 'center' },
      { x: lineX - waterWidth, y: y + bandHeight + 7, width: 2 * waterWidth }
    )
  })
}
