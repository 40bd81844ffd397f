import type { FinBorder, FishDrawing } from '../../types'

const PALE_MARGIN: FinBorder = { color: '#d6cfb8', width: 4, opacity: 0.5 }

export default {
  body: {
    dorsal:
      '36,300 39,291 52,288 170,285 280,282 318,274 360,256 420,242 510,238 620,247 750,266 880,283 970,290 1024,291',
    colors: '#8a836c #7d7761 #6f6a56 #7d7761 #8a836c',
    lineColor: '#28241a',
    sheen: 0.1,
    volume: 0.6,
    grain: 1.1,
    tailBlend: 40
  },
  head: {
    eyes: [
      { center: '364,274', radius: 7, iris: '#c2b47c', aspect: 0.8 },
      { center: '364,326', radius: 7, iris: '#c2b47c', aspect: 0.8 }
    ]
  },
  caudal: {
    kind: 'fleshy',
    edge: '1166,244 1150,274 1116,306 1090,334',
    front: '1090,268',
    rear: '1054,320',
    rounding: 8,
    colors: '#77715c #6f6853 #857d65',
    margins: [PALE_MARGIN],
    marks: [
      {
        kind: 'stroke',
        points: '1000,300 1080,286 1156,252',
        width: [16, 11, 0],
        color: '#aaa288',
        opacity: 0.5,
        blur: 3
      }
    ]
  },
  fins: [
    {
      kind: 'fleshy',
      base: '610,262 720,278',
      edge: '690,196 714,226 738,262',
      front: '646,226',
      rounding: 12,
      layer: 'behind',
      isMirrored: true,
      colors: '#7a735d #8b836b #9d957c',
      margins: [PALE_MARGIN]
    },
    {
      kind: 'fleshy',
      base: '352,266 560,262',
      edge: '520,140 550,184 578,240',
      front: '410,222 468,170',
      rounding: 16,
      layer: 'behind',
      isMirrored: true,
      colors: '#7a735d #8b836b #9d957c',
      margins: [PALE_MARGIN]
    },
    {
      kind: 'fleshy',
      base: '640,308 730,308',
      edge: '790,240 770,268 762,288 772,301',
      front: '690,277 742,253',
      rounding: 5,
      rayStrength: 2,
      colors: '#6a644f #5a5442 #655e4a',
      margins: [PALE_MARGIN]
    },
    {
      kind: 'fleshy',
      base: '846,308 918,308',
      edge: '968,242 950,270 944,290 954,301',
      front: '886,278 928,255',
      rounding: 5,
      rayStrength: 2,
      colors: '#6a644f #5a5442 #655e4a',
      margins: [PALE_MARGIN]
    }
  ],
  marks: [
    {
      kind: 'fringe',
      points: '50,290 170,287 274,284',
      count: 24,
      length: 19,
      width: 5,
      slant: 2,
      color: '#dccfa8',
      ring: { color: '#28241a', width: 0.8 },
      layer: 'behind',
      isMirrored: true
    },
    { kind: 'shape', points: '20,270! 290,270! 330,300 290,330! 20,330!', color: '#9a9075', opacity: 0.9, blur: 6 },
    { kind: 'ridge', points: '44,300 200,300 350,300', width: 9, color: '#a49a7e', opacity: 0.6 },
    {
      kind: 'stroke',
      points: '380,300 520,300 700,300 1000,300',
      width: [0, 40, 22, 6],
      color: '#b5ad92',
      opacity: 0.4,
      blur: 9
    },
    {
      kind: 'stroke',
      points: '342,272 364,264 396,266',
      width: [0, 7, 0],
      color: '#28241a',
      opacity: 0.25,
      blur: 2.5,
      isMirrored: true
    },
    {
      kind: 'spot',
      points: '388,276',
      radius: 3.6,
      stretch: 1.9,
      angle: 25,
      color: '#211d14',
      opacity: 0.85,
      blur: 0.8,
      ring: { color: '#b5ad92', width: 2, opacity: 0.6 },
      layer: 'surface',
      isMirrored: true
    },
    {
      kind: 'stroke',
      points: '366,254 420,242 510,238 566,241',
      width: [0, 13, 13, 0],
      color: '#7f7862',
      opacity: 0.9,
      blur: 3,
      layer: 'front',
      isMirrored: true
    }
  ]
} satisfies FishDrawing
