import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '62,300 74,288 130,260 220,230 330,212 450,208 600,220 760,246 900,270 960,272 1024,264',
    ventral: '52,314 62,328 120,354 220,378 350,394 500,396 650,384 790,360 900,342 960,340 1024,348',
    colors: '0:#34504c 14:#5c7d78 32:#9fb2b2 50:#d2d6dd 70:#eceef1 90:#fbfbf8',
    lineColor: '#1c2a2c',
    sheen: 0.85,
    iridescence: ['#7fc4c0', '#c7aee0', '#f0dcd8']
  },
  scales: { size: 12, strength: 0.8 },
  head: {
    eyes: [{ center: '142,282', radius: 13, iris: '#dcc25c' }],
    mouth: {
      line: '62,300 102,309 154,328',
      lowerLine: '52,314 100,322 154,328',
      lips: 6,
      maxilla: 15,
      insideColor: '#b9802c',
      teeth: [
        { jaw: 'upper', count: 2, length: 12, span: [11, 20] },
        { jaw: 'lower', count: 7, length: 4, span: [12, 65] }
      ]
    },
    gillCover: '244,246 280,264 310,292 296,326 258,360 196,373',
    preopercle: '212,264 228,302 218,336 172,352',
    nostrils: '104,284 114,281'
  },
  caudal: {
    edge: '1146,222 1146,264 1148,306 1144,350 1142,392',
    rays: 17,
    colors: '#9aa79c #b5b07c #8c8c68',
    margins: [{ color: '#3a4038', width: 6, opacity: 0.5 }],
    marks: [{ kind: 'spots', count: 34, radius: [3, 5.5], color: '#1b2022', opacity: 0.88, blur: 0.6 }]
  },
  fins: [
    {
      base: '362,0% 556,0%',
      edge: '380,176 422,122 470,130 530,174 574,212',
      spines: 10,
      colors: '#76897e #aab08e',
      marks: [{ kind: 'spots', count: 9, radius: [3, 4.5], color: '#1b2022', opacity: 0.75, blur: 0.6 }]
    },
    {
      base: '570,0% 890,0%',
      edge: '602,166 680,174 800,202 890,228 922,256',
      rays: 25,
      colors: '#7d8f80 #b9b784',
      marks: [{ kind: 'spots', count: 32, radius: [3, 5], color: '#1b2022', opacity: 0.88, blur: 0.6 }]
    },
    { base: '768,100% 848,100%', edge: '814,438 850,428 872,396 876,368', rays: 10, colors: '#ecebd8 #dcc874' },
    { base: '336,93% 370,95%', edge: '430,454 428,428 408,402', rays: 7, colors: '#f1efe0 #e0cc7c' },
    { base: '306,316 306,342', edge: '432,332 412,356 378,370 344,366', rays: 15, colors: '#cfd0bc #c9b870' }
  ],
  lateralLine: { points: '284,28% 430,29% 620,38% 800,49% 1024,50%', opacity: 0.3 },
  marks: [
    {
      kind: 'spots',
      region: '340,8% 1010,8% 1010,70% 760,58% 380,50%',
      count: 74,
      radius: [4, 7],
      gap: 11,
      color: '#171d20',
      opacity: 0.9,
      blur: 0.7,
      layer: 'surface'
    }
  ]
} satisfies FishDrawing
