import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '60,332 69,321! 80,304 140,268 180,245 256,209 360,184 480,180 620,198 760,234 866,264 926,268 998,260',
    ventral: '60,332 68,352 134,384 240,412 370,428 510,428 650,410 780,378 870,354 930,350 998,358',
    colors: '0:#a59b72 20:#cdbd98 48:#e8d3b6 75:#efcdb8 96:#edb9a6',
    lineColor: '#41200f',
    sheen: 0.3
  },
  scales: { size: 8, strength: 0.5 },
  head: {
    eyes: [{ center: '176,276', radius: 19, iris: '#c9683a' }],
    mouth: { line: '68,324 122,338 190,364', lips: 12, maxilla: 23, lipColor: '#dc9c84' },
    gillCover: '296,222 348,248 392,284! 362,328 312,382 232,408',
    preopercle: '254,246 278,298 274,348 230,382',
    nostrils: '130,292 143,286'
  },
  caudal: {
    edge: '1124,208 1138,256 1142,309 1138,362 1124,410',
    rays: 17,
    rounding: 18,
    colors: '#d3bd98 #a3955e #6d6a42',
    margins: [
      { color: '#15151c', width: 42, opacity: 0.88, blur: 7 },
      { color: '#f4f4f0', width: 4, opacity: 0.95 }
    ],
    marks: [
      {
        kind: 'spots',
        region: '950,255 1066,238 1066,382 950,362',
        count: 30,
        radius: [3, 4.4],
        gap: 8,
        color: '#a8331c',
        opacity: 0.7,
        blur: 0.8
      }
    ]
  },
  fins: [
    {
      base: '352,0% 862,0%',
      edge: '366,144 432,106 530,110 640,144 712,132 800,144 878,186 898,240',
      spines: 11,
      rays: 16,
      spineShare: 54,
      notch: 0.34,
      rounding: 22,
      colors: '#b9ab7c #a0955a #86803f',
      marks: [
        {
          kind: 'stroke',
          points: '362,146 394,118 432,106 530,110 636,143',
          width: 38,
          color: '#f7cf24',
          opacity: 0.95,
          blur: 2.5
        },
        {
          kind: 'stroke',
          points: '668,138 712,132 800,144 878,186 898,244',
          width: [20, 56, 62, 54],
          color: '#15151c',
          opacity: 0.87,
          blur: 6
        },
        {
          kind: 'stroke',
          points: '672,138 712,132 800,144 878,186 898,240',
          width: 6,
          color: '#f4f4f0',
          opacity: 0.9,
          blur: 0.8
        },
        {
          kind: 'stripes',
          levels: [-6],
          span: [380, 830],
          width: 6,
          dash: [2, 20],
          color: '#a8331c',
          opacity: 0.7,
          blur: 0.8
        }
      ]
    },
    {
      base: '714,100% 834,100%',
      edge: '736,430 796,470 862,462 894,422 876,384',
      spines: 3,
      notch: 0.2,
      spineWidth: 4.4,
      rays: 8,
      spineShare: 22,
      rounding: 20,
      colors: '#e6bda2 #b98f68 #75643f',
      margins: [
        { color: '#15151c', width: 26, opacity: 0.86, blur: 6 },
        { color: '#f4f4f0', width: 3, opacity: 0.9 }
      ]
    },
    {
      base: '372,94% 412,96%',
      edge: '470,514 510,490 496,442',
      spines: 1,
      rays: 5,
      rounding: 18,
      colors: '#ecbca4 #cf7552 #6c3b2e'
    },
    {
      base: '366,328 358,368',
      edge: '488,316 520,354 498,400 428,410',
      rays: 17,
      rounding: 24,
      opacity: 0.95,
      colors: '#e8b896 #e2925e #d46a3c',
      bands: { count: 3, isDotted: true, width: 3.5, color: '#b5381c', opacity: 0.45 }
    }
  ],
  marks: [
    {
      kind: 'bars',
      x: [440, 550, 660, 770],
      levels: [10, 70],
      width: [10, 48, 10],
      slant: 34,
      color: '#8f7a4c',
      opacity: 0.26,
      blur: 9
    },
    { kind: 'mottling', size: 26, coverage: 0.35, color: '#b08060', opacity: 0.14, blur: 4 },
    {
      kind: 'spots',
      region: '250,0% 990,0% 990,46% 250,43%',
      count: 460,
      radius: [3.6, 5.6],
      gap: 5.5,
      color: '#9c2f1a',
      opacity: 0.92,
      blur: 0.7
    },
    {
      kind: 'spots',
      region: '250,46% 990,50% 990,98% 250,98%',
      count: 420,
      radius: [3.6, 6],
      gap: 6.5,
      color: '#c83822',
      opacity: 0.92,
      blur: 0.7
    },
    {
      kind: 'spots',
      region: '84,0% 240,0% 240,96% 84,96%',
      count: 80,
      radius: [3, 4.4],
      gap: 6,
      color: '#bf3520',
      opacity: 0.9,
      blur: 0.6
    },
    {
      kind: 'stroke',
      layer: 'surface',
      points: ['340,267 362,261', '350,282 384,284', '346,298 367,304'],
      width: [5, 3.5, 0.5],
      color: '#f0e6d2',
      opacity: 0.26,
      ring: { color: '#41200f', width: 0.5, opacity: 0.22 }
    }
  ]
} satisfies FishDrawing
