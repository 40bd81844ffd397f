import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '72,322 84,304 150,258 250,202 360,170 480,166 620,186 760,226 866,262 925,268 996,258',
    ventral: '58,336 66,356 132,392 240,426 370,446 510,446 650,422 780,384 870,358 930,354 996,364',
    colors: '0:#ac9068 22:#cdb48c 50:#e0cdaa 78:#eadec4 96:#f0e8d6',
    lineColor: '#33210f',
    sheen: 0.25,
    grain: 1.3
  },
  scales: { size: 8, strength: 0.6 },
  head: {
    eyes: [{ center: '180,274', radius: 16, iris: '#b98a48' }],
    mouth: {
      line: '72,322 126,336 196,370',
      lowerLine: '58,336 120,346 196,370',
      lips: 13,
      maxilla: 26,
      lipColor: '#bfa27a',
      teeth: [{ jaw: 'both', count: 9, length: 3.5, span: [18, 72] }]
    },
    gillCover: '298,214 352,244 398,286! 366,334 316,392 236,423',
    preopercle: '256,244 282,300 280,356 234,394',
    nostrils: '138,290 150,284'
  },
  caudal: {
    edge: '1118,204 1138,252 1143,311 1138,370 1118,418',
    rays: 17,
    rounding: 22,
    colors: '#c5ab80 #a18458 #73593a',
    margins: [{ color: '#d9bd62', width: 4, opacity: 0.7 }],
    marks: [{ kind: 'mottling', size: 14, coverage: 0.3, color: '#5b3d20', opacity: 0.3, blur: 2 }]
  },
  fins: [
    {
      base: '350,0% 860,0%',
      edge: '378,128 450,78 544,88 646,132 710,126 800,140 878,186 898,238',
      spines: 11,
      rays: 17,
      spineShare: 54,
      notch: 0.44,
      spineWidth: 4.2,
      rounding: 22,
      colors: '#b79c70 #b39560 #a5843f',
      margins: [{ color: '#e0c24e', width: 7, opacity: 0.6 }],
      marks: [
        {
          kind: 'stroke',
          points: ['424,176 446,126', '530,180 556,132', '650,200 682,158', '770,236 806,186'],
          width: [54, 24],
          color: '#553519',
          opacity: 0.55,
          blur: 6
        }
      ]
    },
    {
      base: '716,100% 832,100%',
      edge: '738,438 798,482 862,472 894,430 876,390',
      spines: 3,
      notch: 0.2,
      spineWidth: 4.4,
      rays: 8,
      spineShare: 22,
      rounding: 20,
      colors: '#d5c19a #a88a5c #70563a'
    },
    {
      base: '376,94% 418,96%',
      edge: '466,538 514,514 506,460',
      spines: 1,
      rays: 5,
      rounding: 20,
      colors: '#dccaa6 #8a6d44'
    },
    {
      base: '370,336 360,378',
      edge: '494,322 530,364 508,414 434,424',
      rays: 18,
      rounding: 26,
      colors: '#cfb68a #bd9a5c #b58a42'
    }
  ],
  lateralLine: { points: '360,22% 480,20% 660,29% 840,46% 990,50%', opacity: 0.15 },
  marks: [
    { kind: 'mottling', size: 20, coverage: 0.42, color: '#8a6438', opacity: 0.24, blur: 2.5 },
    {
      kind: 'bars',
      x: [418, 526, 640, 752, 848],
      levels: [-5, 94],
      width: [64, 66, 54, 52, 24],
      slant: 10,
      bend: 12,
      wave: [3, 110],
      color: '#4e2e14',
      opacity: 0.86,
      blur: 2.6,
      roughness: 5.5
    },
    {
      kind: 'stroke',
      points: ['650,36% 682,18% 694,0%', '756,38% 716,20% 698,0%'],
      width: [20, 16],
      color: '#59361a',
      opacity: 0.7,
      blur: 2,
      roughness: 3
    },
    {
      kind: 'stroke',
      points: '86,312 136,292 180,272 258,226 352,178',
      width: [12, 20, 26, 30, 34],
      color: '#4d2d14',
      opacity: 0.9,
      blur: 1.8,
      roughness: 2.5
    },
    { kind: 'stroke', points: '116,6% 180,3% 280,1%', width: [4, 10, 6], color: '#4d2d14', opacity: 0.8, blur: 1.5 },
    {
      kind: 'stroke',
      points: ['228,312 290,284 346,262 388,272', '216,366 270,346 320,324 362,318'],
      width: [8, 26, 18],
      color: '#6a4422',
      opacity: 0.55,
      blur: 3,
      roughness: 7
    },
    {
      kind: 'spots',
      region: '240,35% 900,22% 900,92% 240,92%',
      count: 80,
      radius: [3, 8],
      gap: 13,
      color: '#efe4cb',
      opacity: 0.5,
      blur: 1.8,
      roughness: 2
    },
    {
      kind: 'bars',
      x: [932],
      levels: [45, 95],
      width: [34, 22],
      color: '#6a4624',
      opacity: 0.45,
      blur: 4,
      roughness: 3
    },
    {
      kind: 'shape',
      points: '898,-8%! 958,-8%! 958,30% 930,38% 900,32%',
      color: '#0e0b09',
      opacity: 0.96,
      blur: 1.3,
      roughness: 1.5,
      layer: 'surface'
    },
    {
      kind: 'spot',
      points: '163,297 177,299 192,297 203,288 208,275 217,294 199,309 223,270',
      radius: 2.8,
      color: '#120c07',
      layer: 'surface'
    },
    {
      kind: 'stroke',
      layer: 'surface',
      points: ['346,269 368,263', '356,284 390,286', '352,300 373,306'],
      width: [5, 3.5, 0.5],
      color: '#f0e6d2',
      opacity: 0.26,
      ring: { color: '#33210f', width: 0.5, opacity: 0.22 }
    }
  ]
} satisfies FishDrawing
