import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '62,368 66,342 100,292 160,226 240,166 340,134 450,138 580,172 710,224 830,272 905,284 985,272',
    ventral: '62,368 68,384! 78,398 124,420 220,444 350,460 490,460 620,444 730,414 830,376 905,366 985,378',
    colors: '0:#41424a 14:#6b6a6c 34:#9d9a96 56:#c3bfb8 78:#dedad2 94:#ebe7de',
    lineColor: '#1c1b20',
    sheen: 0.65,
    iridescence: ['#b89c70', '#b8a8c0']
  },
  scales: { size: 26, strength: 1.05 },
  head: {
    eyes: [{ center: '150,306', radius: 19, iris: '#c4a870' }],
    mouth: { line: '67,383 100,380 146,392', lips: 10, maxilla: 16, lipColor: '#c4b8b0' },
    gillCover: '258,228 302,256 338,306 326,360 284,414 220,442',
    preopercle: '222,256 242,320 236,380 176,410',
    nostrils: '100,326 113,317'
  },
  caudal: { edge: '1134,214 1140,268 1138,326 1140,382 1130,436', rays: 17, colors: '#77767a #5f6068 #4c4f5a' },
  fins: [
    {
      base: '338,0% 552,0%',
      edge: '350,104 408,28 452,38 520,104 572,164',
      spines: 10,
      spineWidth: 4.4,
      colors: '#55545a #7c7c82'
    },
    {
      base: '562,0% 848,0%',
      edge: '602,112 680,126 780,168 860,214 888,264',
      spines: 1,
      rays: 21,
      colors: '#5a595e #77787e',
      margins: [{ color: '#383a44', width: 10, opacity: 0.5 }]
    },
    {
      base: '704,100% 780,100%',
      edge: '768,538 806,524 828,468 820,408',
      spines: 2,
      spineWidth: 8,
      rays: 6,
      spineShare: 8,
      colors: '#9a9896 #4c4d56'
    },
    {
      base: '350,94% 396,96%',
      edge: '456,562 474,522 456,472',
      spines: 1,
      rays: 5,
      rounding: 8,
      colors: '#a8a5a0 #4f5058'
    },
    {
      base: '334,352 332,388',
      edge: '566,388 506,416 436,428 370,418',
      rays: 17,
      rounding: 6,
      colors: '#a5a19a #6a696c',
      opacity: 0.85
    }
  ],
  lateralLine: { points: '300,28% 430,26% 600,33% 780,48% 985,50%', opacity: 0.3 },
  marks: [
    {
      kind: 'bars',
      x: [318],
      levels: [-2, 66],
      slant: 48,
      bend: 10,
      width: [62, 58, 44, 14],
      color: '#1e1d24',
      opacity: 0.76,
      blur: 4.5,
      roughness: 3
    },
    {
      kind: 'bars',
      x: [466, 596],
      levels: [-2, 90],
      slant: 12,
      width: [62, 60, 50, 18],
      color: '#1e1d24',
      opacity: 0.78,
      blur: 4.5,
      roughness: 3
    },
    {
      kind: 'bars',
      x: [720, 838],
      levels: [-2, 90],
      slant: 2,
      width: [52, 50, 42, 20],
      color: '#1e1d24',
      opacity: 0.72,
      blur: 4.5,
      roughness: 3
    },
    {
      kind: 'stroke',
      points: [
        '86,398 84,408 86,414',
        '96,403 96,415 100,423',
        '103,407 102,416 103,422',
        '116,412 118,425 124,434',
        '126,416 127,426 131,431',
        '141,420 145,434 153,442',
        '151,423 153,433 158,439',
        '168,428 173,439 181,445'
      ],
      width: [6.5, 4, 1],
      color: '#9c9791',
      ring: { color: '#1c1b20', width: 0.5, opacity: 0.5 },
      layer: 'behind'
    }
  ]
} satisfies FishDrawing
