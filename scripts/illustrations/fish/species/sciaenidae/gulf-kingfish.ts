import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '58,336 66,318 114,288 190,252 280,224 370,212 490,218 630,240 770,270 880,290 940,292 1000,284',
    ventral: '58,336 66,347 80,351! 88,362 130,376 220,394 350,406 490,406 630,394 760,373 870,354 935,352 1000,360',
    colors: '0:#767c72 14:#a4a89c 32:#c9cfcd 52:#e0e4e5 72:#f1f2f2 90:#fbfbf8',
    lineColor: '#2f3738',
    sheen: 0.95,
    iridescence: ['#d4d8b0', '#c4d4ec']
  },
  scales: { size: 13 },
  head: {
    eyes: [{ center: '150,303', radius: 14, iris: '#d8d6bc' }],
    mouth: { line: '79,350 106,349 142,357', lips: 7, maxilla: 11 },
    gillCover: '246,258 280,274 308,304 296,340 260,374 208,391',
    preopercle: '212,274 228,316 220,352 170,370',
    nostrils: '106,314 118,309'
  },
  caudal: {
    edge: '1130,220 1118,270 1114,312 1138,356 1134,396 1106,410',
    rays: 18,
    rounding: 7,
    colors: '#c0c5be #bfc2b4 #a9ad9f',
    marks: [
      {
        kind: 'shape',
        points: '1064,236 1130,196 1150,230 1128,286 1098,272',
        color: '#14161a',
        opacity: 0.92,
        blur: 7
      }
    ]
  },
  fins: [
    {
      base: '340,0% 486,0%',
      edge: '412,88 440,118 470,176 504,216',
      spines: 10,
      notch: 0.07,
      spineWidth: 2.6,
      colors: '#aab0a8 #c3c6ba',
      margins: [{ color: '#6c706c', width: 9, opacity: 0.4 }]
    },
    {
      base: '498,0% 884,0%',
      edge: '530,176 620,186 760,220 872,250 912,280',
      spines: 1,
      rays: 24,
      colors: '#adb2a8 #cfd1c2'
    },
    {
      base: '684,100% 760,100%',
      edge: '736,452 772,448 796,414 794,382',
      spines: 1,
      rays: 7,
      colors: '#eeeee6 #d8d5bc'
    },
    { base: '352,94% 390,96%', edge: '440,480 468,454 448,416', spines: 1, rays: 5, colors: '#f2f1ea #dad6bc' },
    {
      base: '306,326 304,354',
      edge: '448,346 428,374 386,390 340,382',
      rays: 19,
      colors: '#d8dbd4 #bcc0b2',
      opacity: 0.88
    }
  ],
  lateralLine: { points: '280,28% 430,27% 600,35% 780,48% 1000,50%', opacity: 0.35 },
  marks: [
    {
      kind: 'stroke',
      // A pale rim keeps the black tail tip visible on a dark background.
      points: ['1050,266 1094,242 1128,222', '1128,222 1123,246 1115,280'],
      width: [1.5, 3, 1.5],
      color: '#b4bab2',
      opacity: 0.9,
      layer: 'behind'
    },
    {
      kind: 'stroke',
      points: '98,360 95,372 95,383',
      width: [15, 9, 6],
      color: '#d2d3cc',
      ring: { color: '#2f3738', width: 0.9, opacity: 0.75 },
      layer: 'behind'
    }
  ]
} satisfies FishDrawing
