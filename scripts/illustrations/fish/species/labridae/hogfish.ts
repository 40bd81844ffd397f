import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '84,366 104,350 166,312 226,254 286,192 364,152 470,144 590,166 710,214 800,256 860,271 936,268',
    ventral: '88,383 108,399 180,428 280,462 400,482 530,478 650,450 760,409 850,387 936,390',
    colors: '0:#b85c44 16:#d88868 38:#e8b098 62:#f0d0c0 84:#f4e4d8 98:#f6eee4',
    lineColor: '#4a2018',
    sheen: 0.42,
    tailBlend: 44
  },
  scales: { size: 24, strength: 0.95, edgeColor: '#b8583c' },
  head: {
    eyes: [{ center: '258,274', radius: 16, iris: '#d8402c' }],
    mouth: {
      line: '84,366 136,372 200,386',
      lowerLine: '88,383 140,385 200,386',
      lips: 9,
      lipColor: '#cc9c88',
      teeth: [
        { jaw: 'both', count: 2, length: 9, span: [9, 19] },
        { jaw: 'both', count: 6, length: 5, span: [28, 70] }
      ]
    },
    gillCover: '328,242 364,282 380,330 352,396 292,463',
    preopercle: '298,290 312,352 300,398 252,428',
    nostrils: '216,296 224,290'
  },
  caudal: {
    edge: '1120,190 1050,240 1022,290 1020,330 1022,368 1050,418 1118,468',
    front: '1010,224',
    rear: '1010,434',
    rays: 16,
    rounding: 3,
    colors: '#d49c80 #e4bc94 #d8a880',
    leadingEdge: { color: '#5c2820', width: 10, blur: 3 },
    marks: [
      {
        kind: 'stroke',
        points: '1040,212 972,268 958,330 972,390 1040,446',
        width: [10, 30, 40, 30, 10],
        color: '#44201c',
        opacity: 0.88,
        blur: 4
      }
    ]
  },
  fins: [
    {
      base: '440,0% 690,0%',
      edge: '462,112 520,108 610,128 712,168',
      spines: 11,
      spineWidth: 3.4,
      notch: 0.36,
      colors: '#8c4030 #dc9c78'
    },
    {
      base: '684,0% 812,0%',
      edge: '882,106 850,164 850,220 836,256',
      front: '750,156',
      rays: 11,
      rounding: 4,
      colors: '0:#54241c 32:#c88864 100:#e4b484'
    },
    {
      base: '616,100% 796,100%',
      edge: '640,492 710,520 846,552! 822,484 812,424',
      spines: 3,
      rays: 10,
      spineShare: 24,
      notch: 0.2,
      rounding: 6,
      colors: '#c47c60 #e8bc94'
    },
    {
      base: '376,96% 412,98%',
      edge: '440,556 464,530 464,492',
      spines: 1,
      rays: 5,
      rounding: 7,
      colors: '#ecd0bc #c87858'
    },
    {
      base: '384,346 380,380',
      edge: '496,306 508,346 480,390 420,402',
      rays: 16,
      rounding: 14,
      opacity: 0.88,
      colors: '#ecc490 #f0cc58'
    }
  ],
  lateralLine: { points: '350,27% 460,22% 600,28% 740,42% 830,50% 920,50%', opacity: 0.35 },
  marks: [
    { kind: 'mottling', size: 54, coverage: 0.3, color: '#c85c3c', opacity: 0.2, blur: 5 },
    {
      kind: 'shape',
      points: '70,364 160,296 270,176 370,130 480,130 450,166 366,200 304,244 252,296 200,346 140,368',
      color: '#4c1e1c',
      opacity: 0.92,
      blur: 6
    },
    { kind: 'stripes', levels: [2], span: [440, 800], width: [30, 22, 24], color: '#6c2c22', opacity: 0.7, blur: 6 },
    {
      kind: 'spot',
      points: '786,278',
      radius: 21,
      stretch: 1.15,
      color: '#181214',
      opacity: 0.95,
      blur: 2.2,
      roughness: 2,
      layer: 'surface'
    },
    { kind: 'shape', points: '366,160 400,104 444,92 456,152', color: '#9c4c38', opacity: 0.85, layer: 'behind' },
    {
      kind: 'stroke',
      points: [
        '366,160 396,88 480,36 600,26 690,46',
        '394,154 424,98 500,60 600,56 668,76',
        '422,152 448,108 510,82 580,82 636,100'
      ],
      width: [13, 11, 7, 1],
      color: '#8c3c2c',
      ring: { color: '#4a2018', width: 0.8, opacity: 0.6 },
      layer: 'behind'
    }
  ]
} satisfies FishDrawing
