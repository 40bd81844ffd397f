import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '74,320 84,300 146,254 240,204 350,176 470,172 610,194 750,234 860,270 922,276 996,266',
    ventral: '58,336 66,358 130,398 240,436 370,456 500,456 640,432 770,390 866,362 926,356 996,366',
    colors: '0:#6e2c20 20:#93412d 48:#b25c42 74:#cf8768 96:#e6b499',
    lineColor: '#35110a',
    sheen: 0.28,
    grain: 1.4
  },
  scales: { size: 8, strength: 0.65 },
  head: {
    eyes: [{ center: '174,270', radius: 17, iris: '#8fa468' }],
    mouth: {
      line: '74,320 126,338 198,378',
      lowerLine: '58,336 118,352 198,378',
      lips: 13,
      maxilla: 30,
      lipColor: '#bb6a50',
      insideColor: '#b8381f',
      teeth: [{ jaw: 'both', count: 9, length: 4, span: [18, 72] }]
    },
    gillCover: '292,214 350,244 400,288! 370,338 320,400 234,433',
    preopercle: '252,238 280,300 282,362 236,402',
    nostrils: '130,287 143,280'
  },
  caudal: {
    edge: '1146,200 1136,258 1131,316 1136,374 1146,430',
    rays: 17,
    rounding: 5,
    colors: '#a4503a #833a2b #5c2a24',
    margins: [
      { color: '#2e1618', width: 16, opacity: 0.6 },
      { color: '#f2e2da', width: 2.4, opacity: 0.8 }
    ]
  },
  fins: [
    {
      base: '340,0% 856,0%',
      edge: '370,104 404,62! 512,86 634,126 710,130 800,150 874,186! 888,248',
      spines: 11,
      rays: 16,
      spineShare: 55,
      notch: 0.025,
      rounding: 14,
      colors: '#8c3c2a #9e4832 #6c2c22',
      margins: [{ color: '#2e1618', width: 9, opacity: 0.55 }],
      marks: [{ kind: 'mottling', size: 22, coverage: 0.3, color: '#dda084', opacity: 0.2, blur: 3 }]
    },
    {
      base: '708,100% 830,100%',
      edge: '728,446 788,488 858,480! 882,438 868,392',
      spines: 3,
      notch: 0.2,
      spineWidth: 4.4,
      rays: 9,
      spineShare: 22,
      colors: '#c37a5c #934530 #5c2a24',
      margins: [
        { color: '#2e1618', width: 12, opacity: 0.5 },
        { color: '#f2e2da', width: 2, opacity: 0.7 }
      ]
    },
    {
      base: '390,94% 432,96%',
      edge: '484,544 526,518 516,468',
      spines: 1,
      rays: 5,
      rounding: 16,
      colors: '#d49273 #813826'
    },
    {
      base: '374,340 364,384',
      edge: '500,322 538,364 514,420 438,432',
      rays: 17,
      rounding: 26,
      colors: '#bd6a4c #b0573a #8a3a26'
    }
  ],
  lateralLine: { points: '360,22% 480,20% 660,29% 840,46% 990,50%', opacity: 0.18 },
  marks: [
    { kind: 'mottling', size: 46, coverage: 0.4, color: '#5e2016', opacity: 0.3, blur: 6 },
    {
      kind: 'spots',
      region: '410,10% 950,12% 950,80% 430,82%',
      count: 15,
      radius: [12, 25],
      gap: 28,
      stretch: 0.75,
      color: '#f0c7ae',
      opacity: 0.42,
      blur: 4,
      roughness: 13
    },
    { kind: 'mottling', size: 22, coverage: 0.27, color: '#eab79c', opacity: 0.24, blur: 2.5 },
    {
      kind: 'spots',
      region: '400,12% 970,12% 970,85% 420,85%',
      count: 42,
      radius: [2.4, 6],
      gap: 20,
      color: '#fbe9dc',
      opacity: 0.68,
      blur: 1.2,
      roughness: 2
    },
    {
      kind: 'spot',
      points: '154,294 169,298 186,296 199,286 203,270 214,293 193,309 164,312 219,262 142,303',
      radius: 2.3,
      color: '#1d0a07',
      opacity: 0.92,
      layer: 'surface'
    },
    {
      kind: 'stroke',
      layer: 'surface',
      points: ['348,271 370,265', '358,286 392,288', '354,302 375,308'],
      width: [5, 3.5, 0.5],
      color: '#f0e6d2',
      opacity: 0.26,
      ring: { color: '#35110a', width: 0.5, opacity: 0.22 }
    }
  ]
} satisfies FishDrawing
