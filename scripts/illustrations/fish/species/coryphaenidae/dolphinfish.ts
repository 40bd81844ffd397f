import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '62,346 60,300 66,244 90,200 150,180 280,184 440,200 600,224 760,256 890,288 950,296 982,293',
    ventral: '62,355 78,376 140,402 250,418 400,418 560,402 720,372 860,338 940,324 982,327',
    colors: '0:#12607c 13:#1c9078 30:#5cb040 50:#bcd02c 72:#f0d830 96:#f6eca0',
    lineColor: '#143830',
    sheen: 0.65,
    iridescence: ['#28c0c0', '#b0e050', '#f8e060'],
    tailBlend: 32
  },
  scales: { size: 6, strength: 0.35 },
  head: {
    eyes: [{ center: '130,318', radius: 14, iris: '#d0b848' }],
    mouth: { line: '62,346 98,350 142,364', lowerLine: '62,355 98,357 142,364', lips: 6, maxilla: 13 },
    gillCover: '216,258 246,288 256,330 238,378 192,411',
    preopercle: '182,288 198,334 190,370 162,392',
    nostrils: '92,320 100,318'
  },
  caudal: {
    kind: 'sickle',
    edge: '1150,130 1086,230 1026,310 1086,390 1148,488',
    front: '1048,202',
    rear: '1048,418',
    rays: 24,
    colors: '#78a848 #d8c42c #a8ac34'
  },
  fins: [
    {
      base: '124,0% 936,0%',
      edge: '172,122 240,92 360,98 520,130 700,178 860,228 956,254',
      front: '140,150',
      rays: 60,
      rounding: 10,
      colors: '#20848c #28649c #2c4c8c',
      marks: [{ kind: 'spots', count: 70, radius: [1.5, 3], gap: 14, color: '#88dcf0', opacity: 0.7 }]
    },
    {
      base: '548,100% 936,100%',
      edge: '604,466 628,440 690,420 830,382 954,354',
      front: '570,440',
      rays: 28,
      rounding: 6,
      colors: '#e8d038 #b8a430'
    },
    { base: '256,96% 290,98%', edge: '386,484 362,456 330,432', rays: 6, rounding: 4, colors: '#d8cc48 #488878' },
    {
      kind: 'sickle',
      base: '262,326 260,354',
      edge: '412,296 372,324 326,352 284,366',
      front: '330,300',
      opacity: 0.92,
      colors: '#94b848 #2884a8'
    }
  ],
  lateralLine: { points: '240,38% 300,33% 336,26% 384,44% 460,50% 960,50%', isSolid: true, opacity: 0.3 },
  marks: [
    {
      kind: 'stroke',
      points: '68,320 76,250 104,206 170,190',
      width: [10, 30, 34, 14],
      color: '#147888',
      opacity: 0.6,
      blur: 9
    },
    {
      kind: 'spots',
      count: 190,
      radius: [1.6, 4],
      gap: 10,
      region: '200,10% 930,14% 930,80% 270,86%',
      color: '#1878d0',
      opacity: 0.85,
      blur: 0.6,
      layer: 'surface'
    },
    {
      kind: 'spots',
      count: 50,
      radius: [1.5, 3],
      gap: 16,
      seed: 4,
      region: '130,6% 860,6% 860,32% 130,36%',
      color: '#88e8f0',
      opacity: 0.75,
      layer: 'surface'
    }
  ]
} satisfies FishDrawing
