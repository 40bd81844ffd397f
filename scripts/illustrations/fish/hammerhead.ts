import { mixColors, WHITE } from '../colors'
import type { Color, Inset, Mark, Points } from './types'

type Palette = { skinColor: Color; lineColor: Color }

type TopView = Palette & {
  /** The upper half of the head's front edge, from the midline at y = 300 to the outer rear corner. */
  frontEdge: Points
  /** From behind that corner to the trunk. */
  rearEdge: Points
  /** The lit crest of the upper lobe, from the midline outward. */
  crest: Points
  nostril: Points
  eye: { x: number; y: number }
  origin: Points
}

const INSET_SCALE = 0.62

/** The head of a hammerhead from above, which shows the outline that identifies the species. */
export function createHeadInset({
  frontEdge,
  rearEdge,
  crest,
  nostril,
  eye,
  origin,
  skinColor,
  lineColor
}: TopView): Inset {
  const highlightColor = mixColors(skinColor, WHITE, 0.45)
  const eyeStyle = { radius: 10, iris: '#aaa780', aspect: 0.7, pupilSize: 0.66 }
  return {
    origin,
    scale: INSET_SCALE,
    drawing: {
      body: {
        dorsal: `${frontEdge} ${rearEdge}`,
        colors: `${skinColor} ${skinColor}`,
        lineColor,
        sheen: 0,
        volume: 0,
        tailBlend: 60
      },
      head: {
        eyes: [
          { center: `${eye.x},${eye.y}`, ...eyeStyle },
          { center: `${eye.x},${600 - eye.y}`, ...eyeStyle }
        ]
      },
      fins: [],
      marks: [
        {
          kind: 'stroke',
          points: rearEdge,
          width: [18, 38, 38],
          color: lineColor,
          opacity: 0.45,
          blur: 9,
          isMirrored: true
        },
        { kind: 'stroke', points: frontEdge, width: 12, color: lineColor, opacity: 0.3, blur: 4, isMirrored: true },
        {
          kind: 'stroke',
          points: crest,
          width: [26, 24, 12],
          color: highlightColor,
          opacity: 0.45,
          blur: 8,
          isMirrored: true
        },
        {
          kind: 'stroke',
          points: '50,300 150,300 290,300',
          width: [20, 48, 48],
          color: highlightColor,
          opacity: 0.45,
          blur: 12
        },
        { kind: 'stroke', points: nostril, width: [4, 3, 0], color: lineColor, opacity: 0.75, isMirrored: true },
        {
          kind: 'stroke',
          points: [
            '178,237 183,246 184,256',
            '192,235 197,244 198,254',
            '206,234 211,243 212,253',
            '220,232 225,241 226,251',
            '234,231 239,240 240,249'
          ],
          width: [2.6, 2.2, 0],
          color: lineColor,
          opacity: 0.6,
          isMirrored: true
        }
      ]
    }
  }
}

/** The near lobe of the head, seen end-on. `rearX` is where its trailing edge ends. */
export function createLobeMarks({ skinColor, lineColor, rearX }: Palette & { rearX: number }): Mark[] {
  const lowerEdge = `58,319 76,327 106,329 ${rearX - 30},324 ${rearX},312`
  return [
    {
      kind: 'stroke',
      points: `70,330 112,335 ${rearX - 20},329 ${rearX + 14},314`,
      width: [4, 14, 0],
      color: lineColor,
      opacity: 0.42,
      blur: 4,
      layer: 'surface'
    },
    {
      kind: 'shape',
      points: `${lowerEdge}! ${rearX - 30},304 106,300 74,302 58,309`,
      color: skinColor,
      gradient: {
        colors: `0:${skinColor} 60:${mixColors(skinColor, WHITE, 0.18)} 88:#e6e4da`,
        axis: '100,300 100,330'
      },
      blur: 0.6,
      layer: 'surface'
    },
    {
      kind: 'stroke',
      points: `62,307 104,300 ${rearX - 30},303 ${rearX},311`,
      width: [2, 7, 0],
      color: WHITE,
      opacity: 0.3,
      blur: 2.2,
      layer: 'surface'
    },
    { kind: 'stroke', points: lowerEdge, width: [0.6, 1.8, 0.6], color: lineColor, opacity: 0.7, layer: 'surface' },
    {
      kind: 'stroke',
      points: '58,314 65,316 72,320',
      width: [0.5, 2.6, 1],
      color: lineColor,
      opacity: 0.7,
      layer: 'surface'
    }
  ]
}
