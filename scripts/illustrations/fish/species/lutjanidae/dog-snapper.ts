import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '66,326 75,308 128,262 200,202 290,156 400,134 530,140 670,182 800,240 886,260 974,248',
    ventral: '70,346 82,362 146,396 246,432 380,455 520,454 660,426 790,378 886,354 974,364',
    colors: '0:#4e4428 16:#7a6236 38:#ab7c4c 60:#ca9064 80:#e0ae90 96:#efd6c4',
    lineColor: '#33200e',
    sheen: 0.45,
    iridescence: ['#c8a458', '#e08c68']
  },
  scales: { size: 21, edgeColor: '#6a4020' },
  head: {
    eyes: [{ center: '208,250', radius: 19, iris: '#cc8a44' }],
    mouth: {
      line: '66,326 120,337 184,362',
      lowerLine: '70,346 122,352 184,362',
      lips: 10,
      maxilla: 20,
      lipColor: '#b08c6c',
      teeth: [
        { jaw: 'both', count: 6, length: 4.5, span: [32, 74] },
        { jaw: 'upper', count: 2, length: 25, span: [14, 26] }
      ]
    },
    gillCover: '304,194 346,236 384,286! 362,334 316,392 238,429',
    preopercle: '278,226 298,292 290,354 226,394',
    nostrils: '148,272 161,262'
  },
  caudal: {
    edge: '1136,174 1120,240 1096,306 1118,372 1132,436',
    rays: 18,
    rounding: 12,
    colors: '#b07c4c #a0683e #845236'
  },
  fins: [
    {
      base: '364,0% 826,0%',
      edge: '380,106 438,66 520,68 610,98 684,130 768,126 842,166 872,212 852,242',
      spines: 10,
      rays: 14,
      spineShare: 54,
      colors: '#7c6238 #a87a44 #b8763c'
    },
    {
      base: '690,100% 810,100%',
      edge: '708,454 760,492 818,488 850,444 840,392',
      spines: 3,
      rays: 8,
      spineShare: 28,
      rounding: 20,
      colors: '#cc946c #a8603c'
    },
    {
      base: '388,94% 432,96%',
      edge: '520,534 512,497 498,464',
      front: '438,494',
      spines: 1,
      rays: 5,
      rounding: 5,
      colors: '#e0b090 #c07848'
    },
    {
      base: '370,334 368,370',
      edge: '624,382 548,402 474,412 414,402',
      front: '490,340',
      rays: 16,
      rounding: 5,
      opacity: 0.8,
      colors: '#cc9464 #bc7444'
    }
  ],
  lateralLine: { points: '340,25% 490,23% 670,30% 820,46% 968,50%' },
  marks: [
    {
      kind: 'shape',
      points: '60,322 190,200 310,160 340,290 280,370 150,366',
      color: '#5e4a32',
      opacity: 0.5,
      blur: 16
    },
    {
      kind: 'shape',
      points: '200,268! 217,270! 221,312 226,364! 196,360 166,340! 186,304',
      color: '#fbf3e6',
      opacity: 0.92,
      blur: 4.5,
      roughness: 2
    },
    {
      kind: 'spot',
      points: '140,305 155,298 173,295 233,288 249,291 268,291 285,297 307,298 326,303',
      radius: 3.6,
      stretch: 1.45,
      color: '#8cd0f0',
      opacity: 0.9,
      blur: 0.6,
      roughness: 1,
      ring: { color: '#2c4a68', width: 1.2, opacity: 0.4 },
      layer: 'surface'
    }
  ]
} satisfies FishDrawing
