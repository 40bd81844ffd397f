import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '66,306 76,290 130,252 220,206 330,176 450,168 590,182 730,220 850,262 910,272 976,262',
    ventral: '66,306 65,314! 76,328 130,364 230,404 350,426 490,430 630,412 760,374 860,342 915,336 976,346',
    colors: '0:#3a5a6c 14:#62869a 34:#a6bcc8 54:#d8e1e6 74:#eef2f3 92:#fbfcfb',
    lineColor: '#1d303c',
    sheen: 0.9,
    iridescence: ['#8fd0d8', '#d0c6e8']
  },
  scales: { size: 19 },
  head: {
    eyes: [{ center: '158,274', radius: 17, iris: '#d8d2b0' }],
    mouth: { line: '66,310 100,315 140,331', lips: 7, maxilla: 15 },
    gillCover: '258,220 296,250 324,290 308,336 268,378 206,395',
    preopercle: '222,246 240,296 228,342 174,362',
    nostrils: '110,282 122,276'
  },
  caudal: {
    edge: '1136,172 1098,240 1062,304 1098,368 1134,434',
    rays: 19,
    rounding: 7,
    colors: '#8fa6b2 #7893a3 #567284'
  },
  fins: [
    {
      base: '350,0% 836,0%',
      edge: '368,136 426,94 500,98 600,134 680,146 780,182 858,222 868,252',
      spines: 10,
      rays: 14,
      spineShare: 54,
      colors: '#68879a #a3b8c3'
    },
    {
      base: '680,100% 826,100%',
      edge: '696,430 738,466 800,440 850,394 856,362',
      spines: 3,
      rays: 10,
      spineShare: 24,
      colors: '#d5dee2 #9db2be'
    },
    { base: '352,94% 390,96%', edge: '456,500 452,468 432,436', spines: 1, rays: 6, colors: '#e8edee #aebfc8' },
    { base: '320,316 320,346', edge: '500,336 456,366 410,382 364,378', rays: 15, colors: '#c5d2d9 #97aebb' }
  ],
  lateralLine: { points: '296,26% 450,25% 640,33% 820,48% 976,50%' }
} satisfies FishDrawing
