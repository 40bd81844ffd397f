import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '58,304 68,289 116,255 190,218 290,192 400,184 520,194 650,226 760,262 836,277 904,270',
    ventral: '54,314 65,329 120,360 210,390 340,408 480,406 610,386 740,352 836,334 904,340',
    colors: '0:#4c6490 16:#7088b8 34:#9cacd0 52:#dcd4e0 72:#f2e6ea 94:#fbf8f8',
    lineColor: '#2c3654',
    sheen: 0.65,
    iridescence: ['#a8b4ec', '#f4ccdc']
  },
  scales: { size: 15, strength: 0.7 },
  head: {
    eyes: [{ center: '156,274', radius: 19, iris: '#e0683c' }],
    mouth: {
      line: '58,304 92,314 130,334',
      lowerLine: '54,314 90,321 130,334',
      lips: 6,
      maxilla: 15,
      lipColor: '#c8bcc4'
    },
    gillCover: '240,224 274,254 304,290! 286,326 250,366 188,384',
    preopercle: '212,246 228,298 218,340 166,362',
    nostrils: '108,278 119,272'
  },
  caudal: {
    edge: '1150,142 1064,220 1008,284 1000,305 1008,326 1060,388 1140,464',
    front: '1010,202',
    rear: '1006,406',
    rays: 20,
    rounding: 3,
    colors: '#f2c810 #f8d214 #f4c818',
    rayColor: '#e8c018'
  },
  fins: [
    {
      base: '312,0% 772,0%',
      edge: '328,162 384,126 466,126 560,148 650,176 740,208 806,240 794,264',
      spines: 10,
      rays: 13,
      spineShare: 52,
      notch: 0.2,
      spineWidth: 3,
      colors: '#a4b0a4 #e4d050 #f4d020'
    },
    {
      base: '632,100% 756,100%',
      edge: '646,406 682,432 736,418 780,392 782,360',
      spines: 3,
      rays: 9,
      spineShare: 26,
      colors: '#eee8e4 #e8dca8'
    },
    {
      base: '320,94% 356,96%',
      edge: '442,472 433,441 418,414',
      front: '366,432',
      spines: 1,
      rays: 5,
      rounding: 5,
      colors: '#f2ecec #dcd4d4'
    },
    {
      base: '298,324 298,351',
      edge: '520,356 452,372 392,380 338,374',
      front: '404,324',
      rays: 15,
      rounding: 4,
      opacity: 0.6,
      colors: '#ecd8dc #e4c8c4'
    }
  ],
  lateralLine: { points: '274,25% 440,24% 620,32% 770,47% 898,50%', opacity: 0.3 },
  marks: [
    {
      kind: 'stripes',
      levels: [64, 72, 80, 87],
      span: [310, 790],
      width: [1, 3.5, 3, 1],
      color: '#e8b460',
      opacity: 0.5,
      blur: 0.8
    },
    {
      kind: 'spots',
      count: 44,
      radius: [5, 9.5],
      gap: 8,
      stretch: 1.4,
      region: '270,8% 700,8% 640,26% 460,33% 280,34%',
      color: '#f4d21c',
      opacity: 0.95,
      blur: 1,
      roughness: 2
    },
    {
      kind: 'shape',
      points:
        '62,298! 150,288 300,279 460,277 600,272 700,260 760,244! 920,250! 920,356! 850,332 760,318 620,311 460,305 300,301 150,304 64,305!',
      color: '#f6cc08',
      opacity: 0.97,
      blur: 1.5
    },
    {
      kind: 'stroke',
      points: '200,294 400,291 620,292 780,292 880,304',
      width: [6, 18, 30, 38, 40],
      color: '#f8ce0c',
      opacity: 0.55,
      blur: 2,
      layer: 'surface'
    }
  ]
} satisfies FishDrawing
