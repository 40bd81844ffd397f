import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '58,326 66,310 124,282 220,250 320,226 370,222 480,230 620,248 760,270 880,286 965,278',
    ventral: '58,326 62,335 74,340! 82,350 140,372 250,394 390,404 530,400 670,382 790,360 885,348 965,356',
    colors: '0:#464e46 18:#6a7468 38:#9ea69c 56:#d0d2ca 76:#eeede6 94:#fbf9f2',
    lineColor: '#222822',
    sheen: 0.65,
    iridescence: ['#8cb0a4', '#d0c098'],
    grain: 0.6
  },
  head: {
    eyes: [{ center: '146,301', radius: 14, iris: '#d4c488', aspect: 0.88 }],
    mouth: { line: '70,339 94,339 120,346', lips: 7 },
    gillCover: '244,274 274,298 282,330 258,364 204,383',
    nostrils: '76,316 90,310'
  },
  caudal: {
    edge: '1150,184 1098,254 1034,318 1086,374 1132,436',
    front: '1046,218',
    rear: '1040,412',
    rays: 22,
    rounding: 12,
    colors: '#929a8e #767e72 #565e58',
    margins: [{ color: '#303630', width: 8, opacity: 0.5 }]
  },
  fins: [
    {
      base: '338,0% 420,0%',
      edge: '410,92 430,120 440,170 444,218',
      front: '370,154',
      rays: 7,
      rounding: 7,
      rayStrength: 1.4,
      colors: '#747e70 #8e9486',
      margins: [{ color: '#383e38', width: 12, opacity: 0.45 }]
    },
    { kind: 'fleshy', base: '738,0% 814,0%', edge: '790,244 828,246 832,272', rounding: 12, colors: '#4a524a #3c423e' },
    {
      base: '712,100% 826,100%',
      edge: '766,450 794,426 826,394 852,370',
      rays: 18,
      rounding: 9,
      colors: '#e0e0d6 #8a9088'
    },
    { base: '524,95% 562,96%', edge: '606,464 622,438 602,408', rays: 6, colors: '#eeece2 #a4a89e' },
    {
      base: '280,350 280,374',
      edge: '428,402 392,418 340,410 306,394',
      rays: 10,
      rounding: 6,
      rayStrength: 1.4,
      colors: '#a8aea2 #5e665e',
      leadingEdge: { color: '#c4c8b8', width: 6 }
    }
  ],
  lateralLine: { points: '290,34% 440,38% 640,47% 955,50%', opacity: 0.35 },
  marks: [
    { kind: 'ridge', points: '170,16% 250,20% 334,10%', width: 5, color: '#7c867a', opacity: 0.5, layer: 'surface' },
    {
      kind: 'stroke',
      points: '334,232 366,154 410,82',
      width: [12, 9, 1.5],
      color: '#b9bcac',
      ring: { color: '#222822', width: 0.9, opacity: 0.8 },
      layer: 'behind'
    },

    {
      kind: 'stroke',
      points: '96,334 130,358 184,396 252,418',
      width: [6, 5, 3.5, 1],
      color: '#7c847a',
      ring: { color: '#222822', width: 0.6, opacity: 0.7 },
      layer: 'front'
    },
    {
      kind: 'stroke',
      points: '80,338 72,362 74,394 90,428',
      width: [5, 4, 1],
      color: '#767e74',
      ring: { color: '#222822', width: 0.6, opacity: 0.7 },
      layer: 'behind'
    },
    {
      kind: 'stroke',
      points: ['92,350 88,376 94,400', '104,354 104,382 113,406', '122,361 128,394 146,424', '136,366 148,398 172,426'],
      width: [5, 3.6, 1.2],
      color: '#e4e1d6',
      ring: { color: '#222822', width: 0.8, opacity: 0.7 },
      layer: 'behind'
    }
  ]
} satisfies FishDrawing
