import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '76,322 86,300 146,254 240,204 350,174 480,168 620,190 756,232 860,268 922,276 994,266',
    ventral: '56,338 62,366 122,416 230,462 366,486 510,486 650,458 776,412 866,380 926,372 994,382',
    colors: '0:#2f2220 20:#45302b 50:#5e4239 78:#785c50 96:#968074',
    lineColor: '#150c0a',
    sheen: 0.3,
    grain: 1.6,
    volume: 1.1
  },
  scales: { size: 10, strength: 0.8 },
  head: {
    eyes: [{ center: '170,272', radius: 14, iris: '#b08a4a' }],
    mouth: {
      line: '76,322 130,346 208,396',
      lowerLine: '56,338 120,362 208,396',
      lips: 15,
      maxilla: 36,
      lipColor: '#6e5449',
      teeth: [{ jaw: 'both', count: 11, length: 4, span: [18, 72] }]
    },
    gillCover: '300,212 362,246 416,296! 386,354 332,424 238,462',
    preopercle: '258,238 288,310 296,382 246,428',
    nostrils: '128,286 141,280'
  },
  caudal: {
    edge: '1140,208 1142,266 1142,324 1142,382 1140,440',
    rays: 17,
    rounding: 7,
    colors: '#60463d #57423c #4a3b3a'
  },
  fins: [
    {
      base: '350,0% 386,0%',
      edge: '372,122! 404,152',
      spines: 1,
      rays: 2,
      rounding: 1,
      rayStrength: 0.2,
      spineWidth: 4.6,
      colors: '#4e3832 #57423c'
    },
    {
      base: '374,0% 856,0%',
      edge: '436,28! 462,68 510,94 576,114 646,134 712,124 800,140 876,184 896,244',
      spines: 9,
      rays: 14,
      spineShare: 55,
      notch: 0.36,
      spineWidth: 5,
      rounding: 20,
      colors: '#4e3832 #5c453e #4a3b3a'
    },
    {
      base: '716,100% 834,100%',
      edge: '736,472 798,514 866,504 898,458 878,412',
      spines: 3,
      notch: 0.2,
      spineWidth: 4.4,
      rays: 9,
      spineShare: 22,
      rounding: 18,
      colors: '#73584c #57423c #453636'
    },
    {
      base: '362,94% 408,96%',
      edge: '482,564 524,544 504,496',
      spines: 1,
      rays: 5,
      rounding: 16,
      colors: '#80665a #453636'
    },
    {
      base: '390,356 378,404',
      edge: '516,340 552,384 526,438 452,450',
      rays: 18,
      rounding: 26,
      opacity: 0.95,
      colors: '#6c5045 #553e37 #40302e'
    }
  ],
  lateralLine: { points: '376,22% 490,20% 670,29% 840,46% 988,50%', opacity: 0.2 },
  marks: [
    { kind: 'mottling', size: 50, coverage: 0.4, color: '#26150f', opacity: 0.2, blur: 8 },
    { kind: 'mottling', size: 28, coverage: 0.25, color: '#a57c68', opacity: 0.13, blur: 5 },
    {
      kind: 'stroke',
      layer: 'surface',
      points: ['364,279 386,273', '374,294 408,296', '370,310 391,316'],
      width: [5, 3.5, 0.5],
      color: '#f0e6d2',
      opacity: 0.26,
      ring: { color: '#150c0a', width: 0.5, opacity: 0.22 }
    }
  ]
} satisfies FishDrawing
