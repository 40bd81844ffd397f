import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '64,322 74,302 122,262 196,212 290,174 400,160 520,168 650,198 770,242 860,268 915,270 975,260',
    ventral: '60,330 70,346 120,382 210,418 340,442 480,446 610,432 720,404 810,368 880,354 925,355 975,364',
    colors: '0:#5a7274 13:#8a9ea0 28:#c0cbcd 50:#d9e1e2 72:#eef0ec 92:#f6f1d4',
    lineColor: '#233436',
    sheen: 1,
    iridescence: ['#b0d0d0', '#c8d0ec', '#f0e8b8']
  },
  scales: { size: 21, centers: { color: '#4a6462', levels: [6, 40], opacity: 0.14 } },
  head: {
    eyes: [{ center: '150,286', radius: 23, iris: '#dcd8b4' }],
    mouth: { line: '64,322 102,332 154,356', lowerLine: '60,330 100,338 154,356', lips: 7, maxilla: 19 },
    gillCover: '262,216 306,244 344,292 328,344 282,392 214,417',
    preopercle: '228,240 246,304 244,358 182,388',
    nostrils: '98,298 110,290'
  },
  caudal: {
    edge: '1118,208 1136,258 1146,314 1136,368 1116,418',
    rays: 17,
    rounding: 20,
    colors: '#c0c6ac #d6c86c #ccb450'
  },
  fins: [
    {
      base: '358,0% 556,0%',
      edge: '372,120 416,44 456,62 520,126 574,174',
      spines: 11,
      notch: 0.2,
      spineWidth: 3,
      colors: '#8ea29a #bcc4a8',
      margins: [{ color: '#4a5a58', width: 10, opacity: 0.4 }]
    },
    {
      base: '568,0% 836,0%',
      edge: '606,116 680,126 780,166 850,210 874,254',
      spines: 1,
      rays: 21,
      colors: '#9cac94 #d2c878'
    },
    {
      base: '690,100% 786,100%',
      edge: '752,516 794,502 826,450 826,392',
      spines: 2,
      spineWidth: 6,
      rays: 9,
      spineShare: 7,
      colors: '#f0e6a8 #e8bf2c'
    },
    { base: '358,94% 400,96%', edge: '444,542 476,506 460,458', spines: 1, rays: 5, colors: '#f4ecb8 #eac434' },
    {
      base: '338,332 336,364',
      edge: '504,346 474,378 426,398 374,392',
      rays: 16,
      colors: '#dfe0c8 #dccb74',
      opacity: 0.88
    }
  ],
  lateralLine: { points: '304,26% 440,25% 610,33% 790,48% 975,50%', opacity: 0.4 }
} satisfies FishDrawing
