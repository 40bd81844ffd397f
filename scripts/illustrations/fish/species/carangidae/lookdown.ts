import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '232,432 250,402 276,318 298,220 320,140 356,100 430,96 530,116 630,172 730,256 790,296 852,299',
    ventral: '228,441 244,462 300,482 390,490 480,494 546,488 630,438 724,364 790,331 852,329',
    colors: '0:#62849c 12:#9cb4c4 30:#c8d4dc 54:#e0e6e8 78:#e6e8e4 96:#e8e4d0',
    lineColor: '#30404c',
    sheen: 1,
    iridescence: ['#94d0dc', '#e0cce8', '#f0e4ac'],
    volume: 0.6,
    grain: 0.5,
    tailBlend: 24
  },
  head: {
    eyes: [{ center: '334,284', radius: 19, iris: '#d8d4b4' }],
    mouth: { line: '232,432 260,438 290,453', lowerLine: '228,441 260,445 290,453', lips: 7, maxilla: 14 },
    gillCover: '388,226 418,270 428,330 406,410 350,486',
    preopercle: '372,290 376,356 356,420 318,460',
    nostrils: '298,306 304,299'
  },
  caudal: {
    kind: 'sickle',
    edge: '994,154 948,240 896,314 948,388 992,474',
    front: '910,224',
    rear: '910,404',
    rays: 22,
    colors: '#b8c4c4 #c4c498 #8c9c9c'
  },
  fins: [
    {
      base: '426,0% 512,0%',
      edge: '440,78 468,76 498,90 522,104',
      spines: 7,
      notch: 0.7,
      spineWidth: 2.4,
      colors: '#7c98ac #a4b8c4'
    },
    {
      base: '570,0% 790,0%',
      edge: '608,126 670,176 742,238 800,286',
      rays: 18,
      rounding: 4,
      colors: '#b4c4cc #8ca0b0'
    },
    {
      kind: 'sickle',
      base: '522,0% 596,0%',
      edge: '900,92 750,62 650,72 608,102 618,134',
      front: '590,64 720,44',
      rays: 5,
      colors: '#b4c4cc #6c8498',
      leadingEdge: { color: '#485c70', width: 5, blur: 2 }
    },
    {
      base: '580,100% 790,100%',
      edge: '616,480 670,434 738,380 800,342',
      rays: 15,
      rounding: 4,
      colors: '#d0d8d4 #98a8b4'
    },
    {
      kind: 'sickle',
      base: '536,100% 604,100%',
      edge: '866,520 740,544 650,532 616,502 626,472',
      front: '596,540 716,560',
      rays: 5,
      colors: '#d8dcd4 #8498a8',
      leadingEdge: { color: '#607488', width: 4, blur: 2 }
    },
    { base: '396,98% 412,98%', edge: '436,512 432,502 424,494', rays: 5, rounding: 3, colors: '#dce0dc #a0b0b8' },
    {
      kind: 'sickle',
      base: '432,314 430,342',
      edge: '664,300 584,300 510,324 456,356',
      front: '536,276',
      opacity: 0.75,
      colors: '#d4dce0 #9cb0c0'
    }
  ],
  lateralLine: { points: '406,35% 460,24% 540,22% 620,36% 680,50% 840,50%', isSolid: true, opacity: 0.4 },
  marks: [
    {
      kind: 'bars',
      x: [470, 540, 610, 676],
      levels: [10, 82],
      width: [6, 22, 6],
      bend: 10,
      color: '#a4b0a4',
      opacity: 0.22,
      blur: 7
    },
    {
      kind: 'stroke',
      points: '350,120 322,220 298,330 268,410',
      width: [4, 16, 14, 4],
      color: '#ffffff',
      opacity: 0.55,
      blur: 5,
      layer: 'surface'
    }
  ]
} satisfies FishDrawing
