import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '42,306 52,297 120,274 220,247 340,229 460,226 600,240 740,265 850,284 905,285 946,272',
    ventral: '42,306 54,315 120,334 220,360 340,376 470,379 610,367 740,345 850,326 905,323 944,332',
    colors: '0:#565f66 28:#7c858b 62:#a3aaad 100:#bcc1c2',
    lineColor: '#1f272f',
    sheen: 0.42,
    grain: 0.7,
    tailBlend: 40
  },
  head: {
    eyes: [{ center: '124,297', radius: 8.5, iris: '#aaa780', hasSlitPupil: true }],
    mouth: { line: '116,333 150,329 192,339', lips: 0 },
    gillSlits: { first: '244,282 249,317 245,353', last: '316,284 321,314 319,344' }
  },
  caudal: {
    kind: 'fleshy',
    edge: '1160,134 1150,168 1122,194! 1114,189! 1060,256 1016,310 1020,358 1032,416',
    front: '1050,196',
    rear: '982,372',
    colors: '#8b9499 #7c858b #636c73'
  },
  fins: [
    {
      kind: 'fleshy',
      base: '310,355 370,358',
      edge: '347,432 353,412 361,392 368,378 372,373',
      front: '317,381 326,406 336,422',
      rounding: 7,
      colors: '#8f969b #9ba1a5',
      layer: 'behind'
    },
    {
      kind: 'fleshy',
      base: '408,0% 526,0%',
      edge: '508,122 515,163 526,193 546,216 570,227',
      front: '438,191 465,157 487,135',
      rounding: 7,
      colors: '#5b646b #6a737a #636c73'
    },
    {
      kind: 'fleshy',
      base: '786,0% 836,0%',
      edge: '824,245 832,262 847,272 876,279',
      front: '806,256',
      rounding: 3,
      colors: '#5b646b #6a737a #636c73'
    },
    {
      kind: 'fleshy',
      base: '782,100% 832,100%',
      edge: '832,371 827,351 836,339 864,331',
      front: '808,359',
      rounding: 3,
      colors: '#cdd1d2 #a3aaad #7c858b'
    },
    {
      kind: 'fleshy',
      base: '622,100% 678,100%',
      edge: '670,399 676,379 687,366 706,358',
      front: '648,386',
      rounding: 5,
      colors: '#d1d4d5 #a3aaad #7c858b'
    },
    {
      kind: 'fleshy',
      base: '316,347 376,350',
      edge: '420,468 411,439 405,409 408,390 414,382',
      front: '341,388 371,427 396,452',
      rounding: 7,
      colors: '#a3aaad #7c858b #616a71'
    }
  ],
  marks: [
    {
      kind: 'shape',
      points:
        '32.0,50% 94,62% 144,66% 224,66% 318,72% 408,74% 542,78% 622,76% 712,70% 880,68% 950,84% 950,125%! 32.0,125%!',
      color: '#f5f6f4',
      blur: 4
    },
    {
      kind: 'stroke',
      points: '470,60% 560,64% 660,76%',
      width: [0, 10, 16],
      color: '#f5f6f4',
      opacity: 0.5,
      blur: 3.5
    },
    {
      kind: 'stroke',
      points: '348,42% 560,40% 760,42% 900,46%',
      width: [0, 9, 5, 0],
      color: '#1f272f',
      opacity: 0.13,
      blur: 3
    },
    {
      kind: 'mottling',
      size: 46,
      coverage: 0.4,
      stretch: 2.2,
      region: '244,0% 930,0% 930,55% 244,55%',
      color: '#1f272f',
      opacity: 0.06,
      blur: 6
    },
    { kind: 'stroke', points: '230,252 281,254 358,266', width: [0, 12, 0], color: '#1f272f', opacity: 0.12, blur: 5 },
    { kind: 'spot', points: '166,305', radius: 18, stretch: 2, angle: 12, color: '#ffffff', opacity: 0.14, blur: 8 },
    { kind: 'stroke', points: '94,291 124,280 168,283', width: [0, 7, 0], color: '#1f272f', opacity: 0.22, blur: 3 },
    { kind: 'stroke', points: '196,313 212,335 204,357', width: [0, 8, 0], color: '#1f272f', opacity: 0.14, blur: 3.5 },
    {
      kind: 'spots',
      count: 34,
      radius: [0.5, 0.9],
      gap: 3,
      region: '52,35% 112,35% 112,85% 52,85%',
      color: '#1f272f',
      opacity: 0.3
    },
    {
      kind: 'stroke',
      points: '79,312 85,313 91,317',
      width: [1, 3, 1],
      color: '#1f272f',
      opacity: 0.7,
      layer: 'surface'
    },
    {
      kind: 'stroke',
      points: '118,337 152,333 194,343',
      width: [5, 7, 0],
      color: '#1f272f',
      opacity: 0.22,
      blur: 2.5,
      layer: 'surface'
    },
    {
      kind: 'stroke',
      points: '184,331 192,335 196,342',
      width: [0.4, 1.6, 0.4],
      color: '#1f272f',
      opacity: 0.6,
      layer: 'surface'
    }
  ]
} satisfies FishDrawing
