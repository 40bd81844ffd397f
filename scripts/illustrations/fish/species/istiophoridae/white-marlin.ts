import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '26,305 120,301 206,293 258,274 322,246 400,235 520,238 680,251 830,272 960,293 1020,298 1062,293',
    ventral: '136,319 204,329 272,349 370,367 500,373 660,367 820,346 960,323 1020,318 1062,323',
    colors: '0:#0c2250 18:#174a90 36:#3a84b8 48:#a9b8b8 62:#dde2e4 92:#f9fafa',
    lineColor: '#0a1630',
    sheen: 0.85,
    iridescence: ['#3c9ccc', '#d8c8a0'],
    tailBlend: 28,
    grain: 0.6
  },
  head: {
    eyes: [{ center: '258,297', radius: 11, iris: '#86b6d6' }],
    mouth: { line: '26,304 32,307 130,309 212,312 280,322', lowerLine: '136,319 212,319 280,322', lips: 0 },
    gillCover: '332,266 360,288 367,314 352,343 310,356',
    preopercle: '306,282 321,313 312,336 286,343',
    nostrils: '235,297'
  },
  caudal: {
    kind: 'sickle',
    edge: '1176,126 1137,181 1102,253 1088,308! 1102,363 1137,435 1176,490',
    front: '1069,232 1117,164',
    rear: '1069,384 1117,452',
    rays: 26,
    colors: '#3a5c94 #2c4678 #26385e'
  },
  fins: [
    {
      base: '324,0% 866,0%',
      edge: '392,116 420,96 442,108 450,158 492,200 640,224 780,247 872,272',
      front: '354,176',
      rays: 42,
      rounding: 16,
      rayStrength: 0.7,
      colors: '#2e66b4 #2c5ca8 #244486',
      marks: [
        {
          kind: 'spots',
          region: '360,170 450,150 520,196 800,244 800,270 350,246',
          count: 130,
          radius: [2.6, 4.4],
          gap: 6,
          color: '#070e26',
          opacity: 0.9,
          blur: 0.6
        }
      ]
    },
    { kind: 'sickle', base: '896,0% 934,0%', edge: '914,258 928,271 950,281', rays: 6, colors: '#2858a4 #24407e' },
    {
      base: '706,100% 784,100%',
      edge: '756,424 778,436 789,423 780,388 792,354',
      front: '730,396',
      rays: 14,
      rounding: 12,
      rayStrength: 0.7,
      colors: '#a9bdd4 #3c62a4 #27447f'
    },
    { kind: 'sickle', base: '884,100% 922,100%', edge: '904,359 918,348 940,338', rays: 6, colors: '#8fa6c4 #24407e' },
    {
      base: '367,322 364,346',
      edge: '510,366 526,382 510,390 450,372 388,355',
      front: '440,334',
      rays: 16,
      rounding: 12,
      rayStrength: 0.6,
      opacity: 1,
      colors: '#4472b4 #1c3670'
    }
  ],
  lateralLine: { points: '350,24% 410,22% 470,36% 540,48% 760,50% 1010,50%', isSolid: true, opacity: 0.35 },
  marks: [
    { kind: 'shape', points: '20,298! 204,288 256,278 230,306 130,312 20,310!', color: '#142c5c', blur: 3 },
    {
      kind: 'bars',
      x: [420, 456, 492, 528, 564, 600, 636, 672, 708, 744, 780, 816, 852, 888, 924],
      levels: [10, 66],
      width: [4, 7, 3],
      bend: 3,
      color: '#b4e4f8',
      opacity: 0.4,
      blur: 2,
      roughness: 1.4
    },
    { kind: 'stroke', points: '378,364 424,398 500,428', width: [8, 5, 1], color: '#24407e', layer: 'behind' },
    {
      kind: 'spot',
      points: '688,96%',
      radius: 4,
      stretch: 1.6,
      color: '#3a3440',
      opacity: 0.9,
      blur: 0.6,
      ring: { color: '#b8a8ac', width: 2, opacity: 0.7 },
      layer: 'surface'
    },
    { kind: 'ridge', points: '1016,303 1044,302 1072,300', width: 5, color: '#1e3668', layer: 'front' },
    { kind: 'ridge', points: '1016,313 1044,314 1072,316', width: 5, color: '#1e3668', layer: 'front' }
  ]
} satisfies FishDrawing
