import { clamp, getItem } from '../curves'
import { MATERIALS, type Material, type Rgb, mixRgb } from './materials'
import { type Strand, type StrandSample, sampleStrand } from './strand'

export const CASING_WIDTH = 2.8
// How far a strand's shadow reaches over the strands beneath it.
const SHADOW_WIDTH = 13
const SHADOW_OPACITY = 0.5
// The length over which one material blends into the next.
const BLEND_LENGTH = 44
const LAY_PERIOD = 15
// A fused strand's casing lies this far behind its surface.
const FUSION_DEPTH = 0.1
// The unit vector toward the light, which is above and left of the viewer.
const LIGHT = { x: -0.3, y: -0.56, z: 0.77 }

export type Canvas = { width: number; height: number }

/** One pass of a strand near a pixel. `coverage` is 0 where only its shadow falls. */
type Fragment = { z: number; color: Rgb; coverage: number; shadowOpacity: number }

/** `normalX` and `normalY` are the offset from the center line, as a fraction of the radius. */
function shadeSurface(material: Material, normalX: number, normalY: number, layPhase: number): Rgb {
  const normalZ = Math.sqrt(clamp(1 - normalX ** 2 - normalY ** 2))
  const illumination = clamp(normalX * LIGHT.x + normalY * LIGHT.y + normalZ * LIGHT.z)
  const groove = (0.5 + 0.5 * Math.cos(layPhase * 2 * Math.PI)) ** 3 * material.layStrength
  const diffuse = mixRgb(material.shadow, material.base, clamp(illumination * 1.35 - 0.1 - groove * 1.3))
  return mixRgb(diffuse, material.highlight, illumination ** 14 * (0.9 - groove * 1.8))
}

function getBlendRatio(samples: StrandSample[], index: number): number {
  const recentSamples = samples.slice(Math.max(0, index - BLEND_LENGTH), index)
  return 1 - recentSamples.filter(({ material }) => material !== getItem(samples, index).material).length / BLEND_LENGTH
}

/** Adds a fragment to each pixel for which a sample is a local minimum of the distance to the strand. */
function collectFragments(strand: Strand, canvas: Canvas, fragmentsByPixel: Map<number, Fragment[]>): void {
  const samples = sampleStrand(strand, 1)
  samples.forEach((sample, index) => {
    const taper = strand.taperLength ? clamp((samples.length - index) / strand.taperLength) : 1
    const radius = 1.5 + (strand.radius - 1.5) * taper * (2 - taper)
    const reach = radius + SHADOW_WIDTH
    const material = MATERIALS[sample.material]
    const previousMaterial = MATERIALS[getItem(samples, index - BLEND_LENGTH).material]
    const blendRatio = getBlendRatio(samples, index)
    const [before, after] = [samples[index - 1], samples[index + 1]]

    for (let y = Math.max(0, Math.ceil(sample.y - reach)); y < Math.min(canvas.height, sample.y + reach); y++) {
      for (let x = Math.max(0, Math.ceil(sample.x - reach)); x < Math.min(canvas.width, sample.x + reach); x++) {
        const [offsetX, offsetY] = [x - sample.x, y - sample.y]
        const squaredDistance = offsetX ** 2 + offsetY ** 2
        if (before && (x - before.x) ** 2 + (y - before.y) ** 2 < squaredDistance) continue
        if (after && (x - after.x) ** 2 + (y - after.y) ** 2 <= squaredDistance) continue

        const distance = Math.sqrt(squaredDistance)
        const along = offsetX * sample.tangentX + offsetY * sample.tangentY
        const across = offsetY * sample.tangentX - offsetX * sample.tangentY
        const layPhase = (index + along + across * 1.1) / LAY_PERIOD
        const previousColor = shadeSurface(previousMaterial, offsetX / radius, offsetY / radius, layPhase)
        const color = shadeSurface(material, offsetX / radius, offsetY / radius, layPhase)
        const casingRatio = clamp(distance - (radius - CASING_WIDTH) + 0.5)
        const pixelIndex = y * canvas.width + x
        const fragments = fragmentsByPixel.get(pixelIndex) ?? []
        fragments.push({
          z: sample.z - (material.isFused ? casingRatio * FUSION_DEPTH : 0),
          color: mixRgb(mixRgb(previousColor, color, blendRatio), material.casing, casingRatio),
          coverage: clamp(radius - distance + 0.5),
          shadowOpacity: SHADOW_OPACITY * clamp((reach - distance) / SHADOW_WIDTH) ** 2
        })
        fragmentsByPixel.set(pixelIndex, fragments)
      }
    }
  })
}

function compositeFragments(fragments: Fragment[]): number[] {
  let color: Rgb = [0, 0, 0]
  let alpha = 0
  let surfaceZ = 0
  for (const fragment of fragments.sort((first, second) => first.z - second.z)) {
    // Strands that lie side by side at one depth cast no shadow on each other.
    color = mixRgb(color, MATERIALS.steel.casing, fragment.shadowOpacity * clamp(fragment.z - surfaceZ))
    if (fragment.coverage === 0) continue
    alpha += fragment.coverage * (1 - alpha)
    color = mixRgb(color, fragment.color, fragment.coverage / alpha)
    surfaceZ = fragment.z
  }
  return [...color, alpha * 255]
}

/**
 * Returns RGBA pixels. Depth is resolved for each pixel, because SVG's painter order cannot put one path both over
 * and under another without seams.
 */
export function rasterizeStrands(strands: Strand[], canvas: Canvas): Uint8ClampedArray {
  const fragmentsByPixel = new Map<number, Fragment[]>()
  for (const strand of strands) collectFragments(strand, canvas, fragmentsByPixel)
  const pixels = new Uint8ClampedArray(canvas.width * canvas.height * 4)
  for (const [pixelIndex, fragments] of fragmentsByPixel) pixels.set(compositeFragments(fragments), pixelIndex * 4)
  return pixels
}
