import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '92,326 94,296 120,232 182,176 290,142 420,132 550,150 690,198 820,262 910,290 976,286',
    ventral: '92,337 104,358 170,402 280,440 410,458 540,452 680,412 810,354 910,326 976,328',
    colors: '0:#2c4a48 16:#557a6c 34:#9db09c 52:#d5dad0 76:#e9eae0 96:#f0dc8c',
    lineColor: '#1b2a28',
    sheen: 0.95,
    iridescence: ['#7fc0b0', '#d8d0e0', '#ece4c0'],
    tailBlend: 30
  },
  scales: { size: 8, strength: 0.5 },
  head: {
    eyes: [{ center: '168,256', radius: 18, iris: '#cdb25e' }],
    mouth: { line: '92,326 138,330 198,346', lowerLine: '92,337 138,338 198,346', lips: 7, maxilla: 22 },
    gillCover: '268,196 308,236 326,288 308,356 240,427',
    preopercle: '236,232 258,300 250,360 204,392',
    nostrils: '122,266 131,261'
  },
  caudal: {
    kind: 'sickle',
    edge: '1120,118 1074,218 1024,307 1074,396 1118,494',
    front: '1036,202',
    rear: '1036,412',
    rays: 26,
    colors: '#8a9478 #a89c48 #6a6636',
    marks: [{ kind: 'shape', points: '990,330 1060,330 1140,500 1060,480', color: '#efc22c', opacity: 0.8, blur: 12 }]
  },
  fins: [
    {
      base: '380,0% 516,0%',
      edge: '396,106 438,78 486,102 528,140',
      spines: 8,
      spineWidth: 2.8,
      colors: '#4a6560 #7f9388'
    },
    {
      kind: 'sickle',
      base: '530,0% 886,0%',
      edge: '664,58 642,118 664,162 780,218 896,274',
      front: '584,92',
      rays: 26,
      colors: '#5d766a #38484a'
    },
    {
      kind: 'sickle',
      base: '586,100% 886,100%',
      edge: '704,526 686,470 704,428 800,380 896,342',
      front: '636,496',
      rays: 22,
      colors: '#f0dc80 #eebc28'
    },
    { base: '344,95% 378,97%', edge: '434,506 424,480 406,460', rays: 6, rounding: 5, colors: '#f4eccc #ecd06a' },
    {
      kind: 'sickle',
      base: '324,306 322,340',
      edge: '610,322 500,318 416,340 356,362',
      front: '450,286',
      opacity: 0.92,
      colors: '#c9c8a0 #bdb268',
      marks: [{ kind: 'spot', points: '362,346', radius: 13, stretch: 1.6, color: '#15181a', blur: 2.5 }]
    }
  ],
  lateralLine: { points: '300,26% 400,21% 500,28% 570,45% 620,50%', isSolid: true },
  marks: [
    {
      kind: 'spot',
      points: '306,258',
      radius: 15,
      stretch: 0.7,
      angle: -22,
      color: '#12161a',
      blur: 1.6,
      layer: 'surface'
    },
    {
      kind: 'scutes',
      points: '610,50% 800,50% 966,50%',
      count: 30,
      width: [5, 18, 26, 12],
      color: '#7e8c80',
      opacity: 0.65
    }
  ]
} satisfies FishDrawing
