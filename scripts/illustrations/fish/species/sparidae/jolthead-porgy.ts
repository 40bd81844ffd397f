import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '78,366 85,347 132,276 196,196 270,140 370,116 500,126 640,172 770,242 856,274 934,266',
    ventral: '82,381 94,396 156,428 260,456 390,468 530,460 660,428 776,376 856,346 934,354',
    colors: '0:#70684c 15:#9c9470 36:#c4bea0 58:#dad8c8 80:#e8e8e2 96:#f6f4ee',
    lineColor: '#38321e',
    sheen: 0.9,
    iridescence: ['#e0c874', '#c0c4ec']
  },
  scales: { size: 21, edgeColor: '#8c7840', centers: { color: '#a8c8ec', levels: [8, 56], opacity: 0.55 } },
  head: {
    eyes: [{ center: '250,216', radius: 26, iris: '#ccb470', pupilSize: 0.6 }],
    mouth: {
      line: '78,366 120,371 168,388',
      lowerLine: '82,381 122,382 168,388',
      lips: 12,
      maxilla: 18,
      lipColor: '#ccc0b0',
      teeth: [{ jaw: 'both', count: 4, length: 6, span: [12, 48] }]
    },
    gillCover: '330,186 364,238 382,298 368,356 330,416 266,456',
    preopercle: '308,240 322,316 310,382 248,424',
    nostrils: '190,244 205,232'
  },
  caudal: {
    edge: '1130,154 1090,230 1032,310! 1088,390 1124,462',
    rays: 18,
    rounding: 6,
    colors: '#b8b49c #aca488 #948c74',
    bands: { count: 4, color: '#6c5c40', width: 9, opacity: 0.22, blur: 2 }
  },
  fins: [
    {
      base: '340,0% 800,0%',
      edge: '354,92 410,50 494,54 594,88 690,130 770,170 832,216 824,254',
      spines: 12,
      rays: 12,
      spineShare: 62,
      notch: 0.34,
      colors: '#9c9678 #c8c4ac',
      bands: { count: 2, color: '#7c6c48', width: 9, opacity: 0.25, blur: 3 }
    },
    {
      base: '648,100% 792,100%',
      edge: '662,462 702,490 760,468 812,428 818,378',
      spines: 3,
      rays: 10,
      spineShare: 28,
      colors: '#dcdacc #bcb69c'
    },
    {
      base: '392,94% 434,96%',
      edge: '516,548 510,510 498,476',
      front: '439,508',
      spines: 1,
      rays: 5,
      rounding: 5,
      colors: '#e4e2d8 #bcb8a4'
    },
    {
      base: '376,346 372,380',
      edge: '690,346 580,380 486,410 416,410',
      front: '530,326',
      rays: 15,
      rounding: 3,
      opacity: 0.66,
      colors: '#d4ceb0 #c8bc90'
    }
  ],
  lateralLine: { points: '354,23% 500,21% 660,28% 800,45% 928,50%' },
  marks: [
    {
      kind: 'shape',
      points: '84,350 190,210 250,250 286,330 230,384 150,362',
      color: '#9c8450',
      opacity: 0.5,
      blur: 14
    },
    {
      kind: 'mottling',
      size: 60,
      coverage: 0.3,
      region: '390,4% 860,4% 860,60% 390,60%',
      color: '#8c7844',
      opacity: 0.18,
      blur: 6
    },
    {
      kind: 'stroke',
      points: '196,258 226,254 256,254 282,243',
      width: [1, 7, 7, 2],
      color: '#4088d4',
      opacity: 0.9,
      blur: 0.9,
      layer: 'surface'
    },
    {
      kind: 'stroke',
      points: ['150,302 184,286 222,282', '168,326 208,310 256,306'],
      width: [1, 4, 1],
      color: '#b8c4e8',
      opacity: 0.55,
      blur: 1
    },
    {
      kind: 'stroke',
      points: '142,376 160,382 169,389 158,392 142,390',
      width: [0, 8, 10, 7, 0],
      color: '#dc8434',
      opacity: 0.68,
      blur: 2.4,
      layer: 'surface'
    }
  ]
} satisfies FishDrawing
