import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '60,342 66,320 108,278 180,230 270,192 370,178 490,188 630,218 770,258 880,282 930,283 990,274',
    ventral: '60,342 69,357! 78,368 120,388 210,410 340,426 480,428 620,414 740,390 840,362 915,356 990,366',
    colors: '0:#66665a 14:#96927c 32:#c2bdac 52:#dfd8d0 72:#f0eae2 90:#f7f0da',
    lineColor: '#332c1c',
    sheen: 0.8,
    iridescence: ['#c9c78a', '#e2b4c4', '#f0d8b0']
  },
  scales: { size: 14, strength: 0.9 },
  head: {
    eyes: [{ center: '152,296', radius: 19, iris: '#d9c488' }],
    mouth: { line: '68,356 100,354 144,364', lips: 7, maxilla: 14 },
    gillCover: '260,240 300,260 336,296 322,340 280,384 216,409',
    preopercle: '226,262 242,314 236,358 176,382',
    nostrils: '102,308 115,302'
  },
  caudal: {
    edge: '1100,228 1122,274 1148,326 1126,370 1100,410',
    rays: 17,
    rounding: 16,
    colors: '#aaa080 #a39a78 #7c7660',
    margins: [{ color: '#4c483c', width: 10, opacity: 0.4 }]
  },
  fins: [
    {
      base: '338,0% 516,0%',
      edge: '356,136 400,62 436,80 488,142 534,190',
      spines: 10,
      notch: 0.16,
      spineWidth: 2.8,
      colors: '#94896a #bdb492',
      margins: [{ color: '#4c4434', width: 12, opacity: 0.45 }],
      marks: [{ kind: 'spots', count: 16, radius: [2.5, 3.5], color: '#5c4524', opacity: 0.55, blur: 0.9 }]
    },
    {
      base: '526,0% 868,0%',
      edge: '560,142 640,154 770,192 868,226 902,268',
      spines: 1,
      rays: 28,
      colors: '#9c9270 #c4bb98',
      bands: { count: 2, width: 6, color: '#5c4524', opacity: 0.65, isDotted: true }
    },
    {
      base: '712,100% 786,100%',
      edge: '772,484 806,470 826,426 822,388',
      spines: 2,
      rays: 8,
      spineShare: 7,
      colors: '#f1e8c8 #e0bd58'
    },
    {
      base: '352,94% 392,96%',
      edge: '462,506 460,470 446,436',
      spines: 1,
      rays: 5,
      rounding: 6,
      colors: '#f4ebcc #e3bd52'
    },
    {
      base: '332,334 332,364',
      edge: '528,372 480,392 420,402 366,392',
      rays: 17,
      rounding: 6,
      colors: '#cbbd90 #d3bb6c',
      opacity: 0.85
    }
  ],
  lateralLine: { points: '300,27% 430,26% 600,34% 780,49% 990,50%', opacity: 0.3 },
  marks: [
    {
      kind: 'bars',
      x: [372, 404, 436, 468, 500, 532, 564, 596, 628, 660, 692, 724, 756, 788, 820, 852],
      levels: [24, 62],
      slant: -36,
      width: [6, 9, 7, 1],
      wave: [2.6, 44],
      color: '#735826',
      opacity: 0.72,
      blur: 1.3,
      roughness: 1.4
    },
    {
      kind: 'bars',
      x: [
        346, 372, 398, 424, 450, 476, 502, 528, 554, 580, 606, 632, 658, 684, 710, 736, 762, 788, 814, 840, 866, 892,
        918
      ],
      levels: [3, 25],
      slant: -38,
      width: 6,
      dash: [8, 5],
      color: '#4f3716',
      opacity: 0.7,
      blur: 1
    },
    { kind: 'spot', points: '336,340', radius: 13, color: '#4a3c34', opacity: 0.55, blur: 4 },
    { kind: 'spot', points: '290,300', radius: 26, color: '#c9a850', opacity: 0.3, blur: 12 },

    {
      kind: 'stroke',
      points: ['86,370 84,383', '95,375 95,388', '104,379 105,392', '114,383 116,396', '124,386 127,398'],
      width: [3.4, 1.4],
      color: '#d9cfba',
      ring: { color: '#332c1c', width: 0.7, opacity: 0.7 },
      layer: 'behind'
    }
  ]
} satisfies FishDrawing
