import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '62,298 76,280 138,228 236,180 350,154 470,150 600,172 740,220 870,270 962,292 1018,286',
    ventral: '60,318 76,338 142,386 246,432 366,454 486,454 616,430 746,386 874,336 962,316 1018,322',
    colors: '0:#0a1530 17:#122a58 28:#28528e 38:#9fb0bf 54:#d3d8e0 76:#e9e8ee 95:#f8f7f6',
    lineColor: '#0c1426',
    sheen: 0.9,
    iridescence: ['#3f8fe0', '#cfc4e2', '#e6dce0'],
    tailBlend: 30,
    grain: 0.6
  },
  head: {
    eyes: [{ center: '168,274', radius: 28, iris: '#b9c6c8', pupilSize: 0.66 }],
    mouth: { line: '62,298 108,312 160,338', lowerLine: '60,318 108,325 160,338', lips: 6, maxilla: 17 },
    gillCover: '280,202 326,244 344,302 322,372 244,424',
    preopercle: '244,230 268,300 254,364 196,396',
    nostrils: '112,274'
  },
  caudal: {
    kind: 'sickle',
    edge: '1146,112 1102,170 1067,246 1051,304 1067,362 1102,438 1146,496',
    front: '1026,223 1079,152',
    rear: '1026,385 1079,456',
    rays: 28,
    colors: '#2b3a54 #3c4a62 #46526a'
  },
  fins: [
    {
      base: '372,0% 604,0%',
      edge: '392,62 430,92 500,124 560,142 608,160',
      spines: 14,
      spineWidth: 2.8,
      notch: 0.12,
      colors: '#7c7040 #d6ae3c',
      rayColor: '#5a5030'
    },
    {
      kind: 'sickle',
      base: '616,0% 694,0%',
      edge: '728,98 702,146 694,184 708,206',
      front: '664,130',
      colors: '#555c4c #c8b85a #ecdc7c',
      leadingEdge: { color: '#222a38', width: 2.5, opacity: 0.7 }
    },
    {
      kind: 'sickle',
      base: '656,100% 728,100%',
      edge: '760,492 736,448 728,412 740,390',
      front: '700,462',
      colors: '#dfe0da #e6dc9c #e4d070'
    },
    { kind: 'sickle', base: '356,95% 396,97%', edge: '452,502 434,474 420,454', colors: '#d4d7dc #9a9a84' },
    {
      kind: 'sickle',
      base: '344,280 344,320',
      edge: '676,296 560,298 450,318 376,332',
      front: '450,268 570,270',
      rayStrength: 1.5,
      colors: '#77849a #3a4660 #1c263c',
      margins: [{ color: '#c4ccd8', width: 2, opacity: 0.5 }]
    }
  ],
  // A larger black row behind each yellow row draws a wider edge than `edgeColor` does.
  finlets: [
    { side: 'dorsal', span: [730, 940], count: 8, size: 25, color: '#14161c' },
    { side: 'dorsal', span: [730, 940], count: 8, size: 21, color: '#f0cc2c' },
    { side: 'ventral', span: [756, 940], count: 8, size: 24, color: '#14161c' },
    { side: 'ventral', span: [756, 940], count: 8, size: 20, color: '#f0cc2c' }
  ],
  marks: [
    {
      kind: 'stroke',
      points: '230,28% 400,29% 600,30% 800,35% 970,44%',
      width: [3, 18, 16, 3],
      color: '#3f8cdc',
      opacity: 0.62,
      blur: 4
    },
    {
      kind: 'stroke',
      points: '350,38% 600,38% 800,43% 950,50%',
      width: [2, 12, 12, 2],
      color: '#d8c688',
      opacity: 0.45,
      blur: 5
    },
    { kind: 'ridge', points: '926,304 974,304 1026,304', width: 11, color: '#1c2a3e', layer: 'front' }
  ]
} satisfies FishDrawing
