import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '122,294 134,270 186,212 278,152 404,116 546,110 690,134 810,190 888,252 920,265 962,256',
    ventral: '112,308 124,336 184,388 286,448 412,485 550,492 692,468 812,412 888,352 920,339 962,348',
    colors: '#7c6c4e #9a8864 #a3916c #988662 #7e6e50',
    lineColor: '#2c2416',
    sheen: 0.2,
    volume: 0.55,
    grain: 2.4
  },
  scales: { size: 11, strength: 0.7 },
  head: {
    eyes: [
      { center: '208,246', radius: 14.5, iris: '#c8b070' },
      { center: '194,282', radius: 14.5, iris: '#c8b070' }
    ],
    mouth: {
      line: '122,294 158,314 204,348',
      lowerLine: '112,308 154,326 204,348',
      lips: 8,
      maxilla: 18,
      teeth: [{ jaw: 'both', count: 7, length: 6 }]
    },
    gillCover: '284,214 326,252 344,300 320,362 256,418',
    preopercle: '258,254 278,310 266,356 230,384',
    nostrils: '166,268'
  },
  caudal: {
    edge: '1050,206 1090,246 1110,302 1090,358 1050,398',
    rounding: 22,
    rays: 17,
    colors: '#93815e #a08e68 #82704e',
    marks: [
      { kind: 'mottling', size: 15, color: '#3c301c', opacity: 0.42, blur: 1.5 },
      { kind: 'spots', count: 22, radius: [2, 4.5], gap: 12, color: '#f6f0dc', opacity: 0.8, blur: 0.9 }
    ]
  },
  fins: [
    {
      base: '172,0% 896,0%',
      edge: '160,212 268,124 406,72 566,54 724,78 850,152 914,244',
      rays: 76,
      colors: '#8c7a58 #b09e78',
      marks: [
        { kind: 'mottling', size: 15, color: '#3c301c', opacity: 0.42, blur: 1.5 },
        { kind: 'spots', count: 170, radius: [2, 4.5], gap: 18, color: '#f6f0dc', opacity: 0.8, blur: 0.9 }
      ]
    },
    {
      base: '352,100% 896,100%',
      edge: '356,498 456,536 590,548 734,520 852,450 914,360',
      rays: 58,
      colors: '#8c7a58 #b09e78',
      marks: [
        { kind: 'mottling', size: 15, color: '#3c301c', opacity: 0.42, blur: 1.5 },
        { kind: 'spots', count: 120, radius: [2, 4.5], gap: 18, color: '#f6f0dc', opacity: 0.8, blur: 0.9 }
      ]
    },
    { base: '288,100% 324,100%', edge: '318,494 338,490 346,474', rays: 6, colors: '#8c7a58 #b09e78' },
    {
      base: '344,302 340,330',
      edge: '440,294 450,322 424,346 386,350',
      rays: 11,
      colors: '#a08e68 #b4a27c',
      bands: { count: 4, color: '#3c301c', width: 4, opacity: 0.6, isDotted: true }
    }
  ],
  lateralLine: { points: '306,258 354,242 402,232 448,258 496,295 600,302 946,302', isSolid: true, opacity: 0.45 },
  marks: [
    { kind: 'mottling', size: 36, coverage: 0.42, color: '#54462c', opacity: 0.4, blur: 3.5 },
    { kind: 'spots', count: 60, radius: [3, 7], gap: 20, color: '#41341e', opacity: 0.45, blur: 2, roughness: 2 },
    { kind: 'spots', count: 64, radius: [4, 7.5], gap: 32, color: '#f8f2e0', opacity: 0.8, blur: 1.6, roughness: 2 },
    { kind: 'spots', count: 280, radius: [1.2, 3], gap: 9, color: '#f4ecd4', opacity: 0.65, blur: 0.7 },
    {
      kind: 'spot',
      points: '520,206 520,398 752,302',
      radius: 29,
      color: '#4a3c24',
      opacity: 0.6,
      blur: 4,
      layer: 'surface'
    },
    {
      kind: 'spot',
      points: '520,206 520,398 752,302',
      radius: 17,
      color: '#241b10',
      opacity: 0.96,
      blur: 1.6,
      roughness: 2,
      ring: { color: '#e0d4b0', width: 5.5, opacity: 0.8 },
      layer: 'surface'
    },
    {
      kind: 'spot',
      points: '520,206 520,398 752,302',
      radius: 2.4,
      color: '#e0d4b0',
      opacity: 0.7,
      blur: 0.8,
      layer: 'surface'
    }
  ]
} satisfies FishDrawing
