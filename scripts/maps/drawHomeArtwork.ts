import { geoMercator, geoPath, type GeoProjection } from 'd3-geo'

import { readWorldLand } from './atlas'

type Frame = { width: number; height: number; west: number; east: number; north: number }

type TileColors = { water: string; shallows: string; land: string; coast: string; pin: string; pinOutline: string }

const HEADER_FRAME: Frame = { width: 1290, height: 860, west: -98.9, east: -79.3, north: 33.2 }
const TILE_FRAME: Frame = { width: 640, height: 340, west: -92.4, east: -83.2, north: 31.7 }

// Stroke width in pixels and color, from the open Gulf to the shore.
const HEADER_BANDS: [number, string][] = [
  [250, '#0C2E41'],
  [180, '#0E3447'],
  [120, '#103B4F'],
  [70, '#124357'],
  [30, '#154D61']
]

// Venice, Pensacola and Apalachicola.
const TILE_PINS: [number, number][] = [
  [-89.35, 29.25],
  [-87.2, 30.3],
  [-84.98, 29.6]
]

export const TILE_COLORS: Record<'light' | 'dark', TileColors> = {
  light: {
    water: '#BFE0E5',
    shallows: '#D2EAED',
    land: '#F1EADA',
    coast: '#7FB4BD',
    pin: '#B8490F',
    pinOutline: '#FFF'
  },
  dark: {
    water: '#0C2E41',
    shallows: '#124357',
    land: '#24526A',
    coast: '#5A9FB0',
    pin: '#F08A4B',
    pinOutline: '#0B2A3C'
  }
}

const CLIP_MARGIN = 300

function createProjection({ width, height, west, east, north }: Frame): GeoProjection {
  return geoMercator()
    .scale((width * 180) / Math.PI / (east - west))
    .center([west, north])
    .translate([0, 0])
    .clipExtent([
      [-CLIP_MARGIN, -CLIP_MARGIN],
      [width + CLIP_MARGIN, height + CLIP_MARGIN]
    ])
}

function drawCoast(frame: Frame, waterColor: string, layers: string[]): string {
  const landPath = geoPath(createProjection(frame))(readWorldLand())

  return `<svg xmlns="http://www.w3.org/2000/svg" width="${frame.width}" height="${frame.height}" stroke-linejoin="round">
    <defs><path id="land" d="${landPath}"/></defs>
    <rect width="100%" height="100%" fill="${waterColor}"/>${layers.join('')}</svg>`
}

function drawBand([width, color]: [number, string]): string {
  return `<use href="#land" fill="none" stroke="${color}" stroke-width="${width}"/>`
}

export function drawHomeHeader(): string {
  return drawCoast(HEADER_FRAME, '#0B2A3C', [
    ...HEADER_BANDS.map(drawBand),
    '<use href="#land" fill="#17455C" stroke="#4F9AAB" stroke-width="2"/>'
  ])
}

export function drawHomeTile(colors: TileColors): string {
  const project = createProjection(TILE_FRAME)

  return drawCoast(TILE_FRAME, colors.water, [
    drawBand([34, colors.shallows]),
    `<use href="#land" fill="${colors.land}" stroke="${colors.coast}" stroke-width="2"/>`,
    ...TILE_PINS.map(
      coordinates => `<g transform="translate(${project(coordinates)}) scale(2.4)" stroke="${colors.pinOutline}" stroke-width="1.6">
        <path d="M0 0C-4-5-11-11-11-19a11 11 0 0 1 22 0C11-11 4-5 0 0Z" fill="${colors.pin}"/>
        <circle cy="-19" r="4" fill="none"/></g>`
    )
  ])
}
