import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '58,340 64,320 106,288 180,246 270,212 360,198 480,206 620,232 760,264 880,288 940,290 1000,282',
    ventral: '58,340 64,352 77,356! 85,368 130,384 220,402 350,414 490,414 630,400 760,378 870,358 935,355 1000,364',
    colors: '0:#645848 14:#8e8270 32:#b8ae9e 52:#d6cec4 72:#ebe4da 90:#f8f5ee',
    lineColor: '#33261a',
    sheen: 0.65,
    iridescence: ['#d0a868', '#b8bcd8']
  },
  scales: { size: 14, strength: 1.2 },
  head: {
    eyes: [{ center: '144,299', radius: 13, iris: '#c9ab6c' }],
    mouth: { line: '76,355 106,354 148,364', lips: 8, maxilla: 13 },
    gillCover: '248,250 286,268 318,302 304,342 266,380 210,399',
    preopercle: '212,268 230,314 224,356 174,377',
    nostrils: '100,314 112,308'
  },
  caudal: {
    edge: '1116,226 1110,272 1114,310 1142,354 1136,394 1102,412',
    rays: 18,
    colors: '#a89c88 #9e9178 #8a7e66'
  },
  fins: [
    {
      base: '334,0% 484,0%',
      edge: '410,80 438,108 470,164 502,204',
      spines: 10,
      notch: 0.08,
      spineWidth: 2.8,
      colors: '#8c785a #a8926c',
      margins: [{ color: '#4a3a2a', width: 16, opacity: 0.5 }]
    },
    {
      base: '496,0% 886,0%',
      edge: '528,166 620,180 760,216 874,248 914,278',
      spines: 1,
      rays: 24,
      colors: '#94805e #bba984'
    },
    {
      base: '690,100% 768,100%',
      edge: '748,456 782,450 804,416 802,386',
      spines: 1,
      rays: 7,
      colors: '#e9dfc8 #bfa068'
    },
    { base: '352,94% 390,96%', edge: '448,486 472,458 450,424', spines: 1, rays: 5, colors: '#eee4cc #c4a468' },
    {
      base: '314,330 312,360',
      edge: '492,356 458,384 404,398 350,390',
      rays: 20,
      colors: '#b9a680 #85704e',
      margins: [{ color: '#4a3a2a', width: 9, opacity: 0.45 }]
    }
  ],
  lateralLine: { points: '286,28% 430,27% 600,35% 780,48% 1000,50%', opacity: 0.35 },
  marks: [
    {
      kind: 'bars',
      x: [268, 332],
      levels: [0, 52],
      slant: 76,
      width: [34, 32, 14],
      color: '#3e3022',
      opacity: 0.52,
      blur: 5,
      roughness: 4
    },
    {
      kind: 'bars',
      x: [508, 600, 692, 782],
      levels: [0, 68],
      slant: -76,
      width: [42, 42, 34, 14],
      color: '#3e3022',
      opacity: 0.52,
      blur: 6,
      roughness: 4
    },
    {
      kind: 'bars',
      x: [866, 946],
      levels: [0, 68],
      slant: -46,
      width: [36, 34, 16],
      color: '#3e3022',
      opacity: 0.52,
      blur: 5,
      roughness: 3
    },
    {
      kind: 'stroke',
      points: '96,366 93,378 93,389',
      width: [15, 9, 6],
      color: '#d4cabb',
      ring: { color: '#33261a', width: 0.9, opacity: 0.75 },
      layer: 'behind'
    }
  ]
} satisfies FishDrawing
