import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '48,310 52,295 74,279 130,251 220,219 330,199 440,196 580,216 720,250 840,276 900,280 944,264',
    ventral: '48,310 54,323 74,334 106,346 200,381 330,408 470,413 610,394 740,360 845,334 900,330 942,341',
    colors: '0:#585d5e 28:#7d8281 62:#a0a39f 100:#b9bbb6',
    lineColor: '#232628',
    sheen: 0.32,
    grain: 0.7,
    tailBlend: 40
  },
  head: {
    eyes: [{ center: '104,296', radius: 5.2, iris: '#aaa780', hasSlitPupil: true }],
    mouth: {
      line: '92,341 128,337 176,352',
      lips: 0,
      teeth: [{ jaw: 'upper', count: 13, length: 4.6, span: [12, 76] }]
    },
    gillSlits: { first: '240,300 244,328 241,356', last: '308,303 312,326 311,347' }
  },
  caudal: {
    kind: 'fleshy',
    edge: '1156,122 1148,158 1120,188! 1111,183! 1062,252 1020,312 1024,368 1036,434',
    front: '1046,186',
    rear: '982,386',
    colors: '#8b8f8d #7d8281 #656a6a',
    marks: [{ kind: 'spot', points: '1036,434', radius: 44, color: '#101316', blur: 12, opacity: 0.4 }]
  },
  fins: [
    {
      kind: 'fleshy',
      base: '296,372 390,375',
      edge: '350,484 362,452 375,420 386,398 392,390',
      front: '308,409 323,445 336,469',
      rounding: 7,
      colors: '#909594 #9ba09f',
      layer: 'behind'
    },
    {
      kind: 'fleshy',
      base: '362,0% 518,0%',
      edge: '488,74 500,123 515,160 537,189 562,204',
      front: '401,156 437,116 464,91',
      rounding: 6,
      colors: '#5e6363 #6c7171 #656a6a',
      tip: { color: '#1c2024', width: 30, opacity: 0.35, blur: 10 }
    },
    {
      kind: 'fleshy',
      base: '752,0% 816,0%',
      edge: '800,217 806,237 816,253 833,265 854,271',
      front: '777,232',
      rounding: 3,
      colors: '#5e6363 #6c7171 #656a6a',
      tip: { color: '#1c2024', width: 22, opacity: 0.5, blur: 7 }
    },
    {
      kind: 'fleshy',
      base: '764,100% 818,100%',
      edge: '822,397 814,375 816,359 828,347 850,340',
      front: '794,381',
      rounding: 3,
      colors: '#cacac6 #a0a39f #7d8281',
      tip: { color: '#1c2024', width: 22, opacity: 0.4, blur: 7 }
    },
    {
      kind: 'fleshy',
      base: '606,100% 676,100%',
      edge: '662,441 669,417 678,399 692,384 708,376',
      front: '636,423',
      rounding: 5,
      colors: '#cecec9 #a0a39f #7d8281'
    },
    {
      kind: 'fleshy',
      base: '302,364 396,367',
      edge: '462,536 448,492 440,447 442,418 450,406',
      front: '342,422 388,478 427,513',
      rounding: 7,
      colors: '#a0a39f #7d8281 #636868',
      tip: { color: '#1c2024', width: 50, opacity: 0.5, blur: 16 }
    }
  ],
  marks: [
    {
      kind: 'shape',
      points:
        '38.0,50% 74,62% 124,66% 220,66% 310,72% 400,74% 526,78% 606,76% 696,70% 880,68% 950,84% 950,125%! 38.0,125%!',
      color: '#f3f2ec',
      blur: 6
    },
    {
      kind: 'stroke',
      points: '480,60% 570,65% 670,78%',
      width: [0, 12, 18],
      color: '#f3f2ec',
      opacity: 0.3,
      blur: 3.5
    },
    {
      kind: 'stroke',
      points: '340,42% 560,40% 760,42% 900,46%',
      width: [0, 9, 5, 0],
      color: '#232628',
      opacity: 0.13,
      blur: 3
    },
    {
      kind: 'mottling',
      size: 46,
      coverage: 0.4,
      stretch: 2.2,
      region: '240,0% 930,0% 930,55% 240,55%',
      color: '#232628',
      opacity: 0.06,
      blur: 6
    },
    { kind: 'stroke', points: '226,284 275,286 350,298', width: [0, 12, 0], color: '#232628', opacity: 0.12, blur: 5 },
    { kind: 'spot', points: '146,304', radius: 18, stretch: 2, angle: 12, color: '#ffffff', opacity: 0.14, blur: 8 },
    { kind: 'stroke', points: '74,290 104,283 148,282', width: [0, 7, 0], color: '#232628', opacity: 0.22, blur: 3 },
    { kind: 'stroke', points: '180,326 196,348 188,370', width: [0, 8, 0], color: '#232628', opacity: 0.14, blur: 3.5 },
    {
      kind: 'spots',
      count: 34,
      radius: [0.5, 0.9],
      gap: 3,
      region: '58,35% 92,35% 92,85% 58,85%',
      color: '#232628',
      opacity: 0.3
    },
    {
      kind: 'stroke',
      points: '71,318 77,319 83,323',
      width: [1, 3, 1],
      color: '#232628',
      opacity: 0.7,
      layer: 'surface'
    },
    {
      kind: 'stroke',
      points: '94,345 130,341 178,356',
      width: [5, 7, 0],
      color: '#232628',
      opacity: 0.22,
      blur: 2.5,
      layer: 'surface'
    },
    {
      kind: 'stroke',
      points: '168,344 176,348 180,355',
      width: [0.4, 1.6, 0.4],
      color: '#232628',
      opacity: 0.6,
      layer: 'surface'
    },
    { kind: 'stroke', points: '92,344 128,340 176,354', width: [5, 5, 1], color: '#2e2424', layer: 'surface' }
  ]
} satisfies FishDrawing
