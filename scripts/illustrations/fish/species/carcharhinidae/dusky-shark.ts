import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '42,305 46,294 68,282 126,263 220,241 340,226 470,225 610,239 750,264 855,283 905,284 946,271',
    ventral: '42,305 48,315 70,325 118,338 220,362 340,379 470,383 620,371 750,347 855,328 905,325 944,334',
    colors: '0:#434c56 28:#66707a 62:#8c949a 100:#abb0b3',
    lineColor: '#1c2025',
    sheen: 0.32,
    iridescence: ['#8f8672'],
    grain: 0.7,
    tailBlend: 40
  },
  head: {
    eyes: [{ center: '118,293', radius: 7, iris: '#aaa780', hasSlitPupil: true }],
    mouth: { line: '112,337 142,332 180,341', lips: 0 },
    gillSlits: { first: '236,300 240,321 237,342', last: '296,303 300,319 299,333' }
  },
  caudal: {
    kind: 'fleshy',
    edge: '1166,120 1156,154 1128,181! 1120,176! 1066,248 1020,310 1026,362 1044,424',
    front: '1052,184',
    rear: '986,378',
    colors: '#757e87 #66707a #4f5963',
    marks: [{ kind: 'spot', points: '1044,424', radius: 50, color: '#101316', blur: 14, opacity: 0.3 }]
  },
  fins: [
    {
      kind: 'fleshy',
      base: '286,355 358,358',
      edge: '350,474 351,439 353,405 357,382 360,373',
      front: '301,394 319,432 335,457',
      rounding: 7,
      colors: '#7f878e #8e959b',
      layer: 'behind',
      tip: { color: '#1c2024', width: 30, opacity: 0.5, blur: 10 }
    },
    {
      kind: 'fleshy',
      base: '416,0% 536,0%',
      edge: '532,133 531,169 537,196 555,216 580,226',
      front: '450,192 479,161 505,143',
      rounding: 7,
      colors: '#48515b #56606a #4f5963'
    },
    {
      kind: 'fleshy',
      base: '794,0% 836,0%',
      edge: '824,254 833,265 848,272 876,278',
      front: '810,261',
      rounding: 3,
      colors: '#48515b #56606a #4f5963',
      tip: { color: '#1c2024', width: 16, opacity: 0.5, blur: 5 }
    },
    {
      kind: 'fleshy',
      base: '788,100% 834,100%',
      edge: '838,373 830,354 837,342 864,334',
      front: '814,361',
      rounding: 3,
      colors: '#c0c3c3 #8c949a #66707a'
    },
    {
      kind: 'fleshy',
      base: '630,100% 686,100%',
      edge: '678,405 684,383 695,370 714,361',
      front: '656,391',
      rounding: 5,
      colors: '#c5c8c7 #8c949a #66707a'
    },
    {
      kind: 'fleshy',
      base: '292,347 364,350',
      edge: '486,528 447,478 418,428 415,395 426,382',
      front: '335,411 389,471 438,507',
      rounding: 5,
      colors: '#8c949a #66707a #4e5761',
      tip: { color: '#1c2024', width: 64, opacity: 0.45, blur: 21 }
    }
  ],
  marks: [
    {
      kind: 'shape',
      points:
        '32.0,50% 88,62% 138,66% 216,66% 298,72% 388,74% 550,78% 630,76% 720,70% 880,68% 950,84% 950,125%! 32.0,125%!',
      color: '#f3f2ec',
      blur: 4
    },
    {
      kind: 'stroke',
      points: '470,60% 570,65% 670,78%',
      width: [0, 10, 16],
      color: '#f3f2ec',
      opacity: 0.35,
      blur: 3.5
    },
    {
      kind: 'stroke',
      points: '328,42% 560,40% 760,42% 900,46%',
      width: [0, 9, 5, 0],
      color: '#1c2025',
      opacity: 0.13,
      blur: 3
    },
    {
      kind: 'mottling',
      size: 46,
      coverage: 0.4,
      stretch: 2.2,
      region: '236,0% 930,0% 930,55% 236,55%',
      color: '#1c2025',
      opacity: 0.06,
      blur: 6
    },
    { kind: 'stroke', points: '222,284 267,286 338,298', width: [0, 12, 0], color: '#1c2025', opacity: 0.12, blur: 5 },
    { kind: 'spot', points: '160,301', radius: 18, stretch: 2, angle: 12, color: '#ffffff', opacity: 0.14, blur: 8 },
    { kind: 'stroke', points: '88,287 118,278 162,279', width: [0, 7, 0], color: '#1c2025', opacity: 0.22, blur: 3 },
    { kind: 'stroke', points: '184,315 200,337 192,359', width: [0, 8, 0], color: '#1c2025', opacity: 0.14, blur: 3.5 },
    {
      kind: 'spots',
      count: 34,
      radius: [0.5, 0.9],
      gap: 3,
      region: '52,35% 106,35% 106,85% 52,85%',
      color: '#1c2025',
      opacity: 0.3
    },
    {
      kind: 'stroke',
      points: '76,313 82,314 88,318',
      width: [1, 3, 1],
      color: '#1c2025',
      opacity: 0.7,
      layer: 'surface'
    },
    {
      kind: 'stroke',
      points: '114,341 144,336 182,345',
      width: [5, 7, 0],
      color: '#1c2025',
      opacity: 0.22,
      blur: 2.5,
      layer: 'surface'
    },
    {
      kind: 'stroke',
      points: '172,333 180,337 184,344',
      width: [0.4, 1.6, 0.4],
      color: '#1c2025',
      opacity: 0.6,
      layer: 'surface'
    },
    { kind: 'ridge', points: '544,3% 804,6%', width: 8, color: '#434c56', opacity: 0.75 }
  ]
} satisfies FishDrawing
