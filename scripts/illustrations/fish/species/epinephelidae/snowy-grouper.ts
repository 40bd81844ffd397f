import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '74,316 84,296 142,250 236,198 346,166 470,160 610,180 750,224 856,262 918,270 992,260',
    ventral: '58,332 66,356 128,398 236,438 366,460 500,460 640,434 770,390 862,362 924,356 992,366',
    colors: '0:#4e3a2e 20:#6f5340 48:#8f6f56 76:#ac9076 96:#c6b19a',
    lineColor: '#23160e',
    sheen: 0.32,
    iridescence: ['#b9825e', '#a88a8a']
  },
  scales: { size: 9, strength: 0.65 },
  head: {
    eyes: [{ center: '176,264', radius: 22, iris: '#c2a04e' }],
    mouth: {
      line: '74,316 124,334 192,374',
      lowerLine: '58,332 116,346 192,374',
      lips: 12,
      maxilla: 30,
      teeth: [{ jaw: 'both', count: 9, length: 4, span: [18, 72] }]
    },
    gillCover: '294,202 352,234 404,280! 374,334 322,400 232,435',
    preopercle: '256,228 280,294 292,360! 268,382 232,404',
    nostrils: '124,281 139,274'
  },
  caudal: {
    edge: '1136,208 1140,260 1141,313 1140,366 1136,418',
    rays: 17,
    rounding: 10,
    colors: '#9a8268 #8d785a #6f5e48'
  },
  fins: [
    {
      base: '338,0% 850,0%',
      edge: '350,118 416,72 520,78 630,122 700,118 790,134 868,180 886,238',
      spines: 11,
      rays: 14,
      spineShare: 56,
      notch: 0.34,
      spineWidth: 4.2,
      rounding: 22,
      colors: '#77604a #94805c #85724f',
      marks: [
        {
          kind: 'stroke',
          points: '346,122 380,88 416,74 520,80 634,126',
          width: [40, 62, 62, 44],
          color: '#181414',
          opacity: 0.88,
          blur: 5
        }
      ]
    },
    {
      base: '706,100% 826,100%',
      edge: '726,450 788,492 854,482 886,438 868,394',
      spines: 3,
      notch: 0.2,
      spineWidth: 4.4,
      rays: 9,
      spineShare: 22,
      rounding: 18,
      colors: '#a48a70 #78604c #43362e'
    },
    {
      base: '358,94% 402,96%',
      edge: '466,552 508,522 492,472',
      spines: 1,
      rays: 5,
      rounding: 16,
      colors: '#ae967c #43362e'
    },
    {
      base: '378,336 368,380',
      edge: '504,322 536,362 512,412 440,424',
      rays: 18,
      rounding: 24,
      opacity: 0.95,
      colors: '#9a7d62 #8c7254 #6f5a42'
    }
  ],
  lateralLine: { points: '364,22% 480,20% 660,29% 840,46% 986,50%', opacity: 0.2 },
  marks: [
    { kind: 'mottling', size: 32, coverage: 0.42, color: '#3e2a1c', opacity: 0.18, blur: 5 },
    {
      kind: 'shape',
      points: '882,-8%! 962,-8%! 956,44% 928,66% 896,50%',
      color: '#0f0b09',
      opacity: 0.86,
      blur: 4,
      roughness: 4,
      layer: 'surface'
    },
    {
      kind: 'spot',
      points:
        '420,12% 494,11% 570,12% 644,13% 718,14% 790,16% 428,30% 500,29% 574,30% 650,31% 722,33% 794,36% 854,32% 438,46% 508,46% 580,48% 654,49% 726,52% 796,56% 856,60% 584,66% 656,67% 728,71% 794,77% 580,83% 652,84% 348,13%',
      radius: 6.6,
      color: '#fbf8f0',
      opacity: 0.88,
      blur: 1.5,
      roughness: 1.8,
      layer: 'surface'
    },
    {
      kind: 'stroke',
      layer: 'surface',
      points: ['352,263 374,257', '362,278 396,280', '358,294 379,300'],
      width: [5, 3.5, 0.5],
      color: '#f0e6d2',
      opacity: 0.26,
      ring: { color: '#23160e', width: 0.5, opacity: 0.22 }
    }
  ]
} satisfies FishDrawing
