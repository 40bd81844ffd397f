import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '60,352 63,328 96,284 150,222 226,168 330,138 440,138 570,164 700,214 820,266 890,280 965,270',
    ventral: '60,352 69,366! 80,380 124,404 214,428 340,442 480,446 620,438 720,412 815,370 890,356 965,366',
    colors: '0:#5c6c78 14:#8c9aa2 32:#b9c0c0 52:#dcd9cc 72:#efe8d4 92:#f8f2dc',
    lineColor: '#28303a',
    sheen: 0.85,
    iridescence: ['#a4b8dc', '#e8d088', '#f0dcb0']
  },
  scales: { size: 13, strength: 0.9 },
  head: {
    eyes: [{ center: '140,298', radius: 21, iris: '#d8c890' }],
    mouth: { line: '69,365 94,362 126,371', lips: 7, maxilla: 12 },
    gillCover: '242,222 282,250 312,298 302,350 264,400 204,423',
    preopercle: '206,246 226,310 218,366 164,394',
    nostrils: '90,318 101,310'
  },
  caudal: {
    edge: '1140,196 1124,256 1102,318 1122,380 1138,438',
    rays: 17,
    rounding: 8,
    colors: '#aeb0a0 #b8b080 #98946c',
    margins: [{ color: '#505450', width: 8, opacity: 0.4 }]
  },
  fins: [
    {
      base: '322,0% 490,0%',
      edge: '334,108 384,32 424,42 474,98 508,144',
      spines: 10,
      notch: 0.14,
      spineWidth: 2.8,
      colors: '#8e9898 #b9b898'
    },
    {
      base: '500,0% 852,0%',
      edge: '532,96 620,110 750,164 850,222 884,266',
      spines: 1,
      rays: 31,
      colors: '#98a098 #c8c090'
    },
    {
      base: '680,100% 806,100%',
      edge: '742,514 778,480 820,432 842,384',
      spines: 2,
      rays: 12,
      spineShare: 5,
      colors: '#f0e8c8 #dcbc58'
    },
    {
      base: '332,94% 372,96%',
      edge: '434,534 448,498 430,456',
      spines: 1,
      rays: 5,
      rounding: 7,
      colors: '#f4ecd0 #e2c260'
    },
    {
      base: '308,336 306,368',
      edge: '528,344 470,384 406,404 346,396',
      rays: 18,
      rounding: 6,
      colors: '#d8cea0 #d0b860',
      opacity: 0.85
    }
  ],
  lateralLine: { points: '282,29% 430,27% 600,34% 780,48% 965,50%', opacity: 0.3 },
  marks: [
    {
      kind: 'bars',
      x: [408, 446, 484, 522, 560, 598, 636, 674, 712, 750, 788, 826, 864],
      levels: [2, 56],
      slant: -52,
      bend: -5,
      width: [9, 15, 13, 2],
      wave: [1.5, 70],
      color: '#94762c',
      opacity: 0.7,
      blur: 2.2,
      roughness: 1.6
    },
    {
      kind: 'spot',
      points: '326,256',
      radius: 19,
      stretch: 0.9,
      color: '#201c18',
      opacity: 0.88,
      blur: 2.6,
      roughness: 2.6,
      layer: 'surface'
    }
  ]
} satisfies FishDrawing
