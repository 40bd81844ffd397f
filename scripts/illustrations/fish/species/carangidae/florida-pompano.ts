import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '96,320 96,296 122,256 196,204 310,158 440,130 530,128 640,168 760,236 860,282 936,284',
    ventral: '101,327 114,348 176,392 280,436 420,466 560,472 660,438 770,372 862,330 936,328',
    colors: '0:#3f626c 13:#74949a 30:#b4c4c6 52:#dde2e2 72:#ecead8 86:#f2dc78 98:#efc430',
    lineColor: '#26343a',
    sheen: 1,
    iridescence: ['#8cc0c8', '#dcd8ec', '#f0e8c0'],
    volume: 0.8,
    tailBlend: 38
  },
  scales: { size: 6, strength: 0.35 },
  head: {
    eyes: [{ center: '156,288', radius: 17, iris: '#d4c07c' }],
    mouth: { line: '98,323 124,327 154,338', lips: 5, maxilla: 10 },
    gillCover: '238,226 270,260 282,306 264,362 212,408',
    preopercle: '208,262 222,310 212,352 180,378',
    nostrils: '118,288 126,285'
  },
  caudal: {
    kind: 'sickle',
    edge: '1118,146 1050,222 1002,306 1050,390 1116,466',
    front: '1010,198',
    rear: '1010,414',
    rays: 24,
    colors: '#a4b0a4 #c4b85c #8c8c58',
    marks: [{ kind: 'shape', points: '960,326 1040,326 1130,490 1030,460', color: '#f0c830', opacity: 0.75, blur: 12 }]
  },
  fins: [
    {
      base: '392,0% 506,0%',
      edge: '404,124 440,113 480,109 518,110',
      spines: 6,
      notch: 0.85,
      spineWidth: 3.4,
      colors: '#4c666c #6c8488'
    },
    { base: '590,0% 856,0%', edge: '630,134 760,212 866,270', rays: 19, rounding: 4, colors: '#84989a #5c7074' },
    {
      kind: 'sickle',
      base: '520,0% 622,0%',
      edge: '676,88 640,114 652,148',
      front: '584,92',
      rays: 7,
      colors: '#84989a #46585c'
    },
    { base: '528,100% 562,100%', edge: '540,487 574,488', spines: 2, notch: 0.8, colors: '#e8c438 #d4ac28' },
    { base: '640,100% 856,100%', edge: '672,458 776,390 866,344', rays: 16, rounding: 4, colors: '#f2dc6c #e4bc38' },
    {
      kind: 'sickle',
      base: '578,100% 662,100%',
      edge: '704,506 678,480 688,448',
      front: '632,500',
      rays: 7,
      colors: '#f2dc6c #eebc20'
    },
    { base: '312,96% 336,98%', edge: '366,482 368,468 364,456', rays: 6, rounding: 4, colors: '#f4e490 #ecc838' },
    {
      base: '288,314 288,342',
      edge: '424,338 394,352 352,360 312,356',
      front: '352,304',
      rays: 17,
      rounding: 4,
      opacity: 0.88,
      colors: '#c8c8a4 #9c9c6c'
    }
  ],
  lateralLine: { points: '262,32% 380,33% 500,40% 640,49% 920,50%', isSolid: true, opacity: 0.3 },
  marks: [
    { kind: 'shape', points: '104,336 170,360 250,398 270,440 160,400', color: '#f0cc38', opacity: 0.75, blur: 10 }
  ]
} satisfies FishDrawing
