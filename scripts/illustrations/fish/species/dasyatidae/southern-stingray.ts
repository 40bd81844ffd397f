import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal:
      '73,300 82,282 110,226 160,134 204,62 232,38 264,46 346,94 440,160 506,220 524,252 508,276! 548,285 590,288',
    colors: '#8a7c62 #74684f #665c46 #74684f #8a7c62',
    lineColor: '#262116',
    sheen: 0.2,
    volume: 0.4,
    grain: 1.3
  },
  head: {
    eyes: [
      { center: '176,262', radius: 9, aspect: 0.72, iris: '#b8a868' },
      { center: '176,338', radius: 9, aspect: 0.72, iris: '#b8a868' }
    ]
  },
  fins: [
    {
      kind: 'fleshy',
      base: '484,236 496,290',
      edge: '552,236 568,262 556,288',
      rounding: 12,
      layer: 'behind',
      isMirrored: true,
      colors: '#5a513e #85785e'
    }
  ],
  marks: [
    {
      kind: 'shape',
      points: '134,300 190,238 310,212 450,254 530,300 450,346 310,388 190,362',
      color: '#3c3626',
      opacity: 0.45,
      blur: 14
    },
    {
      kind: 'shape',
      points: '144,298 214,262 310,244 430,270 500,298 310,330',
      color: '#a89a7a',
      opacity: 0.55,
      blur: 14
    },
    { kind: 'mottling', size: 40, coverage: 0.35, color: '#3c3626', opacity: 0.1, blur: 6 },
    {
      kind: 'stroke',
      points: '82,282 110,226 160,134 204,62 232,38 264,46 346,94 440,160 506,220 524,252',
      width: 16,
      color: '#bba78c',
      opacity: 0.55,
      blur: 6,
      isMirrored: true
    },
    {
      kind: 'stroke',
      points: [
        '172,234 134,206',
        '188,220 158,160',
        '210,210 190,110',
        '236,204 230,66',
        '264,202 272,74',
        '292,202 314,96',
        '320,206 356,122',
        '348,214 398,150',
        '376,224 436,178',
        '404,236 472,210'
      ],
      width: [0, 5, 0],
      color: '#3c3626',
      opacity: 0.18,
      blur: 2,
      isMirrored: true
    },
    {
      kind: 'spot',
      points: '186,268',
      radius: 15,
      stretch: 2,
      color: '#a89a7a',
      opacity: 0.55,
      blur: 4,
      isMirrored: true
    },
    {
      kind: 'shape',
      points: '190,258 204,252 218,258 213,269 200,269',
      color: '#1e1a11',
      opacity: 0.9,
      blur: 1,
      ring: { color: '#a89a7a', width: 2.5, opacity: 0.6 },
      layer: 'surface',
      isMirrored: true
    },
    { kind: 'spot', points: '150,300', radius: 6, color: '#d8ceb4', opacity: 0.7, blur: 2.5 },
    { kind: 'stroke', points: '730,305 830,313 950,304', width: [0, 17, 13, 0], color: '#40382a', layer: 'behind' },
    {
      kind: 'stroke',
      points: '560,300 740,302 900,302 1040,278 1124,214 1140,140 1110,84',
      width: [26, 17, 11, 7, 4, 1.5],
      color: '#6a604a',
      ring: { color: '#262116', width: 0.8, opacity: 0.7 },
      layer: 'behind'
    },
    {
      kind: 'stroke',
      points: '520,300 600,300 660,301',
      width: [20, 22, 17],
      color: '#6a604a',
      blur: 1.5,
      layer: 'front'
    },
    {
      kind: 'stroke',
      points: '440,298 600,297 780,300 900,301',
      width: [0, 8, 4, 0],
      color: '#b0a384',
      opacity: 0.55,
      blur: 2,
      layer: 'front'
    },
    {
      kind: 'spot',
      points:
        '236,300 255,300 274,300 293,300 312,300 331,300 350,300 369,300 388,300 407,300 426,300 445,300 464,300 483,300 502,300 521,300 540,300 559,300',
      radius: 2.6,
      stretch: 1.9,
      color: '#b4a888',
      ring: { color: '#262116', width: 1.2, opacity: 0.55 },
      layer: 'front'
    },
    {
      kind: 'spot',
      points: '290,274 305,273 320,274',
      radius: 2,
      stretch: 1.8,
      color: '#c2b698',
      ring: { color: '#262116', width: 1, opacity: 0.5 },
      layer: 'surface',
      isMirrored: true
    },
    {
      kind: 'fringe',
      points: '716,295 750,289 780,283',
      count: 15,
      length: 4,
      width: 2.6,
      slant: -3,
      color: '#b4a684',
      ring: { color: '#262116', width: 0.5 },
      layer: 'front'
    },
    {
      kind: 'fringe',
      points: '716,295 750,289 780,283',
      count: 15,
      length: -4,
      width: 2.6,
      slant: -3,
      color: '#b4a684',
      ring: { color: '#262116', width: 0.5 },
      layer: 'front'
    },
    {
      kind: 'stroke',
      points: '690,299 750,289 794,280',
      width: [7, 5, 0.5],
      color: '#b4a684',
      ring: { color: '#262116', width: 0.6 },
      layer: 'front'
    },
    { kind: 'stroke', points: '664,301 694,299 726,293', width: [12, 12, 4], color: '#756a52', blur: 2, layer: 'front' }
  ]
} satisfies FishDrawing
