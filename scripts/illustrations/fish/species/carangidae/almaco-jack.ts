import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '76,336 88,316 142,270 226,212 330,172 450,160 580,180 710,228 830,286 908,307 962,303',
    ventral: '76,344 94,364 156,402 260,440 400,462 530,458 660,424 790,372 900,343 962,347',
    colors: '0:#33322a 16:#55513e 36:#7c7560 56:#9d9686 78:#bcb7ae 96:#d8d4cc',
    lineColor: '#1e1c16',
    sheen: 0.62,
    iridescence: ['#a08c50', '#a89cbc', '#b8b8c0'],
    tailBlend: 34
  },
  scales: { size: 8, strength: 0.6 },
  head: {
    eyes: [{ center: '172,298', radius: 18, iris: '#c09a48' }],
    mouth: { line: '76,336 118,346 168,363', lowerLine: '76,344 118,352 168,363', lips: 7, maxilla: 27 },
    gillCover: '272,230 308,270 322,320 302,384 242,434',
    preopercle: '240,268 256,328 244,378 202,410',
    nostrils: '122,306 131,301'
  },
  caudal: {
    kind: 'sickle',
    edge: '1122,150 1072,238 1030,325 1072,412 1120,498',
    front: '1026,212',
    rear: '1026,438',
    rays: 24,
    colors: '#66624e #5a5640 #45443a'
  },
  fins: [
    {
      base: '384,0% 476,0%',
      edge: '396,148 422,132 456,140 486,160',
      spines: 7,
      spineWidth: 2.6,
      colors: '#46443a #74705c'
    },
    {
      base: '570,0% 894,0%',
      edge: '612,140 680,184 790,238 904,292',
      rays: 24,
      rounding: 4,
      colors: '#68624a #45443a'
    },
    {
      kind: 'sickle',
      base: '488,0% 612,0%',
      edge: '670,40 628,88 620,134 652,170',
      front: '532,102 594,58',
      rays: 9,
      colors: '#68624a #45443a'
    },
    { base: '690,100% 894,100%', edge: '722,440 810,390 904,358', rays: 15, rounding: 4, colors: '#847e68 #4c4a3e' },
    {
      kind: 'sickle',
      base: '618,100% 716,100%',
      edge: '756,536 728,490 724,452 744,426',
      front: '670,498',
      rays: 8,
      colors: '#847e68 #4c4a3e',
      tip: { color: '#e6e2d6', width: 20, blur: 4 }
    },
    {
      base: '334,96% 368,98%',
      edge: '430,528 432,496 420,468',
      rays: 6,
      rounding: 4,
      colors: '#9c9888 #4e4c40',
      leadingEdge: { color: '#f0eee6', width: 5 }
    },
    {
      base: '326,334 326,366',
      edge: '448,338 430,362 390,380 350,382',
      front: '384,324',
      rays: 19,
      rounding: 5,
      opacity: 0.92,
      colors: '#8c866e #58543e'
    }
  ],
  lateralLine: { points: '298,25% 400,20% 520,29% 650,47% 800,50% 944,50%', isSolid: true, opacity: 0.3 },
  marks: [
    {
      kind: 'shape',
      points: '80,320 160,236 290,166 400,186 320,250 180,310',
      color: '#98917c',
      opacity: 0.75,
      blur: 12
    },
    {
      kind: 'stroke',
      points: '192,302 330,304 520,306 740,318 920,324',
      width: [8, 24, 26, 16, 6],
      color: '#b89438',
      opacity: 0.4,
      blur: 7
    },
    {
      kind: 'stroke',
      points: '104,340 172,298 244,248 318,202 392,160',
      width: [10, 26, 30, 28, 22],
      color: '#17140e',
      opacity: 0.88,
      blur: 3
    },
    { kind: 'ridge', points: '890,50% 966,50%', width: 4, color: '#78745e', opacity: 0.5 }
  ]
} satisfies FishDrawing
