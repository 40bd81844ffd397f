import { mkdir, rename, writeFile } from 'node:fs/promises'
import path from 'node:path'

import sharp, { type Sharp } from 'sharp'
import { Resvg } from '@resvg/resvg-js'

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..')

/** Renders `svg`, which must hold no text, at `width` pixels on a transparent background. */
export function rasterizeSvg(svg: string, width: number): Sharp {
  const image = new Resvg(svg, { fitTo: { mode: 'width', value: width }, font: { loadSystemFonts: false } }).render()
  return sharp(image.pixels, { raw: { width: image.width, height: image.height, channels: 4, premultiplied: true } })
}

/** Writes through a rename, so that a concurrent build never reads half a file. */
export async function writeFileAtomically(filePath: string, content: string | Buffer): Promise<void> {
  const temporaryPath = `${filePath}.${process.pid}.tmp`
  await mkdir(path.dirname(filePath), { recursive: true })
  await writeFile(temporaryPath, content)
  await rename(temporaryPath, filePath)
}
