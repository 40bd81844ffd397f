import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '44,304 49,294 72,283 130,266 230,244 350,230 470,230 600,244 740,268 850,285 905,286 946,273',
    ventral: '44,304 50,313 74,322 130,335 230,357 350,372 470,375 610,364 740,343 850,326 905,323 944,332',
    colors: '0:#676550 28:#8f8b72 62:#b0ab90 100:#c5c0a7',
    lineColor: '#282823',
    sheen: 0.32,
    iridescence: ['#bba56c'],
    grain: 0.7,
    tailBlend: 40
  },
  head: {
    eyes: [{ center: '132,293', radius: 8.5, iris: '#aaa780', hasSlitPupil: true }],
    mouth: { line: '128,335 154,330 186,338', lips: 0 },
    gillSlits: { first: '244,302 248,320 245,338', last: '300,305 304,318 303,329' }
  },
  caudal: {
    kind: 'fleshy',
    edge: '1160,136 1150,170 1122,196! 1114,191! 1062,256 1018,310 1022,358 1036,418',
    front: '1050,198',
    rear: '984,374',
    colors: '#9c987e #8f8b72 #75725c',
    margins: [{ color: '#1a1e22', width: 4, opacity: 0.5 }],
    marks: [{ kind: 'spot', points: '1160,136', radius: 30, color: '#101316', blur: 8, opacity: 0.6 }]
  },
  fins: [
    {
      kind: 'fleshy',
      base: '290,348 354,351',
      edge: '330,434 337,411 344,387 351,372 356,366',
      front: '297,377 308,405 319,422',
      rounding: 7,
      colors: '#9e9c88 #a6a596',
      layer: 'behind'
    },
    {
      kind: 'fleshy',
      base: '412,0% 520,0%',
      edge: '508,132 512,170 520,198 538,219 562,230',
      front: '440,196 465,163 487,143',
      rounding: 7,
      colors: '#6d6b55 #7d7a63 #75725c'
    },
    {
      kind: 'fleshy',
      base: '784,0% 832,0%',
      edge: '820,243 828,262 842,273 870,280',
      front: '803,256',
      rounding: 3,
      colors: '#6d6b55 #7d7a63 #75725c',
      tip: { color: '#101316', width: 23, blur: 3 }
    },
    {
      kind: 'fleshy',
      base: '780,100% 826,100%',
      edge: '830,371 822,351 829,340 856,332',
      front: '806,358',
      rounding: 3,
      colors: '#d2ceb6 #b0ab90 #8f8b72'
    },
    {
      kind: 'fleshy',
      base: '612,100% 668,100%',
      edge: '660,398 666,378 677,366 696,357',
      front: '638,385',
      rounding: 5,
      colors: '#d6d1ba #b0ab90 #8f8b72'
    },
    {
      kind: 'fleshy',
      base: '296,340 360,343',
      edge: '410,474 398,440 392,406 396,383 404,374',
      front: '323,385 356,429 384,456',
      rounding: 7,
      colors: '#b0ab90 #8f8b72 #73705a'
    }
  ],
  marks: [
    {
      kind: 'shape',
      points:
        '34.0,50% 102,62% 152,66% 224,66% 302,72% 392,74% 532,78% 612,76% 702,70% 880,68% 950,84% 950,125%! 34.0,125%!',
      color: '#f5f0dc',
      blur: 6
    },
    {
      kind: 'stroke',
      points: '332,42% 560,40% 760,42% 900,46%',
      width: [0, 9, 5, 0],
      color: '#282823',
      opacity: 0.13,
      blur: 3
    },
    {
      kind: 'mottling',
      size: 46,
      coverage: 0.4,
      stretch: 2.2,
      region: '244,0% 930,0% 930,55% 244,55%',
      color: '#282823',
      opacity: 0.06,
      blur: 6
    },
    { kind: 'stroke', points: '230,286 273,288 342,300', width: [0, 12, 0], color: '#282823', opacity: 0.12, blur: 5 },
    { kind: 'spot', points: '174,301', radius: 18, stretch: 2, angle: 12, color: '#ffffff', opacity: 0.14, blur: 8 },
    { kind: 'stroke', points: '102,287 132,276 176,279', width: [0, 7, 0], color: '#282823', opacity: 0.22, blur: 3 },
    { kind: 'stroke', points: '190,312 206,334 198,356', width: [0, 8, 0], color: '#282823', opacity: 0.14, blur: 3.5 },
    {
      kind: 'spots',
      count: 34,
      radius: [0.5, 0.9],
      gap: 3,
      region: '54,35% 120,35% 120,85% 54,85%',
      color: '#282823',
      opacity: 0.3
    },
    {
      kind: 'stroke',
      points: '84,311 90,312 96,316',
      width: [1, 3, 1],
      color: '#282823',
      opacity: 0.7,
      layer: 'surface'
    },
    {
      kind: 'stroke',
      points: '130,339 156,334 188,342',
      width: [5, 7, 0],
      color: '#282823',
      opacity: 0.22,
      blur: 2.5,
      layer: 'surface'
    },
    {
      kind: 'stroke',
      points: '178,330 186,334 190,341',
      width: [0.4, 1.6, 0.4],
      color: '#282823',
      opacity: 0.6,
      layer: 'surface'
    },
    {
      kind: 'spot',
      points: '54,305',
      radius: 14,
      stretch: 2,
      color: '#2c2c2a',
      opacity: 0.82,
      blur: 7,
      roughness: 3,
      layer: 'surface'
    },
    {
      kind: 'spots',
      region: '46,20% 84,25% 84,85% 46,90%',
      count: 50,
      radius: [0.6, 1.4],
      gap: 1,
      color: '#22221f',
      opacity: 0.35,
      blur: 0.5,
      layer: 'surface'
    }
  ]
} satisfies FishDrawing
