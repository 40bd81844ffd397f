import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '64,326 68,302 96,254 150,208 234,182 350,174 500,184 660,210 806,248 900,272 948,274 1000,266',
    ventral: '68,338 78,358 130,388 230,414 362,428 510,424 660,402 798,372 898,348 948,346 1000,354',
    colors: '0:#80805c 18:#aaa67c 42:#d0cca8 68:#e2e2d6 95:#f3f3ee',
    lineColor: '#38361f',
    sheen: 0.8,
    iridescence: ['#b8a8cc', '#f0dc78', '#cfe0ea']
  },
  scales: { size: 10, strength: 0.75 },
  head: {
    eyes: [{ center: '172,246', radius: 23, iris: '#e6c444' }],
    mouth: {
      line: '64,326 102,332 148,350',
      lowerLine: '68,338 102,341 148,350',
      lips: 11,
      maxilla: 16,
      lipColor: '#d2ccbc',
      teeth: [{ jaw: 'both', count: 6, length: 2.5 }]
    },
    gillCover: '258,208 296,238 314,268 326,280! 310,296 300,338 268,384 212,410',
    preopercle: '228,232 244,292 242,352 198,386',
    nostrils: '116,252 128,245'
  },
  caudal: {
    edge: '1146,200 1118,254 1108,310 1118,366 1144,418',
    rays: 17,
    rounding: 5,
    colors: '#c6c29c #b4ae7c #94927c',
    bands: { count: 4, isDotted: true, width: 5.5, color: '#ecc828', opacity: 0.8, blur: 1 }
  },
  fins: [
    {
      base: '304,0% 894,0%',
      edge: '316,140 376,118 504,122 654,146 796,182 890,210 920,258',
      spines: 8,
      rays: 24,
      spineShare: 26,
      notch: 0.12,
      spineWidth: 2.8,
      colors: '#c4c4b0 #b4ac78 #c8b450',
      marks: [{ kind: 'mottling', size: 14, coverage: 0.35, color: '#6e6a48', opacity: 0.25, blur: 2 }]
    },
    {
      base: '548,100% 888,100%',
      edge: '566,460 636,470 772,438 878,404 912,362',
      spines: 2,
      rays: 23,
      spineShare: 8,
      colors: '#e8e6d8 #ccccc0 #b0b2ac'
    },
    {
      base: '320,94% 358,96%',
      edge: '430,506 438,474 412,438',
      spines: 1,
      rays: 5,
      rounding: 8,
      colors: '#ecebe0 #c4c0a4'
    },
    {
      base: '316,322 310,356',
      edge: '512,346! 466,372 420,388 370,386',
      rays: 18,
      rounding: 6,
      opacity: 0.82,
      colors: '#d6d2b0 #ccc48c #b4ae84'
    }
  ],
  lateralLine: { points: '304,20% 480,19% 680,28% 860,45% 996,50%', opacity: 0.22 },
  marks: [
    {
      kind: 'stripes',
      levels: [26, 44],
      span: [340, 990],
      width: [10, 34, 10],
      color: '#f0d450',
      opacity: 0.36,
      blur: 9
    },
    {
      kind: 'stroke',
      layer: 'surface',
      points: '92,308 130,300 180,298',
      width: [2, 8, 3],
      color: '#c4dcec',
      opacity: 0.6,
      blur: 2
    },
    {
      kind: 'stroke',
      points: '90,270 122,274 160,285 206,282',
      width: [16, 30, 28, 8],
      color: '#f6b806',
      opacity: 0.98,
      blur: 3,
      roughness: 2
    },
    {
      kind: 'spot',
      layer: 'surface',
      points: '334,306',
      radius: 11,
      stretch: 1.15,
      color: '#22222a',
      opacity: 0.82,
      blur: 2.4,
      roughness: 2.4
    }
  ]
} satisfies FishDrawing
