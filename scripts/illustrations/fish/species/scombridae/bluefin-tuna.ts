import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '56,304 70,288 136,240 236,186 350,156 460,150 590,166 730,210 866,264 966,290 1024,284',
    ventral: '56,320 72,338 140,384 240,430 356,454 470,458 600,440 736,394 868,342 966,318 1024,324',
    colors: '0:#0a162c 22:#12284a 38:#2a4c6e 50:#6f8c9c 62:#bcc7cf 80:#e0e3e8 96:#f5f5f5',
    lineColor: '#0b1524',
    sheen: 0.8,
    iridescence: ['#28588c', '#6ca4a4', '#dcd8e4'],
    tailBlend: 30,
    grain: 0.7
  },
  head: {
    eyes: [{ center: '154,286', radius: 13, iris: '#c9b880' }],
    mouth: { line: '56,304 104,316 158,338', lowerLine: '56,320 104,327 158,338', lips: 6, maxilla: 16 },
    gillCover: '282,208 324,248 340,306 320,372 242,424',
    preopercle: '238,236 264,302 252,362 196,394',
    nostrils: '112,286'
  },
  caudal: {
    kind: 'sickle',
    edge: '1148,120 1106,175 1075,249 1060,304 1075,359 1106,433 1148,488',
    front: '1031,227 1084,159',
    rear: '1031,381 1084,449',
    rays: 28,
    colors: '#253a56 #33527a #34496a'
  },
  fins: [
    {
      base: '366,0% 584,0%',
      edge: '386,76 424,102 490,128 546,142 588,154',
      spines: 13,
      spineWidth: 2.8,
      notch: 0.13,
      colors: '#2c4666 #6a8aa8'
    },
    {
      kind: 'sickle',
      base: '596,0% 678,0%',
      edge: '738,52 696,116 680,166 694,196',
      front: '634,120 682,78',
      colors: '#3a3844 #665048 #7c5e48',
      leadingEdge: { color: '#2a2024', width: 2, opacity: 0.6 }
    },
    {
      kind: 'sickle',
      base: '654,100% 726,100%',
      edge: '782,520 744,468 728,422 738,396',
      front: '690,470 734,502',
      colors: '#c8ccd0 #aaa68a #988c5c',
      margins: [{ color: '#22242a', width: 2, opacity: 0.6 }]
    },
    { kind: 'sickle', base: '352,95% 392,97%', edge: '440,508 428,480 416,458', colors: '#c4cad2 #56667c' },
    {
      kind: 'sickle',
      base: '342,292 342,328',
      edge: '486,312 440,324 398,340 362,342',
      front: '414,291',
      rayStrength: 1.5,
      colors: '#62768e #1a2840',
      margins: [{ color: '#c4ced8', width: 2, opacity: 0.5 }]
    }
  ],
  finlets: [
    { side: 'dorsal', span: [714, 940], count: 9, size: 21, color: '#ccb040', edgeColor: '#14161c' },
    { side: 'ventral', span: [752, 940], count: 8, size: 20, color: '#ccb040', edgeColor: '#14161c' }
  ],
  marks: [
    {
      kind: 'bars',
      x: [440, 492, 544, 596, 648, 700, 752, 804],
      levels: [62, 92],
      width: [1, 5, 1],
      bend: 5,
      slant: -6,
      color: '#ffffff',
      opacity: 0.42,
      blur: 1.4,
      layer: 'surface'
    },
    {
      kind: 'bars',
      x: [466, 518, 570, 622, 674, 726, 778],
      levels: [62, 90],
      width: 4.5,
      dash: [2, 11],
      bend: 5,
      slant: -6,
      color: '#ffffff',
      opacity: 0.45,
      blur: 1,
      layer: 'surface'
    },
    { kind: 'stroke', points: '900,304 970,304 1030,304', width: [2, 26, 4], color: '#a9bccb', opacity: 0.6, blur: 3 },
    { kind: 'ridge', points: '912,304 972,304 1034,304', width: 17, color: '#05070c', layer: 'front' }
  ]
} satisfies FishDrawing
