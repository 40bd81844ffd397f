import path from 'node:path'

import { PROJECT_DIRECTORY, rasterizeSvg, writeFileAtomically } from '../output'

const NAVY = '#0B2A3C'

const ICON_SIZE = 1024

// The rear of a redfish, whose body runs off the left edge.
const TAIL_OUTLINE =
  'M-320 190C-100 210 120 300 300 372C380 404 450 420 520 410C620 396 730 310 846 248Q892 226 890 274C882 366 866 440 866 512C866 584 882 658 890 750Q892 798 846 776C730 714 620 628 520 614C450 604 380 620 300 648C120 712-100 790-320 820Z'

const SOFT_FINS =
  'M-320 60C-100 70 130 170 262 262Q304 296 262 370L-320 300ZM-120 700L190 670Q176 800 96 880Q60 904 30 870Z'

const SPOT = { x: 404, y: 486, radius: 50, ringRadius: 64 }

const FIN_RAYS = [-3, -2, -1, 0, 1, 2, 3]
  .map(index => `M600 ${512 + index * 27}Q710 ${512 + index * 42} ${822 + Math.abs(index) * 5} ${512 + index * 68}`)
  .join('')

const SCALE_ARCS = Array.from({ length: 10 }, (_, column) =>
  Array.from({ length: 9 }, (_, row) => `M${-290 + column * 60} ${160 + row * 80 + (column % 2) * 40}q66 40 0 80`)
)
  .flat()
  .join('')

const COLOR_TAIL = `
  <linearGradient id="copper" gradientUnits="userSpaceOnUse" x2="0" y1="240" y2="780">
    <stop stop-color="#B8490F"/><stop offset=".5" stop-color="#E8873C"/><stop offset="1" stop-color="#F8CB98"/>
  </linearGradient>
  <clipPath id="body"><path d="${TAIL_OUTLINE}"/></clipPath>
  <path d="${SOFT_FINS}" fill="#8F3A0E"/>
  <path d="${TAIL_OUTLINE}" fill="url(#copper)"/>
  <path d="${FIN_RAYS}${SCALE_ARCS}" clip-path="url(#body)" fill="none" stroke="#8A3308" stroke-opacity=".35" stroke-width="9" stroke-linecap="round"/>
  <circle cx="${SPOT.x}" cy="${SPOT.y}" r="${SPOT.ringRadius}" fill="#FBE0B8"/>
  <circle cx="${SPOT.x}" cy="${SPOT.y}" r="${SPOT.radius}" fill="#071A26"/>`

const MONOCHROME_TAIL = `
  <mask id="cutouts"><path d="${TAIL_OUTLINE}" fill="#fff"/>
    <path d="${FIN_RAYS}${SCALE_ARCS}" fill="none" stroke="#000" stroke-width="12" stroke-linecap="round"/>
    <circle cx="${SPOT.x}" cy="${SPOT.y}" r="${SPOT.ringRadius - 6}"/></mask>
  <path d="${TAIL_OUTLINE}" fill="#fff" mask="url(#cutouts)"/>`

const MEDALLION = `
  <clipPath id="disc"><circle cx="512" cy="512" r="510"/></clipPath>
  <g clip-path="url(#disc)"><rect width="${ICON_SIZE}" height="${ICON_SIZE}" fill="#17455D"/>${COLOR_TAIL}</g>`

// Android crops an adaptive icon to as little as the central 61%.
const ADAPTIVE_SCALE = 0.64

function createSvg(artwork: string, scale: number, background = 'none'): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${ICON_SIZE} ${ICON_SIZE}">
    <rect width="100%" height="100%" fill="${background}"/>
    <g transform="translate(512 512) scale(${scale}) translate(-512 -512)">${artwork}</g></svg>`
}

export async function buildBrand(): Promise<void> {
  const icon = createSvg(COLOR_TAIL, 1, NAVY)
  const images = {
    // The App Store refuses an icon with an alpha channel.
    'icon.png': rasterizeSvg(icon, ICON_SIZE).removeAlpha().png(),
    'adaptiveForeground.png': rasterizeSvg(createSvg(COLOR_TAIL, ADAPTIVE_SCALE), ICON_SIZE).png(),
    'adaptiveMonochrome.png': rasterizeSvg(createSvg(MONOCHROME_TAIL, ADAPTIVE_SCALE), ICON_SIZE).png(),
    'splash.png': rasterizeSvg(createSvg(MEDALLION, 1), ICON_SIZE).png(),
    'logo.webp': rasterizeSvg(icon, 192).webp({ quality: 90 })
  }

  for (const [fileName, image] of Object.entries(images)) {
    await writeFileAtomically(path.join(PROJECT_DIRECTORY, 'assets/brand', fileName), await image.toBuffer())
  }
}
