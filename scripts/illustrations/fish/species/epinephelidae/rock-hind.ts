import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '70,310 82,294 140,258 176,238 250,200 358,166 480,158 620,178 760,224 866,258 924,264 994,256',
    ventral: '58,324 66,342 130,378 240,418 370,444 510,448 650,426 780,382 870,358 928,354 994,362',
    colors: '0:#827648 20:#a79a68 48:#c6ba8c 76:#d9d0ac 96:#e5dec4',
    lineColor: '#2d1e0e',
    sheen: 0.22,
    grain: 1.4
  },
  scales: { size: 9, strength: 0.55 },
  head: {
    eyes: [{ center: '170,268', radius: 17, iris: '#b5733a' }],
    mouth: {
      line: '70,310 124,324 192,356',
      lowerLine: '58,324 118,335 192,356',
      lips: 12,
      maxilla: 25,
      lipColor: '#b39c6c',
      teeth: [{ jaw: 'both', count: 8, length: 3.5, span: [18, 72] }]
    },
    gillCover: '292,216 346,242 394,280! 364,328 314,384 232,410',
    preopercle: '250,240 276,294 274,346 230,384',
    nostrils: '126,283 139,277'
  },
  caudal: {
    edge: '1100,208 1132,252 1143,309 1132,366 1100,410',
    rays: 17,
    rounding: 26,
    rayStrength: 0.7,
    colors: '#b5a876 #968650 #6b5a34',
    marks: [
      { kind: 'spots', count: 80, radius: [3.4, 5], gap: 7, color: '#74260f', opacity: 0.8, blur: 0.7 },
      { kind: 'spots', count: 20, radius: [2.5, 4], gap: 18, color: '#f0ead0', opacity: 0.6, blur: 1 }
    ]
  },
  fins: [
    {
      base: '346,0% 858,0%',
      edge: '374,132 444,92 544,92 646,122 712,112 802,124 880,172 900,232',
      spines: 11,
      rays: 17,
      spineShare: 54,
      notch: 0.32,
      rounding: 24,
      rayStrength: 0.7,
      colors: '#8c7e50 #8e8050 #7e6c3c',
      marks: [
        { kind: 'spots', count: 120, radius: [3, 4.6], gap: 7, color: '#74260f', opacity: 0.8, blur: 0.7 },
        { kind: 'spots', count: 30, radius: [2, 3.5], gap: 18, color: '#f0ead0', opacity: 0.6, blur: 1 },
        {
          kind: 'spot',
          points: '492,0% 640,0% 776,0%',
          radius: 17,
          stretch: 1.7,
          color: '#1d140c',
          opacity: 0.8,
          blur: 4
        }
      ]
    },
    {
      base: '714,100% 832,100%',
      edge: '736,438 798,484 866,476 898,432 876,388',
      spines: 3,
      notch: 0.2,
      spineWidth: 4.4,
      rays: 8,
      spineShare: 22,
      rounding: 22,
      rayStrength: 0.7,
      colors: '#cdc298 #a08f58 #6b5a34',
      marks: [{ kind: 'spots', count: 34, radius: [3.6, 5.4], gap: 7, color: '#872a12', opacity: 0.8, blur: 0.7 }]
    },
    {
      base: '376,94% 418,96%',
      edge: '462,530 510,508 504,454',
      spines: 1,
      rays: 5,
      rounding: 20,
      colors: '#d9d0ac #9a8650',
      marks: [{ kind: 'spots', count: 16, radius: [3.4, 5], gap: 7, color: '#872a12', opacity: 0.8, blur: 0.7 }]
    },
    {
      base: '368,324 358,366',
      edge: '488,306 526,348 504,398 430,410',
      rays: 19,
      rounding: 28,
      opacity: 0.97,
      rayStrength: 0.7,
      colors: '#c0b280 #ab9758 #8c7436',
      marks: [{ kind: 'spots', count: 40, radius: [3, 4.6], gap: 7, color: '#872a12', opacity: 0.8, blur: 0.7 }]
    }
  ],
  marks: [
    { kind: 'mottling', size: 30, coverage: 0.45, color: '#6a5428', opacity: 0.26, blur: 4 },
    {
      kind: 'bars',
      x: [492, 640, 776],
      levels: [5, 66],
      width: [64, 44, 10],
      slant: -22,
      color: '#57431f',
      opacity: 0.45,
      blur: 7,
      roughness: 5
    },
    {
      kind: 'spots',
      region: '300,10% 980,14% 980,80% 300,76%',
      count: 34,
      radius: [7, 12],
      gap: 22,
      color: '#f3edd6',
      opacity: 0.65,
      blur: 2.5,
      roughness: 3
    },
    {
      kind: 'spots',
      region: '250,0% 990,0% 990,52% 250,52%',
      count: 480,
      radius: [3.2, 5.4],
      gap: 6,
      color: '#6f2810',
      opacity: 0.88,
      blur: 0.7
    },
    {
      kind: 'spots',
      region: '250,57% 990,62% 990,99% 250,99%',
      count: 220,
      radius: [6, 9],
      gap: 6.5,
      color: '#93341a',
      opacity: 0.9,
      blur: 0.8
    },
    {
      kind: 'spots',
      region: '84,0% 240,0% 240,97% 84,97%',
      count: 84,
      radius: [3.2, 5],
      gap: 5.5,
      color: '#8e3016',
      opacity: 0.9,
      blur: 0.6
    },
    {
      kind: 'spot',
      points: '492,3% 640,4% 776,4%',
      radius: 27,
      stretch: 1.35,
      angle: 10,
      color: '#1d140c',
      opacity: 0.8,
      blur: 3.5,
      roughness: 7,
      layer: 'surface'
    },
    {
      kind: 'shape',
      points: '896,-8%! 956,-8%! 954,24% 926,38% 898,26%',
      color: '#16100a',
      opacity: 0.92,
      blur: 2,
      roughness: 2.5,
      layer: 'surface'
    },
    {
      kind: 'stroke',
      layer: 'surface',
      points: ['342,263 364,257', '352,278 386,280', '348,294 369,300'],
      width: [5, 3.5, 0.5],
      color: '#f0e6d2',
      opacity: 0.26,
      ring: { color: '#2d1e0e', width: 0.5, opacity: 0.22 }
    }
  ]
} satisfies FishDrawing
