import type { FishDrawing } from '../../types'

export default {
  body: {
    dorsal: '34,305 124,301 208,294 262,277 326,253 404,242 524,243 684,254 834,274 960,293 1020,298 1062,293',
    ventral: '146,320 204,329 274,346 372,362 500,368 660,363 820,344 960,323 1020,318 1062,323',
    colors: '0:#101f44 18:#1f4074 35:#4a7498 47:#aaa894 62:#d8dad8 92:#f8f9f8',
    lineColor: '#0e172c',
    sheen: 0.75,
    iridescence: ['#4a94c0', '#d4bc8c'],
    tailBlend: 28,
    grain: 0.6
  },
  scales: { size: 13, strength: 1.35 },
  head: {
    eyes: [{ center: '260,298', radius: 10.5, iris: '#94b4cc' }],
    mouth: { line: '34,304 40,307 132,309 212,312 282,322', lowerLine: '146,320 212,320 282,322', lips: 0 },
    gillCover: '338,268 366,289 374,314 360,341 314,353',
    preopercle: '308,284 323,313 314,334 288,341',
    nostrils: '238,298'
  },
  caudal: {
    kind: 'sickle',
    edge: '1176,132 1137,185 1102,255 1088,308! 1102,361 1137,431 1176,484',
    front: '1069,234 1117,169',
    rear: '1069,382 1117,447',
    rays: 26,
    colors: '#425a86 #344870 #2c3a5a'
  },
  fins: [
    {
      base: '330,0% 868,0%',
      edge: '398,112 424,112 448,122! 456,168 498,206 640,226 780,249 874,273',
      front: '360,178',
      rays: 44,
      rounding: 11,
      rayStrength: 0.7,
      colors: '#2e5aa0 #2a4c8e #27437e'
    },
    { kind: 'sickle', base: '898,0% 936,0%', edge: '916,259 930,272 952,282', rays: 6, colors: '#2e5292 #28406f' },
    {
      base: '730,100% 802,100%',
      edge: '780,428 808,420! 799,384 812,349',
      front: '752,394',
      rays: 14,
      rounding: 8,
      rayStrength: 0.7,
      colors: '#b0bccc #486496 #2c4474'
    },
    { kind: 'sickle', base: '886,100% 924,100%', edge: '906,358 920,347 942,338', rays: 6, colors: '#98a8c0 #2a4070' },
    {
      kind: 'sickle',
      base: '374,321 371,344',
      edge: '536,382 464,370 396,354',
      front: '458,336',
      rounding: 7,
      colors: '#4a6898 #1c2e58'
    }
  ],
  lateralLine: { points: '356,24% 416,23% 476,37% 546,48% 760,50% 1010,50%', isSolid: true, opacity: 0.35 },
  marks: [
    { kind: 'shape', points: '26,298! 206,289 258,280 232,306 130,312 26,310!', color: '#182a52', blur: 3 },
    { kind: 'stroke', points: '384,359 432,394 520,424', width: [8, 5, 1], color: '#28406f', layer: 'behind' },
    {
      kind: 'spot',
      points: '668,96%',
      radius: 4,
      stretch: 1.6,
      color: '#3a3440',
      opacity: 0.9,
      blur: 0.6,
      ring: { color: '#b8a8ac', width: 2, opacity: 0.7 },
      layer: 'surface'
    },
    { kind: 'ridge', points: '1016,303 1044,302 1072,300', width: 5, color: '#24365e', layer: 'front' },
    { kind: 'ridge', points: '1016,313 1044,314 1072,316', width: 5, color: '#24365e', layer: 'front' }
  ]
} satisfies FishDrawing
