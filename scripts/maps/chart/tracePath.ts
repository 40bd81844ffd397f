import { geoIdentity, geoStream, type GeoPermissibleObjects } from 'd3-geo'

import type { Rectangle } from '@/domain/places/chart/projection'

/** Clips `geometry` (in chart units) to `clip`, and writes it as SVG path data with relative integer coordinates. */
export function tracePath(geometry: GeoPermissibleObjects, clip: Rectangle): string {
  const subpaths: string[] = []
  let steps: string[] = []
  let previous: [number, number] | undefined
  let isPolygon = false

  const clipper = geoIdentity().clipExtent([
    [clip.x, clip.y],
    [clip.x + clip.width, clip.y + clip.height]
  ])
  geoStream(
    geometry,
    clipper.stream({
      polygonStart: () => (isPolygon = true),
      polygonEnd: () => (isPolygon = false),
      lineStart() {
        steps = []
        previous = undefined
      },
      point(exactX, exactY) {
        const [x, y] = [Math.round(exactX), Math.round(exactY)]
        if (!previous) steps.push(`M${x} ${y}l`)
        else if (x !== previous[0] || y !== previous[1]) steps.push(`${x - previous[0]} ${y - previous[1]}`)
        previous = [x, y]
      },
      lineEnd() {
        if (steps.length >= (isPolygon ? 3 : 2)) subpaths.push(steps.join(' ') + (isPolygon ? 'z' : ''))
      }
    })
  )

  return subpaths.join('').replaceAll(' -', '-').replaceAll('l ', 'l')
}
