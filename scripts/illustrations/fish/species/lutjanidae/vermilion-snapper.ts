import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '70,294 80,277 124,241 196,204 296,176 410,166 540,176 680,210 800,256 876,272 950,264',
    ventral: '63,304 72,322 120,360 210,398 340,423 490,427 640,404 780,360 876,340 950,346',
    colors: '0:#b41c28 16:#dc3234 36:#ee5c54 56:#f49c94 76:#f6d2ce 94:#fcf0ee',
    lineColor: '#5c1016',
    sheen: 0.7,
    iridescence: ['#ff8078', '#eec4dc']
  },
  scales: { size: 15, edgeColor: '#b43438', strength: 0.85 },
  head: {
    eyes: [{ center: '164,270', radius: 26, iris: '#d8261e', pupilSize: 0.56 }],
    mouth: { line: '70,294 94,308 122,332', lowerLine: '63,304 90,315 122,332', lips: 6, maxilla: 15 },
    gillCover: '250,218 286,250 314,288! 298,326 260,370 194,391',
    preopercle: '222,240 238,294 228,340 170,366',
    nostrils: '108,272 118,265'
  },
  caudal: {
    edge: '1136,164 1098,232 1062,286 1056,305 1062,324 1096,378 1132,444',
    rays: 18,
    rounding: 5,
    colors: '#e45450 #dc3434 #d02a2c'
  },
  fins: [
    {
      base: '316,0% 812,0%',
      edge: '332,140 388,96 470,94 580,120 690,155 780,187 842,226 834,256',
      spines: 12,
      rays: 11,
      spineShare: 65,
      notch: 0.2,
      colors: '#dc4440 #f08062',
      margins: [{ color: '#f6a838', width: 14, opacity: 0.7, blur: 4 }]
    },
    {
      base: '668,100% 796,100%',
      edge: '682,424 718,450 772,441 814,408 822,368',
      spines: 3,
      rays: 8,
      spineShare: 28,
      rounding: 20,
      colors: '#f8d0c8 #f0948c'
    },
    {
      base: '326,94% 364,96%',
      edge: '444,488 439,454 428,424',
      front: '370,448',
      spines: 1,
      rays: 5,
      rounding: 5,
      colors: '#f8d8d0 #f0a098'
    },
    {
      base: '306,316 306,346',
      edge: '500,326 452,354 398,372 346,370',
      front: '400,312',
      rays: 17,
      rounding: 5,
      opacity: 0.8,
      colors: '#f29080 #ec6854'
    }
  ],
  lateralLine: { points: '284,25% 460,24% 650,31% 810,46% 944,50%' },
  marks: [
    {
      kind: 'stripes',
      levels: [48, 57, 66, 75, 83],
      span: [330, 860],
      width: [2, 5, 5, 1],
      wave: [1.2, 70],
      rise: 6,
      color: '#eeb818',
      opacity: 0.88,
      blur: 0.7
    },
    {
      kind: 'stroke',
      points: [
        '340,22% 410,4%',
        '390,22% 460,4%',
        '440,22% 510,4%',
        '490,23% 560,4%',
        '540,24% 610,4%',
        '590,26% 660,5%',
        '640,28% 710,6%',
        '690,32% 760,8%'
      ],
      width: 3,
      dash: [6, 6],
      color: '#6c3050',
      opacity: 0.4,
      blur: 0.7
    }
  ]
} satisfies FishDrawing
