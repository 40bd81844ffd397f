import type { Fin, FishDrawing } from '../../types'

/** `base`, `front`, `edge`, `rear` and band count of each pectoral ray. Separate fins stagger the bands. */
const PECTORAL_RAYS = [
  ['368,392 362,400', '414,470', '440,566 436,566', '396,476'],
  ['371,386 365,396', '446,462', '498,568 494,570', '426,472'],
  ['374,380 368,391', '476,450', '558,560 555,563', '458,466'],
  ['377,374 371,386', '502,432', '614,540 611,544', '488,452'],
  ['380,367 374,380', '524,410', '660,508 658,512', '512,432'],
  ['383,360 377,374', '540,386', '692,466 690,470', '532,408'],
  ['386,353 381,367', '548,360', '708,418 707,422', '544,383'],
  ['388,346 384,360', '546,334', '704,366 704,370', '546,357']
] as const

const pectoralRays = PECTORAL_RAYS.map(([base, front, edge, rear]): Fin => ({
  base,
  front,
  edge,
  rear,
  rays: 2,
  rounding: 2,
  opacity: 1,
  colors: '#b87850 #e6ccb0 #f6f0e6',
  leadingEdge: { color: '#f8f0e2', width: 2.4, opacity: 0.9 },
  bands: { count: 6, width: 15, color: '#7a3216', opacity: 0.88, blur: 2.2 }
}))

export default {
  body: {
    dorsal: '150,338 160,322 196,298 226,266 258,254 296,250 360,222 450,208 560,216 680,248 780,288 840,302 896,298',
    ventral: '144,352 158,374 214,404 300,430 410,444 530,440 650,420 760,386 836,368 896,372',
    colors: '0:#e6d0b8 30:#f4e6d2 70:#f8eee2 100:#f4e6da',
    lineColor: '#36160c',
    sheen: 0.2,
    grain: 0.5,
    tailBlend: 36
  },
  head: {
    eyes: [{ center: '246,290', radius: 17, iris: '#a86434' }],
    mouth: {
      line: '150,338 186,350 230,376',
      lowerLine: '144,352 184,361 230,376',
      lips: 8,
      lipColor: '#d4a48c',
      maxilla: 16
    },
    gillCover: '334,258 368,286 388,320 368,372 306,424',
    preopercle: '298,290 316,340 302,380 262,402',
    nostrils: '204,308'
  },
  caudal: {
    edge: '1026,250 1062,286 1074,336 1062,386 1026,420',
    rays: 14,
    rounding: 16,
    colors: '#ccac88 #dccab0 #dcd2c2',
    bands: { count: 5, color: '#30140e', width: 7, opacity: 0.88, isDotted: true }
  },
  fins: [
    {
      base: '676,0% 808,0%',
      edge: '776,146 832,158 876,204 880,250 850,286',
      front: '722,190',
      rays: 11,
      rounding: 12,
      colors: '#ccac88 #dccab0 #dcd2c2',
      bands: { count: 4, color: '#30140e', width: 7, opacity: 0.88, isDotted: true }
    },
    {
      base: '346,0% 664,0%',
      edge: '336,90 410,44 510,30 620,46 706,88 744,160',
      spines: 13,
      notch: 0.9,
      spineWidth: 7,
      rayColor: '#f4e6d4',
      colors: '#a86844 #e4ccb0 #f4ece0',
      bands: { count: 4, width: 22, color: '#682812', opacity: 0.95, blur: 2 }
    },
    {
      base: '684,100% 780,100%',
      edge: '738,490 798,508 842,480 848,436 816,394',
      rays: 9,
      colors: '#ccac88 #dccab0 #dcd2c2',
      bands: { count: 4, color: '#30140e', width: 7, opacity: 0.88, isDotted: true }
    },
    {
      base: '316,96% 366,98%',
      edge: '330,540 374,556 416,526 424,474',
      spines: 1,
      rays: 6,
      colors: '#844020 #4c2214 #6a3420',
      bands: { count: 4, color: '#f4e8d8', width: 6, opacity: 0.85, isDotted: true }
    },
    {
      base: '388,348 364,398',
      edge: '570,350 566,420 512,480 420,508',
      rays: 12,
      opacity: 0.95,
      colors: '#8a4a2a #5c2c18 #7c4a30'
    },
    ...pectoralRays
  ],
  marks: [
    {
      kind: 'bars',
      x: [396, 470, 546, 622, 694, 758, 816, 866],
      levels: [-2, 102],
      width: [32, 36, 30, 22],
      bend: 10,
      slant: -14,
      color: '#8a3616',
      opacity: 0.96,
      blur: 0.9,
      roughness: 1.6,
      ring: { color: '#34120a', width: 2, opacity: 0.8 }
    },
    {
      kind: 'bars',
      x: [426, 440, 501, 515, 577, 591, 652, 665, 726, 787, 841],
      levels: [-2, 102],
      width: [6, 7, 6, 4],
      bend: 10,
      slant: -14,
      color: '#7c3418',
      opacity: 0.92,
      blur: 0.7,
      roughness: 1.2
    },
    {
      kind: 'stroke',
      points: ['244,250 246,292 266,350 292,424', '290,244 296,290 326,350 336,436', '340,222 346,280 366,340 362,440'],
      width: [17, 21, 17, 10],
      color: '#823216',
      opacity: 0.95,
      blur: 0.9,
      roughness: 1.5,
      ring: { color: '#34120a', width: 1.4, opacity: 0.7 }
    },
    {
      kind: 'stroke',
      points: [
        '170,310 180,340 176,390',
        '192,296 204,340 204,404',
        '214,274 222,326 240,370 246,416',
        '228,300 246,356 268,420',
        '268,248 274,300 296,356 314,432',
        '316,236 322,286 346,346 350,438',
        '364,216 368,270 382,320'
      ],
      width: [7, 9, 8, 5],
      color: '#964624',
      opacity: 0.92,
      blur: 0.8,
      roughness: 1.2
    },
    { kind: 'ridge', points: '232,322 270,330 312,338', width: 5, color: '#c8a080', opacity: 0.5 },
    {
      kind: 'stroke',
      points: '246,268 234,232 226,204 232,172',
      width: [15, 9, 12, 2],
      color: '#70301a',
      roughness: 2,
      layer: 'behind'
    },
    {
      kind: 'spot',
      points: '237,241 229,217 226,194',
      radius: 2.6,
      stretch: 1.9,
      angle: -15,
      color: '#f4e6d4',
      blur: 0.8,
      layer: 'front'
    },
    {
      kind: 'stroke',
      points: ['168,324 162,314 161,304', '200,390 201,404 207,414', '244,406 248,420 256,430'],
      width: [10, 6, 1],
      color: '#a86844',
      roughness: 1,
      ring: { color: '#6c2c18', width: 0.8 },
      layer: 'behind'
    }
  ]
} satisfies FishDrawing
