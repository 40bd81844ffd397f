import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '66,306 78,290 140,244 240,198 360,174 480,172 610,192 750,232 880,276 970,292 1020,286',
    ventral: '66,317 80,332 144,372 250,412 370,432 490,432 620,412 750,374 880,332 970,316 1020,322',
    colors: '0:#0b1a36 18:#14335e 30:#2f5f8c 42:#93abbc 58:#cfd6de 78:#e9eaef 95:#f8f8f8',
    lineColor: '#0c1626',
    sheen: 0.9,
    iridescence: ['#3a8fd0', '#c8c0e0', '#ecd8dc'],
    tailBlend: 30,
    grain: 0.6
  },
  head: {
    eyes: [{ center: '150,286', radius: 15, iris: '#d6cf9c' }],
    mouth: { line: '66,306 104,314 150,331', lowerLine: '66,317 104,322 150,331', lips: 5, maxilla: 14 },
    gillCover: '258,220 300,254 318,302 298,360 226,404',
    preopercle: '224,246 246,302 234,354 184,378',
    nostrils: '112,285'
  },
  caudal: {
    kind: 'sickle',
    edge: '1146,116 1094,210 1058,304 1094,398 1146,492',
    front: '1060,196',
    rear: '1060,412',
    rays: 28,
    colors: '#2b3d54 #5c6448 #b9a436'
  },
  fins: [
    {
      base: '340,0% 548,0%',
      edge: '384,92 412,124 466,156 556,177',
      spines: 13,
      spineWidth: 2.6,
      notch: 0.12,
      colors: '#33475a #c4ae3c'
    },
    {
      kind: 'sickle',
      base: '556,0% 648,0%',
      edge: '836,52 722,96 658,152 660,198',
      front: '620,118 716,70',
      colors: '#8e8a36 #f2c81e #f7d42c',
      leadingEdge: { color: '#2a3038', width: 2, opacity: 0.6 }
    },
    {
      kind: 'sickle',
      base: '600,100% 684,100%',
      edge: '858,548 752,504 694,450 696,398',
      front: '660,484 748,530',
      colors: '#e8dfa0 #f2c81e #f7d42c'
    },
    { kind: 'sickle', base: '336,95% 372,97%', edge: '428,480 410,452 396,434', colors: '#d8dade #c9b650' },
    {
      kind: 'sickle',
      base: '318,284 318,318',
      edge: '590,312 480,320 400,332 348,332',
      front: '440,284',
      colors: '#3c5068 #16243a',
      margins: [{ color: '#d8bc3a', width: 3, opacity: 0.6 }]
    }
  ],
  finlets: [{ side: 'both', span: [712, 944], count: 8, size: 21, color: '#f6d020', edgeColor: '#2a2a1c' }],
  marks: [
    {
      kind: 'stroke',
      points: '170,38% 320,36% 560,36% 800,40% 980,46%',
      width: [4, 26, 22, 4],
      color: '#f0c52a',
      opacity: 0.9,
      blur: 5
    },
    {
      kind: 'bars',
      x: [430, 490, 550, 610, 670, 730, 790],
      levels: [56, 90],
      width: [2, 5, 2],
      bend: 6,
      slant: -8,
      color: '#ffffff',
      opacity: 0.75,
      blur: 1,
      layer: 'surface'
    },
    {
      kind: 'bars',
      x: [460, 520, 580, 640, 700, 760],
      levels: [56, 90],
      width: 5,
      dash: [2, 11],
      bend: 6,
      slant: -8,
      color: '#ffffff',
      opacity: 0.75,
      blur: 0.8,
      layer: 'surface'
    },
    { kind: 'ridge', points: '930,304 976,304 1026,304', width: 11, color: '#1c2a3e', layer: 'front' }
  ]
} satisfies FishDrawing
