import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '236,326 242,298 266,240 312,170 380,118 460,100 560,116 660,166 730,234 770,272 816,272',
    ventral: '238,333 252,360 300,416 380,470 480,496 580,484 670,436 734,378 772,348 816,348',
    colors: '0:#6c7470 14:#9ca4a0 34:#c8cecc 58:#dee2e0 82:#e4e4de 98:#d4d2c8',
    lineColor: '#22262a',
    sheen: 0.8,
    iridescence: ['#b8c8a8', '#ccd4e4', '#e8e0d0'],
    volume: 0.75,
    tailBlend: 34
  },
  scales: { size: 12, strength: 0.75 },
  head: {
    eyes: [{ center: '306,268', radius: 18, iris: '#c0a868' }],
    mouth: { line: '237,329 254,331 272,338', lips: 7 },
    gillCover: '366,226 392,268 402,310 378,366 326,432',
    preopercle: '342,268 352,326 338,364 300,386',
    nostrils: '270,282 277,276'
  },
  caudal: {
    edge: '968,176 950,242 944,310 950,378 966,444',
    front: '884,222',
    rear: '884,398',
    rays: 18,
    rounding: 5,
    colors: '#a0a6a4 #747a7c #4c5054',
    margins: [{ color: '#2c3034', width: 10, opacity: 0.6, blur: 4 }]
  },
  fins: [
    {
      base: '434,0% 554,0%',
      edge: '448,84 500,36 524,76 566,104',
      spines: 8,
      spineWidth: 3.2,
      notch: 0.25,
      colors: '#505458 #34383c'
    },
    {
      kind: 'sickle',
      base: '556,0% 774,0%',
      edge: '872,44 790,88 758,146 776,210 790,258',
      front: '640,78 750,48',
      rays: 23,
      colors: '#909694 #565a5e #3c4044',
      leadingEdge: { color: '#22262a', width: 16, blur: 5, opacity: 0.85 }
    },
    {
      kind: 'sickle',
      base: '574,100% 774,100%',
      edge: '848,560 780,522 756,468 776,408 790,362',
      front: '650,524 746,552',
      rays: 18,
      colors: '#a4a8a4 #5c6064 #3c4044',
      leadingEdge: { color: '#22262a', width: 16, blur: 5, opacity: 0.85 }
    },
    { base: '378,96% 412,98%', edge: '470,560 462,526 452,496', rays: 6, rounding: 3, colors: '#54585c #2c3034' },
    {
      base: '404,332 400,360',
      edge: '484,338 484,362 458,382 420,378',
      rays: 17,
      rounding: 12,
      opacity: 0.9,
      colors: '#8c8c80 #a8a48c'
    }
  ],
  lateralLine: { points: '384,28% 470,23% 580,27% 690,40% 800,50%', opacity: 0.35 },
  marks: [
    {
      kind: 'stroke',
      points: '336,140 310,220 304,290 302,350 316,434',
      width: [26, 32, 28, 24, 16],
      color: '#202226',
      opacity: 0.85,
      blur: 2.5,
      roughness: 2
    },
    {
      kind: 'stroke',
      points: '420,96 408,200 408,320 404,400 398,484',
      width: [48, 50, 42, 32, 24],
      color: '#202226',
      opacity: 0.88,
      blur: 2.5,
      roughness: 2
    },
    {
      kind: 'bars',
      x: [514],
      levels: [0, 94],
      width: [40, 44, 34, 12],
      slant: 4,
      bend: 10,
      color: '#202226',
      opacity: 0.85,
      blur: 2.5,
      roughness: 2
    },
    {
      kind: 'bars',
      x: [604],
      levels: [0, 100],
      width: [52, 46, 44, 42],
      slant: 6,
      bend: 14,
      color: '#202226',
      opacity: 0.88,
      blur: 2.5,
      roughness: 2
    },
    {
      kind: 'bars',
      x: [694],
      levels: [0, 100],
      width: [32, 30, 30],
      bend: 10,
      color: '#202226',
      opacity: 0.82,
      blur: 2.5,
      roughness: 2
    },
    { kind: 'bars', x: [776], levels: [0, 100], width: 20, bend: 4, color: '#202226', opacity: 0.75, blur: 2.5 }
  ]
} satisfies FishDrawing
