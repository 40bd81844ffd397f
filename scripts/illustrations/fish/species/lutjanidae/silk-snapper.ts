import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '68,316 78,299 132,254 208,202 304,166 416,154 546,164 684,202 800,248 882,267 964,257',
    ventral: '66,330 78,346 140,382 240,415 376,435 516,434 656,410 782,368 882,344 964,353',
    colors: '0:#c2424e 14:#e06872 36:#f09498 58:#f6bcba 78:#f8dad6 94:#fcf0ee',
    lineColor: '#661e28',
    sheen: 0.75,
    iridescence: ['#ffa4b4', '#f0d0e4']
  },
  scales: { size: 17, edgeColor: '#c85864', strength: 0.8 },
  head: {
    eyes: [{ center: '196,256', radius: 24, iris: '#ffd60a', pupilSize: 0.46 }],
    mouth: {
      line: '68,316 112,324 166,346',
      lowerLine: '66,330 112,334 166,346',
      lips: 8,
      maxilla: 20,
      teeth: [{ jaw: 'both', count: 7, length: 4.5 }]
    },
    gillCover: '292,204 330,240 366,282! 346,326 300,380 224,410',
    preopercle: '262,228 280,290 270,342 204,376',
    nostrils: '136,272 149,263'
  },
  caudal: {
    edge: '1136,174 1110,240 1084,305 1108,370 1132,436',
    rays: 18,
    rounding: 5,
    colors: '#ec8488 #ec7c6c #e45858',
    margins: [{ color: '#40121c', width: 5, opacity: 0.8, blur: 1 }]
  },
  fins: [
    {
      base: '352,0% 822,0%',
      edge: '368,122 426,76 508,78 602,108 688,140 780,160 872,204! 846,246',
      spines: 10,
      rays: 14,
      spineShare: 54,
      rounding: 7,
      colors: '#e47078 #f2a094 #f2c080'
    },
    {
      base: '678,100% 800,100%',
      edge: '694,442 756,474 842,496! 826,436 828,378',
      spines: 3,
      rays: 8,
      spineShare: 28,
      rounding: 4,
      colors: '#f6c0b4 #f0a07c'
    },
    {
      base: '368,94% 410,96%',
      edge: '502,514 491,476 474,442',
      front: '418,474',
      spines: 1,
      rays: 5,
      rounding: 5,
      colors: '#f8d4c8 #f2b090'
    },
    {
      base: '352,324 352,357',
      edge: '628,368 540,386 462,396 398,388',
      front: '482,326',
      rays: 17,
      rounding: 4,
      opacity: 0.7,
      colors: '#f4aca0 #f4c484'
    }
  ],
  lateralLine: { points: '326,25% 480,23% 660,30% 820,46% 958,50%' },
  marks: [
    {
      kind: 'stripes',
      levels: [28, 36, 44, 52, 60, 68, 76],
      span: [366, 900],
      width: [2.5, 3.6, 3.4, 1],
      wave: [2, 40],
      rise: 3,
      color: '#eab414',
      opacity: 0.85,
      blur: 0.7
    }
  ]
} satisfies FishDrawing
