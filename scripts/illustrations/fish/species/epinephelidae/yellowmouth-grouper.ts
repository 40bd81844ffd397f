import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '70,304 82,288 146,250 244,204 354,176 474,170 610,186 744,224 850,258 910,264 980,254',
    ventral: '54,319 62,340 128,380 238,414 368,434 504,434 640,414 764,378 858,354 916,350 980,360',
    colors: '0:#7c705e 20:#a89e8a 48:#c8c0b0 74:#d9d4c8 96:#e6e3da',
    lineColor: '#2c241a',
    sheen: 0.3
  },
  scales: { size: 7, strength: 0.5 },
  head: {
    eyes: [{ center: '168,264', radius: 17, iris: '#e2c03c' }],
    mouth: {
      line: '70,304 124,319 196,354',
      lowerLine: '54,319 118,333 196,354',
      lips: 10,
      maxilla: 26,
      lipColor: '#c4b47c',
      insideColor: '#c8981c',
      teeth: [{ jaw: 'both', count: 8, length: 6, span: [18, 72] }]
    },
    gillCover: '286,212 338,238 380,278! 352,326 304,382 228,411',
    preopercle: '244,236 266,292 262,324! 274,338 264,354 220,384',
    nostrils: '124,276 138,270'
  },
  caudal: {
    edge: '1148,194 1128,236 1120,272 1118,307 1120,342 1128,378 1148,420',
    rays: 16,
    rounding: 1,
    colors: '#b0a692 #7c705c #50463c'
  },
  fins: [
    {
      base: '348,0% 848,0%',
      edge: '362,138 424,104 518,106 622,134 692,122 780,130 864,164! 880,236',
      spines: 11,
      rays: 17,
      spineShare: 50,
      notch: 0.22,
      rounding: 14,
      colors: '#91856f #8a7e66 #5a5042',
      marks: [
        {
          kind: 'stroke',
          points: '358,142 390,118 424,106 518,108 628,138',
          width: [30, 42, 42, 26],
          color: '#e9c82c',
          opacity: 0.82,
          blur: 6
        }
      ]
    },
    {
      base: '688,100% 828,100%',
      edge: '708,436 764,472 850,478! 870,428 864,384',
      spines: 3,
      notch: 0.2,
      spineWidth: 4.4,
      rays: 11,
      spineShare: 21,
      rounding: 12,
      colors: '#cbc4b4 #8a7e6a #50463c',
      margins: [{ color: '#f0efe8', width: 2.5, opacity: 0.8 }]
    },
    { base: '362,94% 402,96%', edge: '468,522 504,492 484,446', spines: 1, rays: 5, colors: '#d2ccbe #50463c' },
    {
      base: '356,320 348,360',
      edge: '482,308 512,346 490,392 420,402',
      rays: 17,
      rounding: 22,
      opacity: 0.95,
      colors: '#bab29c #8a7c54 #484034',
      margins: [{ color: '#f4f2ea', width: 4.5, opacity: 0.9 }]
    }
  ],
  lateralLine: { points: '346,22% 474,20% 650,29% 830,46% 976,50%', opacity: 0.15 },
  marks: [
    {
      kind: 'mottling',
      region: '300,0% 980,0% 980,70% 390,64%',
      size: 30,
      coverage: 0.5,
      color: '#7c6040',
      opacity: 0.2,
      blur: 5
    },
    {
      kind: 'spots',
      region: '290,0% 980,0% 980,68% 400,62% 392,36%',
      count: 1100,
      radius: [3.4, 5.4],
      gap: 2,
      color: '#5a3c1e',
      opacity: 0.76,
      blur: 1,
      roughness: 1
    },
    {
      kind: 'spots',
      region: '400,64% 980,71% 980,92% 400,86%',
      count: 300,
      radius: [2.6, 4.4],
      gap: 3.5,
      color: '#7c5c38',
      opacity: 0.42,
      blur: 1
    },
    {
      kind: 'spots',
      region: '100,2% 286,2% 380,38% 300,50% 190,40%',
      count: 170,
      radius: [2.4, 3.8],
      gap: 3.5,
      color: '#654626',
      opacity: 0.58,
      blur: 0.8
    },
    {
      kind: 'stroke',
      points: '110,320 160,334 202,352',
      width: [4, 18, 20],
      color: '#ecc428',
      opacity: 0.55,
      blur: 4,
      layer: 'surface'
    },
    {
      kind: 'fringe',
      points: '1137,208 1124,238 1116,272 1114,307 1116,342 1124,376 1137,406',
      count: 15,
      length: 15,
      width: 7,
      color: '#554b40',
      layer: 'behind'
    },
    {
      kind: 'stroke',
      layer: 'surface',
      points: ['328,261 350,255', '338,276 372,278', '334,292 355,298'],
      width: [5, 3.5, 0.5],
      color: '#f0e6d2',
      opacity: 0.26,
      ring: { color: '#2c241a', width: 0.5, opacity: 0.22 }
    }
  ]
} satisfies FishDrawing
