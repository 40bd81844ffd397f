import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '130,342 138,321 180,266 240,192 326,138 440,116 570,126 700,172 800,238 866,268 950,260',
    ventral: '133,364 145,382 200,416 300,460 420,484 550,480 680,442 790,382 866,354 950,362',
    colors: '0:#5c625a 16:#92978a 40:#c3c5b8 66:#e0dfd4 92:#f3f1e8',
    lineColor: '#22241f',
    sheen: 0.55,
    iridescence: ['#d8d09a', '#c8cfd8']
  },
  scales: { size: 21 },
  head: {
    eyes: [{ center: '256,240', radius: 18, iris: '#c9a850' }],
    mouth: {
      line: '130,342 162,346 200,364',
      lowerLine: '133,364 164,364 200,364',
      lips: 11,
      maxilla: 17,
      lipColor: '#b9b6a6',
      teeth: [{ jaw: 'both', count: 5, length: 6.6, span: [10, 50], isBlunt: true }]
    },
    gillCover: '326,204 362,248 384,296 368,356 328,412 268,447',
    preopercle: '302,250 316,320 302,378 240,410',
    nostrils: '210,262 222,252'
  },
  caudal: {
    edge: '1090,186 1078,248 1052,310 1076,372 1086,432',
    rays: 18,
    rounding: 16,
    colors: '#8c9086 #6f746c #4e534e'
  },
  fins: [
    {
      base: '366,0% 816,0%',
      edge: '378,90 440,32 520,26 620,56 712,108 790,138 852,192 850,236',
      spines: 12,
      rays: 12,
      spineShare: 68,
      spineWidth: 5,
      notch: 0.44,
      colors: '#55594f #8d9084',
      rayColor: '#c8c8b8'
    },
    {
      base: '660,100% 808,100%',
      edge: '676,488 730,540 790,512 836,446 838,398',
      spines: 3,
      rays: 10,
      spineShare: 30,
      spineWidth: 6,
      colors: '#7a7d74 #41453f'
    },
    {
      base: '392,94% 436,96%',
      edge: '520,564 510,528 492,494',
      rounding: 6,
      spines: 1,
      rays: 6,
      colors: '#8d9088 #383c3c'
    },
    {
      base: '374,338 372,372',
      edge: '628,336 550,376 476,404 414,404',
      front: '490,326',
      rays: 16,
      rounding: 5,
      opacity: 0.75,
      colors: '#b9b8a4 #8f9080'
    }
  ],
  lateralLine: { points: '356,26% 500,22% 680,28% 820,46% 950,50%' },
  marks: [
    { kind: 'shape', points: '120,330 230,180 310,140 296,220 220,300', color: '#55584c', opacity: 0.45, blur: 16 },
    {
      kind: 'bars',
      x: [334],
      levels: [-3, 30],
      width: [40, 30, 6],
      slant: 14,
      color: '#1c1d1e',
      opacity: 0.88,
      blur: 2.5,
      roughness: 2
    },
    {
      kind: 'bars',
      x: [428, 528, 626, 718],
      levels: [-3, 88],
      width: [48, 44, 16],
      slant: 10,
      bend: 6,
      color: '#1c1d1e',
      opacity: 0.92,
      blur: 2,
      roughness: 2
    },
    {
      kind: 'bars',
      x: [802, 888],
      levels: [-3, 92],
      width: [34, 32, 18],
      bend: 4,
      color: '#1c1d1e',
      opacity: 0.9,
      blur: 2,
      roughness: 2
    }
  ]
} satisfies FishDrawing
