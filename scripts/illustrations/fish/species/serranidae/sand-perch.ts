import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '62,316 72,296 118,258 196,224 310,204 450,200 600,212 750,238 870,264 932,268 996,262',
    ventral: '60,326 72,344 126,370 226,394 360,406 500,406 650,394 780,370 880,350 938,346 996,352',
    colors: '0:#8f6c44 20:#b58e5c 48:#d4b484 72:#e8d8bc 94:#f3ece0',
    lineColor: '#3e2812',
    sheen: 0.45
  },
  scales: { size: 11, strength: 0.7 },
  head: {
    eyes: [{ center: '158,270', radius: 18, iris: '#dc8a34' }],
    mouth: {
      line: '62,316 108,326 166,348',
      lowerLine: '60,326 106,333 166,348',
      lips: 10,
      maxilla: 19,
      lipColor: '#ccb294'
    },
    gillCover: '270,228 318,250 354,284! 332,324 294,368 226,393',
    preopercle: '232,246 250,290 248,338 208,374',
    nostrils: '112,282 124,276'
  },
  caudal: {
    edge: '1152,200 1116,250 1094,306 1112,358 1138,402',
    rays: 17,
    rounding: 4,
    colors: '#c8ac80 #b4a284 #9c9484',
    bands: { count: 5, isDotted: true, width: 6, color: '#e49a26', opacity: 0.8, blur: 0.8 }
  },
  fins: [
    {
      base: '326,0% 860,0%',
      edge: '338,168 396,140 500,138 610,150 710,158 810,174 890,198 894,246',
      spines: 10,
      rays: 12,
      spineShare: 48,
      notch: 0.16,
      spineWidth: 2.8,
      rounding: 12,
      colors: '#b8a484 #b4ac9c #a8a498',
      marks: [
        {
          kind: 'stroke',
          points: ['334,188 450,182 600,194 750,220 890,246', '344,162 450,156 600,168 750,190 896,218'],
          width: 6,
          color: '#eea428',
          opacity: 0.7,
          blur: 1.3
        },
        {
          kind: 'stroke',
          points: '338,175 450,169 600,181 750,205 894,232',
          width: 5,
          color: '#62cde6',
          opacity: 0.7,
          blur: 1
        }
      ]
    },
    {
      base: '690,100% 836,100%',
      edge: '704,416 760,440 830,434 880,412 866,374',
      spines: 3,
      rays: 7,
      spineShare: 22,
      colors: '#e4d6bc #d6bc7c #b8ac94'
    },
    {
      base: '336,94% 374,96%',
      edge: '456,478 462,448 432,416',
      spines: 1,
      rays: 5,
      rounding: 8,
      colors: '#eadfca #c4ac80',
      leadingEdge: { color: '#a6dfec', width: 3, opacity: 0.8 }
    },
    {
      base: '336,322 330,352',
      edge: '488,322 490,354 456,382 396,382',
      rays: 16,
      rounding: 14,
      opacity: 0.75,
      colors: '#dcc08e #dcbc80 #d0b88c'
    }
  ],
  marks: [
    {
      kind: 'shape',
      points: '80,290 180,236 300,230 340,290 280,356 170,340',
      color: '#d0803a',
      opacity: 0.5,
      blur: 12
    },
    {
      kind: 'bars',
      x: [384, 468, 554, 640, 726, 808, 884],
      levels: [0, 68],
      width: [34, 36, 30, 12],
      slant: 6,
      color: '#44260f',
      opacity: 0.7,
      blur: 3.5,
      roughness: 3
    },
    { kind: 'stripes', levels: [44], span: [356, 960], width: [12, 18, 14], color: '#4e2e16', opacity: 0.3, blur: 4 },
    {
      kind: 'stripes',
      levels: [17, 33, 52, 66],
      span: [340, 990],
      width: [5, 7, 4],
      color: '#ec9028',
      opacity: 0.55,
      blur: 1.6
    },
    {
      kind: 'stripes',
      levels: [9, 25, 42, 59, 73],
      span: [346, 990],
      width: [1.5, 4.6, 4.4, 3.6, 2],
      wave: [0.8, 60],
      color: '#58cbe6',
      opacity: 0.88,
      blur: 0.8
    },
    {
      kind: 'spot',
      points: '970,44%',
      radius: 17,
      stretch: 1.25,
      color: '#34200f',
      opacity: 0.8,
      blur: 3,
      roughness: 2
    },
    {
      kind: 'stroke',
      layer: 'surface',
      points: [
        '76,298 104,276 136,262',
        '92,306 118,298 146,298 182,292 226,274 290,264',
        '128,314 156,310 188,312 230,298',
        '280,290 306,286 336,288',
        '176,332 204,332 232,322',
        '278,320 296,314 318,314',
        '178,360 200,354 222,352',
        '182,256 224,244 276,238',
        '124,256 170,240 240,222'
      ],
      width: [2.4, 4.8, 4, 2],
      wave: [1.6, 36],
      color: '#3cd4f2',
      opacity: 0.95,
      blur: 0.6,
      ring: { color: '#1c6488', width: 0.9, opacity: 0.45 }
    },
    {
      kind: 'fringe',
      layer: 'surface',
      points: '244,288 252,296 252,308 246,315',
      count: 6,
      length: 17,
      width: 4.6,
      color: '#e6cba0',
      ring: { color: '#3e2812', width: 0.7, opacity: 0.55 }
    },
    {
      kind: 'fringe',
      layer: 'surface',
      points: '246,330 250,340 245,351 234,357',
      count: 7,
      length: 20,
      width: 4.6,
      color: '#e6cba0',
      ring: { color: '#3e2812', width: 0.7, opacity: 0.55 }
    }
  ]
} satisfies FishDrawing
