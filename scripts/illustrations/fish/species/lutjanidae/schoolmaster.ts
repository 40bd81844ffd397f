import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '60,324 70,310 130,275 204,220 290,168 400,142 520,146 660,184 790,240 876,260 966,248',
    ventral: '64,337 76,350 146,384 250,424 380,450 520,452 650,426 780,378 876,354 966,364',
    colors: '0:#655a38 16:#8f7c4c 38:#bca074 60:#dcbe98 80:#eed6be 96:#f8eee2',
    lineColor: '#3e2e14',
    sheen: 0.55,
    iridescence: ['#e0c468', '#ecb498']
  },
  scales: { size: 24, edgeColor: '#8a6428' },
  head: {
    eyes: [{ center: '218,260', radius: 21, iris: '#e4b43c' }],
    mouth: {
      line: '60,324 122,333 194,352',
      lowerLine: '64,337 124,342 194,352',
      lips: 9,
      maxilla: 19,
      lipColor: '#cdb89e',
      teeth: [
        { jaw: 'both', count: 7, length: 4, span: [24, 74] },
        { jaw: 'upper', count: 1, length: 14, span: [12, 14] }
      ]
    },
    gillCover: '312,202 352,240 390,286! 368,332 322,388 248,423',
    preopercle: '286,232 304,294 294,352 230,386',
    nostrils: '152,282 166,273'
  },
  caudal: {
    edge: '1132,176 1118,240 1096,306 1116,372 1128,436',
    rays: 18,
    rounding: 13,
    colors: '#e0b030 #f4c418 #f6cc22',
    rayColor: '#dca818'
  },
  fins: [
    {
      base: '376,0% 816,0%',
      edge: '392,114 448,72 526,74 610,104 678,134 758,120 832,156 864,206 844,240',
      spines: 10,
      rays: 14,
      spineShare: 52,
      colors: '#b4963c #e8bc24 #f8cc1c'
    },
    {
      base: '682,100% 800,100%',
      edge: '700,456 752,496 812,494 842,450 830,394',
      spines: 3,
      rays: 8,
      spineShare: 28,
      rounding: 22,
      colors: '#eccc60 #f6c418'
    },
    {
      base: '392,94% 436,96%',
      edge: '520,532 514,494 502,460',
      front: '440,492',
      spines: 1,
      rays: 5,
      rounding: 5,
      colors: '#f2d878 #f6c418'
    },
    {
      base: '376,332 374,366',
      edge: '622,370 550,394 478,406 418,398',
      front: '494,334',
      rays: 16,
      rounding: 5,
      opacity: 0.9,
      colors: '#eac456 #f6c41c'
    }
  ],
  lateralLine: { points: '346,25% 490,23% 660,30% 810,46% 960,50%' },
  marks: [
    {
      kind: 'bars',
      x: [384, 446, 508, 570, 632, 694, 754, 812],
      levels: [-2, 68],
      width: [13, 16, 13, 2],
      slant: 4,
      bend: 4,
      color: '#fbf2dc',
      opacity: 0.6,
      blur: 2.5,
      roughness: 1.5
    },
    { kind: 'shape', points: '56,320 200,214 300,172 290,240 170,300', color: '#6a5e4c', opacity: 0.4, blur: 14 },
    {
      kind: 'stroke',
      points: '122,308 170,299 216,296 262,296',
      width: [2, 5.5, 5.5, 4],
      wave: [1, 60],
      color: '#4a9cd8',
      opacity: 0.9,
      blur: 0.6,
      layer: 'surface'
    },
    {
      kind: 'stroke',
      points: '272,297 310,300 356,298',
      width: 4.5,
      dash: [11, 10],
      color: '#4a9cd8',
      opacity: 0.85,
      blur: 0.6,
      layer: 'surface'
    },
    { kind: 'shape', points: '860,240 990,230 990,380 860,370', color: '#eebc28', opacity: 0.6, blur: 24 }
  ]
} satisfies FishDrawing
