import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '62,298 84,287 150,264 240,243 360,231 500,228 650,234 800,251 920,272 980,276 1020,271',
    ventral: '42,308 62,324 140,346 250,364 400,375 560,376 700,366 830,346 930,330 1020,335',
    colors: '0:#344a54 16:#5e7c84 34:#a4b8bc 52:#d6dee0 76:#eaeeee 96:#f6f6f2',
    lineColor: '#1c282e',
    sheen: 0.95,
    iridescence: ['#84b4b4', '#ccd4e8', '#e4e8e0'],
    tailBlend: 44
  },
  scales: { size: 9, strength: 0.7 },
  head: {
    eyes: [{ center: '182,280', radius: 15, iris: '#c8c4a0' }],
    mouth: {
      line: '62,298 116,302 186,319',
      lowerLine: '42,308 110,319 186,319',
      lips: 5,
      maxilla: 13,
      teeth: [
        { jaw: 'upper', count: 3, length: 13, span: [8, 32] },
        { jaw: 'upper', count: 6, length: 8, span: [42, 84] },
        { jaw: 'lower', count: 1, length: 9, span: [12, 12] },
        { jaw: 'lower', count: 6, length: 10, span: [27, 76] }
      ]
    },
    gillCover: '276,250 308,272 320,302 300,338 250,363',
    preopercle: '240,264 256,302 248,332 214,350',
    nostrils: '142,281 150,279'
  },
  caudal: {
    edge: '1150,186 1116,244 1112,276 1098,303! 1112,330 1116,362 1148,420',
    front: '1080,228',
    rear: '1080,378',
    rays: 20,
    rounding: 5,
    colors: '0:#8498a0 40:#46545e 100:#282e38',
    tip: { color: '#f8f8f4', width: 32, blur: 3, opacity: 1 }
  },
  fins: [
    {
      base: '436,0% 504,0%',
      edge: '464,166 488,174 510,198 522,224',
      spines: 5,
      spineWidth: 2.8,
      notch: 0.18,
      colors: '#647c84 #8c9ca0'
    },
    {
      base: '748,0% 826,0%',
      edge: '804,172 812,210 828,234 852,246',
      front: '772,202',
      rays: 10,
      rounding: 5,
      colors: '#5c7078 #303a44',
      tip: { color: '#f4f4f0', width: 13, blur: 2 }
    },
    {
      base: '768,100% 842,100%',
      edge: '820,424 826,390 842,366 866,354',
      front: '790,396',
      rays: 10,
      rounding: 5,
      colors: '#98a8ac #384450',
      tip: { color: '#f4f4f0', width: 13, blur: 2 }
    },
    { base: '404,96% 432,98%', edge: '464,422 472,402 470,382', rays: 6, rounding: 5, colors: '#e4e8e4 #8c9ca0' },
    {
      base: '324,314 323,334',
      edge: '416,318 402,336 372,346 340,345',
      front: '368,308',
      rays: 13,
      rounding: 4,
      opacity: 0.88,
      colors: '#b8c4c4 #74888c'
    }
  ],
  lateralLine: { points: '308,30% 440,40% 600,48% 1000,50%', isSolid: true, opacity: 0.35 },
  marks: [
    {
      kind: 'bars',
      x: [346, 380, 414, 448, 482, 516, 550, 584, 618, 652, 686, 720, 754, 788, 822, 856, 890, 922],
      levels: [4, 44],
      width: [14, 15, 4],
      slant: -12,
      bend: 4,
      color: '#24343e',
      opacity: 0.55,
      blur: 2.2,
      roughness: 2
    },
    {
      kind: 'spot',
      points: '668,73% 782,66% 858,56%',
      radius: 10,
      stretch: 1.3,
      angle: -20,
      color: '#12161c',
      blur: 1,
      roughness: 3,
      layer: 'surface'
    },
    {
      kind: 'spot',
      points: '560,74% 640,62% 724,64% 812,80% 904,70% 952,46%',
      radius: 6,
      stretch: 1.15,
      color: '#12161c',
      opacity: 0.92,
      blur: 1,
      roughness: 2.5,
      layer: 'surface'
    }
  ]
} satisfies FishDrawing
