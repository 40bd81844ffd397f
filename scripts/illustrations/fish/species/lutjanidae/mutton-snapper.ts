import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '68,340 76,320 124,260 194,192 286,146 400,128 530,138 670,182 796,242 880,264 962,254',
    ventral: '70,354 82,369 144,402 244,434 380,452 520,450 660,422 784,374 880,348 962,358',
    colors: '0:#4c5430 15:#76764a 32:#ac9a6e 50:#dcaa90 70:#eeaa9c 86:#f4c4b8 97:#fae4dc',
    lineColor: '#44241a',
    sheen: 0.55,
    iridescence: ['#c4c478', '#f4a0a0']
  },
  scales: { size: 19, edgeColor: '#84583c' },
  head: {
    eyes: [{ center: '200,246', radius: 19, iris: '#dc5424' }],
    mouth: {
      line: '68,340 112,347 164,366',
      lowerLine: '70,354 114,357 164,366',
      lips: 9,
      maxilla: 19,
      lipColor: '#dca494',
      teeth: [{ jaw: 'both', count: 7, length: 4 }]
    },
    gillCover: '296,190 338,234 374,286! 354,334 308,394 230,430',
    preopercle: '268,222 288,292 280,354 210,394',
    nostrils: '142,270 154,260'
  },
  caudal: {
    edge: '1140,162 1104,236 1074,306 1102,376 1136,448',
    rays: 18,
    rounding: 5,
    colors: '#c08868 #cc5c48 #cc3c38',
    margins: [{ color: '#3a1616', width: 4, opacity: 0.8 }],
    marks: [{ kind: 'shape', points: '940,240 1140,150 1090,250 960,290', color: '#77763e', opacity: 0.55, blur: 16 }]
  },
  fins: [
    {
      base: '350,0% 818,0%',
      edge: '366,100 424,58 506,60 600,90 684,120 780,140 888,190! 842,240',
      spines: 10,
      rays: 14,
      spineShare: 51,
      rounding: 5,
      colors: '#7c7c48 #b09860 #cc6c4c'
    },
    {
      base: '676,100% 800,100%',
      edge: '694,454 756,494 850,520! 826,450 828,384',
      spines: 3,
      rays: 8,
      spineShare: 26,
      rounding: 3,
      colors: '#f09480 #dc3c30'
    },
    {
      base: '376,94% 420,96%',
      edge: '518,532 504,494 484,460',
      front: '429,492',
      spines: 1,
      rays: 5,
      rounding: 5,
      colors: '#f4a490 #e04434'
    },
    {
      base: '360,334 358,370',
      edge: '632,386 546,402 468,412 404,402',
      front: '486,340',
      rays: 16,
      rounding: 4,
      opacity: 0.85,
      colors: '#ec9480 #e05440'
    }
  ],
  lateralLine: { points: '334,26% 490,25% 670,33% 820,47% 956,50%' },
  marks: [
    {
      kind: 'bars',
      x: [410, 476, 542, 608, 740, 800],
      levels: [0, 48],
      width: [12, 15, 3],
      color: '#e8e4b8',
      opacity: 0.25,
      blur: 4
    },
    {
      kind: 'stroke',
      points: ['108,312 152,294 196,280 240,274', '226,250 266,246 312,252'],
      width: [2, 5.5, 5.5, 2],
      wave: [1.3, 46],
      color: '#3c9ede',
      opacity: 0.9,
      blur: 0.6,
      layer: 'surface'
    },
    {
      kind: 'stroke',
      points: '144,322 190,306 240,299 300,298',
      width: 4.5,
      dash: [12, 9],
      color: '#3c9ede',
      opacity: 0.85,
      blur: 0.6,
      layer: 'surface'
    },
    {
      kind: 'spot',
      points: '678,233',
      radius: 13.5,
      color: '#141210',
      opacity: 0.92,
      blur: 1.2,
      roughness: 1.2,
      layer: 'surface'
    }
  ]
} satisfies FishDrawing
