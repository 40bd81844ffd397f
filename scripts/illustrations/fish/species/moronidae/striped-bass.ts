import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '66,304 80,289 136,260 224,220 330,190 450,180 580,190 710,218 830,252 915,268 1000,260',
    ventral: '55,315 66,331 124,364 224,398 350,422 490,428 630,416 750,388 850,360 925,350 1000,360',
    colors: '0:#3c4c44 12:#68786a 28:#a8b4ac 48:#d4dadb 70:#ebeeef 90:#fbfbf8',
    lineColor: '#1e2824',
    sheen: 0.85,
    iridescence: ['#b8c488', '#c4bce0']
  },
  scales: { size: 17 },
  head: {
    eyes: [{ center: '148,282', radius: 15, iris: '#d8c67c' }],
    mouth: { line: '66,304 106,315 160,337', lowerLine: '55,315 102,325 160,337', lips: 7, maxilla: 19 },
    gillCover: '262,230 304,254 340,292 322,334 280,376 212,394',
    preopercle: '226,252 246,302 238,346 184,368',
    nostrils: '106,286 117,281'
  },
  caudal: {
    edge: '1146,194 1122,254 1096,310 1120,366 1144,426',
    rays: 17,
    rounding: 8,
    colors: '#8e9a94 #74827e #586664'
  },
  fins: [
    { base: '384,0% 574,0%', edge: '396,152 454,88 504,94 562,142 590,188', spines: 9, colors: '#74847c #a0aca8' },
    {
      base: '610,0% 790,0%',
      edge: '662,112 708,136 770,184 822,226',
      spines: 1,
      rays: 12,
      rounding: 8,
      colors: '#74847c #94a09c'
    },
    {
      base: '704,100% 822,100%',
      edge: '762,482 794,456 830,416 854,380',
      spines: 3,
      rays: 11,
      spineShare: 9,
      rounding: 8,
      colors: '#dde2e0 #98a4a4'
    },
    {
      base: '378,94% 416,96%',
      edge: '472,504 490,472 470,436',
      spines: 1,
      rays: 5,
      rounding: 8,
      colors: '#f0f1ec #c0c8c6'
    },
    {
      base: '330,332 328,360',
      edge: '464,360 438,384 398,394 360,384',
      rays: 16,
      colors: '#c8cec8 #9ca8a0',
      opacity: 0.85
    }
  ],
  marks: [
    {
      kind: 'stripes',
      levels: [28],
      span: [306, 990],
      width: [3, 9, 8.5, 6.5, 2],
      color: '#161c1e',
      opacity: 0.78,
      blur: 0.9,
      roughness: 1.3,
      layer: 'surface'
    },
    {
      kind: 'stripes',
      levels: [8, 17.5],
      span: [280, 900],
      width: [2, 7, 7, 6, 2],
      color: '#161c1e',
      opacity: 0.75,
      blur: 0.9,
      roughness: 1.2,
      layer: 'surface'
    },
    {
      kind: 'stripes',
      levels: [39, 50],
      span: [340, 990],
      width: [5, 9, 8.5, 6.5, 2],
      color: '#161c1e',
      opacity: 0.78,
      blur: 0.9,
      roughness: 1.3,
      layer: 'surface'
    },
    {
      kind: 'stripes',
      levels: [61],
      span: [340, 960],
      width: [4, 8.5, 8, 6, 2],
      color: '#161c1e',
      opacity: 0.74,
      blur: 0.9,
      roughness: 1.3,
      layer: 'surface'
    },
    {
      kind: 'stripes',
      levels: [72],
      span: [380, 820],
      width: [2, 7, 7, 2],
      color: '#161c1e',
      opacity: 0.6,
      blur: 0.9,
      roughness: 1.3,
      layer: 'surface'
    }
  ]
} satisfies FishDrawing
