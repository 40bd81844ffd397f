import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '70,312 84,298 150,273 230,238 320,208 420,194 530,200 660,220 790,252 890,272 945,273 1000,264',
    ventral: '54,316 51,326 64,338 122,360 220,384 350,400 490,406 630,398 750,376 860,352 935,346 1000,356',
    colors: '0:#4e5238 13:#7c7e56 28:#b2b28c 46:#d8d9c8 68:#eceeea 90:#fbfbf6',
    lineColor: '#282a1a',
    sheen: 0.9,
    iridescence: ['#d8cc78', '#c8dcd8']
  },
  scales: { size: 15 },
  head: {
    eyes: [{ center: '166,292', radius: 15, iris: '#e0c860' }],
    mouth: { line: '70,312 120,322 182,340', lowerLine: '54,316 112,327 182,340', lips: 7, maxilla: 19 },
    gillCover: '278,244 320,264 356,298 334,334 290,370 220,381',
    preopercle: '242,260 260,304 256,344 200,362',
    nostrils: '126,298 137,294'
  },
  caudal: {
    edge: '1154,190 1120,252 1080,310 1118,368 1150,428',
    rays: 17,
    rounding: 7,
    colors: '#a4a484 #b4aa64 #a0964c',
    margins: [{ color: '#3c3c28', width: 9, opacity: 0.55 }],
    marks: [
      { kind: 'shape', points: '1010,340 1080,336 1140,430 1060,400', color: '#e6c62c', opacity: 0.55, blur: 10 },
      {
        kind: 'stroke',
        points: '940,309 1000,310 1072,310',
        width: [7, 6.5, 3],
        color: '#111210',
        opacity: 0.92,
        blur: 0.6
      }
    ]
  },
  fins: [
    {
      base: '412,0% 556,0%',
      edge: '432,152 480,76 514,104 552,158 576,202',
      spines: 8,
      notch: 0.18,
      spineWidth: 4.6,
      colors: '#86865c #b8b070'
    },
    {
      base: '612,0% 756,0%',
      edge: '682,108 716,144 756,196 790,236',
      spines: 1,
      rays: 10,
      rounding: 7,
      colors: '#8a8a5c #bcb068',
      margins: [{ color: '#44442c', width: 7, opacity: 0.4 }]
    },
    {
      base: '708,100% 792,100%',
      edge: '786,492 808,456 822,414 830,378',
      spines: 3,
      spineWidth: 6,
      rays: 6,
      spineShare: 11,
      rounding: 7,
      colors: '#e6e4c8 #cdb84c'
    },
    {
      base: '384,94% 424,96%',
      edge: '476,498 502,464 482,416',
      spines: 1,
      rays: 5,
      rounding: 8,
      colors: '#f2e69c #eac21e'
    },
    {
      base: '338,330 334,354',
      edge: '468,346 444,370 406,384 366,378',
      rays: 15,
      colors: '#dcd8ac #d4c060',
      opacity: 0.85
    }
  ],
  marks: [
    {
      kind: 'stroke',
      points: '318,262 390,254 480,259 600,279 720,298 850,308 1000,310',
      width: [4, 8, 9, 8.5, 7],
      color: '#111210',
      opacity: 0.94,
      blur: 0.6,
      layer: 'surface'
    }
  ]
} satisfies FishDrawing
