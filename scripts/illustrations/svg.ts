import { getBounds, type Point } from './curves'
import { getHash } from './random'

export type Paint = { color: string; opacity?: number; blur?: number }

type Attributes = Record<string, string | number | undefined>

export function createElement(name: string, attributes: Attributes, ...children: string[]): string {
  const text = Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => ` ${key}="${typeof value === 'number' ? Number(value.toFixed(3)) : value}"`)
    .join('')
  return `<${name}${text}>${children.join('')}</${name}>`
}

export function createDocument(size: { width: number; height: number }, ...children: string[]): string {
  const viewBox = `0 0 ${size.width} ${size.height}`
  return createElement('svg', { xmlns: 'http://www.w3.org/2000/svg', ...size, viewBox }, ...children)
}

/** A definition, and its URL. The id derives from the content, so that painters share no counter. */
function createDefinition(name: string, attributes: Attributes, ...children: string[]): [string, string] {
  const id = `${name}-${getHash(JSON.stringify(attributes) + children.join(''))}`
  return [createElement(name, { id, ...attributes }, ...children), `url(#${id})`]
}

function formatPath(curves: Point[][], isClosed: boolean): string {
  const formatPoint = ({ x, y }: Point): string => `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`
  return curves.map(curve => `M${curve.map(formatPoint).join(' ')}${isClosed ? 'Z' : ''}`).join('')
}

/** The filter region is the bounds of `curves` plus `padding`, since a blur's cost grows with its area. */
function applyBlur(content: string, deviation: number, curves: Point[][], padding = 0): string {
  if (deviation <= 0) return content
  const { left, top, right, bottom } = getBounds(curves.flat())
  const margin = padding + deviation * 3
  const [definition, filter] = createDefinition(
    'filter',
    {
      filterUnits: 'userSpaceOnUse',
      'color-interpolation-filters': 'sRGB',
      x: left - margin,
      y: top - margin,
      width: right - left + margin * 2,
      height: bottom - top + margin * 2
    },
    createElement('feGaussianBlur', { stdDeviation: deviation })
  )
  return definition + createElement('g', { filter }, content)
}

export function fillPolygons(polygons: Point[][], { color, opacity, blur = 0 }: Paint): string {
  if (polygons.length === 0) return ''
  const path = createElement('path', { d: formatPath(polygons, true), fill: color, 'fill-opacity': opacity })
  return applyBlur(path, blur, polygons)
}

export function strokeCurves(curves: Point[][], width: number, { color, opacity, blur = 0 }: Paint): string {
  if (curves.length === 0) return ''
  const path = createElement('path', {
    d: formatPath(curves, false),
    fill: 'none',
    stroke: color,
    'stroke-width': width,
    'stroke-opacity': opacity,
    'stroke-linecap': 'round',
    'stroke-linejoin': 'round'
  })
  return applyBlur(path, blur, curves, width)
}

export function applyClip(polygons: Point[][], ...children: string[]): string {
  const paths = polygons.map(polygon => createElement('path', { d: formatPath([polygon], true) }))
  const [definition, url] = createDefinition('clipPath', {}, ...paths)
  return definition + createElement('g', { 'clip-path': url }, ...children)
}

/** `children` show where `maskContent` is white. */
export function applyMask(maskContent: string, ...children: string[]): string {
  const [definition, mask] = createDefinition('mask', {}, maskContent)
  return definition + createElement('g', { mask }, ...children)
}

/** A gradient with evenly spaced `stops`, linear from `from` to `to`. */
export function createLinearGradient(from: Point, to: Point, stops: Paint[]): [string, string] {
  const attributes = { gradientUnits: 'userSpaceOnUse', x1: from.x, y1: from.y, x2: to.x, y2: to.y }
  return createDefinition('linearGradient', attributes, ...createStops(stops))
}

/** An ellipse with evenly spaced `stops` from its center to its rim; cheaper than a blur. */
export function fillRadialGradient(center: Point, radiusX: number, radiusY: number, stops: Paint[]): string {
  const [definition, fill] = createDefinition('radialGradient', {}, ...createStops(stops))
  return definition + createElement('ellipse', { cx: center.x, cy: center.y, rx: radiusX, ry: radiusY, fill })
}

/** An ellipse that fades from `opacity` at its center to nothing at its rim. */
export function fillGlow(center: Point, radiusX: number, radiusY: number, { color, opacity = 1 }: Paint): string {
  const stops = [1, 0.85, 0.5, 0.15, 0].map(strength => ({ color, opacity: opacity * strength }))
  return fillRadialGradient(center, radiusX, radiusY, stops)
}

function createStops(stops: Paint[]): string[] {
  return stops.map(({ color, opacity }, index) =>
    createElement('stop', { offset: index / (stops.length - 1), 'stop-color': color, 'stop-opacity': opacity })
  )
}
