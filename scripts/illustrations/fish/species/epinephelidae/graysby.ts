import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '60,320 70,309! 84,294 156,252 256,204 366,172 490,164 630,180 760,218 860,250 920,256 988,248',
    ventral: '60,320 68,340 136,376 246,416 380,440 520,442 660,422 780,388 864,366 924,362 988,370',
    colors: '0:#7f7468 20:#a39a8e 48:#c2bbb0 76:#d8cfc2 96:#e2d4c4',
    lineColor: '#3a1e10',
    sheen: 0.25
  },
  scales: { size: 10, strength: 0.55 },
  head: {
    eyes: [{ center: '172,270', radius: 17, iris: '#c8502a' }],
    mouth: { line: '69,312 130,329 214,364', lips: 12, maxilla: 27, lipColor: '#b98a66' },
    gillCover: '308,208 364,236 412,278! 384,328 330,390 246,414',
    preopercle: '264,232 292,290 288,348 246,388',
    nostrils: '130,285 142,279'
  },
  caudal: {
    edge: '1072,204 1124,242 1146,309 1124,376 1072,414',
    rays: 17,
    rounding: 34,
    rayStrength: 0.7,
    colors: '#b2a492 #9c8268 #7a5640',
    marks: [{ kind: 'spots', count: 140, radius: [3, 4.4], gap: 5, color: '#a8441a', opacity: 0.8, blur: 0.7 }]
  },
  fins: [
    {
      base: '376,0% 852,0%',
      edge: '404,138 468,108 554,106 632,124 700,108 800,112 884,156 904,218',
      spines: 9,
      rays: 14,
      spineShare: 47,
      notch: 0.32,
      rounding: 28,
      rayStrength: 0.7,
      colors: '#9b8e7e #a08a6c #8f6540',
      marks: [{ kind: 'spots', count: 190, radius: [2.8, 4.2], gap: 5, color: '#a8441a', opacity: 0.8, blur: 0.7 }]
    },
    {
      base: '712,100% 828,100%',
      edge: '734,444 800,490 872,484 906,440 880,396',
      spines: 3,
      notch: 0.2,
      spineWidth: 4.4,
      rays: 8,
      spineShare: 22,
      rounding: 24,
      rayStrength: 0.7,
      colors: '#cbbba6 #a48668 #7a5640',
      marks: [{ kind: 'spots', count: 70, radius: [3, 4.4], gap: 5, color: '#a8441a', opacity: 0.8, blur: 0.7 }]
    },
    {
      base: '390,94% 428,96%',
      edge: '474,522 516,500 506,454',
      spines: 1,
      rays: 5,
      rounding: 20,
      colors: '#d6c6b0 #a56c40',
      marks: [{ kind: 'spots', count: 20, radius: [2.6, 3.8], gap: 5, color: '#a8441a', opacity: 0.75, blur: 0.7 }]
    },
    {
      base: '386,326 376,368',
      edge: '520,306 560,352 536,406 454,416',
      rays: 16,
      rounding: 30,
      opacity: 0.96,
      colors: '#bda890 #b58556 #b86a2e',
      marks: [{ kind: 'spots', count: 60, radius: [2.4, 3.6], gap: 6, color: '#9c3c16', opacity: 0.65, blur: 0.7 }]
    }
  ],
  marks: [
    { kind: 'mottling', size: 40, coverage: 0.4, color: '#70543c', opacity: 0.2, blur: 6 },
    {
      kind: 'shape',
      points: '70,300 200,210 340,180 390,280 300,390 150,380',
      color: '#9c7040',
      opacity: 0.3,
      blur: 18
    },
    {
      kind: 'spots',
      region: '300,0% 984,0% 984,99% 300,99%',
      count: 950,
      radius: [4, 5.8],
      gap: 4.5,
      color: '#ad4618',
      opacity: 0.9,
      blur: 0.8
    },
    {
      kind: 'spots',
      region: '80,0% 294,0% 294,98% 80,98%',
      count: 250,
      radius: [3, 4.4],
      gap: 3.5,
      color: '#a04018',
      opacity: 0.88,
      blur: 0.7
    },
    {
      kind: 'spot',
      points: '490,9% 590,9.5% 688,11% 782,14%',
      radius: 9.5,
      color: '#100c0a',
      blur: 0.8,
      roughness: 1,
      ring: { color: '#ddd5c8', width: 4, opacity: 0.55, blur: 2.5 },
      layer: 'surface'
    },
    {
      kind: 'stroke',
      layer: 'surface',
      points: ['360,261 382,255', '370,276 404,278', '366,292 387,298'],
      width: [5, 3.5, 0.5],
      color: '#f0e6d2',
      opacity: 0.26,
      ring: { color: '#3a1e10', width: 0.5, opacity: 0.22 }
    }
  ]
} satisfies FishDrawing
