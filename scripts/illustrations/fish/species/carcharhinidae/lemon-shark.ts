import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '46,310 50,299 72,287 130,268 220,246 340,231 470,229 610,241 750,263 860,282 910,285 950,274',
    ventral: '46,310 51,320 72,329 108,339 210,362 340,378 480,381 620,370 750,349 860,330 910,326 948,334',
    colors: '0:#7f6e3e 28:#a69458 62:#c4b47a 100:#d2c591',
    lineColor: '#302b1d',
    sheen: 0.32,
    grain: 0.7,
    tailBlend: 40
  },
  head: {
    eyes: [{ center: '112,298', radius: 6, iris: '#d8c878', hasSlitPupil: true }],
    mouth: {
      line: '98,337 132,333 174,343',
      lips: 0,
      teeth: [{ jaw: 'upper', count: 12, length: 4.2, span: [14, 74] }]
    },
    gillSlits: { first: '234,302 238,324 235,346', last: '298,305 302,322 301,337' }
  },
  caudal: {
    kind: 'fleshy',
    edge: '1162,160 1153,194 1124,216! 1116,210! 1066,266 1024,316 1026,360 1038,414',
    front: '1054,212',
    rear: '988,374',
    colors: '#b2a166 #a69458 #8d7b47'
  },
  fins: [
    {
      kind: 'fleshy',
      base: '286,355 378,358',
      edge: '338,454 350,426 363,399 374,380 380,373',
      front: '297,388 312,420 325,441',
      rounding: 7,
      colors: '#afa275 #b4ab86',
      layer: 'behind'
    },
    {
      kind: 'fleshy',
      base: '436,0% 552,0%',
      edge: '540,138 543,174 552,200 569,220 592,230',
      front: '468,198 496,168 519,149',
      rounding: 7,
      colors: '#857442 #94834c #8d7b47'
    },
    {
      kind: 'fleshy',
      base: '744,0% 840,0%',
      edge: '832,192 834,225 840,249 854,267 874,275',
      front: '771,239 795,215 814,201',
      rounding: 7,
      colors: '#857442 #94834c #8d7b47'
    },
    {
      kind: 'fleshy',
      base: '768,100% 830,100%',
      edge: '834,392 825,371 826,355 838,343 860,337',
      front: '802,375',
      rounding: 3,
      colors: '#dcd0a1 #c4b47a #a69458'
    },
    {
      kind: 'fleshy',
      base: '612,100% 688,100%',
      edge: '678,422 681,399 688,381 701,368 718,362',
      front: '648,402',
      rounding: 5,
      colors: '#ded3a5 #c4b47a #a69458'
    },
    {
      kind: 'fleshy',
      base: '292,347 384,350',
      edge: '446,500 430,462 421,423 426,398 436,388',
      front: '330,399 374,449 412,480',
      rounding: 7,
      colors: '#c4b47a #a69458 #8b7946'
    }
  ],
  marks: [
    {
      kind: 'shape',
      points:
        '36.0,50% 82,62% 132,66% 214,66% 300,72% 390,74% 532,78% 612,76% 702,70% 880,68% 950,84% 950,125%! 36.0,125%!',
      color: '#f4edc8',
      blur: 7
    },
    {
      kind: 'stroke',
      points: '330,42% 560,40% 760,42% 900,46%',
      width: [0, 9, 5, 0],
      color: '#302b1d',
      opacity: 0.13,
      blur: 3
    },
    {
      kind: 'mottling',
      size: 46,
      coverage: 0.4,
      stretch: 2.2,
      region: '234,0% 930,0% 930,55% 234,55%',
      color: '#302b1d',
      opacity: 0.06,
      blur: 6
    },
    { kind: 'stroke', points: '220,286 267,288 340,300', width: [0, 12, 0], color: '#302b1d', opacity: 0.12, blur: 5 },
    { kind: 'spot', points: '154,306', radius: 18, stretch: 2, angle: 12, color: '#ffffff', opacity: 0.14, blur: 8 },
    { kind: 'stroke', points: '82,292 112,284 156,284', width: [0, 7, 0], color: '#302b1d', opacity: 0.22, blur: 3 },
    { kind: 'stroke', points: '178,317 194,339 186,361', width: [0, 8, 0], color: '#302b1d', opacity: 0.14, blur: 3.5 },
    {
      kind: 'spots',
      count: 34,
      radius: [0.5, 0.9],
      gap: 3,
      region: '56,35% 100,35% 100,85% 56,85%',
      color: '#302b1d',
      opacity: 0.3
    },
    {
      kind: 'stroke',
      points: '74,317 80,318 86,322',
      width: [1, 3, 1],
      color: '#302b1d',
      opacity: 0.7,
      layer: 'surface'
    },
    {
      kind: 'stroke',
      points: '100,341 134,337 176,347',
      width: [5, 7, 0],
      color: '#302b1d',
      opacity: 0.22,
      blur: 2.5,
      layer: 'surface'
    },
    {
      kind: 'stroke',
      points: '166,335 174,339 178,346',
      width: [0.4, 1.6, 0.4],
      color: '#302b1d',
      opacity: 0.6,
      layer: 'surface'
    },
    { kind: 'stroke', points: '98,340 132,336 174,346', width: [5, 5, 1], color: '#2e2424', layer: 'surface' }
  ]
} satisfies FishDrawing
