import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '76,318 86,296 140,246 230,190 340,154 466,146 606,168 746,218 852,260 914,270 990,260',
    ventral: '60,334 68,360 128,404 236,446 366,470 500,470 636,444 766,396 858,364 920,356 990,366',
    colors: '0:#45191a 20:#622422 50:#7e332b 78:#964a3a 96:#ac6a54',
    lineColor: '#230a09',
    sheen: 0.22,
    grain: 0.3
  },
  head: {
    eyes: [{ center: '172,260', radius: 17, iris: '#c79548' }],
    mouth: {
      line: '76,318 126,336 196,378',
      lowerLine: '60,334 118,348 196,378',
      lips: 13,
      maxilla: 30,
      teeth: [{ jaw: 'both', count: 9, length: 4, span: [18, 72] }]
    },
    gillCover: '288,196 348,228 400,278! 372,336 320,406 234,443',
    preopercle: '250,222 278,292 284,364 236,410',
    nostrils: '128,278 141,271'
  },
  caudal: {
    edge: '1144,194 1139,254 1137,313 1139,372 1144,432',
    rays: 17,
    rounding: 3,
    rayStrength: 0.45,
    colors: '#7a3129 #682824 #522022',
    marks: [{ kind: 'spots', count: 200, radius: [2, 3.2], gap: 6, color: '#f8eee6', opacity: 0.88, blur: 0.8 }]
  },
  fins: [
    {
      base: '332,0% 846,0%',
      edge: '358,112 428,64 530,68 632,112 700,112 790,132 866,178 882,238',
      spines: 11,
      rays: 15,
      spineShare: 56,
      notch: 0.36,
      rounding: 16,
      rayStrength: 0.45,
      colors: '#5e2321 #6c2a25 #522022',
      marks: [{ kind: 'spots', count: 300, radius: [1.9, 3.1], gap: 6.5, color: '#f8eee6', opacity: 0.86, blur: 0.8 }]
    },
    {
      base: '702,100% 822,100%',
      edge: '722,458 784,498 858,490! 882,444 866,396',
      spines: 3,
      notch: 0.2,
      spineWidth: 4.4,
      rays: 9,
      spineShare: 22,
      rayStrength: 0.45,
      colors: '#8e4436 #6c2a25 #522022',
      marks: [{ kind: 'spots', count: 120, radius: [1.7, 2.9], gap: 5, color: '#f8eee6', opacity: 0.86, blur: 0.8 }]
    },
    {
      base: '368,94% 412,96%',
      edge: '462,556 508,532 498,482',
      spines: 1,
      rays: 5,
      rounding: 16,
      colors: '#985040 #522022',
      marks: [{ kind: 'spots', count: 50, radius: [1.6, 2.6], gap: 5, color: '#f8eee6', opacity: 0.82, blur: 0.8 }]
    },
    {
      base: '374,340 364,384',
      edge: '504,326 538,366 512,416 438,428',
      rays: 18,
      rounding: 24,
      opacity: 0.98,
      colors: '#6a2824 #4a1a1a #8a5230',
      marks: [{ kind: 'spots', count: 90, radius: [1.5, 2.5], gap: 5.5, color: '#f8eee6', opacity: 0.82, blur: 0.8 }]
    }
  ],
  marks: [
    { kind: 'spots', count: 1500, radius: [2, 3.9], gap: 5, color: '#f6e8de', opacity: 0.92, blur: 0.8 },
    {
      kind: 'stroke',
      layer: 'surface',
      points: ['348,261 370,255', '358,276 392,278', '354,292 375,298'],
      width: [5, 3.5, 0.5],
      color: '#f0e6d2',
      opacity: 0.26,
      ring: { color: '#230a09', width: 0.5, opacity: 0.22 }
    }
  ]
} satisfies FishDrawing
