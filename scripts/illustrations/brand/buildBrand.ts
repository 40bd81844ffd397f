import path from 'node:path'

import { PROJECT_DIRECTORY, rasterizeSvg, writeFileAtomically } from '../output'

const NAVY = '#0B2A3C'

const ICON_SIZE = 1024

// The tail of a redfish, cut off in an arc where the body would go on.
const TAIL_OUTLINE =
  'M168 352C270 384 380 418 470 414C570 408 700 300 826 236Q868 216 866 264C858 360 846 440 846 512C846 584 858 664 866 760Q868 808 826 788C700 724 570 616 470 610C380 606 270 640 168 672Q92 512 168 352Z'

const SPOT = { x: 372, y: 496, radius: 46, ringRadius: 64 }

const FIN_RAYS = [-3, -2, -1, 0, 1, 2, 3]
  .map(
    index =>
      `M${560 - Math.abs(index) * 4} ${512 + index * 27}Q680 ${512 + index * 42} ${800 + Math.abs(index) * 5} ${512 + index * 71}`
  )
  .join('')

const SCALES = [168, 214, 260]
  .flatMap((x, column) =>
    [0, 1, 2, 3].map(row => `M${x} ${(column % 2 ? 402 : 430) + row * 56}q34 26 0 52`).slice(0, column % 2 ? 4 : 3)
  )
  .join('')

const COLOR_TAIL = `
  <linearGradient id="copper" x2="0" y2="1"><stop offset=".15" stop-color="#C24F10"/><stop offset=".55" stop-color="#E98A3F"/><stop offset=".9" stop-color="#F6BF85"/></linearGradient>
  <path d="${TAIL_OUTLINE}" fill="url(#copper)"/>
  <path d="${FIN_RAYS}${SCALES}" fill="none" stroke="#8A3308" stroke-opacity=".4" stroke-width="10" stroke-linecap="round"/>
  <circle cx="${SPOT.x}" cy="${SPOT.y}" r="${SPOT.ringRadius}" fill="#FCEFD9"/>
  <circle cx="${SPOT.x}" cy="${SPOT.y}" r="${SPOT.radius}" fill="#071A26"/>`

const MONOCHROME_TAIL = `
  <mask id="cutouts"><path d="${TAIL_OUTLINE}" fill="#fff"/>
    <path d="${FIN_RAYS}" fill="none" stroke="#000" stroke-width="14" stroke-linecap="round"/>
    <circle cx="${SPOT.x}" cy="${SPOT.y}" r="${SPOT.ringRadius - 8}"/></mask>
  <path d="${TAIL_OUTLINE}" fill="#fff" mask="url(#cutouts)"/>`

// Android crops an adaptive icon to as little as the central 61%.
const ADAPTIVE_SCALE = 0.64

function createSvg(artwork: string, scale: number, background = 'none'): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${ICON_SIZE} ${ICON_SIZE}">
    <rect width="100%" height="100%" fill="${background}"/>
    <g transform="translate(512 512) scale(${scale}) translate(-500 -512)">${artwork}</g></svg>`
}

export async function buildBrand(): Promise<void> {
  const icon = createSvg(COLOR_TAIL, 1, NAVY)
  const images = {
    // The App Store refuses an icon with an alpha channel.
    'icon.png': rasterizeSvg(icon, ICON_SIZE).removeAlpha().png(),
    'adaptiveForeground.png': rasterizeSvg(createSvg(COLOR_TAIL, ADAPTIVE_SCALE), ICON_SIZE).png(),
    'adaptiveMonochrome.png': rasterizeSvg(createSvg(MONOCHROME_TAIL, ADAPTIVE_SCALE), ICON_SIZE).png(),
    'splash.png': rasterizeSvg(createSvg(COLOR_TAIL, 1), ICON_SIZE).png(),
    'logo.webp': rasterizeSvg(icon, 192).webp({ quality: 90 })
  }

  for (const [fileName, image] of Object.entries(images)) {
    await writeFileAtomically(path.join(PROJECT_DIRECTORY, 'assets/brand', fileName), await image.toBuffer())
  }
}
