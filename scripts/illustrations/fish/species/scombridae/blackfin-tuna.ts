import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '64,300 78,286 140,244 236,202 350,180 470,178 600,198 740,238 870,277 960,293 1014,287',
    ventral: '64,316 80,332 144,370 244,406 360,424 480,426 610,408 742,370 870,330 960,315 1014,321',
    colors: '0:#070c1a 20:#0e1a34 30:#22365a 42:#8b97a4 58:#b9c2cf 78:#dfe3ea 95:#f5f6f7',
    lineColor: '#0a101e',
    sheen: 0.85,
    iridescence: ['#3a62a8', '#b4b8dc', '#d4dce6'],
    tailBlend: 30,
    grain: 0.6
  },
  head: {
    eyes: [{ center: '152,280', radius: 21, iris: '#c3c4b4', pupilSize: 0.63 }],
    mouth: { line: '64,300 102,311 146,332', lowerLine: '64,316 102,322 146,332', lips: 5, maxilla: 14 },
    gillCover: '256,222 296,254 312,302 294,356 224,400',
    preopercle: '220,246 242,300 230,350 180,374',
    nostrils: '108,282'
  },
  caudal: {
    kind: 'sickle',
    edge: '1140,128 1097,181 1063,251 1048,304 1063,357 1097,427 1140,480',
    front: '1022,230 1074,165',
    rear: '1022,378 1074,443',
    rays: 26,
    colors: '#3c4456 #5a6270 #4a5262',
    margins: [{ color: '#dfe4ea', width: 2, opacity: 0.55 }]
  },
  fins: [
    {
      base: '342,0% 568,0%',
      edge: '372,86 408,120 470,152 526,170 572,184',
      spines: 13,
      spineWidth: 2.8,
      notch: 0.13,
      colors: '#2c3648 #69727e'
    },
    {
      kind: 'sickle',
      base: '580,0% 660,0%',
      edge: '692,122 668,166 660,198 676,218',
      front: '628,150',
      colors: '#262e3e #3e4654 #555c68',
      margins: [{ color: '#e6eaee', width: 2, opacity: 0.6 }]
    },
    {
      kind: 'sickle',
      base: '626,100% 700,100%',
      edge: '730,472 706,432 698,402 712,380',
      front: '668,444',
      colors: '#b4bcc6 #6a7380 #4a5260',
      margins: [{ color: '#f2f4f6', width: 2, opacity: 0.7 }]
    },
    { base: '326,95% 366,97%', edge: '414,486 410,456 396,428', rays: 7, rounding: 4, colors: '#aeb6c2 #3f4858' },
    {
      kind: 'sickle',
      base: '312,286 312,320',
      edge: '574,306 480,314 400,330 342,334',
      front: '430,282',
      rayStrength: 1.5,
      colors: '#7a8698 #343e54 #161e30'
    }
  ],
  // A larger white row behind each dusky row draws an outlined edge that shows on a light background.
  finlets: [
    { side: 'dorsal', span: [696, 936], count: 8, size: 22, color: '#f4f6f8' },
    { side: 'dorsal', span: [696, 936], count: 8, size: 17, color: '#3e4450' },
    { side: 'ventral', span: [728, 936], count: 7, size: 21, color: '#f4f6f8' },
    { side: 'ventral', span: [728, 936], count: 7, size: 16, color: '#4c525e' }
  ],
  marks: [
    {
      kind: 'stroke',
      points: '180,35% 320,35% 560,37% 800,42% 970,48%',
      width: [4, 26, 28, 18, 4],
      color: '#a88238',
      opacity: 0.9,
      blur: 5
    },
    {
      kind: 'bars',
      x: [440, 496, 552, 608, 664, 720, 776],
      levels: [60, 90],
      width: [2, 7, 2],
      bend: 4,
      color: '#f4f8ff',
      opacity: 0.45,
      blur: 2
    },
    {
      kind: 'bars',
      x: [468, 524, 580, 636, 692, 748],
      levels: [60, 88],
      width: 5,
      dash: [2, 11],
      bend: 4,
      color: '#f4f8ff',
      opacity: 0.5,
      blur: 1.2
    },
    { kind: 'ridge', points: '924,304 970,304 1020,304', width: 10, color: '#1a2232', layer: 'front' }
  ]
} satisfies FishDrawing
