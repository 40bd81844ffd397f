import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '44,308 49,297 72,285 130,265 220,240 330,223 440,222 580,238 730,264 850,284 905,286 946,273',
    ventral: '44,308 50,317 74,326 126,340 220,367 340,387 470,391 610,376 740,350 850,329 905,326 944,335',
    colors: '0:#625a4e 28:#877d6e 62:#a89f90 100:#beb8ac',
    lineColor: '#272522',
    sheen: 0.32,
    iridescence: ['#ab9270'],
    grain: 0.7,
    tailBlend: 40
  },
  head: {
    eyes: [{ center: '124,296', radius: 7, iris: '#aaa780', hasSlitPupil: true }],
    mouth: { line: '120,339 148,334 182,342', lips: 0 },
    gillSlits: { first: '238,304 242,324 239,344', last: '296,307 300,322 299,335' }
  },
  caudal: {
    kind: 'fleshy',
    edge: '1160,134 1151,168 1122,194! 1114,189! 1062,256 1018,312 1022,362 1034,422',
    front: '1050,194',
    rear: '982,378',
    colors: '#948b7c #877d6e #6f6659'
  },
  fins: [
    {
      kind: 'fleshy',
      base: '286,360 374,363',
      edge: '335,488 347,450 360,413 370,388 376,378',
      front: '296,402 310,443 322,470',
      rounding: 7,
      colors: '#989186 #a19d94',
      layer: 'behind'
    },
    {
      kind: 'fleshy',
      base: '338,0% 480,0%',
      edge: '446,53 459,117 475,165 500,202 528,222',
      front: '371,166 399,111 422,75',
      rounding: 7,
      colors: '#685f53 #766d60 #6f6659'
    },
    {
      kind: 'fleshy',
      base: '768,0% 820,0%',
      edge: '804,242 814,259 830,270 858,278',
      front: '787,253',
      rounding: 3,
      colors: '#685f53 #766d60 #6f6659'
    },
    {
      kind: 'fleshy',
      base: '770,100% 818,100%',
      edge: '820,379 813,358 821,345 848,336',
      front: '796,366',
      rounding: 3,
      colors: '#cec8be #a89f90 #877d6e'
    },
    {
      kind: 'fleshy',
      base: '606,100% 668,100%',
      edge: '656,415 662,397 670,383 683,372 698,366',
      front: '633,400',
      rounding: 5,
      colors: '#d1cdc3 #a89f90 #877d6e'
    },
    {
      kind: 'fleshy',
      base: '292,352 380,355',
      edge: '436,546 423,493 416,439 420,404 428,390',
      front: '328,416 369,479 404,519',
      rounding: 7,
      colors: '#a89f90 #877d6e #6d6458'
    }
  ],
  marks: [
    {
      kind: 'shape',
      points:
        '34.0,50% 94,62% 144,66% 218,66% 298,72% 388,74% 526,78% 606,76% 696,70% 880,68% 950,84% 950,125%! 34.0,125%!',
      color: '#f3f2ec',
      blur: 5
    },
    {
      kind: 'stroke',
      points: '470,60% 560,65% 660,78%',
      width: [0, 10, 16],
      color: '#f3f2ec',
      opacity: 0.3,
      blur: 3.5
    },
    {
      kind: 'stroke',
      points: '328,42% 560,40% 760,42% 900,46%',
      width: [0, 9, 5, 0],
      color: '#272522',
      opacity: 0.13,
      blur: 3
    },
    {
      kind: 'mottling',
      size: 46,
      coverage: 0.4,
      stretch: 2.2,
      region: '238,0% 930,0% 930,55% 238,55%',
      color: '#272522',
      opacity: 0.06,
      blur: 6
    },
    { kind: 'stroke', points: '224,288 268,290 338,302', width: [0, 12, 0], color: '#272522', opacity: 0.12, blur: 5 },
    { kind: 'spot', points: '166,304', radius: 18, stretch: 2, angle: 12, color: '#ffffff', opacity: 0.14, blur: 8 },
    { kind: 'stroke', points: '94,290 124,281 168,282', width: [0, 7, 0], color: '#272522', opacity: 0.22, blur: 3 },
    { kind: 'stroke', points: '186,316 202,338 194,360', width: [0, 8, 0], color: '#272522', opacity: 0.14, blur: 3.5 },
    {
      kind: 'spots',
      count: 34,
      radius: [0.5, 0.9],
      gap: 3,
      region: '54,35% 112,35% 112,85% 54,85%',
      color: '#272522',
      opacity: 0.3
    },
    {
      kind: 'stroke',
      points: '80,314 86,315 92,319',
      width: [1, 3, 1],
      color: '#272522',
      opacity: 0.7,
      layer: 'surface'
    },
    {
      kind: 'stroke',
      points: '122,343 150,338 184,346',
      width: [5, 7, 0],
      color: '#272522',
      opacity: 0.22,
      blur: 2.5,
      layer: 'surface'
    },
    {
      kind: 'stroke',
      points: '174,334 182,338 186,345',
      width: [0.4, 1.6, 0.4],
      color: '#272522',
      opacity: 0.6,
      layer: 'surface'
    },
    { kind: 'ridge', points: '488,3% 778,6%', width: 8, color: '#625a4e', opacity: 0.75 }
  ]
} satisfies FishDrawing
