import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '82,334 87,312 116,254 172,192 260,146 380,126 510,136 650,180 776,244 862,272 942,264',
    ventral: '86,348 97,365 150,402 250,438 380,457 520,453 650,424 774,374 862,346 942,354',
    colors: '0:#b05c62 15:#d4868a 36:#e6b0b0 58:#ecd0ce 80:#eee4e2 96:#f8f4f2',
    lineColor: '#58282c',
    sheen: 0.85,
    iridescence: ['#f4b4b8', '#d0cce8']
  },
  scales: { size: 20, edgeColor: '#b46c6c', centers: { color: '#e8c060', levels: [10, 54], opacity: 0.35 } },
  head: {
    eyes: [{ center: '202,242', radius: 25, iris: '#dcb880', pupilSize: 0.6 }],
    mouth: {
      line: '82,334 116,340 156,357',
      lowerLine: '86,348 118,350 156,357',
      lips: 10,
      maxilla: 17,
      lipColor: '#e4bcb0',
      teeth: [{ jaw: 'both', count: 4, length: 5.5, span: [12, 52] }]
    },
    gillCover: '292,188 328,236 350,292 336,346 298,402 232,432',
    preopercle: '266,230 282,300 272,362 210,400',
    nostrils: '144,260 157,251'
  },
  caudal: {
    edge: '1128,164 1094,236 1042,309! 1092,382 1124,452',
    rays: 18,
    rounding: 7,
    colors: '#e4a8a8 #e4848c #dc6874',
    margins: [{ color: '#b03848', width: 9, opacity: 0.55, blur: 3 }],
    tip: { color: '#fbeeee', width: 22, opacity: 0.8, blur: 5 }
  },
  fins: [
    {
      base: '326,0% 802,0%',
      edge: '342,102 398,58 484,60 590,92 690,134 772,172 834,216 826,254',
      spines: 12,
      rays: 10,
      spineShare: 65,
      notch: 0.28,
      colors: '#d8888c #eeb4b4'
    },
    {
      base: '654,100% 790,100%',
      edge: '668,454 706,482 762,464 812,426 816,378',
      spines: 3,
      rays: 8,
      spineShare: 30,
      colors: '#f0dcd8 #e8b4b4'
    },
    {
      base: '364,94% 406,96%',
      edge: '492,538 484,499 470,464',
      front: '412,498',
      spines: 1,
      rays: 5,
      rounding: 5,
      colors: '#f2e2e0 #e4bcc0'
    },
    {
      base: '344,332 342,366',
      edge: '650,344 546,374 454,398 386,396',
      front: '494,318',
      rays: 15,
      rounding: 3,
      opacity: 0.72,
      colors: '#ecb8b4 #e89498'
    }
  ],
  lateralLine: { points: '320,24% 480,22% 650,29% 800,45% 936,50%' },
  marks: [
    { kind: 'shape', points: '90,310 130,230 190,186 176,260 140,316', color: '#8c6064', opacity: 0.35, blur: 12 },
    {
      kind: 'stroke',
      points: ['146,220 164,226 180,232', '92,322 116,324 142,334'],
      width: [8, 13, 4],
      color: '#ecc448',
      opacity: 0.55,
      blur: 4
    },
    {
      kind: 'spots',
      count: 120,
      radius: [2.3, 3.4],
      gap: 13,
      region: '330,7% 870,10% 870,54% 366,52%',
      color: '#489ce0',
      opacity: 0.85,
      ring: { color: '#d8f0ff', width: 1, opacity: 0.6 },
      layer: 'surface'
    }
  ]
} satisfies FishDrawing
