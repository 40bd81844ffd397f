import { randomUUID } from 'node:crypto'
import { existsSync, readFileSync } from 'node:fs'
import path from 'node:path'

import sharp from 'sharp'
import { parse } from 'yaml'
import { z } from 'zod'

import { DRAWING_CANVAS } from '@/domain/species/drawingGeometry'
import { speciesSchema } from '@/domain/species/species'

import { WHITE } from '../colors'
import { createRange } from '../curves'
import { PROJECT_DIRECTORY, writeFileAtomically } from '../output'
import { getHash } from '../random'
import { createElement } from '../svg'
import { getOutputPaths } from './outputPaths'

type SheetOptions = {
  'reference-directory'?: string
  'no-captions'?: boolean
  grid?: boolean
  marks?: boolean
  dark?: boolean
  columns?: string
  crop?: string
}

type Size = { width: number; height: number }

const SHEET_WIDTH = 1800
const GRID_STEP = 50
const LIGHT_THEME = { background: '#dceff0', text: '#0b2a3c' }
const DARK_THEME = { background: '#0b2233', text: '#dceff0' }

const cropSchema = z.tuple([z.number(), z.number(), z.number().positive(), z.number().positive()])

export async function writeContactSheet(filePath: string, ids: string[], options: SheetOptions): Promise<void> {
  if (ids.length === 0) throw new Error('--contact-sheet needs at least one fish id.')
  const referenceDirectory = options['reference-directory']
  const columnCount = Number(options.columns ?? (referenceDirectory ? 1 : Math.ceil(Math.sqrt(ids.length / 2))))
  if (!Number.isInteger(columnCount) || columnCount < 1)
    throw new Error(`--columns "${options.columns}" is not a positive integer.`)
  const crop = cropSchema.safeParse(
    options.crop?.split(',').map(Number) ?? [0, 0, DRAWING_CANVAS.width, DRAWING_CANVAS.height]
  )
  if (!crop.success) throw new Error(`--crop "${options.crop}" is not x,y,width,height.`)

  const cellsPerFish = referenceDirectory ? 2 : 1
  const width = Math.floor(SHEET_WIDTH / columnCount / cellsPerFish)
  const cell = { width, height: Math.round((width * crop.data[3]) / crop.data[2]) }
  const salt = randomUUID()
  const orderedIds = options['no-captions']
    ? [...ids].sort((a, b) => getHash(salt + a).localeCompare(getHash(salt + b)))
    : ids

  const layers = []
  for (const [index, id] of orderedIds.entries()) {
    const position = {
      left: (index % columnCount) * width * cellsPerFish,
      top: Math.floor(index / columnCount) * cell.height
    }
    const caption = options['no-captions'] ? String(index + 1) : id
    layers.push({ input: await renderCell(id, caption, cell, crop.data, options), ...position })
    const referencePath = referenceDirectory && path.join(referenceDirectory, `${id}.jpg`)
    if (referencePath && existsSync(referencePath)) {
      const input = await sharp(referencePath)
        .resize({ ...cell, fit: 'contain', background: WHITE })
        .toBuffer()
      layers.push({ input, ...position, left: position.left + width })
    }
  }
  const { background } = options.dark ? DARK_THEME : LIGHT_THEME
  const height = Math.ceil(ids.length / columnCount) * cell.height
  const sheet = sharp({ create: { width: SHEET_WIDTH, height, channels: 3, background } }).composite(layers)
  await writeFileAtomically(filePath, await sheet.png({ compressionLevel: 2 }).toBuffer())
  if (options['no-captions']) {
    await writeFileAtomically(`${filePath}.key.txt`, orderedIds.map((id, index) => `${index + 1} ${id}\n`).join(''))
  }
}

async function renderCell(
  id: string,
  caption: string,
  cell: Size,
  crop: z.infer<typeof cropSchema>,
  options: SheetOptions
): Promise<Buffer> {
  const [left, top, cropWidth] = crop
  const pixelSize = cropWidth / cell.width
  const { text } = options.dark ? DARK_THEME : LIGHT_THEME
  const picture = await sharp(getOutputPaths(id).image)
    .resize({ width: Math.min(SHEET_WIDTH, Math.round(DRAWING_CANVAS.width / pixelSize)) })
    .png({ compressionLevel: 0 })
    .toBuffer()
  const svg = createElement(
    'svg',
    {
      xmlns: 'http://www.w3.org/2000/svg',
      ...cell,
      viewBox: crop.join(' '),
      fill: text,
      'font-family': 'sans-serif',
      'font-size': 15 * pixelSize
    },
    createElement('image', { ...DRAWING_CANVAS, href: `data:image/png;base64,${picture.toString('base64')}` }),
    options.grid ? paintGrid(left, top, pixelSize) : '',
    options.marks ? paintMarkPoints(id, pixelSize) : '',
    createElement('text', { x: left + 40 * pixelSize, y: top + 34 * pixelSize, 'font-weight': 'bold' }, caption)
  )
  return sharp(Buffer.from(svg), { unlimited: true }).png({ compressionLevel: 0 }).toBuffer()
}

function paintGrid(left: number, top: number, pixelSize: number): string {
  return createRange(DRAWING_CANVAS.width / GRID_STEP)
    .map(index => {
      const value = index * GRID_STEP
      const isMajor = index % 2 === 0
      const d = `M${value} 0V${DRAWING_CANVAS.height}M0 ${value}H${DRAWING_CANVAS.width}`
      const lines = createElement('path', {
        d,
        stroke: '#e0218a',
        'stroke-width': pixelSize,
        'stroke-opacity': isMajor ? 0.5 : 0.2
      })
      const labels = [
        { x: value + 2, y: top + 14 * pixelSize },
        { x: left + 2, y: value - 2 }
      ]
      return lines + (isMajor ? labels.map(label => createElement('text', label, String(value))).join('') : '')
    })
    .join('')
}

function paintMarkPoints(id: string, pixelSize: number): string {
  const contentPath = path.join(PROJECT_DIRECTORY, 'content/species', `${id}.yaml`)
  if (!existsSync(contentPath)) return ''
  const { markPoints } = speciesSchema.pick({ markPoints: true }).parse(parse(readFileSync(contentPath, 'utf8')))
  return markPoints
    .map(({ text, x, y }, index) => {
      const legendY = DRAWING_CANVAS.height - (markPoints.length - index - 0.5) * 18 * pixelSize
      return [
        createElement('circle', {
          cx: x,
          cy: y,
          r: 11 * pixelSize,
          fill: LIGHT_THEME.text,
          stroke: WHITE,
          'fill-opacity': 0.75
        }),
        createElement('text', { x, y: y + 5 * pixelSize, fill: WHITE, 'text-anchor': 'middle' }, String(index + 1)),
        createElement('text', { x: 40 * pixelSize, y: legendY }, `<![CDATA[${index + 1}. ${text}]]>`)
      ].join('')
    })
    .join('')
}
