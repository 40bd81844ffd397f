import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '80,318 89,303 136,262 200,202 284,154 400,132 530,140 670,182 790,244 870,272 948,264',
    ventral: '83,329 94,343 148,382 244,428 380,460 520,462 660,432 782,378 870,346 948,354',
    colors: '0:#5c6a54 15:#849684 36:#aec2c0 58:#c8d6d8 80:#e2e6e2 96:#f4f4ec',
    lineColor: '#2c3426',
    sheen: 0.75,
    iridescence: ['#b0d8d4', '#c8c8ec']
  },
  scales: { size: 15, strength: 0.75 },
  head: {
    eyes: [{ center: '196,264', radius: 24, iris: '#c8ac60', pupilSize: 0.6 }],
    mouth: {
      line: '80,318 104,322 132,334',
      lowerLine: '83,329 106,329 132,334',
      lips: 7,
      maxilla: 12,
      lipColor: '#c8c0a8',
      teeth: [{ jaw: 'both', count: 4, length: 3, span: [14, 56], isBlunt: true }]
    },
    gillCover: '280,208 312,248 330,294 318,340 282,390 222,418',
    preopercle: '252,242 268,302 258,354 200,386',
    nostrils: '144,278 155,270'
  },
  caudal: {
    edge: '1126,174 1100,240 1054,309! 1098,378 1122,442',
    rays: 18,
    rounding: 9,
    colors: '#b4bca4 #c4bc78 #a8a47c',
    margins: [{ color: '#60685c', width: 8, opacity: 0.5, blur: 3 }]
  },
  fins: [
    {
      base: '322,0% 812,0%',
      edge: '334,110 388,56 474,52 584,84 690,128 772,166 836,212 834,254',
      spines: 12,
      rays: 11,
      spineShare: 64,
      notch: 0.42,
      spineWidth: 3,
      colors: '#94a898 #c4d0c4',
      bands: { count: 2, color: '#e0bc34', width: 10, opacity: 0.7, blur: 2 }
    },
    {
      base: '634,100% 802,100%',
      edge: '648,470 690,502 758,478 820,430 828,378',
      spines: 3,
      rays: 11,
      spineShare: 26,
      colors: '#d8dcc4 #e8c43c #dcc860',
      margins: [{ color: '#9cc8e4', width: 9, opacity: 0.85, blur: 2 }]
    },
    {
      base: '362,94% 402,96%',
      edge: '486,540 479,502 466,468',
      front: '409,500',
      spines: 1,
      rays: 5,
      rounding: 5,
      colors: '#e8e8d8 #e0c858'
    },
    {
      base: '326,332 324,364',
      edge: '596,340 510,372 432,396 368,394',
      front: '458,320',
      rays: 16,
      rounding: 3,
      opacity: 0.6,
      colors: '#d8d4a4 #dcc870'
    }
  ],
  lateralLine: { points: '302,25% 350,25% 490,23% 660,30% 810,46% 942,50%' },
  marks: [
    {
      kind: 'stripes',
      levels: [13, 23, 33, 43, 53, 63, 73],
      span: [310, 930],
      width: [6, 11, 10, 3],
      color: '#74b0d8',
      opacity: 0.55,
      blur: 1.2
    },
    {
      kind: 'stripes',
      levels: [8, 18, 28, 38, 48, 58, 68, 78],
      span: [300, 940],
      width: [5, 10, 9, 1],
      color: '#d4ac28',
      opacity: 0.85,
      blur: 1.2,
      roughness: 1
    },
    {
      kind: 'stroke',
      points: [
        '112,304 170,300 240,300 320,296',
        '150,326 230,326 314,322',
        '180,352 240,352 300,348',
        '226,256 270,250 304,252'
      ],
      width: [2, 6, 6, 3],
      color: '#d8b028',
      opacity: 0.7,
      blur: 1.2
    },
    {
      kind: 'bars',
      x: [350, 456, 556, 654, 748, 836],
      levels: [-2, 74],
      width: [32, 30, 8],
      slant: 6,
      color: '#343c34',
      opacity: 0.34,
      blur: 6
    },
    {
      kind: 'spot',
      points: '348,218',
      radius: 22,
      color: '#181c1c',
      opacity: 0.84,
      blur: 4,
      roughness: 3,
      layer: 'surface'
    }
  ]
} satisfies FishDrawing
