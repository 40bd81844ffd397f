import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '134,338 132,308 152,250 210,180 310,128 420,102 500,100 600,146 720,228 820,284 896,288',
    ventral: '138,346 152,370 210,418 310,462 430,492 530,500 620,460 730,384 822,334 896,332',
    colors: '0:#48607a 13:#7f96aa 30:#b6c3ce 54:#d8dee4 78:#e8ebec 96:#f2f0e8',
    lineColor: '#222c38',
    sheen: 1,
    iridescence: ['#98bcd8', '#d8d0e8', '#d8e8e4'],
    volume: 0.8,
    tailBlend: 34
  },
  scales: { size: 6, strength: 0.35 },
  head: {
    eyes: [{ center: '198,300', radius: 21, iris: '#ccc4a8' }],
    mouth: { line: '135,342 164,347 198,361', lips: 8, maxilla: 12 },
    gillCover: '282,222 318,264 332,318 312,384 252,439',
    preopercle: '252,264 268,322 256,372 220,404',
    nostrils: '155,300 163,296'
  },
  caudal: {
    kind: 'sickle',
    edge: '1100,78 1010,204 958,310 1010,416 1098,538',
    front: '972,180',
    rear: '972,438',
    rays: 26,
    colors: '#7c8894 #4c5462 #3a404c',
    leadingEdge: { color: '#20242c', width: 9, blur: 3 }
  },
  fins: [
    {
      base: '376,0% 478,0%',
      edge: '388,98 420,89 456,84 490,85',
      spines: 6,
      notch: 0.85,
      spineWidth: 3.2,
      colors: '#506478 #708498'
    },
    { base: '560,0% 814,0%', edge: '604,116 724,206 824,272', rays: 14, rounding: 4, colors: '#94a4b4 #586474' },
    {
      kind: 'sickle',
      base: '492,0% 590,0%',
      edge: '772,58 668,64 608,90 618,126',
      front: '560,56 660,38',
      rays: 6,
      colors: '#8494a4 #3e4654',
      leadingEdge: { color: '#20242c', width: 13, blur: 4 },
      tip: { color: '#2c323c', width: 120, blur: 18 }
    },
    { base: '590,100% 814,100%', edge: '628,484 736,402 824,346', rays: 13, rounding: 4, colors: '#c8ccc8 #7c8490' },
    {
      kind: 'sickle',
      base: '530,100% 614,100%',
      edge: '752,546 672,536 630,510 640,474',
      front: '586,542 668,558',
      rays: 6,
      colors: '#d8cca0 #6c7480',
      leadingEdge: { color: '#343a44', width: 9, blur: 3 },
      tip: { color: '#343a44', width: 90, blur: 16 }
    },
    { base: '346,96% 370,98%', edge: '400,512 402,498 398,486', rays: 6, rounding: 4, colors: '#ece6d0 #d8b868' },
    {
      base: '338,326 338,354',
      edge: '478,350 444,360 402,367 360,364',
      front: '404,320',
      rays: 18,
      rounding: 3,
      colors: '#606874 #2c3038'
    }
  ],
  lateralLine: { points: '308,32% 420,32% 530,40% 650,49% 880,50%', isSolid: true, opacity: 0.3 },
  marks: [
    {
      kind: 'shape',
      points: '360,480 450,466 530,456 610,446 570,510 470,514',
      color: '#e8b848',
      opacity: 0.6,
      blur: 15
    },
    {
      kind: 'mottling',
      region: '400,98% 460,92% 530,89% 596,94% 580,100% 400,100%',
      size: 12,
      coverage: 0.55,
      stretch: 2,
      color: '#e8a020',
      opacity: 0.5,
      blur: 3
    },
    {
      kind: 'spots',
      region: '444,284 470,260 516,260 544,286 520,318 468,318',
      count: 170,
      radius: [1, 3],
      gap: 0.5,
      stretch: 0.7,
      color: '#404854',
      opacity: 0.3,
      blur: 1.2
    },
    { kind: 'spot', points: '492,289', radius: 34, stretch: 1.4, color: '#404854', opacity: 0.2, blur: 13 }
  ]
} satisfies FishDrawing
