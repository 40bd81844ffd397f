import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '62,288 72,268 122,228 206,188 320,160 450,148 570,158 700,196 810,242 885,264 950,258',
    ventral: '60,296 70,318 116,368 200,422 320,464 450,478 580,462 700,416 810,362 885,338 950,344',
    colors: '0:#365a60 12:#5c8278 26:#a8b484 44:#d8d4a8 64:#e8e6d4 88:#f4f3ea',
    lineColor: '#26342e',
    sheen: 1,
    iridescence: ['#a8d0a0', '#ecd880', '#e8d8e0']
  },
  scales: { size: 21, strength: 0.95 },
  head: {
    eyes: [{ center: '138,262', radius: 18, iris: '#dfd2a0' }],
    mouth: { line: '62,288 98,308 134,334 166,346', lowerLine: '60,296 96,314 132,338 166,346', lips: 5, maxilla: 26 },
    gillCover: '258,198 308,226 342,288 334,356 292,410 222,429',
    preopercle: '212,220 232,290 236,360 186,390',
    nostrils: '90,268 99,263'
  },
  caudal: {
    edge: '1140,144 1092,224 1034,302 1094,382 1148,464',
    front: '1030,202',
    rear: '1032,402',
    rays: 22,
    rounding: 5,
    colors: '#b0b484 #ccbc5c #bca848',
    margins: [{ color: '#4a4c30', width: 8, opacity: 0.6 }]
  },
  fins: [
    {
      base: '484,0% 648,0%',
      edge: '540,52 574,98 626,140 678,172',
      rays: 19,
      rounding: 7,
      colors: '#8ca070 #c8bc60',
      margins: [{ color: '#4a4c30', width: 6, opacity: 0.4 }]
    },
    {
      base: '714,100% 858,100%',
      edge: '760,452 788,416 836,382 882,358',
      rays: 21,
      rounding: 6,
      colors: '#e8e4c0 #d8c468'
    },
    { base: '496,96% 528,97%', edge: '562,522 576,502 564,478', rays: 7, colors: '#f0eed8 #dcd08c' },
    { base: '318,390 308,414', edge: '480,436 428,448 356,440', rays: 15, rounding: 5, colors: '#e6e0b8 #d4c070' }
  ],
  marks: [
    {
      kind: 'stroke',
      points: [
        '250,270 268,330 262,384',
        '254,268 284,326 282,372',
        '258,266 298,316 302,354',
        '262,262 308,300 318,332'
      ],
      width: [0, 1.6, 0.6],
      color: '#5c5c34',
      opacity: 0.3,
      layer: 'surface'
    },
    {
      kind: 'spot',
      points: '372,238',
      radius: 19,
      stretch: 0.9,
      color: '#14181a',
      opacity: 0.9,
      blur: 2.2,
      roughness: 2.4,
      layer: 'surface'
    },
    {
      kind: 'spot',
      points: '430,236 472,244 524,238 566,252 622,254 660,268',
      radius: 7,
      color: '#20282a',
      opacity: 0.72,
      blur: 1.5,
      roughness: 1.2,
      layer: 'surface'
    },
    {
      kind: 'spot',
      points: '420,280 458,274 502,284 550,286 596,292 452,208 508,208 560,214',
      radius: 5,
      color: '#20282a',
      opacity: 0.52,
      blur: 1.4,
      roughness: 1,
      layer: 'surface'
    },
    {
      kind: 'fringe',
      points: '270,98.5% 690,98.5%',
      count: 30,
      length: -8.5,
      width: 17,
      slant: 10,
      color: '#c4c8c0',
      ring: { color: '#26342e', width: 0.6, opacity: 0.65 },
      layer: 'behind'
    },
    {
      kind: 'fringe',
      points: '270,100% 690,100%',
      count: 30,
      length: 15,
      width: 2.2,
      slant: -11,
      color: '#26342e',
      opacity: 0.35,
      layer: 'surface'
    }
  ]
} satisfies FishDrawing
