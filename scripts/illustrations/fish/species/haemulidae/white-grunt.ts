import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '66,326 74,309 128,272 190,210 268,158 370,136 500,144 640,186 776,244 866,266 952,256',
    ventral: '70,348 82,366 150,400 250,430 380,450 520,450 650,424 774,374 866,348 952,358',
    colors: '0:#66664c 16:#94906c 38:#bebc9e 60:#d8d8c6 80:#e8e8de 96:#f6f4ec',
    lineColor: '#34301c',
    sheen: 0.65,
    iridescence: ['#dcd088', '#b4d0e0']
  },
  scales: { size: 33, edgeColor: '#7c5a14', strength: 1.45 },
  head: {
    eyes: [{ center: '222,240', radius: 22, iris: '#c8b068' }],
    mouth: {
      line: '66,326 124,334 190,358',
      lowerLine: '70,348 128,351 190,358',
      lips: 12,
      maxilla: 19,
      lipColor: '#c4bca4',
      insideColor: '#b4402c'
    },
    gillCover: '310,190 350,234 374,286 358,338 318,394 248,428',
    preopercle: '288,222 306,292 298,356 232,396',
    nostrils: '162,262 175,251'
  },
  caudal: {
    edge: '1134,176 1096,244 1054,307! 1094,370 1130,436',
    rays: 18,
    rounding: 12,
    colors: '#a8a484 #8c8460 #6c6448'
  },
  fins: [
    {
      base: '342,0% 806,0%',
      edge: '356,108 412,58 494,62 590,100 676,148 748,148 816,184 842,222 828,248',
      spines: 12,
      rays: 16,
      spineShare: 59,
      notch: 0.32,
      colors: '#8c8864 #b4ae8c #a09468'
    },
    {
      base: '672,100% 792,100%',
      edge: '690,454 742,500 794,486 826,442 820,388',
      spines: 3,
      rays: 9,
      spineShare: 30,
      spineWidth: 5,
      rounding: 16,
      colors: '#c4c0a0 #948a60'
    },
    {
      base: '384,94% 428,96%',
      edge: '508,536 504,496 494,460',
      front: '431,496',
      spines: 1,
      rays: 5,
      rounding: 5,
      colors: '#e2e0d0 #bcb698'
    },
    {
      base: '368,330 366,364',
      edge: '592,338 534,372 468,396 410,394',
      front: '476,322',
      rays: 16,
      rounding: 6,
      opacity: 0.72,
      colors: '#d0caa8 #c4b888'
    }
  ],
  lateralLine: { points: '342,28% 490,28% 660,35% 810,47% 946,50%' },
  marks: [
    {
      kind: 'shape',
      points: '66,322 186,206 290,150 342,220 366,290 330,370 240,404 150,380',
      color: '#c4ac54',
      opacity: 0.6,
      blur: 20
    },
    {
      kind: 'stroke',
      points: [
        '176,232 220,194 270,172 306,168',
        '206,216 250,196 312,194',
        '246,222 286,214 328,218',
        '250,243 296,238 344,244',
        '104,298 150,272 196,248',
        '112,308 164,284 220,273 290,263 356,268',
        '142,314 196,297 270,287 364,292',
        '176,324 230,314 290,310 360,316',
        '204,342 260,336 306,334 350,338',
        '206,364 260,360 334,360',
        '176,386 246,383 312,382'
      ],
      width: [1.5, 5, 4.5, 0],
      wave: [1.4, 52],
      color: '#4c90cc',
      opacity: 0.85,
      blur: 0.8,
      ring: { color: '#24507c', width: 0.8, opacity: 0.35 }
    },
    {
      kind: 'shape',
      points: '384,40% 520,38% 680,44% 820,56% 920,60% 920,94% 700,94% 520,94% 350,94% 384,66%',
      color: '#d8d8c8',
      opacity: 0.6,
      blur: 10,
      layer: 'surface'
    },
    {
      kind: 'reticulation',
      size: 14,
      width: 1.2,
      region: '384,42% 680,46% 900,58% 900,92% 350,92% 386,62%',
      color: '#8a7434',
      opacity: 0.26,
      layer: 'surface'
    }
  ]
} satisfies FishDrawing
