import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '32,305 44,298 130,274 240,250 370,235 490,234 620,246 750,268 860,286 912,287 952,274',
    ventral: '32,305 46,312 140,331 240,353 370,369 490,372 630,361 750,342 860,325 912,322 950,331',
    colors: '0:#585c5e 28:#7f8382 62:#a2a4a0 100:#babbb7',
    lineColor: '#232528',
    sheen: 0.32,
    iridescence: ['#b09c80'],
    grain: 0.7,
    tailBlend: 40
  },
  head: {
    eyes: [{ center: '144,297', radius: 6, iris: '#aaa780', hasSlitPupil: true }],
    mouth: { line: '140,331 170,327 206,335', lips: 0 },
    gillSlits: { first: '262,292 266,317 263,342', last: '326,295 330,315 329,333' }
  },
  caudal: {
    kind: 'fleshy',
    edge: '1164,142 1153,174 1128,197! 1120,192! 1066,256 1022,310 1027,358 1042,416',
    front: '1056,202',
    rear: '990,372',
    colors: '#8d908e #7f8382 #666a6b',
    marks: [
      { kind: 'spot', points: '1042,416', radius: 48, color: '#101316', blur: 3 },
      { kind: 'spot', points: '1164,142', radius: 18, color: '#101316', blur: 4 }
    ]
  },
  fins: [
    {
      kind: 'fleshy',
      base: '316,345 378,348',
      edge: '357,429 363,406 369,384 376,369 380,363',
      front: '324,373 335,401 346,418',
      rounding: 7,
      colors: '#929694 #9da1a0',
      layer: 'behind',
      tip: { color: '#101316', width: 26, blur: 3 }
    },
    {
      kind: 'fleshy',
      base: '452,0% 554,0%',
      edge: '540,147 545,181 555,206 573,225 596,234',
      front: '478,204 501,174 520,157',
      rounding: 9,
      colors: '#5e6263 #6d7172 #666a6b',
      tip: { color: '#101316', width: 30, blur: 3 }
    },
    {
      kind: 'fleshy',
      base: '800,0% 844,0%',
      edge: '834,252 841,266 855,275 886,281',
      front: '818,261',
      rounding: 3,
      colors: '#5e6263 #6d7172 #666a6b',
      tip: { color: '#101316', width: 22, blur: 3 }
    },
    {
      kind: 'fleshy',
      base: '792,100% 838,100%',
      edge: '844,373 836,357 836,345 849,335 872,331',
      front: '819,359',
      rounding: 3,
      colors: '#cacbc6 #a2a4a0 #7f8382',
      tip: { color: '#101316', width: 31, blur: 3 }
    },
    {
      kind: 'fleshy',
      base: '636,100% 690,100%',
      edge: '682,393 688,374 699,362 718,354',
      front: '661,380',
      rounding: 5,
      colors: '#cfcfca #a2a4a0 #7f8382'
    },
    {
      kind: 'fleshy',
      base: '322,337 384,340',
      edge: '440,468 426,435 417,402 418,381 424,372',
      front: '352,381 386,423 414,450',
      rounding: 7,
      colors: '#a2a4a0 #7f8382 #646869',
      tip: { color: '#101316', width: 40, blur: 3 }
    }
  ],
  marks: [
    {
      kind: 'shape',
      points:
        '22,50% 110,62% 160,66% 240,66% 330,70% 430,74% 540,80% 640,84% 700,72% 770,66% 880,68% 950,84% 950,125%! 22.0,125%!',
      color: '#f3f2ec',
      blur: 4
    },
    {
      kind: 'stroke',
      points: '470,58% 560,62% 640,69% 710,80%',
      width: [0, 9, 13, 16],
      color: '#f3f2ec',
      opacity: 0.8,
      blur: 3.5
    },
    {
      kind: 'stroke',
      points: '358,42% 560,40% 760,42% 900,46%',
      width: [0, 9, 5, 0],
      color: '#232528',
      opacity: 0.13,
      blur: 3
    },
    {
      kind: 'mottling',
      size: 46,
      coverage: 0.4,
      stretch: 2.2,
      region: '262,0% 930,0% 930,55% 262,55%',
      color: '#232528',
      opacity: 0.06,
      blur: 6
    },
    { kind: 'stroke', points: '248,276 295,278 368,290', width: [0, 12, 0], color: '#232528', opacity: 0.12, blur: 5 },
    { kind: 'spot', points: '186,305', radius: 18, stretch: 2, angle: 12, color: '#ffffff', opacity: 0.14, blur: 8 },
    { kind: 'stroke', points: '114,291 144,283 188,283', width: [0, 7, 0], color: '#232528', opacity: 0.22, blur: 3 },
    { kind: 'stroke', points: '210,309 226,331 218,353', width: [0, 8, 0], color: '#232528', opacity: 0.14, blur: 3.5 },
    {
      kind: 'spots',
      count: 34,
      radius: [0.5, 0.9],
      gap: 3,
      region: '42,35% 132,35% 132,85% 42,85%',
      color: '#232528',
      opacity: 0.3
    },
    {
      kind: 'stroke',
      points: '84,309 90,310 96,314',
      width: [1, 3, 1],
      color: '#232528',
      opacity: 0.7,
      layer: 'surface'
    },
    {
      kind: 'stroke',
      points: '142,335 172,331 208,339',
      width: [5, 7, 0],
      color: '#232528',
      opacity: 0.22,
      blur: 2.5,
      layer: 'surface'
    },
    {
      kind: 'stroke',
      points: '190,325 206,331 210,338',
      width: [0.4, 1.6, 0.4],
      color: '#232528',
      opacity: 0.6,
      layer: 'surface'
    },
    {
      kind: 'stroke',
      points: [
        '346,418 357,429! 363,406',
        '520,157 540,147! 545,181',
        '818,261 834,252! 841,266',
        '819,359 844,373! 836,357',
        '414,450 440,468! 426,435',
        '1006,385 1042,416! 1030,370'
      ],
      width: [0, 2, 0],
      color: '#d5ebf2',
      opacity: 0.6,
      layer: 'behind'
    }
  ]
} satisfies FishDrawing
