import type { FishDrawing, Mark } from '../../types'

/** Each blotch as [left x, right x, top, bottom]; top and bottom are percentages of the body depth. */
const BLOTCH_BOUNDS = [
  [322, 394, 1, 17],
  [409, 489, -2, 16],
  [506, 557, -2, 17],
  [574, 622, 3, 20],
  [638, 693, -2, 14],
  [705, 765, -2, 15],
  [782, 837, 1, 18],
  [851, 896, 3, 20],
  [912, 958, -2, 15],
  [392, 461, 23, 41],
  [479, 525, 20, 36],
  [544, 613, 19, 36],
  [625, 676, 21, 38],
  [687, 748, 18, 37],
  [759, 838, 20, 38],
  [849, 909, 19, 36],
  [921, 995, 22, 40],
  [404, 473, 44, 59],
  [492, 550, 41, 56],
  [563, 613, 40, 55],
  [628, 696, 43, 58],
  [711, 807, 40, 57],
  [825, 868, 41, 57],
  [880, 953, 44, 60],
  [520, 568, 64, 78],
  [581, 674, 62, 75],
  [691, 741, 61, 74],
  [756, 819, 63, 76],
  [831, 883, 59, 73]
] as const

export default {
  body: {
    dorsal: '72,300 84,284 152,248 254,206 366,180 490,172 630,184 766,216 872,248 932,252 1002,242',
    ventral: '54,316 62,338 130,380 242,416 374,438 516,440 658,424 786,390 882,364 936,360 1002,370',
    colors: '0:#545040 20:#7f7a66 48:#a19c88 74:#b0ad9c 96:#cbcbc0',
    lineColor: '#191813',
    sheen: 0.25,
    grain: 1.4
  },
  scales: { size: 8, strength: 0.65 },
  head: {
    eyes: [{ center: '172,264', radius: 14, iris: '#b39a58' }],
    mouth: {
      line: '72,300 128,318 206,356',
      lowerLine: '54,316 122,331 206,356',
      lips: 12,
      maxilla: 29,
      lipColor: '#807c68',
      teeth: [{ jaw: 'both', count: 8, length: 6, span: [18, 72] }]
    },
    gillCover: '294,214 346,240 390,278! 362,326 314,382 234,413',
    preopercle: '250,238 276,292 270,346 226,384',
    nostrils: '130,274 143,269'
  },
  caudal: {
    edge: '1140,198 1143,252 1144,306 1143,360 1140,414',
    rays: 17,
    rounding: 8,
    colors: '#84826f #63624f #45453e',
    margins: [
      { color: '#101218', width: 48, opacity: 0.86, blur: 7 },
      { color: '#cfd6da', width: 1.8, opacity: 0.7 }
    ],
    marks: [{ kind: 'mottling', size: 16, color: '#26231a', opacity: 0.3, blur: 2 }]
  },
  fins: [
    {
      base: '362,0% 872,0%',
      edge: '378,142 440,108 536,110 644,136 712,116 800,122 882,168 908,228',
      spines: 11,
      rays: 17,
      spineShare: 51,
      notch: 0.28,
      rounding: 22,
      colors: '#6a6856 #75725e #4c4b40',
      marks: [
        { kind: 'mottling', size: 20, color: '#26231a', opacity: 0.35, blur: 2 },
        {
          kind: 'stroke',
          points: '664,130 712,116 800,122 882,168 908,236',
          width: [20, 62, 68, 58],
          color: '#15161a',
          opacity: 0.86,
          blur: 6
        },
        {
          kind: 'stroke',
          points: '712,116 800,122 882,168 908,228',
          width: 3.6,
          color: '#cfd6da',
          opacity: 0.6,
          blur: 0.6
        }
      ]
    },
    {
      base: '698,100% 850,100%',
      edge: '722,444 784,484 858,472 902,428 890,392',
      spines: 3,
      notch: 0.2,
      spineWidth: 4.4,
      rays: 12,
      spineShare: 20,
      rounding: 18,
      colors: '#a09e8c #6c6a58 #45453e',
      margins: [
        { color: '#101218', width: 30, opacity: 0.86, blur: 6 },
        { color: '#cfd6da', width: 1.8, opacity: 0.6 }
      ]
    },
    { base: '372,94% 414,96%', edge: '478,530 516,500 498,452', spines: 1, rays: 5, colors: '#a9a796 #55544a #1d1e22' },
    {
      base: '364,320 356,362',
      edge: '490,308 522,348 498,398 428,408',
      rays: 17,
      rounding: 24,
      opacity: 0.97,
      colors: '#8c8a76 #55523f #2c2b26',
      margins: [{ color: '#ee9426', width: 5.5, opacity: 0.95, blur: 1 }]
    }
  ],
  marks: [
    { kind: 'mottling', size: 24, coverage: 0.5, color: '#4c4028', opacity: 0.26, blur: 3 },
    ...BLOTCH_BOUNDS.map(([left, right, top, bottom]): Mark => ({
      kind: 'shape',
      points: `${left},${top}%! ${right},${top}%! ${right},${bottom}%! ${left},${bottom}%!`,
      color: '#241a0e',
      opacity: 0.92 - top / 170,
      blur: 2.6,
      roughness: 5.5
    })),
    {
      kind: 'stroke',
      points: ['190,254 240,232 310,212', '192,272 260,268 350,262'],
      width: [6, 16, 12],
      wave: [2, 60],
      color: '#26231a',
      opacity: 0.5,
      blur: 2.5,
      roughness: 3
    },
    {
      kind: 'reticulation',
      region: '340,0% 1000,0% 1000,66% 380,62%',
      size: 14,
      width: 2,
      color: '#b5ac8c',
      opacity: 0.26,
      blur: 0.6
    },
    {
      kind: 'spots',
      region: '130,26% 330,18% 390,45% 390,58% 990,56% 990,94% 200,94% 214,52%',
      count: 760,
      radius: [3, 5],
      gap: 2.6,
      color: '#94651f',
      opacity: 0.76,
      blur: 0.8
    },
    {
      kind: 'stroke',
      layer: 'surface',
      points: ['338,261 360,255', '348,276 382,278', '344,292 365,298'],
      width: [5, 3.5, 0.5],
      color: '#f0e6d2',
      opacity: 0.26,
      ring: { color: '#191813', width: 0.5, opacity: 0.22 }
    }
  ]
} satisfies FishDrawing
