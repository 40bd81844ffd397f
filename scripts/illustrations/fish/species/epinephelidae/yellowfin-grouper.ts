import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '72,306 84,288 148,246 246,200 358,174 480,168 620,184 758,220 866,254 928,260 1000,250',
    ventral: '56,322 64,344 130,384 240,420 372,442 512,442 652,422 780,386 876,360 932,356 1000,366',
    colors: '0:#736c52 20:#9c9678 48:#bfb9a0 74:#d2c8b4 96:#dcc8b8',
    lineColor: '#241c13',
    sheen: 0.26,
    grain: 1.3
  },
  scales: { size: 8, strength: 0.55 },
  head: {
    eyes: [{ center: '168,262', radius: 16, iris: '#c08a48' }],
    mouth: {
      line: '72,306 126,324 200,362',
      lowerLine: '56,322 120,336 200,362',
      lips: 12,
      maxilla: 27,
      lipColor: '#ab9a78',
      insideColor: '#8a4a22',
      teeth: [{ jaw: 'both', count: 8, length: 5.5, span: [18, 72] }]
    },
    gillCover: '290,210 342,236 386,276! 358,326 310,386 232,417',
    preopercle: '248,234 272,290 268,348 226,388',
    nostrils: '126,275 139,269'
  },
  caudal: {
    edge: '1146,202 1139,254 1135,308 1139,362 1146,414',
    rays: 17,
    rounding: 7,
    colors: '#a8a184 #87795c #5c4e3c',
    margins: [
      { color: '#1c1a1c', width: 18, opacity: 0.8 },
      { color: '#eeeeee', width: 2, opacity: 0.8 }
    ],
    marks: [{ kind: 'spots', count: 70, radius: [2.8, 4.4], gap: 7, color: '#4a2016', opacity: 0.65, blur: 0.8 }]
  },
  fins: [
    {
      base: '348,0% 864,0%',
      edge: '364,136 428,102 526,104 636,132 706,118 796,128 876,174 898,232',
      spines: 11,
      rays: 16,
      spineShare: 53,
      notch: 0.28,
      rounding: 20,
      colors: '#847c5e #8f8462 #6a5c44',
      marks: [
        { kind: 'spots', count: 90, radius: [2.8, 5], gap: 8, color: '#3c2016', opacity: 0.6, blur: 1 },
        {
          kind: 'stroke',
          points: '668,126 706,118 796,128 876,174 898,238',
          width: [8, 26, 28, 22],
          color: '#1c1a1c',
          opacity: 0.75,
          blur: 3.5
        }
      ]
    },
    {
      base: '700,100% 842,100%',
      edge: '722,440 780,482 852,472 892,426 880,388',
      spines: 3,
      notch: 0.2,
      spineWidth: 4.4,
      rays: 11,
      spineShare: 21,
      rounding: 16,
      colors: '#c6b8a0 #94805f #5c4e3c',
      margins: [{ color: '#1c1a1c', width: 13, opacity: 0.75 }],
      marks: [{ kind: 'spots', count: 44, radius: [2.6, 3.8], gap: 7, color: '#a52c1a', opacity: 0.7, blur: 0.7 }]
    },
    { base: '368,94% 410,96%', edge: '470,534 510,506 494,456', spines: 1, rays: 5, colors: '#cdbca6 #5c4a3a' },
    {
      base: '360,320 352,364',
      edge: '494,302 532,346 508,400 432,412',
      rays: 17,
      rounding: 26,
      opacity: 1,
      rayStrength: 1.2,
      colors: '0:#a8a084 45:#6e6046 58:#6a5634 72:#e6b416 100:#f8d422',
      marks: [
        {
          kind: 'spots',
          region: '360,310 450,305 455,350 410,390 355,370',
          count: 24,
          radius: [2.4, 3.6],
          gap: 6,
          color: '#3c2016',
          opacity: 0.65,
          blur: 0.7
        }
      ]
    }
  ],
  marks: [
    { kind: 'mottling', size: 26, coverage: 0.45, color: '#6a5436', opacity: 0.2, blur: 4 },
    {
      kind: 'spot',
      points:
        '360,9% 448,8% 540,8% 632,9% 720,10% 804,12% 420,25% 504,24% 590,25% 676,27% 760,29% 452,41% 548,42% 634,44% 718,46% 798,50% 586,60% 672,62% 756,67%',
      radius: 15.5,
      stretch: 2.05,
      angle: 6,
      color: '#2c1a0e',
      opacity: 0.8,
      blur: 2.4,
      roughness: 4
    },
    {
      kind: 'spot',
      points: '878,14% 952,14% 838,32% 910,40% 972,46% 866,60% 936,68% 300,11% 250,13% 316,28%',
      radius: 10,
      stretch: 2,
      angle: 4,
      color: '#2a1d16',
      opacity: 0.78,
      blur: 1.6,
      roughness: 2.5
    },
    {
      kind: 'spots',
      region: '100,4% 990,2% 990,64% 380,62% 210,46%',
      count: 440,
      radius: [2.2, 3.8],
      gap: 7,
      color: '#3c1c12',
      opacity: 0.62,
      blur: 0.7
    },
    {
      kind: 'spots',
      region: '90,70% 210,52% 380,62% 560,62% 990,64% 990,98% 90,98%',
      count: 440,
      radius: [2.6, 4.4],
      gap: 5,
      color: '#b43420',
      opacity: 0.82,
      blur: 0.7
    },
    {
      kind: 'stroke',
      layer: 'surface',
      points: ['334,259 356,253', '344,274 378,276', '340,290 361,296'],
      width: [5, 3.5, 0.5],
      color: '#f0e6d2',
      opacity: 0.26,
      ring: { color: '#241c13', width: 0.5, opacity: 0.22 }
    }
  ]
} satisfies FishDrawing
