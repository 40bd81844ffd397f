import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '40,306 50,296 120,269 220,240 340,220 450,217 590,233 730,261 850,282 905,284 948,270',
    ventral: '40,306 52,316 122,335 220,363 340,383 470,388 610,374 740,349 850,328 905,325 946,334',
    colors: '0:#4d585f 28:#717c81 62:#939c9e 100:#b0b6b5',
    lineColor: '#1f2428',
    sheen: 0.32,
    iridescence: ['#a8977c'],
    grain: 0.7,
    tailBlend: 40
  },
  head: {
    eyes: [{ center: '130,296', radius: 7.5, iris: '#aaa780', hasSlitPupil: true }],
    mouth: { line: '122,335 152,331 190,339', lips: 0 },
    gillSlits: { first: '250,292 254,319 251,346', last: '314,295 318,317 317,337' }
  },
  caudal: {
    kind: 'fleshy',
    edge: '1160,126 1150,160 1122,188! 1114,183! 1062,252 1018,310 1024,366 1040,430',
    front: '1050,192',
    rear: '986,380',
    colors: '#7f898d #717c81 #5a656b',
    margins: [{ color: '#1a1e22', width: 4, opacity: 0.6 }],
    marks: [{ kind: 'spot', points: '1040,430', radius: 42, color: '#101316', blur: 4 }]
  },
  fins: [
    {
      kind: 'fleshy',
      base: '302,358 376,361',
      edge: '351,463 358,434 366,404 373,384 378,376',
      front: '312,393 326,427 338,449',
      rounding: 7,
      colors: '#879094 #949c9f',
      layer: 'behind',
      tip: { color: '#101316', width: 24, blur: 3 }
    },
    {
      kind: 'fleshy',
      base: '394,0% 518,0%',
      edge: '516,89 511,139 516,176 534,205 562,220',
      front: '430,173 462,131 489,105',
      rounding: 5,
      colors: '#525d64 #616c72 #5a656b',
      tip: { color: '#101316', width: 22, blur: 3 }
    },
    {
      kind: 'fleshy',
      base: '784,0% 830,0%',
      edge: '820,243 826,260 840,270 870,277',
      front: '803,254',
      rounding: 3,
      colors: '#525d64 #616c72 #5a656b',
      tip: { color: '#101316', width: 16, blur: 3 }
    },
    {
      kind: 'fleshy',
      base: '780,100% 826,100%',
      edge: '830,378 822,361 824,349 836,339 858,334',
      front: '806,365',
      rounding: 3,
      colors: '#eeeeea #f3f2ec #e6e7e3'
    },
    {
      kind: 'fleshy',
      base: '624,100% 684,100%',
      edge: '676,412 680,393 687,379 699,367 714,361',
      front: '652,397',
      rounding: 5,
      colors: '#c8cbc9 #939c9e #717c81',
      tip: { color: '#101316', width: 17, blur: 3 }
    },
    {
      kind: 'fleshy',
      base: '308,350 382,353',
      edge: '452,512 433,468 421,424 422,395 430,384',
      front: '343,405 384,458 419,491',
      rounding: 7,
      colors: '#939c9e #717c81 #586369',
      tip: { color: '#101316', width: 42, blur: 3 }
    }
  ],
  marks: [
    {
      kind: 'shape',
      points:
        '30,50% 100,62% 150,66% 230,66% 316,70% 420,76% 540,84% 640,88% 690,74% 760,66% 880,68% 950,84% 950,125%! 30.0,125%!',
      color: '#f3f2ec',
      blur: 4
    },
    {
      kind: 'stroke',
      points: '430,56% 540,60% 630,67% 710,80%',
      width: [0, 15, 20, 24],
      color: '#f3f2ec',
      opacity: 0.95,
      blur: 3.5
    },
    {
      kind: 'stroke',
      points: '346,42% 560,40% 760,42% 900,46%',
      width: [0, 9, 5, 0],
      color: '#1f2428',
      opacity: 0.13,
      blur: 3
    },
    {
      kind: 'mottling',
      size: 46,
      coverage: 0.4,
      stretch: 2.2,
      region: '250,0% 930,0% 930,55% 250,55%',
      color: '#1f2428',
      opacity: 0.06,
      blur: 6
    },
    { kind: 'stroke', points: '236,276 283,278 356,290', width: [0, 12, 0], color: '#1f2428', opacity: 0.12, blur: 5 },
    { kind: 'spot', points: '172,304', radius: 18, stretch: 2, angle: 12, color: '#ffffff', opacity: 0.14, blur: 8 },
    { kind: 'stroke', points: '100,290 130,280 174,282', width: [0, 7, 0], color: '#1f2428', opacity: 0.22, blur: 3 },
    { kind: 'stroke', points: '194,313 210,335 202,357', width: [0, 8, 0], color: '#1f2428', opacity: 0.14, blur: 3.5 },
    {
      kind: 'spots',
      count: 34,
      radius: [0.5, 0.9],
      gap: 3,
      region: '50,35% 118,35% 118,85% 50,85%',
      color: '#1f2428',
      opacity: 0.3
    },
    {
      kind: 'stroke',
      points: '81,312 87,313 93,317',
      width: [1, 3, 1],
      color: '#1f2428',
      opacity: 0.7,
      layer: 'surface'
    },
    {
      kind: 'stroke',
      points: '124,339 154,335 192,343',
      width: [5, 7, 0],
      color: '#1f2428',
      opacity: 0.22,
      blur: 2.5,
      layer: 'surface'
    },
    {
      kind: 'stroke',
      points: '182,331 190,335 194,342',
      width: [0.4, 1.6, 0.4],
      color: '#1f2428',
      opacity: 0.6,
      layer: 'surface'
    },
    {
      kind: 'stroke',
      points: [
        '338,449 351,463! 358,434',
        '489,105 516,89! 511,139',
        '803,254 820,243! 826,260',
        '652,397 676,412! 680,393',
        '419,491 452,512! 433,468',
        '1002,395 1040,430! 1027,379'
      ],
      width: [0, 2, 0],
      color: '#d5ebf2',
      opacity: 0.6,
      layer: 'behind'
    }
  ]
} satisfies FishDrawing
