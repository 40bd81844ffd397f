import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '62,330 66,300 92,248 146,202 230,176 350,168 500,178 660,206 810,246 910,270 958,272 1010,264',
    ventral: '64,342 74,364 126,396 226,422 360,434 510,428 660,406 800,374 906,350 958,348 1010,356',
    colors: '0:#3f6468 18:#5c8688 42:#94acb0 66:#d0d2cc 84:#efe8d2 98:#f4f0e2',
    lineColor: '#1e2c30',
    sheen: 0.55,
    iridescence: ['#6cb0b4', '#b8a0c8', '#f0dc90']
  },
  scales: { size: 10, strength: 0.65 },
  head: {
    eyes: [{ center: '168,238', radius: 19, iris: '#c8b46c' }],
    mouth: {
      line: '62,330 106,336 164,358',
      lowerLine: '64,342 104,345 164,358',
      lips: 13,
      maxilla: 20,
      lipColor: '#d4b8b4',
      teeth: [{ jaw: 'both', count: 7, length: 4.5 }]
    },
    gillCover: '258,200 306,232 334,282 320,336 280,390 214,419',
    preopercle: '226,226 246,290 246,354 200,392',
    nostrils: '116,258 129,251'
  },
  caudal: {
    edge: '1146,200 1132,254 1124,310 1132,366 1146,418',
    rays: 17,
    rounding: 6,
    colors: '#86a0a0 #6c7c84 #5c5c6c',
    marks: [
      {
        kind: 'stroke',
        points: [
          '1000,280 1070,258 1126,232',
          '1000,296 1070,284 1116,274',
          '1000,312 1060,312 1112,312',
          '1000,328 1070,340 1116,350',
          '1000,342 1070,364 1126,388'
        ],
        width: [4, 6, 3],
        dash: [11, 7],
        color: '#eed040',
        opacity: 0.66,
        blur: 1.3
      }
    ]
  },
  fins: [
    {
      base: '322,0% 900,0%',
      edge: '338,130 400,116 520,122 660,146 800,180 890,204 930,254',
      spines: 7,
      rays: 15,
      spineShare: 30,
      notch: 0.12,
      spineWidth: 3,
      rounding: 14,
      colors: '#6c8c88 #8c9a88 #a0a078',
      margins: [{ color: '#e4cc58', width: 6, opacity: 0.7 }],
      marks: [{ kind: 'spots', count: 70, radius: [2.6, 4.2], gap: 8, color: '#f2d43c', opacity: 0.8, blur: 0.8 }]
    },
    {
      base: '620,100% 892,100%',
      edge: '640,456 700,464 800,438 888,410 920,366',
      spines: 1,
      rays: 14,
      colors: '#e6e0cc #c8c4c4 #a4a4b8'
    },
    {
      base: '322,94% 364,96%',
      edge: '436,518 446,484 420,444',
      spines: 1,
      rays: 5,
      rounding: 8,
      colors: '#eee6cc #d6c478'
    },
    {
      base: '326,318 320,356',
      edge: '530,336! 484,366 436,388 382,388',
      rays: 17,
      rounding: 8,
      opacity: 0.9,
      colors: '#c4bca8 #b0a088 #94847c'
    }
  ],
  marks: [
    {
      kind: 'shape',
      layer: 'behind',
      points: '206,194! 232,156 272,120 302,110 308,126 292,152 284,184!',
      color: '#d4b840',
      gradient: { colors: '#4c6c68 #b8a640 #e6ca4c', axis: '256,182 290,104' },
      ring: { color: '#4a4820', width: 0.9, opacity: 0.7 }
    },
    {
      kind: 'stroke',
      layer: 'behind',
      points: '242,172 266,142 294,120',
      width: [2, 9, 3],
      color: '#f6e690',
      opacity: 0.4,
      blur: 3
    },
    {
      kind: 'shape',
      points: '70,300 110,250 200,270 290,280 280,350 170,350',
      color: '#c48c9c',
      opacity: 0.42,
      blur: 16
    },
    { kind: 'shape', points: '64,346 170,366 250,390 220,424 110,396', color: '#fbf8f0', opacity: 0.8, blur: 8 },
    {
      kind: 'spots',
      region: '300,2% 1004,2% 1004,66% 350,62% 340,34%',
      count: 700,
      radius: [2.5, 5],
      gap: 4.8,
      stretch: 1.2,
      color: '#f8d62c',
      opacity: 0.88,
      blur: 0.8,
      roughness: 1.5
    },
    {
      kind: 'spots',
      region: '170,3% 296,3% 326,40% 250,44% 206,26%',
      count: 50,
      radius: [2.2, 3.6],
      gap: 7,
      color: '#f2d43c',
      opacity: 0.8,
      blur: 0.7
    }
  ]
} satisfies FishDrawing
