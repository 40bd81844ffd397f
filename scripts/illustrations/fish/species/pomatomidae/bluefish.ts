import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '68,300 84,278 138,238 226,204 340,188 470,186 610,200 750,232 860,264 930,274 984,268',
    ventral: '58,316 74,338 140,376 250,404 390,416 540,412 690,386 820,348 920,330 984,336',
    colors: '0:#1f4c5c 16:#38788a 34:#78aab4 52:#bcd2d8 74:#e2eaea 96:#f5f5f0',
    lineColor: '#162c34',
    sheen: 0.85,
    iridescence: ['#58b8a8', '#a8c4e4', '#e4dcec'],
    tailBlend: 50
  },
  scales: { size: 11, strength: 0.75 },
  head: {
    eyes: [{ center: '146,268', radius: 15, iris: '#dcc050' }],
    mouth: {
      line: '68,300 114,312 174,340',
      lowerLine: '58,316 110,330 174,340',
      lips: 7,
      maxilla: 19,
      teeth: [{ jaw: 'both', count: 9, length: 9, span: [6, 72] }]
    },
    gillCover: '256,222 294,254 308,298 288,354 228,399',
    preopercle: '222,244 242,304 234,352 194,380',
    nostrils: '106,274 114,270'
  },
  caudal: {
    edge: '1142,164 1106,234 1062,302! 1106,370 1140,440',
    front: '1058,218',
    rear: '1058,386',
    rays: 22,
    rounding: 6,
    colors: '#6c9098 #52747a #38505a'
  },
  fins: [
    {
      base: '366,0% 508,0%',
      edge: '382,168 420,152 472,160 518,184',
      spines: 8,
      spineWidth: 2.4,
      notch: 0.4,
      colors: '#487480 #8cacb0'
    },
    {
      base: '524,0% 880,0%',
      edge: '604,118 640,160 700,188 800,222 896,252',
      front: '560,148',
      rays: 25,
      rounding: 7,
      colors: '#5c8888 #56705c'
    },
    {
      base: '574,100% 880,100%',
      edge: '644,474 676,434 730,406 816,374 896,350',
      front: '604,448',
      rays: 26,
      rounding: 7,
      colors: '#d4dcd4 #94aaa4'
    },
    { base: '326,96% 354,98%', edge: '392,462 400,442 396,420', rays: 6, rounding: 5, colors: '#ecece4 #bcc8c4' },
    {
      base: '314,316 314,346',
      edge: '442,322 416,342 378,358 336,360',
      front: '374,304',
      rays: 17,
      rounding: 5,
      opacity: 0.9,
      colors: '#a4b8ac #849868',
      marks: [{ kind: 'spot', points: '320,332', radius: 21, color: '#101c28', blur: 4 }]
    }
  ],
  lateralLine: { points: '284,26% 400,30% 560,40% 760,48% 970,50%', opacity: 0.4 },
  marks: [
    {
      kind: 'spot',
      points: '316,330',
      radius: 18,
      stretch: 0.8,
      color: '#101c28',
      opacity: 0.85,
      blur: 3,
      layer: 'surface'
    }
  ]
} satisfies FishDrawing
