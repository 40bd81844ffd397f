import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '64,312 72,295 116,255 186,214 280,180 390,166 520,175 660,209 786,254 876,270 966,262',
    ventral: '68,327 80,341 140,370 236,398 370,420 510,422 650,400 780,362 876,344 966,350',
    colors: '0:#74786a 16:#a0a496 38:#c8ccc6 60:#dfe2e2 80:#ececee 96:#f8f6f6',
    lineColor: '#383a34',
    sheen: 0.85,
    iridescence: ['#dcdca8', '#ccc8e8']
  },
  scales: { size: 16, strength: 0.9 },
  head: {
    eyes: [{ center: '176,268', radius: 26, iris: '#d4c48c', pupilSize: 0.62 }],
    mouth: {
      line: '64,312 112,320 168,342',
      lowerLine: '68,327 114,332 168,342',
      lips: 8,
      maxilla: 15,
      lipColor: '#ccc4c4',
      insideColor: '#cc3c28'
    },
    gillCover: '268,216 304,250 326,290 312,330 276,372 214,392',
    preopercle: '242,238 258,294 250,342 198,368',
    nostrils: '118,272 129,264'
  },
  caudal: {
    edge: '1136,178 1104,240 1054,306! 1102,372 1132,434',
    rays: 18,
    rounding: 8,
    colors: '#b4b8b4 #9ca8ac #84949c'
  },
  fins: [
    {
      base: '322,0% 818,0%',
      edge: '338,144 394,98 476,98 580,130 676,176 748,177 816,208 848,238 838,258',
      spines: 13,
      rays: 15,
      spineShare: 62,
      spineWidth: 3,
      notch: 0.28,
      colors: '#a0a490 #c4c8b8'
    },
    {
      base: '684,100% 800,100%',
      edge: '698,418 734,452 782,438 820,406 824,370',
      spines: 3,
      rays: 9,
      spineShare: 30,
      colors: '#dedcd0 #c0c0ac'
    },
    {
      base: '346,94% 384,96%',
      edge: '466,488 459,454 446,424',
      front: '391,448',
      spines: 1,
      rays: 5,
      rounding: 5,
      colors: '#e8e8e8 #bcc8d0'
    },
    {
      base: '320,322 320,352',
      edge: '520,340 468,364 412,380 360,376',
      front: '418,318',
      rays: 17,
      rounding: 5,
      opacity: 0.6,
      colors: '#dcd4c8 #ccc4b0'
    }
  ],
  lateralLine: { points: '298,26% 470,25% 650,32% 810,46% 900,50%', opacity: 0.3 },
  marks: [
    {
      kind: 'stripes',
      levels: [10, 33, 57, 66],
      span: [330, 820],
      width: [1, 3, 3, 1],
      color: '#ccb040',
      opacity: 0.4,
      blur: 0.8
    },
    {
      kind: 'stroke',
      points: '78,296 130,280 200,272 330,278 520,284 720,296 910,305',
      width: [7, 14, 19, 19, 17, 13],
      color: '#dca410',
      opacity: 0.95,
      blur: 1.2
    },
    {
      kind: 'stroke',
      points: '160,238 240,221 380,217 540,226 680,246 800,272',
      width: [3, 8, 9, 8, 3],
      color: '#dca818',
      opacity: 0.92,
      blur: 1
    },
    {
      kind: 'spot',
      points: '936,306',
      radius: 23,
      stretch: 1.2,
      color: '#1a181c',
      opacity: 0.88,
      blur: 3.5,
      roughness: 3,
      layer: 'front'
    }
  ]
} satisfies FishDrawing
