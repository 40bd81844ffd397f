import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '76,280 84,258 116,240 170,220 260,178 374,147 490,140 630,160 770,206 870,240 930,246 1000,236',
    ventral: '56,298 62,326 116,382 220,438 360,468 510,470 650,446 780,400 870,370 930,364 1000,374',
    colors: '0:#5c4c28 20:#86703a 48:#ae9554 75:#c4ac70 96:#d6c494',
    lineColor: '#241e0c',
    sheen: 0.2,
    grain: 1.8,
    volume: 1.15
  },
  scales: { size: 11, strength: 0.8 },
  head: {
    eyes: [{ center: '156,250', radius: 9.5, iris: '#b79a45' }],
    mouth: {
      line: '76,280 128,308 208,364',
      lowerLine: '56,298 118,322 208,364',
      lips: 16,
      maxilla: 38,
      lipColor: '#9a8a4c'
    },
    gillCover: '300,190 366,218 416,268! 392,322 336,400 238,442',
    preopercle: '252,218 286,286 288,352 238,402',
    nostrils: '120,259 132,254'
  },
  caudal: {
    edge: '1074,204 1124,240 1146,305 1124,370 1074,406',
    rays: 17,
    rounding: 30,
    rayStrength: 0.7,
    colors: '#977f46 #745f34 #504026',
    marks: [{ kind: 'spots', count: 70, radius: [2.2, 3.8], gap: 8, color: '#1c170a', opacity: 0.75, blur: 0.7 }]
  },
  fins: [
    {
      base: '392,0% 866,0%',
      edge: '422,124 478,104 564,106 656,128 716,112 800,114 880,152 906,210',
      spines: 11,
      rays: 16,
      spineShare: 50,
      notch: 0.36,
      spineWidth: 4.4,
      rounding: 26,
      rayStrength: 0.7,
      colors: '#7c6838 #826c3a #554428',
      marks: [{ kind: 'spots', count: 80, radius: [2, 3.6], gap: 8, color: '#1c170a', opacity: 0.7, blur: 0.7 }]
    },
    {
      base: '724,100% 842,100%',
      edge: '744,450 808,496 880,486 914,442 892,402',
      spines: 3,
      notch: 0.2,
      spineWidth: 4.4,
      rays: 8,
      spineShare: 20,
      rounding: 22,
      rayStrength: 0.7,
      colors: '#a68e52 #745f34 #504026',
      marks: [{ kind: 'spots', count: 34, radius: [2, 3.6], gap: 8, color: '#1c170a', opacity: 0.7, blur: 0.7 }]
    },
    {
      base: '388,94% 436,96%',
      edge: '478,554 528,536 526,482',
      spines: 1,
      rays: 5,
      rounding: 22,
      colors: '#ab9b5c #544a28'
    },
    {
      base: '392,330 380,386',
      edge: '520,306 566,356 548,422 462,442',
      rays: 19,
      rounding: 32,
      opacity: 0.96,
      rayStrength: 0.7,
      colors: '#ae9554 #8e7540 #604e2c',
      marks: [{ kind: 'spots', count: 55, radius: [2, 3.5], gap: 8, color: '#1c170a', opacity: 0.75, blur: 0.7 }]
    }
  ],
  lateralLine: { points: '380,20% 500,19% 680,28% 850,46% 990,50%', opacity: 0.15 },
  marks: [
    {
      kind: 'bars',
      x: [440, 578, 706, 830],
      levels: [-4, 92],
      width: [70, 50, 62, 34],
      slant: -18,
      bend: 16,
      wave: [8, 120],
      color: '#332a12',
      opacity: 0.7,
      blur: 3.2,
      roughness: 9
    },
    { kind: 'bars', x: [940], levels: [-8, 100], width: 48, color: '#332a12', opacity: 0.58, blur: 4, roughness: 7 },
    { kind: 'mottling', size: 34, coverage: 0.36, color: '#3c3316', opacity: 0.3, blur: 3 },
    { kind: 'mottling', size: 20, coverage: 0.26, color: '#e2d59c', opacity: 0.33, blur: 2.5 },
    {
      kind: 'spots',
      region: '90,2% 420,2% 420,70% 230,72% 210,48% 110,30%',
      count: 130,
      radius: [2, 3.8],
      gap: 8,
      color: '#191407',
      opacity: 0.8,
      blur: 0.6
    },
    {
      kind: 'spots',
      region: '420,2% 990,2% 990,85% 420,75%',
      count: 190,
      radius: [2, 3.8],
      gap: 12,
      color: '#191407',
      opacity: 0.72,
      blur: 0.6
    },
    {
      kind: 'stroke',
      layer: 'surface',
      points: ['364,251 386,245', '374,266 408,268', '370,282 391,288'],
      width: [5, 3.5, 0.5],
      color: '#f0e6d2',
      opacity: 0.26,
      ring: { color: '#241e0c', width: 0.5, opacity: 0.22 }
    }
  ]
} satisfies FishDrawing
