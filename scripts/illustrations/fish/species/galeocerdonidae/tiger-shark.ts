import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '44,303 46,287 62,274 120,251 210,225 320,212 430,214 570,234 710,262 820,284 880,288 922,276',
    ventral: '44,303 48,318 64,330 92,343 190,376 310,396 440,396 580,376 710,348 820,326 880,321 920,329',
    colors: '0:#545d5a 28:#7e8781 62:#a3aaa2 100:#bbc0b8',
    lineColor: '#222627',
    sheen: 0.32,
    grain: 0.7,
    tailBlend: 40
  },
  head: {
    eyes: [{ center: '104,288', radius: 8, iris: '#5c5a48', pupilSize: 0.72 }],
    mouth: {
      line: '80,338 122,332 178,348',
      lips: 0,
      teeth: [{ jaw: 'upper', count: 14, length: 4.8, span: [10, 76] }]
    },
    gillSlits: { first: '232,298 236,321 233,344', last: '296,301 300,319 299,335' }
  },
  caudal: {
    kind: 'fleshy',
    edge: '1172,122 1152,152 1128,172! 1121,168! 1050,246 996,308 1002,362 1022,426',
    front: '1036,196',
    rear: '960,376',
    colors: '#8d958e #7e8781 #636c68',
    marks: [
      {
        kind: 'spots',
        count: 22,
        radius: [3, 6],
        gap: 8,
        region: '930,280 1110,150 1110,180 980,310',
        color: '#23282a',
        opacity: 0.5,
        blur: 1.5,
        roughness: 2
      }
    ]
  },
  fins: [
    {
      kind: 'fleshy',
      base: '280,362 360,365',
      edge: '326,456 336,430 347,404 357,387 362,380',
      front: '289,394 302,424 314,443',
      rounding: 7,
      colors: '#919894 #9ca39f',
      layer: 'behind'
    },
    {
      kind: 'fleshy',
      base: '372,0% 492,0%',
      edge: '468,116 478,156 494,185 521,209 554,222',
      front: '401,179 427,148 448,128',
      rounding: 7,
      colors: '#5a6360 #6b746f #636c68'
    },
    {
      kind: 'fleshy',
      base: '736,0% 790,0%',
      edge: '776,239 786,258 802,270 834,279',
      front: '757,250',
      rounding: 3,
      colors: '#5a6360 #6b746f #636c68'
    },
    {
      kind: 'fleshy',
      base: '742,100% 788,100%',
      edge: '796,382 786,364 785,350 797,339 818,333',
      front: '770,367',
      rounding: 3,
      colors: '#cbcec7 #a3aaa2 #7e8781'
    },
    {
      kind: 'fleshy',
      base: '590,100% 650,100%',
      edge: '638,410 644,392 652,378 666,367 682,361',
      front: '616,396',
      rounding: 5,
      colors: '#cfd2cb #a3aaa2 #7e8781'
    },
    {
      kind: 'fleshy',
      base: '286,354 366,357',
      edge: '420,500 406,462 398,425 403,400 412,390',
      front: '318,404 356,452 389,481',
      rounding: 7,
      colors: '#a3aaa2 #7e8781 #616a66'
    }
  ],
  marks: [
    {
      kind: 'shape',
      points:
        '34.0,50% 74,62% 124,66% 212,66% 298,72% 388,74% 510,78% 590,76% 680,70% 880,68% 950,84% 950,125%! 34.0,125%!',
      color: '#f3f2ec',
      blur: 4
    },
    {
      kind: 'stroke',
      points: '328,42% 560,40% 760,42% 900,46%',
      width: [0, 9, 5, 0],
      color: '#222627',
      opacity: 0.13,
      blur: 3
    },
    {
      kind: 'mottling',
      size: 46,
      coverage: 0.4,
      stretch: 2.2,
      region: '232,0% 930,0% 930,55% 232,55%',
      color: '#222627',
      opacity: 0.06,
      blur: 6
    },
    { kind: 'stroke', points: '218,282 265,284 338,296', width: [0, 12, 0], color: '#222627', opacity: 0.12, blur: 5 },
    { kind: 'spot', points: '146,296', radius: 18, stretch: 2, angle: 12, color: '#ffffff', opacity: 0.14, blur: 8 },
    { kind: 'stroke', points: '74,282 104,272 148,274', width: [0, 7, 0], color: '#222627', opacity: 0.22, blur: 3 },
    { kind: 'stroke', points: '182,322 198,344 190,366', width: [0, 8, 0], color: '#222627', opacity: 0.14, blur: 3.5 },
    {
      kind: 'spots',
      count: 34,
      radius: [0.5, 0.9],
      gap: 3,
      region: '54,35% 92,35% 92,85% 54,85%',
      color: '#222627',
      opacity: 0.3
    },
    {
      kind: 'stroke',
      points: '69,316 75,317 81,321',
      width: [1, 3, 1],
      color: '#222627',
      opacity: 0.7,
      layer: 'surface'
    },
    {
      kind: 'stroke',
      points: '82,342 124,336 180,352',
      width: [5, 7, 0],
      color: '#222627',
      opacity: 0.22,
      blur: 2.5,
      layer: 'surface'
    },
    {
      kind: 'stroke',
      points: '132,332 178,344 182,351',
      width: [0.4, 1.6, 0.4],
      color: '#222627',
      opacity: 0.6,
      layer: 'surface'
    },
    { kind: 'stroke', points: '80,340 122,334 178,350', width: [5, 5, 1], color: '#2e2424', layer: 'surface' },
    { kind: 'ridge', points: '500,3% 746,6%', width: 8, color: '#545d5a', opacity: 0.75 },
    {
      kind: 'bars',
      x: [340, 384, 430, 474, 520, 566, 610, 654, 698, 740, 780],
      levels: [4, 62],
      width: [13, 15, 10, 3],
      slant: -6,
      bend: 6,
      wave: [2.5, 60],
      color: '#23282a',
      opacity: 0.68,
      blur: 1.8,
      roughness: 3
    },
    {
      kind: 'bars',
      x: [318, 362, 407, 452, 497, 543, 588, 632, 676, 719, 760],
      levels: [10, 58],
      width: [8, 7, 5],
      slant: -6,
      bend: 6,
      dash: [10, 14],
      color: '#23282a',
      opacity: 0.55,
      blur: 1.6,
      roughness: 2
    },
    {
      kind: 'spots',
      count: 26,
      radius: [4, 7],
      gap: 7,
      stretch: 0.8,
      region: '796,5% 930,5% 930,60% 796,60%',
      color: '#23282a',
      opacity: 0.6,
      blur: 1.5,
      roughness: 2
    },
    {
      kind: 'spots',
      count: 16,
      radius: [3, 6],
      gap: 9,
      stretch: 0.7,
      region: '220,6% 310,6% 310,34% 220,34%',
      color: '#23282a',
      opacity: 0.4,
      blur: 2,
      roughness: 2
    },
    { kind: 'spot', points: '132,288', radius: 2, stretch: 1.6, color: '#1c2022', opacity: 0.7 },
    { kind: 'ridge', points: '830,56% 935,50%', width: 8, color: '#8b928c', opacity: 0.6 }
  ]
} satisfies FishDrawing
