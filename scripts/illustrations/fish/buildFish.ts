import { existsSync } from 'node:fs'

import type { Sharp } from 'sharp'

import { WHITE } from '../colors'
import { rasterizeSvg, writeFileAtomically } from '../output'
import { getHash } from '../random'
import { loadFish } from './catalog'
import { measureFish } from './geometry'
import { getOutputPaths } from './outputPaths'
import { paintFish } from './paintFish'
import { readRecord, writeSpeciesIndex, type RenderRecord } from './speciesIndex'

/** These settings keep 120 species with their thumbnails under 12 MB. */
const ENCODING = {
  image: { width: 1600, quality: 78, alphaQuality: 80, effort: 3 },
  thumbnail: { width: 400, quality: 78, alphaQuality: 70, effort: 3 },
  print: { width: 480, qualities: [76, 66, 56, 46], maximumBytes: 12_000 }
}

export async function buildFish(ids: string[]): Promise<void> {
  try {
    for (const id of ids) {
      await renderIfChanged(id).catch((error: Error) => {
        throw new Error(`${id}: ${error.message}`, { cause: error })
      })
    }
  } finally {
    await writeSpeciesIndex()
  }
}

/** The best JPEG within `maximumBytes`, since a PDF holds one for every species. */
async function encodePrint(raster: Sharp): Promise<Buffer> {
  const { qualities, maximumBytes } = ENCODING.print
  for (const quality of qualities) {
    const jpeg = await raster.clone().flatten({ background: WHITE }).jpeg({ quality, mozjpeg: true }).toBuffer()
    if (jpeg.length <= maximumBytes) return jpeg
  }
  throw new Error(`The JPEG exceeds ${maximumBytes} bytes at every quality of ${qualities.join(', ')}.`)
}

async function renderIfChanged(id: string): Promise<void> {
  const drawing = loadFish(id)
  const geometry = measureFish(drawing)
  const svg = paintFish(drawing)
  const record: RenderRecord = { fingerprint: getHash(svg + JSON.stringify([ENCODING, geometry])), geometry }
  const paths = getOutputPaths(id)
  if (readRecord(id)?.fingerprint === record.fingerprint && Object.values(paths).every(existsSync)) return

  const raster = rasterizeSvg(svg, ENCODING.image.width)
  const resize = (width: number): Sharp => raster.clone().resize(width)
  const image = await raster.clone().webp(ENCODING.image).toBuffer()
  await writeFileAtomically(paths.image, image)
  await writeFileAtomically(paths.thumbnail, await resize(ENCODING.thumbnail.width).webp(ENCODING.thumbnail).toBuffer())
  await writeFileAtomically(paths.print, await encodePrint(resize(ENCODING.print.width)))
  await writeFileAtomically(paths.record, `${JSON.stringify(record, null, 2)}\n`)
  console.log(`Rendered ${id} (${Math.round(image.length / 1024)} KB)`)
}
