import type { FishDrawing } from '../../types'

/** The x of each diagonal scale row; two opposite slants form the diamond-shaped plates. */
const SCALE_ROW_POSITIONS = Array.from({ length: 56 }, (_, index) => 90 + index * 13)

export default {
  body: {
    dorsal: '124,322 138,302 196,246 272,182 360,146 470,138 570,146 680,192 790,258 850,280 916,274',
    ventral: '126,334 144,356 210,408 310,462 420,498 478,510 530,482 600,460 700,412 794,354 850,334 916,340',
    colors: '0:#555a4c 18:#787e6a 42:#9ca08a 66:#b8baa6 86:#d2d2c4 98:#dcdcd2',
    lineColor: '#262a22',
    sheen: 0.32,
    volume: 0.85,
    tailBlend: 36
  },
  head: {
    eyes: [{ center: '306,214', radius: 17, iris: '#b0a868' }],
    mouth: {
      line: '124,322 142,326 162,331',
      lowerLine: '126,334 144,334 162,331',
      lips: 10,
      lipColor: '#c0bcb0',
      teeth: [{ jaw: 'both', count: 2, length: 5, span: [18, 42], isBlunt: true }]
    }
  },
  caudal: {
    edge: '1124,160 1050,194 1030,244 1040,307 1030,370 1050,420 1122,454',
    front: '972,218 1034,178',
    rear: '972,396 1034,436',
    rays: 14,
    rounding: 3,
    colors: '#8c927c #747e70 #566258',
    bands: { count: 4, color: '#9cc4dc', width: 4, opacity: 0.6, isDotted: true }
  },
  fins: [
    {
      base: '354,0% 486,0%',
      edge: '386,48 440,94 500,130',
      spines: 3,
      spineWidth: 5,
      notch: 0.28,
      colors: '#70766a #949c8c',
      marks: [{ kind: 'spots', count: 12, radius: [2, 3], color: '#8cc8ec', opacity: 0.85 }]
    },
    {
      base: '560,0% 826,0%',
      edge: '652,40 700,66 764,146 842,246',
      front: '598,84',
      rays: 27,
      rounding: 14,
      colors: '#7c826c #7c8c88',
      bands: { count: 5, color: '#a4d0ec', width: 4.5, opacity: 0.8, isDotted: true }
    },
    {
      base: '594,100% 826,100%',
      edge: '676,560 720,534 776,460 842,368',
      front: '628,518',
      rays: 24,
      rounding: 14,
      colors: '#9ca08c #7c8c88',
      bands: { count: 5, color: '#a4d0ec', width: 4.5, opacity: 0.8, isDotted: true }
    },
    {
      base: '362,306 364,340',
      edge: '424,276 446,302 440,338 404,354',
      rays: 14,
      rounding: 14,
      opacity: 0.85,
      colors: '#a4a890 #c4c8b4'
    }
  ],
  marks: [
    {
      kind: 'stroke',
      points: '300,330 520,340 760,310',
      width: [60, 150, 50],
      color: '#b4ac68',
      opacity: 0.35,
      blur: 26
    },
    { kind: 'bars', x: SCALE_ROW_POSITIONS, levels: [0, 100], width: 1.1, slant: 150, color: '#30362a', opacity: 0.2 },
    {
      kind: 'bars',
      x: SCALE_ROW_POSITIONS.map(x => x + 150),
      levels: [0, 100],
      width: 1.1,
      slant: -150,
      color: '#30362a',
      opacity: 0.2
    },
    {
      kind: 'bars',
      x: [440, 596, 724],
      levels: [0, 62],
      width: [70, 56, 22],
      slant: -14,
      color: '#383c2e',
      opacity: 0.5,
      blur: 8,
      roughness: 8
    },
    { kind: 'mottling', size: 22, coverage: 0.3, color: '#6c6c3c', opacity: 0.2, blur: 4 },
    {
      kind: 'spots',
      count: 120,
      radius: [2, 3.6],
      gap: 12,
      region: '300,5% 830,10% 830,48% 400,42%',
      color: '#7cc8f8',
      opacity: 0.92,
      layer: 'surface'
    },
    {
      kind: 'stripes',
      levels: [56, 64, 72, 80, 88],
      span: [440, 780],
      width: 3,
      wave: [3, 38],
      dash: [22, 13],
      color: '#c4e4f8',
      opacity: 0.7,
      layer: 'surface'
    },
    {
      kind: 'stroke',
      points: ['286,222 256,240 226,266', '290,234 268,258 248,286'],
      width: [1, 3, 1],
      dash: [9, 5],
      color: '#8cc8ec',
      opacity: 0.7,
      layer: 'surface'
    },
    { kind: 'stroke', points: '184,340 182,364 172,382', width: [3, 12, 10], color: '#f0f0e8', opacity: 0.65, blur: 3 },
    {
      kind: 'stroke',
      points: '358,256 350,282 352,308',
      width: [1, 5, 1],
      color: '#262a22',
      opacity: 0.8,
      layer: 'surface'
    },
    { kind: 'ridge', points: '284,232 256,254 232,280', width: 3, color: '#787e6a', opacity: 0.3 },
    {
      kind: 'stroke',
      points: '356,152 366,96 384,38',
      width: [22, 15, 4],
      color: '#a4a68c',
      ring: { color: '#262a22', width: 1, opacity: 0.7 },
      layer: 'behind'
    },
    {
      kind: 'stroke',
      points: '450,498 476,510 498,524',
      width: [14, 12, 2],
      color: '#a4a690',
      ring: { color: '#262a22', width: 1, opacity: 0.5 },
      layer: 'behind'
    }
  ]
} satisfies FishDrawing
