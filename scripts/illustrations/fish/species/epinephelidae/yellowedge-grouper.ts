import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '72,314 82,296 144,252 240,204 350,176 476,170 616,190 756,230 862,264 924,270 996,260',
    ventral: '58,328 66,350 130,390 238,426 368,446 504,446 644,422 774,382 866,356 928,350 996,360',
    colors: '0:#6e5846 20:#937a62 48:#b49c84 76:#d6c8b8 96:#e8e0d6',
    lineColor: '#33261b',
    sheen: 0.35,
    grain: 1.4,
    iridescence: ['#c0a090', '#b8aab8']
  },
  scales: { size: 9, strength: 0.65 },
  head: {
    eyes: [{ center: '174,266', radius: 21, iris: '#f4c81c', pupilSize: 0.52 }],
    mouth: {
      line: '72,314 122,330 188,366',
      lowerLine: '58,328 116,340 188,366',
      lips: 12,
      maxilla: 27,
      teeth: [{ jaw: 'both', count: 9, length: 3.5, span: [18, 72] }]
    },
    gillCover: '294,212 350,240 400,280! 370,330 318,392 234,423',
    preopercle: '256,232 278,292 294,352! 268,374 230,394',
    nostrils: '126,282 139,276'
  },
  caudal: {
    edge: '1132,206 1140,258 1142,310 1140,362 1132,414',
    rays: 17,
    rounding: 12,
    colors: '#ab9780 #8c7862 #6e5e50',
    margins: [{ color: '#e8cf62', width: 5, opacity: 0.8 }]
  },
  fins: [
    {
      base: '342,0% 856,0%',
      edge: '354,130 420,90 524,94 634,130 706,122 796,138 872,182 892,240',
      spines: 11,
      rays: 14,
      spineShare: 55,
      notch: 0.2,
      rounding: 22,
      colors: '#8c7862 #937e62 #a08a50',
      margins: [{ color: '#f2c71e', width: 24, opacity: 0.86, blur: 6 }]
    },
    {
      base: '710,100% 830,100%',
      edge: '730,438 790,480 858,470 890,428 872,386',
      spines: 3,
      notch: 0.2,
      spineWidth: 4.4,
      rays: 9,
      spineShare: 22,
      rounding: 18,
      colors: '#c8b8a4 #96826c #6e5e50'
    },
    {
      base: '358,94% 400,96%',
      edge: '466,536 506,506 490,458',
      spines: 1,
      rays: 5,
      rounding: 16,
      colors: '#d2c4b2 #6e5e50'
    },
    {
      base: '374,330 364,372',
      edge: '502,314 536,354 512,406 438,416',
      rays: 18,
      rounding: 24,
      opacity: 0.96,
      colors: '#b6a088 #9c8668 #a08a50',
      margins: [{ color: '#f2c71e', width: 16, opacity: 0.88, blur: 5 }]
    }
  ],
  lateralLine: { points: '362,22% 480,20% 660,29% 840,46% 990,50%', opacity: 0.25 },
  marks: [
    { kind: 'mottling', size: 30, coverage: 0.42, color: '#6e5642', opacity: 0.17, blur: 5 },
    {
      kind: 'stroke',
      points: '192,286 222,310 256,328 288,350',
      width: [3, 6, 5, 2],
      roughness: 1,
      color: '#9cc8e0',
      opacity: 0.65,
      blur: 1.8,
      ring: { color: '#4d7fa6', width: 1.3, opacity: 0.5 },
      layer: 'surface'
    },
    {
      kind: 'stroke',
      layer: 'surface',
      points: ['348,263 370,257', '358,278 392,280', '354,294 375,300'],
      width: [5, 3.5, 0.5],
      color: '#f0e6d2',
      opacity: 0.26,
      ring: { color: '#33261b', width: 0.5, opacity: 0.22 }
    }
  ]
} satisfies FishDrawing
