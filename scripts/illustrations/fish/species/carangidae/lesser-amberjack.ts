import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '78,314 90,292 140,244 222,194 330,160 450,150 580,168 710,212 840,268 916,286 968,282',
    ventral: '80,322 96,340 156,380 260,422 400,446 540,442 670,406 800,352 906,323 968,327',
    colors: '0:#5a4c34 15:#867450 34:#b8a48c 54:#dccdc4 78:#ece4de 96:#f6f1ea',
    lineColor: '#30261a',
    sheen: 0.7,
    iridescence: ['#c8a468', '#dcb0c0', '#e4dce8'],
    tailBlend: 36
  },
  scales: { size: 8, strength: 0.55 },
  head: {
    eyes: [{ center: '176,276', radius: 23, iris: '#d8b458' }],
    mouth: { line: '78,314 118,324 166,340', lowerLine: '80,322 118,330 166,340', lips: 6, maxilla: 11 },
    gillCover: '278,206 314,248 330,300 310,366 246,417',
    preopercle: '246,242 262,306 250,358 206,392',
    nostrils: '122,282 131,277'
  },
  caudal: {
    kind: 'sickle',
    edge: '1124,152 1090,226 1038,304 1090,384 1122,456',
    front: '1036,206',
    rear: '1036,402',
    rays: 24,
    rounding: 6,
    colors: '#98845c #b09648 #857038'
  },
  fins: [
    {
      base: '408,0% 518,0%',
      edge: '420,132 450,114 492,126 528,154',
      spines: 8,
      spineWidth: 2.6,
      colors: '#6c5c40 #a08e66'
    },
    {
      base: '532,0% 900,0%',
      edge: '600,110 622,144 664,166 790,218 910,270',
      front: '562,128',
      rays: 30,
      rounding: 9,
      colors: '#b09a50 #7c6a40'
    },
    {
      base: '660,100% 900,100%',
      edge: '716,460 730,428 762,402 840,362 910,338',
      front: '684,440',
      rays: 19,
      rounding: 8,
      colors: '#cdb878 #94804c',
      tip: { color: '#faf6ec', width: 18, blur: 3 }
    },
    {
      base: '346,96% 380,98%',
      edge: '426,502 434,476 428,450',
      rays: 6,
      rounding: 6,
      colors: '#e8e0d0 #9a8856',
      leadingEdge: { color: '#f8f4ec', width: 4 }
    },
    {
      base: '334,316 334,346',
      edge: '452,334 428,350 392,360 356,358',
      front: '390,306',
      rays: 19,
      rounding: 7,
      opacity: 0.88,
      colors: '#d4c4a8 #b49c5c'
    }
  ],
  lateralLine: { points: '304,24% 410,20% 530,30% 660,47% 800,50% 950,50%', isSolid: true, opacity: 0.3 },
  marks: [
    {
      kind: 'shape',
      points: '90,290 160,210 300,150 370,180 300,230 170,280',
      color: '#c0ac88',
      opacity: 0.75,
      blur: 12
    },
    {
      kind: 'stroke',
      points: '200,284 330,290 520,292 740,300 930,304',
      width: [6, 15, 16, 11, 4],
      color: '#d8a838',
      opacity: 0.7,
      blur: 3.5
    },
    {
      kind: 'stroke',
      points: '140,314 176,276 206,240 232,208 254,176',
      width: [4, 32, 30, 27, 22],
      color: '#2e2214',
      opacity: 0.78,
      blur: 3,
      layer: 'surface'
    }
  ]
} satisfies FishDrawing
