import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '60,342 67,316 108,266 162,210 246,174 360,166 510,178 670,208 812,248 906,274 954,276 1004,268',
    ventral: '60,342 74,364 130,392 230,416 364,430 514,426 664,404 802,372 904,348 954,346 1004,354',
    colors: '0:#5c5544 20:#7c7462 46:#a39a8c 72:#cfcabc 95:#ece9e0',
    lineColor: '#26241a',
    sheen: 0.45,
    iridescence: ['#9c9c78', '#b4a8a8']
  },
  scales: { size: 9, strength: 0.75 },
  head: {
    eyes: [{ center: '182,252', radius: 17, iris: '#c4ac5c' }],
    mouth: { line: '62,342 102,346 154,360', lips: 12, maxilla: 17 },
    gillCover: '262,206 304,240 326,276 340,288! 322,302 308,340 274,382 216,413',
    preopercle: '234,240 252,296 252,352 206,384',
    nostrils: '132,264 144,258'
  },
  caudal: {
    edge: '1148,208 1130,256 1124,311 1130,366 1148,412',
    rays: 17,
    rounding: 4,
    colors: '#96907c #7c7864 #605e54',
    marks: [
      {
        kind: 'spots',
        region: '1000,270 1090,250 1090,372 1000,352',
        count: 26,
        radius: [2.4, 3.6],
        gap: 7,
        stretch: 1.8,
        color: '#dcc04c',
        opacity: 0.55,
        blur: 1
      }
    ]
  },
  fins: [
    {
      base: '312,0% 900,0%',
      edge: '326,136 384,118 510,124 660,152 800,190 892,220 924,260',
      spines: 7,
      rays: 25,
      spineShare: 23,
      notch: 0.12,
      spineWidth: 2.8,
      colors: '#77735e #948c70 #8c8468',
      margins: [{ color: '#d2b250', width: 7, opacity: 0.65 }]
    },
    {
      base: '540,100% 894,100%',
      edge: '560,462 630,472 770,440 880,402 918,362',
      spines: 2,
      rays: 23,
      spineShare: 8,
      colors: '#dcd6c6 #bcb6a4 #a09a8c'
    },
    {
      base: '330,94% 368,96%',
      edge: '440,508 448,478 422,440',
      spines: 1,
      rays: 5,
      rounding: 8,
      colors: '#e4e0d4 #b4ae9c'
    },
    {
      base: '322,320 316,354',
      edge: '520,352! 470,372 424,386 374,382',
      rays: 17,
      rounding: 6,
      colors: '#b0aa96 #948e78 #7c7864'
    }
  ],
  lateralLine: { points: '310,20% 480,19% 680,28% 860,45% 1000,50%', opacity: 0.22 },
  marks: [
    { kind: 'mottling', region: '100,0% 1000,0% 1000,55% 100,55%', size: 24, color: '#4c4834', opacity: 0.14, blur: 4 },
    { kind: 'stroke', points: '196,1% 250,1% 316,1%', width: [3, 12, 8], color: '#2a281e', opacity: 0.6, blur: 2 },
    {
      kind: 'stroke',
      layer: 'surface',
      points: '84,320 122,296 160,277 196,274',
      width: [10, 20, 20, 7],
      color: '#e2bc3c',
      opacity: 0.8,
      blur: 1.6
    },
    {
      kind: 'stroke',
      layer: 'surface',
      points: '84,320 122,296 160,277 196,274',
      width: [4, 11, 11, 3],
      color: '#2c8ee6',
      opacity: 0.93,
      blur: 1,
      roughness: 0.8
    }
  ]
} satisfies FishDrawing
