import { mkdir, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { parseArgs } from 'node:util'

import sharp from 'sharp'

import { buildStateOutlines } from './buildStateOutlines'
import { buildChart } from './chart/buildChart'
import { drawHomeHeader, drawHomeTile, TILE_COLORS } from './drawHomeArtwork'

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets/maps')

async function writeJson(fileName: string, value: unknown): Promise<void> {
  await writeFile(path.join(OUTPUT_DIRECTORY, fileName), `${JSON.stringify(value)}\n`)
}

async function writeImage(fileName: string, svg: string): Promise<void> {
  await sharp(Buffer.from(svg))
    .webp({ quality: 92, smartSubsample: true })
    .toFile(path.join(OUTPUT_DIRECTORY, fileName))
}

async function buildMaps(): Promise<void> {
  const { values } = parseArgs({ options: { 'gshhg-directory': { type: 'string' } } })
  const gshhgDirectory = values['gshhg-directory']

  await mkdir(OUTPUT_DIRECTORY, { recursive: true })
  await writeJson('stateOutlines.json', buildStateOutlines())
  await writeImage('homeHeader.webp', drawHomeHeader())
  await writeImage('homeTile.webp', drawHomeTile(TILE_COLORS.light))
  await writeImage('homeTileDark.webp', drawHomeTile(TILE_COLORS.dark))
  if (gshhgDirectory) await writeJson('chart.json', buildChart(gshhgDirectory))
  else console.log('Kept chart.json: rebuilding it needs --gshhg-directory (see docs/places.md)')
  console.log(`Wrote ${OUTPUT_DIRECTORY}`)
}

void buildMaps()
