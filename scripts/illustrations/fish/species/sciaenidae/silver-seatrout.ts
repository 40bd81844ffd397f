import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '68,292 80,277 130,248 216,216 326,196 446,192 590,206 740,238 860,268 925,276 984,270',
    ventral: '56,308 66,326 120,362 220,396 350,414 500,416 640,402 770,374 865,348 925,342 984,348',
    colors: '0:#66747e 13:#8f9da6 27:#b4bfc6 36:#d9e0e6 62:#e9edf1 88:#fbfcfc',
    lineColor: '#27323c',
    sheen: 1,
    iridescence: ['#a8c8e8', '#cfc4ec', '#dcecf0']
  },
  scales: { size: 15 },
  head: {
    eyes: [{ center: '142,280', radius: 21, iris: '#e2e0cc', pupilSize: 0.62 }],
    mouth: {
      line: '68,292 104,308 156,338',
      lowerLine: '56,308 98,325 156,338',
      lips: 6,
      maxilla: 17,
      insideColor: '#946444',
      teeth: [
        { jaw: 'upper', count: 2, length: 15, span: [8, 19] },
        { jaw: 'lower', count: 6, length: 5, span: [16, 68] }
      ]
    },
    gillCover: '246,230 288,254 320,290 306,332 264,374 198,389',
    preopercle: '212,250 232,300 224,346 176,366',
    nostrils: '98,281 108,276'
  },
  caudal: {
    edge: '1096,232 1120,278 1152,336 1128,368 1094,390',
    rays: 17,
    rounding: 14,
    colors: '#b4bec2 #b0b8b4 #8e999c',
    margins: [{ color: '#4c565c', width: 8, opacity: 0.4 }]
  },
  fins: [
    {
      base: '350,0% 520,0%',
      edge: '364,160 410,104 452,112 504,156 538,196',
      spines: 10,
      notch: 0.14,
      spineWidth: 2.6,
      colors: '#8e9ba2 #aab4b8',
      margins: [{ color: '#38424a', width: 12, opacity: 0.55 }]
    },
    {
      base: '532,0% 878,0%',
      edge: '564,148 660,160 790,194 878,226 908,262',
      spines: 1,
      rays: 29,
      colors: '#9ca8ae #c4cccc',
      margins: [{ color: '#4c565c', width: 6, opacity: 0.45 }]
    },
    {
      base: '768,100% 826,100%',
      edge: '808,438 836,428 856,398 856,366',
      rays: 8,
      rayStrength: 1.7,
      colors: '#eef0ec #d5d8c8'
    },
    { base: '340,93% 376,95%', edge: '436,480 446,452 428,424', spines: 1, rays: 5, colors: '#f2f3ee #dcdcc4' },
    {
      base: '314,320 314,348',
      edge: '482,346 444,368 398,380 352,374',
      rays: 17,
      rounding: 7,
      colors: '#d8dee0 #c0c6b8',
      opacity: 0.85
    }
  ],
  lateralLine: { points: '288,28% 440,28% 620,38% 790,49% 984,50%', opacity: 0.35 },
  marks: [
    {
      kind: 'bars',
      x: [400, 436, 472, 508, 544, 580, 616, 652, 688, 724, 760, 796],
      levels: [6, 29],
      slant: -44,
      width: 4.5,
      dash: [5, 8],
      color: '#48545e',
      opacity: 0.48,
      blur: 1
    },
    { kind: 'spot', points: '316,323', radius: 8, color: '#38424a', opacity: 0.45, blur: 3 }
  ]
} satisfies FishDrawing
