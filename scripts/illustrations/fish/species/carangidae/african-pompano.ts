import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '110,356 118,326 140,262 170,200 226,156 330,130 450,130 570,168 700,234 820,292 880,303 930,301',
    ventral: '108,365 124,388 186,430 290,468 410,486 500,482 600,446 720,384 826,342 880,334 930,336',
    colors: '0:#4c7498 12:#88aac4 30:#bfd0de 54:#dee4ec 78:#e8eaf0 96:#eeeef0',
    lineColor: '#28384c',
    sheen: 1,
    iridescence: ['#8cc8e0', '#e4c8e8', '#c8ecdc'],
    volume: 0.7,
    grain: 0.6,
    tailBlend: 28
  },
  head: {
    eyes: [{ center: '196,288', radius: 22, iris: '#d0ccb4' }],
    mouth: { line: '110,356 146,362 190,379', lowerLine: '108,365 146,369 190,379', lips: 7, maxilla: 18 },
    gillCover: '282,214 316,258 330,316 310,390 252,456',
    preopercle: '250,256 268,326 256,388 214,424',
    nostrils: '151,300 159,295'
  },
  caudal: {
    kind: 'sickle',
    edge: '1092,136 1036,234 980,318 1036,402 1090,500',
    front: '996,214',
    rear: '996,422',
    rays: 24,
    colors: '#a4b8c8 #8098b0 #586e88'
  },
  fins: [
    { base: '530,0% 850,0%', edge: '580,146 720,222 860,288', rays: 14, rounding: 4, colors: '#a4bcd0 #7894b0' },
    {
      kind: 'sickle',
      base: '452,0% 566,0%',
      edge: '606,60 584,96 584,128 600,158',
      front: '516,90',
      rays: 7,
      colors: '#a4bcd0 #6884a4',
      marks: [{ kind: 'spot', points: '520,118', radius: 22, color: '#28384c', opacity: 0.4, blur: 10 }]
    },
    { base: '570,100% 850,100%', edge: '610,466 736,398 860,348', rays: 12, rounding: 4, colors: '#d4dce6 #8ca2bc' },
    {
      kind: 'sickle',
      base: '500,100% 598,100%',
      edge: '634,542 612,510 610,482 624,458',
      front: '556,520',
      rays: 6,
      colors: '#d4dce6 #8ca2bc'
    },
    { base: '322,96% 352,98%', edge: '408,526 398,502 380,486', rays: 6, rounding: 4, colors: '#e4e8ee #9cb0c4' },
    {
      kind: 'sickle',
      base: '334,322 332,354',
      edge: '620,340 524,324 430,342 364,372',
      front: '468,290',
      opacity: 0.82,
      colors: '#ccd8e2 #90a8c0'
    }
  ],
  lateralLine: { points: '306,29% 390,20% 480,22% 570,42% 640,50% 780,50%', isSolid: true, opacity: 0.4 },
  marks: [
    {
      kind: 'stroke',
      points: [
        '540,84 606,61 740,42 900,60 1050,50',
        '540,100 610,78 740,68 880,98 1010,92',
        '546,116 620,98 740,102 850,132 930,128',
        '556,134 630,122 730,138 820,178 920,196'
      ],
      width: [6, 3.6, 2.6, 0.8],
      color: '#587498',
      layer: 'behind'
    },
    {
      kind: 'stroke',
      points: [
        '580,524 634,541 760,556 900,542 1030,556',
        '580,506 660,526 770,530 870,504 970,512',
        '584,484 660,498 750,490 830,460 910,450'
      ],
      width: [6, 3.6, 2.6, 0.8],
      color: '#6884a8',
      layer: 'behind'
    },
    {
      kind: 'spot',
      points: '308,262',
      radius: 11,
      stretch: 0.7,
      angle: -20,
      color: '#34465c',
      opacity: 0.5,
      blur: 3,
      layer: 'surface'
    },
    { kind: 'scutes', points: '770,50% 850,50% 924,50%', count: 18, width: [4, 13, 9], color: '#94a8bc', opacity: 0.55 }
  ]
} satisfies FishDrawing
