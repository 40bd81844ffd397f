import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '72,314 81,296 130,248 202,198 296,164 410,150 540,158 680,194 800,242 886,262 972,250',
    ventral: '70,329 81,346 140,384 240,420 376,441 516,440 656,416 786,372 886,350 972,360',
    colors: '0:#b41e26 14:#dc3630 36:#ee6454 58:#f49c8c 78:#f4cec6 94:#faeeea',
    lineColor: '#5a1212',
    sheen: 0.6,
    iridescence: ['#ff8c70', '#f4c0cc']
  },
  scales: { size: 20, edgeColor: '#b0302a' },
  head: {
    eyes: [{ center: '190,254', radius: 24, iris: '#ee8c28' }],
    mouth: {
      line: '72,314 116,323 170,348',
      lowerLine: '70,329 116,334 170,348',
      lips: 9,
      maxilla: 21,
      teeth: [{ jaw: 'both', count: 7, length: 5 }]
    },
    gillCover: '284,200 324,236 356,280! 336,326 294,382 222,414',
    preopercle: '254,226 272,288 262,344 200,380',
    nostrils: '134,268 146,259'
  },
  caudal: {
    edge: '1132,178 1114,242 1092,305 1112,368 1128,432',
    rays: 18,
    rounding: 11,
    colors: '#f09438 #f6b428 #f4a824',
    rayColor: '#e8942c'
  },
  fins: [
    {
      base: '344,0% 824,0%',
      edge: '360,122 418,80 500,80 596,108 680,136 764,142 838,178 864,218 848,244',
      spines: 10,
      rays: 14,
      spineShare: 55,
      colors: '#d83a34 #ec6c50',
      marks: [{ kind: 'spot', points: '850,212', radius: 56, color: '#f6b030', opacity: 0.85, blur: 20 }]
    },
    {
      base: '684,100% 806,100%',
      edge: '702,444 752,478 808,474 840,434 834,384',
      spines: 3,
      rays: 8,
      spineShare: 28,
      rounding: 22,
      colors: '#f4a080 #f6b02c'
    },
    {
      base: '364,94% 406,96%',
      edge: '490,518 484,481 472,448',
      front: '411,478',
      spines: 1,
      rays: 5,
      rounding: 5,
      colors: '#f6b8a0 #f4a434'
    },
    {
      base: '352,328 350,362',
      edge: '590,366 520,388 452,400 394,392',
      front: '468,328',
      rays: 16,
      rounding: 5,
      opacity: 0.85,
      colors: '#f08870 #f08448'
    }
  ],
  lateralLine: { points: '320,25% 480,23% 660,30% 820,46% 966,50%' },
  marks: [
    { kind: 'shape', points: '840,236 990,226 990,330 890,300', color: '#f6b428', opacity: 0.8, blur: 18 },
    {
      kind: 'shape',
      points: '346,320 360,310 376,319 379,342 367,364 343,375! 351,354 348,336',
      color: '#1c1012',
      opacity: 0.92,
      blur: 2.6,
      roughness: 1.5,
      layer: 'front'
    }
  ]
} satisfies FishDrawing
