import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '66,310 78,286 130,240 216,198 330,172 460,166 590,184 720,226 840,274 920,291 982,288',
    ventral: '66,318 84,338 148,376 256,412 400,432 540,428 670,396 800,348 914,320 982,322',
    colors: '0:#24505c 15:#3f7c7c 32:#7ca69c 50:#bcccbe 74:#dfe2d2 96:#eeeadc',
    lineColor: '#182c30',
    sheen: 0.92,
    iridescence: ['#54a8cc', '#b4d0d8', '#e0d49c'],
    tailBlend: 30
  },
  scales: { size: 9, strength: 0.6 },
  head: {
    eyes: [{ center: '144,276', radius: 18, iris: '#c8bc84' }],
    mouth: { line: '66,310 102,320 146,336', lowerLine: '66,318 102,326 146,336', lips: 6, maxilla: 17 },
    gillCover: '246,214 280,246 296,294 278,354 222,402',
    preopercle: '212,246 230,302 220,350 182,380',
    nostrils: '101,281 109,276'
  },
  caudal: {
    kind: 'sickle',
    edge: '1136,142 1086,228 1032,305 1086,382 1134,468',
    front: '1048,212',
    rear: '1048,398',
    rays: 24,
    colors: '#7c948a #8c9678 #6c7866',
    tip: { color: '#14181c', width: 64, blur: 7, opacity: 0.95 }
  },
  fins: [
    {
      base: '364,0% 492,0%',
      edge: '380,140 416,114 464,136 504,166',
      spines: 8,
      spineWidth: 2.6,
      colors: '#4c7474 #8aa49c'
    },
    {
      rounding: 3,
      base: '506,0% 898,0%',
      edge: '620,112 616,150 646,179 770,226 906,276',
      front: '558,135',
      rays: 24,
      colors: '#6c8c80 #425c5c'
    },
    {
      rounding: 3,
      base: '586,100% 898,100%',
      edge: '678,472 676,438 694,410 800,366 906,334',
      front: '629,451',
      rays: 20,
      colors: '#d4d8c4 #9ca88c'
    },
    { base: '322,96% 352,98%', edge: '386,472 392,454 388,436', rays: 6, rounding: 5, colors: '#e8e8dc #b8c0ac' },
    {
      kind: 'sickle',
      base: '298,300 298,330',
      edge: '574,326 480,316 394,328 330,348',
      front: '420,282',
      opacity: 0.72,
      colors: '#c4d0c0 #a0b49c'
    }
  ],
  lateralLine: { points: '274,25% 360,20% 450,28% 510,45% 550,50%', isSolid: true },
  marks: [
    {
      kind: 'spot',
      points: '280,254',
      radius: 12,
      stretch: 0.7,
      angle: -24,
      color: '#10161a',
      blur: 1.4,
      layer: 'surface'
    },
    {
      kind: 'scutes',
      points: '540,50% 780,50% 974,50%',
      count: 46,
      width: [6, 17, 28, 14],
      color: '#5e7874',
      opacity: 0.75
    }
  ]
} satisfies FishDrawing
